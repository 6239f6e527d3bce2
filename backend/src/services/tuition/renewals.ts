import { seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import { batches } from '../../batches';
import type { Context } from '../../context';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { sendAttempts } from './attempts';
import { amountOwed } from './balances';
import { type Attempt, recordOutcomes } from './outcomes';
import { WAVE } from './provider';
import { paymentAwaited } from './reportHold';
import { chargeableInvoices, realignSubscriptions } from './subscriptionState';

const dueBy = (now: Date) =>
  sql<boolean>`s.status <> 'cancelled' and s.next_charge_date <= ${seoulDay(now)}`;

/**
 * The first unused of a fixed series of version 3 UUIDs. A database restored from before a charge
 * comes to the same one again, so the provider knows the order and takes no more money.
 */
const attemptId = sql`(
  select next.id from (select md5(concat_ws(' ', s.id, oldest.month, oldest.amount, generate_series(1, 10000)))) series (hash),
    lateral (select overlay(overlay(hash placing '3' from 13) placing '8' from 17)::uuid) next (id)
  where not exists (select from payments where id = next.id offset 0) limit 1)`;

/**
 * Gives each subscription its turn: its oldest invoice is charged if the subscription is still due once
 * locked. All of them go out at once, so no stored attempt waits behind another.
 */
async function chargeDue(context: Context, enrollmentIds: string[]) {
  if (!context.billing) return [];
  const { rows } = await transaction(context.db, async trx => {
    await lock(trx, { enrollments: enrollmentIds });
    await realignSubscriptions(trx, enrollmentIds);
    const now = context.clock.now();
    return sql<Attempt & { amount: number; providerRef: string }>`
      with turn as (
        select ${attemptId} as id, s.id as subscription_id, s.enrollment_id, s.provider_ref, s.parent_id, oldest.*
        from subscriptions s, lateral (
          select i.id as invoice_id, i.month, ${amountOwed} as amount from ${chargeableInvoices} order by i.month limit 1) oldest
        where s.enrollment_id = any(${enrollmentIds}) and ${dueBy(now)}
          and not ${paymentAwaited(sql.ref('s.enrollment_id'), now)}),
      stored as (
        insert into payments (id, parent_id, invoice_id, subscription_id, amount, method, status, created_at)
        select id, parent_id, invoice_id, subscription_id, amount, 'autopay', 'pending', ${now} from turn)
      select id, invoice_id, enrollment_id, amount, provider_ref from turn`.execute(
      trx,
    );
  });
  return sendAttempts(
    context,
    rows.map(({ providerRef, ...attempt }) => ({
      ...attempt,
      card: { providerRef },
    })),
  );
}

/** Charges what is due, and gives the answers that came. */
export const renew = async (context: Context, enrollmentIds: string[]) =>
  recordOutcomes(context, await chargeDue(context, enrollmentIds), 'away');

/** Goes round again while charges succeed, as a subscription may have several months to catch up on. */
export async function renewSubscriptions(
  context: Context,
  stopping?: AbortSignal,
) {
  for (let again = Boolean(context.billing); again;) {
    again = false;
    const due = await context.db
      .selectFrom('subscriptions as s')
      .innerJoin('enrollments as e', 'e.id', 's.enrollmentId')
      .innerJoin('children as ch', 'ch.id', 'e.childId')
      .select('e.id')
      .where(dueBy(context.clock.now()))
      // A family is locked as one, so its charges go in the same wave.
      .orderBy(sql`ch.family_id, e.id`)
      .execute();
    let answers: Awaited<ReturnType<typeof chargeDue>> = [];
    for (const wave of batches(idsOf(due), WAVE, stopping)) {
      // One wave's answers are stored while the next is charged.
      [, answers] = await Promise.all([
        recordOutcomes(context, answers, 'away'),
        chargeDue(context, wave),
      ]);
      // The provider is down: leave the rest for the next sweep rather than put them all in doubt.
      if (answers.length > WAVE / 2 && !answers.some(Boolean)) return;
      again ||= answers.some(answer => answer?.status === 'succeeded');
    }
    await recordOutcomes(context, answers, 'away');
  }
}
