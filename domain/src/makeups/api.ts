import * as z from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { MAKEUP_TEXT_LIMIT, makeupSchema, makeupSlotSchema } from './schemas';

const absence = z.object({ childId: field.id, missedSessionId: field.id });
const text = field.paragraph(MAKEUP_TEXT_LIMIT);
const choice = absence.extend({
  targetSessionId: field.id,
  note: text.default(''),
});
const cursor = field.id.optional();

export const makeupsApi = {
  slots: endpoint({
    method: 'GET',
    path: '/makeup-slots',
    access: 'user',
    summary:
      'The sessions at which an absence can be made up for, and its pending request',
    input: absence,
    output: makeupSchema.pick({ childName: true, missed: true }).extend({
      request: makeupSchema.nullable(),
      items: z.array(makeupSlotSchema),
    }),
  }),
  request: endpoint({
    method: 'POST',
    path: '/makeups',
    access: 'user',
    summary: 'Request a makeup for an absence',
    input: choice,
    output: makeupSchema,
  }),
  changeSlot: endpoint({
    method: 'PUT',
    path: '/makeups',
    access: 'user',
    summary: "Give an absence's pending request another slot",
    input: choice,
    output: makeupSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/makeups',
    access: 'user',
    summary: "The caller's makeup requests, newest first",
    input: z.object({ cursor }),
    output: listOf(makeupSchema),
    offline: true,
  }),
  ofBranch: endpoint({
    method: 'GET',
    path: '/branches/:id/makeups',
    access: 'admin',
    summary:
      "A branch's requests: those waiting, oldest first, or the rest, newest first",
    input: byId.extend({
      view: z.enum(['waiting', 'history']).default('waiting'),
      cursor,
    }),
    output: listOf(makeupSchema),
  }),
  approve: endpoint({
    method: 'POST',
    path: '/makeups/:id/approve',
    access: 'admin',
    summary:
      'Approve a request if its slot has a seat; 409 if it is no longer for targetSessionId',
    input: byId.extend({ targetSessionId: field.id.nullish() }),
    output: makeupSchema,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/makeups/:id/decline',
    access: 'admin',
    summary: 'Decline a request, with a reason for the parent',
    input: byId.extend({ reason: text.min(1, field.because('required')) }),
    output: makeupSchema,
  }),
};
