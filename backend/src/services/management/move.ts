import {
  movedSlot,
  seoulDay,
  shiftDay,
  type Timetable,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { extendSchedule } from '../attendance/schedule';
import { releaseMakeupsAt } from '../makeups/release';
import { notify } from '../notices/notify';
import {
  clearRosters,
  idsOf,
  type LockedSession,
  lockSessions,
  pupilsAt,
  putBackOn,
  refreshToday,
  updateSessions,
} from './sessions';

/** Drops what belonged to the sessions' old days. One cancelled on its own stays so, as its families were told. */
async function leaveDays(
  context: CallerContext,
  trx: Db,
  sessions: LockedSession[],
) {
  const closed = sessions.filter(session => session.closureId);
  const cancelled = sessions.filter(
    session => session.status === 'cancelled' && !session.closureId,
  );
  await putBackOn(trx, closed, context.clock.now());
  await clearRosters(context, trx, sessions, ['absent', 'excused']);
  await updateSessions(trx, cancelled).set({ status: 'cancelled' }).execute();
}

const cancelOnClosedDays = (trx: Db, sessions: LockedSession[]) =>
  sql`
    update sessions s set status = 'cancelled', cancel_reason = closed.reason, closure_id = closed.id
    from classes c join closures closed using (branch_id)
    where s.id = any(${idsOf(sessions)}) and c.id = s.class_id and s.status <> 'cancelled'
      and s.date between closed.first_day and closed.last_day`.execute(trx);

/** Puts a locked class's coming sessions on its new timetable, and tells their families. */
export async function moveSessions(
  context: CallerContext,
  trx: Db,
  classId: string,
  { weekday, startTime, durationMin }: Timetable,
) {
  const timetable = { weekday, startTime, durationMin };
  const now = context.clock.now();
  const today = seoulDay(now);
  const coming = await lockSessions(
    trx,
    sql`c.id = ${classId} and s.date >= ${today}`,
  );
  const moved = coming.flatMap(session => {
    const to = !session.held && movedSlot(session, timetable, now);
    return to ? [{ ...session, to }] : [];
  });
  const newDay = moved.filter(({ date, to }) => date !== to.date);
  const newStart = moved.filter(
    session => newDay.includes(session) || session.startTime !== startTime,
  );

  await releaseMakeupsAt(context, trx, idsOf(newStart));
  await leaveDays(context, trx, newDay);
  for (const session of moved)
    await updateSessions(trx, [session]).set(session.to).execute();
  await cancelOnClosedDays(trx, newDay);
  await refreshToday(trx, moved, now);

  // The class's first week and the horizon's may hold the new weekday but not the old.
  await trx
    .updateTable('classes')
    .set({ scheduledThrough: shiftDay(today, -1) })
    .where('id', '=', classId)
    .execute();
  await extendSchedule(trx, [classId], now);

  await notify(
    context,
    trx,
    (await pupilsAt(trx, moved)).map(({ parentId, ...place }) => ({
      parentId,
      kind: 'timetable_changed',
      data: { ...place, ...timetable },
    })),
  );
}
