import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { calendarEntrySchema } from './schemas';

const comingSessionSchema = calendarEntrySchema.pick({
  sessionId: true,
  date: true,
  startTime: true,
  title: true,
  makeup: true,
  absenceNotice: true,
});
export type ComingSession = z.infer<typeof comingSessionSchema>;

const reason = field.blankable(field.line(80));

/** A child at a session, with the day on which the family saw it. */
const place = byId.extend({ childId: field.id, date: field.day.optional() });

const days = byId
  .extend({ firstDay: field.typedDay, lastDay: field.typedDay })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    ...field.because('days_reversed'),
  });

export const absenceApi = {
  comingSessions: endpoint({
    method: 'GET',
    path: '/children/:id/coming-sessions',
    action: 'absence.tell',
    summary:
      "A child's sessions that have not begun, with their absence notices",
    input: byId,
    output: listOf(comingSessionSchema).extend({
      childName: z.string(),
      /** The sessions whose van has set off without expecting the child. */
      vanLeftFor: z.array(field.id),
    }),
  }),
  tell: endpoint({
    method: 'PUT',
    path: '/sessions/:id/absence-notices/:childId',
    action: 'absence.tell',
    on: ['children', 'childId'],
    summary:
      'Say that a child cannot come to a session that has not begun; it sets no mark',
    input: place.extend({ reason }),
    output: comingSessionSchema,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/sessions/:id/absence-notices/:childId',
    action: 'absence.tell',
    on: ['children', 'childId'],
    summary: 'Say that a child is coming to a session after all',
    input: place,
    output: noOutput,
  }),
  tellDays: endpoint({
    method: 'PUT',
    path: '/children/:id/absence-notices',
    action: 'absence.tell',
    summary: 'Say that a child cannot come on a range of days',
    input: days.safeExtend({ reason }),
    output: listOf(comingSessionSchema),
  }),
  withdrawDays: endpoint({
    method: 'DELETE',
    path: '/children/:id/absence-notices',
    action: 'absence.tell',
    summary: 'Say that a child is coming on a range of days after all',
    input: days,
    output: noOutput,
  }),
};
