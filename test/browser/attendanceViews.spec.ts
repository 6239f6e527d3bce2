import { expect, test } from '../support/browser';
import {
  mark,
  ride,
  save,
  scan,
  showCode,
  storedMarks,
} from '../support/roster';

test('the roster tells namesakes apart, leaves hidden children alone, and drops an old failure once saved', async ({
  academy,
  open,
}) => {
  const { coach, session, children } = await academy.addRoster([
    'Aram',
    'Aram',
    'Bora',
  ]);
  const aram = `Aram (${children[0].parent.phone.slice(-4)})`;
  await save(coach, session, [
    ride(children[0]),
    { ...ride(children[2]), ...mark(children[2], 'absent') },
  ]);
  const phone = await open(coach);
  await expect(phone.button('1 rider')).toBeVisible();
  await phone.tap('Take attendance');
  await phone.role('switch', /^1\s*Shuttle/).click();
  await phone.tap('Rest present');
  await expect(phone.role('radio', `${aram}: Present`)).toBeChecked();

  await phone.page.route('**/method', route => route.abort());
  await phone.choose('QR code');
  await expect(phone.text(/try again/i)).toBeVisible();
  await phone.tap('Save 1 change');
  await expect(phone.text('All saved')).toBeVisible();
  await expect(phone.text(/try again/i)).toBeHidden();

  await phone.tap('Shuttle list');
  await expect(phone.text(aram)).toBeVisible();
});

test('next month is three taps away, and only its own shuttle list warns of its unsaved ticks', async ({
  academy,
  open,
}) => {
  const { coach } = await academy.addRoster(['Aram']);
  const phone = await open(coach);
  await phone.tap(/^Choose a day/);
  await phone.tap('Next month');
  await phone.choose('Thu 25 Feb');
  await phone.tap(/^16:00/);
  await phone.role('checkbox', 'Aram: Shuttle').click();
  await phone.tap('Shuttle list');
  const warning = phone.text('ticks for 16:00 Tigers are not saved');
  await expect(warning).toBeVisible();

  await phone.tap(/^Choose a day/);
  await phone.tap('Today');
  await expect(phone.text('Thu, 21 January')).toBeVisible();
  await expect(phone.text('No riders on this day')).toBeVisible();
  await expect(warning).toBeHidden();
});

test('the code screen names no child, and each scan of siblings says how they stand', async ({
  academy,
  open,
}) => {
  const {
    coach,
    academyClass,
    session,
    children: [a],
  } = await academy.addRoster(['Aram']);
  await academy.addEnrollment(
    await academy.addChild(a.parent, { name: 'Bora' }),
    academyClass,
  );
  const admin = await open(coach);
  await admin.tap('Take attendance');
  await admin.choose('QR code');
  await expect(admin.text('2 not here yet')).toBeVisible();
  await expect(admin.text(/Aram|Bora/)).toBeHidden();
  const picture = {
    name: 'door.png',
    mimeType: 'image/png',
    buffer: await admin.page.screenshot(),
  };
  const parent = await open(a.parent, { permissions: ['camera'] });
  await parent.tab('Attendance');
  async function scanDoor() {
    await parent.tap('Scan to check in');
    await parent.page.locator('input[type=file]').setInputFiles(picture);
  }

  await scanDoor();
  for (const name of ['Aram', 'Bora']) {
    await parent.tap(`Check in ${name}`);
    await expect(parent.text(`${name} is checked in`)).toBeVisible();
  }
  await parent.tap('Done');
  await scanDoor();
  await expect(parent.text('Aram, Bora are already checked in')).toBeVisible();

  for (const [change, shown] of [
    [mark(a, 'absent', 'present'), 'Absent'],
    [mark(a, null, 'absent'), 'Not recorded'],
  ]) {
    await parent.tap('Done');
    await save(coach, session, [change]);
    await scanDoor();
    await expect(
      parent.text('The coach changed the mark for Aram'),
    ).toBeVisible();
    await expect(parent.text(shown)).toBeVisible();
    await expect(parent.text('already checked in')).toBeHidden();
  }
});

test("last night's scan is called out on Admin, and the coach settles it on the roster", async ({
  academy,
  open,
}) => {
  const {
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['Aram']);
  const code = await showCode(coach, session);
  await academy.setClock('2027-01-21T23:50:00+09:00');
  await a.parent.signIn();
  await scan(a, code);
  await academy.setClock('2027-01-22T09:00:00+09:00');

  const phone = await open(await coach.signIn());
  await phone.tap(/Late scan: Aram 23:50/);
  await expect(phone.text('Late scan 23:50')).toBeVisible();
  await phone.choose('Was here');
  await phone.tap('Save 1 change');
  await expect(phone.text('All saved')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Fri, 22 January')).toBeVisible();
  await expect(phone.text(/late scan/i)).toBeHidden();
  expect(await storedMarks(coach, session)).toEqual({ Aram: 'present' });
});

test("Attendance shows a childless coach the branch's month, and a parent why a month is empty", async ({
  academy,
  open,
}) => {
  const {
    coach,
    academyClass,
    children: [a],
  } = await academy.addRoster(['Aram']);
  await save(coach, await academy.sessionOf(academyClass, '2027-01-07'), [
    { ...mark(a, 'absent'), ...ride(a) },
  ]);
  const admin = await open(coach);
  await admin.tab('Attendance');
  await expect(admin.button('Thu 7 Jan: Done')).toBeVisible();
  await admin.tap('Thu 14 Jan: To mark');
  await admin.tap(/^16:00/);
  await expect(admin.text('Thu 14 Jan · 16:00–17:00')).toBeVisible();

  const parent = await open(a.parent);
  await parent.tab('Attendance');
  await expect(parent.button('Thu 7 Jan: Absent')).toBeVisible();
  await parent.tap(/^Choose a month/);
  await expect(parent.role('radio', 'April 2027')).toBeDisabled();
  await parent.tap('Previous year');
  await parent.choose('October 2026');
  await expect(parent.text('Aram is enrolled from January 2027')).toBeVisible();
  await parent.tap('Go to January');
  await expect(parent.button('Thu 7 Jan: Absent')).toBeVisible();
});

test('each attendance notice opens its own day, however many were opened before', async ({
  academy,
  open,
}) => {
  const {
    coach,
    academyClass,
    children: [a],
  } = await academy.addRoster(['Aram']);
  await save(coach, await academy.sessionOf(academyClass, '2027-01-07'), [
    mark(a, 'absent'),
  ]);
  await save(coach, await academy.sessionOf(academyClass, '2027-02-04'), [
    ride(a),
  ]);
  const phone = await open(a.parent);
  for (const day of ['Thu 7 Jan', 'Thu 4 Feb', 'Thu 4 Feb']) {
    await phone.tab('Home');
    await phone.tap(/^Noti/);
    await phone.tap(new RegExp(`Tigers · ${day}`));
    await expect(phone.text(`${day} · Tigers`)).toBeVisible();
    await phone.tap('Next month');
  }
});
