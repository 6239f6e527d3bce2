import { expect, test } from '../support/browser';
import { addAbsences, approve, askMakeup, choice } from '../support/makeups';

test('a notice opens its request, and Decline falls only on the slot that it showed', async ({
  academy,
  open,
}) => {
  const roster = await academy.addRoster(['Aram', 'Bora']);
  const [aram, bora] = roster.children;
  const { missed, host, slot } = await addAbsences(academy, roster);
  await askMakeup(aram, missed, slot);
  await askMakeup(bora, missed, slot);
  const admin = await open(roster.coach);
  await admin.tap(/^Notices/);
  await admin.tap(/Bora: makeup requested/);
  await expect(admin.role('button', /^Decline/).first()).toHaveAccessibleName(
    'Decline Bora',
  );

  await admin.tap('Decline Bora');
  await admin.fill('Reason', 'A match is on the 23rd');
  const next = await academy.sessionOf(host, '2027-01-30');
  await bora.parent.put('/makeups', choice(bora, missed, next));
  await admin.tap('Decline');
  await expect(admin.text('no longer for that slot')).toBeVisible();
  await admin.tap('Not now');
  await expect(admin.text('Sat 30 Jan')).toBeVisible();
  await admin.tap('Decline Bora');
  await expect(admin.field('Reason')).toHaveValue('');
  await admin.fill('Reason', 'Too old for that group');
  await admin.tap('Decline');
  await expect(admin.text('Reason: Too old for that group')).toBeVisible();

  const parent = await open(bora.parent);
  await parent.tap(/^Notices/);
  await parent.tap(/Bora: makeup declined/);
  await expect(parent.role('heading', /From your notice/i)).toBeVisible();
  await expect(parent.text('Reason: Too old for that group')).toBeVisible();
});

test('"filled up" goes once another slot is picked', async ({
  academy,
  open,
}) => {
  const roster = await academy.addRoster(['Aram', 'Bora']);
  const [aram, bora] = roster.children;
  const { missed, slot } = await addAbsences(academy, roster, { capacity: 1 });
  const parent = await open(aram.parent);
  await parent.tab('Attendance');
  await parent.tap(/^Thu 14 Jan/);
  await parent.tap(/^Request a makeup/);
  await parent.choose(/Sat 23 Jan/);
  await approve(roster.coach, (await askMakeup(bora, missed, slot)).body);
  await parent.tap('Send request');
  await expect(parent.text('has filled up')).toBeVisible();
  await parent.choose(/Sat 30 Jan/);
  await expect(parent.text('has filled up')).toBeHidden();
  await parent.tap('Send request');
  await expect(parent.text('Request sent')).toBeVisible();
});
