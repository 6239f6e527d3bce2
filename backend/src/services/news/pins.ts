import {
  type ChatMessage,
  displacedPins,
  excerptOf,
  pinsOf,
  Problem,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { notify } from '../notices/notify';
import { spend } from '../throttle';
import { PINS_CHANGED } from './limits';
import { enterRoom } from './membership';
import { announce, lockForAdmin, messagesFor, revise } from './messages';

export const readPins = async (db: Db, branchId: string, readerId: string) =>
  pinsOf(
    await messagesFor(db, branchId, readerId)
      .where('m.pinnedAt', 'is not', null)
      .execute(),
  );

export const latestPin = async (
  db: Db,
  branchId: string,
  readerId: string,
): Promise<ChatMessage | null> =>
  (await readPins(db, branchId, readerId))[0] ?? null;

async function setPin(trx: Db, id: string, pinnedAt: Date | null) {
  await revise(trx, { pinnedAt }).where('id', '=', id).execute();
  await announce(trx, pinnedAt ? 'pinned' : 'unpinned', id);
}

async function tellMembers(context: CallerContext, trx: Db, pin: ChatMessage) {
  const { branchId } = pin;
  const room = await enterRoom(trx, context.caller.id, branchId);
  const blockers = trx
    .selectFrom('chatBlocks')
    .select('parentId')
    .where('blockedId', '=', pin.authorId);
  const members = await trx
    .selectFrom('chatMembers')
    .select('parentId')
    .where('branchId', '=', branchId)
    .where('parentId', '<>', context.caller.id)
    .$if(!pin.staff, query => query.where('parentId', 'not in', blockers))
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
    members.map(({ parentId }) => ({ parentId, kind: 'news_pinned', data })),
  );
}

export async function pinMessage(context: CallerContext, id: string) {
  const { db, caller, clock } = context;
  await spend(context, PINS_CHANGED, caller.id);
  await transaction(db, async trx => {
    const message = await lockForAdmin(trx, caller, id);
    if (message.removedAt) throw new Problem('not_found');
    // Nothing changes, but whoever asked is waiting for an answer.
    if (message.pinned) return announce(trx, 'pinned', id);
    const pins = await readPins(trx, message.branchId, caller.id);
    for (const old of displacedPins(pins)) await setPin(trx, old.id, null);
    await setPin(trx, id, clock.now());
    await tellMembers(context, trx, message);
  });
}

export async function unpinMessage(context: CallerContext, id: string) {
  const { db, caller } = context;
  await spend(context, PINS_CHANGED, caller.id);
  await transaction(db, async trx => {
    await lockForAdmin(trx, caller, id);
    await setPin(trx, id, null);
  });
}
