import { seoulMonth } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { announceInvoices } from './announce';
import { chargeable } from './planState';
import { batches } from './provider';

/** Few enough that a parent who pays meanwhile hardly waits for the lock. */
const BATCH = 250;

/** The enrollments' months up to now that have no invoice, each at the fee of its 1st. */
export const unbilledMonths = (enrollmentIds: string[], now: Date) => sql<{
  month: string;
  amount: number;
}>`
  select e.id as enrollment_id, to_char(first, 'YYYY-MM') as month, coalesce(
    (select amount from past_fees
     where class_id = e.class_id and ended_at > first at time zone 'Asia/Seoul'
     order by ended_at, id limit 1),
    (select monthly_fee from classes where id = e.class_id)) as amount
  from enrollments e, generate_series(
    (e.start_month || '-01')::timestamp,
    (least(e.end_month, ${seoulMonth(now)}) || '-01')::timestamp, '1 month') first
  where e.id = any(${enrollmentIds}) and to_char(first, 'YYYY-MM') <> all (
    select month from invoices where enrollment_id = e.id)`;

/** Gives the new invoices, and whether a plan will pay each. The caller holds the locks. */
export async function issueFor(trx: Db, enrollmentIds: string[], now: Date) {
  const { rows } = await sql<{ id: string; covered: boolean }>`
    insert into invoices as i (enrollment_id, month, amount, created_at)
    select *, ${now} from (${unbilledMonths(enrollmentIds, now)}) due
    where (select status from enrollments where id = due.enrollment_id) = 'active'
    returning id, exists (
      select from subscriptions s
      where s.status <> 'cancelled' and ${chargeable}
    ) as covered`.execute(trx);
  return rows;
}

export async function issueInvoices(context: Context, stopping?: AbortSignal) {
  const now = context.clock.now();
  // Missing months are issued together, so only the latest needs looking for.
  const { rows } = await sql<{ id: string }>`
    select id from enrollments e
    where status = 'active' and start_month <= ${seoulMonth(now)} and not exists (
      select from invoices where enrollment_id = e.id and month = least(e.end_month, ${seoulMonth(now)}))
    order by id`.execute(context.db);

  for (const ids of batches(
    rows.map(row => row.id),
    BATCH,
    stopping,
  )) {
    await transaction(context.db, async trx => {
      await lock(trx, { enrollments: ids });
      const issued = await issueFor(trx, ids, now);
      const toPay = issued.filter(
        ({ covered }) => !(covered && context.billing),
      );
      await announceInvoices(
        context,
        trx,
        'invoice_issued',
        toPay.map(invoice => invoice.id),
      );
    });
  }
}
