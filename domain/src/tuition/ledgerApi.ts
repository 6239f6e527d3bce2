import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { someWon } from './amounts';
import { adjustmentKind } from './lines';
import { refundLineSchema } from './refundRules';
import {
  deskReason,
  deskRecordSchema,
  ledgerRowSchema,
  manualMethod,
  payableSchema,
  paymentSchema,
  receiptSchema,
  sharedFileSchema,
  shownAmount,
  takingsSchema,
} from './schemas';

const inMonth = byId.extend({ month: field.month.optional() });

// An invoice is "open" while the family owes it, or the branch owes a refund or an answer to a report.
export const ledgerApi = {
  paymentStatus: endpoint({
    method: 'GET',
    path: '/branches/:id/payment-status',
    action: 'tuition.see',
    summary:
      "A month's takings by class, with the first open invoices of each; this month by default",
    input: inMonth,
    output: z.object({
      classes: z.array(
        takingsSchema.extend({
          id: field.id,
          title: z.string(),
          weekday: z.int(),
          startTime: field.time,
          openCount: z.int(),
          open: z.array(ledgerRowSchema),
        }),
      ),
      /** Of any month, the reports and refunds that wait for the branch. */
      waiting: z.array(ledgerRowSchema),
      /** How many families Remind all would reach. */
      toRemind: z.int(),
      /** The credit that its families have. */
      credit: z.int(),
      otherMonths: z.array(
        z.object({ month: field.month, openCount: z.int() }),
      ),
    }),
    offline: true,
  }),
  paymentStatusCsv: endpoint({
    method: 'GET',
    path: '/branches/:id/payment-status/csv',
    action: 'money.record',
    summary: "A month's invoices as a CSV file",
    input: inMonth,
    output: sharedFileSchema,
  }),
  searchLedger: endpoint({
    method: 'GET',
    path: '/branches/:id/invoices',
    action: 'tuition.see',
    summary:
      "A month's invoices and the open ones of any, found by child, parent, class or number",
    input: inMonth.extend({
      q: field.paragraph(60).default(''),
      cursor: field.id.optional(),
    }),
    output: listOf(ledgerRowSchema),
  }),
  classLedger: endpoint({
    method: 'GET',
    path: '/classes/:id/invoices',
    action: 'tuition.see',
    summary: "A class's invoices of one month, by child; all, or the open ones",
    input: inMonth.extend({
      status: z.literal('open').optional(),
      cursor: field.id.optional(),
    }),
    output: listOf(ledgerRowSchema),
  }),
  invoiceLedger: endpoint({
    method: 'GET',
    path: '/invoices/:id/ledger',
    action: 'tuition.see',
    summary: 'An invoice with the money received for it',
    input: byId,
    output: ledgerRowSchema.extend({
      creditUsed: payableSchema.shape.creditUsed,
      /** What was paid too much on it, and became credit. */
      credited: z.int(),
      /** The most that can be made a refund owed. */
      held: z.int(),
      /** The family's credit at the branch. */
      credit: z.int(),
      /** The most that auto-pay may charge, if it is on. */
      agreedAmount: z.int().nullable(),
      /** The family's children, if it only holds what was paid before their first billed month. */
      paidAheadFor: paymentSchema.shape.paidAheadFor,
      adjustments: z.array(
        deskRecordSchema.extend({
          kind: adjustmentKind,
          date: field.day.nullable(),
        }),
      ),
      /** How the branch's rule worked out the refund, if the child left during this month. */
      refundLines: z.array(refundLineSchema).nullable(),
      /** Refunds owed that were kept as credit. */
      conversions: z.array(deskRecordSchema),
      payments: z.array(paymentSchema),
      undonePayments: z.array(paymentSchema),
      writeOffs: z.array(deskRecordSchema),
    }),
  }),
  recordPayment: endpoint({
    method: 'POST',
    path: '/invoices/:id/manual-payment',
    action: 'money.record',
    summary:
      'Record money that came, by default the balance today; too much becomes credit. With no `amount`, a transfer for an invoice not owed is a refund owed, unless `onlyIfOwed`',
    input: byId
      .extend({
        method: manualMethod.default('bank_transfer'),
        /** A transfer also goes to the invoices that were reported together with this one. */
        amount: someWon.optional(),
        paidOn: field.typedDay.optional(),
        onlyIfOwed: z.boolean().optional(),
        /** Keeps two administrators from both confirming one report on an invoice that is not owed. */
        onlyIfReported: z.boolean().optional(),
        shownAmount,
      })
      .strict(),
    output: z.object({ invoice: ledgerRowSchema, payment: receiptSchema }),
  }),
  rejectClaim: endpoint({
    method: 'POST',
    path: '/invoices/:id/transfer-claim/reject',
    action: 'money.record',
    summary:
      'Say that a reported transfer has not arrived; 409 if the report is no longer the one made at `claimedAt`',
    input: byId.extend({ claimedAt: field.instant.optional() }),
    output: ledgerRowSchema,
  }),
  remind: endpoint({
    method: 'POST',
    path: '/invoices/:id/reminders',
    action: 'money.record',
    summary: 'Remind the family of an invoice, once a day at most',
    input: byId,
    output: ledgerRowSchema,
  }),
  refund: endpoint({
    method: 'POST',
    path: '/payments/:id/refunds',
    action: 'money.record',
    summary: 'Record a full or partial refund; no money is moved',
    input: byId
      .extend({
        amount: someWon,
        ...deskReason.shape,
        shownRefundable: shownAmount,
      })
      .strict(),
    output: receiptSchema,
  }),
};
