import { z } from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import {
  classSchema,
  enrollmentEntrySchema,
  enrollmentSchema,
} from '../enrollment/schemas';
import { effectsSchema, moveEffectsSchema, shownEffects } from './effects';
import { leaveSchema } from './records';

const move = z.strictObject({
  id: field.id,
  classId: field.id,
  firstDay: field.day,
});
/** With `swapWith`, the child of that enrollment in the new class moves the other way, so both classes may be full. For managers only. */
const moveOrSwap = move.extend({ swapWith: field.id.optional() });
const leave = z.strictObject({
  id: field.id,
  firstMonth: field.month,
  lastMonth: field.month,
});
const leaveEnd = z.strictObject({
  id: field.id,
  leaveId: field.id,
  backIn: field.month,
});
export const changeNoteField = field.paragraph(200);
const note = changeNoteField.default('');

const askingEntrySchema = enrollmentEntrySchema.pick({
  id: true,
  childId: true,
  childName: true,
  classId: true,
  classTitle: true,
  weekday: true,
  startTime: true,
  request: true,
});
/** An enrollment as far as a request to change it needs. */
export type AskingEntry = z.infer<typeof askingEntrySchema>;

export const changesApi = {
  moveOptions: endpoint({
    method: 'GET',
    path: '/enrollments/:id/move-options',
    action: 'change.review',
    summary:
      "The branch's other classes, each with what stops the child from moving there on `firstDay`",
    input: byId.extend({ firstDay: field.day }),
    output: listOf(
      classSchema.extend({
        suits: z.boolean(),
        obstacle: z.string().nullable(),
        /** It is only full, and the caller can swap the child with one of its own. */
        bySwap: z.boolean(),
      }),
    ),
  }),
  swapOptions: endpoint({
    method: 'GET',
    path: '/enrollments/:id/swap-options',
    action: 'families.manage',
    summary:
      'The children of another class, each with what stops them from taking this seat on `firstDay`',
    input: move,
    output: listOf(
      z.object({
        enrollmentId: field.id,
        childName: z.string(),
        namesakeHint: z.string().nullable(),
        obstacle: z.string().nullable(),
      }),
    ),
  }),
  moveEffects: endpoint({
    method: 'GET',
    path: '/enrollments/:id/move-effects',
    action: 'change.review',
    summary: 'What changing class would do to seats and money',
    input: moveOrSwap,
    output: moveEffectsSchema,
  }),
  move: endpoint({
    method: 'POST',
    path: '/enrollments/:id/move',
    action: 'families.manage',
    summary:
      'Change class from a day. The month under way keeps its invoice, and the new class bills from the next. With `swapWith`, that enrollment of the new class moves the other way',
    input: moveOrSwap.extend({ shownEffects }),
    output: z.object({ enrollment: enrollmentSchema }),
  }),
  undoMoveEffects: endpoint({
    method: 'GET',
    path: '/enrollments/:id/move/undo',
    action: 'change.review',
    summary: 'What undoing the move out of this enrollment would do',
    input: byId,
    output: effectsSchema.extend({
      /** The child who took this one's seat in a swap, and goes back too. */
      swappedBack: z.array(z.object({ childName: z.string() })),
    }),
  }),
  undoMove: endpoint({
    method: 'POST',
    path: '/enrollments/:id/move/undo',
    action: 'change.review',
    summary:
      'Undo the move out of this enrollment: a family before its first day, a manager until either class has met',
    input: z.strictObject({ id: field.id, shownEffects }),
    output: noOutput,
  }),
  undoEndingEffects: endpoint({
    method: 'GET',
    path: '/enrollments/:id/cancel/undo',
    action: 'families.manage',
    summary: 'What undoing the end of this enrollment would do',
    input: byId,
    output: effectsSchema.extend({
      refundWithdrawn: z.int(),
      /** The ending stopped it, and only the family can start it again. */
      autopayStopped: z.boolean(),
      /** The child who was offered the seat, has not paid, and goes back to the line. */
      waitsAgain: z.string().nullable(),
      /** A van or stop of the child's has been retired since. */
      rideEnds: z.boolean(),
    }),
  }),
  undoEnding: endpoint({
    method: 'POST',
    path: '/enrollments/:id/cancel/undo',
    action: 'families.manage',
    summary:
      'Make an enrollment that was ended at once active again, with its invoices as they were, until the day of its next session is over',
    input: z.strictObject({ id: field.id, shownEffects }),
    output: noOutput,
  }),
  leaveEffects: endpoint({
    method: 'GET',
    path: '/enrollments/:id/leave-effects',
    action: 'change.review',
    summary: 'What a leave would do to seats and money',
    input: leave,
    output: effectsSchema,
  }),
  grantLeave: endpoint({
    method: 'POST',
    path: '/enrollments/:id/leaves',
    action: 'families.manage',
    summary:
      'Hold a seat for whole months, unbilled and off the rosters; a month that is paid becomes credit',
    input: leave.extend({ shownEffects }),
    output: leaveSchema,
  }),
  endLeaveEffects: endpoint({
    method: 'GET',
    path: '/enrollments/:id/leaves/:leaveId/end',
    action: 'change.review',
    summary: 'What coming back in `backIn` would do to seats and money',
    input: leaveEnd,
    output: effectsSchema,
  }),
  endLeave: endpoint({
    method: 'POST',
    path: '/enrollments/:id/leaves/:leaveId/end',
    action: 'change.review',
    summary:
      'Come back early, in `backIn`; its first month calls the leave off',
    input: leaveEnd.extend({ shownEffects }),
    output: noOutput,
  }),
  askToMove: endpoint({
    method: 'POST',
    path: '/enrollments/:id/move-request',
    action: 'change.ask',
    summary: 'Ask the branch for another class; it holds no seat',
    input: move.extend({ note }),
    output: z.object({ id: field.id }),
  }),
  askForLeave: endpoint({
    method: 'POST',
    path: '/enrollments/:id/leave-request',
    action: 'change.ask',
    summary: 'Ask the branch for a leave',
    input: leave.extend({ note }),
    output: z.object({ id: field.id }),
  }),
  withdrawRequest: endpoint({
    method: 'DELETE',
    path: '/enrollments/:id/requests/:requestId',
    action: 'change.ask',
    summary: 'Withdraw a request, or put away one that was declined',
    input: byId.extend({ requestId: field.id }),
    output: noOutput,
  }),
  declineRequest: endpoint({
    method: 'POST',
    path: '/enrollments/:id/requests/:requestId/decline',
    action: 'families.manage',
    summary: 'Decline a request. To approve one, make its move or leave',
    input: byId.extend({ requestId: field.id, reason: field.line(200) }),
    output: noOutput,
  }),
  requests: endpoint({
    method: 'GET',
    path: '/branches/:id/change-requests',
    action: 'families.manage',
    summary:
      'The enrollments whose request waits for an answer, the oldest first',
    input: byId,
    output: listOf(askingEntrySchema),
  }),
};
