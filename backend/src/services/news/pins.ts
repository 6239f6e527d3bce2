import {
  asSeenBy,
  type ChatMessage,
  displacedPins,
  excerptOf,
  pinsOf,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { hotRead } from '../../db/hotRead';
import { transaction } from '../../db/transaction';
import { spend } from '../../limits/throttle';
import { notify } from '../../notices/notify';
import { worksAt } from '../staff/duties';
import { PINS_CHANGED } from './limits';
import { enterRoom, findRoom } from './membership';
import { announce, lockMessage, messagesIn, revise } from './messages';

const pinnedIn = hotRead({ branchId: 'uuid' }, ({ branchId }, db) =>
  messagesIn(db, branchId).where('m.pinnedAt', 'is not', null),
);

export const readPins = async (db: Db, branchId: string) =>
  pinsOf(await pinnedIn(db, { branchId }));

export async function latestPin(
  db: Db,
  branchId: string,
  readerId: string,
): Promise<ChatMessage | null> {
  const [pin] = await readPins(db, branchId);
  const reader = pin && (await findRoom(db, readerId, branchId));
  return reader ? asSeenBy(reader, pin) : null;
}

async function setPin(trx: Db, id: string, pinnedAt: Date | null) {
  await revise(trx, { pinnedAt }).where('id', '=', id).execute();
  await announce(trx, pinnedAt ? 'pinned' : 'unpinned', id);
}

/** The member `room` has had children at its branch, and now has none in a class or a line there. She may still read it. */
const hasLeft = sql<boolean>`(
  select not bool_or(tie.holds) from guardians g join children ch using (family_id), lateral (
    select class_id, status in ('pending', 'active') as holds from enrollments where child_id = ch.id
    union all select class_id, true from waitlist where child_id = ch.id and outcome is null) tie
  where g.parent_id = room.parent_id and (select branch_id from classes where id = tie.class_id) = room.branch_id) is true`;

async function tellMembers(context: CallerContext, trx: Db, pin: ChatMessage) {
  const { branchId } = pin;
  const room = await enterRoom(trx, context.caller.id, branchId);
  const members = await trx
    .selectFrom('chatMembers as room')
    .select('parentId')
    .where('branchId', '=', branchId)
    .where('parentId', '<>', context.caller.id)
    .where(
      sql<boolean>`(not (${hasLeft}) or ${worksAt(sql`room.parent_id`, branchId)})`,
    )
    .execute();
  const data = {
    branchId,
    branchName: room.name,
    messageId: pin.id,
    excerpt: excerptOf(pin.body),
  };
  await notify(
    context,
    trx,
    members.map(({ parentId }) => ({
      to: { parentId },
      kind: 'news_pinned',
      data,
    })),
  );
}

export async function pinMessage(
  context: CallerContext,
  id: string,
  displaces?: string | null,
) {
  const { db, caller, clock } = context;
  await spend(context, PINS_CHANGED, caller.id);
  await transaction(db, async trx => {
    const message = await lockMessage(trx, id);
    if (message.removedAt) throw new Problem('not_found');
    // Nothing changes, but whoever asked is waiting for an answer.
    if (message.pinned) return announce(trx, 'pinned', id);
    const displaced = displacedPins(await readPins(trx, message.branchId));
    if (displaces !== undefined && displaced.some(old => old.id !== displaces))
      throw new Problem('pins_changed');
    for (const old of displaced) await setPin(trx, old.id, null);
    await setPin(trx, id, clock.now());
    await tellMembers(context, trx, message);
  });
}

export async function unpinMessage(context: CallerContext, id: string) {
  const { db, caller } = context;
  await spend(context, PINS_CHANGED, caller.id);
  await transaction(db, async trx => {
    await lockMessage(trx, id);
    await setPin(trx, id, null);
  });
}
