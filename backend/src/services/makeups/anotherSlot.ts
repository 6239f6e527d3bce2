import { type makeupsApi, type Parsed, Problem } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { guardiansOf, notify } from '../../notices/notify';
import { about, changeMakeup, WITH_SLOT } from './change';
import { lockForDecision, slotGone } from './decide';
import { loadMakeup } from './lists';
import { assertUntaken } from './release';
import { judgeSlot } from './slots';

/** Turns down the slot but not the makeup: the request goes back to its parent. */
export const askAnotherSlot = (
  context: CallerContext,
  { reason, ...shown }: Parsed<typeof makeupsApi.askAnotherSlot>,
) =>
  transaction(context.db, async trx => {
    const makeup = await lockForDecision(context, trx, shown);
    await assertUntaken(trx, makeup, context.clock.now());
    if (!makeup.target) throw new Problem('makeup_moved');

    await notify(context, trx, [
      {
        to: guardiansOf(makeup.familyId),
        kind: 'makeup_slot_turned_down',
        data: { ...about(makeup), session: makeup.target, reason },
      },
    ]);
    return changeMakeup(context, trx, makeup, {
      status: 'pending',
      targetSessionId: null,
      turnedDownSessionId: makeup.targetSessionId,
      turnedDownReason: reason,
    });
  });

/** The way back from `askAnotherSlot`: the request waits for a decision on its slot again. */
export const reconsiderSlot = (
  context: CallerContext,
  { id }: { id: string },
) =>
  transaction(context.db, async trx => {
    const seen = await loadMakeup(trx, id);
    const slotId = seen.turnedDownSessionId;
    await lock(trx, {
      children: seen.childId,
      sessions: [seen.missedSessionId, slotId ?? []].flat(),
    });
    const makeup = await loadMakeup(trx, id);
    if (makeup.status !== 'pending') throw new Problem('makeup_settled');

    const judged =
      makeup.turnedDownSessionId === slotId
        ? await judgeSlot(trx, makeup, slotId, context.clock.now())
        : undefined;
    if (!judged || judged.refusal)
      throw slotGone(context, judged?.refusal ?? null);

    await notify(context, trx, [
      {
        to: guardiansOf(makeup.familyId),
        kind: 'makeup_restored',
        data: { ...about(makeup), session: judged.slot, status: 'pending' },
      },
    ]);
    return changeMakeup(context, trx, makeup, {
      ...WITH_SLOT,
      targetSessionId: slotId,
    });
  });
