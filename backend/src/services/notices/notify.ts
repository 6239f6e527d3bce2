import type { NoticeContent } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { enqueue } from '../../jobs/enqueue';
import { broadcasts, topic } from '../../realtime/publish';

export type NewNotice = NoticeContent & { parentId: string };

/** Stores notices in the transaction that causes them. Badges and pushes follow its commit. */
export async function notify(
  { clock, push }: Context,
  trx: Db,
  notices: NewNotice[],
) {
  if (notices.length === 0) return [];
  const readers = [
    ...new Set(notices.map(({ parentId }) => topic.user(parentId))),
  ];
  const { rows } = await sql<{ ids: number[] | null }>`
    with stored as (
      insert into notices (parent_id, kind, data, created_at)
      select "parentId", kind, data, ${clock.now()}
      from jsonb_to_recordset(${JSON.stringify(notices)}) as notice("parentId" uuid, kind text, data jsonb)
      where (select deleted_at is null from parents where id = "parentId")
      returning id)
    select json_agg(id) as ids, (${broadcasts(readers, { type: 'notice' })}) from stored`.execute(
    trx,
  );
  const noticeIds = rows[0]?.ids ?? [];
  if (push) await enqueue(trx, 'pushNotices', { noticeIds });
  return noticeIds;
}

/** A notice about the account's safety, which also goes out by text and e-mail. */
export async function alertOwner(context: Context, trx: Db, notice: NewNotice) {
  for (const noticeId of await notify(context, trx, [notice])) {
    await enqueue(trx, 'sendNotice', { noticeId, channel: 'sms' });
    await enqueue(trx, 'sendNotice', { noticeId, channel: 'email' });
  }
}
