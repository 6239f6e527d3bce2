import { MAX_BLOCKS, Problem } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { enterRoom, recheckRooms } from './membership';
import { messageById } from './messages';

export const listBlocked = (db: Db, parentId: string) =>
  db
    .selectFrom('chatBlocks')
    .innerJoin('parents', 'parents.id', 'blockedId')
    .select(['id', 'name'])
    .where('parentId', '=', parentId)
    .orderBy('name')
    .orderBy('id')
    .execute();

/** Someone else's message, in a room that the reader may enter. */
export async function messageOfAnother(db: Db, readerId: string, id: string) {
  const message = await messageById(db, id);
  const room = await enterRoom(db, readerId, message.branchId);
  if (message.removedAt) throw new Problem('not_found');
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
