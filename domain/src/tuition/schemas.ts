import * as z from 'zod';
import * as field from '../core/fields';
import { invoiceLineSchema } from './lines';
import { OWED } from './rules';

export const invoiceSchema = z.object({
  id: field.id,
  enrollmentId: field.id,
  month: field.month,
  amount: z.int(),
  /** They add up to `amount`. */
  lines: z.array(invoiceLineSchema),
  /** What is left to pay. */
  balance: z.int(),
  status: z.enum([...OWED, 'paid', 'refunded', 'void']),
  paidAt: field.instant.nullable(),
  /** The payment that completed it. One that credit paid, or that came to nothing, has none. */
  paymentId: field.id.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

const named = {
  childName: z.string(),
  classTitle: z.string(),
  branchName: z.string(),
};

/** An invoice with what a parent needs in order to recognise it. */
export const invoiceEntrySchema = invoiceSchema.extend({
  ...named,
  branchPhone: z.string().nullable(),
  familyId: field.id,
  branchId: field.id,
  /** Set while it is owed, at a branch that has a due day. */
  dueOn: field.day.nullable(),
  seatHeldUntil: field.instant.nullable(),
  /** A card attempt has no known outcome yet. */
  checking: z.boolean(),
  /** The parent says that a transfer is on its way. */
  claimOpen: z.boolean(),
  claimedAt: field.instant.nullable(),
  /** When staff last found no money for a reported transfer. */
  rejectedAt: field.instant.nullable(),
  /** The end of the days that the first rejection left. Once it is set, a report holds nothing. */
  graceUntil: field.instant.nullable(),
});
export type InvoiceEntry = z.infer<typeof invoiceEntrySchema>;

/** `not_sent` is our own finding, that an attempt never reached the provider. */
const declineReason = z.enum([
  'refused',
  'insufficient_funds',
  'expired_card',
  'invalid_card',
  'not_sent',
]);
export type DeclineReason = z.infer<typeof declineReason>;

/** An invoice with the ways to pay it. */
export const payableSchema = invoiceEntrySchema.extend({
  bank: z
    .object({ name: z.string(), account: z.string(), holder: z.string() })
    .nullable(),
  /** What to put as the sender of a transfer, so that the branch knows whose it is. */
  senderName: z.string(),
  creditUsed: z.int(),
  /** The latest month that gave the family credit. */
  creditFrom: field.month.nullable(),
  /** Each invoice that its open report is for, with its part of the sum reported. */
  reported: z.array(
    invoiceEntrySchema.pick({
      id: true,
      childName: true,
      classTitle: true,
      month: true,
      amount: true,
      balance: true,
    }),
  ),
  /** Auto-pay would pay it. */
  autopay: z.boolean(),
  autopayOffered: z.boolean(),
  /** Why the latest attempt failed, if it did. */
  declineReason: declineReason.nullable(),
});
export type Payable = z.infer<typeof payableSchema>;

/** What joining a class for a month would bill a child. */
export const firstMonthSchema = z.object({
  childId: field.id,
  ...payableSchema.pick({ month: true, lines: true, creditUsed: true }).shape,
  /** What then confirms the seat. */
  toPay: z.int(),
});
export type FirstMonth = z.infer<typeof firstMonthSchema>;

export const manualMethod = z.enum([
  'bank_transfer',
  'cash',
  'card_terminal',
  'voucher',
]);
export type ManualMethod = z.infer<typeof manualMethod>;

/** The amount that the screen showed. If it is sent and no longer true, the call is refused. */
export const shownAmount = z.int().optional();

export const deskReason = z.object({ reason: field.line(100) });

/** Why staff recorded something, who did and when. */
const signedSchema = z.object({
  reason: z.string(),
  recordedBy: z.string(),
  createdAt: field.instant,
});
export type Correction = z.infer<typeof signedSchema>;

/** A refund, an adjustment or a write-off. One that is undone counts for nothing. */
export const deskRecordSchema = signedSchema.extend({
  id: field.id,
  amount: z.int(),
  undone: signedSchema.nullable(),
});
export type DeskRecord = z.infer<typeof deskRecordSchema>;

/**
 * What undoing a payment does. The invoice is `owed` again, and with `seat_pending` the seat is
 * too; or a second payment pays it; or it is `void`, since the child never had that month.
 * An extra transfer only takes its refund, or its credit, with it.
 */
export const undoEffect = z.enum([
  'owed',
  'seat_pending',
  'paid_by_other',
  'void',
  'refund_dropped',
  'credit_dropped',
]);
export type UndoEffect = z.infer<typeof undoEffect>;

/** What undoing a record does to the family's books. */
export const knockOnSchema = z.object({
  /** The invoices that then owe more, each with how much. */
  owedAgain: z.array(
    invoiceEntrySchema.pick({
      id: true,
      childName: true,
      classTitle: true,
      month: true,
      amount: true,
    }),
  ),
  creditChange: z.int(),
});
export type KnockOn = z.infer<typeof knockOnSchema>;

export const paymentSchema = z.object({
  ...named,
  id: field.id,
  number: z.int(),
  /** Who paid. Null if the desk took it from a family with no guardian yet. */
  parentId: field.id.nullable(),
  invoiceId: field.id,
  month: field.month,
  /** The family's children, if it came before their first billed month. It is then for no one class or month. */
  paidAheadFor: z.string().nullable().default(null),
  amount: z.int(),
  refunded: z.int(),
  /** It came for an invoice that was already paid or void, so it is owed back. */
  surplus: z.boolean(),
  method: z.enum(['card_once', 'autopay', ...manualMethod.options]),
  providerRef: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  createdAt: field.instant,
  /** The day that the money came, which may be before it was recorded. */
  paidOn: field.day,
  /** How much of it the branch still has to return. */
  refundOwed: z.int(),
  /** It was recorded by mistake. No money came, so its status is `failed`. */
  undone: signedSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const receiptSchema = paymentSchema.extend({
  branchId: field.id,
  businessName: z.string().nullable(),
  registrationNumber: z.string().nullable(),
  representative: z.string().nullable(),
  branchAddress: z.string().nullable(),
  branchPhone: z.string().nullable(),
  recordedBy: z.string().nullable(),
  /** Its invoice, as that stands now. */
  ...payableSchema.pick({ lines: true, creditUsed: true, balance: true }).shape,
  /** What was paid too much on that invoice, and became credit. */
  credited: z.int(),
  /** Every part of the sum, if it paid several invoices. */
  together: z.array(
    paymentSchema.pick({
      id: true,
      childName: true,
      classTitle: true,
      month: true,
      amount: true,
    }),
  ),
  /** The most that can be refunded on it now, and how much of that is credit not yet spent. */
  refundable: z.int(),
  creditLeft: z.int(),
  refunds: z.array(deskRecordSchema),
  /** Kept apart, so that `refunds` adds up to `refunded`. */
  undoneRefunds: z.array(deskRecordSchema),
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
  /** With the enrollment's monthly discounts and extras. */
  monthlyFee: z.int(),
  /** What comes off that in the next month to be billed, as things stand. */
  siblingDiscount: z.int().default(0),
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
  ...subscriptionSchema.pick({ monthlyFee: true, siblingDiscount: true }).shape,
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

/** An invoice as the branch sees it. */
export const ledgerRowSchema = invoiceEntrySchema.extend({
  classId: field.id,
  parentId: field.id.nullable(),
  parentName: z.string(),
  parentPhone: z.string().nullable(),
  /** Tells the child from another of that name in the class. */
  namesakeHint: z.string().nullable().default(null),
  ...payableSchema.pick({ autopay: true, reported: true }).shape,
  remindedOn: field.day.nullable(),
  refundOwed: z.int(),
  /** The last day to return it, if it is for a month that the child left. */
  refundDueOn: field.day.nullable(),
  refunded: z.int(),
  writtenOff: z.int(),
  /** The child's name and the number are then kept only while something is owed. */
  accountDeleted: z.boolean(),
});
export type LedgerRow = z.infer<typeof ledgerRowSchema>;

/** `billed` is `collected + refunded + owed`. The bank sees `received` come in and `returned` go out. */
export const takingsSchema = z.object({
  billed: z.int(),
  collected: z.int(),
  refunded: z.int(),
  owed: z.int(),
  received: z.int(),
  returned: z.int(),
  refundOwed: z.int(),
  writtenOff: z.int(),
});
export type Takings = z.infer<typeof takingsSchema>;

export const sharedFileSchema = z.object({
  name: z.string(),
  type: z.string(),
  base64: z.string(),
});
