import { retryDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import type { NewPlan } from '../../db/tables/tuition';
import { discardCard } from './savedCards';

// Every change of a plan's status. The caller holds the enrollment's lock.

/** The invoices `i` that the plan `s` may charge. */
export const chargeable = sql`i.enrollment_id = s.enrollment_id
  and i.status in ('unpaid', 'failed') and i.amount <= s.agreed_amount`;

export async function closePlan(trx: Db, id: string) {
  const closed = await trx
    .updateTable('subscriptions')
    .set({ status: 'cancelled', cardLabel: null })
    .where('id', '=', id)
    .where('status', '<>', 'cancelled')
    .returning(['id', 'providerRef'])
    .executeTakeFirst();
  if (closed) await discardCard(trx, closed);
}

/**
 * Points each plan at the next month that it has to pay, and closes one with none left.
 * A past-due plan keeps its retry date until its failed invoice is settled. The date
 * follows the invoices, not the clock, so it cannot skip a month yet to be billed.
 */
export async function realignPlans(trx: Db, enrollmentIds: string[]) {
  const { rows } = await sql<{ id: string; finished: boolean | null }>`
    update subscriptions s set status = 'active', failure_count = 0,
      next_charge_date = (
        select coalesce(
          to_date(min(i.month) filter (where ${chargeable}), 'YYYY-MM'),
          to_date(max(i.month), 'YYYY-MM') + interval '1 month',
          s.next_charge_date)
        from invoices i where i.enrollment_id = s.enrollment_id)
    where s.enrollment_id = any(${enrollmentIds}) and (s.status = 'active' or s.status = 'past_due'
      and not exists (select from invoices i where ${chargeable} and i.status = 'failed'))
    returning s.id, (
      select coalesce(e.end_month < to_char(s.next_charge_date, 'YYYY-MM'), e.status in ('cancelled', 'ended'))
      from enrollments e where e.id = s.enrollment_id) as finished`.execute(
    trx,
  );
  for (const { id, finished } of rows) if (finished) await closePlan(trx, id);
}

/** Begins a plan, unless the enrollment has one already. */
export async function beginPlan(trx: Db, plan: NewPlan, now: Date) {
  const begun = await trx
    .insertInto('subscriptions')
    .values({ ...plan, status: 'active', createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (begun) await realignPlans(trx, [plan.enrollmentId]);
  else await discardCard(trx, plan);
}

/** Counts a failed charge. Gives the retry day, null if this ends the plan, or undefined if it had ended. */
export async function countFailure(trx: Db, id: string, today: string) {
  const plan = await trx
    .updateTable('subscriptions')
    .set(eb => ({
      status: 'past_due',
      failureCount: eb('failureCount', '+', 1),
    }))
    .where('id', '=', id)
    .where('status', '<>', 'cancelled')
    .returning('failureCount')
    .executeTakeFirst();
  if (!plan) return undefined;
  const nextChargeDate = retryDay(plan.failureCount, today);
  if (nextChargeDate)
    await trx
      .updateTable('subscriptions')
      .set({ nextChargeDate })
      .where('id', '=', id)
      .execute();
  else await closePlan(trx, id);
  return nextChargeDate;
}
