import {
  chargedOnConsent,
  chargedOnNewCard,
  found,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  Problem,
  type SubscriptionEntry,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { ofFamilies } from '../families/children';
import { amountOwed, owed } from './balances';
import { owedInvoices } from './closing';
import { autopayOffered, namedEnrollments } from './invoices';
import { changeLocked } from './locked';
import { mayBeDiscounted, withSiblingDiscounts } from './nextDiscounts';
import { announceStopped, runningSubscriptions } from './payers';
import { monthlyCharge } from './pricing';
import { renew } from './renewals';
import { paymentAwaited } from './reportHold';
import { discardCard, saveCard } from './savedCards';
import { chargeable, closeSubscription } from './subscriptionState';

const subscriptionEntries = ({ db, caller, clock }: CallerContext) =>
  namedEnrollments(db)
    .innerJoin('subscriptions as s', 's.enrollmentId', 'e.id')
    .select([
      's.id',
      's.enrollmentId',
      's.status',
      's.nextChargeDate',
      's.failureCount',
      's.agreedAmount',
      sql<
        string | null
      >`case when s.parent_id = ${caller.id} then s.card_label end`.as(
        'cardLabel',
      ),
      sql<
        string | null
      >`(select name from parents where id = s.parent_id and id <> ${caller.id})`.as(
        'otherPayer',
      ),
      monthlyCharge.as('monthlyFee'),
      mayBeDiscounted,
      // Auto-pay does not end with a class that the child moves out of.
      sql<string | null>`case when e.moved_to is null then e.end_month end`.as(
        'endMonth',
      ),
      owedInvoices.as('owed'),
      paymentAwaited(sql.ref('e.id'), clock.now()).as('paused'),
      sql<number>`(select coalesce(sum(${amountOwed}), 0) from invoices i where ${chargeable})`.as(
        'overdue',
      ),
      sql<number>`(select coalesce(sum(${amountOwed}), 0) from invoices i where enrollment_id = e.id
        and ${owed} and amount > s.agreed_amount and amount <= ${monthlyCharge})`.as(
        'awaitingConsent',
      ),
    ]);

export async function readSubscription(
  context: CallerContext,
  { id }: { id: string },
) {
  const [subscription] = await withSiblingDiscounts(
    context.db,
    await subscriptionEntries(context).where('s.id', '=', id).execute(),
  );
  return found(subscription);
}

export async function listSubscriptions(
  context: CallerContext,
  { status, cursor, only }: Parsed<typeof tuitionApi.subscriptions>,
) {
  let query = subscriptionEntries(context).where(
    ofFamilies(context.scope.familyIds),
  );
  if (only) query = query.where('s.id', '=', only);
  else if (status) query = query.where('s.status', '<>', 'cancelled');
  if (cursor)
    query = query.where(
      sql<boolean>`(s.created_at, s.id) < (select created_at, id from subscriptions where id = ${cursor})`,
    );
  return pageOf(
    await withSiblingDiscounts(
      context.db,
      await query
        .orderBy('s.createdAt', 'desc')
        .orderBy('s.id', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute(),
    ),
  );
}

export const listAutopayOffers = async ({ db, scope }: CallerContext) => ({
  items: await withSiblingDiscounts(
    db,
    await namedEnrollments(db)
      .select([
        'e.id as enrollmentId',
        monthlyCharge.as('monthlyFee'),
        mayBeDiscounted,
      ])
      .where(ofFamilies(scope.familyIds))
      .where('e.status', '=', 'active')
      .where(autopayOffered)
      .orderBy('ch.name')
      .orderBy('c.title')
      .execute(),
  ),
});

const changeSubscription = (
  context: CallerContext,
  id: string,
  change: (trx: Db, subscription: SubscriptionEntry) => Promise<unknown>,
) =>
  changeLocked(
    context,
    id,
    ({ db }) => readSubscription({ ...context, db }, { id }),
    change,
  );

/** Only the server charges, so this holds at once, even while the provider is down. */
export const cancelAutopay = (context: CallerContext, { id }: { id: string }) =>
  changeSubscription(context, id, async trx => {
    const stopped = await runningSubscriptions(trx)
      .where('s.id', '=', id)
      .execute();
    await closeSubscription(trx, id);
    await announceStopped(context, trx, stopped, context.caller.id);
  });

function running(subscription: SubscriptionEntry) {
  if (subscription.status === 'cancelled') throw new Problem('autopay_over');
  return subscription;
}

function assertNotAbove(shownAmount: number | undefined, amount: number) {
  if (amount > (shownAmount ?? amount)) throw new Problem('amount_changed');
}

/** Charges each month that is due, oldest first, until one fails. */
async function chargeNow(
  context: CallerContext,
  subscription: SubscriptionEntry,
) {
  for (let left = running(subscription).owed.length; left > 0; left--) {
    const [answer] = await renew(context, [subscription.enrollmentId]);
    if (answer?.status !== 'succeeded') break;
  }
  return readSubscription(context, subscription);
}

export async function changeCard(
  context: CallerContext,
  { id, cardToken, shownAmount }: Parsed<typeof tuitionApi.changeCard>,
) {
  const subscription = running(await readSubscription(context, { id }));
  assertNotAbove(shownAmount, chargedOnNewCard(subscription));
  const card = await saveCard(context, subscription, cardToken);
  const changed = await changeSubscription(
    context,
    id,
    async (trx, { status }) => {
      if (status === 'cancelled') return discardCard(trx, { id, ...card });
      const old = await trx
        .selectFrom('subscriptions')
        .select(['id', 'providerRef'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      await discardCard(trx, old);
      await trx
        .updateTable('subscriptions')
        .set({ ...card, status: 'active', failureCount: 0 })
        .where('id', '=', id)
        .execute();
    },
  );
  return chargeNow(context, changed);
}

export async function agreeToFee(
  context: CallerContext,
  { id, monthlyFee, shownAmount }: Parsed<typeof tuitionApi.agreeToFee>,
) {
  const agreed = await changeSubscription(
    context,
    id,
    async (trx, subscription) => {
      if (running(subscription).monthlyFee !== monthlyFee)
        throw new Problem('amount_changed');
      assertNotAbove(shownAmount, chargedOnConsent(subscription));
      await trx
        .updateTable('subscriptions')
        .set({ agreedAmount: monthlyFee, feeAgreedAt: context.clock.now() })
        .where('id', '=', id)
        .where('agreedAmount', '<', monthlyFee)
        .execute();
    },
  );
  return chargeNow(context, agreed);
}
