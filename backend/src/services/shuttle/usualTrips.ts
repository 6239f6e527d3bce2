import { type Enrollment, SEATED, seoulDay } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { classTime, stillAhead, untouchedTick } from './expected';
import { inUse } from './fleet';

// The caller holds the sessions' locks.

/** The session `s` kept its time when its class moved. Its stops do too, whatever time the ride was set for. */
const stayedBehind = sql`(s.start_time, s.duration_min) <> (select start_time, duration_min from classes where id = s.class_id)`;

/** The trips that usual rides call for at these sessions, from now on. */
export const usualTripsAt = (sessionIds: string[], now: Date) => sql`
  select s.id as session_id, r.child_id, r.direction, r.van_id, r.stop_id, r.time + shift as time, r.class_time + shift as class_time
  from sessions s, lateral (
    select e.child_id, ride.* from enrollments e, lateral (select * from rides where enrollment_id = e.id offset 0) ride
    where e.class_id = s.class_id and s.date between e.first_day and coalesce(e.last_day, 'infinity') offset 0) r,
    lateral (select case when ${stayedBehind} then ${classTime('r.direction', 's')} - r.class_time else '0' end) kept (shift)
  where s.id = any(${sessionIds}) and ${stillAhead('r.direction', now)}
    and exists (select from places p where p.session_id = s.id and p.child_id = r.child_id offset 0)`;

/** Replaces the coming copies of usual rides, but not a day planned by hand. Gives a query of those who had a trip, and now have none at that session. */
export async function storeUsualTrips(
  trx: Db,
  sessionIds: string[],
  now: Date,
) {
  const { rows: had } = await sql<{ sessionId: string; childId: string }>`
    delete from trips t using sessions s
    where s.id = t.session_id and s.id = any(${sessionIds}) and t.usual and ${stillAhead('t.direction', now)}
    returning t.session_id, t.child_id`.execute(trx);
  await sql`
    insert into trips (session_id, child_id, direction, van_id, stop_id, time, class_time, usual)
    select *, true from (${usualTripsAt(sessionIds, now)}) wanted
    where not exists (select from trips where (session_id, child_id) = (wanted.session_id, wanted.child_id) and not usual)
    on conflict do nothing`.execute(trx);
  return sql`
    select * from jsonb_to_recordset(${JSON.stringify(had)}) as had("sessionId" uuid, "childId" uuid)
    where not exists (select from trips where (session_id, child_id) = ("sessionId", "childId"))`;
}

/** Lets the usual ride, or the lack of one, decide again for those trips `t` that meet a condition. */
const dropHandPlans = (trx: Db, condition: RawBuilder<unknown>) =>
  sql`update trips t set usual = true where not usual and ${condition}`.execute(
    trx,
  );

/** For sessions that are back on: while they were cancelled, a day's own van or stop could be retired. */
export const dropRetiredPlans = (trx: Db, sessionIds: string[]) =>
  dropHandPlans(
    trx,
    sql`t.session_id = any(${sessionIds}) and exists (
      select from trips leg where (session_id, child_id) = (t.session_id, t.child_id) and not ${inUse(sql`leg`)})`,
  );

/** A usual ride that has ended takes with it the days on which only its stop was changed. A day that a coach ticked stays. */
export const dropDaysOfEndedRide = (
  trx: Db,
  { classId, childId }: Pick<Enrollment, 'childId' | 'classId'>,
  now: Date,
) =>
  dropHandPlans(
    trx,
    sql`(t.session_id, t.child_id) in (
      select s.id, a.child_id from sessions s join attendance a on a.session_id = s.id
      where s.class_id = ${classId} and s.date >= ${seoulDay(now)} and a.child_id = ${childId} and ${untouchedTick}
        and not exists (select from enrollments e join rides on enrollment_id = e.id
          where (e.child_id, e.class_id) = (a.child_id, s.class_id) and s.date between e.first_day and coalesce(e.last_day, 'infinity')))`,
  );

/** Brings these children's coming days that were planned by hand as far as their sessions have moved, but not past midnight. */
export const moveHandPlans = (
  trx: Db,
  classId: string,
  childIds: string[],
  now: Date,
) =>
  sql`
    update trips t set class_time = ${classTime('t.direction', 's')}, time = t.time + (${classTime('t.direction', 's')} - t.class_time)
    from sessions s
    where s.id = t.session_id and s.class_id = ${classId} and s.date >= ${seoulDay(now)} and ${stillAhead('t.direction', now)}
      and t.child_id = any(${childIds}) and not t.usual
      and t.time - t.class_time + ${classTime('t.direction', 's')}::interval between '0:00' and '23:59'`.execute(
    trx,
  );

/** For sessions that move to another day: what was planned or said for the old one does not move with them. */
export const forgetDayPlans = (trx: Db, sessionIds: string[]) =>
  sql`
    with said as (delete from ride_skips where session_id = any(${sessionIds}))
    delete from trips where session_id = any(${sessionIds}) and not usual`.execute(
    trx,
  );

/**
 * Puts back a child's whole rows of `ride_skips`, and of `trips` whose stop is still to come by the session's time now.
 * A day planned one way only is put back even later, or the usual ride would add the other way. False if a van or stop
 * has gone. That day then gets no trips, since half a plan would keep the usual ride from filling the other half.
 */
export async function restoreDayPlans(
  trx: Db,
  trips: object[],
  skips: object[],
  now: Date,
) {
  const { rows: lost } = await sql`
    with kept as (
      select t, (s.date + ${classTime('t.direction', 's')} + (t.time - t.class_time)) at time zone 'Asia/Seoul' as stops_at,
        not t.usual and count(*) over (partition by s.id) = 1 as one_way
      from jsonb_populate_recordset(null::trips, ${JSON.stringify(trips)}) t join sessions s on s.id = t.session_id),
    coming as (select t from kept where stops_at > ${now} or one_way),
    spoiled as (select (t).session_id from coming where not ${inUse(sql`(t)`)}),
    planned as (insert into trips select (t).* from coming where (t).session_id not in (table spoiled) on conflict do nothing),
    said as (
      insert into ride_skips select * from jsonb_populate_recordset(null::ride_skips, ${JSON.stringify(skips)})
      on conflict do nothing)
    select session_id from spoiled`.execute(trx);
  return lost.length === 0;
}

const behind = sql`e.id = r.enrollment_id and c.id = e.class_id
  and e.status = any(${SEATED}) and r.ticked_through < c.scheduled_through`;

/** The classes that have gained sessions since their usual rides were last followed. */
export async function classesWithNewSessions(db: Db) {
  const { rows } = await sql<{
    id: string;
  }>`select distinct c.id from rides r, enrollments e, classes c where ${behind}`.execute(
    db,
  );
  return idsOf(rows);
}

/** The caller holds the class's lock. */
export const noteRidesFollowed = (trx: Db, classId: string) =>
  sql`update rides r set ticked_through = c.scheduled_through from enrollments e, classes c
    where ${behind} and c.id = ${classId}`.execute(trx);
