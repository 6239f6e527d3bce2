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
