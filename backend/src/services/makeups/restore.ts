import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { guardiansOf, notify } from '../../notices/notify';
import { regainPlaces } from '../attendance/lostDays';
import { about, changeMakeup } from './change';
import { lockedWhere, takeSlotAway } from './release';
import { judgeSlot } from './slots';

/**
 * Undoes `withdrawCorrected` for children whom a locked session records as
 * absent again. A request gets its slot back while that is free, and otherwise
 * waits for its parent to pick another.
 */
export async function restoreWithdrawn(
  context: Context,
  trx: Db,
  sessionId: string,
  childIds: string[],
) {
  const withdrawn = await trx
    .selectFrom('makeupRequests')
    .select(['id', 'withdrawnFrom'])
    .where('missedSessionId', '=', sessionId)
    .where(sql<boolean>`child_id = any(${childIds})`)
    .where('withdrawnFrom', 'is not', null)
    .execute();
  if (withdrawn.length === 0) return;
  const was = new Map(withdrawn.map(row => [row.id, row.withdrawnFrom]));
  const firstApprovedFirst = sql`m.id = any(${[...was.keys()]}) order by m.approval_number, m.created_at`;

  for (const makeup of await lockedWhere(trx, firstApprovedFirst)) {
    const now = context.clock.now();
    const judged = await judgeSlot(trx, makeup, makeup.targetSessionId, now);
    if (!judged || judged.refusal) {
      const refusal = judged?.refusal ?? makeup.slotLost ?? 'slot_cancelled';
      await takeSlotAway(context, trx, makeup, refusal);
      continue;
    }
    const status = was.get(makeup.id) ?? 'pending';
    await changeMakeup(context, trx, makeup, { status });
    await regainPlaces(trx, makeup.childId, sql`s.id = ${judged.slot.id}`, now);
    await notify(context, trx, [
      {
        to: guardiansOf(makeup.familyId),
        kind: 'makeup_restored',
        data: { ...about(makeup), session: judged.slot, status },
      },
    ]);
  }
}
