import { Problem } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { type Given, hotRead } from '../../db/hotRead';
import { lock } from '../../db/locks';
import { publish, topic } from '../../db/publish';
import { isBarred } from '../bars/check';
import { keepRestrictions } from '../bars/numbers';
import { voicesOf, worksAt } from '../staff/duties';
import { eraseMessages } from './messages';

export const mutedAt = (parentId: Given, branchId: Given) =>
  sql<boolean>`exists (select from chat_mutes mute where mute.parent_id = ${parentId} and mute.branch_id = ${branchId})`;

/** `Reader.visitorAfter`, for a row of `chat_members` named `room`. */
export const visitorAfter = sql<number | null>`(
  select least(case when reader.current_branch_id = room.branch_id then reader.news_after end, seats.news_after)
  from parents reader, lateral (
    select min(e.news_after) as news_after, bool_or(e.status = 'active') as enrolled
    from guardians
    join children using (family_id)
    join enrollments e on e.child_id = children.id and e.status in ('pending', 'active')
    join classes on classes.id = e.class_id
    where guardians.parent_id = reader.id and classes.branch_id = room.branch_id) seats
  where reader.id = room.parent_id and seats.enrolled is not true
    and not ${worksAt(sql`reader.id`, sql`room.branch_id`)})`;

/** `Reader.hidden`, likewise. A room's staff see everyone and are seen by everyone. */
const hiddenAuthors = sql<string[]>`array(
  select blocked_id from chat_blocks block
  where block.parent_id = room.parent_id
    and not array[block.parent_id, block.blocked_id] && ${voicesOf(sql`room.branch_id`)})`;

/** The rooms open to an account. Each row is also that room's `Reader`. */
export const selectRooms = (db: Db, parentId: Given) =>
  db
    .selectFrom('chatMembers as room')
    .innerJoin('branches', 'branches.id', 'room.branchId')
    .where('room.parentId', '=', parentId)
    .select([
      'room.parentId as id',
      'room.branchId',
      'branches.name',
      mutedAt(parentId, sql`room.branch_id`).as('muted'),
      hiddenAuthors.as('hidden'),
      visitorAfter.as('visitorAfter'),
    ]);

const roomOf = hotRead(
  { parentId: 'uuid', branchId: 'uuid' },
  ({ parentId, branchId }, db) =>
    selectRooms(db, parentId).where('room.branchId', '=', branchId),
);

export const findRoom = async (db: Db, parentId: string, branchId: string) =>
  (await roomOf(db, { parentId, branchId })).at(0);

/** Why a room is closed to an account. */
export const roomRefusal = async (db: Db, parentId: string, branchId: string) =>
  new Problem(
    (await isBarred(db, parentId, branchId)) ? 'barred' : 'not_in_room',
  );

export async function enterRoom(db: Db, parentId: string, branchId: string) {
  const room = await findRoom(db, parentId, branchId);
  if (!room) throw await roomRefusal(db, parentId, branchId);
  return room;
}

/** The account as a reader of each room that it may hear. */
export async function hearingOf(db: Db, parentId: string) {
  const rooms = await selectRooms(db, parentId).execute();
  return new Map(rooms.map(room => [room.branchId, room]));
}

export async function eraseMemberFromNews(
  context: Context,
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
    context.clock.now(),
  );
  for (const table of ['chatReads', 'chatBlocks', 'chatReports'] as const)
    await trx.deleteFrom(table).where('parentId', '=', parentId).execute();
  await trx
    .deleteFrom('chatBlocks')
    .where('blockedId', '=', parentId)
    .execute();
  await keepRestrictions(context, trx, parentId);
  await publish(trx, branches.map(topic.room), { type: 'rooms' });
}
