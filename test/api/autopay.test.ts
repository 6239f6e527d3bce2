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
const onPlan = async (method, path, body?) =>
  family.parent[method](
    `/subscriptions/${(await family.plan()).id}${path}`,
    body,
  );

describe('starting', () => {
  test('a late first payment shows and pays each month at the fee of its 1st', async () => {
    await family.skipTo('2027-01-29');
    family = await enrolledFamily(academy);
    await changeFee(academy, family.offer, 170_000);
    await family.liveTo('2027-02-02');
    await changeFee(academy, family.offer, 180_000);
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
    expect(await family.bills()).toEqual([
      '2027-01 paid 160000',
      '2027-02 paid 170000',
    ]);
  });

  test('a decline makes no plan, whether on saving the card or on charging it', async () => {
    expect((await family.startAutopay('test_decline')).status).toBe(402);
    line.on.payOnce = () => ({ status: 'failed', reason: 'expired_card' });
    expect((await family.startAutopay()).body.message).toContain(
      'The card has expired.',
    );
    expect(await family.list('/subscriptions')).toEqual([]);
    expect(await family.bills()).toEqual(['2027-01 unpaid 160000']);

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
    'no plan runs on when the %s ends the enrollment while the card is being saved',
    async who => {
      await family.pay();
      line.on.startAutopay = async send => {
        await family[who].post(`/enrollments/${family.enrollment.id}/cancel`);
        return send();
      };
      await family.startAutopay();
      expect((await family.plan()).status).toBe('cancelled');
    },
  );

  test('several taps make one plan and one charge', async () => {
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

  test('a lost answer still ends in the plan, which the same request then gets', async () => {
    const start = () => family.startAutopay('test_lost_reply', { key: 'a' });
    expect((await start()).body.code).toBe('payment_checking');
    expect(await family.plan()).toBeUndefined();
    expect((await start()).body).toMatchObject({
      subscription: { status: 'active' },
      paymentId: (await family.latestBill()).paymentId,
    });
    await family.liveTo('2027-02-01');
    expect(await family.bills()).toEqual([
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

  test('is tried three and six days later, and then ends the plan but not the seat or the debt', async () => {
    expect(await family.plan()).toMatchObject({
      status: 'past_due',
      nextChargeDate: '2027-02-04',
    });
    const tries = [];
    for (const day of [2, 3, 4, 5, 6, 7, 8, 9]) {
      await family.liveTo(`2027-02-0${day}`);
      tries.push((await family.charges()).length - 1);
    }
    expect(tries).toEqual([1, 1, 2, 2, 2, 3, 3, 3]);
    expect((await family.plan()).status).toBe('cancelled');
    await family.liveTo('2027-03-01');
    expect(await family.seat()).toBe('active');
    expect(
      (await family.list('/invoices?status=owed')).map(bill => bill.status),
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
      "changing the plan's card",
      () => onPlan('put', '/card', { cardToken: 'test_ok' }),
    ],
  ])('is made good by %s', async (_, settle) => {
    await settle((await family.latestBill()).id);
    expect((await family.latestBill()).status).toBe('paid');
    expect(await family.plan()).toMatchObject({
      status: 'active',
      failureCount: 0,
      nextChargeDate: '2027-03-01',
    });
  });

  test('keeps its card when the new one is refused', async () => {
    expect(
      (await onPlan('put', '/card', { cardToken: 'test_decline' })).status,
    ).toBe(402);
    expect(await family.plan()).toMatchObject({
      status: 'past_due',
      cardLabel: '•••• 0341',
    });
  });

  test('is not tried again while a transfer is claimed', async () => {
    await family.skipTo('2027-02-03');
    await family.parent.put(
      `/invoices/${(await family.latestBill()).id}/transfer-claim`,
    );
    await family.liveTo('2027-02-06T08:59');
    expect(await family.charges()).toEqual(['succeeded', 'failed']);
    await family.liveTo('2027-02-06T09:01');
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
  expect((await onPlan('delete', '')).body.status).toBe('cancelled');
  await family.liveTo('2027-02-01');
  expect(await family.bills()).toEqual([
    '2027-01 paid 160000',
    '2027-02 unpaid 160000',
  ]);
  const told = [];
  line.on.cancelAutopay = (_, planId) => told.push(planId);
  await academy.runJobs();
  expect(told).toContain(id);
});

describe('a changed fee', () => {
  beforeEach(async () => {
    await family.startAutopay();
  });
  const agree = monthlyFee => onPlan('put', '/fee-consent', { monthlyFee });

  test('is not charged when higher, until the parent agrees to that very amount', async () => {
    await changeFee(academy, family.offer, 180_000);
    await family.liveTo('2027-02-01');
    await family.liveTo('2027-02-09');
    expect((await family.bills()).at(-1)).toBe('2027-02 unpaid 180000');
    expect(await family.plan()).toMatchObject({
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
    expect((await family.bills()).slice(1)).toEqual([
      '2027-02 paid 180000',
      '2027-03 paid 180000',
    ]);
  });

  test('is charged when lower, and going back up needs consent', async () => {
    await changeFee(academy, family.offer, 140_000);
    await family.liveTo('2027-02-01');
    await changeFee(academy, family.offer, 160_000);
    await family.liveTo('2027-03-01');
    expect((await family.bills()).slice(1)).toEqual([
      '2027-02 paid 140000',
      '2027-03 unpaid 160000',
    ]);
  });
});
