import { type MonthAmount, type MonthCharged, Problem } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { NewSubscription } from '../../db/columns';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { once } from '../../repeats/once';
import { announcePayments } from './announce';
import { settleAttemptsOf } from './attempts';
import { issueFor } from './issue';
import { assertCharged, chargeCard, oneInvoice } from './payOnce';
import { discardCard } from './savedCards';
import { beginSubscription } from './subscriptionState';

// What is charged on starting auto-pay: every month owed, one payment each.

/** The months that these payments were for, and the subscription that rides on the last. */
export const firstCharges = (db: Db, paymentIds: string[]) =>
  db
    .selectFrom('payments as p')
    .innerJoin('invoices as i', 'i.id', 'p.invoiceId')
    .select(['p.id as paymentId', 'i.month', 'p.amount', 'p.newSubscription'])
    .where(sql<boolean>`p.id = any(${paymentIds})`)
    .orderBy('i.month')
    .execute();

/** A failed attempt has let go of its subscription; one in doubt may still begin it. */
async function discardUnlessRiding(db: Db, subscription: NewSubscription) {
  const riding = await db
    .selectFrom('invoices as i')
    .innerJoin('payments as p', 'p.invoiceId', 'i.id')
    .select('p.id')
    .where('i.enrollmentId', '=', subscription.enrollmentId)
    .where(sql`p.new_subscription->>'id'`, '=', subscription.id)
    .executeTakeFirst();
  if (!riding) await discardCard(db, subscription);
}

async function beginWithNothingOwed(
  context: CallerContext,
  subscription: NewSubscription,
) {
  const { repeated } = await once(context, async trx => {
    await lock(trx, { enrollments: subscription.enrollmentId });
    await beginSubscription(trx, subscription, context.clock.now());
    return subscription.id;
  });
  if (repeated) await discardCard(context.db, subscription);
  return [];
}

/** A late first payment activates the enrollment, and only then can later months be billed. */
const invoiceFor = (
  { db, clock }: CallerContext,
  enrollmentId: string,
  month: string,
) =>
  transaction(db, async trx => {
    await issueFor(trx, [enrollmentId], clock.now());
    return trx
      .selectFrom('invoices')
      .select('id')
      .where('enrollmentId', '=', enrollmentId)
      .where('month', '=', month)
      .executeTakeFirstOrThrow(() => new Problem('amount_changed'));
  });

/** A refusal that came part-way, with the months that were charged before it. */
const naming = (charged: MonthCharged[], error: unknown) =>
  error instanceof Problem
    ? new Problem(error.code, {
        ...error.particulars,
        details: Object.assign({ charged }, error.particulars.details),
      })
    : error;

/** Gives the repeat of a request that was declined the same refusal. */
export async function assertAllCharged(
  context: CallerContext,
  paymentIds: string[],
) {
  const charged: MonthCharged[] = [];
  const tried = await firstCharges(context.db, paymentIds);
  for (const { paymentId, month, amount } of tried) {
    await assertCharged(context, paymentId).catch((error: unknown) => {
      throw naming(charged, error);
    });
    charged.push({ paymentId, month, amount });
  }
}

/** The subscription rides on the last attempt, so it begins exactly if that succeeds, even after a crash. */
export async function payAndBegin(
  context: CallerContext,
  subscription: NewSubscription,
  months: MonthAmount[],
) {
  const { db } = context;
  const { enrollmentId, providerRef } = subscription;
  const charged: MonthCharged[] = [];
  if (months.length === 0) return beginWithNothingOwed(context, subscription);

  try {
    for (const { month, amount } of months) {
      const isLast = month === months.at(-1)?.month;
      const paymentId = await chargeCard(context, {
        ...oneInvoice((await invoiceFor(context, enrollmentId, month)).id),
        card: { providerRef },
        newSubscription: isLast ? subscription : undefined,
        shownAmount: amount,
      });
      if (!isLast) await settleAttemptsOf(context, enrollmentId);
      await assertCharged(context, paymentId);
      charged.push({ paymentId, month, amount });
    }
    return charged;
  } catch (error) {
    if (charged.length === 0) throw error;
    // The parent hears of the months that did go through, even if this answer never reaches her.
    await transaction(db, trx =>
      announcePayments(
        context,
        trx,
        'payment_received',
        charged.map(each => each.paymentId),
      ),
    );
    throw naming(charged, error);
  } finally {
    await discardUnlessRiding(db, subscription);
  }
}
