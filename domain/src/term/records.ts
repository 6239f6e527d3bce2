import { z } from 'zod';
import * as field from '../core/fields';

export const leaveSchema = z.object({
  id: field.id,
  firstMonth: field.month,
  lastMonth: field.month,
});
export type Leave = z.infer<typeof leaveSchema>;

/** A family's wish for either a `move` or a `leave`. */
export const changeRequestSchema = z.object({
  id: field.id,
  move: z
    .object({ classId: field.id, classTitle: z.string(), firstDay: field.day })
    .nullable(),
  leave: leaveSchema.omit({ id: true }).nullable(),
  note: z.string(),
  /** Null while it waits. */
  declineReason: z.string().nullable(),
});
export type ChangeRequest = z.infer<typeof changeRequestSchema>;

/** The enrollment at the other end of a change of class. */
const moveSchema = z.object({
  enrollmentId: field.id,
  classTitle: z.string(),
  /** The child's first day in the new class. */
  firstDay: field.day,
  /** The child still has both seats. */
  planned: z.boolean(),
  /** That other enrollment is on auto-pay. */
  autopay: z.boolean(),
});

/** What an enrollment shows of the changes in its term. */
export const termFields = {
  /** The waitlist gave this seat. */
  offered: z.boolean().default(false),
  movedFrom: moveSchema.nullable().default(null),
  movedTo: moveSchema.nullable().default(null),
  leaves: z.array(leaveSchema).default([]),
  request: changeRequestSchema.nullable().default(null),
};

export const nextGradesSchema = z.object({
  month: field.month,
  gradeMin: z.int(),
  gradeMax: z.int(),
});
export type NextGrades = z.infer<typeof nextGradesSchema>;
