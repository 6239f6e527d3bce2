import { z } from 'zod';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';

const ofChild = byId.extend({ childId: field.id });

const applicantSchema = z.object({
  childId: field.id,
  childName: z.string(),
  grade: z.int(),
  parentName: z.string(),
  phone: z.string().nullable(),
  /** Why the child could not take a seat now, in the request's language. */
  obstacle: z.string().nullable(),
});
export type Applicant = z.infer<typeof applicantSchema>;

const placeSchema = applicantSchema.extend({
  /** From 1. Of a child who is out of the line, where they would go back. */
  position: z.int(),
  since: field.instant,
  fromMonth: field.month,
  /** Null while the child waits. A seat is `offered` until it is `taken` or `declined`. */
  outcome: z
    .enum(['offered', 'taken', 'declined', 'left', 'removed'])
    .nullable(),
});
export type PlaceInLine = z.infer<typeof placeSchema>;

const ownPlaceSchema = placeSchema
  .pick({ childId: true, childName: true, position: true, obstacle: true })
  .extend({
    classId: field.id,
    classTitle: z.string(),
    branchName: z.string(),
    weekday: z.int(),
    startTime: field.time,
  });
export type OwnPlace = z.infer<typeof ownPlaceSchema>;

export const waitlistApi = {
  join: endpoint({
    method: 'POST',
    path: '/classes/:id/waitlist',
    action: 'waitlist.join',
    on: ['children', 'childId'],
    summary:
      'Wait for a seat in a full class, from `startMonth` on; a child who waits already keeps their place',
    input: ofChild.extend({ startMonth: field.month.optional() }).strict(),
    output: z.object({ position: z.int() }),
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/classes/:id/waitlist/:childId',
    action: 'change.ask',
    on: ['children', 'childId'],
    summary: "Give up a child's place in line",
    input: ofChild,
    output: noOutput,
  }),
  own: endpoint({
    method: 'GET',
    path: '/waitlist',
    action: 'change.ask',
    summary: "The lines that the caller's children stand in",
    input: noInput,
    output: listOf(ownPlaceSchema),
  }),
  ofBranch: endpoint({
    method: 'GET',
    path: '/branches/:id/waitlists',
    action: 'classes.manage',
    summary:
      "A branch's classes that are full or have a line, the longest line first",
    input: byId,
    output: listOf(classSchema.extend({ waiting: z.int() })),
  }),
  line: endpoint({
    method: 'GET',
    path: '/classes/:id/waitlist',
    action: 'classes.manage',
    summary:
      'Who waits for a class, in order, with those who left its line in the last two weeks',
    input: byId,
    output: listOf(placeSchema).extend({ academyClass: classSchema }),
  }),
  candidates: endpoint({
    method: 'GET',
    path: '/classes/:id/waitlist-candidates',
    action: 'classes.manage',
    summary:
      "The branch's children who could be added to a line, found by child, parent or number",
    input: byId.extend({ q: field.line(60) }),
    output: listOf(applicantSchema),
  }),
  place: endpoint({
    method: 'PUT',
    path: '/classes/:id/waitlist/:childId',
    action: 'classes.manage',
    summary:
      'Move a child within the line, back into it, or with null out of it; 409 if they are not where `shown`',
    input: ofChild
      .extend({
        position: z.int().min(1).nullable(),
        shown: z.strictObject({ position: z.int().nullable() }).optional(),
      })
      .strict(),
    output: noOutput,
  }),
};
