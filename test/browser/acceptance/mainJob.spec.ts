import { expect, test } from '../../support/browser';
import { payByCard } from '../../support/card';
import { signIn } from '../../support/phone';

test('a family enrolls and pays, a coach saves marks and a rider, and both outlast a restart', async ({
  academy,
  open,
}) => {
  const {
    branch,
    coach,
    children: [jiho],
  } = await academy.addRoster(['Jiho']);
  const mother = await academy.addParent(branch);
  await academy.addChild(mother, { name: 'Minjun' });

  const parent = await open();
  await signIn(parent, mother);
  await parent.tab('Classes');
  await parent.tab('Open');
  await parent.tap('Enroll in Tigers');
  await parent.tap('Enroll and pay');
  await parent.tap('Pay once');
  await payByCard(parent);
  await expect(parent.text('Payment complete')).toBeVisible();
  await expect(parent.text('Receipt number')).toBeVisible();

  const admin = await open();
  await signIn(admin, coach);
  await admin.tap('Take attendance');
  await admin.choose('Manual');
  await admin.choose('Minjun: Present');
  await admin.choose('Jiho: Absent');
  await admin.role('checkbox', 'Minjun: Shuttle').click();
  await admin.tap('Save 3 changes');
  await expect(admin.text('All saved')).toBeVisible();

  await academy.restart();

  await parent.relaunch();
  await parent.tab('Attendance');
  await expect(parent.button('Thu 21 Jan: Present, Shuttle')).toBeVisible();
  const other = await open(jiho.parent);
  await other.tab('Attendance');
  await expect(other.button('Thu 21 Jan: Absent')).toBeVisible();
});
