import {
  type inboxApi,
  MOST_UNREAD_NOTICES,
  type NoticeContent,
  PAGE_SIZE,
  pageOf,
  type Parsed,
  wordNotice,
} from '@hoopbell/domain';
import type { CallerContext } from '../context';

export async function listNotices(
  { db, caller, language }: CallerContext,
  { cursor = Number.MAX_SAFE_INTEGER }: Parsed<typeof inboxApi.notices>,
) {
  const rows = await db
    .selectFrom('notices')
    .select(['id', 'kind', 'data', 'createdAt', 'readAt'])
    .where('parentId', '=', caller.id)
    .where('id', '<', cursor)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(
    rows.map(({ id, createdAt, readAt, ...content }) => ({
      id,
      createdAt,
      read: readAt !== null,
      ...wordNotice(content as NoticeContent, language),
    })),
  );
}

export async function countUnread({ db, caller }: CallerContext) {
  const unread = await db
    .selectFrom('notices')
    .select('id')
    .where('parentId', '=', caller.id)
    .where('readAt', 'is', null)
    .limit(MOST_UNREAD_NOTICES)
    .execute();
  return { count: unread.length };
}

export async function markRead(
  { db, caller, clock }: CallerContext,
  { id, andEarlier }: Parsed<typeof inboxApi.markRead>,
) {
  await db
    .updateTable('notices')
    .set({ readAt: clock.now() })
    .where('parentId', '=', caller.id)
    .where('id', andEarlier ? '<=' : '=', id)
    .where('readAt', 'is', null)
    .execute();
}
