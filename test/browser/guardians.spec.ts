import { expect, test } from '../support/browser';
import { addFamily } from '../support/family';
import { addGuardian, CARE_NOTE, invite } from '../support/guardians';
import { onDisk } from '../support/phone';
import { fillParent, newParent } from '../support/signUp';

test('a father joins by link and sees the child, also after the mother has deleted her account', async ({
  academy,
  open,
}) => {
  const { parent, join } = await addFamily(academy);
  await join();
  const mother = await open(parent);
  await mother.tab('My page');
  await mother.tap(/^Guardians/);
  await mother.tap('Invite a guardian');
  await mother.fill('Their mobile number', newParent.phone);
  await mother.choose(/^Full access/);
  await mother.tap('Make the invitation');
  const link = new URL(await mother.text('#code=').textContent());

  const father = await open(undefined, { path: link.pathname + link.hash });
  await expect(father.text('From Lee Jiyoung')).toBeVisible();
  await fillParent(father, { name: 'Kim Dongwook', phone: '010-0008-0009' });
  await father.tap('Create account and join');
  await expect(father.text('for another mobile number')).toBeVisible();
  await father.fill('Mobile number', newParent.phone);
  await father.tap('Create account and join');
  await expect(father.text('Minjun · Next class')).toBeVisible();

  await mother.tap('Back');
  await expect(mother.button(/^Kim Dongwook/)).toBeVisible();
  await mother.tap('Back');
  await mother.tap('Delete account');
  await expect(mother.text('Minjun stays with Kim Dongwook')).toBeVisible();
  await mother.fill('Current password', parent.password);
  await mother.tap('Delete account');
  await mother.tap('Delete for good');
  await expect(mother.text('Your account is deleted')).toBeVisible();

  // He comes back by the only link that he has.
  await father.page.goto(academy.url + link.pathname + link.hash);
  await father.text('Already accepted it?').waitFor();
  await father.tap('Go to the first screen');
  await expect(father.text('Tigers · Gangnam')).toBeVisible();
  await father.tap(/unread/);
  await expect(father.text('Auto-pay has stopped')).toBeVisible();
  await father.tap(/^Check who may collect Minjun/);
  await expect(father.button('Add a person')).toBeVisible();
});

test('a grandmother signs in to accept, sees no money, and her phone forgets the child when she is removed', async ({
  academy,
  open,
}) => {
  const { parent, branch, enroll } = await addFamily(academy);
  await enroll();
  const account = await academy.addParent(branch, { name: 'Park Soonja' });
  const { code } = await invite(parent, 'view', account.phone);

  const phone = await open();
  await phone.tap('I have an invitation code');
  await phone.fill('Invitation code', code.toLowerCase().replace('-', ' '));
  await phone.tap('Continue');
  await phone.tap('I already have an account');
  await phone.fill('Mobile number or e-mail', account.phone);
  await phone.fill('Password', account.password);
  await phone.tap('Sign in');
  await phone.tap('Accept');
  await expect(phone.text('Minjun · Next class')).toBeVisible();
  await phone.tab('Classes');
  await expect(phone.text('16:00–17:00')).toBeVisible();
  await phone.tab('My page');
  await expect(phone.text('View only')).toBeVisible();
  await expect(phone.page.locator('body')).not.toContainText(/₩|pay|paid/i);
  await expect.poll(() => onDisk(phone)).toContain('Minjun');

  const mother = await open(parent);
  await mother.tab('My page');
  await mother.tap(/^Guardians/);
  await mother.tap(/^Park Soonja/);
  await mother.tap('Remove from the family');
  await expect(mother.text('stops seeing the children')).toBeVisible();
  await mother.tap('Remove from the family');

  await expect(phone.text('No children yet')).toBeVisible();
  await expect(phone.page.locator('body')).not.toContainText('Minjun');
  await expect.poll(() => onDisk(phone)).not.toContain('Minjun');
});

