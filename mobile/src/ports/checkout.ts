/** A provider's card sheet. It is open while mounted, and card numbers never leave it. */
export interface CardCheckoutProps {
  /** What will be charged now, in won; 0 when a card is only being saved. */
  amount: number;
  onToken(cardToken: string): void;
  onCancel(): void;
}
