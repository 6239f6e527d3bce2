import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { autopayApi } from './autopayApi';
import { billsApi } from './billsApi';
import { correctionsApi } from './correctionsApi';
import { creditApi } from './creditApi';
import { ledgerApi } from './ledgerApi';
import { paperworkApi } from './paperworkApi';
import { pricingApi } from './pricingApi';
import {
  invoiceEntrySchema,
  payableSchema,
  paymentSchema,
  receiptSchema,
  sharedFileSchema,
  shownAmount,
} from './schemas';

const paged = z.object({ cursor: field.id.optional() });

export const tuitionApi = {
  invoices: endpoint({
    method: 'GET',
    path: '/invoices',
    action: 'tuition.pay',
    summary:
      "The caller's invoices, latest month first (all, or those owed), and on the first page any credit",
    input: paged.extend({ status: z.literal('owed').optional() }),
    output: listOf(invoiceEntrySchema).extend({
      /** What the caller's families have in hand, branch by branch. Only the first page has it. */
      credits: z
        .array(
          z.object({
            familyId: field.id,
            branchId: field.id,
            branchName: z.string(),
            amount: z.int(),
          }),
        )
        .optional(),
    }),
    offline: true,
  }),
  invoice: endpoint({
    method: 'GET',
    path: '/invoices/:id',
    action: 'tuition.pay',
    summary: "One of the caller's invoices, with the ways to pay it",
    input: byId,
    output: payableSchema,
    offline: true,
  }),
  pay: endpoint({
    method: 'POST',
    path: '/invoices/:id/pay',
    action: 'tuition.pay',
    summary:
      'Pay what is left of an invoice by card; 402 on a decline, 409 while the outcome is unknown',
    input: byId.extend({ cardToken: field.line(500), shownAmount }).strict(),
    output: z.object({ invoice: payableSchema, payment: receiptSchema }),
  }),
  checkPayment: endpoint({
    method: 'POST',
    path: '/enrollments/:id/payment-check',
    action: 'tuition.pay',
    summary: "Ask the provider about an enrollment's unresolved card attempts",
    input: byId,
    output: noOutput,
  }),
  claimTransfer: endpoint({
    method: 'PUT',
    path: '/invoices/:id/transfer-claim',
    action: 'tuition.pay',
    summary:
      'Report a bank transfer, which holds the seat and pauses auto-pay unless one was rejected before',
    input: byId,
    output: payableSchema,
  }),
  withdrawClaim: endpoint({
    method: 'DELETE',
    path: '/invoices/:id/transfer-claim',
    action: 'tuition.pay',
    summary: 'Take back the report of a transfer that was not sent',
    input: byId,
    output: payableSchema,
  }),
  payments: endpoint({
    method: 'GET',
    path: '/payments',
    action: 'tuition.pay',
    summary:
      "The caller's payments and attempts, newest first; `receipted` gives those that succeeded or were undone",
    input: paged.extend({
      status: z
        .enum([...paymentSchema.shape.status.options, 'receipted'])
        .optional(),
    }),
    output: listOf(paymentSchema),
    offline: true,
  }),
  receipt: endpoint({
    method: 'GET',
    path: '/payments/:id',
    action: 'receipt.read',
    summary: "A receipt, for its payer or the branch's administrators",
    input: byId,
    output: receiptSchema,
    offline: true,
  }),
  receiptPdf: endpoint({
    method: 'GET',
    path: '/payments/:id/pdf',
    action: 'receipt.read',
    summary: 'A receipt as a PDF file',
    input: byId,
    output: sharedFileSchema,
  }),
  ...autopayApi,
  ...billsApi,
  ...ledgerApi,
  ...creditApi,
  ...pricingApi,
  ...correctionsApi,
  ...paperworkApi,
};
