import {
  type Makeup,
  type makeupsApi,
  type Parsed,
  Problem,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { transaction } from '../../db/transaction';
import { assertAdminOf } from '../access';
import { notify } from '../notices/notify';
import { about, changeMakeup, lockMakeup } from './change';
import { loadMakeup, makeupsWhere } from './lists';
import { takeSlotAway } from './release';
import { judgeSlot } from './slots';

type Approval = Parsed<typeof makeupsApi.approve>;

const slotGone = ({ slotLost }: Makeup) =>
  new Problem(slotLost ?? 'makeup_moved');

async function lockForDecision(
  { caller }: CallerContext,
  trx: Db,
  { id, targetSessionId: shown }: Approval,
) {
  const seen = await loadMakeup(trx, id);
  assertAdminOf(caller, seen.branchId);
  const { makeup, moved } = await lockMakeup(trx, seen);
  if (moved || (shown && shown !== makeup.targetSessionId))
    throw slotGone(makeup);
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
    if (!judged) throw slotGone(makeup);
    if (judged.bar) {
      // Returned and not thrown, so that handing the request back to the parent commits.
      await takeSlotAway(context, trx, makeup, judged.bar);
      return new Problem(judged.bar);
    }
    await notify(context, trx, [
      {
        parentId: makeup.parentId,
        kind: 'makeup_approved',
        data: { ...about(makeup), session: judged.slot },
      },
    ]);
    if (judged.slot.seatsLeft === 1) {
      const rivals = sql`m.target_session_id = ${judged.slot.id} and m.status = 'pending' and m.id <> ${makeup.id}`;
      for (const rival of await makeupsWhere(trx, rivals))
        await takeSlotAway(context, trx, rival, 'slot_full');
    }
    return changeMakeup(context, trx, makeup, { status: 'approved' });
  });
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}

export const declineMakeup = (
  context: CallerContext,
  { id, reason }: Parsed<typeof makeupsApi.decline>,
) =>
  transaction(context.db, async trx => {
    const makeup = await lockForDecision(context, trx, { id });
    if (makeup.declineReason === reason) return makeup;
    if (makeup.status !== 'pending') throw new Problem('makeup_settled');
    await notify(context, trx, [
      {
        parentId: makeup.parentId,
        kind: 'makeup_declined',
        data: { ...about(makeup), reason },
      },
    ]);
    return changeMakeup(context, trx, makeup, {
      status: 'declined',
      declineReason: reason,
    });
  });
