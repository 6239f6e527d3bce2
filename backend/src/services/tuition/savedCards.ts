import { Problem } from '@hoopbell/domain';
import type { Context, RequestContext } from '../../context';
import type { Db } from '../../db/connect';
import { askProvider, assertCards, declined, inWaves } from './provider';

/** A subscription's id with the provider's reference to its card. */
interface SavedCard {
  id: string;
  providerRef: string;
}

export async function saveCard(
  context: RequestContext,
  subscription: { id: string; enrollmentId: string },
  cardToken: string,
) {
  assertCards(context);
  const saved = await askProvider(context, billing =>
    billing.startAutopay(subscription.enrollmentId, {
      subscriptionId: subscription.id,
      cardToken,
    }),
  );
  if (!saved) throw new Problem('card_not_saved');
  if (saved.status === 'failed') throw declined(context, saved.reason);
  return { providerRef: saved.providerRef, cardLabel: saved.cardLabel ?? null };
}

/** Whether the provider confirmed that it has dropped the card. */
export const dropCard = (context: Context, { id, providerRef }: SavedCard) =>
  askProvider(context, billing =>
    billing.cancelAutopay(id, providerRef).then(() => true),
  );

/** Leaves a card for the sweep to drop, which keeps asking until the provider answers. */
export async function discardCard(trx: Db, { id, providerRef }: SavedCard) {
  await trx
    .insertInto('discardedCards')
    .values({ subscriptionId: id, providerRef })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function dropDiscardedCards(
  context: Context,
  stopping?: AbortSignal,
) {
  const cards = await context.db
    .selectFrom('discardedCards')
    .select(['subscriptionId as id', 'providerRef'])
    .execute();
  await inWaves(cards, stopping, wave =>
    Promise.all(
      wave.map(async card => {
        if (!(await dropCard(context, card))) return;
        await context.db
          .deleteFrom('discardedCards')
          .where('subscriptionId', '=', card.id)
          .where('providerRef', '=', card.providerRef)
          .execute();
      }),
    ),
  );
}
