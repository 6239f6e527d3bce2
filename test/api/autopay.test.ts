import { beforeEach, describe, expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';
import { changeFee, enrolledFamily, providerLine } from '../support/tuition';

const line = providerLine();
const academy = await sharedAcademy({ adjust: line.adjust });
let family;
beforeEach(async () => {
  line.on = {};
  family = await enrolledFamily(academy);
});

const quote = async () =>
  (await family.parent.get(`/enrollments/${family.enrollment.id}/autopay`))
    .body;
const onSubscription = async (method, path, body?) =>
  family.parent[method](
    `/subscriptions/${(await family.subscription()).id}${path}`,
    body,
  );

describe('starting', () => {
  test('a late first payment shows and pays each month at the fee of its 1st', async () => {
    await family.skipTo('2027-01-28');
    family = await enrolledFamily(academy);
    await changeFee(academy, family.academyClass, 170_000);
    await family.liveTo('2027-02-02');
    await changeFee(academy, family.academyClass, 180_000);
    expect(await quote()).toMatchObject({
      months: [
        { month: '2027-01', amount: 160_000 },
        { month: '2027-02', amount: 170_000 },
      ],
      total: 330_000,
      monthlyFee: 180_000,
      nextChargeDate: '2027-03-01',
    });
    const start = total =>
      family.startAutopay('test_ok', { shown: { total, monthlyFee: 180_000 } });
    expect((await start(160_000)).body.code).toBe('amount_changed');
    expect(await family.charges()).toEqual([]);
    expect((await start(330_000)).body.subscription).toMatchObject({
      status: 'active',
      nextChargeDate: '2027-03-01',
    });
    expect(await family.invoices()).toEqual([
      '2027-01 paid 160000',
      '2027-02 paid 170000',
    ]);
  });

  test('a decline makes no subscription, whether on saving the card or on charging it', async () => {
    expect((await family.startAutopay('test_decline')).status).toBe(402);
    line.on.payOnce = () => ({ status: 'failed', reason: 'expired_card' });
    expect((await family.startAutopay()).body.message).toContain(
      'The card has expired.',
    );
    expect(await family.list('/subscriptions')).toEqual([]);
    expect(await family.invoices()).toEqual(['2027-01 unpaid 160000']);

    let dropped = 0;
    line.on.cancelAutopay = () => dropped++;
    await academy.runJobs();
    expect(dropped).toBe(1);
  });

  test('an active enrollment starts later with nothing to pay', async () => {
    await family.pay();
    expect(await family.list('/autopay-offers')).toHaveLength(1);
    expect((await family.startAutopay()).body.paymentId).toBeNull();
    expect(await family.list('/autopay-offers')).toEqual([]);
    expect((await family.startAutopay()).body.code).toBe('autopay_running');
    await family.liveTo('2027-02-01');
    expect(await family.charges()).toEqual(['succeeded', 'succeeded']);
  });

  test.each(['parent', 'coach'])(
    'no subscription runs on when the %s ends the enrollment while the card is being saved',
    async who => {
      await family.pay();
      line.on.startAutopay = async send => {
        await family[who].post(`/enrollments/${family.enrollment.id}/cancel`);
        return send();
      };
      await family.startAutopay();
      expect((await family.subscription()).status).toBe('cancelled');
    },
  );

  test('several taps make one subscription and one charge', async () => {
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => family.startAutopay()),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([
      200, 409, 409, 409, 409,
    ]);
    expect(await family.list('/subscriptions')).toHaveLength(1);
    await academy.runJobs();
    await family.liveTo('2027-02-01');
    expect(await family.charges()).toEqual(['succeeded', 'succeeded']);
  });

  test('a lost answer still ends in the subscription, which the same request then gets', async () => {
    const start = () => family.startAutopay('test_lost_reply', { key: 'a' });
    expect((await start()).body.code).toBe('payment_checking');
    expect(await family.subscription()).toBeUndefined();
    expect((await start()).body).toMatchObject({
      subscription: { status: 'active' },
      paymentId: (await family.latestInvoice()).paymentId,
    });
    await family.liveTo('2027-02-01');
    expect(await family.invoices()).toEqual([
      '2027-01 paid 160000',
      '2027-02 paid 160000',
    ]);
    expect(await family.charges()).toEqual(['succeeded', 'succeeded']);
  });
});

