export type ChargeResult =
  | { status: 'succeeded'; providerRef: string }
  | { status: 'failed'; providerRef: string | null };

/** A card provider. A call that throws has an unknown outcome, which `status` settles. */
export interface BillingService {
  payOnce(
    invoiceId: string,
    charge: { attemptId: string; amount: number; cardToken: string },
  ): Promise<ChargeResult>;
  /** The outcome of an attempt. One that never reached the provider has failed. */
  status(invoiceId: string, attemptId: string): Promise<ChargeResult>;
}
