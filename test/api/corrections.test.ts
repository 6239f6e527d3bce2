import { beforeEach, describe, expect, test } from 'vitest';
import { familyAtDesk } from '../support/desk';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
let family;
beforeEach(async () => {
  family = await familyAtDesk(academy);
});

const correction = { reason: 'Wrong child', recordedBy: 'Han Sangwoo' };

async function books() {
  const { open, ...totals } = await family.takings();
  return { totals, open: open.map(row => row.id), csv: await family.csv() };
}

/** January is paid, and February is owed. */
async function februaryOwed() {
  await family.pay();
  await family.liveTo('2027-02-01');
  return (await family.latestInvoice()).id;
}

describe('undoing a payment', () => {
  test('leaves the books as if it had never been, and both records in view', async () => {
    const before = await books();
    const payment = await family.transfer();
    expect((await family.undo('payments', payment)).status).toBe(200);

    expect(await books()).toEqual(before);
    const undone = [{ id: payment.id, amount: 160_000, undone: correction }];
    expect(await family.ledger()).toMatchObject({
      status: 'unpaid',
      paymentId: null,
      paidAt: null,
      payments: [],
      undonePayments: undone,
    });
    expect(await family.list('/payments?status=receipted')).toMatchObject(
      undone,
    );
    expect(await family.list('/payments?status=succeeded')).toEqual([]);
    expect(await family.notices()).toEqual([
      'payment_received',
      'payment_corrected',
    ]);
    expect(
      (await family.parent.get(`/payments/${payment.id}/pdf`)).status,
    ).toBe(409);

    expect((await family.transfer()).surplus).toBe(false);
    expect(await family.seat()).toBe('active');
  });

  test('makes the seat that it activated pending, for seven fresh days', async () => {
    const payment = await family.transfer();
    await family.skipTo('2027-01-27');
    await family.undo('payments', payment);
    await family.liveTo('2027-02-03T08:58');
    expect(await family.seat()).toBe('pending');
    await family.liveTo('2027-02-03T09:02');
    expect(await family.seat()).toBe('cancelled');
  });

  test('leaves active a seat that another month pays for, and auto-pay then charges once', async () => {
    const id = await februaryOwed();
    const payment = await family.transfer(id);
    await family.startAutopay();
    expect(
      (await family.coach.get(`/payments/${payment.id}/undo`)).body,
    ).toMatchObject({ effect: 'owed', autopay: true, reopensReport: false });
    await family.undo('payments', payment);
    expect(await family.seat()).toBe('active');
    await academy.runJobs();
    await academy.runJobs();
    expect(await family.charges()).toEqual(['succeeded', 'succeeded']);
    expect((await family.latestInvoice()).status).toBe('paid');
  });

  test.each([0, 1])(
    'of two transfers (%i) leaves the other to pay the invoice',
    async wrong => {
      const payments = [await family.transfer(), await family.transfer()];
      await family.undo('payments', payments[wrong]);
      expect(await family.ledger()).toMatchObject({
        status: 'paid',
        paymentId: payments[1 - wrong].id,
        refundOwed: 0,
      });
      expect(await family.takings()).toMatchObject({
        received: 160_000,
        open: [],
      });
      expect(await family.seat()).toBe('active');
    },
  );

  test('opens again the report that it had answered', async () => {
    await family.report();
    await family.undo('payments', await family.transfer());
    expect((await family.ledger()).claimOpen).toBe(true);
  });

  test('is refused for a card, before its refunds, twice, without a reason, or when the effect has changed', async () => {
    const refusal = async (payment, input = {}) =>
      (await family.undo('payments', payment, input)).body.code;
    const card = (await family.pay()).body.payment;
    expect(await refusal(card)).toBe('paid_by_card');

    const extra = await family.transfer();
    const refund = await family.refund(extra, 1000);
    expect(await refusal(extra)).toBe('refunds_first');
    await family.undo('refunds', refund);
    expect(await refusal(extra, { reason: ' ' })).toBe('invalid_input');
    await family.refund(card, 160_000);
    expect(await refusal(extra, { shownEffect: 'refund_dropped' })).toBe(
      'invoice_changed',
    );
    expect(
      await refusal(extra, { shownEffect: 'seat_pending' }),
    ).toBeUndefined();
    expect(await refusal(extra)).toBe('already_undone');
  });
});

describe('undoing a refund', () => {
  test.each([40_000, 160_000])('of ₩%i puts the books back', async amount => {
    const { payment } = (await family.pay()).body;
    const before = await books();
    const refund = await family.refund(payment, amount);
    expect((await family.undo('refunds', refund)).body).toMatchObject({
      refunded: 0,
      refunds: [],
      undoneRefunds: [{ amount, reason: 'Moved', undone: correction }],
    });
    expect((await family.undo('refunds', refund)).body.code).toBe(
      'already_undone',
    );
    expect(await books()).toEqual(before);
    expect(await family.notices()).toEqual([
      'refund_recorded',
      'refund_corrected',
    ]);
  });

  test('of a second transfer makes it owed back again', async () => {
    await family.pay();
    await family.undo(
      'refunds',
      await family.refund(await family.transfer(), 160_000),
    );
    expect((await family.ledger()).refundOwed).toBe(160_000);
  });
});

