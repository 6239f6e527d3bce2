import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import {
  calendarEntrySchema,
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
    access: 'admin',
    summary: "A day's sessions with their progress; today's by default",
    input: branchDay,
    output: listOf(sessionSummarySchema),
    offline: true,
  }),
  desk: endpoint({
    method: 'GET',
    path: '/branches/:id/desk',
    access: 'admin',
    summary: 'What is waiting for the administrators of a branch',
    input: byId,
    output: z.object({
      branchName: z.string(),
      pendingMakeups: z.int(),
      unpaidInvoices: z.int(),
      unmarked: z.array(sessionSummarySchema),
    }),
    offline: true,
  }),
  shuttle: endpoint({
    method: 'GET',
    path: '/branches/:id/shuttle',
    access: 'admin',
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
    access: 'admin',
    summary: 'Choose manual or QR attendance; marks are kept',
    input: byId.extend({ method: methodSchema }),
    output: sessionSchema,
  }),
  roster: endpoint({
    method: 'GET',
    path: '/sessions/:id/roster',
    access: 'admin',
    summary: 'The children of a session, with marks and shuttle riders',
    input: byId,
    output: rosterSchema,
    offline: true,
  }),
  saveRoster: endpoint({
    method: 'PATCH',
    path: '/sessions/:id/roster',
    access: 'admin',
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
    }),
    output: rosterSchema,
    idempotent: true,
  }),
  history: endpoint({
    method: 'GET',
    path: '/sessions/:id/history',
    access: 'admin',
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
    access: 'user',
    summary:
      'Check a child in with a scanned code; without childId, asks which when several are on the roster',
    input: z.object({ qrToken: field.line(200), childId: field.id.optional() }),
    output: z.object({
      result: z.enum(['checked_in', 'already_checked_in', 'choose_child']),
      childId: field.id.nullable(),
      title: z.string(),
      startTime: field.time,
      children: z.array(
        rosterRowSchema.pick({ childId: true, name: true, scanned: true }),
      ),
    }),
  }),
  calendar: endpoint({
    method: 'GET',
    path: '/children/:id/attendance',
    access: 'user',
    summary: "A child's sessions in a month; this month by default",
    input: byId.extend({ month: field.month.optional() }),
    output: listOf(calendarEntrySchema),
    offline: true,
  }),
};
