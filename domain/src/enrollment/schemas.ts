import * as z from 'zod';
import * as field from '../core/fields';

export const CLASS_TYPES = ['team', 'open', 'private'] as const;

export const classSchema = z.object({
  id: field.id,
  branchId: field.id,
  type: z.enum(CLASS_TYPES),
  title: z.string(),
  weekday: z.int(),
  startTime: field.time,
  durationMin: z.int(),
  gradeMin: z.int(),
  gradeMax: z.int(),
  gender: z.enum(['M', 'F', 'mixed']),
  district: z.string().nullable(),
  capacity: z.int(),
  monthlyFee: z.int(),
  active: z.boolean(),
  seatsLeft: z.int(),
});
export type Class = z.infer<typeof classSchema>;

export const enrollmentSchema = z.object({
  id: field.id,
  childId: field.id,
  classId: field.id,
  startMonth: field.month,
  endMonth: field.month.nullable(),
  status: z.enum(['pending', 'active', 'ended', 'cancelled']),
  createdAt: field.instant,
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

/** A class, with those of the caller's children who have a seat in it. */
export const offerSchema = classSchema.extend({
  enrolledChildIds: z.array(field.id),
});
export type Offer = z.infer<typeof offerSchema>;

/** An enrollment with its child and class, and how its tuition stands. */
export const enrollmentEntrySchema = enrollmentSchema.extend({
  parentId: field.id,
  childName: z.string(),
  classTitle: z.string(),
  branchName: z.string(),
  weekday: z.int(),
  startTime: field.time,
  monthlyFee: z.int(),
  /** Set once the branch has ended the enrollment or retired its class. */
  latestEndMonth: field.month.nullable(),
  lastDay: field.day.nullable(),
  lastPaidMonth: field.month.nullable(),
  oldestOwed: z.object({ id: field.id, month: field.month }).nullable(),
  autopay: z.boolean(),
});
export type EnrollmentEntry = z.infer<typeof enrollmentEntrySchema>;
