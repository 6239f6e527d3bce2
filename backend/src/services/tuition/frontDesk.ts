import {
  formats,
  isOwed,
  type Parsed,
  Problem,
  refundable,
  seoulDay,
  type tuitionApi,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import type { CallerContext } from '../../context';
import { announceInvoices, announcePayments } from './announce';
import { settleAttemptsOf } from './attempts';
import { changeLocked } from './bills';
import { readLedgerRow } from './ledger';
import { credit } from './outcomes';
import { paymentMadeBefore } from './payOnce';
import { readReceipt } from './receipts';
import { madeBefore, markOf } from './repeats';

// What an administrator does about an invoice.

export async function recordPayment(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.recordPayment>,
) {
  const { id, method, onlyIfOwed } = input;
  const mark = markOf(context, input);
  const { enrollmentId, checking } = await readLedgerRow(context, { id });
  if (checking) await settleAttemptsOf(context, enrollmentId);

  let paymentId: string = randomUUID();
  const invoice = await changeLocked(
    context,
    id,
    readLedgerRow,
    async (trx, row) => {
      const earlier = await paymentMadeBefore(trx, id, mark);
      if (earlier) {
        paymentId = earlier.id;
        return;
      }
      // Cash can be handed back on the spot. A transfer has already arrived, so it is always booked.
      if (!isOwed(row) && (onlyIfOwed || method === 'cash'))
        throw new Problem('nothing_owed');
      if (row.checking && method === 'cash')
        throw new Problem('payment_checking');
      await trx
        .insertInto('payments')
        .values({
          ...mark,
          id: paymentId,
          parentId: row.parentId,
          invoiceId: id,
          amount: row.amount,
          method,
          status: 'pending',
          recordedBy: context.caller.id,
          createdAt: context.clock.now(),
        })
        .execute();
      await credit(
        context,
        trx,
        [{ id: paymentId, invoiceId: id, enrollmentId }],
        'away',
      );
    },
  );
  return { invoice, payment: await readReceipt(context, { id: paymentId }) };
}

export async function recordRefund(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.refund>,
) {
  const { caller, clock, language } = context;
  const { id, amount, reason } = input;
  const mark = markOf(context, input);
  const { invoiceId } = await readReceipt(context, { id });

  await changeLocked(context, invoiceId, readLedgerRow, async trx => {
    const refunds = trx
      .selectFrom('refunds')
      .selectAll()
      .where('paymentId', '=', id);
    if (
      await madeBefore(mark, key => refunds.where('idempotencyKey', '=', key))
    )
      return;
    const left = refundable(await readReceipt({ db: trx, caller }, { id }));
    if (amount > left)
      throw Problem.at('amount', 'refund_too_large', {
        amount: formats[language].won(left),
      });

    await trx
      .insertInto('refunds')
      .values({
        ...mark,
        paymentId: id,
        amount,
        reason,
        recordedBy: caller.id,
        createdAt: clock.now(),
      })
      .execute();
    await trx
      .updateTable('payments')
      .set(eb => ({ refunded: eb('refunded', '+', amount) }))
      .where('id', '=', id)
      .execute();
    if (amount === left)
      await trx
        .updateTable('invoices')
        .set({ status: 'refunded' })
        .where('id', '=', invoiceId)
        .where('paymentId', '=', id)
        .execute();
    await announcePayments(context, trx, 'refund_recorded', [id], { amount });
  });
  return readReceipt(context, { id });
}

export const remind = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readLedgerRow, async (trx, row) => {
    const today = seoulDay(context.clock.now());
    if (!isOwed(row)) throw new Problem('nothing_owed');
    if (row.remindedOn === today) throw new Problem('reminded_today');
    await trx
      .updateTable('invoices')
      .set({ remindedOn: today })
      .where('id', '=', id)
      .execute();
    await announceInvoices(context, trx, 'invoice_reminder', [id]);
  });
