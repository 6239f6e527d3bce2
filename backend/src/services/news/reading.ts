import { type newsApi, PAGE_SIZE, pageOf, type Parsed } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import { listBlocked } from './blocks';
import { enterRoom, selectRooms } from './membership';
import { hiddenAuthors, messagesFor, seqAt } from './messages';
import { readPins } from './pins';

/** A badge stops at "99+", so older messages need no counting. */
const UNREAD_HORIZON = 200;

export async function listRooms({ db, caller }: CallerContext) {
  const shown = sql`author_id <> all(${hiddenAuthors(caller.id, sql`room.branch_id`)})`;
  const items = await selectRooms(db, caller.id)
    .select([
      sql<number>`(select coalesce(max(seq), 0) from chat_messages where branch_id = room.branch_id and ${shown})`.as(
        'lastSeq',
      ),
      sql<number>`(
        select count(*) from (
          select author_id, removed_at, created_at from chat_messages
          where branch_id = room.branch_id and seq > coalesce(
            (select seq from chat_reads where parent_id = ${caller.id} and branch_id = room.branch_id), 0)
          order by seq desc limit ${sql.lit(UNREAD_HORIZON)}) recent
        where removed_at is null and author_id <> ${caller.id} and ${shown}
          and created_at >= (select created_at from parents where id = ${caller.id}))`.as(
        'unread',
      ),
      sql<number>`(
        select count(distinct message_id) from chat_reports
        where branch_id = room.branch_id and branch_id = ${caller.adminBranchId} and closed_at is null)`.as(
        'reports',
      ),
    ])
    .orderBy('branches.name')
    .execute();
  return { items, blocked: await listBlocked(db, caller.id) };
}

export async function readMessages(
  { db, caller }: CallerContext,
  { id, cursor }: Parsed<typeof newsApi.history>,
) {
  await enterRoom(db, caller.id, id);
  // Read first: a change made meanwhile is then met again on catching up, and never missed.
  const { revision } = await db
    .selectFrom('chatMessages')
    .select(sql<number>`coalesce(max(revision), 0)`.as('revision'))
    .where('branchId', '=', id)
    .executeTakeFirstOrThrow();
  const messages = await messagesFor(db, id, caller.id)
    .where('m.seq', '<', seqAt(cursor))
    .orderBy('m.seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    ...pageOf(messages),
    pins: await readPins(db, id, caller.id),
    revision,
  };
}

export async function readChanges(
  { db, caller }: CallerContext,
  { id, since }: Parsed<typeof newsApi.changes>,
) {
  await enterRoom(db, caller.id, id);
  const { items, nextCursor } = pageOf(
    await messagesFor(db, id, caller.id)
      .where('m.revision', '>', Number(since))
      .orderBy('m.revision')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
  return { items, nextCursor: nextCursor && String(items.at(-1)?.revision) };
}

export async function markRead(
  { db, caller }: CallerContext,
  { id, seq }: Parsed<typeof newsApi.markRead>,
) {
  await enterRoom(db, caller.id, id);
  await sql`
    insert into chat_reads (parent_id, branch_id, seq)
    select ${caller.id}, ${id}, least(${seq}, coalesce(max(seq), 0)) from chat_messages where branch_id = ${id}
    on conflict (parent_id, branch_id) do update set seq = greatest(chat_reads.seq, excluded.seq)`.execute(
    db,
  );
}
