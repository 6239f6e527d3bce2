import { MINUTE } from '@hoopbell/domain';
import { expect, test } from '../support/browser';
import { onDisk, signIn } from '../support/phone';
import { numberedNames } from '../support/records';
import { mark, ride, save, storedMarks } from '../support/roster';

test('twenty children, two absent, with the usual riders: six taps from the Admin tab', async ({
  academy,
  open,
}) => {
  const { coach, academyClass, session, children } = await academy.addRoster(
    numberedNames(20),
  );
  await save(coach, await academy.sessionOf(academyClass, '2027-01-14'), [
    ride(children[0]),
    ride(children[1]),
  ]);
  const phone = await open(coach);

  await phone.tap('Take attendance');
  await expect(phone.role('checkbox', 'Child 08: Shuttle')).toBeInViewport({
    ratio: 1,
  });
  await phone.choose('Child 02: Absent');
  await phone.choose('Child 05: Absent');
  await phone.tap('Rest present');
  await phone.tap("Last time's riders");
  await phone.tap('Save 22 changes');

  await expect(phone.text('All saved')).toBeVisible();
  await expect(phone.text('Absent, on shuttle')).toBeVisible();
  expect(Object.values(await storedMarks(coach, session))).toEqual([
    'present+shuttle',
    'absent+shuttle',
    'present',
    'present',
    'absent',
    ...Array(15).fill('present'),
  ]);

  await phone.tap('Shuttle list');
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.tap('Share with the driver');
  await expect(phone.text('Copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Shuttle list · Thu 21 Jan\n\n16:00 Tigers (1 rider)\n1. Child 01 · Daechi · ${children[0].parent.phone}\nNot coming: Child 02`,
  );
});

test('twelve marks made offline outlast a kill and an expired token, and are sent only when saved again', async ({
  academy,
  open,
}) => {
  const { coach, session } = await academy.addRoster(numberedNames(12));
  const phone = await open(coach);
  await expect.poll(() => onDisk(phone)).toContain('Child 12');
  await phone.context.setOffline(true);
  await phone.tap('Take attendance');
  await phone.tap('Rest present');
  await phone.tap('Save 12 changes');
  await expect(phone.page.getByRole('alert')).toContainText(
    'Reconnect and try again',
  );

  await academy.advance(20 * MINUTE);
  await phone.context.setOffline(false);
  await phone.relaunch();
  await expect(phone.text('Unsaved')).toBeVisible();
  await phone.tap('Take attendance');
  await expect(phone.role('radio', 'Child 12: Present')).toBeChecked();
  await coach.signIn();
  expect(Object.values(await storedMarks(coach, session))).toEqual(
    Array(12).fill('unmarked'),
  );

  await phone.tap('Save 12 changes');
  await expect(phone.text('All saved')).toBeVisible();
  expect(Object.values(await storedMarks(coach, session))).toEqual(
    Array(12).fill('present'),
  );
});

test('a draft outlasts signing in again, for that coach only', async ({
  academy,
  open,
}) => {
  const { branch, coach } = await academy.addRoster(['Aram']);
  const phone = await open(coach);
  await phone.tap('Take attendance');
  await phone.choose('Aram: Absent');
  for (const [next, checked] of [
    [coach, true],
    [await academy.addAdmin(branch), false],
  ]) {
    await academy.sql`delete from devices`;
    await signIn(phone, next);
    await phone.tap('Take attendance');
    await expect(phone.role('radio', 'Aram: Absent')).toBeChecked({ checked });
  }
});

test("a colleague's save appears live beside the draft, and a clash lets the coach choose", async ({
  academy,
  open,
}) => {
  const {
    branch,
    coach,
    session,
    children: [a, b],
  } = await academy.addRoster(['Aram', 'Bora']);
  const phone = await open(coach);
  await phone.tap('Take attendance');
  await phone.choose('Aram: Absent');
  await save(await academy.addAdmin(branch, { name: 'Yoon Mira' }), session, [
    mark(a, 'excused'),
    ride(b),
  ]);
  await expect(phone.role('checkbox', 'Bora: Shuttle')).toBeChecked();
  await expect(phone.role('radio', 'Aram: Absent')).toBeChecked();

  await phone.tap('Save 1 change');
  await expect(phone.role('radio', /Excused.*Set by Yoon Mira/)).toBeVisible();
  await phone.choose(/Your mark/);
  await phone.tap('Save with these choices');
  await expect(phone.text('All saved')).toBeVisible();
  expect(await storedMarks(coach, session)).toEqual({
    Aram: 'absent',
    Bora: 'unmarked+shuttle',
  });
});

test("after a lost answer and another tap, Retry keeps a colleague's correction", async ({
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
  await phone.tap('Take attendance');
  await phone.role('checkbox', 'Aram: Shuttle').click();
  await phone.page.route('**/roster', route =>
    route.request().method() === 'PATCH'
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await phone.page.route('**/save-outcome*', () => undefined);
  await phone.tap('Save 1 change');
  await expect(phone.text('Checking whether it was saved')).toBeVisible();
  await phone.page.unroute('**/roster');

  expect(
    (await save(await academy.addAdmin(branch), session, [ride(a, false)]))
      .status,
  ).toBe(200);
  await phone.choose('Bora: Present');
  await phone.tap('Retry');
  await expect(phone.text('All saved')).toBeVisible();
  await expect(phone.role('checkbox', 'Aram: Shuttle')).not.toBeChecked();
  expect(await storedMarks(coach, session)).toEqual({
    Aram: 'unmarked',
    Bora: 'present',
  });
});

test('an open roster follows saves again after the database drops and the server restarts', async ({
  academy,
  open,
}) => {
  const {
    coach,
    session,
    children: [a, b],
  } = await academy.addRoster(['Aram', 'Bora']);
  const phone = await open(coach);
  await phone.tap('Take attendance');
  for (const [fault, child] of [
    [academy.cutConnections, a],
    [academy.restart, b],
  ]) {
    await fault();
    await expect
      .poll(async () => (await save(coach, session, [ride(child)])).status)
      .toBe(200);
    await expect(
      phone.role('checkbox', `${child.name}: Shuttle`),
    ).toBeChecked();
  }
});
