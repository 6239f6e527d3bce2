import { type Enrollment, seoulDay } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context, SweepStep } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { notify, staffOf } from '../../notices/notify';
import { regainPlaces } from '../../services/attendance/lostDays';
import {
  tickUsualRiders,
  untickFormerRiders,
} from '../../services/attendance/usualTicks';
import { lockSessions } from '../../services/classes/sessions';
import { announceRides } from '../../services/shuttle/announce';
import { vansAt } from '../../services/shuttle/expected';
import {
  rideOfSeat,
  ridesToReview,
  takeOverRide,
  usualRideOf,
} from '../../services/shuttle/usualRides';
import {
  classesWithNewSessions,
  dropDaysOfEndedRide,
  moveHandPlans,
  noteRidesFollowed,
  storeUsualTrips,
  usualTripsAt,
} from '../../services/shuttle/usualTrips';

/** Brings the ticks and trips of the coming sessions `s`, of classes `c`, that meet a condition in line with the usual rides. */
export async function followUsualRidesAt(
  trx: Db,
  condition: RawBuilder<unknown>,
  now: Date,
) {
  const sessions = await lockSessions(
    trx,
    sql`${condition} and s.date >= ${seoulDay(now)} and s.status <> 'cancelled' and ${vansAt(sql`c.branch_id`)}`,
  );
  if (sessions.length === 0) return;
  const ids = idsOf(sessions);
  await tickUsualRiders(trx, usualTripsAt(ids, now));
  await untickFormerRiders(trx, await storeUsualTrips(trx, ids, now));
}

/** Call it whenever a ride or a class's sessions change. */
export const followUsualRides = (trx: Db, classIds: string[], now: Date) =>
  followUsualRidesAt(trx, sql`c.id = any(${classIds})`, now);

/** For a child who has sessions of a class again: their days come back, and then the usual ride. False if a day's ride cannot. */
export async function followRegainedSeat(
  context: Context,
  trx: Db,
  { childId, classId }: Pick<Enrollment, 'childId' | 'classId'>,
) {
  const now = context.clock.now();
  const whole = await regainPlaces(
    trx,
    childId,
    sql`s.class_id = ${classId}`,
    now,
  );
  await dropDaysOfEndedRide(trx, { childId, classId }, now);
  await followUsualRides(trx, [classId], now);
  // The class may have moved meanwhile, with or without this ride.
  const ride = await rideOfSeat(trx, { childId, classId });
  if (ride?.needsReview) await askForRideReview(context, trx, classId);
  else if (ride) await moveHandPlans(trx, classId, [childId], now);
  return whole;
}

/** A child who is back without having missed a session still expects the van. The caller holds the class's lock. */
export async function resumeRide(
  context: Context,
  trx: Db,
  enrollmentId: string,
) {
  if (!(await takeOverRide(trx, enrollmentId, context.clock.now()))) return;
  const ride = await usualRideOf(trx, enrollmentId);
  await followRegainedSeat(context, trx, ride);
  await announceRides(trx, ride.branchId, ride.familyId);
}

export const tickNewSessions: SweepStep = async ({ db, clock }, stopping) => {
  for (const id of await classesWithNewSessions(db)) {
    if (stopping?.aborted) return;
    await transaction(db, async trx => {
      await lock(trx, { classes: id });
      await noteRidesFollowed(trx, id);
      await followUsualRides(trx, [id], clock.now());
    });
  }
};

/** For a class that has moved. Its riders keep their old times until a manager has looked. */
export async function askForRideReview(
  context: Context,
  trx: Db,
  classId: string,
) {
  const rides = await ridesToReview(trx, classId);
  const [first] = rides;
  if (first)
    await notify(context, trx, [
      {
        to: staffOf(first.branchId, 'shuttle.plan'),
        kind: 'rides_outdated',
        data: { title: first.title, count: rides.length },
      },
    ]);
}
