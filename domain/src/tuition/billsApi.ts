import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { payableSchema, receiptSchema, shownAmount } from './schemas';

const ofBill = byId.extend({ branchId: field.id });

// A bill is all that one family owes one branch.
export const billsApi = {
  bill: endpoint({
    method: 'GET',
    path: '/families/:id/bills/:branchId',
    action: 'tuition.pay',
    summary:
      'The invoices that a family owes a branch, oldest first, with the ways to pay them',
    input: ofBill,
    output: listOf(payableSchema),
    offline: true,
  }),
  payAll: endpoint({
    method: 'POST',
    path: '/families/:id/bills/:branchId/pay',
    action: 'tuition.pay',
    summary:
      'Pay by one card charge all those for which no payment is awaited; 402 on a decline',
    input: ofBill.extend({ cardToken: field.line(500), shownAmount }).strict(),
    output: z.object({ payment: receiptSchema }),
  }),
  claimAll: endpoint({
    method: 'PUT',
    path: '/families/:id/bills/:branchId/transfer-claim',
    action: 'tuition.pay',
    summary:
      'Report one bank transfer for all those for which no payment is awaited',
    input: ofBill.extend({ shownAmount }).strict(),
    output: listOf(payableSchema),
  }),
  remindAll: endpoint({
    method: 'POST',
    path: '/branches/:id/reminders',
    action: 'money.record',
    summary:
      'Remind each family that owes, once a day at most, except of what is reported or on auto-pay',
    input: byId.strict(),
    output: z.object({ families: z.int() }),
  }),
};
