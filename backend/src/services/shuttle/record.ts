import {
  after,
  daysOfQuarter,
  type fleetApi,
  hasRidden,
  MINUTE,
  type Parsed,
  type RecordedRun,
  replayRun,
  type Rider,
  type Run,
  RUN_GRACE_MINUTES,
  withNamedChildren,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { heldAt, plannedTrips } from './expected';
import { eventsOfRun } from './runs';

type Listed = Pick<Run, 'date' | 'direction' | 'classTime' | 'events'> & {
  riders: Pick<Rider, 'childId' | 'planned' | 'reason'>[];
};

function lineOf({ riders, events, ...run }: Listed): RecordedRun {
  const replayed = replayRun(withNamedChildren(riders, events), events);
  const result = (
    { planned: 'missing', started: 'unfinished', finished: 'complete' } as const
  )[replayed.status];
  const carried = replayed.riders.filter(hasRidden);
  const count = (children: unknown[]) =>
    result === 'missing' ? null : children.length;
  return {
    ...run,
    ...replayed,
    result,
    boarded: count(carried),
    gotOff: count(carried.filter(rider => rider.state !== 'aboard')),
  };
}

/** Every run of the quarter that has events, and every overdue one with a rider and no event. */
export async function readVanRecord(
  { db, clock }: Context,
  { id, quarter }: Parsed<typeof fleetApi.record>,
) {
  const now = clock.now();
  const overdue = after(now, -RUN_GRACE_MINUTES * MINUTE);
  const { firstDay, lastDay } = daysOfQuarter(quarter);
  const { branchName, ...van } = await db
    .selectFrom('vans')
    .innerJoin('branches', 'branches.id', 'vans.branchId')
    .selectAll('vans')
    .select('branches.name as branchName')
    .where('vans.id', '=', id)
    .executeTakeFirstOrThrow();
  const { rows } = await sql<Listed>`
    select date, direction, class_time, coalesce(riders, '[]') as riders, ${eventsOfRun} as events
    from (
      select date, direction, class_time,
        json_agg(json_build_object('childId', child_id, 'planned', true, 'reason', reason)) as riders
      from (${plannedTrips(sql`${heldAt(van.branchId, firstDay, lastDay)} and s.date <= ${seoulDay(now)} and t.van_id = ${id}`)}) trip
      where reason is null group by date, direction, class_time) planned
    full join (select * from runs where van_id = ${id} and date between ${firstDay} and ${lastDay} and status <> 'planned') r
      using (date, direction, class_time)
    where r.id is not null or (date + class_time) at time zone 'Asia/Seoul' <= ${overdue}
    order by date, class_time, direction desc`.execute(db);
  return { van, branchName, items: rows.map(lineOf) };
}
