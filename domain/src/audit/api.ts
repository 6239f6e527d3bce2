import { z } from 'zod';
import { byId, endpoint, listOf } from '../core/endpoint';
import * as field from '../core/fields';
import { AUDIT_TOPICS } from './actions';

const topic = z.enum(AUDIT_TOPICS);
const facts = z.record(z.string(), z.unknown());
const text = z.string().nullable();

/** Names are looked up when the log is read, so an erased person has none. */
const auditEntrySchema = z.object({
  id: z.int(),
  at: field.instant,
  action: z.string(),
  topic,
  /** Null for what the server did by itself, or on the operator's command. */
  actorId: field.id.nullable(),
  actorName: text,
  origin: text,
  parentId: field.id.nullable(),
  familyId: field.id.nullable(),
  childId: field.id.nullable(),
  invoiceId: field.id.nullable(),
  before: facts,
  after: facts,
  reason: text,
  // The rest is worded in the request's language.
  title: z.string(),
  subject: z.string(),
  changes: z.array(z.object({ label: z.string(), before: text, after: text })),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/branches/:id/audit',
    action: 'audit.read',
    summary:
      'Who did what at a branch, newest first; by topic, by a name in it, or up to a day',
    input: byId.extend({
      topic: topic.optional(),
      actorId: field.id.optional(),
      q: field.paragraph(60).optional(),
      lastDay: field.day.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    output: listOf(auditEntrySchema),
  }),
};
