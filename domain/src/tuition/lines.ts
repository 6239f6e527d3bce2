import * as z from 'zod';
import * as field from '../core/fields';

/** The lines that are added to an invoice after it is issued. All but an `extra` change its tuition. */
export const adjustmentKind = z.enum([
  'adjustment',
  'extra',
  'write_off',
  'cancelled_lesson',
  'leave',
  'leaving',
]);
export type AdjustmentKind = z.infer<typeof adjustmentKind>;

export const invoiceLineSchema = z.object({
  kind: z.enum([
    'fee',
    'proration',
    'sibling',
    'standing',
    'already_paid',
    'already_owed',
    ...adjustmentKind.options,
  ]),
  /** In won. A line that lowers the price is negative. */
  amount: z.int(),
  reason: z.string().optional(),
  /** Of a prorated month. */
  sessions: z.object({ left: z.int(), all: z.int() }).optional(),
  /** Of a sibling discount. It is `late` if the sibling joined after the invoice was issued. */
  sibling: z
    .object({ percent: z.int(), late: z.boolean().optional() })
    .optional(),
  /** Of a cancelled lesson. */
  date: field.day.optional(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
