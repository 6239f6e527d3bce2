import { expect, test } from '../support/browser';
import { addAbsences, approve, askMakeup } from '../support/makeups';
import { numberedNames } from '../support/records';
import { mark, ride, save, storedMarks } from '../support/roster';

test("a clash costs no taps, taking back one's own mark makes none, and a rider taken off is asked about", async ({
  academy,
  open,
}) => {
  const { branch, coach, session, children } = await academy.addRoster(
    numberedNames(6),
  );
  const [a, b] = children;
  const colleague = await academy.addAdmin(branch, { name: 'Yoon Mira' });
  const phone = await open(coach);
  await phone.tap('Take attendance');
  await phone.role('checkbox', 'Child 02: Shuttle').click();
  for (const { name } of children) await phone.choose(`${name}: Present`);
  for (const change of [
    ride(b),
    ride(b, false),
    { ...mark(a, 'excused'), ...ride(a) },
  ])
    await save(colleague, session, [change]);
  await expect(phone.role('checkbox', 'Child 01: Shuttle')).toBeChecked();

  await phone.tap('Save 7 changes');
  await phone.tap('Close');
  await phone.tap('Undo');
  await expect(phone.button('Save 6 changes')).toBeVisible();

  await phone.choose('Child 01: Present');
  await expect(phone.text('your change is taken back')).toBeVisible();
  await expect(phone.role('radio', 'Child 01: Excused')).toBeChecked();
  await phone.tap('Save 5 changes');
  await phone.choose(/Off shuttle.*Set by Yoon Mira/);
  await phone.tap('Save with these choices');
  await expect(phone.text('All saved')).toBeVisible();
  expect(Object.values(await storedMarks(coach, session))).toEqual([
    'excused+shuttle',
    ...Array(4).fill('present'),
    'unmarked',
  ]);
});

test('the roster finds out by itself whether an unanswered save was stored, also after a restart', async ({
  academy,
  open,
}) => {
  const {
    branch,
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['Aram', 'Bora']);
  const phone = await open(coach);
  const onSave = fault =>
    phone.page.route('**/roster', route =>
      route.request().method() === 'PATCH' ? fault(route) : route.continue(),
    );
  await phone.tap('Take attendance');
  await phone.choose('Bora: Present');
  await onSave(route => route.abort());
  await phone.tap('Save 1 change');
  await expect(phone.text('Not saved')).toBeVisible();

  await onSave(route => route.fetch().then(() => route.abort()));
  await phone.tap('Retry');
  await expect(phone.text('your save was stored')).toBeVisible();
  await expect(phone.text('All saved')).toBeVisible();

  await phone.page.route('**/save-outcome*', () => undefined);
  await phone.choose('Aram: Absent');
  await phone.tap('Save 1 change');
  await expect(phone.text('Checking whether it was saved')).toBeVisible();
  await phone.page.goto('about:blank');
  await phone.page.unrouteAll();
  await save(await academy.addAdmin(branch), session, [
    mark(a, 'excused', 'absent'),
  ]);

  await phone.relaunch();
  await expect(phone.text('1 of 2 present')).toBeVisible();
  await expect(phone.text('Unsaved')).toBeHidden();
  await phone.tap('Take attendance');
  await expect(
    phone.text(/your save was stored.*since changed Aram/),
  ).toBeVisible();
  await expect(phone.role('radio', 'Aram: Excused')).toBeChecked();
});

test('a draft outlasts a cancelled and restored session, and a child who left is named', async ({
  academy,
  open,
}) => {
  const {
    branch,
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['Aram']);
  const chan = await academy.addChild(a.parent, { name: 'Chan' });
  const { enrollment } = (
    await a.parent.post('/enrollments', {
      childId: chan.id,
      classId: academyClass.id,
      startMonth: '2027-01',
    })
  ).body;
  const colleague = await academy.addAdmin(branch);
  const phone = await open(coach);
  await phone.tap('Take attendance');
  await phone.tap('Rest present');
  await colleague.post(`/sessions/${session.id}/cancel`, { reason: 'Snow' });
  await expect(phone.text('in case the session is restored')).toBeVisible();
  await colleague.post(`/sessions/${session.id}/restore`);
  await expect(phone.button('Save 2 changes')).toBeVisible();

  await a.parent.post(`/enrollments/${enrollment.id}/cancel`);
  await expect(phone.role('radio', 'Chan: Present')).toBeHidden();
  await phone.tap('Save 2 changes');
  await expect(
    phone.text('What you set for Chan cannot be saved'),
  ).toBeVisible();
  await phone.tap('Save the others');
  await expect(
    phone.text(/Nothing was saved for Chan.*others are saved/),
  ).toBeVisible();
  await expect(phone.text('All saved')).toBeHidden();
  expect(await storedMarks(coach, session)).toEqual({ Aram: 'present' });
});

test('excusing an absence warns of its makeup first, and changing it back restores it', async ({
  academy,
  open,
}) => {
  const roster = await academy.addRoster(['Aram']);
  const { coach, children } = roster;
  const { missed, slot } = await addAbsences(academy, roster);
  await approve(coach, (await askMakeup(children[0], missed, slot)).body);
  const phone = await open(coach);
  await phone.tap(/^Choose a day/);
  await phone.choose('Thu 14 Jan');
  await phone.tap(/^16:00/);
  await phone.choose('Aram: Excused');
  await phone.tap('Save 1 change');
  await expect(phone.page.getByRole('dialog')).toContainText(
    /Aram.*Makeup approved\sBears · Sat 23 Jan 16:00/,
  );
  await phone.tap('Not now');
  expect(await storedMarks(coach, slot)).toEqual({ Aram: 'unmarked' });

  await phone.tap('Save 1 change');
  await phone.tap('Save and withdraw');
  await expect(phone.text('All saved')).toBeVisible();
  expect(await storedMarks(coach, slot)).toEqual({});

  await phone.choose('Aram: Absent');
  await phone.tap('Save 1 change');
  await expect(phone.text('All saved')).toBeVisible();
  expect(await storedMarks(coach, slot)).toEqual({ Aram: 'unmarked' });
});
