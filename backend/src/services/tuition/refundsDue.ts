import {
  formats,
  isOwed,
  type Parsed,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { type Actor, audit } from '../../audit/audit';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { announceInvoices, announceToStaff } from './announce';
import { collected, moneyOf, owedBack, paidAndKept } from './balances';
import { settleWithdrawn } from './closing';
import { changeAtDesk } from './frontDesk';
import { assertAsShown, updateInvoice } from './invoices';
import { readLedgerRow } from './ledger';
import { lockInvoices } from './locked';
import { startRefundDeadlines } from './refundDeadlines';

// Money that the branch holds for lessons that the child will not have. `keepable` is the
// most that it keeps of an invoice, and the rest is owed back.

/** The enrollment `e` ended before the month of its invoice `i` began, and not by a move that left it that month to bill. */
export const afterLeaving = sql<boolean>`(e.last_day < (i.month || '-01')::date and i.month > coalesce(e.end_month::text, '')) is true`;

/** Makes all that is paid on these locked invoices owed back, tells the staff, and gives the invoices that this changed. */
export async function markRefundsDue(
  context: Context,
  trx: Db,
  invoiceIds: string[],
) {
  const { rows } = await sql<{
    id: string;
    enrollmentId: string;
    month: string;
    amount: number;
  }>`
    update invoices i set keepable = 0 where id = any(${invoiceIds}) and status = 'paid' and ${paidAndKept} > 0
    returning id, enrollment_id, month, ${collected} as amount`.execute(trx);
  await settleWithdrawn(context, trx, idsOf(rows));
  return rows;
}

/** Makes so much more of what is paid and kept on an invoice owed back, and tells the staff. */
export async function makeRefundDue(
  context: Context,
  trx: Db,
  invoiceId: string,
  amount: number,
) {
  await lockInvoices(trx, [invoiceId]);
  const { kept, owedBack: before } = await moneyOf(trx, invoiceId);
  const more = Math.min(amount, kept);
  if (more <= 0) return;
  await storeRefundDue(context, trx, invoiceId, before + more);
  await startRefundDeadlines(trx, [invoiceId], context.clock.now());
  await announceToStaff(context, trx, 'refund_owed', [invoiceId]);
}

async function storeRefundDue(
  actor: Actor,
  trx: Db,
  invoiceId: string,
  amount: number,
  reason?: string,
) {
  const { held, owedBack: before } = await moneyOf(trx, invoiceId);
  await updateInvoice(trx, invoiceId, { keepable: held - amount });
  await audit(actor, trx, {
    action: 'refundDue.changed',
    invoiceId,
    before: { amount: before },
    after: { amount },
    reason,
  });
}

export async function setRefundDue(
  context: CallerContext,
  { id, amount, reason, shownAmount }: Parsed<typeof tuitionApi.setRefundDue>,
) {
  await changeAtDesk(context, id, async (trx, invoice) => {
    if (isOwed(invoice)) throw new Problem('still_owed');
    assertAsShown(shownAmount, invoice.refundOwed);
    assertRefundable(context, amount, (await moneyOf(trx, id)).held);
    if (amount === invoice.refundOwed) return;
    await storeRefundDue(context, trx, id, amount, reason);
    await announceInvoices(context, trx, 'refund_changed', [id], { amount });
  });
  return readLedgerRow(context, { id });
}

export function assertRefundable(
  { language }: CallerContext,
  amount: number,
  most: number,
) {
  if (amount > most)
    throw Problem.at('amount', 'refund_too_large', {
      amount: formats[language].won(most),
    });
}

/**
 * The child has these locked invoices' month after all, so the branch keeps what it has not
 * returned yet. A second payment of one invoice stays owed back.
 */
export const withdrawRefundsDue = (trx: Db, invoiceIds: string[]) =>
  sql`update invoices set keepable = null, refund_due_on = null, refund_lines = null where id = any(${invoiceIds})`.execute(
    trx,
  );

/** All that is owed back on a child's invoices. */
export async function refundsOwedFor(db: Db, childId: string) {
  const { amount } = await db
    .selectFrom('enrollments as e')
    .innerJoin('invoices as i', 'i.enrollmentId', 'e.id')
    .select(sql<number>`coalesce(sum(${owedBack}), 0)`.as('amount'))
    .where('e.childId', '=', childId)
    .executeTakeFirstOrThrow();
  return amount;
}
