import {
  found,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  Problem,
  type Subscription,
  type tuitionApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import {
  autopayOffered,
  changeLocked,
  namedEnrollments,
  owed,
  type Reader,
} from './bills';
import { chargeable, closePlan } from './planState';
import { renew } from './renewals';
import { discardCard, saveCard } from './savedCards';

const plansOf = ({ db, caller }: Reader) =>
  namedEnrollments(db)
    .innerJoin('subscriptions as s', 's.enrollmentId', 'e.id')
    .select([
      's.id',
      's.enrollmentId',
      's.status',
      's.nextChargeDate',
      's.failureCount',
      's.agreedAmount',
      's.cardLabel',
      'c.monthlyFee',
      sql<number>`(select coalesce(sum(amount), 0) from invoices i where ${chargeable})`.as(
        'overdue',
      ),
      sql<number>`(select coalesce(sum(amount), 0) from invoices i where enrollment_id = e.id
        and ${owed} and amount > s.agreed_amount and amount <= c.monthly_fee)`.as(
        'awaitingConsent',
      ),
    ])
    .where('ch.parentId', '=', caller.id);

export const readPlan = async (reader: Reader, { id }: { id: string }) =>
  found(await plansOf(reader).where('s.id', '=', id).executeTakeFirst());

export async function listPlans(
  context: CallerContext,
  { status, cursor }: Parsed<typeof tuitionApi.subscriptions>,
) {
  let query = plansOf(context);
  if (status) query = query.where('s.status', '<>', 'cancelled');
  if (cursor)
    query = query.where(
      sql<boolean>`(s.created_at, s.id) < (select created_at, id from subscriptions where id = ${cursor})`,
    );
  return pageOf(
    await query
      .orderBy('s.createdAt', 'desc')
      .orderBy('s.id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
}

export const listAutopayOffers = async ({ db, caller }: CallerContext) => ({
  items: await namedEnrollments(db)
    .select(['e.id as enrollmentId', 'c.monthlyFee'])
    .where('ch.parentId', '=', caller.id)
    .where('e.status', '=', 'active')
    .where(autopayOffered)
    .orderBy('ch.name')
    .orderBy('c.title')
    .execute(),
});

/** Only the server charges, so this holds at once, even while the provider is down. */
export const cancelAutopay = (context: CallerContext, { id }: { id: string }) =>
  changeLocked(context, id, readPlan, trx => closePlan(trx, id));

function running(plan: Subscription) {
  if (plan.status === 'cancelled') throw new Problem('autopay_over');
  return plan;
}

async function chargeNow(context: CallerContext, plan: Subscription) {
  await renew(context, [running(plan).enrollmentId]);
  return readPlan(context, plan);
}

export async function changeCard(
  context: CallerContext,
  { id, cardToken }: Parsed<typeof tuitionApi.changeCard>,
) {
  const card = await saveCard(
    context,
    running(await readPlan(context, { id })),
    cardToken,
  );
  const changed = await changeLocked(
    context,
    id,
    readPlan,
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
  { id, monthlyFee }: Parsed<typeof tuitionApi.agreeToFee>,
) {
  const agreed = await changeLocked(
    context,
    id,
    readPlan,
    async (trx, plan) => {
      if (running(plan).monthlyFee !== monthlyFee)
        throw new Problem('amount_changed');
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
