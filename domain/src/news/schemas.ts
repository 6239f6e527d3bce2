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
  /** Empty once the message is removed, as is its body. Masked for a visitor, unless it is staff's. */
  authorName: z.string(),
  /** The author administers this branch. */
  staff: z.boolean(),
  /** It was written without an active enrollment at this branch. */
  visitor: z.boolean(),
  body: z.string(),
  /** The reader saw it only as a pin, and is to drop it. It comes without its author's name and its body. */
  withheld: z.literal(true).optional(),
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
  /** The reader has no active enrollment at this branch, and does not work there. */
  visitor: z.boolean(),
  /** Reported messages awaiting a decision; 0 unless the reader administers the room. */
  reports: z.int(),
});
export type Room = z.infer<typeof roomSchema>;

export const chatMemberSchema = z.object({ id: field.id, name: z.string() });
export type ChatMember = z.infer<typeof chatMemberSchema>;

export const mutedMemberSchema = chatMemberSchema.extend({
  /** The account is gone, and the mute waits for its number to sign up again. */
  deletedAt: field.instant.optional(),
});

export const memberStandingSchema = chatMemberSchema.extend({
  staff: z.boolean(),
  muted: z.boolean(),
  barred: z.boolean(),
});
export type MemberStanding = z.infer<typeof memberStandingSchema>;

export const visitorSchema = chatMemberSchema.extend({
  signedUpAt: field.instant,
  /** How many she has written in this room. */
  messages: z.int(),
});

export const reportReasonSchema = z.enum(['abuse', 'spam', 'privacy', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportedMessageSchema = chatMessageSchema.extend({
  reportCount: z.int(),
  reasons: z.array(reportReasonSchema),
  authorMuted: z.boolean(),
});
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;
