import * as z from 'zod';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';

export const MARKS = ['present', 'absent', 'excused'] as const;
export type Mark = (typeof MARKS)[number];

/** Null while the child is unmarked. */
const status = z.enum(MARKS).nullable();

export const methodSchema = z.enum(['manual', 'qr']);
export type AttendanceMethod = z.infer<typeof methodSchema>;

export const sessionSchema = z.object({
  id: field.id,
  classId: field.id,
  branchId: field.id,
  title: z.string(),
  date: field.day,
  startTime: field.time,
  durationMin: z.int(),
  status: z.enum(['scheduled', 'done', 'cancelled']),
  cancelReason: z.string().nullable(),
  attendanceMethod: methodSchema.nullable(),
  qrToken: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionSummarySchema = sessionSchema.extend({
  ...classSchema.pick({
    type: true,
    gradeMin: true,
    gradeMax: true,
    gender: true,
  }).shape,
  children: z.int(),
  marked: z.int(),
  present: z.int(),
  riders: z.int(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const rosterRowSchema = z.object({
  childId: field.id,
  name: z.string(),
  school: z.string(),
  grade: z.int(),
  parentName: z.string(),
  parentPhone: z.string().nullable(),
  unpaid: z.boolean(),
  makeup: z.boolean(),
  status,
  shuttle: z.boolean(),
  scanned: z.boolean(),
  rodeLastTime: z.boolean(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

export const rosterSchema = z.object({
  session: sessionSchema.extend({ lastMethod: methodSchema.nullable() }),
  items: z.array(rosterRowSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

/** `from` is the value that the coach last saw. */
export const rosterChangeSchema = z.object({
  childId: field.id,
  status: z.object({ from: status, to: status }).optional(),
  shuttle: z.object({ from: z.boolean(), to: z.boolean() }).optional(),
});
export type RosterChange = z.infer<typeof rosterChangeSchema>;

/** The `details` of a roster_clash problem. */
export const clashesSchema = z.array(
  z.object({
    childId: field.id,
    name: z.string(),
    mine: status,
    theirs: status,
    by: z.string().nullable(),
    at: field.instant.nullable(),
    method: methodSchema.nullable(),
  }),
);
export type Clash = z.infer<typeof clashesSchema>[number];

export const rosterEventSchema = z.object({
  id: z.int(),
  by: z.string(),
  at: field.instant,
  method: methodSchema,
  changes: z.array(rosterChangeSchema.extend({ name: z.string() })),
});
export type RosterEvent = z.infer<typeof rosterEventSchema>;

export const calendarEntrySchema = z.object({
  sessionId: field.id,
  date: field.day,
  startTime: field.time,
  durationMin: z.int(),
  title: z.string(),
  status: z.enum([...MARKS, 'upcoming', 'cancelled', 'not_recorded']),
  shuttle: z.boolean(),
  cancelReason: z.string().nullable(),
  /** The child attends this session as a makeup. */
  makeup: z.boolean(),
  /** Where the request to make up for this session stands. */
  makeupRequest: z
    .enum(['pending', 'needs_slot', 'approved', 'declined'])
    .nullable(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;
