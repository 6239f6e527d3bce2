import * as z from 'zod';
import * as field from '../core/fields';
import { MESSAGE_MAX } from './rules';

export const messageBodyField = field
  .paragraph(MESSAGE_MAX)
  .regex(/[^\s\p{Cf}]/u, field.because('required'));

export const chatMessageSchema = z.object({
  id: field.id,
  branchId: field.id,
  authorId: field.id,
  /** Empty once the message is removed, as is its body. */
  authorName: z.string(),
  /** The author administers this branch. */
  staff: z.boolean(),
  body: z.string(),
  pinned: z.boolean(),
  pinnedAt: field.instant.nullable(),
  removedAt: field.instant.nullable(),
  createdAt: field.instant,
  /** Its place in the room. */
  seq: z.int(),
  /** Rises when it is pinned, unpinned or removed, above every earlier change in the room. */
  revision: z.int(),
  /** What its sender called it, so that sending it again adds nothing. */
  clientId: z.string().nullable(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const roomSchema = z.object({
  branchId: field.id,
  name: z.string(),
  /** Counted up to the message at `lastSeq`. */
  unread: z.int(),
  lastSeq: z.int(),
  muted: z.boolean(),
  /** Reported messages awaiting a decision; 0 unless the reader administers the room. */
  reports: z.int(),
});
export type Room = z.infer<typeof roomSchema>;

export const chatMemberSchema = z.object({ id: field.id, name: z.string() });
export type ChatMember = z.infer<typeof chatMemberSchema>;

export const reportReasonSchema = z.enum(['abuse', 'spam', 'privacy', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportedMessageSchema = chatMessageSchema.extend({
  reportCount: z.int(),
  reasons: z.array(reportReasonSchema),
  authorMuted: z.boolean(),
});
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;
