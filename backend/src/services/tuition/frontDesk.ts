import {
  isOwed,
  type Parsed,
  Problem,
  seoulDay,
  type tuitionApi,
} from '@hoopbell/domain';
import { randomUUID } from 'node:crypto';
import type { CallerContext } from '../../context';
import { announceInvoices } from './announce';
import { settleAttemptsOf } from './attempts';
import { changeLocked } from './bills';
import { readLedgerRow } from './ledger';
import { credit } from './outcomes';
import { paymentMadeBefore } from './payOnce';
import { readReceipt } from './receipts';
import { markOf } from '../repeats';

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
