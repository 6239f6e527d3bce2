import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { someWon, wonOrNothing } from './amounts';
import {
  deskReason,
  ledgerRowSchema,
  manualMethod,
  paymentSchema,
  receiptSchema,
  shownAmount,
} from './schemas';

const ofFamily = byId.extend({ familyId: field.id });

/** A family's money at one branch. */
const familyBooksSchema = z.object({
  /** Of a deleted account, the children's names and the number are given while money is open here. */
  name: z.string(),
  phone: z.string().nullable(),
  accountDeleted: z.boolean(),
  credit: z.int(),
  /** It has a seat here, whose invoices would use the credit. */
  enrolled: z.boolean(),
  /** What is owed or reported, oldest first. */
  open: z.array(ledgerRowSchema),
  /** The latest of the others, and the latest payments. */
  settled: z.array(ledgerRowSchema),
  payments: z.array(paymentSchema),
});

export const creditApi = {
  credits: endpoint({
    method: 'GET',
    path: '/branches/:id/credits',
    action: 'money.record',
    summary:
      'The families that have credit at a branch, those with no seat left first',
    input: byId,
    output: listOf(
      z.object({
        familyId: field.id,
        childNames: z.array(z.string()),
        accountDeleted: z.boolean(),
        enrolled: z.boolean(),
        amount: z.int(),
      }),
    ),
  }),
  familyBooks: endpoint({
    method: 'GET',
    path: '/branches/:id/books/:familyId',
    action: 'money.record',
    summary: "A family's credit, invoices and payments at a branch",
    input: ofFamily,
    output: familyBooksSchema,
  }),
  recordFamilyPayment: endpoint({
    method: 'POST',
    path: '/branches/:id/books/:familyId/payments',
    action: 'money.record',
    summary:
      "Record one sum over a family's invoices, oldest first; the rest becomes credit. `shownAmount` is what it owed",
    input: ofFamily
      .extend({
        method: manualMethod,
        amount: someWon,
        paidOn: field.typedDay.optional(),
        shownAmount,
      })
      .strict(),
    output: z.object({ payment: receiptSchema }),
  }),
  refundCredit: endpoint({
    method: 'POST',
    path: '/branches/:id/books/:familyId/refunds',
    action: 'money.record',
    summary:
      "Record that some of a family's credit was returned. `shownAmount` is the credit",
    input: ofFamily
      .extend({ amount: someWon, ...deskReason.shape, shownAmount })
      .strict(),
    output: familyBooksSchema,
  }),
  returnRefund: endpoint({
    method: 'POST',
    path: '/invoices/:id/refunds',
    action: 'money.record',
    summary:
      'Record that the refund owed on an invoice was returned, whatever had paid it',
    input: byId.extend({ ...deskReason.shape, shownAmount }).strict(),
    output: ledgerRowSchema,
  }),
  convertRefund: endpoint({
    method: 'POST',
    path: '/invoices/:id/conversions',
    action: 'money.record',
    summary: "Keep the refund owed on an invoice as the family's credit",
    input: byId.extend({ shownAmount }).strict(),
    output: ledgerRowSchema,
  }),
  setRefundDue: endpoint({
    method: 'PUT',
    path: '/invoices/:id/refund-due',
    action: 'money.record',
    summary:
      'Change the refund owed on an invoice, from 0 up to all that it holds',
    input: byId
      .extend({ amount: wonOrNothing, ...deskReason.shape, shownAmount })
      .strict(),
    output: ledgerRowSchema,
  }),
};
