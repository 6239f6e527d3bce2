import {
  type FamilyTrip,
  type Parsed,
  type ridesApi,
  seoulDay,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Given } from '../../db/hotRead';
import { classEnd, clockTime, plannedTrips, vansAt } from './expected';

/**
 * Each child's `Trip`s: the plan, and over it whatever a run has recorded. The conditions
 * pick the same children, from `sessions s` with `trips t`, and from `run_riders rr`.
 */
const tripsWhere = (
  planned: RawBuilder<unknown>,
  recorded: RawBuilder<unknown>,
) => sql`
  select session_id as "sessionId", child_id as "childId", direction, van.name as "vanName", van.branch_id as "branchId",
    stop.name as "stopName", ${clockTime(sql`coalesce(rr.time, t.time)`)} as time,
    t.van_id is not null as planned, t.outdated is true as outdated, t.reason,
    coalesce(rr.state, case when t.reason is null then 'waiting' else 'not_riding' end) as state,
    rr.at, rr.boarded_at as "boardedAt", rr.not_met_at as "notMetAt", rr.met_by as "metBy"
  from (${plannedTrips(planned)}) t
  full join (
    -- Of two vans that recorded a child, the one that carried them counts.
    select distinct on (session_id, child_id, direction) * from run_riders rr where ${recorded}
    order by session_id, child_id, direction, state = 'no_show', at desc) rr using (session_id, child_id, direction)
  cross join lateral (
    select name, branch_id from vans
    where id = coalesce((select van_id from runs where id = rr.run_id), t.van_id) limit 1) van
  left join lateral (select name from stops where id = coalesce(rr.stop_id, t.stop_id) limit 1) stop on true`;

export const tripsAtSession = (sessionId: Given) =>
  tripsWhere(sql`s.id = ${sessionId}`, sql`rr.session_id = ${sessionId}`);

/** A JSON list of a day's `FamilyTrip`s of those `children ch` who meet a condition; null if there are none. */
const familyTrips = (children: RawBuilder<unknown>, date: Given) => sql<
  FamilyTrip[] | null
>`(
  select json_agg(seen order by seen.session->>'startTime', seen."childName", seen.direction desc) from (
    select trip.*, ch.name as "childName", ${date}::date as date,
      (select phone from branches where id = trip."branchId") as "branchPhone",
      (select jsonb_path_query_array(collectors, '$[*].relation') from care_notes
        where child_id = ch.id and must_be_met) as meets,
      (select json_build_object('id', s.id, 'title', (select title from classes where id = s.class_id),
          'startTime', ${clockTime(sql`s.start_time`)}, 'endTime', ${clockTime(classEnd('s'))},
          'status', a.status, 'markedAt', a.marked_at)
        from sessions s left join attendance a on a.session_id = s.id and a.child_id = ch.id
        where s.id = trip."sessionId" and s.status <> 'cancelled' and s.date = ${date}) as session
    from children ch, lateral (${tripsWhere(
      sql`s.id = any(array(select session_id from places where child_id = ch.id and date = ${date}
        union all select session_id from run_riders where child_id = ch.id and date = ${date})) and t.child_id = ch.id`,
      sql`rr.child_id = ch.id and rr.date = ${date}`,
    )} offset 0) trip
    where ${children} and ch.deleted_at is null) seen)`;

/** For Home's query: today's trips, or null for a family that has never enrolled where there is a van. */
export const tripsOnHome = (
  children: RawBuilder<unknown>,
  today: Given,
) => sql`case when exists (
    select from children ch, lateral (select class_id from enrollments where child_id = ch.id offset 0) e
    where ${children} and ${vansAt(sql`(select branch_id from classes where id = e.class_id)`)})
  then coalesce(${familyTrips(children, today)}, '[]') end`;

export async function listChildTrips(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  { id, date = seoulDay(clock.now()) }: Parsed<typeof ridesApi.ofChild>,
) {
  const { items } = await db
    .selectNoFrom(familyTrips(sql`ch.id = ${id}`, date).as('items'))
    .executeTakeFirstOrThrow();
  return { items: items ?? [] };
}
