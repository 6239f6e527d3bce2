import { Problem } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { spend } from '../../limits/throttle';
import { MESSAGES_SENT } from './limits';
import { enterRoom } from './membership';
import { announce, selectMessages } from './messages';

export const sentBefore = ({ db, caller }: CallerContext, clientId: string) =>
  selectMessages(db)
    .where('m.authorId', '=', caller.id)
    .where('m.clientId', '=', clientId)
    .executeTakeFirst();

export async function postMessage(
  context: CallerContext,
  message: { branchId: string; body: string; clientId?: string },
) {
  const { db, caller, clock } = context;
  await spend(context, MESSAGES_SENT, caller.id);
  await transaction(db, async trx => {
    // The author is locked too, so that nothing is posted by an account as it is erased.
    await lock(trx, { branches: message.branchId, parents: caller.id });
    const { muted, visitorAfter } = await enterRoom(
      trx,
      caller.id,
      message.branchId,
    );
    if (muted) throw new Problem('muted');
    const added = await trx
      .insertInto('chatMessages')
      .values({
        ...message,
        authorId: caller.id,
        visitor: visitorAfter !== null,
        createdAt: clock.now(),
      })
      .onConflict(twice => twice.columns(['authorId', 'clientId']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added) await announce(trx, 'message', added.id);
  });
}