test("a mother's care note reaches the coach's row, and opens offline", async ({
  academy,
  open,
}) => {
  const { branch, children } = await academy.addRoster(['Minjun']);
  const coach = await open(await academy.addAdmin(branch, { duty: 'coach' }));
  await coach.tap('Take attendance');

  const mother = await open(children[0].parent);
  await mother.tab('My page');
  await mother.tap(/^Guardians/);
  await mother.tap(/^Care note for Minjun/);
  await mother.fill('Allergies', 'Peanuts');
  await mother.choose(/^Must be met/);
  await mother.tap('Add a person');
  await mother.fill('Name', 'Park Soonja');
  await mother.fill('Relation', 'Grandmother');
  await mother.tap('Save');
  await expect(mother.text('kept only with this consent')).toBeVisible();
  await mother.role('checkbox', /^I agree/).click();
  await mother.tap('Save');

  await expect(coach.text('Health note')).toBeVisible();
  await coach.context.setOffline(true);
  await expect(coach.text('You are offline')).toBeVisible();
  await coach.tap(/^Minjun.*Health note/);
  await expect(coach.text('Peanuts')).toBeVisible();
  await expect(coach.text('Grandmother · may collect')).toBeVisible();

  await coach.context.setOffline(false);
  await expect
    .poll(
      () =>
        academy.sql`select 1 from audit_entries where action = 'careNote.opened'`,
    )
    .toHaveLength(1);
});

test('an invitation to a wrong number is sent again and then revoked, and its links say so', async ({
  academy,
  open,
}) => {
  const { parent } = await addFamily(academy);
  const { phone: number, url } = await invite(parent, 'full');
  const phone = await open(parent, { path: '/app/guardians' });
  await phone.tap(new RegExp(`^${number}`));
  await phone.tap('Send again');
  await expect(phone.text('#code=')).not.toContainText(url);
  await phone.tap('Back');
  await phone.tap(new RegExp(`^${number}`));
  await phone.tap('Revoke');
  await expect(phone.text(number)).toBeHidden();

  const stranger = await open(undefined, { path: url });
  await expect(stranger.text('used, revoked or expired')).toBeVisible();
});

test('a parent who is signed in opens a link to a duty, and lands on Admin', async ({
  academy,
  open,
}) => {
  const { parent, branch } = await addFamily(academy);
  const manager = await academy.addAdmin(branch);
  const { body } = await manager.post(
    `/branches/${branch.id}/staff-invitations`,
    { phone: parent.phone, duty: 'coach' },
  );
  const phone = await open(parent, { path: body.url });
  await phone.tap('Accept');
  await expect(
    phone.page.getByRole('tab', { name: 'Admin', selected: true }),
  ).toBeVisible();
});

test('a care note that was changed meanwhile is shown before it is replaced', async ({
  academy,
  open,
}) => {
  const { parent, child } = await addFamily(academy);
  const father = await addGuardian(academy, parent, 'full');
  const path = `/children/${child.id}/care-note`;
  const phone = await open(parent, {
    path: `/app/care-note?childId=${child.id}`,
  });
  await phone.choose(/^May walk alone/);
  await father.put(path, CARE_NOTE);
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toContainText('Peanuts');
  await phone.tap('Start from theirs');
  await expect(phone.field('Allergies')).toHaveValue('Peanuts');
  await phone.choose(/^May walk alone/);
  await phone.tap('Save');
  await expect(phone.text("Minjun's care note is saved")).toBeVisible();
  expect((await father.get(path)).body).toMatchObject({
    allergies: 'Peanuts',
    mustBeMet: false,
  });
});

test('a grandmother signs up without claiming to be a legal guardian, and the desk can remove her', async ({
  academy,
  open,
}) => {
  const { parent, branch, join } = await addFamily(academy);
  await join();
  const { url, phone: number } = await invite(parent, 'view');
  const phone = await open(undefined, { path: url });
  await phone.text('Join as a guardian').waitFor();
  await phone.tap('Create an account');
  await phone.fill('Your name', 'Park Soonja');
  await phone.fill('Mobile number', number);
  await phone.fill('Birth date', '550312');
  await phone.fill('Password', newParent.password);
  await phone.role('checkbox', /^I agree to the terms/).click();
  await expect(phone.text('As legal guardian')).toBeHidden();
  await phone.tap('Create account and join');
  await expect(phone.text('Minjun · Next class')).toBeVisible();

  const desk = await open(await academy.addAdmin(branch), {
    path: `/app/family?parentId=${parent.id}`,
  });
  await desk.tap(/^Park Soonja/);
  await desk.tap('Remove from the family');
  await expect(desk.text('stops seeing the children')).toBeVisible();
  await desk.tap('Remove from the family');
  await expect(phone.text('No children yet')).toBeVisible();
});
