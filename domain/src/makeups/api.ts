import * as z from 'zod';
import { byId, endpoint, listOf, noInput } from '../core/endpoint';
import * as field from '../core/fields';
import { MAKEUP_TEXT_LIMIT, makeupSchema, makeupSlotSchema } from './schemas';

const absence = z.object({ childId: field.id, missedSessionId: field.id });
const text = field.paragraph(MAKEUP_TEXT_LIMIT);
const choice = absence.extend({
  targetSessionId: field.id,
  note: text.default(''),
});
const cursor = field.id.optional();
/** Narrows a list to one request, whichever view it is in. */
const only = field.id.optional();
/** A decision, with the slot that was on screen. */
const decision = byId.extend({ targetSessionId: field.id.nullish() });

const reasoned = decision.extend({
  reason: text.min(1, field.because('required')),
});

export const makeupsApi = {
  slots: endpoint({
    method: 'GET',
    path: '/makeup-slots',
    action: 'makeup.request',
    on: ['children', 'childId'],
    summary:
      'The sessions at which an absence can be made up for, soonest first and 100 to a page, and its pending request',
    input: absence.extend({ cursor }),
    output: makeupSchema.pick({ childName: true, missed: true }).extend({
      request: makeupSchema.nullable(),
      ...listOf(makeupSlotSchema).shape,
    }),
  }),
  request: endpoint({
    method: 'POST',
    path: '/makeups',
    action: 'makeup.request',
    on: ['children', 'childId'],
    summary: 'Request a makeup for an absence',
    input: choice,
    output: makeupSchema,
  }),
  changeSlot: endpoint({
    method: 'PUT',
    path: '/makeups',
    action: 'makeup.request',
    on: ['children', 'childId'],
    summary: "Give an absence's pending request another slot",
    input: choice,
    output: makeupSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/makeups',
    action: 'family.read',
    summary: "The caller's makeup requests, newest first",
    input: z.object({ cursor, only }),
    output: listOf(makeupSchema),
    offline: true,
  }),
  unrequested: endpoint({
    method: 'GET',
    path: '/makeup-absences',
    action: 'makeup.request',
    summary:
      "The absences of the caller's children for which a makeup can still be requested, oldest first",
    input: noInput,
    output: listOf(
      absence.extend({
        childName: z.string(),
        title: z.string(),
        date: field.day,
      }),
    ),
    offline: true,
  }),
  ofBranch: endpoint({
    method: 'GET',
    path: '/branches/:id/makeups',
    action: 'makeup.decide',
    summary:
      "A branch's requests: those waiting, oldest first, or the rest, newest first",
    input: byId.extend({
      view: z.enum(['waiting', 'history']).default('waiting'),
      cursor,
      only,
    }),
    output: listOf(makeupSchema),
  }),
  approve: endpoint({
    method: 'POST',
    path: '/makeups/:id/approve',
    action: 'makeup.decide',
    summary:
      'Approve a request if its slot has a seat; 409 if it is no longer for targetSessionId',
    input: decision,
    output: makeupSchema,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/makeups/:id/decline',
    action: 'makeup.decide',
    summary:
      'Decline a request, with a reason for the parent; 409 if it is no longer for targetSessionId',
    input: reasoned,
    output: makeupSchema,
  }),
  askAnotherSlot: endpoint({
    method: 'POST',
    path: '/makeups/:id/another-slot',
    action: 'makeup.decide',
    summary:
      'Hand a request back for another slot, with a reason; 409 if it is no longer for targetSessionId',
    input: reasoned,
    output: makeupSchema,
  }),
  reconsiderSlot: endpoint({
    method: 'DELETE',
    path: '/makeups/:id/another-slot',
    action: 'makeup.decide',
    summary: 'Undo that: the request waits for a decision on its slot again',
    input: byId,
    output: makeupSchema,
  }),
  withdraw: endpoint({
    method: 'POST',
    path: '/makeups/:id/withdraw',
    action: 'makeup.request',
    summary: 'Withdraw a request, or an approved makeup that has not begun',
    input: decision,
    output: makeupSchema,
  }),
};
