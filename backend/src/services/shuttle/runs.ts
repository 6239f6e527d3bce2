import {
  currentRun,
  distinctName,
  namesakeHint,
  type Rider,
  type RiderProgress,
  type Run,
  timesOfRun,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { namesakeOnDay } from '../../seats/namesakes';
import { absenceNoticeOf } from '../absences/records';
import { clockTime, heldAt, plannedTrips } from './expected';

type RunKey = Pick<Run, 'vanId' | 'direction' | 'classTime'>;
type ListedRider = Omit<Rider, keyof RiderProgress> & {
  familyId: string;
  namesakeHint: string | null;
  /** That day's session, even if it has been cancelled. */
  rodeFor: string | null;
};

interface ListedRun extends RunKey, Pick<Run, 'vanName' | 'seats' | 'events'> {
  id: string | null;
  riders: ListedRider[];
}

/** A JSON list of the events of `runs r`. */
export const eventsOfRun = sql`(select coalesce(jsonb_agg(event order by event->>'at', id), '[]') from run_events where run_id = r.id)`;

/** A run is whoever is planned on it now, and whoever its events name. */
async function listRuns(db: Db, branchId: string, date: string, only?: string) {
  const planned = sql`${heldAt(branchId, date)} and ${only ? sql`t.van_id = (select van_id from kept)` : sql`true`}`;
  const { rows } = await sql<ListedRun>`
    with kept as (
      select * from runs where van_id = any(array(select id from vans where branch_id = ${branchId})) and date = ${date}
        and ${only ? sql`id = ${only}` : sql`true`}),
    everyone as (
      select van_id, direction, class_time, child_id, t.session_id is not null as planned, t.reason, t.outdated,
        coalesce(t.session_id, rr.session_id) as session_id, coalesce(rr.stop_id, t.stop_id) as stop_id,
        coalesce(rr.time, t.time) as time
      from (
        select distinct on (van_id, direction, class_time, child_id) * from (${plannedTrips(planned)}) t
        order by van_id, direction, class_time, child_id, reason nulls first) t
      full join (
        select r.van_id, r.class_time, rr.*
        from kept r, lateral (select * from run_riders where run_id = r.id offset 0) rr) rr
        using (van_id, direction, class_time, child_id)),
    listed as (
      select van_id, direction, class_time,
        json_agg(rider order by e.time, rider."stopName", e.stop_id, e.reason is not null, rider.name, e.child_id) as riders
      from everyone e, lateral (
        select ch.id as "childId", ch.name, ch.family_id as "familyId", ${namesakeOnDay(branchId, date)} as "namesakeHint",
          contact.name as "parentName", contact.phone as "parentPhone",
          s.id as "sessionId", (select title from classes where id = s.class_id), ${clockTime(sql`s.start_time`)} as "startTime",
          (a.status = 'present') is true as present,
          e.direction = 'home' and a.status is distinct from 'present' and (a.status is not null or (
            select bool_and(state = 'no_show') from run_riders
            where (session_id, child_id, direction) = (s.id, ch.id, 'to_class')) is true) as missing,
          s.id is null and e.direction = 'to_class' and not exists (
            select from everyone home where (home.child_id, home.direction) = (ch.id, 'home') and home.reason is null) as stranded,
          (select id from sessions where id = e.session_id and date = ${date}) as "rodeFor",
          ${absenceNoticeOf(sql`ch.id`)} ->> 'reason' as "absenceReason",
          e.stop_id as "stopId", (select name from stops where id = e.stop_id) as "stopName",
          ${clockTime(sql`e.time`)} as time, e.planned, e.reason, e.outdated is true as outdated
        from children ch
        join family_contacts contact on contact.id = ch.family_id
        left join sessions s on s.id = e.session_id and s.status <> 'cancelled' and s.date = ${date}
        left join attendance a on a.session_id = s.id and a.child_id = ch.id
        where ch.id = e.child_id limit 1) rider
      group by van_id, direction, class_time)
    select r.id, van_id, direction, class_time, v.name as van_name, v.seats,
      coalesce(riders, '[]') as riders, ${eventsOfRun} as events
    from listed full join kept r using (van_id, direction, class_time) join vans v on v.id = van_id
    where ${only ? sql`r.id = ${only}` : sql`riders is not null or r.status <> 'planned'`}
    order by class_time, direction, v.name, van_id`.execute(db);
  return rows;
}

/** A run gets its row when it is first listed, so that a phone has its id before the signal goes. */
async function idOfRun(
  db: Db,
  { vanId, direction, classTime }: RunKey,
  date: string,
) {
  const { id } = await db
    .insertInto('runs')
    .values({ vanId, direction, classTime, date })
    .onConflict(run =>
      run
        .columns(['vanId', 'date', 'direction', 'classTime'])
        .doUpdateSet({ date }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A day's runs, in the order in which they set off; or the `only` one, even if nobody is left on it. */
export async function loadRuns(
  db: Db,
  branchId: string,
  date: string,
  only?: string,
) {
  const runs = [];
  for (const { riders, ...run } of await listRuns(db, branchId, date, only)) {
    const id = run.id ?? (await idOfRun(db, run, date));
    const named = riders.map(rider => ({
      ...rider,
      name: distinctName({
        ...rider,
        namesakeHint: namesakeHint(rider, riders) ?? rider.namesakeHint,
      }),
    }));
    runs.push(currentRun({ ...run, id, branchId, date }, named));
  }
  return runs.sort((a, b) =>
    timesOfRun(a).first.localeCompare(timesOfRun(b).first),
  );
}

export type LoadedRun = Awaited<ReturnType<typeof loadRuns>>[number];
