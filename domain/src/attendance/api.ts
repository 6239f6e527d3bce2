import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { DOOR_STATES } from './checkIn';
import {
  calendarEntrySchema,
  dayTotalsSchema,
  methodSchema,
  rosterChangeSchema,
  rosterEventSchema,
  rosterRowSchema,
  rosterSchema,
  sessionSchema,
  sessionSummarySchema,
} from './schemas';

/** The most seats that a class can have, and so the most rows in a save. */
export const MAX_CAPACITY = 200;

const branchDay = byId.extend({ date: field.day.optional() });

export const attendanceApi = {
  sessions: endpoint({
    method: 'GET',
    path: '/branches/:id/sessions',
    action: 'roster.take',
    summary: "A day's sessions with their progress; today's by default",
    input: branchDay,
    output: listOf(sessionSummarySchema),
    offline: true,
  }),
  desk: endpoint({
    method: 'GET',
    path: '/branches/:id/desk',
    action: 'roster.take',
    summary: 'What is waiting for the administrators of a branch',
    input: byId,
    output: z.object({
      branchName: z.string(),
      pendingMakeups: z.int(),
      unpaidInvoices: z.int(),
      changeRequests: z.int().default(0),
      /** Refunds that are owed to children who have left. */
      refundsDue: z.int().default(0),
      /** Families that have left, and whose credit has not gone back. */
      leftWithCredit: z.int().default(0),
      /** Children above their class's grades: on 1 March in January and February, and otherwise now. */
      outgrown: z.int().default(0),
      unmarked: z.array(sessionSummarySchema),
      lateScanned: z.array(sessionSummarySchema),
      /** Left out at a branch with no van. */
      hasVans: z.boolean().optional(),
      /** A child is waiting for a seat. */
      hasWaitlists: z.boolean().default(false),
      hasClassNotices: z.boolean().default(false),
      /** A bank's file has been uploaded. */
      hasStatements: z.boolean().default(false),
      /** What a new branch has done of setting itself up. Left out once a family has joined, or after a month of classes. */
      firstSteps: z
        .object({
          bank: z.boolean(),
          legal: z.boolean(),
          classes: z.boolean(),
          children: z.boolean(),
          invitations: z.boolean(),
        })
        .optional(),
    }),
    offline: true,
  }),
  branchMonth: endpoint({
    method: 'GET',
    path: '/branches/:id/attendance',
    action: 'roster.take',
    summary:
      "A month's attendance at a branch, by day; this month's by default",
    input: byId.extend({ month: field.month.optional() }),
    output: listOf(dayTotalsSchema),
    offline: true,
  }),
  shuttle: endpoint({
    method: 'GET',
    path: '/branches/:id/shuttle',
    action: 'shuttle.run',
    summary: "A day's shuttle riders, by session",
    input: branchDay,
    output: listOf(
      sessionSchema
        .pick({ id: true, title: true, startTime: true, durationMin: true })
        .extend({ riders: z.array(rosterRowSchema) }),
    ),
    offline: true,
  }),
  setMethod: endpoint({
    method: 'PUT',
    path: '/sessions/:id/method',
    action: 'roster.take',
    summary: 'Choose manual or QR attendance; marks are kept',
    input: byId.extend({ method: methodSchema }),
    output: sessionSchema,
  }),
  roster: endpoint({
    method: 'GET',
    path: '/sessions/:id/roster',
    action: 'roster.take',
    summary: 'The children of a session, with marks and shuttle riders',
    input: byId,
    output: rosterSchema,
    offline: true,
  }),
  saveRoster: endpoint({
    method: 'PATCH',
    path: '/sessions/:id/roster',
    action: 'roster.take',
    summary: 'Save marks and riders, all or nothing; 409 on a clash',
    input: byId.extend({
      changes: z
        .array(rosterChangeSchema)
        .max(MAX_CAPACITY, field.because('too_long'))
        .refine(
          changes =>
            new Set(changes.map(change => change.childId)).size ===
            changes.length,
          field.because('child_repeated'),
        ),
      /** The makeups that the coach has agreed to withdraw. With this list, a save that would withdraw another is refused. */
      withdrawMakeups: z
        .array(field.id)
        .max(MAX_CAPACITY, field.because('too_long'))
        .optional(),
    }),
    output: rosterSchema,
  }),
  saveOutcome: endpoint({
    method: 'GET',
    path: '/sessions/:id/save-outcome',
    action: 'roster.take',
    summary:
      "Whether the caller's save with this Idempotency-Key was stored, and the roster now",
    input: byId.extend({ key: field.line(200) }),
    output: z.object({
      /** The save's revision, or null if it is not stored. */
      revision: z.int().nullable(),
      roster: rosterSchema,
    }),
  }),
  history: endpoint({
    method: 'GET',
    path: '/sessions/:id/history',
    action: 'roster.take',
    summary: 'Who changed what on a roster, newest first',
    input: byId.extend({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    output: listOf(rosterEventSchema),
  }),
  checkIn: endpoint({
    method: 'POST',
    path: '/check-ins',
    action: 'checkIn.scan',
    summary:
      'Check a child in with a scanned code; without childId, asks which when several are on the roster',
    input: z.object({ qrToken: field.line(200), childId: field.id.optional() }),
    output: z.object({
      result: z.enum(['checked_in', 'already_checked_in', 'choose_child']),
      childId: field.id.nullable(),
      title: z.string(),
      startTime: field.time,
      children: z.array(
        rosterRowSchema
          .pick({
            childId: true,
            name: true,
            scanned: true,
            status: true,
            lateScanAt: true,
          })
          .extend({ state: z.enum(DOOR_STATES) }),
      ),
    }),
  }),
  calendar: endpoint({
    method: 'GET',
    path: '/children/:id/attendance',
    action: 'family.read',
    summary: "A child's sessions in a month; this month by default",
    input: byId.extend({ month: field.month.optional() }),
    output: listOf(calendarEntrySchema).extend({
      /** The first day of the child's earliest pending or active enrollment. */
      enrolledFrom: field.day.nullable(),
      /** If the child is on leave that month, when classes resume. */
      backOn: field.day.nullable().default(null),
    }),
    offline: true,
  }),
};
