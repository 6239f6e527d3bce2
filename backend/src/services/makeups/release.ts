import type { Makeup, SlotBar } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { notify } from '../notices/notify';
import { about, changeMakeup } from './change';
import { makeupsWhere } from './lists';

/** A makeup counts as taken once its class has begun or the child has been checked in. */
export const untaken = (
  now: Date,
) => sql`(m.status = 'pending' or m.status = 'approved'
  and (select (date + start_time) at time zone 'Asia/Seoul' > ${now} from sessions where id = m.target_session_id)
  and not exists (
    select from attendance
    where session_id = m.target_session_id and child_id = m.child_id and status = 'present'))`;

/** The requests that meet a condition, read once their slots have been locked. */
async function lockedWhere(trx: Db, condition: RawBuilder<unknown>) {
  const seen = await makeupsWhere(trx, condition);
  const sessions = seen.flatMap(makeup => makeup.targetSessionId ?? []);
  if (sessions.length === 0) return seen;
  await lock(trx, { sessions });
  return makeupsWhere(trx, condition);
}

/** Hands a request back to its parent, who picks another slot. */
export async function takeSlotAway(
  context: Context,
  trx: Db,
  makeup: Makeup,
  bar: SlotBar,
) {
  await changeMakeup(context, trx, makeup, {
    status: 'pending',
    targetSessionId: null,
    slotLost: bar,
  });
  await notify(context, trx, [
    {
      parentId: makeup.parentId,
      kind: 'makeup_slot_lost',
      data: { ...about(makeup), bar },
    },
  ]);
}

/** Withdraws the untaken makeups of absences that these locked sessions no longer record. */
export async function withdrawCorrected(
  context: Context,
  trx: Db,
  sessionIds: string[],
) {
  const corrected = sql`m.missed_session_id = any(${sessionIds}) and ${untaken(context.clock.now())}
    and not exists (
      select from attendance where session_id = s.id and child_id = m.child_id and status = 'absent')`;
  for (const makeup of await lockedWhere(trx, corrected)) {
    await changeMakeup(context, trx, makeup, { status: 'withdrawn' });
    await notify(context, trx, [
      {
        parentId: makeup.parentId,
        kind: 'makeup_withdrawn',
        data: { ...about(makeup), session: makeup.missed },
      },
    ]);
  }
}

/** For locked sessions that are being cancelled, moved or deleted. */
export async function releaseMakeupsAt(
  context: Context,
  trx: Db,
  sessionIds: string[],
) {
  const booked = sql`m.target_session_id = any(${sessionIds}) and m.status in ('pending', 'approved')`;
  for (const makeup of await makeupsWhere(trx, booked))
    await takeSlotAway(context, trx, makeup, 'slot_cancelled');
}

/** For a locked child who is being deleted: frees their seats and erases what was written about them. */
export async function withdrawMakeupsOf(
  context: Context,
  trx: Db,
  childId: string,
) {
  const open = sql`m.child_id = ${childId} and ${untaken(context.clock.now())}`;
  for (const makeup of await lockedWhere(trx, open))
    await changeMakeup(context, trx, makeup, { status: 'withdrawn' });
  await trx
    .updateTable('makeupRequests')
    .set({ note: '', declineReason: null })
    .where('childId', '=', childId)
    .execute();
}
