import { expect, IN_PRODUCTION, test } from '../../support/browser';
import { addAbsences, askMakeup } from '../../support/makeups';
import { mark, save } from '../../support/roster';

test('9. Makeup request', IN_PRODUCTION, async ({ academy, open }) => {
  const {
    branch,
    coach,
    children: [a],
  } = await academy.addRoster(['Aram']);
  const saturdays = await academy.addClass(branch, {
    title: 'Bears',
    weekday: 6,
  });
  await academy.addEnrollment(a, saturdays);
  await academy.addClass(branch, { title: 'Wolves', weekday: 1 });
  await save(coach, await academy.sessionOf(saturdays, '2027-01-16'), [
    mark(a, 'absent'),
  ]);

  const parent = await open(a.parent);
  await parent.tab('Attendance');
  await parent.tap('Sat 16 Jan: Absent');
  await parent.tap('Request a makeup');
  await expect(parent.button('Pick a slot first')).toBeDisabled();
  await parent.choose(/^Mon 25 Jan/);
  await parent.fill(/^Note/, 'He had a cold');
  await parent.tap('Back');
  await parent.tap('Not now');
  await parent.tap('Send request');
  await expect(parent.role('heading', 'My page')).toBeVisible();
  await expect(parent.button(/^Aram's makeup.*Pending/)).toBeInViewport();

  const admin = await open(coach);
  await admin.tap('1 Makeups');
  await expect(admin.text('He had a cold')).toBeVisible();
  await admin.tap('Approve Aram');
  await expect(admin.text('Nothing is waiting')).toBeVisible();

  await expect(parent.button(/^Aram's makeup.*Approved/)).toBeVisible();
  await parent.tab('Attendance');
  await expect(parent.button('Makeup approved')).toBeVisible();
  await expect(parent.button(/^Mon 25 Jan: Upcoming/)).toBeVisible();
});

test('a parent whose slot fills up picks another, and reads why it is declined', async ({
  academy,
  open,
}) => {
  const roster = await academy.addRoster(['Aram', 'Bora']);
  const { missed, slot } = await addAbsences(academy, roster, { capacity: 1 });
  for (const child of roster.children)
    await askMakeup(child, missed, slot, 'School trip');
  const admin = await open(roster.coach);
  await admin.tap('Notices, 2 unread');
  await admin.tap(/^Aram: makeup requested/);
  await admin.tap('Approve Aram');

  const parent = await open(roster.children[1].parent);
  await parent.tap(/^Notices/);
  await parent.tap(/^Bora: pick another makeup slot/);
  await expect(parent.text('The chosen class has filled up.')).toBeVisible();
  await parent.tap('Pick another slot');
  await expect(parent.field(/^Note/)).toHaveValue('School trip');
  await expect(parent.role('radio', /^Sat 23 Jan/)).toHaveCount(0);
  await parent.choose(/^Sat 30 Jan/);
  await parent.tap('Send request');
  await parent.tap(/^Bora's makeup.*Pending/);

  await admin.tap('Decline Bora');
  await admin.tap('Decline');
  await expect(admin.text('This is required.')).toBeVisible();
  await admin.fill('Reason', 'Match day');
  await admin.tap('Close');
  await admin.tap('Decline Bora');
  await admin.tap('Decline');
  await expect(parent.text('Reason: Match day')).toBeVisible();
});
