import {
  formats,
  type Parsed,
  Problem,
  refundable,
  type tuitionApi,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { announcePayments } from './announce';
import { changeLocked } from './bills';
import { readLedgerRow } from './ledger';
import { readReceipt } from './receipts';
import { madeBefore, markOf } from '../repeats';

/** An invoice's payment has gone back in full. If it was paid twice, the other payment now pays it. */
async function undoPayment(trx: Db, invoiceId: string, paymentId: string) {
  const invoice = trx.updateTable('invoices').where('id', '=', invoiceId);
  const other = await trx
    .selectFrom('payments')
    .select('id')
    .where('invoiceId', '=', invoiceId)
    .where('surplus', 'is', true)
    .where('refunded', '=', 0)
    .executeTakeFirst();
  if (!other) return invoice.set({ status: 'refunded' }).execute();
  for (const id of [paymentId, other.id])
    await trx
      .updateTable('payments')
      .set({ surplus: id === paymentId })
      .where('id', '=', id)
      .execute();
  return invoice.set({ paymentId: other.id }).execute();
}

export async function recordRefund(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.refund>,
) {
  const { caller, clock, language } = context;
  const { id, amount, reason } = input;
  const mark = markOf(context, input);
  const { invoiceId } = await readReceipt(context, { id });

  await changeLocked(
    context,
    invoiceId,
    readLedgerRow,
    async (trx, invoice) => {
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
      if (amount === left && invoice.paymentId === id)
        await undoPayment(trx, invoiceId, id);
      await announcePayments(context, trx, 'refund_recorded', [id], { amount });
    },
  );
  return readReceipt(context, { id });
}
