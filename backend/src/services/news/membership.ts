import { Problem } from '@hoopbell/domain';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { publish, topic } from '../../realtime/publish';
import { eraseMessages, hiddenAuthors } from './messages';

/** The rooms open to an account. */
export const selectRooms = (db: Db, parentId: string) =>
  db
    .selectFrom('chatMembers as room')
    .innerJoin('branches', 'branches.id', 'room.branchId')
    .where('room.parentId', '=', parentId)
    .select(({ exists, selectFrom }) => [
      'room.branchId',
      'branches.name',
      exists(
        selectFrom('chatMutes as mute')
          .select('mute.parentId')
          .where('mute.parentId', '=', parentId)
          .whereRef('mute.branchId', '=', 'room.branchId'),
      )
        .$castTo<boolean>()
        .as('muted'),
    ]);

export async function enterRoom(db: Db, parentId: string, branchId: string) {
  const room = await selectRooms(db, parentId)
    .where('room.branchId', '=', branchId)
    .executeTakeFirst();
  if (!room) throw new Problem('not_in_room');
  return room;
}

/** For each room that an account may hear, the authors whom it does not. */
export async function hearingOf(db: Db, parentId: string) {
  const rooms = await selectRooms(db, parentId)
    .select(eb => hiddenAuthors(parentId, eb.ref('room.branchId')).as('hidden'))
    .execute();
  return new Map(rooms.map(room => [room.branchId, room.hidden]));
}

/** Has the account's open sockets, on every server, look again at what they may hear. */
export const recheckRooms = (trx: Db, parentId: string) =>
  publish(trx, [topic.user(parentId)], { type: 'rooms' });

export async function eraseMemberFromNews(
  { clock }: Context,
  trx: Db,
  parentId: string,
) {
  const written = await trx
    .selectFrom('chatMessages')
    .select(['id', 'branchId'])
    .where('authorId', '=', parentId)
    .where('removedAt', 'is', null)
    .execute();
  const branches = [...new Set(written.map(message => message.branchId))];
  await lock(trx, { branches });
  await eraseMessages(
    trx,
    written.map(message => message.id),
    clock.now(),
  );
  for (const table of [
    'chatReads',
    'chatBlocks',
    'chatMutes',
    'chatReports',
  ] as const)
    await trx.deleteFrom(table).where('parentId', '=', parentId).execute();
  await trx
    .deleteFrom('chatBlocks')
    .where('blockedId', '=', parentId)
    .execute();
  await publish(trx, branches.map(topic.room), { type: 'rooms' });
}
