import {
  DIRECTIONS,
  LEG_OF,
  loadWith,
  type Parsed,
  type PlanChoices,
  Problem,
  type RidePlan,
  type ridesApi,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { clockTime } from './expected';
import { fleetInUse } from './fleet';

// What planning a usual ride and planning one day have in common.

export type Legs = Pick<Parsed<typeof ridesApi.setUsual>, 'toClass' | 'home'>;

/** Selects `toClass` and `home` from the rides or trips `leg` that a clause gives. */
export const legColumns = (from: RawBuilder<unknown>) =>
  sql.join(
    DIRECTIONS.map(
      direction => sql`(
        select jsonb_build_object('vanId', van_id, 'vanName', (select name from vans where id = van_id),
          'stopId', stop_id, 'stopName', (select name from stops where id = stop_id), 'time', ${clockTime(sql`time`)})
        from ${from} and leg.direction = ${sql.lit(direction)}) as ${sql.ref(LEG_OF[direction])}`,
    ),
  );

/** The given legs as rows `leg`. */
export const legRows = (legs: Legs) =>
  sql`jsonb_to_recordset(${JSON.stringify(
    DIRECTIONS.flatMap(direction => {
      const leg = legs[LEG_OF[direction]];
      return leg ? { direction, ...leg } : [];
    }),
  )}) as leg(direction text, "vanId" uuid, "stopId" uuid, time time)`;

export async function withChoices<
  P extends RidePlan & Pick<PlanChoices, 'branchId' | 'others'>,
>(db: Db, plan: P) {
  const choices = { ...plan, ...(await fleetInUse(db, plan.branchId)) };
  const overSeats = DIRECTIONS.flatMap(
    direction =>
      loadWith(choices, direction, plan[LEG_OF[direction]]?.vanId) ?? [],
  ).filter(({ riders, seats }) => riders > seats);
  return { ...choices, overSeats };
}

export function assertPlanShown(
  plan: Pick<RidePlan, 'revision'>,
  shown: string | undefined,
) {
  if (shown && shown !== plan.revision) throw new Problem('ride_changed');
}

export function assertInFleet({ vans, stops }: PlanChoices, legs: Legs) {
  for (const name of Object.values(LEG_OF)) {
    const leg = legs[name];
    if (leg && !idsOf(vans).includes(leg.vanId))
      throw Problem.at(`${name}.vanId`, 'unknown_van');
    if (leg && !idsOf(stops).includes(leg.stopId))
      throw Problem.at(`${name}.stopId`, 'unknown_stop');
  }
}

export const sameLegs = (one: RidePlan, other: RidePlan) =>
  isDeepStrictEqual([one.toClass, one.home], [other.toClass, other.home]);
