import {
  type Action,
  found,
  type NoticeContent,
  type Standing,
  whoMay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { batches } from '../batches';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { enqueue } from '../db/enqueue';
import { toAccounts } from '../db/publish';
import { queueOutgoing } from './outgoing';

/** One account, or those of a family's guardians or a branch's staff who may do an action. */
export type Audience =
  | { parentId: string }
  | { familyId: string; standings: Standing[]; except?: string }
  | { childId: string; standings: Standing[] }
  | { branchId: string; standings: Standing[] };

export const guardiansOf = (
  familyId: string,
  action: Action = 'family.read',
) => ({ familyId, standings: whoMay(action) });

export const guardiansOfChild = (childId: string) => ({
  childId,
  standings: whoMay('family.read'),
});

/** The guardians who hear about money. */
export const payersOf = (familyId: string) =>
  guardiansOf(familyId, 'tuition.pay');

export const staffOf = (branchId: string, action: Action) => ({
  branchId,
  standings: whoMay(action),
});

export type NewNotice = NoticeContent & { to: Audience };

const PUSHES_AT_ONCE = 50;

/**
 * The parts of `notify`, for a statement that has other work to do in the same trip: `insert` goes
 * in its `with`, `columns` in its `select`, and the `noticeIds` that those give go to `sendOn`.
 */
export function notifying(context: Context, notices: NewNotice[]) {
  const { clock, push } = context;
  const flat = notices.map(({ to, kind, data }) => ({
    kind,
    data: 'branchId' in to ? { ...data, workplaceId: to.branchId } : data,
    ...to,
  }));
  return {
    insert: sql`noticed as (
      insert into notices (parent_id, family_id, kind, data, created_at)
      select reader.id, family.id, kind, data, ${clock.now()}
      from jsonb_to_recordset(${JSON.stringify(flat)}) as notice("parentId" uuid, "familyId" uuid, "childId" uuid,
        "branchId" uuid, standings text[], "except" uuid, kind text, data jsonb),
      lateral (select coalesce("familyId", (select family_id from children where id = "childId")) offset 0) family (id),
      -- The tests for null let PostgreSQL pass over a branch of the union without starting it.
      lateral (
        select id from parents where "parentId" is not null and id = "parentId" and deleted_at is null
        union all
        select parent_id from guardians
        where family_id = family.id and access = any(standings) and parent_id is distinct from "except"
        union all
        select parent_id from staff where "branchId" is not null and branch_id = "branchId" and duty = any(standings)) reader
      returning id, parent_id)`,
    columns: sql`(select coalesce(json_agg(id), '[]') from noticed) as notice_ids,
      (${toAccounts(sql`select parent_id from noticed`, { type: 'notice' })})`,
    async sendOn(trx: Db, noticeIds: number[]) {
      for (const some of batches(push ? noticeIds : [], PUSHES_AT_ONCE))
        await enqueue(trx, 'pushNotices', { noticeIds: some });
      await queueOutgoing(context, trx, flat as NoticeContent[], noticeIds);
    },
  };
}

/** Stores notices in the transaction that causes them. Badges, pushes, texts and e-mails follow its commit. */
export async function notify(context: Context, trx: Db, notices: NewNotice[]) {
  if (notices.length === 0) return [];
  const { insert, columns, sendOn } = notifying(context, notices);
  const { rows } = await sql<{ noticeIds: number[] }>`
    with ${insert} select ${columns}`.execute(trx);
  const { noticeIds } = found(rows[0]);
  await sendOn(trx, noticeIds);
  return noticeIds;
}

/** A notice about the account's safety, which also goes out by text and e-mail. */
export async function alertOwner(context: Context, trx: Db, notice: NewNotice) {
  for (const noticeId of await notify(context, trx, [notice])) {
    await enqueue(trx, 'sendNotice', { noticeId, channel: 'sms' });
    await enqueue(trx, 'sendNotice', { noticeId, channel: 'email' });
  }
}
