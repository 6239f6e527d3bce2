import * as z from 'zod';
import { MARKS } from '../attendance/schemas';
import * as field from '../core/fields';
import { classSchema, enrollmentEntrySchema } from '../enrollment/schemas';
import { branchSchema, childSchema } from '../family/schemas';
import { billSchema } from '../tuition/schemas';

export const managedClassSchema = classSchema.extend({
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
});
export type Closure = z.infer<typeof closureSchema>;

export const branchDetailsSchema = branchSchema.extend({
  bankName: z.string().nullable(),
  bankAccount: z.string().nullable(),
  bankHolder: z.string().nullable(),
});
export type BranchDetails = z.infer<typeof branchDetailsSchema>;

export const FAMILY_GROUPS = ['enrolled', 'owing', 'former'] as const;
export type FamilyGroup = (typeof FAMILY_GROUPS)[number];

const guardian = z.object({
  id: field.id,
  name: z.string(),
  phone: z.string(),
});

export const familySummarySchema = guardian.extend({
  childNames: z.array(z.string()),
  owed: z.int(),
});
export type FamilySummary = z.infer<typeof familySummarySchema>;

const enrollmentRecordSchema = enrollmentEntrySchema.extend({
  present: z.int(),
  absent: z.int(),
  excused: z.int(),
  /** The latest marks, oldest first. */
  recent: z.array(z.object({ date: field.day, status: z.enum(MARKS) })),
});
export type EnrollmentRecord = z.infer<typeof enrollmentRecordSchema>;

/** A family as one branch knows it: nothing of its dealings with another. */
export const familyRecordSchema = guardian.extend({
  children: z.array(
    childSchema
      .pick({ id: true, name: true, school: true, grade: true })
      .extend({ enrollments: z.array(enrollmentRecordSchema) }),
  ),
  owed: z.array(billSchema),
});
export type FamilyRecord = z.infer<typeof familyRecordSchema>;