describe('a failed monthly charge', () => {
  beforeEach(async () => {
    await family.startAutopay('test_decline_renewal');
    await family.liveTo('2027-02-01');
  });

  test('is tried three and six days later, and then ends the subscription but not the seat or the debt', async () => {
    expect(await family.subscription()).toMatchObject({
      status: 'past_due',
      nextChargeDate: '2027-02-04',
    });
    const tries = [];
    for (const day of [2, 3, 4, 5, 6, 7, 8, 9]) {
      await family.liveTo(`2027-02-0${day}`);
      tries.push((await family.charges()).length - 1);
    }
    expect(tries).toEqual([1, 1, 2, 2, 2, 3, 3, 3]);
    expect((await family.subscription()).status).toBe('cancelled');
    await family.liveTo('2027-03-01');
    expect(await family.seat()).toBe('active');
    expect(
      (await family.list('/invoices?status=owed')).map(
        invoice => invoice.status,
      ),
    ).toEqual(['unpaid', 'failed']);
    expect(await family.notices()).toEqual([
      'autopay_failed',
      'autopay_failed',
      'autopay_given_up',
      'invoice_issued',
    ]);
  });

  test.each([
    ['another card', id => family.pay('test_ok', { id })],
    ['cash', id => family.record('cash', { id })],
    [
      "changing the subscription's card",
      () => onSubscription('put', '/card', { cardToken: 'test_ok' }),
    ],
  ])('is made good by %s', async (_, settle) => {
    await settle((await family.latestInvoice()).id);
    expect((await family.latestInvoice()).status).toBe('paid');
    expect(await family.subscription()).toMatchObject({
      status: 'active',
      failureCount: 0,
      nextChargeDate: '2027-03-01',
    });
  });

  test('keeps its card when the new one is refused', async () => {
    expect(
      (await onSubscription('put', '/card', { cardToken: 'test_decline' }))
        .status,
    ).toBe(402);
    expect(await family.subscription()).toMatchObject({
      status: 'past_due',
      cardLabel: '•••• 0341',
    });
  });

  test('is not tried again while a transfer is reported, nor for three days after its rejection', async () => {
    const report = `/invoices/${(await family.latestInvoice()).id}/transfer-claim`;
    await family.parent.put(report);
    await family.liveTo('2027-02-10');
    await family.coach.post(`${report}/reject`);
    await family.liveTo('2027-02-13T08:59');
    expect(await family.charges()).toEqual(['succeeded', 'failed']);
    await family.liveTo('2027-02-13T09:01');
    expect(await family.charges()).toEqual(['succeeded', 'failed', 'failed']);
  });
});

test('an outage at the provider is not held against the card', async () => {
  await family.startAutopay();
  line.cut('payOnce');
  for (const hour of [10, 11, 12, 13])
    await family.liveTo(`2027-02-01T${hour}:00`);
  line.on = {};
  await family.liveTo('2027-02-01T14:00');
  expect(await family.notices()).toEqual(['payment_received']);
  expect(await family.charges()).toEqual(['succeeded', 'succeeded']);
});

test('cancelling works while the provider is down, which is told later', async () => {
  const { id } = (await family.startAutopay()).body.subscription;
  line.cut('cancelAutopay');
  expect((await onSubscription('delete', '')).body.status).toBe('cancelled');
  await family.liveTo('2027-02-01');
  expect(await family.invoices()).toEqual([
    '2027-01 paid 160000',
    '2027-02 unpaid 160000',
  ]);
  const told = [];
  line.on.cancelAutopay = (_, subscriptionId) => told.push(subscriptionId);
  await academy.runJobs();
  expect(told).toContain(id);
});

