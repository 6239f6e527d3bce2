import * as z from 'zod';
import * as field from '../core/fields';
import { OWED } from './rules';

export const invoiceSchema = z.object({
  id: field.id,
  enrollmentId: field.id,
  month: field.month,
  amount: z.int(),
  status: z.enum([...OWED, 'paid', 'refunded', 'void']),
  paidAt: field.instant.nullable(),
  paymentId: field.id.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

const named = {
  childName: z.string(),
  classTitle: z.string(),
  branchName: z.string(),
};

/** An invoice with what a parent needs in order to recognise it. */
export const billSchema = invoiceSchema.extend({
  ...named,
  seatHeldUntil: field.instant.nullable(),
  /** A card attempt has no known outcome yet. */
  checking: z.boolean(),
  /** The parent says that a transfer is on its way. */
  claimOpen: z.boolean(),
  claimedAt: field.instant.nullable(),
});
export type Bill = z.infer<typeof billSchema>;

/** `not_sent` is our own finding, that an attempt never reached the provider. */
const declineReason = z.enum([
  'refused',
  'insufficient_funds',
  'expired_card',
  'invalid_card',
  'not_sent',
]);
export type DeclineReason = z.infer<typeof declineReason>;

/** A bill with the ways to pay it. */
export const payableSchema = billSchema.extend({
  bank: z
    .object({ name: z.string(), account: z.string(), holder: z.string() })
    .nullable(),
  branchPhone: z.string().nullable(),
  autopayOffered: z.boolean(),
  /** Why the latest attempt failed, if it did. */
  declineReason: declineReason.nullable(),
});
export type Payable = z.infer<typeof payableSchema>;

export const manualMethod = z.enum(['bank_transfer', 'cash']);

export const paymentSchema = z.object({
  ...named,
  id: field.id,
  number: z.int(),
  parentId: field.id,
  invoiceId: field.id,
  month: field.month,
  amount: z.int(),
  refunded: z.int(),
  /** It came for an invoice that was already paid or void, so it is owed back. */
  surplus: z.boolean(),
  method: z.enum(['card_once', 'autopay', ...manualMethod.options]),
  providerRef: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  createdAt: field.instant,
});
export type Payment = z.infer<typeof paymentSchema>;

export const receiptSchema = paymentSchema.extend({
  branchId: field.id,
  branchAddress: z.string().nullable(),
  branchPhone: z.string().nullable(),
  recordedBy: z.string().nullable(),
  refunds: z.array(
    z.object({
      id: field.id,
      amount: z.int(),
      reason: z.string(),
      recordedBy: z.string(),
      createdAt: field.instant,
    }),
  ),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionSchema = z.object({
  ...named,
  id: field.id,
  enrollmentId: field.id,
  status: z.enum(['active', 'past_due', 'cancelled']),
  nextChargeDate: field.day,
  failureCount: z.int(),
  /** The most that is charged for one month. */
  agreedAmount: z.int(),
  monthlyFee: z.int(),
  cardLabel: z.string().nullable(),
  /** What is owed within the agreed amount. */
  overdue: z.int(),
  /** What is owed above it, and would be charged on agreeing to the fee. */
  awaitingConsent: z.int(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** What starting auto-pay would charge. */
export const autopayQuoteSchema = z.object({
  ...named,
  months: z.array(invoiceSchema.pick({ month: true, amount: true })),
  total: z.int(),
  monthlyFee: z.int(),
  nextChargeDate: field.day,
  endMonth: field.month.nullable(),
  /** Why it cannot start now. */
  bar: z
    .enum([
      'cards_unavailable',
      'autopay_running',
      'no_months_left',
      'payment_checking',
      'transfer_claimed',
    ])
    .nullable(),
});
export type AutopayQuote = z.infer<typeof autopayQuoteSchema>;

/** A bill as the branch sees it. */
export const ledgerRowSchema = billSchema.extend({
  classId: field.id,
  parentId: field.id,
  parentName: z.string(),
  parentPhone: z.string().nullable(),
  remindedOn: field.day.nullable(),
  refundOwed: z.int(),
});
export type LedgerRow = z.infer<typeof ledgerRowSchema>;

/** `billed` is the sum of the other three. */
export const takingsSchema = z.object({
  billed: z.int(),
  collected: z.int(),
  refunded: z.int(),
  owed: z.int(),
});
export type Takings = z.infer<typeof takingsSchema>;

export const sharedFileSchema = z.object({
  name: z.string(),
  type: z.string(),
  base64: z.string(),
});
