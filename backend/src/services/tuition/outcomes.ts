import { seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import type { NewPlan } from '../../db/tables/tuition';
import type { ChargeResult, Decline } from '../../ports/billing';
import { notify } from '../notices/notify';
import {
  announceInvoices,
  announcePayments,
  announceToStaff,
  billedFacts,
} from './announce';
import { owed } from './bills';
import { beginPlan, countFailure, realignPlans } from './planState';
import { discardCard } from './savedCards';

/** A payment that is stored, but not yet known to have succeeded or failed. */
export interface Attempt {
  id: string;
  invoiceId: string;
  enrollmentId: string;
}

type Outcome = Attempt & ChargeResult;

/** A parent who is waiting for the answer needs no notice of it. */
export type Audience = 'waiting' | 'away';

const idsOf = (rows: { id: string }[]) => rows.map(row => row.id);

/**
 * The one way in which money is booked, whatever the method. It pays the invoice, or
 * is owed back if that is no longer owed. An attempt that had been given up for lost
 * is booked too. The caller holds the enrollments' locks.
 */
export async function credit(
  context: Context,
  trx: Db,
  attempts: (Attempt & { providerRef?: string })[],
  audience: Audience,
) {
  if (attempts.length === 0) return;
  const now = context.clock.now();
  const ids = idsOf(attempts);
  const refs = attempts.map(attempt => attempt.providerRef);
  const { rows } = await sql<
    Attempt & { surplus: boolean; newPlan: NewPlan | null }
  >`
    with booked as (
      update payments p set status = 'succeeded', decline_reason = null,
        provider_ref = (${refs}::text[])[array_position(${ids}::uuid[], p.id)],
        surplus = (select not ${owed} from invoices i where i.id = p.invoice_id)
      where p.id = any(${ids}) and p.status <> 'succeeded'
      returning p.id, p.invoice_id, p.surplus, p.new_plan),
    paid as (
      update invoices i set status = 'paid', paid_at = ${now}, claim_open = false,
        payment_id = (select id from booked where invoice_id = i.id)
      where i.id = any(array(select invoice_id from booked where not surplus))
      returning i.enrollment_id),
    activated as (
      update enrollments set status = 'active'
      where id = any(array(select enrollment_id from paid)) and status = 'pending')
    select * from booked`.execute(trx);

  await realignPlans(
    trx,
    attempts.map(attempt => attempt.enrollmentId),
  );
  for (const { id, invoiceId, surplus, newPlan } of rows) {
    if (newPlan) await beginPlan(trx, newPlan, now);
    if (!surplus) continue;
    await announcePayments(context, trx, 'payment_surplus', [id]);
    await announceToStaff(context, trx, 'refund_owed', invoiceId);
  }
  if (audience === 'waiting') return;
  const paying = rows.filter(row => !row.surplus);
  await announcePayments(context, trx, 'payment_received', idsOf(paying));
}

async function failRenewal(
  context: Context,
  trx: Db,
  planId: string,
  { invoiceId, reason }: Attempt & Decline,
) {
  const stillOwed = await trx
    .updateTable('invoices as i')
    .set({ status: 'failed' })
    .where('id', '=', invoiceId)
    .where(owed)
    .returning('id')
    .executeTakeFirst();
  if (!stillOwed) return;
  const retryOn = await countFailure(
    trx,
    planId,
    seoulDay(context.clock.now()),
  );
  if (retryOn === undefined)
    return announceInvoices(context, trx, 'payment_failed', [invoiceId]);

  const { parentId, ...facts } = await billedFacts(trx)
    .where('i.id', '=', invoiceId)
    .executeTakeFirstOrThrow();
  const data = { ...facts, reason };
  await notify(context, trx, [
    retryOn
      ? { parentId, kind: 'autopay_failed', data: { ...data, retryOn } }
      : { parentId, kind: 'autopay_given_up', data },
  ]);
}

async function fail(
  context: Context,
  trx: Db,
  outcome: Attempt & Decline,
  audience: Audience,
) {
  const { id, invoiceId, reason, providerRef } = outcome;
  const attempt = await trx
    .selectFrom('payments')
    .select(['subscriptionId', 'newPlan'])
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (!attempt) return;
  await trx
    .updateTable('payments')
    .set({
      status: 'failed',
      declineReason: reason,
      providerRef,
      newPlan: null,
    })
    .where('id', '=', id)
    .execute();
  if (attempt.newPlan) await discardCard(trx, attempt.newPlan);

  if (attempt.subscriptionId) {
    // A charge that never left is no fault of the card, so the plan simply stays due.
    if (reason !== 'not_sent')
      await failRenewal(context, trx, attempt.subscriptionId, outcome);
  } else if (audience === 'away') {
    await announceInvoices(context, trx, 'payment_failed', [invoiceId]);
  }
}

/** Stores what the provider said. Hearing the same outcome twice changes nothing. */
export async function recordOutcomes(
  context: Context,
  answers: (Outcome | undefined)[],
  audience: Audience,
) {
  const outcomes = answers.filter(answer => answer !== undefined);
  if (outcomes.length === 0) return outcomes;
  await transaction(context.db, async trx => {
    await lock(trx, { enrollments: outcomes.map(each => each.enrollmentId) });
    const successes = outcomes.filter(each => each.status === 'succeeded');
    await credit(context, trx, successes, audience);
    for (const outcome of outcomes)
      if (outcome.status === 'failed')
        await fail(context, trx, outcome, audience);
  });
  return outcomes;
}
