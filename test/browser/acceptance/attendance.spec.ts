import { expect, IN_PRODUCTION, test } from '../../support/browser';
import { storedMarks } from '../../support/roster';

test(
  '7. Manual attendance and shuttle',
  IN_PRODUCTION,
  async ({ academy, open }) => {
    const {
      coach,
      session,
      children: [a, b],
    } = await academy.addRoster(['Aram', 'Bora', 'Chan']);
    const admin = await open(coach);
    await admin.tap('Take attendance');
    await admin.choose('Manual');
    await admin.choose('Aram: Present');
    await admin.choose('Bora: Absent');
    await admin.role('checkbox', 'Aram: Shuttle').click();
    await admin.tap('Save 3 changes');
    await expect(admin.text('All saved')).toBeVisible();

    expect(await storedMarks(coach, session)).toEqual({
      Aram: 'present+shuttle',
      Bora: 'absent',
      Chan: 'unmarked',
    });
    for (const [child, shown] of [
      [a, 'Present, Shuttle'],
      [b, 'Absent'],
    ]) {
      const parent = await open(child.parent);
      await parent.tab('Attendance');
      await expect(parent.button(`Thu 21 Jan: ${shown}`)).toBeInViewport();
    }
  },
);

test('8. QR check-in', IN_PRODUCTION, async ({ academy, open }) => {
  const {
    coach,
    session,
    children: [a],
  } = await academy.addRoster(['Aram', 'Bora']);
  const admin = await open(coach);
  await admin.tap('Take attendance');
  await admin.choose('QR code');
  await expect(admin.text('0 of 2 present')).toBeVisible();
  const picture = {
    name: 'door.png',
    mimeType: 'image/png',
    buffer: await admin.page.screenshot(),
  };

  const parent = await open(a.parent, { permissions: ['camera'] });
  await parent.tab('Attendance');
  for (const result of ['Aram is checked in', 'already checked in']) {
    await parent.tap('Scan to check in');
    await parent.page.locator('input[type=file]').setInputFiles(picture);
    await expect(parent.text(result)).toBeVisible();
    await parent.tap('Done');
  }
  await expect(admin.text('1 of 2 present')).toBeVisible();
  expect(await storedMarks(coach, session)).toEqual({
    Aram: 'present',
    Bora: 'unmarked',
  });
});
