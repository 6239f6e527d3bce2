import * as z from 'zod';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';

/** Changes whenever the record does. An edit that sends it is refused if a colleague has saved since. */
const revision = z.string();

export const managedClassSchema = classSchema.extend({
  revision,
  /** The last day of a retired class. */
  meetsUntil: field.day.nullable(),
  /** The month of each paid invoice of its pupils, from this month on. */
  paidMonths: z.array(field.month),
});
export type ManagedClass = z.infer<typeof managedClassSchema>;

export const closureSchema = z.object({
  id: field.id,
  branchId: field.id,
  firstDay: field.day,
  lastDay: field.day,
  reason: z.string(),
  /** Families are credited the share of each lesson that it cancels. */
  credited: z.boolean(),
});
export type Closure = z.infer<typeof closureSchema>;
