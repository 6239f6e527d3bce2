import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { autopayApi } from './autopayApi';
import { ledgerApi } from './ledgerApi';
import {
  billSchema,
  payableSchema,
  paymentSchema,
  receiptSchema,
  sharedFileSchema,
} from './schemas';

const paged = z.object({ cursor: field.id.optional() });

export const tuitionApi = {
  bills: endpoint({
    method: 'GET',
    path: '/invoices',
    access: 'user',
    summary: "The caller's invoices, latest month first; all, or those owed",
    input: paged.extend({ status: z.literal('owed').optional() }),
    output: listOf(billSchema),
    offline: true,
  }),
  bill: endpoint({
    method: 'GET',
    path: '/invoices/:id',
    access: 'user',
    summary: "One of the caller's invoices, with the ways to pay it",
    input: byId,
    output: payableSchema,
    offline: true,
  }),
  pay: endpoint({
    method: 'POST',
    path: '/invoices/:id/pay',
    access: 'user',
    summary:
      'Pay an invoice once by card; 402 on a decline, 409 while the outcome is unknown',
    input: byId.extend({ cardToken: field.line(500) }),
    output: z.object({ invoice: billSchema, payment: paymentSchema }),
    idempotent: true,
  }),
  checkPayment: endpoint({
    method: 'POST',
    path: '/enrollments/:id/payment-check',
    access: 'user',
    summary: "Ask the provider about an enrollment's unresolved card attempts",
    input: byId,
    output: noOutput,
  }),
  claimTransfer: endpoint({
    method: 'PUT',
    path: '/invoices/:id/transfer-claim',
    access: 'user',
    summary:
      'Report a bank transfer, which holds the seat and pauses card retries',
    input: byId,
    output: payableSchema,
  }),
  withdrawClaim: endpoint({
    method: 'DELETE',
    path: '/invoices/:id/transfer-claim',
    access: 'user',
    summary: 'Take back the report of a transfer that was not sent',
    input: byId,
    output: payableSchema,
  }),
  payments: endpoint({
    method: 'GET',
    path: '/payments',
    access: 'user',
    summary: "The caller's payments and attempts, newest first",
    input: paged.extend({ status: paymentSchema.shape.status.optional() }),
    output: listOf(paymentSchema),
    offline: true,
  }),
  receipt: endpoint({
    method: 'GET',
    path: '/payments/:id',
    access: 'user',
    summary: "A receipt, for its payer or the branch's administrators",
    input: byId,
    output: receiptSchema,
    offline: true,
  }),
  receiptPdf: endpoint({
    method: 'GET',
    path: '/payments/:id/pdf',
    access: 'user',
    summary: 'A receipt as a PDF file',
    input: byId,
    output: sharedFileSchema,
  }),
  ...autopayApi,
  ...ledgerApi,
};
