import {
  isOwed,
  type Parsed,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import type { RequestMark } from '../../db/tables/columns';
import type { NewPlan } from '../../db/tables/tuition';
import type { CardSource } from '../../ports/billing';
import { sendAttempts, settleAttemptsOf } from './attempts';
import { readBill } from './bills';
import { assertCards, declined } from './provider';
import { readReceipt } from './receipts';
import { madeBefore, markOf } from '../repeats';

export const paymentMadeBefore = (
  trx: Db,
  invoiceId: string,
  mark: RequestMark,
) =>
  madeBefore(mark, key =>
    trx
      .selectFrom('payments')
      .selectAll()
      .where('invoiceId', '=', invoiceId)
      .where('idempotencyKey', '=', key),
  );

interface Order {
  invoiceId: string;
  enrollmentId: string;
  card: CardSource;
  mark: RequestMark;
  newPlan?: NewPlan;
}

/**
 * Charges a card while its owner waits, and gives the payment's id. The attempt is
 * stored before the provider is called, so that no second charge can start.
 */
export async function chargeCard(
  context: CallerContext,
  { invoiceId, enrollmentId, card, mark, newPlan }: Order,
) {
  const { db, caller, clock } = context;
  const { id, amount, isNew } = await transaction(db, async trx => {
    await lock(trx, { enrollments: enrollmentId });
    const earlier = await paymentMadeBefore(trx, invoiceId, mark);
    if (earlier) return { ...earlier, isNew: false };

    const bill = await readBill({ db: trx, caller }, { id: invoiceId });
    if (!isOwed(bill)) throw new Problem('nothing_owed');
    if (bill.checking) throw new Problem('payment_checking');
    if (bill.claimOpen) throw new Problem('transfer_claimed');
    const attempt = await trx
      .insertInto('payments')
      .values({
        ...mark,
        parentId: caller.id,
        invoiceId,
        amount: bill.amount,
        method: 'cardToken' in card ? 'card_once' : 'autopay',
        status: 'pending',
        newPlan: newPlan && JSON.stringify(newPlan),
        createdAt: clock.now(),
      })
      .returning(['id', 'amount'])
      .executeTakeFirstOrThrow();
    return { ...attempt, isNew: true };
  });

  if (isNew)
    await sendAttempts(
      context,
      [{ id, invoiceId, enrollmentId, amount, card }],
      'waiting',
    );
  return id;
}

/** Refuses with what the parent should hear, unless the payment has succeeded. */
export async function assertCharged(context: CallerContext, paymentId: string) {
  const { status, declineReason } = await context.db
    .selectFrom('payments')
    .select(['status', 'declineReason'])
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  if (status === 'pending') throw new Problem('payment_checking');
  if (status === 'failed') throw declined(context, declineReason ?? 'refused');
}

export async function payOnce(
  context: CallerContext,
  input: Parsed<typeof tuitionApi.pay>,
) {
  const { id, cardToken } = input;
  const { enrollmentId, checking } = await readBill(context, { id });
  assertCards(context);
  if (checking) await settleAttemptsOf(context, enrollmentId);
  const paymentId = await chargeCard(context, {
    invoiceId: id,
    enrollmentId,
    card: { cardToken },
    mark: markOf(context, input),
  });
  await assertCharged(context, paymentId);
  return {
    invoice: await readBill(context, { id }),
    payment: await readReceipt(context, { id: paymentId }),
  };
}
