import { balanceOf } from '@hoopbell/domain';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { expectBalancedBooks, familyWithBooks } from '../support/books';
import { tablesHolding } from '../support/erasure';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
let family;
beforeEach(async () => {
  family = await familyWithBooks(academy);
});
afterEach(() => expectBalancedBooks(academy));

const reason = 'Moved away';
const onInvoice = (path, body = {}, id = family.invoice.id) =>
  family.coach.post(`/invoices/${id}/${path}`, body);
const preview = async (records, { id }) =>
  (await family.coach.get(`/${records}/${id}/undo`)).body;
const latestNotice = async () => (await family.list('/notices'))[0];

describe('too little', () => {
  test('leaves a balance, which the reminder and the card ask for', async () => {
    const payment = await family.send('10만', undefined, {
      method: 'voucher',
      paidOn: '2027-01-18',
    });
    expect(payment).toMatchObject({
      amount: 100_000,
      method: 'voucher',
      paidOn: '2027-01-18',
      balance: 60_000,
    });
    expect(await latestNotice()).toMatchObject({
      title: 'Part of the tuition is paid',
      body: expect.stringContaining('₩60,000 is left'),
    });
    expect(await family.seat()).toBe('pending');
    expect(await family.takings()).toMatchObject({
      billed: 160_000,
      collected: 100_000,
      owed: 60_000,
    });
    expect(await family.csv()).toMatch(
      /Part paid,.*2027-01-18 Voucher or local currency 100000,60000/,
    );

    await onInvoice('reminders');
    expect((await latestNotice()).body).toBe(
      'Minjun · Tigers · January · ₩60,000',
    );
    expect((await family.pay()).body).toMatchObject({
      payment: { amount: 60_000 },
      invoice: { status: 'paid', balance: 0 },
    });
    expect(await family.seat()).toBe('active');
  });

  test('on a seat that is given up is owed back, and counts if the child enrolls again', async () => {
    await family.send(100_000);
    const { leaving } = (
      await family.parent.get(`/enrollments/${family.enrollment.id}`)
    ).body;
    expect(leaving).toMatchObject({
      dropped: [{ amount: 60_000 }],
      refundDue: [{ amount: 100_000 }],
    });
    await family.cancel();
    expect(await family.ledger()).toMatchObject({
      status: 'void',
      refundOwed: 100_000,
    });
    expect(await family.notices(family.coach)).toContain('refund_owed');

    const { prices } = (
      await family.parent.get(`/classes/${family.academyClass.id}/offer`)
    ).body;
    expect(prices[0].toPay).toBe(60_000);
    expect((await family.enrollAgain()).body.invoice.balance).toBe(60_000);
    expect((await family.takings()).refundOwed).toBe(0);
  });

  test('can have its rest written off, with the reason kept from the family', async () => {
    await family.pay();
    await family.liveTo('2027-02-01');
    const { id } = await family.latestInvoice();
    await family.send(159_000, id);
    expect((await family.writeOff(id)).body).toMatchObject({
      status: 'paid',
      amount: 159_000,
      writtenOff: 1000,
    });
    expect((await family.latestInvoice()).lines.at(-1)).toEqual({
      kind: 'write_off',
      amount: -1000,
    });
    await family.undo('write-offs', (await family.ledger(id)).writeOffs[0]);
    expect((await family.latestInvoice()).balance).toBe(1000);
  });
});

