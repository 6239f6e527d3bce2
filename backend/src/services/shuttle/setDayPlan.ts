import { type Parsed, Problem, type runsApi, seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { guardiansOf, notify } from '../../notices/notify';
import { announceRides } from './announce';
import { readDayPlan } from './dayPlans';
import { classTime } from './expected';
import {
  assertInFleet,
  assertPlanShown,
  legRows,
  type Legs,
  sameLegs,
} from './planning';
import { usualRideOf } from './usualRides';

async function storeDayPlan(
  trx: Db,
  sessionId: string,
  childId: string,
  legs: Legs,
  usual: boolean,
) {
  await trx
    .deleteFrom('trips')
    .where('sessionId', '=', sessionId)
    .where('childId', '=', childId)
    .execute();
  await sql`
    insert into trips (session_id, child_id, direction, van_id, stop_id, time, class_time, usual)
    select s.id, ${childId}, leg.*, ${classTime('leg.direction', 's')}, ${usual}
    from sessions s, ${legRows(legs)} where s.id = ${sessionId}`.execute(trx);
}

/** A run keeps the stop at which it recorded a child. One who has yet to be picked up or set down takes the new one. */
async function redirectRider(trx: Db, sessionId: string, childId: string) {
  const ofChild = sql<boolean>`(rr.session_id, rr.child_id) = (${sessionId}::uuid, ${childId}::uuid)`;
  const runs = await trx
    .selectFrom('runRiders as rr')
    .select('runId as id')
    .where(ofChild)
    .execute();
  await lock(trx, { runs: idsOf(runs) });
  await sql`
    update run_riders rr set stop_id = t.stop_id, time = t.time from trips t
    where ${ofChild} and (t.session_id, t.child_id, t.direction) = (rr.session_id, rr.child_id, rr.direction)
      and rr.state = case rr.direction when 'home' then 'aboard' else 'no_show' end`.execute(
    trx,
  );
}

export const setDayPlan = (
  context: CallerContext,
  { id, childId, revision, ...legs }: Parsed<typeof runsApi.setDayPlan>,
) =>
  transaction(context.db, async trx => {
    const now = context.clock.now();
    await lock(trx, { branches: context.scope.branchId, sessions: id });
    const before = await readDayPlan({ db: trx }, { id, childId });
    if (before.date < seoulDay(now)) throw new Problem('ride_over');
    if (!before.ticked) throw new Problem('not_a_rider');
    assertPlanShown(before, revision);
    assertInFleet(before, legs);

    if (legs.toClass ?? legs.home) {
      await storeDayPlan(trx, id, childId, legs, false);
    } else {
      if (!before.usualEnrollmentId) throw new Problem('no_direction');
      await storeDayPlan(
        trx,
        id,
        childId,
        await usualRideOf(trx, before.usualEnrollmentId),
        true,
      );
    }
    await redirectRider(trx, id, childId);

    const after = await readDayPlan({ db: trx }, { id, childId });
    const { familyId, childName, date, toClass, home } = after;
    if (!sameLegs(before, after))
      await notify(context, trx, [
        {
          to: guardiansOf(familyId),
          kind: 'ride_day_set',
          data: { childId, childName, date, toClass, home },
        },
      ]);
    await announceRides(trx, after.branchId, familyId);
    return after;
  });
