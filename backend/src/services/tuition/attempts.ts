import { after } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import type { CardSource, ChargeResult } from '../../ports/billing';
import { waitAtMost } from '../../timeLimit';
import { type Attempt, recordOutcomes } from './outcomes';
import { askProvider, inWaves, UNSEEN_MS } from './provider';

/** Sends stored attempts to the provider, each exactly once, and gives its answers for `recordOutcomes`. */
export const sendAttempts = (
  context: Context,
  attempts: (Attempt & { amount: number; card: CardSource })[],
) =>
  Promise.all(
    attempts.map(async ({ amount, card, ...attempt }) => {
      const result = await askProvider(context, (billing, signal) =>
        billing.payOnce(attempt.invoiceId, {
          attemptId: attempt.id,
          amount,
          card,
          signal,
        }),
      );
      return result && { ...attempt, ...result };
    }),
  );

type Doubt = Attempt & { createdAt: string };

const attemptsInDoubt = (db: Db) =>
  db
    .selectFrom('payments as p')
    .innerJoin('invoices as i', 'i.id', 'p.invoiceId')
    .select(['p.id', 'p.invoiceId', 'p.createdAt', 'i.enrollmentId'])
    .where('p.status', '=', sql.lit('pending'))
    // The provider knows a charge for several invoices by its first part alone.
    .where('p.partOf', 'is', null);

async function findOut(
  context: Context,
  { id, invoiceId, createdAt }: Doubt,
): Promise<ChargeResult | undefined> {
  // Judged before asking, so that a slow "unseen" is not taken for a late one.
  const overdue = context.clock.now() >= after(createdAt, UNSEEN_MS);
  const answer = await askProvider(context, billing =>
    billing.status(invoiceId, id),
  );
  if (answer?.status === 'processing') return undefined;
  if (answer?.status !== 'unseen') return answer;
  return overdue ? { status: 'failed', reason: 'not_sent' } : undefined;
}

async function settle(context: Context, doubts: Doubt[]) {
  const answers = await Promise.all(
    doubts.map(async doubt => {
      const result = await findOut(context, doubt);
      return result && { ...doubt, ...result };
    }),
  );
  await recordOutcomes(context, answers, 'away');
}

export async function settleAttemptsOf(context: Context, enrollmentId: string) {
  await settle(
    context,
    await attemptsInDoubt(context.db)
      .where(
        sql<boolean>`p.id in (
        select coalesce(part_of, payments.id) from payments join invoices on invoices.id = invoice_id
        where enrollment_id = ${enrollmentId})`,
      )
      .execute(),
  );
}

const BRIEF_MS = 2000;

/** For work that should not wait on a silent provider. An answer that comes later is still recorded. */
export const settleAttemptsBriefly = (
  context: Context,
  enrollmentIds: string[],
) =>
  waitAtMost(
    BRIEF_MS,
    Promise.all(enrollmentIds.map(id => settleAttemptsOf(context, id))),
  );

export async function settleAttempts(context: Context, stopping?: AbortSignal) {
  const doubts = await attemptsInDoubt(context.db).execute();
  await inWaves(doubts, stopping, wave => settle(context, wave));
}

export const checkPayment = (context: Context, { id }: { id: string }) =>
  settleAttemptsOf(context, id);
