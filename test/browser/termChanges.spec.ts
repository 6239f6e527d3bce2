import { expect, test } from '../support/browser';
import { addWaiter, familyInTerm, twoFullClasses } from '../support/term';

const sees = (phone, text) => expect(phone.text(text)).toBeVisible();
const confirm = (phone, name) =>
  phone.page.getByRole('dialog').locator(phone.role('button', name)).click();

async function openHistory(open, account) {
  const phone = await open(account);
  await phone.tab('My page');
  await phone.tap(/^Enrollment history/);
  return phone;
}

test('a family waits, leaves the line, is put back and moved up, gets the seat and turns it down', async ({
  academy,
  open,
}) => {
  const family = await familyInTerm(academy, { tigers: { capacity: 1 } });
  await addWaiter(academy, family.academyClass, 'Aram');
  const account = await academy.addParent(family.branch);
  await academy.addChild(account, { name: 'Bora' });

  const parent = await open(account);
  await parent.tab('Classes');
  await parent.tab('Open');
  await sees(parent, '0 seats left');
  await expect(parent.button('Enroll in Tigers')).toBeDisabled();
  await parent.tap('Join waitlist for Tigers');
  await confirm(parent, 'Join waitlist');
  await sees(parent, 'No. 2 in line');
  await parent.tap('Leave the line for Tigers');
  await confirm(parent, 'Leave the line');
  await sees(parent, '1 waiting');

  await family.addSibling({ academyClass: family.bears });
  const desk = await open(family.coach, {
    path: `/app/waitlist?classId=${family.academyClass.id}`,
  });
  await desk.tap('Put back Bora');
  await confirm(desk, 'Put back');
  await desk.tap('Move Bora up');
  await expect(desk.role('group', 'No. 1 Bora')).toBeVisible();
  await desk.tap('Add a child');
  await desk.fill('Child, parent or number', 'seoy');
  await desk.tap('Add Seoyeon');
  await desk.tap('Take Seoyeon out of line');
  await confirm(desk, 'Take out of line');
  await sees(desk, 'Taken out');

  const leaver = await openHistory(open, family.parent);
  await leaver.tap('End');
  await leaver.choose('Right now');
  await leaver.fill('Reason (optional)', 'We are moving to Busan');
  await confirm(leaver, 'Cancel enrollment');
  await sees(desk, 'Seat offered');
  expect(JSON.stringify((await family.coach.get('/notices')).body)).toContain(
    'Reason: We are moving to Busan',
  );

  await parent.tab('Home');
  await parent.tap(/^Notices/);
  await parent.tap(/A seat in Tigers for Bora/);
  await parent.tap('Turn down');
  await sees(parent, 'Nothing stays owed.');
  await confirm(parent, 'Cancel enrollment');
  await sees(desk, 'Seat not taken');
});

test('a parent asks for another class, the manager approves, and the parent calls it off', async ({
  academy,
  open,
}) => {
  const family = await familyInTerm(academy, {
    bears: { monthlyFee: 200_000 },
  });
  const parent = await openHistory(open, family.parent);
  await parent.tap('Change class');
  await parent.choose(/^Bears/);
  await parent.fill('Note to the branch (optional)', 'Piano on Thursdays');
  await parent.tap('See what changes');
  await sees(parent, '₩160,000 → ₩200,000');
  await confirm(parent, 'Send request');
  await sees(parent, 'Waiting for the branch');

  const desk = await open(family.coach);
  await desk.tap(/^Notices/);
  await desk.tap(/Minjun asks to change class/);
  await sees(desk, 'Piano on Thursdays');
  await desk.tap('Approve Minjun');
  await sees(desk, 'Auto-pay waits for consent');
  await confirm(desk, 'Move Minjun');
  await sees(desk, 'No requests are waiting');

  await sees(parent, 'Moves to Bears on 1 February');
  await parent.tap('Undo the change');
  await confirm(parent, 'Undo the change');
  await sees(parent, 'The change of class is undone');
  expect(await family.seats()).toEqual(['Tigers active']);
});

test('a sheet takes no tap in its first moments, with reduced motion too', async ({
  academy,
  open,
}) => {
  const family = await familyInTerm(academy);
  const desk = await open(family.coach, {
    path: `/app/family?parentId=${family.parent.id}`,
    beforeLoad: context => context.clock.install(),
  });
  const { clock } = desk.page;
  await desk.tap('Change class');
  await desk.choose(/^Bears/);
  await clock.pauseAt(Date.now() + 60_000);
  await desk.tap('See what changes');
  const move = desk.page.getByRole('dialog').getByLabel('Move Minjun');
  await expect(async () => {
    await clock.runFor(20);
    await expect(move).toBeEnabled({ timeout: 1500 });
  }).toPass();

  await expect(move.click({ timeout: 1000 })).rejects.toThrow();
  await clock.resume();
  await move.click();
  await sees(desk, 'Moves to Bears on 1 February');
});

