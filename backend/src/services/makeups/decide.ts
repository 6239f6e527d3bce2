import {
  type makeupsApi,
  type Parsed,
  Problem,
  type SlotRefusal,
  unnamedClash,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { guardiansOf, notify } from '../../notices/notify';
import { dropLostDays } from '../attendance/lostDays';
import { about, changeMakeup, lockMakeup } from './change';
import { loadMakeup, makeupsWhere } from './lists';
import { takeSlotAway } from './release';
import { judgeSlot } from './slots';

type Approval = Parsed<typeof makeupsApi.approve>;

/** Staff are not told which class clashes, since it may be another branch's. */
export const slotGone = (
  { language }: CallerContext,
  refusal: SlotRefusal | null,
) => new Problem(refusal ?? 'makeup_moved', { values: unnamedClash(language) });

/** Locks a request, unless it is no longer for the slot that was on screen. */
export async function lockForDecision(
  context: CallerContext,
  trx: Db,
  { id, targetSessionId: shown }: Approval,
) {
  const seen = await loadMakeup(trx, id);
  const { makeup, moved } = await lockMakeup(trx, seen);
  if (moved || (shown && shown !== makeup.targetSessionId))
    throw slotGone(context, makeup.slotLost);
  return makeup;
}

export async function approveMakeup(
  context: CallerContext,
  approval: Approval,
) {
  const outcome = await transaction(context.db, async trx => {
    const makeup = await lockForDecision(context, trx, approval);
    if (makeup.status === 'approved') return makeup;
    if (makeup.status !== 'pending') throw new Problem('makeup_settled');

    const now = context.clock.now();
    const judged = await judgeSlot(trx, makeup, makeup.targetSessionId, now);
    if (!judged) throw slotGone(context, makeup.slotLost);
    if (judged.refusal) {
      // Returned and not thrown, so that handing the request back to the parent commits.
      await takeSlotAway(context, trx, makeup, judged.refusal);
      return slotGone(context, judged.refusal);
    }
    await notify(context, trx, [
      {
        to: guardiansOf(makeup.familyId),
        kind: 'makeup_approved',
        data: { ...about(makeup), session: judged.slot },
      },
    ]);
    if (judged.slot.seatsLeft === 1) {
      const rivals = sql`m.target_session_id = ${judged.slot.id} and m.status = 'pending' and m.id <> ${makeup.id}`;
      for (const rival of await makeupsWhere(trx, rivals))
        await takeSlotAway(context, trx, rival, 'slot_full');
    }
    // An earlier booking of this slot may have had a ride.
    await dropLostDays(
      trx,
      sql`child_id = ${makeup.childId} and s.id = ${judged.slot.id}`,
    );
    return changeMakeup(context, trx, makeup, { status: 'approved' });
  });
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}

export const declineMakeup = (
  context: CallerContext,
  { reason, ...shown }: Parsed<typeof makeupsApi.decline>,
) =>
  transaction(context.db, async trx => {
    const makeup = await lockForDecision(context, trx, shown);
    if (makeup.declineReason === reason) return makeup;
    if (makeup.status !== 'pending') throw new Problem('makeup_settled');
    await notify(context, trx, [
      {
        to: guardiansOf(makeup.familyId),
        kind: 'makeup_declined',
        data: { ...about(makeup), reason },
      },
    ]);
    return changeMakeup(context, trx, makeup, {
      status: 'declined',
      declineReason: reason,
    });
  });
