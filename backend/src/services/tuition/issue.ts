import { seoulMonth } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { batches } from '../../batches';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { transaction } from '../../db/transaction';
import { onLeave } from '../../seats/terms';
import { lockBooksOf } from '../enrollment/locking';
import { announceInvoices } from './announce';
import { owed } from './balances';
import { feeOnFirst } from './classFees';
import { waiveLostLessons } from './fallenMoves';
import { creditNewInvoices } from './lessonCredits';
import { priceMonths } from './pricing';
import { storeInvoices } from './storeInvoices';
import { chargeable } from './subscriptionState';

/** Few enough that a parent who pays meanwhile hardly waits for the lock. */
const BATCH = 250;

/** Each `month` up to now that the enrollment `e` is to be billed for, and has no invoice for. */
const monthsToBill = (now: Date) => sql`
  lateral (
    select to_char(first, 'YYYY-MM') from generate_series(
      (e.start_month || '-01')::timestamp,
      (least(e.end_month, ${seoulMonth(now)}) || '-01')::timestamp, '1 month') first
    except select month from invoices where enrollment_id = e.id offset 0) unbilled (month)
  where not ${onLeave(sql.ref('month'))}`;

/** Prices the months up to now that have no invoice, each at the fee of its 1st, for the enrollments `e` that meet `condition`. */
export const unbilledMonths = (
  db: Db,
  condition: RawBuilder<unknown>,
  now: Date,
) =>
  priceMonths(
    db,
    sql`
    select e.id, month, ${feeOnFirst(sql.ref('month'))}
    from enrollments e, ${monthsToBill(now)} and ${condition}`,
  );

/** Locks the enrollments, bills the active ones up to this month, and gives the new invoices' ids. */
export async function issueFor(trx: Db, enrollmentIds: string[], now: Date) {
  await lockBooksOf(trx, enrollmentIds);
  const active = sql`e.id = any(${enrollmentIds}) and e.status = 'active'`;
  const ids = await storeInvoices(
    trx,
    await unbilledMonths(trx, active, now),
    now,
  );
  if (ids.length === 0) return ids;
  await creditNewInvoices(trx, ids, now);
  await waiveLostLessons(trx, enrollmentIds, ids, now);
  return ids;
}

/** Tells each family what it has to pay, or that its credit has. Auto-pay speaks for itself. */
export async function announceIssued(
  context: Context,
  trx: Db,
  invoiceIds: string[],
) {
  const { rows } = await sql<{ id: string; owed: boolean }>`
    select id, ${owed} as owed from invoices i where id = any(${invoiceIds}) and amount > 0
      and (select count(*) from subscriptions s
        where ${Boolean(context.billing)} and s.status <> 'cancelled' and ${chargeable}) = 0`.execute(
    trx,
  );
  await announceInvoices(
    context,
    trx,
    'invoice_issued',
    idsOf(rows.filter(row => row.owed)),
  );
  await announceInvoices(
    context,
    trx,
    'paid_by_credit',
    idsOf(rows.filter(row => !row.owed)),
  );
}

export async function issueInvoices(context: Context, stopping?: AbortSignal) {
  const now = context.clock.now();
  // Missing months are issued together, so only the latest needs looking for, unless that is on leave.
  const { rows } = await sql<{ id: string }>`
    select id from enrollments e
    where status = 'active' and start_month <= ${seoulMonth(now)} and not exists (
      select from invoices where enrollment_id = e.id and month = least(e.end_month, ${seoulMonth(now)}))
    and (not ${onLeave(sql`least(e.end_month, ${seoulMonth(now)})`)} or exists (select from ${monthsToBill(now)}))
    -- A family is locked and priced as one, so its enrollments go in the same batch.
    order by (select family_id from children where id = e.child_id), id`.execute(
    context.db,
  );

  const left = batches(idsOf(rows), BATCH, stopping);
  async function issueWhatIsLeft() {
    for (const ids of left)
      await transaction(context.db, async trx =>
        announceIssued(context, trx, await issueFor(trx, ids, now)),
      );
  }
  // Two connections share the batches, which leaves the others to the app.
  await Promise.all([issueWhatIsLeft(), issueWhatIsLeft()]);
}
