import {
  isAskedAbout,
  type Parsed,
  Problem,
  type ridesApi,
  type UsualRide,
} from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { guardiansOf, notify, staffOf } from '../../notices/notify';
import { announceRides } from './announce';
import { fleetInUse } from './fleet';
import { assertPlanShown } from './planning';
import { usualRideOf } from './usualRides';

async function lockedRide(trx: Db, enrollmentId: string) {
  await lock(trx, { enrollments: enrollmentId });
  return usualRideOf(trx, enrollmentId);
}

export const aboutRide = ({
  enrollmentId,
  childId,
  childName,
  title,
}: UsualRide) => ({ enrollmentId, childId, childName, title });

export const askForRide = (
  context: CallerContext,
  { id, note, ...wishes }: Parsed<typeof ridesApi.ask>,
) =>
  transaction(context.db, async trx => {
    const ride = await lockedRide(trx, id);
    const { vans, stops } = await fleetInUse(trx, ride.branchId);
    const { toClass, home } = wishes;
    if (!ride.seated) throw new Problem('enrollment_over');
    if (vans.length === 0) throw new Problem('no_vans');
    if (!(toClass ?? home ?? ride.toClass ?? ride.home))
      throw new Problem('no_direction');
    for (const [name, wish] of Object.entries(wishes))
      if (wish?.stopId && !idsOf(stops).includes(wish.stopId))
        throw Problem.at(`${name}.stopId`, 'unknown_stop');

    const request = {
      toClass: Boolean(toClass),
      toClassStopId: toClass?.stopId ?? null,
      home: Boolean(home),
      homeStopId: home?.stopId ?? null,
      note,
      declineReason: null,
    };
    await trx
      .insertInto('rideRequests')
      .values({ enrollmentId: id, ...request })
      .onConflict(earlier =>
        earlier.column('enrollmentId').doUpdateSet(request),
      )
      .execute();
    // Rewording a request that still waits is no news.
    if (!isAskedAbout(ride))
      await notify(context, trx, [
        {
          to: staffOf(ride.branchId, 'shuttle.plan'),
          kind: 'ride_requested',
          data: aboutRide(ride),
        },
      ]);
    await announceRides(trx, ride.branchId, ride.familyId);
  });

export const withdrawRideRequest = (
  { db }: CallerContext,
  { id }: { id: string },
) =>
  transaction(db, async trx => {
    const { branchId, familyId } = await lockedRide(trx, id);
    await trx
      .deleteFrom('rideRequests')
      .where('enrollmentId', '=', id)
      .execute();
    await announceRides(trx, branchId, familyId);
  });

export const declineRideRequest = (
  context: CallerContext,
  { id, reason, revision }: Parsed<typeof ridesApi.decline>,
) =>
  transaction(context.db, async trx => {
    const ride = await lockedRide(trx, id);
    if (ride.request?.declineReason === reason) return;
    assertPlanShown(ride, revision);
    if (!isAskedAbout(ride)) throw new Problem('ride_changed');
    await trx
      .updateTable('rideRequests')
      .set({ declineReason: reason })
      .where('enrollmentId', '=', id)
      .execute();
    await notify(context, trx, [
      {
        to: guardiansOf(ride.familyId, 'ride.request'),
        kind: 'ride_declined',
        data: { ...aboutRide(ride), reason },
      },
    ]);
    await announceRides(trx, ride.branchId);
  });
