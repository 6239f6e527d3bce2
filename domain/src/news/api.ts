import * as z from 'zod';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import {
  chatMemberSchema,
  chatMessageSchema,
  memberStandingSchema,
  mutedMemberSchema,
  reportedMessageSchema,
  reportReasonSchema,
  roomSchema,
  visitorSchema,
} from './schemas';

const pageOfBranch = byId.extend({ cursor: field.id.optional() });
const pageOrOne = pageOfBranch.extend({ only: field.id.optional() });
const memberOfBranch = byId.extend({ memberId: field.id });

export const newsApi = {
  rooms: endpoint({
    method: 'GET',
    path: '/rooms',
    action: 'news.use',
    summary: "The caller's rooms with unread counts, and whom they block",
    input: noInput,
    output: listOf(roomSchema).extend({ blocked: z.array(chatMemberSchema) }),
    offline: true,
  }),
  history: endpoint({
    method: 'GET',
    path: '/branches/:id/messages',
    action: 'news.use',
    summary: "A room's messages, newest first, with its pins and its revision",
    input: pageOrOne,
    output: listOf(chatMessageSchema).extend({
      pins: z.array(chatMessageSchema),
      revision: z.int(),
    }),
    offline: true,
  }),
  changes: endpoint({
    method: 'GET',
    path: '/branches/:id/messages/changes',
    action: 'news.use',
    summary: 'Messages sent or changed after a revision, oldest change first',
    input: byId.extend({ since: z.string().regex(/^\d{1,15}$/) }),
    output: listOf(chatMessageSchema),
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/branches/:id/messages/read',
    action: 'news.use',
    summary: 'Mark a room as read up to a message',
    input: byId.extend({ seq: z.int().min(0) }),
    output: noOutput,
  }),
  report: endpoint({
    method: 'POST',
    path: '/messages/:id/reports',
    action: 'news.use',
    summary: "Report a message to the branch's administrators",
    input: byId.extend({ reason: reportReasonSchema }),
    output: noOutput,
  }),
  block: endpoint({
    method: 'POST',
    path: '/messages/:id/block',
    action: 'news.use',
    summary: "Hide everything but pins by a message's author from the caller",
    input: byId,
    output: noOutput,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:id',
    action: 'news.use',
    summary: "Show a blocked member's messages again",
    input: byId,
    output: noOutput,
  }),
  reports: endpoint({
    method: 'GET',
    path: '/branches/:id/reports',
    action: 'news.moderate',
    summary: 'Reported messages awaiting a decision',
    input: pageOrOne,
    output: listOf(reportedMessageSchema),
  }),
  keep: endpoint({
    method: 'DELETE',
    path: '/messages/:id/reports',
    action: 'news.moderate',
    summary:
      'Close the reports on a message and leave it in the room. Refused if it has more than `reportCount`',
    input: byId.extend({ reportCount: z.int().min(1).optional() }),
    output: noOutput,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/messages/:id',
    action: 'news.moderate',
    summary: 'Erase a message for everyone',
    input: byId,
    output: noOutput,
  }),
  removed: endpoint({
    method: 'GET',
    path: '/branches/:id/messages/removed',
    action: 'news.moderate',
    summary:
      "Who wrote the parents' messages that were removed, the last removed first",
    input: pageOfBranch,
    output: listOf(
      chatMessageSchema.pick({
        id: true,
        authorId: true,
        authorName: true,
        createdAt: true,
      }),
    ),
  }),
  visitors: endpoint({
    method: 'GET',
    path: '/branches/:id/visitors',
    action: 'news.moderate',
    summary:
      'Accounts in the room without an active enrollment, the newest first',
    input: pageOfBranch,
    output: listOf(visitorSchema),
  }),
  member: endpoint({
    method: 'GET',
    path: '/branches/:id/members/:memberId',
    action: 'news.moderate',
    summary: 'Whether an account is muted or barred at the branch',
    input: memberOfBranch,
    output: memberStandingSchema,
  }),
  muted: endpoint({
    method: 'GET',
    path: '/branches/:id/mutes',
    action: 'news.moderate',
    summary: 'Members who may read the room but not write in it',
    input: pageOfBranch,
    output: listOf(mutedMemberSchema),
  }),
  mute: endpoint({
    method: 'PUT',
    path: '/branches/:id/mutes/:memberId',
    action: 'news.moderate',
    summary: 'Stop a member from writing in the room',
    input: memberOfBranch,
    output: noOutput,
  }),
  unmute: endpoint({
    method: 'DELETE',
    path: '/branches/:id/mutes/:memberId',
    action: 'news.moderate',
    summary: 'Let a muted member write again',
    input: memberOfBranch,
    output: noOutput,
  }),
};
