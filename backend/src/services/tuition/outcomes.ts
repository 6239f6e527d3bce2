import { seoulDay } from '@hoopbell/domain';
import { type Insertable, sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { NewSubscription } from '../../db/columns';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import type { Tables } from '../../db/tables';
import { releasedUnpaid } from '../enrollment/hold';
import { transaction } from '../../db/transaction';
import { notify, payersOf } from '../../notices/notify';
import type { ChargeResult, Decline } from '../../ports/billing';
import { lockBooksOf } from '../enrollment/locking';
import {
  announceInvoices,
  announcePaidWithoutSeat,
  announcePayments,
  announceTogether,
  announceToStaff,
  billedFacts,
} from './announce';
import { owed } from './balances';
import { sameSumAs } from './invoices';
import { discardCard } from './savedCards';
import { settle, settlePaid } from './settle';
import { beginSubscription, countFailure } from './subscriptionState';

/** A payment that is stored, but not yet known to have succeeded or failed. */
export interface Attempt {
  id: string;
  invoiceId: string;
  enrollmentId: string;
}

type Outcome = Attempt & ChargeResult;

/** A parent who is waiting for the answer needs no notice of it. */
export type Presence = 'waiting' | 'away';

/** Stores one sum as a pending payment of each invoice that it is for, and gives the first one's id. */
export async function storePayment(
  trx: Db,
  parts: Omit<Insertable<Tables['payments']>, 'status'>[],
) {
  const id = randomUUID();
  await trx
    .insertInto('payments')
    .values(
      parts.map((part, at) => ({
        ...part,
        ...(at === 0 ? { id } : { partOf: id }),
        status: 'pending' as const,
      })),
    )
    .execute();
  return id;
}

/**
 * The one way in which stored payments are booked, whatever the method. A card's charge for an
 * invoice that is no longer owed is owed back. An attempt that had been given up for lost is
 * booked too. The caller holds the families' locks.
 */
export async function bookPayments(
  context: Context,
  trx: Db,
  payments: { id: string; providerRef?: string }[],
  payer: Presence,
  paidAt?: Date,
) {
  if (payments.length === 0) return;
  const now = context.clock.now();
  const ids = idsOf(payments);
  const refs = payments.map(payment => payment.providerRef);
  const { rows } = await sql<{
    id: string;
    invoiceId: string;
    surplus: boolean;
    seatless: boolean;
    newSubscription: NewSubscription | null;
  }>`
    update payments p set status = 'succeeded', decline_reason = null,
      provider_ref = (${refs}::text[])[array_position(${ids}::uuid[], coalesce(p.part_of, p.id))],
      surplus = p.surplus or p.recorded_by is null and (select not ${owed} from invoices i where i.id = p.invoice_id)
    where (p.id = any(${ids}) or p.part_of = any(${ids})) and p.status <> 'succeeded'
    returning p.id, p.invoice_id, p.surplus, p.new_subscription,
      (select ${releasedUnpaid} from enrollments e where id = (select enrollment_id from invoices where id = p.invoice_id)) as seatless`.execute(
    trx,
  );
  await settlePaid(
    trx,
    rows.map(row => row.invoiceId),
    now,
    paidAt,
  );

  for (const { id, invoiceId, surplus, newSubscription } of rows) {
    if (newSubscription) await beginSubscription(trx, newSubscription, now);
    if (!surplus) continue;
    await announcePayments(context, trx, 'payment_surplus', [id]);
    await announceToStaff(context, trx, 'refund_owed', [invoiceId]);
  }
  await announcePaidWithoutSeat(
    context,
    trx,
    rows.filter(row => row.seatless && !row.surplus).map(row => row.invoiceId),
  );
  if (payer === 'waiting') return;
  await announcePayments(
    context,
    trx,
    'payment_received',
    idsOf(rows.filter(row => !row.surplus)),
  );
}

async function failRenewal(
  context: Context,
  trx: Db,
  subscriptionId: string,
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
    subscriptionId,
    seoulDay(context.clock.now()),
  );
  if (retryOn === undefined)
    return announceInvoices(context, trx, 'payment_failed', [invoiceId]);

  const { familyId, ...facts } = await billedFacts(trx)
    .where('i.id', '=', invoiceId)
    .executeTakeFirstOrThrow();
  const data = { ...facts, reason };
  await notify(context, trx, [
    retryOn
      ? {
          to: payersOf(familyId),
          kind: 'autopay_failed',
          data: { ...data, retryOn },
        }
      : { to: payersOf(familyId), kind: 'autopay_given_up', data },
  ]);
}

async function fail(
  context: Context,
  trx: Db,
  outcome: Attempt & Decline,
  payer: Presence,
) {
  const { id, reason, providerRef } = outcome;
  const attempt = await trx
    .selectFrom('payments')
    .select(['subscriptionId', 'newSubscription'])
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (!attempt) return;
  const parts = await trx
    .updateTable('payments as p')
    .set({
      status: 'failed',
      declineReason: reason,
      providerRef,
      newSubscription: null,
    })
    .where(sameSumAs(id))
    .returning('invoiceId')
    .execute();
  const invoiceIds = parts.map(part => part.invoiceId);
  if (attempt.newSubscription) await discardCard(trx, attempt.newSubscription);

  if (attempt.subscriptionId) {
    // A charge that never left is no fault of the card, so the subscription simply stays due.
    if (reason !== 'not_sent')
      await failRenewal(context, trx, attempt.subscriptionId, outcome);
  } else if (payer === 'away') {
    await announceTogether(context, trx, 'payment_failed', invoiceIds);
  }
  // Credit that came meanwhile has been waiting for this answer.
  await settle(trx, invoiceIds, context.clock.now());
}

/** Stores what the provider said. Hearing the same outcome twice changes nothing. */
export async function recordOutcomes(
  context: Context,
  answers: (Outcome | undefined)[],
  payer: Presence,
) {
  const outcomes = answers.filter(answer => answer !== undefined);
  if (outcomes.length === 0) return outcomes;
  await transaction(context.db, async trx => {
    await lockBooksOf(
      trx,
      outcomes.map(each => each.enrollmentId),
    );
    const successes = outcomes.filter(each => each.status === 'succeeded');
    await bookPayments(context, trx, successes, payer);
    for (const outcome of outcomes)
      if (outcome.status === 'failed') await fail(context, trx, outcome, payer);
  });
  return outcomes;
}
