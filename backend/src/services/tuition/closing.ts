import { Problem, type SubscriptionEntry } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { announceToStaff } from './announce';
import { amountOwed, owed } from './balances';
import { startRefundDeadlines } from './refundDeadlines';
import { dropCard } from './savedCards';
import { settle } from './settle';
import { followSiblings } from './siblings';
import { closeSubscription } from './subscriptionState';

// What the end of an enrollment does to its money.

const runningFor = (db: Db, enrollmentIds: string[]) =>
  db
    .selectFrom('subscriptions')
    .select(['id', 'enrollmentId', 'providerRef'])
    .where(eb => eb('enrollmentId', '=', eb.fn.any(eb.val(enrollmentIds))))
    .where('status', '<>', 'cancelled')
    .execute();

/** Ends the auto-pay of locked enrollments. Only this server charges a card, so the provider can hear of it later. */
export async function stopAutopay(trx: Db, enrollmentIds: string[]) {
  for (const { id } of await runningFor(trx, enrollmentIds))
    await closeSubscription(trx, id);
}

/** The same, but refused unless the provider confirms it, for a payer who will be gone. Call it outside a transaction. */
export async function stopAutopayAtProvider(
  context: Context,
  enrollmentIds: string[],
) {
  for (const subscription of await runningFor(context.db, enrollmentIds)) {
    if (context.billing && !(await dropCard(context, subscription)))
      throw new Problem('autopay_not_cancelled');
    await transaction(context.db, async trx => {
      await lock(trx, { enrollments: subscription.enrollmentId });
      await closeSubscription(trx, subscription.id);
    });
  }
}

/** What the enrollment `e` owes, oldest first. */
export const owedInvoices = sql<SubscriptionEntry['owed']>`(
  select coalesce(json_agg(json_build_object('id', id, 'month', month, 'amount', ${amountOwed}, 'billed', amount) order by month), '[]')
  from invoices i where enrollment_id = e.id and ${owed})`;

/** Once months are given up, a sibling's late discount goes, a void invoice frees its credit, and staff hear what is owed back. */
export async function settleWithdrawn(
  context: Context,
  trx: Db,
  invoiceIds: string[],
) {
  const repriced = await followSiblings(trx, 'withdrawn', invoiceIds);
  await settle(trx, [...invoiceIds, ...repriced], context.clock.now());
  await startRefundDeadlines(trx, invoiceIds, context.clock.now());
  await announceToStaff(context, trx, 'refund_owed', invoiceIds);
}

/** Voids what is owed for the months after `afterMonth`. */
export async function voidInvoices(
  context: Context,
  trx: Db,
  enrollmentId: string,
  afterMonth: string,
) {
  const voided = await trx
    .updateTable('invoices as i')
    .set({ status: 'void' })
    .where('enrollmentId', '=', enrollmentId)
    .where('month', '>', afterMonth)
    .where(owed)
    .returning('id')
    .execute();
  await settleWithdrawn(context, trx, idsOf(voided));
}