describe('a write-off', () => {
  test('ends a debt until it is undone', async () => {
    const id = await februaryOwed();
    await family.writeOff(id);
    await academy.runJobs();
    expect(await family.list('/invoices?status=owed')).toEqual([]);
    expect(await family.takings('2027-02')).toMatchObject({
      billed: 0,
      owed: 0,
      writtenOff: 160_000,
    });
    expect(await family.csv('2027-02')).toContain(
      'Written off,0,0,0,0,,,,0,0,160000',
    );
    expect((await family.record('bank_transfer', { id })).body.code).toBe(
      'written_off',
    );

    await family.undo('write-offs', (await family.ledger(id)).writeOffs[0]);
    expect(await family.ledger(id)).toMatchObject({
      status: 'unpaid',
      writtenOff: 0,
      writeOffs: [{ amount: 160_000, reason: 'Hardship', undone: correction }],
    });
    expect((await family.notices()).slice(-2)).toEqual([
      'invoice_written_off',
      'write_off_corrected',
    ]);
  });

  test('is refused for an unpaid seat, a paid invoice and an unanswered report', async () => {
    expect((await family.writeOff()).body.code).toBe('seat_not_debt');
    const id = await februaryOwed();
    expect((await family.writeOff()).body.code).toBe('nothing_owed');
    await family.report(id);
    expect((await family.writeOff(id)).body.code).toBe('report_first');
  });
});

test.each(['transfer', 'writeOff'])(
  "a deleted account's debt keeps the child's name and the number until a %s settles it",
  async settle => {
    const id = await februaryOwed();
    await family.skipTo('2027-02-05');
    const { phone, password } = family.parent;
    await family.parent.post('/me/deletion', { password });
    expect((await family.takings('2027-02')).open).toMatchObject([
      { childName: 'Minjun', parentPhone: phone, accountDeleted: true },
    ]);
    expect(await family.csv('2027-02')).toContain(phone);

    await family[settle](id);
    expect(JSON.stringify(await family.ledger(id))).not.toMatch(
      new RegExp(`Minjun|Hardship|${phone}`),
    );
  },
);

test('a route that moves money names a field that it does not know, and refuses an amount that has changed', async () => {
  const id = await februaryOwed();
  const { parent, coach } = family;
  const payment = await family.transfer();
  const refund = await family.refund(payment, 1000);
  const reason = 'Moved';
  const before = await Promise.all([family.ledger(), family.ledger(id)]);

  for (const [account, path, input, shown] of [
    [parent, `/invoices/${id}/pay`, { cardToken: 'test_ok' }, 'shownAmount'],
    [
      coach,
      `/invoices/${id}/manual-payment`,
      { method: 'cash' },
      'shownAmount',
    ],
    [coach, `/invoices/${id}/write-offs`, { reason }, 'shownAmount'],
    [
      coach,
      `/payments/${payment.id}/refunds`,
      { amount: 1, reason },
      'shownRefundable',
    ],
    [coach, `/payments/${payment.id}/undo`, { reason }],
    [coach, `/refunds/${refund.id}/undo`, { reason }],
  ]) {
    const { status, body } = await account.post(path, {
      ...input,
      won: 50_000,
    });
    expect([status, Object.keys(body.fields)], path).toEqual([422, ['won']]);
    if (!shown) continue;
    const stale = await account.post(path, { ...input, [shown]: 50_000 });
    expect(stale.body.code, path).toBe('amount_changed');
  }

  expect(await Promise.all([family.ledger(), family.ledger(id)])).toEqual(
    before,
  );
});

test('every won that moved is in the totals and the export, and a row shows a part refund', async () => {
  await family.refund((await family.pay()).body.payment, 10_000);
  await family.skipTo('2027-01-22');
  const second = await family.transfer();
  await family.skipTo('2027-01-25');
  await family.refund(second, 100_000);

  expect(await family.takings()).toMatchObject({
    billed: 160_000,
    collected: 150_000,
    refunded: 10_000,
    received: 320_000,
    returned: 110_000,
    refundOwed: 60_000,
    open: [{ refunded: 10_000, refundOwed: 60_000 }],
  });
  expect(await family.csv()).toContain(
    ',320000,110000,0,2027-01-21 Card 160000; 2027-01-21 Refund -10000; 2027-01-22 Bank transfer 160000; 2027-01-25 Refund -100000',
  );
});
