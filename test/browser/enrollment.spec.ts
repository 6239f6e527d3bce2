import { expect, test } from '../support/browser';
import { addFamily } from '../support/family';
import { changeFee, enrolledFamily } from '../support/tuition';

async function openHistory(phone) {
  await phone.tab('My page');
  await phone.tap(/^Enrollment history/);
  return phone.role('group', 'Minjun, Tigers').first();
}

test('the catalog explains a clash, a month with no session left, ten unpaid seats and a bar', async ({
  academy,
  open,
}) => {
  const { branch, parent, academyClass, enroll } = await addFamily(academy);
  await enroll();
  await academy.addClass(branch, { title: 'Bears', startTime: '16:30' });
  await academy.addClass(branch, { title: 'Hawks', weekday: 1 });
  await academy.addClass(branch, {
    title: 'Solo',
    type: 'private',
    capacity: 2,
    weekday: 6,
    gender: 'F',
  });
  await academy.setClock('2027-01-27T09:00:00+09:00');
  const phone = await open(parent);
  const card = title => phone.role('group', title);
  await phone.tab('Classes');
  await phone.tab('Private');
  await expect(card('Solo')).toContainText('2 seats left');
  await expect(card('Solo')).not.toContainText(/Grade|Girls/);
  await phone.tab('Open');
  await expect(card('Bears')).toContainText('Minjun has Tigers at that time');
  await expect(card('Hawks')).toContainText('From February');
  await phone.tap('Enroll in Hawks');
  await expect(phone.role('radio', /^February/)).toBeChecked();
  await expect(phone.role('radio', /^January/)).toHaveCount(0);

  for (let count = 0; count < 9; count++)
    await academy.addEnrollment(
      await academy.addChild(parent, { name: `Sibling ${count}` }),
      academyClass,
      { status: 'pending' },
    );
  await phone.tap('Enroll and pay');
  await expect(
    phone.text('Pay for or cancel one of your 10 unpaid seats'),
  ).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('already holds 10 unpaid seats')).toBeVisible();

  await (
    await academy.addAdmin(branch)
  ).put(`/branches/${branch.id}/bars/${parent.id}`);
  await phone.page.reload();
  await phone.tab('Classes');
  await expect(phone.text('This branch has barred your account')).toBeVisible();
});

test('Enroll follows a new month and a raised fee, and does not bill a paid month again', async ({
  academy,
  open,
}) => {
  const family = await enrolledFamily(academy, { startMonth: '2027-03' });
  await family.pay();
  await family.parent.post(`/enrollments/${family.enrollment.id}/cancel`);
  const phone = await open(family.parent);
  await phone.tab('Classes');
  await phone.tab('Open');
  await phone.tap('Enroll in Tigers');
  await expect(phone.role('radio', /^January/)).toBeChecked();
  await phone.context.setOffline(true);
  await family.liveTo('2027-02-01');
  await phone.context.setOffline(false);
  await expect(phone.role('radio', /^February/)).toBeChecked();

  // The fee changes while each request is on its way.
  let fee = 180_000;
  await phone.context.route(/\/enrollments/, async route => {
    if (route.request().method() === 'POST')
      await changeFee(academy, family.academyClass, fee);
    await route.continue();
  });
  await phone.tap('Enroll and pay');
  await expect(phone.text('The amount has changed')).toBeVisible();
  await expect(phone.text('₩180,000')).toBeVisible();
  await phone.choose(/^March/);
  await expect(phone.text('₩160,000 is already paid for March')).toBeVisible();
  await expect(phone.text('₩20,000')).toBeVisible();

  fee = 160_000;
  await phone.tap('Enroll and pay');
  await expect(phone.role('group', 'Minjun, Tigers').first()).toContainText(
    /Active.*Paid through March/,
  );
  expect(await family.invoices()).toEqual(['2027-03 paid 160000']);
});

test('the history follows a transfer report, and cancelling acts only on the debt that it showed', async ({
  academy,
  open,
}) => {
  const family = await enrolledFamily(academy);
  const report = `/invoices/${family.invoice.id}/transfer-claim`;
  await family.parent.put(report);
  await family.liveTo('2027-01-30');
  const phone = await open(family.parent);
  const card = await openHistory(phone);
  await expect(card).toContainText(
    'Transfer being confirmed · The seat is held until the branch answers',
  );
  await family.coach.post(`${report}/reject`);
  await expect(card).toContainText(
    /Transfer not found · Seat held until .*2 Feb/,
  );

  await phone.tap('Cancel');
  await expect(phone.role('group', 'No longer owed')).toContainText('₩160,000');
  // Behind the server's back, so that no live event refreshes the sheet.
  const session = await academy.sessionOf(family.academyClass, '2027-01-28');
  await academy.insert('attendance', {
    sessionId: session.id,
    childId: family.child.id,
    status: 'present',
  });
  await phone.tap('Cancel enrollment');
  await expect(phone.text('This enrollment has just changed')).toBeVisible();
  await expect(phone.role('group', 'Stays owed')).toContainText('₩160,000');
  await phone.tap('Cancel enrollment');
  await expect(card).toContainText(/Cancelled.*January is unpaid: ₩160,000/);
});

test.describe('with no card provider', () => {
  test.use({
    academyOptions: { adjust: ports => ({ ...ports, billing: undefined }) },
  });

  test('ending names both months owed and no auto-pay, and the branch can move and remove its end', async ({
    academy,
    open,
  }) => {
    const family = await enrolledFamily(academy);
    await family.record('cash');
    await family.liveTo('2027-03-02');
    const phone = await open(family.parent);
    const card = await openHistory(phone);
    await expect(card).toContainText('February, March are unpaid: ₩320,000');
    await phone.tap('End');
    const sheet = phone.page.getByRole('dialog').last();
    await expect(phone.role('group', 'Stays owed')).toContainText('₩320,000');
    await expect(sheet).not.toContainText(/auto-pay|card/i);
    await phone.choose('Right now');
    await expect(phone.role('group', 'Stays owed')).toContainText('February');
    await expect(phone.role('group', 'No longer owed')).toContainText('March');
    await expect(sheet).not.toContainText(/auto-pay|card/i);

    const admin = await open(family.coach);
    for (const next of [
      /^Manage/,
      /^Children/,
      /Lee Jiyoung/,
      'End enrollment',
      'End after March',
    ])
      await admin.tap(next);
    await expect(admin.text('to 31 March 2027')).toBeVisible();
    await admin.tap('Change or undo the ending');
    await expect(admin.button('Stay enrolled after all')).toBeVisible();
    await admin.choose('May');
    await admin.tap('End after May');
    await expect(admin.text('to 31 May 2027')).toBeVisible();
    await admin.tap('Change or undo the ending');
    await admin.tap('Stay enrolled after all');
    await expect(admin.text('From January 2027')).toBeVisible();
  });
});
