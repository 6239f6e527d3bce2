import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { MAX_EVENTS_AT_ONCE, runEventInput } from './events';
import { dayPlanSchema, planInput } from './plans';
import { pupilSchema, runDaySchema, runSchema } from './runs';

const branchDay = byId.extend({ date: field.day.optional() });
const onRoster = byId.extend({ childId: field.id });

export const runsApi = {
  day: endpoint({
    method: 'GET',
    path: '/branches/:id/runs',
    action: 'shuttle.run',
    summary:
      "A day's runs, and the ticked children who have no stop; today's by default",
    input: branchDay,
    output: runDaySchema,
    offline: true,
  }),
  pupils: endpoint({
    method: 'GET',
    path: '/branches/:id/pupils',
    action: 'shuttle.run',
    summary:
      "The children on a day's rosters, any of whom can be boarded on the spot",
    input: branchDay,
    output: listOf(pupilSchema),
    offline: true,
  }),
  listShared: endpoint({
    method: 'POST',
    path: '/branches/:id/shared-rider-lists',
    action: 'shuttle.run',
    summary:
      "Tell the audit log that the app has shared a day's riders with a driver",
    input: byId.extend({ date: field.day }),
    output: noOutput,
  }),
  addEvents: endpoint({
    method: 'POST',
    path: '/runs/:id/events',
    action: 'shuttle.run',
    summary:
      "Add events to a run, in any order and any number of times. The answer's status says whether a finish counted",
    input: byId.extend({
      events: z
        .array(runEventInput)
        .max(MAX_EVENTS_AT_ONCE, field.because('too_long')),
    }),
    output: runSchema,
  }),
  dayPlan: endpoint({
    method: 'GET',
    path: '/sessions/:id/trips/:childId',
    action: 'shuttle.run',
    summary:
      "A rider's trips for one session, with the vans and stops to choose from",
    input: onRoster,
    output: dayPlanSchema,
  }),
  setDayPlan: endpoint({
    method: 'PUT',
    path: '/sessions/:id/trips/:childId',
    action: 'shuttle.run',
    summary:
      'Give a ticked child stops for one session; neither direction goes back to the usual ride. No tick changes',
    input: planInput.safeExtend({ childId: field.id }),
    output: dayPlanSchema,
  }),
};
