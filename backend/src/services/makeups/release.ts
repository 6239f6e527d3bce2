import { type Makeup, Problem, type SlotRefusal } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { guardiansOf, notify } from '../../notices/notify';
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

export async function assertUntaken(
  trx: Db,
  { id, status }: Makeup,
  now: Date,
) {
  const open = await makeupsWhere(trx, sql`m.id = ${id} and ${untaken(now)}`);
  if (open.length === 0)
    throw new Problem(
      status === 'approved' ? 'makeup_taken' : 'makeup_settled',
    );
}

/** The requests that meet a condition, read once their slots have been locked. */
export async function lockedWhere(trx: Db, condition: RawBuilder<unknown>) {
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
  refusal: SlotRefusal,
) {
  await changeMakeup(context, trx, makeup, {
    status: 'pending',
    targetSessionId: null,
    slotLost: refusal,
  });
  await notify(context, trx, [
    {
      to: guardiansOf(makeup.familyId),
      kind: 'makeup_slot_lost',
      data: { ...about(makeup), bar: refusal, session: makeup.target },
    },
  ]);
}

/** Withdraws the untaken makeups of absences that these locked sessions no longer record, and gives them as they were. */
export async function withdrawCorrected(
  context: Context,
  trx: Db,
  sessionIds: string[],
) {
  const corrected = sql`m.missed_session_id = any(${sessionIds}) and ${untaken(context.clock.now())}
    and not exists (
      select from attendance where session_id = s.id and child_id = m.child_id and status = 'absent')`;
  const withdrawn = await lockedWhere(trx, corrected);
  for (const makeup of withdrawn) {
    await changeMakeup(context, trx, makeup, {
      status: 'withdrawn',
      withdrawnFrom: makeup.status === 'approved' ? 'approved' : 'pending',
    });
    await notify(context, trx, [
      {
        to: guardiansOf(makeup.familyId),
        kind: 'makeup_withdrawn',
        data: { ...about(makeup), session: makeup.missed },
      },
    ]);
  }
  return withdrawn;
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
  // A withdrawn request must not come back at a time that its parent never chose.
  await sql`
    update makeup_requests set target_session_id = null
    where target_session_id = any(${sessionIds}) and withdrawn_from is not null`.execute(
    trx,
  );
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
    .set({
      note: '',
      declineReason: null,
      turnedDownReason: null,
      withdrawnFrom: null,
    })
    .where('childId', '=', childId)
    .execute();
}

/** For sessions that are about to be removed. */
export const removeMakeupsFor = (trx: Db, missedSessionIds: string[]) =>
  sql`delete from makeup_requests where missed_session_id = any(${missedSessionIds})`.execute(
    trx,
  );
