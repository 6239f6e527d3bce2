import * as z from 'zod';
import { byId, endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import {
  chatMemberSchema,
  chatMessageSchema,
  reportedMessageSchema,
  reportReasonSchema,
  roomSchema,
} from './schemas';

const pageOfBranch = byId.extend({ cursor: field.id.optional() });
const memberOfBranch = byId.extend({ memberId: field.id });

export const newsApi = {
  rooms: endpoint({
    method: 'GET',
    path: '/rooms',
    access: 'user',
    summary: "The caller's rooms with unread counts, and whom they block",
    input: noInput,
    output: listOf(roomSchema).extend({ blocked: z.array(chatMemberSchema) }),
    offline: true,
  }),
  history: endpoint({
    method: 'GET',
    path: '/branches/:id/messages',
    access: 'user',
    summary: "A room's messages, newest first, with its pins and its revision",
    input: pageOfBranch,
    output: listOf(chatMessageSchema).extend({
      pins: z.array(chatMessageSchema),
      revision: z.int(),
    }),
  }),
  changes: endpoint({
    method: 'GET',
    path: '/branches/:id/messages/changes',
    access: 'user',
    summary: 'Messages sent or changed after a revision, oldest change first',
    input: byId.extend({ since: z.string().regex(/^\d{1,15}$/) }),
    output: listOf(chatMessageSchema),
  }),
  markRead: endpoint({
    method: 'PUT',
    path: '/branches/:id/messages/read',
    access: 'user',
    summary: 'Mark a room as read up to a message',
    input: byId.extend({ seq: z.int().min(0) }),
    output: noOutput,
  }),
  report: endpoint({
    method: 'POST',
    path: '/messages/:id/reports',
    access: 'user',
    summary: "Report a message to the branch's administrators",
    input: byId.extend({ reason: reportReasonSchema }),
    output: noOutput,
  }),
  block: endpoint({
    method: 'POST',
    path: '/messages/:id/block',
    access: 'user',
    summary: "Hide everything by a message's author from the caller",
    input: byId,
    output: noOutput,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/blocks/:id',
    access: 'user',
    summary: "Show a blocked member's messages again",
    input: byId,
    output: noOutput,
  }),
  reports: endpoint({
    method: 'GET',
    path: '/branches/:id/reports',
    access: 'admin',
    summary: 'Reported messages awaiting a decision',
    input: pageOfBranch,
    output: listOf(reportedMessageSchema),
  }),
  keep: endpoint({
    method: 'DELETE',
    path: '/messages/:id/reports',
    access: 'admin',
    summary: 'Close the reports on a message and leave it in the room',
    input: byId,
    output: noOutput,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/messages/:id',
    access: 'admin',
    summary: 'Erase a message for everyone',
    input: byId,
    output: noOutput,
  }),
  muted: endpoint({
    method: 'GET',
    path: '/branches/:id/mutes',
    access: 'admin',
    summary: 'Members who may read the room but not write in it',
    input: pageOfBranch,
    output: listOf(chatMemberSchema),
  }),
  mute: endpoint({
    method: 'PUT',
    path: '/branches/:id/mutes/:memberId',
    access: 'admin',
    summary: 'Stop a member from writing in the room',
    input: memberOfBranch,
    output: noOutput,
  }),
  unmute: endpoint({
    method: 'DELETE',
    path: '/branches/:id/mutes/:memberId',
    access: 'admin',
    summary: 'Let a muted member write again',
    input: memberOfBranch,
    output: noOutput,
  }),
};
