import { expect, test } from '../support/browser';
import { managedBranch } from '../support/classes';
import { addGuardian } from '../support/guardians';
import { addAbsences, askMakeup } from '../support/makeups';
import { storedMarks } from '../support/roster';
import { addShuttleClass, started } from '../support/shuttle';

const confirm = (phone, name) =>
  phone.page.getByRole('dialog').locator(phone.role('button', name)).click();

test('"Can\'t come" takes two taps, "Rest present" follows it, and the notice leads to the makeup', async ({
  academy,
  open,
}) => {
  const { aram, coach, session } = await managedBranch(academy);
  const grandmother = await open(
    await addGuardian(academy, aram.parent, 'view'),
  );
  const admin = await open(coach);
  await admin.tap('Take attendance');

  await grandmother.tap("Can't come: Aram");
  await grandmother.tap('Tell the coach');
  await expect(admin.text('Not coming')).toBeVisible();
  await grandmother.tap('Can come: Aram');
  await grandmother.tap('Coming after all');
  await expect(admin.text('Not coming')).toBeHidden();

  await admin.tap(/^Aram/);
  await admin.tap("Note that they can't come");
  await admin.tap('Save the absence');
  await grandmother.tap('Can come: Aram');
  await grandmother.tap('Coming after all');

  await grandmother.tap("Can't come: Aram");
  await grandmother.tap('Away for several days');
  await grandmother.role('checkbox', /^Thu 21 Jan/).click();
  await grandmother.role('checkbox', /^Sun 31 Jan/).click();
  await expect(grandmother.text('Misses 2 classes')).toBeVisible();
  await grandmother.choose('Trip');
  await grandmother.tap('Tell the coach');
  await expect(admin.text('Not coming: Trip')).toBeVisible();

  await admin.choose('Aram: Excused');
  await expect(admin.text('Excused earns no makeup')).toBeVisible();
  await admin.tap('Undo');
  await admin.tap('Rest present');
  await admin.tap('Save 2 changes');
  await expect
    .poll(() => storedMarks(coach, session))
    .toEqual({ Aram: 'absent', Bora: 'present' });

  const parent = await open(aram.parent);
  await parent.tap(/^Notices/);
  await parent.tap(/You can request a makeup until 20 February/);
  await expect(parent.button('Request a makeup')).toBeVisible();
});

test('staff ask for another slot, and the parent picks one, withdraws it and asks again', async ({
  academy,
  open,
}) => {
  const roster = await academy.addRoster(['Aram']);
  const [aram] = roster.children;
  const { missed, slot } = await addAbsences(academy, roster);
  await askMakeup(aram, missed, slot);

  const admin = await open(roster.coach);
  await admin.tap(/Makeups/);
  await admin.tap('Ask for another slot: Aram');
  await admin.fill('Reason', 'A match is on');
  await confirm(admin, 'Ask for another slot');
  await expect(admin.text('asked to pick again')).toBeVisible();

  const parent = await open(aram.parent);
  await parent.tap('Makeups');
  await expect(parent.text('another slot: A match is on')).toBeVisible();
  await parent.tap('Pick another slot');
  await parent.choose(/Sat 30 Jan/);
  await expect(parent.role('radio', /Sat 23 Jan/)).toBeHidden();
  await parent.tap('Send request');

  await parent.tap(/Aram's makeup/);
  await parent.tap('Withdraw');
  await expect(parent.text('again until 13 February')).toBeVisible();
  await confirm(parent, 'Withdraw');
  await parent.tap('Request again');
  await parent.choose(/Sat 6 Feb/);
  await parent.tap('Send request');
  await expect(admin.text('Sat 6 Feb')).toBeVisible();
});

test('a lesson and a holiday are cancelled with credit, and both are undone', async ({
  academy,
  open,
}) => {
  const it = await managedBranch(academy);
  await it.edit({ weekday: 6 });
  const child = await it.join('Chaerin', '2027-02');
  const owed = async () =>
    (await child.parent.get('/invoices')).body.items[0].balance;
  const admin = await open(it.coach);
  await admin.tap('Manage branch');
  await admin.tap(/^Cancellations/);

  await admin.tap(/^Public holidays/);
  await admin.role('checkbox', /^Seollal/).click();
  await admin.tap('Close 1 holiday');
  await admin.choose('Credit families');
  await expect(admin.text('Chaerin · February')).toBeVisible();
  await confirm(admin, 'Close and tell');
  await expect.poll(owed).toBe(120_000);
  await admin.tap(/^Reopen:/);
  await expect(admin.text('Credit taken back: ₩120,000')).toBeVisible();
  await confirm(admin, 'Reopen');
  await expect.poll(owed).toBe(160_000);

  await admin.tap('Back');
  await admin.tab('One session');
  await admin.tap(/21 January/);
  await admin.tap('Next month');
  await admin.choose('Sat 13 Feb');
  await admin.tap(/^Cancel this session/);
  await admin.fill('Reason', 'Coach away');
  await admin.choose('Credit families');
  await expect(admin.text('Credited: ₩120,000')).toBeVisible();
  await confirm(admin, 'Cancel session');
  await expect.poll(owed).toBe(120_000);
  await admin.tap(/^Restore this session/);
  await expect(admin.text('Credit taken back')).toBeVisible();
  await confirm(admin, 'Restore session');
  await expect.poll(owed).toBe(160_000);
});

test('a coach writes to a class, sees who has not read it, and withdraws it', async ({
  academy,
  open,
}) => {
  const { aram, bora, branch } = await managedBranch(academy);
  const parent = await open(aram.parent);
  await parent.tab('My page');
  await parent.tap(/^Texts and e-mails/);
  await parent.role('checkbox', 'Class notices').click();
  await expect(parent.role('checkbox', 'Class notices')).not.toBeChecked();
  await parent.tap('Back');
  await parent.tab('Home');
  await parent.tap(/^Notices/);

  const coach = await open(await academy.addAdmin(branch, { duty: 'coach' }));
  await coach.tap('Take attendance');
  await coach.tap('Write to this class');
  await coach.tap('Send to 2 families');
  await expect(coach.text('This is required')).toBeVisible();
  await coach.fill('Notice', 'Bring indoor shoes');
  await coach.tap('Send to 2 families');
  await expect(parent.text('Bring indoor shoes')).toBeVisible();
  await expect(coach.button('Call Parent of Bora')).toBeVisible();
  expect(await academy.sentTo(aram.parent.phone)).toEqual([]);
  expect(await academy.sentTo(bora.parent.phone)).toHaveLength(1);

  await coach.tap('Withdraw this notice');
  await confirm(coach, 'Withdraw');
  await expect(parent.text('No notices yet')).toBeVisible();
});

test('a parent who takes an absence back is warned that the van has set off', async ({
  academy,
  open,
}) => {
  const it = await addShuttleClass(academy, ['Aram', 'Bora']);
  const [aram] = it.children;
  for (const child of it.children) await it.giveRide(child);
  await aram.parent.put(
    `/sessions/${it.session.id}/absence-notices/${aram.id}`,
  );
  await it.send(await it.run('to_class'), started('15:35'));
  const parent = await open(aram.parent);
  await parent.tap('Can come: Aram');
  await expect(parent.text("Today's van has set off")).toBeVisible();
});
