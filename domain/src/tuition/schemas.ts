import * as z from 'zod';
import * as field from '../core/fields';

/** The statuses in which an invoice still has to be paid. */
export const OWED = ['unpaid', 'failed'] as const;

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

export const isOwed = ({ status }: Pick<Invoice, 'status'>) =>
  OWED.some(owed => owed === status);

const named = {
  childName: z.string(),
  classTitle: z.string(),
  branchName: z.string(),
};

/** An invoice with what a parent needs in order to recognise it. */
export const billSchema = invoiceSchema.extend({
  ...named,
  seatHeldUntil: field.instant.nullable(),
});
export type Bill = z.infer<typeof billSchema>;

export const paymentSchema = z.object({
  id: field.id,
  parentId: field.id,
  invoiceId: field.id,
  amount: z.int(),
  method: z.enum(['card_once', 'autopay', 'bank_transfer', 'cash']),
  providerRef: z.string().nullable(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  createdAt: field.instant,
});
export type Payment = z.infer<typeof paymentSchema>;

export const receiptSchema = paymentSchema.extend({
  ...named,
  number: z.int(),
  month: field.month,
});
export type Receipt = z.infer<typeof receiptSchema>;
