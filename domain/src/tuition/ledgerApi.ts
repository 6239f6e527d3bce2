import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { readWon } from '../management/typing';
import {
  billSchema,
  ledgerRowSchema,
  manualMethod,
  paymentSchema,
  receiptSchema,
  sharedFileSchema,
  takingsSchema,
} from './schemas';

const inMonth = byId.extend({ month: field.month.optional() });

const refundAmount = z
  .union([z.string(), z.number().transform(String)])
  .pipe(field.typed(text => readWon(text) || undefined, 'bad_refund'));

// An invoice is "open" while the family owes it or the branch owes a refund on it.
export const ledgerApi = {
  paymentStatus: endpoint({
    method: 'GET',
    path: '/branches/:id/payment-status',
    access: 'admin',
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
      otherMonths: z.array(
        z.object({ month: field.month, openCount: z.int() }),
      ),
    }),
    offline: true,
  }),
  paymentStatusCsv: endpoint({
    method: 'GET',
    path: '/branches/:id/payment-status/csv',
    access: 'admin',
    summary: "A month's invoices as a CSV file",
    input: inMonth,
    output: sharedFileSchema,
  }),
  classLedger: endpoint({
    method: 'GET',
    path: '/classes/:id/invoices',
    access: 'admin',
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
    access: 'admin',
    summary: 'An invoice with the money received for it',
    input: byId,
    output: ledgerRowSchema.extend({ payments: z.array(paymentSchema) }),
  }),
  recordPayment: endpoint({
    method: 'POST',
    path: '/invoices/:id/manual-payment',
    access: 'admin',
    summary:
      'Record a transfer or cash; a transfer for an invoice not owed becomes a refund owed, unless `onlyIfOwed`',
    input: byId.extend({
      method: manualMethod,
      onlyIfOwed: z.boolean().optional(),
    }),
    output: z.object({ invoice: billSchema, payment: paymentSchema }),
    idempotent: true,
  }),
  rejectClaim: endpoint({
    method: 'POST',
    path: '/invoices/:id/transfer-claim/reject',
    access: 'admin',
    summary: 'Say that a reported transfer has not arrived',
    input: byId,
    output: ledgerRowSchema,
  }),
  remind: endpoint({
    method: 'POST',
    path: '/invoices/:id/reminders',
    access: 'admin',
    summary: 'Remind the family of an invoice, once a day at most',
    input: byId,
    output: ledgerRowSchema,
  }),
  refund: endpoint({
    method: 'POST',
    path: '/payments/:id/refunds',
    access: 'admin',
    summary: 'Record a full or partial refund; no money is moved',
    input: byId.extend({ amount: refundAmount, reason: field.line(100) }),
    output: receiptSchema,
    idempotent: true,
  }),
};
