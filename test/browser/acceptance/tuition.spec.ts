import { expect, test } from '../../support/browser';
import { cardNumber, payByCard } from '../../support/card';
import { enrolledFamily } from '../../support/tuition';

test('4. One-time payment', async ({ academy, open }) => {
  const family = await enrolledFamily(academy);
  const phone = await open(family.parent);
  const sent = [];
  phone.page.on('request', request => sent.push(request.postData()));

  await test.step('three taps and the card, from Home', async () => {
    await phone.page.evaluate(() => {
      window.taps = 0;
      window.addEventListener('pointerdown', () => window.taps++, true);
    });
    await phone.tap('Pay');
    await phone.tap('Pay once');
    await payByCard(phone);
    await expect(phone.text('Payment complete')).toBeVisible();
    expect(await phone.page.evaluate(() => window.taps)).toBe(3);
  });
  expect(sent.filter(body => body?.includes('card'))).toEqual([
    '{"cardToken":"test_ok","shownAmount":160000}',
  ]);
  expect(await family.invoices()).toEqual(['2027-01 paid 160000']);
  expect(await family.seat()).toBe('active');

  await phone.tap('Done');
  await phone.tap('Payments');
  await expect(phone.text('Nothing to pay')).toBeVisible();
  await phone.tab('History');
  await phone.tap(/₩160,000.*21 January 2027 · Card/);
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share PDF');
  expect((await download).suggestedFilename()).toBe(
    'hoopbell-receipt-100001.pdf',
  );
});

test('5. Declined card', async ({ academy, open }) => {
  const family = await enrolledFamily(academy);
  const phone = await open(family.parent);
  await phone.tap('Pay');
  await phone.tap('Pay once');
  await payByCard(phone, cardNumber('test_decline'));
  await expect(phone.page.getByRole('alert')).toHaveText(
    'The card was declined. The balance or limit is too low. Try another card.',
  );
  await expect(phone.button('Pay once')).toBeEnabled();
  expect(await family.invoices()).toEqual(['2027-01 unpaid 160000']);
  expect(await family.list('/payments')).toMatchObject([{ status: 'failed' }]);

  await phone.tap('Back');
  await phone.tap('Payments');
  await phone.tab('History');
  await expect(phone.text('No payments yet')).toBeVisible();
});

test('6. Auto-pay renewal', async ({ academy, open }) => {
  const family = await enrolledFamily(academy);
  const phone = await open(family.parent);
  await phone.tap('Pay');
  await phone.tap('Set up monthly auto-pay');
  await expect(phone.text('1 February 2027')).toBeVisible();
  await phone.tap('Agree and add a card');
  await payByCard(phone);
  await phone.tap('Done');

  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual([
    '2027-01 paid 160000',
    '2027-02 paid 160000',
  ]);
  await phone.tap('Payments');
  await phone.tab('History');
  await expect(phone.text('1 February 2027 · Auto-pay')).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Auto-pay');
  await expect(phone.text('1 March 2027')).toBeVisible();
  await phone.tap('Cancel auto-pay');
  await expect(
    phone.text("Minjun's enrollment in Tigers goes on"),
  ).toBeVisible();
  await phone.tap('Cancel auto-pay');
  await expect(phone.text('No auto-pay yet')).toBeVisible();
});
