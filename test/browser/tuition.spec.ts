import { expect, test } from '../support/browser';
import { cardNumber, payByCard } from '../support/card';
import { changeFee, enrolledFamily } from '../support/tuition';

test('paying is blocked offline, and a lost answer shows as checking until it is settled', async ({
  academy,
  open,
}) => {
  const family = await enrolledFamily(academy);
  const phone = await open(family.parent);
  await phone.button('Pay').waitFor();
  await phone.context.setOffline(true);
  await phone.tap('Pay');
  await phone.tap('Pay once');
  await expect(
    phone.text('You are offline. Reconnect and try again.'),
  ).toBeVisible();
  await expect(phone.field('Card number')).toHaveCount(0);

  await phone.context.setOffline(false);
  await expect(phone.text('110-123-456789')).toBeVisible();
  await phone.tap('Pay once');
  await payByCard(phone, cardNumber('test_lost_reply'));
  await expect(phone.text('You will not be charged twice')).toBeVisible();
  await expect(phone.button('Pay once')).toHaveCount(0);
  await expect(phone.text('Payment complete')).toBeVisible();
  expect(await family.charges()).toEqual(['succeeded']);
});

test('a parent starts auto-pay later, replaces a failing card and agrees to a higher fee', async ({
  academy,
  open,
}) => {
  const family = await enrolledFamily(academy);
  await family.pay();
  const phone = await open(family.parent);
  await phone.tap('Auto-pay');
  await phone.tap('Set up auto-pay: Minjun · Tigers');
  await phone.tap('Agree and add a card');
  await payByCard(phone, cardNumber('test_decline_renewal'));
  await expect(phone.text('•••• 0341')).toBeVisible();

  await family.liveTo('2027-02-01');
  await expect(phone.text('1 March 2027')).toBeVisible();
  await family.liveTo('2027-03-01');
  await expect(phone.text('₩160,000 could not be charged')).toBeVisible();
  await phone.tap('Change card');
  await payByCard(phone);
  await expect(phone.text('1 April 2027')).toBeVisible();

  await family.skipTo('2027-03-15');
  await changeFee(academy, family.academyClass, 175_000);
  await expect(phone.text('The fee is now ₩175,000')).toBeVisible();
  await family.liveTo('2027-04-01');
  await phone.tap('Review the new fee');
  await expect(phone.text('Charged now')).toBeVisible();
  await phone.tap('Agree');
  await expect(phone.text('Auto-pay goes on at the new fee')).toBeVisible();
  expect((await family.invoices()).slice(2)).toEqual([
    '2027-03 paid 160000',
    '2027-04 paid 175000',
  ]);
});

test.describe('with no card provider', () => {
  test.use({
    academyOptions: { adjust: ports => ({ ...ports, billing: undefined }) },
  });

  test('a reminder, a transfer and a refund pass between parent and administrator', async ({
    academy,
    open,
  }) => {
    const family = await enrolledFamily(academy);
    const admin = await open(family.coach);
    await admin.tap(/Unpaid/);
    await expect(admin.text('₩0 of ₩160,000')).toBeVisible();
    await admin.tap('Remind: Minjun');
    await expect(admin.button('Reminded: Minjun')).toBeDisabled();

    const parent = await open(family.parent);
    await parent.tap('Pay');
    await expect(parent.text('110-123-456789')).toBeVisible();
    await expect(parent.button(/Pay once|auto-pay/)).toHaveCount(0);
    await parent.tap("I've sent it");
    await expect(
      parent.text('The branch is confirming your transfer'),
    ).toBeVisible();

    await admin.tap('Confirm: Minjun');
    await admin.tap('Record payment');
    await expect(admin.text('₩160,000 of ₩160,000')).toBeVisible();
    const download = admin.page.waitForEvent('download');
    await admin.tap('Export as CSV');
    expect((await download).suggestedFilename()).toBe(
      'hoopbell-tuition-2027-01.csv',
    );

    for (const next of [/^Tigers/, /^Minjun/, /Receipt/, 'Record a refund'])
      await admin.tap(next);
    await admin.fill('Amount to refund', '400,000');
    await admin.fill('Reason', 'Gym closed for a week');
    await admin.tap('Record a refund');
    await expect(admin.text('At most ₩160,000 can be refunded.')).toBeVisible();
    await admin.fill('Amount to refund', '4만');
    await admin.tap('Record a refund');
    await expect(admin.text('Part refunded')).toBeVisible();

    await parent.tap('View receipt');
    await expect(
      parent.text('Gym closed for a week · Han Sangwoo'),
    ).toBeVisible();
    await expect(parent.text('₩120,000')).toBeVisible();
  });
});
