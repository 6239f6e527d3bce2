import { beforeEach, describe, expect, test } from 'vitest';
import { sharedAcademy } from '../support/sharedAcademy';
import { changeFee, enrolledFamily } from '../support/tuition';

const academy = await sharedAcademy();
let family;
const cancel = ({ id } = family.enrollment) =>
  family.parent.post(`/enrollments/${id}/cancel`);
const enroll = async (startMonth = '2027-01', more = {}) =>
  (
    await family.parent.post('/enrollments', {
      childId: family.child.id,
      classId: family.academyClass.id,
      startMonth,
      ...more,
    })
  ).body;
const refundOwed = async () =>
  (await family.coach.get(`/invoices/${family.invoice.id}/ledger`)).body
    .refundOwed;

describe('enrolling again', () => {
  beforeEach(async () => {
    family = await enrolledFamily(academy);
  });

  test('for a month that is paid bills nothing, is active at once and withdraws the refund due', async () => {
    await family.pay();
    await cancel();
    expect(await refundOwed()).toBe(160_000);
    const again = await enroll('2027-01', {
      shown: { monthlyFee: 160_000, amount: 0 },
    });
    expect(again).toMatchObject({
      enrollment: { status: 'active' },
      invoice: { id: family.invoice.id, status: 'paid' },
    });
    expect(await refundOwed()).toBe(0);
    await family.liveTo('2027-02-01');
    expect(await family.invoices()).toEqual([
      '2027-01 paid 160000',
      '2027-02 unpaid 160000',
    ]);
  });

  test('and cancelling again makes no more refund due than the first time', async () => {
    await family.pay();
    await family.skipTo('2027-01-22');
    await cancel();
    // The fee, less one session of two and a tenth.
    expect(await refundOwed()).toBe(64_000);
    await cancel((await enroll()).enrollment);
    expect(await refundOwed()).toBe(64_000);
  });

  test.each([60_000, 160_000])(
    'after a refund of %i bills just that, and not without showing it',
    async amount => {
      const { payment } = (await family.pay()).body;
      await cancel();
      await family.coach.post(`/payments/${payment.id}/refunds`, {
        amount,
        reason: 'Left',
      });
      expect(
        (await enroll('2027-01', { shown: { monthlyFee: 160_000, amount: 0 } }))
          .code,
      ).toBe('amount_changed');
      expect(await refundOwed()).toBe(160_000 - amount);
      expect(await enroll()).toMatchObject({
        enrollment: { status: 'pending' },
        invoice: { amount, status: 'unpaid' },
      });
      expect(await refundOwed()).toBe(0);
    },
  );

  test('from an earlier month does not bill the month that was paid ahead, even on auto-pay', async () => {
    family = await enrolledFamily(academy, { startMonth: '2027-02' });
    await family.pay();
    await cancel();
    const { enrollment } = await enroll();
    await family.parent.post(`/enrollments/${enrollment.id}/autopay`, {
      cardToken: 'test_ok',
    });
    await family.liveTo('2027-02-01');
    await family.liveTo('2027-03-01');
    expect(await family.invoices()).toEqual([
      '2027-01 paid 160000',
      '2027-02 paid 160000',
      '2027-03 paid 160000',
    ]);
    expect(await refundOwed()).toBe(0);
  });

  test('for a month that is owed bills it once, and neither frees her of it nor seats her for nothing', async () => {
    await family.pay();
    await family.liveTo('2027-02-05');
    await cancel();
    const owing = ['2027-01 paid 160000', '2027-02 unpaid 160000'];
    expect((await enroll('2027-02')).enrollment.status).toBe('pending');
    expect(await family.invoices()).toEqual(owing);
    await family.liveTo('2027-02-13');
    expect(await family.seat()).toBe('cancelled');
    expect(await family.invoices()).toEqual(owing);

    await family.pay('test_ok', (await enroll('2027-02')).invoice);
    expect(await family.seat()).toBe('active');
    expect(await family.list('/invoices?status=owed')).toEqual([]);
  });
});

describe('a changed fee', () => {
  beforeEach(async () => {
    family = await enrolledFamily(academy, { startMonth: '2027-02' });
  });

  test('lowers unpaid coming months only, and raises none', async () => {
    const begun = await enrolledFamily(academy, { at: family });
    const paid = await enrolledFamily(academy, {
      at: family,
      startMonth: '2027-02',
    });
    await paid.pay();
    await changeFee(academy, family.academyClass, 140_000);
    await changeFee(academy, family.academyClass, 170_000);
    await academy.runJobs();
    expect([
      ...(await family.invoices()),
      ...(await begun.invoices()),
      ...(await paid.invoices()),
    ]).toEqual([
      '2027-02 unpaid 140000',
      '2027-01 unpaid 160000',
      '2027-02 paid 160000',
    ]);
  });

  test('waits for a transfer of the old amount to be settled', async () => {
    const report = `/invoices/${family.invoice.id}/transfer-claim`;
    await family.parent.put(report);
    await changeFee(academy, family.academyClass, 140_000);
    expect(await family.invoices()).toEqual(['2027-02 unpaid 160000']);
    await family.parent.delete(report);
    await academy.runJobs();
    expect(await family.invoices()).toEqual(['2027-02 unpaid 140000']);
  });

  test('activates a seat whose month is then covered by what was kept', async () => {
    const { payment } = (await family.pay()).body;
    await cancel();
    await family.coach.post(`/payments/${payment.id}/refunds`, {
      amount: 20_000,
      reason: 'Left',
    });
    await enroll('2027-02');
    await changeFee(academy, family.academyClass, 140_000);
    await family.liveTo('2027-02-01');
    expect(await family.seat()).toBe('active');
    expect(await family.list('/invoices?status=owed')).toEqual([]);
  });

  test('is not billed above what Enroll showed', async () => {
    await cancel();
    const shown = { monthlyFee: 160_000, amount: 160_000 };
    await changeFee(academy, family.academyClass, 180_000);
    expect((await enroll('2027-02', { shown })).code).toBe('amount_changed');
    expect(await family.seat()).toBe('cancelled');
    await changeFee(academy, family.academyClass, 150_000);
    expect((await enroll('2027-02', { shown })).invoice.amount).toBe(150_000);
  });
});

test('calls that enroll, end or charge refuse a field that they do not know', async () => {
  family = await enrolledFamily(academy);
  const { parent } = family;
  const seat = `/enrollments/${family.enrollment.id}`;
  const autopay = `/subscriptions/${(await family.startAutopay()).body.subscription.id}`;
  const amount = 50_000;
  for (const [method, path, body] of [
    [
      'post',
      '/enrollments',
      {
        childId: family.child.id,
        classId: family.academyClass.id,
        startMonth: '2027-02',
      },
    ],
    ['post', `${seat}/cancel`, {}],
    ['put', `${seat}/end-month`, { endMonth: null }],
    ['post', `${seat}/autopay`, { cardToken: 'test_ok' }],
    ['put', `${autopay}/card`, { cardToken: 'test_ok' }],
    ['put', `${autopay}/fee-consent`, { monthlyFee: 160_000 }],
  ] as const) {
    const answer = await parent[method](path, { ...body, amount });
    expect(
      [answer.status, Object.keys(answer.body.fields ?? {})],
      path,
    ).toEqual([422, ['amount']]);
  }
});