describe('too much', () => {
  const credits = async () =>
    (await family.parent.get('/invoices?status=owed')).body.credits;
  let payment;
  beforeEach(async () => {
    payment = await family.send(200_000);
  });

  test('is credit, which the next invoice uses before auto-pay charges the rest', async () => {
    expect(await credits()).toMatchObject([{ amount: 40_000 }]);
    expect(await family.takings()).toMatchObject({
      collected: 160_000,
      received: 200_000,
      refundOwed: 0,
    });
    await family.startAutopay();
    await family.liveTo('2027-02-01');
    const [charge] = await family.list('/payments');
    expect(
      (await family.parent.get(`/payments/${charge.id}`)).body,
    ).toMatchObject({ amount: 120_000, creditUsed: 40_000 });
    expect(await credits()).toEqual([]);
  });

  test('comes with the first page of invoices only', async () => {
    const { id } = await family.latestInvoice();
    expect((await family.parent.get('/invoices')).body.credits).toHaveLength(1);
    expect((await family.parent.get(`/invoices?cursor=${id}`)).body).toEqual({
      items: [],
    });
  });

  test('pays nothing at another branch', async () => {
    const academyClass = await academy.addClass(await academy.addBranch());
    expect((await family.addSibling({ academyClass })).invoice.balance).toBe(
      160_000,
    );
    expect(await credits()).toMatchObject([
      { branchId: family.branch.id, amount: 40_000 },
    ]);
  });

  test('is taken back from where it was spent when the payment is undone, as was foretold', async () => {
    await family.liveTo('2027-02-01');
    expect((await preview('payments', payment)).owedAgain).toMatchObject([
      { month: '2027-01', amount: 160_000 },
      { month: '2027-02', amount: 40_000 },
    ]);
    expect(
      (await family.undo('payments', payment, { shownOwed: 160_000 })).body
        .code,
    ).toBe('invoice_changed');
    await family.undo('payments', payment, { shownOwed: 200_000 });
    expect(await family.balances()).toEqual([
      '2027-01 Minjun 160000 160000',
      '2027-02 Minjun 160000 160000',
    ]);
  });

  test('that paid a whole later month leaves only that month owed when it is undone', async () => {
    const extra = await family.send(120_000);
    await family.liveTo('2027-02-01');
    expect(await family.latestInvoice()).toMatchObject({
      status: 'paid',
      paymentId: null,
    });
    expect((await family.notices()).at(-1)).toBe('paid_by_credit');
    await family.undo('payments', extra);
    expect(await family.balances()).toEqual([
      '2027-01 Minjun 160000 0',
      '2027-02 Minjun 160000 120000',
    ]);
  });

  test.each([
    ['its payment', amount => family.refund(payment, amount)],
    [
      "the family's books",
      amount =>
        family.coach.post(`${family.booksPath}/refunds`, { amount, reason }),
    ],
  ])(
    'is refunded from %s without touching the tuition, and comes back if that is undone',
    async (_, refund) => {
      await refund(30_000);
      expect(await family.credit()).toBe(10_000);
      expect(await family.takings()).toMatchObject({
        collected: 160_000,
        refunded: 0,
        returned: 30_000,
      });
      const { refunds } = (await family.coach.get(`/payments/${payment.id}`))
        .body;
      await family.undo('refunds', refunds[0]);
      expect(await family.credit()).toBe(40_000);
    },
  );

  test('cannot be refunded once it is spent', async () => {
    await family.liveTo('2027-02-01');
    const { body } = await family.coach.post(
      `/payments/${payment.id}/refunds`,
      { amount: 200_000, reason },
    );
    expect(body.fields.amount).toBe('At most ₩160,000 can be refunded.');
  });

  test('is spent once by two enrollments and a refund that race', async () => {
    await Promise.all([
      family.addSibling(),
      family.addSibling({ name: 'Doyun' }),
      family.coach.post(`${family.booksPath}/refunds`, {
        amount: 40_000,
        reason,
      }),
    ]);
    const { open, payments } = await family.books();
    expect(balanceOf(open) - payments[0].refunded).toBe(240_000);
  });
});

