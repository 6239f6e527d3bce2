import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { collected, owed } from './balances';
import { settleWithdrawn } from './closing';
import { markRefundsDue } from './refundsDue';

// Invoices that should never have been issued. The caller holds their enrollments' locks.

export async function withdrawInvoices(
  context: Context,
  trx: Db,
  invoiceIds: string[],
) {
  const { rows } = await sql<{ id: string }>`
    update invoices i set status = 'void', attended = null where id = any(${invoiceIds}) and ${owed} returning id`.execute(
    trx,
  );
  await settleWithdrawn(context, trx, idsOf(rows));
}

/**
 * For one child's two enrollments in a class. Of a month billed on both, the invoice that is further
 * from paid goes, or is owed back if both are paid. A seat that was only held leaves no debt.
 */
export async function dropDoubleMonths(
  context: Context,
  trx: Db,
  keptId: string,
  other: { id: string; status: string },
) {
  const { rows } = await sql<{ id: string }>`
    select id from (
      select id, enrollment_id, status = 'paid' or claim_open or ${collected} > 0 as answered, row_number() over (
        partition by month order by status = 'paid' desc, ${collected} desc, claim_open desc, enrollment_id = ${keptId} desc) as place
      from invoices i
      where enrollment_id in (${keptId}, ${other.id}) and status not in ('void', 'refunded') and keepable is null) ranked
    where place > 1 or (${other.status === 'pending'} and enrollment_id = ${other.id} and not answered)`.execute(
    trx,
  );
  await withdrawInvoices(context, trx, idsOf(rows));
  await markRefundsDue(context, trx, idsOf(rows));
}

export const invoicesOfEnrollments = (db: Db, enrollmentIds: string[]) =>
  db
    .selectFrom('invoices')
    .select('id')
    .where(sql<boolean>`enrollment_id = any(${enrollmentIds})`)
    .execute();

/** For invoices to which nothing has happened. */
export const removeInvoices = (trx: Db, ids: string[]) =>
  sql`delete from invoices where id = any(${ids})`.execute(trx);
