import {
  balanceOf,
  type InvoiceEntry,
  isOwed,
  type Parsed,
  Problem,
  type tuitionApi,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { NewSubscription } from '../../db/columns';
import type { Db } from '../../db/connect';
import type { CardSource } from '../../ports/billing';
import { once } from '../../repeats/once';
import { sendAttempts, settleAttemptsOf } from './attempts';
import { assertAsShown, readInvoice } from './invoices';
import { readLocked } from './locked';
import { recordOutcomes, storePayment } from './outcomes';
import { assertCards, declined } from './provider';
import { readReceipt } from './receipts';

interface Order {
  /** Tells this charge from others that the same request makes. */
  step: string;
  /** Locks and reads the invoices that it pays. */
  invoices(trx: Db): Promise<InvoiceEntry[]>;
  card: CardSource;
  newSubscription?: NewSubscription;
  shownAmount?: number;
}

export const oneInvoice = (id: string) => ({
  step: id,
  invoices: async (trx: Db) => [await readLocked(trx, id, readInvoice)],
});

/**
 * Charges a card while its owner waits, and gives the payment's id. The attempt is
 * stored before the provider is called, so that no second charge can start.
 */
export async function chargeCard(
  context: CallerContext,
  { step, card, newSubscription, shownAmount, ...order }: Order,
) {
  const { caller, clock } = context;
  let attempts: Parameters<typeof sendAttempts>[1] = [];

  async function storeAttempt(trx: Db) {
    const invoices = await order.invoices(trx);
    const [first] = invoices;
    if (!first || !invoices.every(isOwed)) throw new Problem('nothing_owed');
    if (invoices.some(each => each.checking))
      throw new Problem('payment_checking');
    if (invoices.some(each => each.claimOpen))
      throw new Problem('transfer_claimed');
    const amount = balanceOf(invoices);
    assertAsShown(shownAmount, amount);
    const id = await storePayment(
      trx,
      invoices.map(invoice => ({
        parentId: caller.id,
        invoiceId: invoice.id,
        amount: invoice.balance,
        method: 'cardToken' in card ? 'card_once' : 'autopay',
        newSubscription: newSubscription && JSON.stringify(newSubscription),
        createdAt: clock.now(),
      })),
    );
    attempts = [
      {
        id,
        invoiceId: first.id,
        enrollmentId: first.enrollmentId,
        amount,
        card,
      },
    ];
    return id;
  }

  const { id, repeated } = await once(context, storeAttempt, step);
  if (!repeated)
    await recordOutcomes(
      context,
      await sendAttempts(context, attempts),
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
  const { id, cardToken, shownAmount } = input;
  const { enrollmentId, checking } = await readInvoice(context, { id });
  assertCards(context);
  if (checking) await settleAttemptsOf(context, enrollmentId);
  const paymentId = await chargeCard(context, {
    ...oneInvoice(id),
    card: { cardToken },
    shownAmount,
  });
  await assertCharged(context, paymentId);
  return {
    invoice: await readInvoice(context, { id }),
    payment: await readReceipt(context, { id: paymentId }),
  };
}
