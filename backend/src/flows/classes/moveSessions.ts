import {
  movedSlot,
  seoulDay,
  shiftDay,
  type Timetable,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { guardiansOf, notify } from '../../notices/notify';
import { dropLostDays } from '../../services/attendance/lostDays';
import { forgetUnticks } from '../../services/attendance/usualTicks';
import {
  pupilsAt,
  tellCancelled,
  tellRestored,
} from '../../services/classes/announce';
import { updateClass } from '../../services/classes/classes';
import { cancelOnClosedDays } from '../../services/classes/closures';
import type { LessonCredit } from '../../services/classes/creditNews';
import { keepDaysOff, takeDaysOff } from '../../services/classes/daysOff';
import { extendSchedule } from '../../services/classes/schedule';
import {
  type LockedSession,
  lockSessions,
  updateSessions,
} from '../../services/classes/sessions';
import { releaseMakeupsAt } from '../../services/makeups/release';
import { forgetDayPlans } from '../../services/shuttle/usualTrips';
import {
  creditSessions,
  lessonCreditsAt,
  lockTuitionAt,
} from '../../services/tuition/lessonCredits';
import { askForRideReview, followUsualRides } from '../shuttle/followRides';
import {
  clearRosters,
  putBackOn,
  refreshToday,
  tickRidersAgain,
  uncredit,
} from './sessionSteps';

const isCancelled = ({ status }: LockedSession) => status === 'cancelled';

/**
 * Drops what belonged to the sessions' old days, cancellations included. Those made one
 * by one are set aside, so that moving the class back does not hold them by accident.
 */
async function leaveDays(
  context: CallerContext,
  trx: Db,
  sessions: LockedSession[],
) {
  await keepDaysOff(trx, sessions);
  await putBackOn(trx, sessions.filter(isCancelled), context.clock.now());
  await forgetDayPlans(trx, idsOf(sessions));
  await dropLostDays(trx, sql`s.id = any(${idsOf(sessions)})`);
  await followUsualRides(
    trx,
    sessions.map(session => session.classId),
    context.clock.now(),
  );
  // Only usual riders still have trips, and their ticks move with the class.
  await clearRosters(
    context,
    trx,
    sessions,
    ['absent', 'excused'],
    row => row.shuttle && !row.trips?.some(trip => trip.planned),
  );
}

async function cancelOnDaysOff(
  context: CallerContext,
  trx: Db,
  sessions: LockedSession[],
) {
  const daysOff = await takeDaysOff(trx, sessions);
  await cancelOnClosedDays(trx, sessions);
  await creditSessions(context, trx, idsOf(sessions));
  for (const session of daysOff)
    await tellCancelled(
      context,
      trx,
      session,
      session.reason,
      await lessonCreditsAt(trx, [session.id]),
    );
}

/** A family that was told of no class that week must hear that there is one after all. */
async function tellBackOn(
  context: CallerContext,
  trx: Db,
  onceCancelled: LockedSession[],
  takenBack: LessonCredit[],
) {
  const backOn = sql`s.id = any(${idsOf(onceCancelled)}) and s.status <> 'cancelled'`;
  for (const session of await lockSessions(trx, backOn))
    await tellRestored(
      context,
      trx,
      session,
      takenBack.filter(credit => credit.sessionId === session.id),
    );
}

/** Puts the usual riders on the sessions' new days, unless those have no classes, and has their times looked at. */
async function moveRides(
  context: CallerContext,
  trx: Db,
  classId: string,
  moved: LockedSession[],
) {
  const sessions = await lockSessions(trx, sql`s.id = any(${idsOf(moved)})`);
  await clearRosters(context, trx, sessions.filter(isCancelled), []);
  await tickRidersAgain(
    context,
    trx,
    sessions.filter(session => !isCancelled(session)),
  );
  await forgetUnticks(trx, idsOf(moved));
  await askForRideReview(context, trx, classId);
}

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
  const ahead = sql`c.id = ${classId} and s.date >= ${today}`;
  await lockTuitionAt(trx, ahead);
  const coming = await lockSessions(trx, ahead);
  const moved = coming.flatMap(session => {
    const to = !session.held && movedSlot(session, timetable, now);
    const stays = !to || (session.pickedUp && to.date !== session.date);
    return stays ? [] : [{ ...session, to }];
  });
  const newDay = moved.filter(({ date, to }) => date !== to.date);
  const newStart = moved.filter(
    session => newDay.includes(session) || session.startTime !== startTime,
  );

  await releaseMakeupsAt(context, trx, idsOf(newStart));
  await leaveDays(context, trx, newDay);
  const takenBack = await uncredit(context, trx, newDay);
  for (const session of moved) await updateSessions(trx, [session], session.to);
  await cancelOnDaysOff(context, trx, newDay);

  await tellBackOn(context, trx, newDay.filter(isCancelled), takenBack);
  await moveRides(context, trx, classId, newDay);
  await refreshToday(trx, moved, now);

  // The class's first week and the horizon's may hold the new weekday but not the old.
  await updateClass(trx, classId, { scheduledThrough: shiftDay(today, -1) });
  await extendSchedule(trx, [classId], now);
  await followUsualRides(trx, [classId], now);

  await notify(
    context,
    trx,
    (await pupilsAt(trx, moved)).map(({ familyId, ...place }) => ({
      to: guardiansOf(familyId),
      kind: 'timetable_changed',
      data: { ...place, ...timetable },
    })),
  );
}
