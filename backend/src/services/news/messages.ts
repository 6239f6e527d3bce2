import { type ChatEvent, found, type Reader } from '@hoopbell/domain';
import { type Expression, sql, type Updateable } from 'kysely';
import type { Db } from '../../db/connect';
import type { Given } from '../../db/hotRead';
import { lock } from '../../db/locks';
import { publish, topic } from '../../db/publish';
import type { Tables } from '../../db/tables';
import { voicesOf } from '../staff/duties';

const byStaff = sql<boolean>`(m.author_id = any(${voicesOf(sql`m.branch_id`)}))`;

/** Messages as the API gives them. Of an author they tell only the name. */
export const selectMessages = (db: Db) =>
  db
    .selectFrom('chatMessages as m')
    .innerJoin('parents as author', 'author.id', 'm.authorId')
    .select([
      'm.id',
      'm.seq',
      'm.revision',
      'm.branchId',
      'm.authorId',
      'm.clientId',
      'm.body',
      'm.pinned',
      'm.pinnedAt',
      'm.removedAt',
      'm.createdAt',
      sql<boolean>`m.visitor and not ${byStaff}`.as('visitor'),
      sql<string>`case when m.removed_at is null then author.name else '' end`.as(
        'authorName',
      ),
      byStaff.as('staff'),
    ]);

type InRoom = Reader & { branchId: string };

/** `maySee` in SQL, for messages named `m`, so that pages and counts hold only what the reader gets. */
export const visibleTo = (reader: {
  [K in keyof InRoom]: InRoom[K] | Expression<InRoom[K]>;
}) => sql<boolean>`(
  (m.seq > coalesce(${reader.visitorAfter}::bigint, 0) and m.author_id <> all(${reader.hidden}))
  or m.pinned or m.author_id = ${reader.id}
  or m.author_id = any(${voicesOf(reader.branchId)}))`;

export const messagesIn = (db: Db, branchId: Given) =>
  selectMessages(db).where('m.branchId', '=', branchId);

/** The place of the message that a cursor names, or one past all messages. */
export const seqAt = (cursor: string | undefined) =>
  cursor
    ? sql<number>`(select seq from chat_messages where id = ${cursor})`
    : Number.MAX_SAFE_INTEGER;

export const messageById = async (db: Db, id: string) =>
  found(await selectMessages(db).where('m.id', '=', id).executeTakeFirst());

/** A message read with its room locked. */
export async function lockMessage(trx: Db, id: string) {
  const { branchId } = await messageById(trx, id);
  await lock(trx, { branches: branchId });
  return messageById(trx, id);
}

export async function announce(trx: Db, type: ChatEvent['type'], id: string) {
  const message = await messageById(trx, id);
  await publish(trx, [topic.room(message.branchId)], { type, ...message });
}

/** Changes messages of locked rooms, so that a client catching up learns of it. */
export const revise = (trx: Db, change: Updateable<Tables['chatMessages']>) =>
  trx.updateTable('chatMessages').set({
    ...change,
    wasPinned: sql`was_pinned or pinned`,
    revision: sql`nextval('chat_revisions')`,
  });

/** Erases the text of messages in locked rooms, wherever it is quoted too. */
export async function eraseMessages(trx: Db, ids: string[], removedAt: Date) {
  const anyOfThem = sql<string>`any(${ids})`;
  await revise(trx, { body: '', pinnedAt: null, removedAt })
    .where('id', '=', anyOfThem)
    .execute();
  await trx
    .deleteFrom('chatReports')
    .where('messageId', '=', anyOfThem)
    .execute();
  await sql`delete from notices
    where (kind = 'news_pinned' or kind = 'message_reported') and data ->> 'messageId' = ${anyOfThem}`.execute(
    trx,
  );
}
