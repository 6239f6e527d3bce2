import {
  found,
  type NotRiding,
  type Parsed,
  Problem,
  type ridesApi,
  type Run,
  seoulDay,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { announceRides } from './announce';
import { plannedTrips } from './expected';

interface Planned {
  date: string;
  branchId: string;
  runStatus: Run['status'] | null;
  reason: NotRiding | null;
  boarded: boolean;
}

function assertCanBeSaid(trip: Planned, notRiding: boolean, today: string) {
  if (notRiding && trip.boarded) throw new Problem('already_boarded');
  if (trip.date < today || trip.runStatus === 'finished')
    throw new Problem('ride_over');
  // The van may have no signal, and would then leave the child standing at the stop.
  if (!notRiding && trip.reason === 'announced' && trip.runStatus === 'started')
    throw new Problem('van_under_way');
}

/** A family's word flags the roster and the run. The tick stays, as only staff edit it. */
export const sayNotRiding = (
  { db, clock, scope }: CallerContext,
  { id, sessionId, date, directions, notRiding }: Parsed<typeof ridesApi.skip>,
) =>
  transaction(db, async trx => {
    await lock(trx, { sessions: sessionId });
    const { rows } = await sql<Planned>`
      select date, run_status, reason, (select branch_id from vans where id = van_id), exists (
        select from run_riders
        where (session_id, child_id, direction) = (trip.session_id, trip.child_id, trip.direction) and state <> 'no_show') as boarded
      from (${plannedTrips(sql`s.id = ${sessionId} and t.child_id = ${id} and t.direction = any(${directions})`)}) trip`.execute(
      trx,
    );
    const [first] = rows;
    if (!first || rows.length < new Set(directions).size)
      throw new Problem('not_a_rider');
    if (date && date !== first.date) throw new Problem('ride_changed');
    for (const trip of rows)
      assertCanBeSaid(trip, notRiding, seoulDay(clock.now()));

    await (
      notRiding
        ? sql`insert into ride_skips select ${sessionId}, ${id}, unnest(${directions}::text[]) on conflict do nothing`
        : sql`delete from ride_skips where session_id = ${sessionId} and child_id = ${id} and direction = any(${directions})`
    ).execute(trx);
    await announceRides(trx, first.branchId, found(scope.familyId));
  });

/** Those of these sessions whose van has set off, if the child is to be picked up for them. */
export async function vanLeftFor(
  db: Db,
  childId: string,
  sessionIds: string[],
) {
  if (sessionIds.length === 0) return [];
  const pickUps =
    plannedTrips(sql`s.id = any(${sessionIds}) and t.child_id = ${childId} and t.direction = 'to_class'
    and a.shuttle and not exists (select from ride_skips where (session_id, child_id, direction) = (s.id, t.child_id, t.direction))`);
  const { rows } = await sql<{ id: string }>`
    select session_id as id from (${pickUps}) t where run_status <> 'planned'`.execute(
    db,
  );
  return idsOf(rows);
}