test('a month that credit paid is refunded on the payment behind it, which then cannot be undone', async () => {
  const payment = await family.send(300_000);
  const { enrollment, invoice } = await family.addSibling({
    startMonth: '2027-02',
  });
  expect(enrollment.status).toBe('active');
  await family.parent.post(`/enrollments/${enrollment.id}/cancel`);
  expect(
    (await onInvoice('refunds', { reason, shownAmount: 140_000 }, invoice.id))
      .body,
  ).toMatchObject({ status: 'refunded', refundOwed: 0 });
  expect((await family.list('/payments'))[0].refunded).toBe(140_000);
  expect((await family.undo('payments', payment)).body.code).toBe(
    'refunds_first',
  );
});

describe.each([
  ['a second transfer', () => family.transfer()],
  ['a month given up', () => family.cancel()],
])('a refund owed for %s', (_, arrange) => {
  beforeEach(async () => {
    await family.pay();
    await arrange();
  });

  test('pays nothing until a manager makes it credit, which she can undo once it is spent', async () => {
    const { invoice } = await family.addSibling();
    expect(invoice.balance).toBe(140_000);
    expect((await onInvoice('conversions')).body.refundOwed).toBe(0);
    expect(await family.books()).toMatchObject({ credit: 20_000, open: [] });
    expect((await family.takings()).returned).toBe(0);

    const [conversion] = (await family.ledger()).conversions;
    expect(await preview('conversions', conversion)).toMatchObject({
      owedAgain: [{ childName: 'Seoyeon', amount: 140_000 }],
      creditChange: -20_000,
    });
    expect((await family.undo('conversions', conversion)).body.refundOwed).toBe(
      160_000,
    );
    expect(await family.books()).toMatchObject({
      credit: 0,
      open: [{ balance: 140_000 }],
    });
  });

  test('is not eaten into by an extra', async () => {
    expect((await family.adjust(30_000)).status).toBe(409);
  });

  test('can be lowered to nothing, and put back', async () => {
    const set = async amount =>
      (
        await family.coach.put(`/invoices/${family.invoice.id}/refund-due`, {
          amount,
          reason,
        })
      ).body;
    expect((await set(0)).refundOwed).toBe(0);
    expect((await set(999_000)).code).toBe('refund_too_large');
    expect((await set(160_000)).refundOwed).toBe(160_000);
  });
});

test('credit is not spent on a month that was given up, when its payment is undone', async () => {
  const payment = await family.transfer();
  await family.cancel();
  await family.send(400_000, (await family.addSibling()).invoice.id);
  await family.undo('payments', payment, { shownEffect: 'void' });
  expect(await family.ledger()).toMatchObject({
    status: 'void',
    refundOwed: 0,
  });
  expect(await family.credit()).toBe(260_000);
});

test('a month refunded in part owes only what the branch was to keep, when its payment is undone', async () => {
  const payment = await family.transfer();
  await family.coach.put(`/invoices/${family.invoice.id}/refund-due`, {
    amount: 64_000,
    reason,
  });
  await family.undo('payments', payment);
  expect(await family.ledger()).toMatchObject({
    balance: 96_000,
    refundOwed: 0,
  });
});

