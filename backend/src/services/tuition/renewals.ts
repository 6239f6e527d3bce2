import { seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { sendAttempts } from './attempts';
import { unresolved } from './bills';
import type { Attempt } from './outcomes';
import { chargeable, realignPlans } from './planState';
import { batches, WAVE } from './provider';

const dueBy = (now: Date) =>
  sql<boolean>`s.status <> 'cancelled' and s.next_charge_date <= ${seoulDay(now)}`;

/**
 * Gives each plan its turn: its oldest invoice is charged if the plan is still due once
 * locked. All of them go out at once, so no stored attempt waits behind another.
 */
export async function renew(context: Context, enrollmentIds: string[]) {
  if (!context.billing) return { sent: 0, answers: [] };
  const { rows } = await transaction(context.db, async trx => {
    await lock(trx, { enrollments: enrollmentIds });
    await realignPlans(trx, enrollmentIds);
    const now = context.clock.now();
    return sql<Attempt & { amount: number; providerRef: string }>`
      with turn as (
        select gen_random_uuid() as id, s.id as subscription_id, s.enrollment_id, s.provider_ref, oldest.*,
          (select parent_id from children where id = (select child_id from enrollments where id = s.enrollment_id))
        from subscriptions s, lateral (
          select i.id as invoice_id, i.amount from invoices i where ${chargeable} order by i.month limit 1) oldest
        where s.enrollment_id = any(${enrollmentIds}) and ${dueBy(now)}
          and not (select bool_or(${unresolved}) from invoices i where i.enrollment_id = s.enrollment_id)),
      stored as (
        insert into payments (id, parent_id, invoice_id, subscription_id, amount, method, status, created_at)
        select id, parent_id, invoice_id, subscription_id, amount, 'autopay', 'pending', ${now} from turn)
      select id, invoice_id, enrollment_id, amount, provider_ref from turn`.execute(
      trx,
    );
  });
  const answers = await sendAttempts(
    context,
    rows.map(({ providerRef, ...attempt }) => ({
      ...attempt,
      card: { providerRef },
    })),
    'away',
  );
  return { sent: rows.length, answers };
}

/** Goes round again while charges succeed, as a plan may have several months to catch up on. */
export async function renewPlans(context: Context, stopping?: AbortSignal) {
  for (let again = Boolean(context.billing); again;) {
    again = false;
    const due = await context.db
      .selectFrom('subscriptions as s')
      .select('enrollmentId')
      .where(dueBy(context.clock.now()))
      .orderBy('enrollmentId')
      .execute();
    for (const wave of batches(due, WAVE, stopping)) {
      const { sent, answers } = await renew(
        context,
        wave.map(plan => plan.enrollmentId),
      );
      // The provider is down: leave the rest for the next sweep rather than put them all in doubt.
      if (sent > WAVE / 2 && answers.length === 0) return;
      again ||= answers.some(answer => answer.status === 'succeeded');
    }
  }
}
