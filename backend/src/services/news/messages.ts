import { type ChatEvent, found } from '@hoopbell/domain';
import { type Expression, sql, type Updateable } from 'kysely';
import type { Caller } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import type { Tables } from '../../db/tables';
import { publish, topic } from '../../realtime/publish';
import { assertAdminOf } from '../access';

/** Messages as the API gives them. Of an author they tell only the name. */
export const selectMessages = (db: Db) =>
  db
    .selectFrom('chatMessages as m')
    .innerJoin('parents as author', 'author.id', 'm.authorId')
    .selectAll('m')
    .select([
      sql<string>`case when m.removed_at is null then author.name else '' end`.as(
        'authorName',
      ),
      sql<boolean>`author.admin_branch_id is not distinct from m.branch_id`.as(
        'staff',
      ),
    ]);

/** The authors whom a reader does not see in a room. Its staff see everyone and are seen by everyone. */
export const hiddenAuthors = (
  readerId: string,
  branchId: string | Expression<string>,
) => sql<string[]>`array(
  select blocked_id from chat_blocks block
  where block.parent_id = ${readerId} and not exists (
    select from parents staff
    where staff.id in (block.parent_id, block.blocked_id) and staff.admin_branch_id = ${branchId}))`;

export const messagesFor = (db: Db, branchId: string, readerId: string) =>
  selectMessages(db)
    .where('m.branchId', '=', branchId)
    .where(
      sql<boolean>`m.author_id <> all(${hiddenAuthors(readerId, branchId)})`,
    );

/** The place of the message that a cursor names, or one past all messages. */
export const seqAt = (cursor: string | undefined) =>
  cursor
    ? sql<number>`(select seq from chat_messages where id = ${cursor})`
    : Number.MAX_SAFE_INTEGER;

export const messageById = async (db: Db, id: string) =>
  found(await selectMessages(db).where('m.id', '=', id).executeTakeFirst());

/** A message of the caller's own branch, read with its room locked. */
export async function lockForAdmin(trx: Db, caller: Caller, id: string) {
  const { branchId } = await messageById(trx, id);
  assertAdminOf(caller, branchId);
  await lock(trx, { branches: branchId });
  return messageById(trx, id);
}

export async function announce(trx: Db, type: ChatEvent['type'], id: string) {
  const message = await messageById(trx, id);
  await publish(trx, [topic.room(message.branchId)], { type, ...message });
}

/** Changes messages of locked rooms, so that a client catching up learns of it. */
export const revise = (trx: Db, change: Updateable<Tables['chatMessages']>) =>
  trx
    .updateTable('chatMessages')
    .set({ ...change, revision: sql`nextval('chat_revisions')` });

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
  await sql`delete from notices where kind = 'news_pinned' and data ->> 'messageId' = ${anyOfThem}`.execute(
    trx,
  );
}
