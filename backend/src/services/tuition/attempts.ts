import { after, found } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context';
import type { Db } from '../../db/connect';
import type { CardSource, ChargeResult } from '../../ports/billing';
import { namedEnrollments } from './bills';
import { type Attempt, type Audience, recordOutcomes } from './outcomes';
import { askProvider, batches, UNSEEN_MS, WAVE } from './provider';

/** Sends stored attempts to the provider, each exactly once, and gives the answers that came. */
export async function sendAttempts(
  context: Context,
  attempts: (Attempt & { amount: number; card: CardSource })[],
  audience: Audience,
) {
  const answers = await Promise.all(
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
  return recordOutcomes(context, answers, audience);
}

type Doubt = Attempt & { createdAt: string };

const attemptsInDoubt = (db: Db) =>
  db
    .selectFrom('payments as p')
    .innerJoin('invoices as i', 'i.id', 'p.invoiceId')
    .select(['p.id', 'p.invoiceId', 'p.createdAt', 'i.enrollmentId'])
    .where('p.status', '=', sql.lit('pending'));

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
      .where('i.enrollmentId', '=', enrollmentId)
      .execute(),
  );
}

export async function settleAttempts(context: Context, stopping?: AbortSignal) {
  const doubts = await attemptsInDoubt(context.db).execute();
  for (const wave of batches(doubts, WAVE, stopping))
    await settle(context, wave);
}

export async function checkPayment(
  context: CallerContext,
  { id }: { id: string },
) {
  found(
    await namedEnrollments(context.db)
      .where('e.id', '=', id)
      .where('ch.parentId', '=', context.caller.id)
      .executeTakeFirst(),
  );
  await settleAttemptsOf(context, id);
}