describe('an adjustment', () => {
  const latest = async () => (await family.ledger()).adjustments.at(-1);

  test('is a line that the family sees, on the receipt too', async () => {
    await family.adjust(30_000, undefined, 'Uniform');
    expect((await latestNotice()).title).toBe(
      'An invoice was raised by ₩30,000',
    );
    expect((await family.pay()).body.payment).toMatchObject({
      amount: 190_000,
      lines: [
        { kind: 'fee' },
        { kind: 'extra', amount: 30_000, reason: 'Uniform' },
      ],
    });
    await family.undo('adjustments', await latest());
    expect(await family.credit()).toBe(30_000);
    expect((await family.undo('adjustments', await latest())).body.code).toBe(
      'already_undone',
    );
  });

  test('down to nothing pays the invoice, and goes no lower', async () => {
    expect((await family.adjust(-160_001)).body.code).toBe('lowered_too_far');
    await family.adjust(10_000);
    const extra = await latest();
    expect((await family.adjust(-170_000)).body).toMatchObject({
      amount: 0,
      status: 'paid',
    });
    expect(await family.seat()).toBe('active');
    expect((await family.undo('adjustments', extra)).body.code).toBe(
      'lowered_since',
    );
  });

  test('up on a paid month is owed, but neither charged by auto-pay nor a threat to the seat', async () => {
    await family.startAutopay();
    await family.adjust(30_000);
    await academy.runJobs();
    expect(await family.balances()).toEqual(['2027-01 Minjun 190000 30000']);
    await family.undo('payments', await family.send(30_000));
    expect(await family.seat()).toBe('active');
    await family.liveTo('2027-02-01');
    expect((await family.balances()).at(-1)).toBe('2027-02 Minjun 160000 0');
  });

  test('down on a paid month is credit, and is not billed again on enrolling again', async () => {
    await family.pay();
    await family.adjust(-40_000);
    await family.skipTo('2027-01-22');
    await family.cancel();
    expect((await family.enrollAgain()).body.enrollment.status).toBe('active');
    expect(await family.credit()).toBe(40_000);
  });

  test("loses its reason with the family's account, whose credit is stated first", async () => {
    await family.coach.post(
      `/enrollments/${family.enrollment.id}/standing-lines`,
      { amount: -1000, reason: 'Hush-hush cousin' },
    );
    await family.send(400_000);
    await family.liveTo('2027-02-05');
    await family.adjust(-1000, undefined, 'Hush-hush illness');
    // February's 159,000 less one lesson in four and a tenth, and the credit.
    expect(
      (await family.parent.get('/me/deletion')).body.refundDue,
    ).toMatchObject([{ amount: 103_350 }, { amount: 82_000 }]);
    await family.parent.post('/me/deletion', {
      password: family.parent.password,
    });
    expect(await tablesHolding(academy, 'hush-hush')).toEqual([]);
  });
});

test("one sum pays a family's invoices oldest first, with one notice, and is undone as one", async () => {
  await family.addSibling({ startMonth: '2027-02' });
  const record = () =>
    family.coach.post(
      `${family.booksPath}/payments`,
      { method: 'card_terminal', amount: 310_000, shownAmount: 300_000 },
      { 'idempotency-key': 'a' },
    );
  const [{ body }] = await Promise.all([record(), record()]);
  expect(body.payment.together).toMatchObject([
    { childName: 'Minjun', amount: 160_000 },
    { childName: 'Seoyeon', amount: 150_000 },
  ]);
  expect(await family.notices()).toEqual(['payment_received']);
  expect(await family.credit()).toBe(10_000);

  await family.undo('payments', body.payment.together[1]);
  expect(await family.books()).toMatchObject({
    credit: 0,
    open: [{ balance: 160_000 }, { balance: 140_000 }],
  });
  const { items } = (
    await family.coach.get(`/branches/${family.branch.id}/audit`)
  ).body;
  expect(items.map(entry => entry.action).slice(0, 4)).toEqual([
    'payment.undone',
    'payment.undone',
    'payment.recorded',
    'payment.recorded',
  ]);
});

test('a seat that no payment activated stays active when its payment is undone', async () => {
  const child = await academy.addChild(family.parent, { name: 'Doyun' });
  const { id } = await academy.addEnrollment(child, family.academyClass);
  await academy.runJobs();
  const invoice = (await family.list('/invoices')).find(
    each => each.enrollmentId === id,
  );
  expect(
    (await preview('payments', await family.transfer(invoice.id))).effect,
  ).toBe('owed');
});

test.each([
  { amount: 0 },
  { amount: -5 },
  { amount: 1.5 },
  { amount: 160_000_000 },
  { paidOn: '2027-01-22' },
  { paidOn: '2017-01-21' },
])('%o is refused beside its field', async input => {
  const { status, body } = await family.record('cash', input);
  expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(input)]);
});
