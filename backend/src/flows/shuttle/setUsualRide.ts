import {
  found,
  isAskedAbout,
  movedLegs,
  type Parsed,
  Problem,
  type ridesApi,
  type UsualRide,
} from '@hoopbell/domain';
import { isDeepStrictEqual } from 'node:util';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { guardiansOf, type NewNotice, notify } from '../../notices/notify';
import { announceRides } from '../../services/shuttle/announce';
import {
  assertInFleet,
  assertPlanShown,
  sameLegs,
} from '../../services/shuttle/planning';
import { aboutRide } from '../../services/shuttle/requests';
import {
  readUsualRide,
  ridesToReview,
  storeUsualRide,
  usualRideOf,
} from '../../services/shuttle/usualRides';
import {
  dropDaysOfEndedRide,
  moveHandPlans,
} from '../../services/shuttle/usualTrips';
import { followUsualRides } from './followRides';

const rideIsSet = (ride: UsualRide & { familyId: string }): NewNotice => ({
  to: guardiansOf(ride.familyId),
  kind: 'ride_set',
  data: { ...aboutRide(ride), toClass: ride.toClass, home: ride.home },
});

export async function setUsualRide(
  context: CallerContext,
  { id, revision, ...legs }: Parsed<typeof ridesApi.setUsual>,
) {
  const { branchId, classId } = await usualRideOf(context.db, id);
  return transaction(context.db, async trx => {
    const now = context.clock.now();
    await lock(trx, { branches: branchId, classes: classId, enrollments: id });
    const before = await readUsualRide({ db: trx }, { id });
    const rides = Boolean(legs.toClass ?? legs.home);
    if (rides && !before.seated) throw new Problem('enrollment_over');
    assertPlanShown(before, revision);
    assertInFleet(before, legs);

    await storeUsualRide(trx, id, legs);
    if (!rides && (before.toClass ?? before.home))
      await dropDaysOfEndedRide(trx, before, now);
    await followUsualRides(trx, [classId], now);
    if (before.needsReview)
      await moveHandPlans(trx, classId, [before.childId], now);

    const after = await readUsualRide({ db: trx }, { id });
    if (!sameLegs(before, after) || isAskedAbout(before) || before.needsReview)
      await notify(context, trx, [rideIsSet(after)]);
    await announceRides(trx, branchId, after.familyId);
    return after;
  });
}

export const moveRidesWithClass = (
  context: CallerContext,
  { id, revisions }: Parsed<typeof ridesApi.moveWithClass>,
) =>
  transaction(context.db, async trx => {
    const branchId = found(context.scope.branchId);
    await lock(trx, { branches: branchId, classes: id });
    const moved = (await ridesToReview(trx, id)).flatMap(ride => {
      const legs = movedLegs(ride);
      return legs ? { ...ride, ...legs } : [];
    });
    const current = moved.map(ride => ride.revision).sort();
    if (revisions && !isDeepStrictEqual([...revisions].sort(), current))
      throw new Problem('ride_changed');

    for (const ride of moved)
      await storeUsualRide(trx, ride.enrollmentId, ride);
    const now = context.clock.now();
    await followUsualRides(trx, [id], now);
    await moveHandPlans(
      trx,
      id,
      moved.map(ride => ride.childId),
      now,
    );
    await notify(context, trx, moved.map(rideIsSet));
    await announceRides(trx, branchId, ...moved.map(ride => ride.familyId));
    return { moved: moved.length };
  });