test('a manager swaps two children of full classes, and takes both back', async ({
  academy,
  open,
}) => {
  const { minjun, seojun } = await twoFullClasses(academy);
  const desk = await open(minjun.coach, {
    path: `/app/family?parentId=${minjun.parent.id}`,
  });
  await desk.tap('Change class');
  await desk.choose(/^Bears/);
  await expect(desk.button('Choose a child to swap with')).toBeDisabled();
  await desk.choose('Seojun');
  await desk.tap('See what changes');
  await sees(desk, '₩140,000 → ₩160,000');
  await confirm(desk, 'Swap classes');
  await sees(desk, 'Moves to Bears on 1 February');
  expect(await seojun.seats()).toEqual(['Bears active', 'Tigers active']);

  await desk.tap('Undo the change');
  await sees(desk, 'Seojun goes back to Bears too');
  await confirm(desk, 'Undo the change');
  await sees(desk, 'The change of class is undone');
  expect(await seojun.seats()).toEqual(['Bears active']);
});

test('a manager grants a leave and moves a child, and undoes each', async ({
  academy,
  open,
}) => {
  const family = await familyInTerm(academy);
  const desk = await open(family.coach, {
    path: `/app/family?parentId=${family.parent.id}`,
  });
  await desk.tap('Take a leave');
  await desk
    .role('radiogroup', 'First month away')
    .getByRole('radio', { name: 'January' })
    .click();
  await desk
    .role('radiogroup', 'Last month away')
    .getByRole('radio', { name: 'February' })
    .click();
  await desk.tap('See what changes');
  await sees(desk, '₩160,000 → ₩0');
  await confirm(desk, 'Grant the leave');
  await desk.tap('Come back sooner');
  expect(await family.credit()).toBe(160_000);
  await sees(desk, 'Taken from credit');
  await confirm(desk, 'Call off the leave');
  await sees(desk, 'The leave is changed');
  expect(await family.credit()).toBe(0);

  await desk.tap('Change class');
  await desk.choose('Today');
  await desk.choose(/^Bears/);
  await desk.tap('See what changes');
  await confirm(desk, 'Move Minjun');
  await sees(desk, 'Moved to Bears on 21 January');
  await desk.tap('Undo the change');
  await confirm(desk, 'Undo the change');
  await sees(desk, 'The change of class is undone');
  expect(await family.seats()).toEqual(['Tigers active']);
});

test('before March, a manager raises a class or moves it and undoes each, and a school starter enrolls', async ({
  academy,
  open,
}) => {
  const family = await familyInTerm(academy, {
    tigers: { gradeMax: 4 },
    bears: { gradeMin: 5 },
  });
  const desk = await open(family.coach);
  await desk.tap(/1 child outgrows their class/);
  await desk.tap(/Tigers.*1 of 1 outgrow it/i);
  await sees(desk, 'Suits: Bears (40 free)');
  await desk.tap('Raise grades');
  await confirm(desk, 'Raise grades');
  await sees(desk, 'Grades 2–5 from March');
  await desk.tap('Back to Grades 1–4');
  await desk.tap('Move children');
  await confirm(desk, /^Bears/);
  await sees(desk, '₩160,000 → ₩140,000');
  await confirm(desk, 'Move 1 child');
  await desk.tap('Undo these changes');
  await confirm(desk, 'Undo these changes');
  await sees(desk, 'Suits: Bears (40 free)');

  const parent = await open(await academy.addParent(family.branch));
  await parent.tab('Classes');
  await parent.tap(/^Add a child/);
  await parent.fill("Child's name", 'Hana');
  await parent.fill('Birth date', '200602');
  await parent.choose('Girl');
  await parent.fill('School', 'Daechi');
  await parent.fill('School district', 'Gangnam-gu');
  await parent.role('checkbox', 'Starts school in March').click();
  await parent.tap(/^(Save|Add a child|Add child)$/);
  await parent.tab('Open');
  await sees(parent, 'Hana can start in March');
  await parent.tap(/^Start month/);
  await parent.choose('March 2027');
  await parent.tap('Enroll in Tigers');
  await parent.tap('Enroll and pay');
  await sees(parent, 'Pay once');
});

test('at a laptop, the wrong child is let go and taken back in the same pane', async ({
  academy,
  open,
}) => {
  const family = await familyInTerm(academy);
  await family.addSibling();
  await family.liveTo('2027-02-05');
  const desk = await open(family.coach, {
    path: '/app/children',
    width: 1280,
    height: 800,
  });
  const row = desk.role('row', /Minjun/);
  await row.click();
  await desk.tap('End enrollment');
  await desk.choose('Right now');
  await confirm(desk, 'Cancel enrollment');
  await expect(row).toBeHidden();

  await desk.tap('Undo the ending');
  await sees(desk, 'The refund of ₩104,000 is no longer owed.');
  await sees(desk, 'The ending stopped auto-pay.');
  await confirm(desk, 'Undo the ending');
  await expect(row).toBeVisible();
  await expect(desk.button('Undo the ending')).toBeHidden();
});
