import type { DeclineReason } from '@hoopbell/domain';

export interface Decline {
  status: 'failed';
  reason: DeclineReason;
  providerRef?: string;
}

export type ChargeResult =
  { status: 'succeeded'; providerRef: string } | Decline;

/** A token fresh from the card sheet, or a card that `startAutopay` saved. */
export type CardSource = { cardToken: string } | { providerRef: string };

export interface Charge {
  /** The provider's order number. It comes twice only after a restore, and must then charge nothing. Answer as before or throw, and never with a new `failed`. */
  attemptId: string;
  /** In won. */
  amount: number;
  card: CardSource;
  /** Aborted when the server stops waiting. Nothing may be sent after that. */
  signal: AbortSignal;
}

/** A card provider. A call that throws has an unknown outcome; see docs/billing.md. */
export interface BillingService {
  payOnce(invoiceId: string, charge: Charge): Promise<ChargeResult>;

  /** Saves a card and charges nothing: the server keeps the schedule, and calls `payOnce`. */
  startAutopay(
    enrollmentId: string,
    card: { subscriptionId: string; cardToken: string },
  ): Promise<
    { status: 'succeeded'; providerRef: string; cardLabel?: string } | Decline
  >;

  /** Drops one saved card. Dropping it again is no error. */
  cancelAutopay(subscriptionId: string, providerRef: string): Promise<void>;

  /**
   * What became of an attempt. `unseen` is not a failure, as the charge may still be on its way.
   * Look it up by `attemptId` alone, since after a restore its invoice may have another id.
   */
  status(
    invoiceId: string,
    attemptId: string,
  ): Promise<ChargeResult | { status: 'processing' } | { status: 'unseen' }>;
}
