import * as z from 'zod';
import { endpoint, listOf, noInput, noOutput } from '../core/endpoint';
import * as field from '../core/fields';
import { noticeLinkSchema } from '../core/notice';

/** Badges show "99+" from here on, so counting stops. */
export const MOST_UNREAD_NOTICES = 100;

const noticeSchema = z.object({
  id: z.int().positive(),
  title: z.string(),
  body: z.string(),
  link: noticeLinkSchema,
  /** Of a notice to staff: the branch at which its link opens. */
  workplaceId: field.id.optional(),
  createdAt: field.instant,
  read: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const inboxApi = {
  notices: endpoint({
    method: 'GET',
    path: '/notices',
    action: 'account.use',
    summary: "The caller's notices, newest first, in the request's language",
    input: z.object({ cursor: z.coerce.number().int().positive().optional() }),
    output: listOf(noticeSchema),
    offline: true,
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notices/unread',
    action: 'account.use',
    summary: `How many notices are unread, up to ${MOST_UNREAD_NOTICES}`,
    input: noInput,
    output: z.object({ count: z.int() }),
    offline: true,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notices/read',
    action: 'account.use',
    summary: 'Mark a notice as read, alone or with all before it',
    input: noticeSchema
      .pick({ id: true })
      .extend({ andEarlier: z.boolean().default(false) }),
    output: noOutput,
  }),
};
