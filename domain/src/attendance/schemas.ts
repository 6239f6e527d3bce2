import * as z from 'zod';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';
import { tripSchema } from '../shuttle/trips';

export const MARKS = ['present', 'absent', 'excused'] as const;
export type Mark = (typeof MARKS)[number];

/** Null while the child is unmarked. */
const status = z.enum(MARKS).nullable();

const revision = z.int().min(0);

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
  /** Ticked for the shuttle, and neither absent nor excused. */
  riders: z.int(),
  /** Ticked for the shuttle, but absent or excused. */
  idleRiders: z.int(),
  /** Scans made after the session's end that no coach has settled. */
  lateScans: z.array(
    z.object({ childId: field.id, name: z.string(), at: field.instant }),
  ),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** The family's word that the child cannot come, or null. It is not a mark. */
export const absenceNoticeSchema = z
  .object({ reason: z.string().nullable(), at: field.instant })
  .nullable();

export const rosterRowSchema = z.object({
  childId: field.id,
  name: z.string(),
  /** What tells the child from another of that name on this roster. */
  namesakeHint: z.string().nullable(),
  school: z.string(),
  grade: z.int(),
  parentName: z.string(),
  parentPhone: z.string().nullable(),
  /** No screen shows it, since children read a roster too. An attendant's rows lack it. */
  unpaid: z.boolean().optional(),
  makeup: z.boolean(),
  status,
  shuttle: z.boolean(),
  scanned: z.boolean(),
  /** When a scan after the session's end gave this mark; null once a coach has settled it. */
  lateScanAt: field.instant.nullable(),
  rodeLastTime: z.boolean(),
  absenceNotice: absenceNoticeSchema,
  /** Left out at a branch with no van. */
  trips: z.array(tripSchema).optional(),
  /** The history entry that last changed each value, or 0. Later entries are higher. */
  revisions: z.object({ status: revision, shuttle: revision }),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

export const rosterSchema = z.object({
  session: sessionSchema.extend({ lastMethod: methodSchema.nullable() }),
  items: z.array(rosterRowSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

/**
 * `from` is the value that the coach last saw, and `seen` its revision. Only
 * `seen` reveals a value that a colleague has changed and changed back.
 */
const stepOf = <T extends z.ZodType>(value: T) =>
  z.object({ from: value, to: value, seen: revision.optional() });

export const rosterChangeSchema = z.object({
  childId: field.id,
  status: stepOf(status).optional(),
  shuttle: stepOf(z.boolean()).optional(),
});
export type RosterChange = z.infer<typeof rosterChangeSchema>;

const namedChild = z.object({ childId: field.id, name: z.string() });
export type NamedChild = z.infer<typeof namedChild>;

const clash = namedChild.extend({
  revision,
  by: z.string().nullable(),
  at: field.instant.nullable(),
  method: methodSchema.nullable(),
});

/** The `details` of a roster_clash refusal. */
export const clashesSchema = z.array(
  z.discriminatedUnion('field', [
    clash.extend({ field: z.literal('status'), mine: status, theirs: status }),
    clash.extend({
      field: z.literal('shuttle'),
      mine: z.boolean(),
      theirs: z.boolean(),
    }),
  ]),
);
export type Clash = z.infer<typeof clashesSchema>[number];

/** The `details` of a left_roster refusal. The name is empty if it was erased, or never this branch's to know. */
export const departedSchema = z.array(namedChild);

/** The `details` of a makeup_at_stake refusal. */
export const makeupsAtStakeSchema = z.array(
  namedChild.extend({
    id: field.id,
    approved: z.boolean(),
    slot: sessionSchema
      .pick({ title: true, date: true, startTime: true })
      .nullable(),
  }),
);
export type MakeupAtStake = z.infer<typeof makeupsAtStakeSchema>[number];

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
  absenceNotice: absenceNoticeSchema,
  /** The child attends this session as a makeup. */
  makeup: z.boolean(),
  /** Where the request to make up for this session stands. */
  makeupRequest: z
    .enum(['pending', 'needs_slot', 'approved', 'declined'])
    .nullable(),
});
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

/** What the sessions of one day at a branch add up to. Cancelled ones count for nothing else. */
export const dayTotalsSchema = z.object({
  date: field.day,
  sessions: z.int(),
  cancelled: z.int(),
  present: z.int(),
  absent: z.int(),
  excused: z.int(),
  unmarked: z.int(),
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;