describe('a changed fee', () => {
  beforeEach(async () => {
    await family.startAutopay();
  });
  const agree = monthlyFee =>
    onSubscription('put', '/fee-consent', { monthlyFee });

  test('is not charged when higher, until the parent agrees to that very amount', async () => {
    await changeFee(academy, family.academyClass, 180_000);
    await family.liveTo('2027-02-01');
    await family.liveTo('2027-02-09');
    expect((await family.invoices()).at(-1)).toBe('2027-02 unpaid 180000');
    expect(await family.subscription()).toMatchObject({
      status: 'active',
      awaitingConsent: 180_000,
    });
    expect(await family.notices()).toEqual([
      'fee_consent_needed',
      'invoice_issued',
    ]);
    expect((await agree(170_000)).body.code).toBe('amount_changed');
    expect(await family.charges()).toEqual(['succeeded']);

    await agree(180_000);
    await family.liveTo('2027-03-01');
    expect((await family.invoices()).slice(1)).toEqual([
      '2027-02 paid 180000',
      '2027-03 paid 180000',
    ]);
  });

  test('is charged when lower, and going back up needs consent', async () => {
    await changeFee(academy, family.academyClass, 140_000);
    await family.liveTo('2027-02-01');
    await changeFee(academy, family.academyClass, 160_000);
    await family.liveTo('2027-03-01');
    expect((await family.invoices()).slice(1)).toEqual([
      '2027-02 paid 140000',
      '2027-03 unpaid 160000',
    ]);
  });
});

describe('with two months owed', () => {
  const months = [
    { month: '2027-02', amount: 160_000, paymentId: expect.any(String) },
    { month: '2027-03', amount: 160_000, paymentId: expect.any(String) },
  ];
  beforeEach(async () => {
    await family.pay();
    await family.liveTo('2027-03-02');
  });

  test('starting names both charges', async () => {
    expect((await family.startAutopay()).body.charged).toEqual(months);
  });

  test('a decline of the second says that the first was charged, and so does its repeat', async () => {
    let calls = 0;
    line.on.payOnce = send =>
      calls++ ? { status: 'failed', reason: 'insufficient_funds' } : send();
    const start = () => family.startAutopay('test_ok', { key: 'part-way' });
    const { body } = await start();
    expect(body).toMatchObject({
      code: 'card_declined',
      details: { reason: 'insufficient_funds', charged: [months[0]] },
    });
    expect((await start()).body).toEqual(body);
    expect(calls).toBe(2);
    expect((await family.notices()).at(-1)).toBe('payment_received');
    expect(await family.subscription()).toBeUndefined();
  });
});

test('agreeing to a fee charges every month that waited, and never more than was shown', async () => {
  await family.startAutopay();
  await changeFee(academy, family.academyClass, 180_000);
  await family.liveTo('2027-03-02');
  const agree = shownAmount =>
    onSubscription('put', '/fee-consent', { monthlyFee: 180_000, shownAmount });
  expect((await agree(180_000)).body.code).toBe('amount_changed');
  expect((await agree(360_000)).body.owed).toEqual([]);
});

test('a new card that was shown as charging nothing is refused once it would charge', async () => {
  await family.startAutopay('test_decline_renewal');
  await family.liveTo('2027-02-01');
  const report = `/invoices/${(await family.latestInvoice()).id}/transfer-claim`;
  await family.parent.put(report);
  expect((await family.subscription()).paused).toBe(true);
  await family.parent.delete(report);
  expect(
    (
      await onSubscription('put', '/card', {
        cardToken: 'test_ok',
        shownAmount: 0,
      })
    ).body.code,
  ).toBe('amount_changed');
  expect(await family.charges()).toEqual(['succeeded', 'failed']);
});

test('a seat that is unpaid again takes its auto-pay with it when it expires', async () => {
  const { payment } = (await family.record('cash')).body;
  await changeFee(academy, family.academyClass, 140_000);
  await family.startAutopay();
  await family.coach.post(`/payments/${payment.id}/undo`, {
    reason: 'Wrong child',
  });
  await family.liveTo('2027-01-29');
  expect([await family.seat(), (await family.subscription()).status]).toEqual([
    'cancelled',
    'cancelled',
  ]);
});

test('a month that was charged after the last backup is booked, and not charged again', async () => {
  await family.startAutopay();
  await family.liveTo('2027-02-01');
  const lost = await family.latestInvoice();
  // The provider keeps its records, and ours go back to January.
  await academy.sql`with charge as (delete from payments where invoice_id = ${lost.id})
    delete from invoices where id = ${lost.id}`;
  await academy.sql`update subscriptions set next_charge_date = '2027-02-01' where enrollment_id = ${family.enrollment.id}`;
  const taken = async () =>
    (await academy.charges()).filter(({ status }) => status === 'succeeded');
  const before = await taken();

  await family.liveTo('2027-02-02');
  expect(await family.latestInvoice()).toMatchObject({
    month: '2027-02',
    status: 'paid',
    paymentId: lost.paymentId,
  });
  expect(await taken()).toEqual(before);
});
