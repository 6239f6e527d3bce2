import { type NoticeContent, wordNotice } from '@hoopbell/domain';
import type { Context } from '../context';
import { enqueue, type Payloads } from '../db/enqueue';
import { linkTo } from '../links';
import { confirmedDestinationsOf, type Destination, sendTo } from './channels';

export async function wordedNotices({ db }: Context, ids: number[]) {
  const rows = await db
    .selectFrom('notices')
    .innerJoin('parents', 'parents.id', 'parentId')
    .select([
      'notices.id',
      'parentId',
      'kind',
      'data',
      'language',
      'phone',
      'email',
      'phoneConfirmed',
      'emailConfirmed',
    ])
    .where(eb => eb('notices.id', '=', eb.fn.any(eb.val(ids))))
    .orderBy('notices.id')
    .execute();
  return rows.map(row => ({
    ...row,
    message: wordNotice(row as NoticeContent, row.language),
  }));
}

export async function pushNotices(
  context: Context,
  { noticeIds }: Payloads['pushNotices'],
) {
  const notices = await wordedNotices(context, noticeIds);
  await Promise.all(
    notices.map(async ({ id, parentId, message }) => {
      try {
        await context.push?.notify(parentId, { ...message, noticeId: id });
      } catch (error) {
        if (noticeIds.length === 1) throw error;
        // Tried again on its own, so that the others are not pushed twice.
        await enqueue(context.db, 'pushNotices', { noticeIds: [id] });
      }
    }),
  );
}

export async function sendNotice(
  context: Context,
  { noticeId, channel }: Payloads['sendNotice'],
) {
  const [notice] = await wordedNotices(context, [noticeId]);
  const destination =
    notice &&
    confirmedDestinationsOf(context, notice).find(
      each => each.channel === channel,
    );
  if (destination) await sendWorded(context, destination, notice.message);
}

export function sendWorded(
  context: Context,
  destination: Destination,
  { title, body, link }: ReturnType<typeof wordNotice>,
) {
  const lines = [title, body];
  if (context.publicUrl)
    lines.push(linkTo(context, link.to === 'security' ? 'Security' : 'Inbox'));
  return sendTo(context, destination, title, lines.join('\n'));
}
