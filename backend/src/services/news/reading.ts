import {
  asSeenBy,
  type newsApi,
  PAGE_SIZE,
  pageOf,
  type Parsed,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { branchesFor } from '../../access/authorize';
import type { CallerContext } from '../../context';
import { listBlocked } from './blocks';
import { enterRoom, selectRooms } from './membership';
import { messagesIn, seqAt, visibleTo } from './messages';
import { readPins } from './pins';

/** A badge stops at "99+", so older messages need no counting. */
const UNREAD_HORIZON = 200;

export async function listRooms({ db, caller }: CallerContext) {
  const shown = visibleTo({
    id: caller.id,
    branchId: sql`room.branch_id`,
    hidden: sql`room.hidden`,
    visitorAfter: sql`room.visitor_after`,
  });
  const items = await db
    .with(
      cte => cte('room').materialized(),
      () => selectRooms(db, caller.id),
    )
    .selectFrom('room')
    .select([
      'branchId',
      'name',
      'muted',
      sql<boolean>`visitor_after is not null`.as('visitor'),
      sql<number>`(select coalesce(max(seq), 0) from chat_messages m where branch_id = room.branch_id and ${shown})`.as(
        'lastSeq',
      ),
      sql<number>`(
        select count(*) from (
          select author_id, seq, pinned, removed_at, created_at from chat_messages
          where branch_id = room.branch_id and seq > coalesce(
            (select seq from chat_reads where parent_id = ${caller.id} and branch_id = room.branch_id), 0)
          order by seq desc limit ${sql.lit(UNREAD_HORIZON)}) m
        where removed_at is null and author_id <> ${caller.id} and ${shown}
          and created_at >= (select created_at from parents where id = ${caller.id}))`.as(
        'unread',
      ),
      sql<number>`(
        select count(distinct message_id) from chat_reports
        where branch_id = room.branch_id and branch_id = any(${branchesFor(caller, 'news.moderate')}) and closed_at is null)`.as(
        'reports',
      ),
    ])
    .orderBy('name')
    .execute();
  return { items, blocked: await listBlocked(db, caller.id) };
}

export async function readMessages(
  { db, caller }: CallerContext,
  { id, cursor, only }: Parsed<typeof newsApi.history>,
) {
  const reader = await enterRoom(db, caller.id, id);
  // Read first: a change made meanwhile is then met again on catching up, and never missed.
  const { revision } = await db
    .selectFrom('chatMessages')
    .select(sql<number>`coalesce(max(revision), 0)`.as('revision'))
    .where('branchId', '=', id)
    .executeTakeFirstOrThrow();
  const messages = await messagesIn(db, id)
    .where(visibleTo(reader))
    .where(eb => eb.and({ 'm.id': only }))
    .where('m.seq', '<', seqAt(cursor))
    .orderBy('m.seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    ...pageOf(messages.map(message => asSeenBy(reader, message))),
    pins: (await readPins(db, id)).map(pin => asSeenBy(reader, pin)),
    revision,
  };
}

export async function readChanges(
  { db, caller }: CallerContext,
  { id, since }: Parsed<typeof newsApi.changes>,
) {
  const reader = await enterRoom(db, caller.id, id);
  const changed = await messagesIn(db, id)
    .where(eb => eb.or([visibleTo(reader), eb.ref('m.wasPinned')]))
    .where('m.revision', '>', Number(since))
    .orderBy('m.revision')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextCursor } = pageOf(
    changed.map(message => asSeenBy(reader, message)),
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
