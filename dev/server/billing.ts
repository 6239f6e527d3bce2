import type { Db } from '@hoopbell/backend/db/connect';
import type {
  BillingService,
  CardSource,
  ChargeResult,
} from '@hoopbell/backend/ports/billing';
import type { DeclineReason } from '@hoopbell/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { cardLabel } from '../cards';

interface Charge {
  invoiceId: string;
  amount: number;
  status: ChargeResult['status'];
}

export interface LocalBilling extends BillingService {
  charges(): Promise<Charge[]>;
}

interface Entry {
  id: number;
  reason: DeclineReason | null;
}

function resultOf({ id, reason }: Entry): ChargeResult {
  const providerRef = `local_${id}`;
  return reason
    ? { status: 'failed', reason, providerRef }
    : { status: 'succeeded', providerRef };
}

/** A saved card's reference is its token, a colon and something unique. */
const readCard = (card: CardSource) =>
  'cardToken' in card
    ? { token: card.cardToken, saved: null }
    : { token: card.providerRef.split(':')[0], saved: card.providerRef };

/** Every charge that reaches it is kept, so that a double shows. A repeated order is kept as refused. */
export const localBilling = (db: Db): LocalBilling => ({
  async payOnce(invoiceId, { attemptId, amount, card, signal }) {
    signal.throwIfAborted();
    const { token, saved } = readCard(card);
    const { rows } = await sql<Entry>`
      insert into dev.charges (attempt_id, invoice_id, amount, card, reason)
      values (${attemptId}, ${invoiceId}, ${amount}, ${saved}, case
        when exists (select from dev.dropped_cards where card = ${saved}) then 'invalid_card'
        when ${token} = 'test_decline' or ${token} = 'test_decline_renewal'
          and exists (select from dev.charges where card = ${saved}) then 'insufficient_funds' end)
      on conflict do nothing returning id, reason`.execute(db);
    if (!rows[0]) {
      await sql`insert into dev.charges (invoice_id, amount, reason) values (${invoiceId}, ${amount}, 'refused')`.execute(
        db,
      );
      throw new Error('The order number is in use');
    }
    if (token === 'test_lost_reply') throw new Error('The reply was lost');
    return resultOf(rows[0]);
  },

  startAutopay: async (_enrollmentId, { cardToken }) =>
    cardToken === 'test_decline'
      ? { status: 'failed', reason: 'refused' }
      : {
          status: 'succeeded',
          providerRef: `${cardToken}:${randomUUID()}`,
          cardLabel: cardLabel(cardToken),
        },

  async cancelAutopay(_subscriptionId, providerRef) {
    await sql`insert into dev.dropped_cards values (${providerRef}) on conflict do nothing`.execute(
      db,
    );
  },

  async status(_invoiceId, attemptId) {
    const { rows } =
      await sql<Entry>`select id, reason from dev.charges where attempt_id = ${attemptId}`.execute(
        db,
      );
    return rows[0] ? resultOf(rows[0]) : { status: 'unseen' };
  },

  async charges() {
    const { rows } = await sql<Charge>`
      select invoice_id, amount, status from dev.charges order by id`.execute(
      db,
    );
    return rows;
  },
});
