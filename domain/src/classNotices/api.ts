import * as z from 'zod';
import { byId, endpoint, listOf, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { classSchema } from '../enrollment/schemas';

export const CLASS_NOTICE_LIMIT = 500;

const classAudienceSchema = classSchema
  .pick({ id: true, title: true, weekday: true, startTime: true })
  .extend({ families: z.int(), withoutAccount: z.int() });
export type ClassAudience = z.infer<typeof classAudienceSchema>;

/** Those whom staff must call come first. */
export const READER_STATES = ['no_account', 'unread', 'read'] as const;

const readerSchema = z.object({
  familyId: field.id,
  childNames: z.array(z.string()),
  name: z.string(),
  phone: z.string().nullable(),
  /** A family has read it once any of its guardians has. */
  state: z.enum(READER_STATES),
  /** A text or e-mail has gone to the family. */
  messaged: z.boolean(),
});
export type ClassNoticeReader = z.infer<typeof readerSchema>;

const classNoticeSchema = z.object({
  id: field.id,
  classId: field.id,
  title: z.string(),
  body: z.string(),
  authorName: z.string(),
  createdAt: field.instant,
  families: z.int(),
  read: z.int(),
});
export type ClassNotice = z.infer<typeof classNoticeSchema>;

export const classNoticesApi = {
  audiences: endpoint({
    method: 'GET',
    path: '/branches/:id/class-audiences',
    action: 'class.notify',
    summary:
      "A branch's classes that have children, and how many families a notice to each would be for",
    input: byId,
    output: listOf(classAudienceSchema),
  }),
  list: endpoint({
    method: 'GET',
    path: '/branches/:id/class-notices',
    action: 'class.notify',
    summary: "The notices sent to a branch's classes, newest first",
    input: byId.extend({ cursor: field.id.optional() }),
    output: listOf(classNoticeSchema),
  }),
  send: endpoint({
    method: 'POST',
    path: '/classes/:id/notices',
    action: 'class.notify',
    summary:
      'Send a notice to the families of one class; 409 if they are no longer as many as shownFamilies',
    input: byId.extend({
      body: field
        .paragraph(CLASS_NOTICE_LIMIT)
        .min(1, field.because('required')),
      /** Texts and e-mails go out at once, even at night. */
      urgent: z.boolean().default(false),
      shownFamilies: z.int().min(0).optional(),
    }),
    output: byId,
  }),
  readers: endpoint({
    method: 'GET',
    path: '/class-notices/:id',
    action: 'class.notify',
    summary: 'A notice to a class, with who has read it and their numbers',
    input: byId,
    output: classNoticeSchema.extend({ readers: z.array(readerSchema) }),
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/class-notices/:id',
    action: 'class.notify',
    summary:
      'Take a notice out of every inbox, and stop the messages that have not gone yet',
    input: byId,
    output: noOutput,
  }),
};
