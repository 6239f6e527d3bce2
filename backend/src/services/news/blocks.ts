import { maskName, MAX_BLOCKS, maySee, Problem } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { recheckRooms } from '../../db/publish';
import { transaction } from '../../db/transaction';
import { enterRoom, visitorAfter } from './membership';
import { messageById } from './messages';

/** A name is masked unless the reader could also see it whole in a room, or a block would unmask it. */
export async function listBlocked(db: Db, parentId: string) {
  const blocked = await db
    .selectFrom('chatBlocks')
    .innerJoin('parents', 'parents.id', 'blockedId')
    .select([
      'id',
      'name',
      sql<boolean>`exists (
        select from chat_members room
        where room.parent_id = ${parentId} and ${visitorAfter} is null and exists (
          select from chat_messages where author_id = blocked_id and branch_id = room.branch_id))`.as(
        'named',
      ),
    ])
    .where('parentId', '=', parentId)
    .orderBy('id')
    .execute();
  return blocked
    .map(({ id, name, named }) => ({ id, name: named ? name : maskName(name) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Someone else's message, which the reader can see. */
export async function messageOfAnother(db: Db, readerId: string, id: string) {
  const message = await messageById(db, id);
  const room = await enterRoom(db, readerId, message.branchId);
  if (message.removedAt || !maySee(room, message))
    throw new Problem('not_found');
  if (message.authorId === readerId) throw new Problem('own_message');
  return { message, room };
}

export const blockAuthor = (
  { db, caller }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async trx => {
    await lock(trx, { parents: caller.id });
    const { message } = await messageOfAnother(trx, caller.id, id);
    if (message.staff) throw new Problem('staff_always_heard');
    if ((await listBlocked(trx, caller.id)).length >= MAX_BLOCKS)
      throw new Problem('too_many_blocks');
    await trx
      .insertInto('chatBlocks')
      .values({ parentId: caller.id, blockedId: message.authorId })
      .onConflict(twice => twice.doNothing())
      .execute();
    await recheckRooms(trx, caller.id);
  });

export const unblockMember = (
  { db, caller }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async trx => {
    await trx
      .deleteFrom('chatBlocks')
      .where('parentId', '=', caller.id)
      .where('blockedId', '=', id)
      .execute();
    await recheckRooms(trx, caller.id);
  });
