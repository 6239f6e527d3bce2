import * as z from 'zod';
import { MAX_CAPACITY } from '../attendance/api';
import { revision } from '../classes/inputs';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { stopSchema } from './fleetApi';
import { familyTripSchema } from './journey';
import {
  chosenId,
  planChoicesSchema,
  planInput,
  usualRideSchema,
} from './plans';
import { directionSchema } from './trips';

const usualRidePlan = usualRideSchema.extend(planChoicesSchema.shape);
const note = field.paragraph(300);
const wish = z.object({ stopId: chosenId.nullable() }).nullable();

export const ridesApi = {
  ofBranch: endpoint({
    method: 'GET',
    path: '/branches/:id/rides',
    action: 'shuttle.plan',
    summary:
      "A weekday's enrollments with their usual rides, and any other that waits for an answer or a look",
    input: byId.extend({
      weekday: z.enum(['0', '1', '2', '3', '4', '5', '6']).optional(),
    }),
    output: listOf(usualRideSchema),
  }),
  usual: endpoint({
    method: 'GET',
    path: '/enrollments/:id/ride',
    action: 'shuttle.plan',
    summary:
      "An enrollment's usual ride, with the vans and stops to choose from",
    input: byId,
    output: usualRidePlan,
  }),
  setUsual: endpoint({
    method: 'PUT',
    path: '/enrollments/:id/ride',
    action: 'shuttle.plan',
    summary:
      'Set a usual ride, which ticks the coming sessions; neither direction ends it',
    input: planInput,
    output: usualRidePlan,
  }),
  moveWithClass: endpoint({
    method: 'POST',
    path: '/classes/:id/rides/move',
    action: 'shuttle.plan',
    summary:
      "Give a moved class's usual rides their `movedTimes`, except where a family's request waits",
    input: byId.extend({
      /** Those of the rides that were shown. */
      revisions: z.array(revision.unwrap()).max(MAX_CAPACITY).optional(),
    }),
    output: z.object({ moved: z.int() }),
  }),
  decline: endpoint({
    method: 'POST',
    path: '/enrollments/:id/ride-request/decline',
    action: 'shuttle.plan',
    summary: "Decline a family's request, with a reason for them",
    input: byId.extend({
      reason: note.min(1, field.because('required')),
      revision,
    }),
    output: noOutput,
  }),
  ofFamily: endpoint({
    method: 'GET',
    path: '/rides',
    action: 'family.read',
    summary:
      "The caller's enrollments at branches with a van, with their usual rides and the stops to ask for",
    input: noInput,
    output: listOf(
      usualRideSchema.extend({
        mayAsk: z.boolean(),
        stops: z.array(stopSchema),
      }),
    ),
    offline: true,
  }),
  ask: endpoint({
    method: 'PUT',
    path: '/enrollments/:id/ride-request',
    action: 'ride.request',
    summary:
      'Ask for a usual ride, for a change to it, or with neither direction for its end',
    input: byId
      .extend({ toClass: wish, home: wish, note: note.default('') })
      .refine(
        asked =>
          asked.note ||
          (asked.toClass?.stopId !== null && asked.home?.stopId !== null),
        {
          path: ['note'],
          ...field.because('say_where'),
        },
      ),
    output: noOutput,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/enrollments/:id/ride-request',
    action: 'ride.request',
    summary: 'Withdraw a request about a ride',
    input: byId,
    output: noOutput,
  }),
  ofChild: endpoint({
    method: 'GET',
    path: '/children/:id/rides',
    action: 'family.read',
    summary:
      "A child's trips on a day, as planned and as recorded; today's by default",
    input: byId.extend({ date: field.day.optional() }),
    output: listOf(familyTripSchema),
    offline: true,
  }),
  skip: endpoint({
    method: 'PUT',
    path: '/children/:id/not-riding',
    action: 'ride.skip',
    summary:
      'Say that a child will not ride to or from one session, or take that back; no tick changes',
    input: byId.extend({
      sessionId: field.id,
      /** The session's day, as it was shown. */
      date: field.day.optional(),
      directions: z.array(directionSchema).min(1).max(2),
      notRiding: z.boolean().default(true),
    }),
    output: noOutput,
  }),
};
