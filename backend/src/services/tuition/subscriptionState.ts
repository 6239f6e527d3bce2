import { retryDay, whoMay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { NewSubscription } from '../../db/columns';
import type { Db } from '../../db/connect';
import { firstAfterLeave } from '../../seats/terms';
import { owed } from './balances';
import { discardCard } from './savedCards';

// Every change of a subscription's status. The caller holds the enrollment's lock.

/** The invoices `i` that the subscription `s` may charge. */
export const chargeable = sql`i.enrollment_id = s.enrollment_id
  and ${owed} and i.amount <= s.agreed_amount`;

/** The same as rows `i`. Without `offset 0`, the oldest is looked for among all the paid months. */
export const chargeableInvoices = sql`(select * from invoices i where ${chargeable} offset 0) i`;

export async function closeSubscription(trx: Db, id: string) {
  const closed = await trx
    .updateTable('subscriptions')
    .set({ status: 'cancelled', cardLabel: null })
    .where('id', '=', id)
    .where('status', '<>', 'cancelled')
    .returning(['id', 'providerRef'])
    .executeTakeFirst();
  if (closed) await discardCard(trx, closed);
}

/** When the enrollment `e` is next billed. */
export const nextBilledOn = firstAfterLeave(sql`
  select greatest(to_date(max(month), 'YYYY-MM') + interval '1 month', to_date(e.start_month, 'YYYY-MM'))
  from invoices where enrollment_id = e.id`);

/**
 * Points each subscription at the next month that it has to pay, and closes one with none left
 * once its enrollment is over: until then the end month can still be put off.
 * A past-due subscription keeps its retry date until its failed invoice is settled. The date
 * follows the invoices, not the clock, so it cannot skip a month yet to be billed.
 */
export async function realignSubscriptions(trx: Db, enrollmentIds: string[]) {
  const { rows } = await sql<{
    id: string;
    movedTo: string | null;
    finished: boolean | null;
  }>`
    update subscriptions s set status = 'active', failure_count = 0,
      next_charge_date = (
        select coalesce(
          to_date(min(i.month), 'YYYY-MM'),
          (select ${nextBilledOn} from enrollments e where e.id = s.enrollment_id))
        from ${chargeableInvoices})
    where s.enrollment_id = any(${enrollmentIds}) and (s.status = 'active' or s.status = 'past_due'
      and not exists (select from invoices i where ${chargeable} and i.status = 'failed'))
    returning s.id, (
      select moved_to from enrollments where id = s.enrollment_id and end_month < to_char(s.next_charge_date, 'YYYY-MM')), (
      select e.status in ('cancelled', 'ended') and coalesce(e.end_month < to_char(s.next_charge_date, 'YYYY-MM'), true)
      from enrollments e where e.id = s.enrollment_id) as finished`.execute(
    trx,
  );
  for (const { id, movedTo, finished } of rows) {
    if (movedTo) await carryOver(trx, id, movedTo);
    else if (finished) await closeSubscription(trx, id);
  }
}

/** Auto-pay that has paid a class's last month follows the child into the next class, unless that has its own. */
async function carryOver(trx: Db, id: string, enrollmentId: string) {
  const { rows } = await sql`
    update subscriptions set enrollment_id = ${enrollmentId}, carried_over = true
    where id = ${id} and not exists (select from subscriptions where enrollment_id = ${enrollmentId} and status <> 'cancelled')
    returning id`.execute(trx);
  await (rows[0]
    ? realignSubscriptions(trx, [enrollmentId])
    : closeSubscription(trx, id));
}

/** A guardian may be removed while their first charge is still on its way. */
async function stillPays(trx: Db, { parentId, enrollmentId }: NewSubscription) {
  const { rows } = await sql`
    select 1 from enrollments e join children ch on ch.id = e.child_id join guardians g using (family_id)
    where e.id = ${enrollmentId} and g.parent_id = ${parentId} and g.access = any(${whoMay('tuition.pay')})`.execute(
    trx,
  );
  return rows.length > 0;
}

/** Begins a subscription, unless the enrollment has one already or the card's owner has gone. */
export async function beginSubscription(
  trx: Db,
  subscription: NewSubscription,
  now: Date,
) {
  if (!(await stillPays(trx, subscription)))
    return discardCard(trx, subscription);
  const begun = await trx
    .insertInto('subscriptions')
    .values({ ...subscription, status: 'active', createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (begun) await realignSubscriptions(trx, [subscription.enrollmentId]);
  else await discardCard(trx, subscription);
}

/** Counts a failed charge. Gives the retry day, null if this ends the subscription, or undefined if it had ended. */
export async function countFailure(trx: Db, id: string, today: string) {
  const subscription = await trx
    .updateTable('subscriptions')
    .set(eb => ({
      status: 'past_due',
      failureCount: eb('failureCount', '+', 1),
    }))
    .where('id', '=', id)
    .where('status', '<>', 'cancelled')
    .returning('failureCount')
    .executeTakeFirst();
  if (!subscription) return undefined;
  const nextChargeDate = retryDay(subscription.failureCount, today);
  if (nextChargeDate)
    await trx
      .updateTable('subscriptions')
      .set({ nextChargeDate })
      .where('id', '=', id)
      .execute();
  else await closeSubscription(trx, id);
  return nextChargeDate;
}
