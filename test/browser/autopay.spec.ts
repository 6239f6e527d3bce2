import { expect, test } from '../support/browser';
import { payByCard } from '../support/card';
import { changeFee, enrolledFamily, providerLine } from '../support/tuition';

const line = providerLine();
test.use({ academyOptions: { adjust: line.adjust } });

test('starting auto-pay says what was charged, when a later month is declined and when all go through', async ({
  academy,
  open,
}) => {
  const family = await enrolledFamily(academy);
  await family.pay();
  await family.liveTo('2027-04-02');
  let calls = 0;
  line.on.payOnce = send =>
    ++calls === 2 ? { status: 'failed', reason: 'insufficient_funds' } : send();
  const phone = await open(family.parent);
  for (const next of [
    'Auto-pay',
    'Set up auto-pay: Minjun · Tigers',
    'Agree and add a card',
  ])
    await phone.tap(next);
  await payByCard(phone);
  await expect(
    phone.text('₩160,000 was charged for February. Auto-pay has not started.'),
  ).toBeVisible();

  await phone.tap('Agree and add a card');
  await expect(phone.button('Pay ₩320,000')).toBeVisible();
  await payByCard(phone);
  await expect(phone.text('Payment complete')).toBeVisible();
  await expect(phone.text('₩320,000')).toBeVisible();
  await phone.tap(/^March 2027/);
  await expect(phone.role('heading', 'Receipt')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Done');
  await expect(phone.text('1 May 2027')).toBeVisible();
});

test('a subscription says when it is paused or skips an invoice, and a new card shows what it will charge', async ({
  academy,
  open,
}) => {
  const family = await enrolledFamily(academy);
  await family.startAutopay('test_decline_renewal');
  await family.liveTo('2027-02-01');
  const { id } = await family.latestInvoice();
  await family.parent.put(`/invoices/${id}/transfer-claim`);
  const phone = await open(family.parent);
  await phone.tap('Auto-pay');
  await expect(phone.text('Paused')).toBeVisible();
  await phone.tap('Change card');
  await expect(phone.button('Save card')).toBeVisible();
  await payByCard(phone);
  await expect(phone.text('Card changed')).toBeVisible();

  await family.record('bank_transfer', { id });
  await changeFee(academy, family.academyClass, 180_000);
  await family.liveTo('2027-03-02');
  await changeFee(academy, family.academyClass, 160_000);
  await phone.relaunch();
  await phone.tap(/^Notices/);
  await phone.tap(/Auto-pay needs your consent/);
  await expect(phone.text('From your notice')).toBeVisible();
  await expect(phone.text('Needs you')).toBeVisible();
  await expect(
    phone.text('₩180,000 for March is unpaid. Auto-pay skips'),
  ).toBeVisible();
  await phone.tap('Pay March yourself');
  await expect(phone.button('Pay once')).toBeVisible();
});
