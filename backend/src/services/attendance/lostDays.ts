import { type Enrollment, seoulDay } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { cameByVan } from '../absences/records';
import { lockSessions } from '../classes/sessions';
import { restoreDayPlans } from '../shuttle/usualTrips';

// What has been marked, planned or said for a child's coming session goes with their
// place there. It is kept until that session is over, and comes back if the loss is undone.

const hasPlace = (childId: string) =>
  sql`exists (select from places p where p.session_id = s.id and p.child_id = ${childId} offset 0)`;

const isOver = (now: Date) =>
  sql`((s.date + s.start_time + (s.duration_min + ride_home_min) * interval '1 minute') at time zone 'Asia/Seoul' <= ${now})`;

const ofDay = sql`(session_id, child_id) = (a.session_id, a.child_id)`;

/**
 * Drops a child's days at coming sessions where they have lost their place. One whom the van has brought
 * keeps the ride home. A later day that holds only the usual ride is not kept, since that makes it anew.
 */
export async function releaseLostPlaces(trx: Db, childId: string, now: Date) {
  await sql`
    with dropped as (
      delete from attendance a using sessions s
      where s.id = a.session_id and a.child_id = ${childId} and s.date >= ${seoulDay(now)}
        and not ${hasPlace(childId)} and not ${cameByVan(sql`a.child_id`)}
      returning a.*)
    insert into lost_days (session_id, child_id, ride_home_min, mark, trips, skips)
    select s.id, a.child_id, greatest(0, extract(epoch from planned.ride_home) / 60), to_jsonb(a), planned.trips, said.skips
    from dropped a, lateral (select * from sessions where id = a.session_id offset 0) s,
      lateral (select coalesce(jsonb_agg(t), '[]') as trips, max(time - class_time) as ride_home, bool_or(not usual) as by_hand from trips t where ${ofDay}) planned,
      lateral (select coalesce(jsonb_agg(k), '[]') as skips from ride_skips k where ${ofDay}) said
    where s.date = ${seoulDay(now)} or a.status_revision + a.shuttle_revision > 0 or planned.by_hand or said.skips <> '[]'
    on conflict (session_id, child_id) do update
      set (ride_home_min, mark, trips, skips) = (excluded.ride_home_min, excluded.mark, excluded.trips, excluded.skips)`.execute(
    trx,
  );
}

/**
 * Puts back a child's days at those `sessions s` that meet a condition, where they have a place again.
 * False if a ride could not be, as its van or stop has gone.
 */
export async function regainPlaces(
  trx: Db,
  childId: string,
  condition: RawBuilder<unknown>,
  now: Date,
) {
  const sessions = await lockSessions(
    trx,
    sql`${condition} and ${hasPlace(childId)} and exists (
      select from lost_days where (session_id, child_id) = (s.id, ${childId}) and not ${isOver(now)})`,
  );
  if (sessions.length === 0) return true;
  const { rows: days } = await sql<{
    mark: object;
    trips: object[];
    skips: object[];
  }>`delete from lost_days where child_id = ${childId} and session_id = any(${idsOf(sessions)})
    returning trips, skips,
      -- A cancellation meanwhile would have cleared the tick.
      mark || case when (mark->'shuttle')::boolean and (select status from sessions where id = session_id) = 'cancelled'
        then jsonb_build_object('shuttle', false, 'cleared_revision', mark->'shuttle_revision') else '{}' end as mark`.execute(
    trx,
  );
  // Two records of the child may have been united since.
  const own = (rows: object[]) =>
    rows.map(row => ({ ...row, child_id: childId }));
  await sql`insert into attendance
    select * from jsonb_populate_recordset(null::attendance, ${JSON.stringify(own(days.map(day => day.mark)))})
    on conflict do nothing`.execute(trx);
  return restoreDayPlans(
    trx,
    own(days.flatMap(day => day.trips)),
    own(days.flatMap(day => day.skips)),
    now,
  );
}

/** Makes final the lost days that meet a condition on their `child_id` and `sessions s`. */
export const dropLostDays = (trx: Db, condition: RawBuilder<unknown>) =>
  sql`delete from lost_days using sessions s where s.id = session_id and ${condition}`.execute(
    trx,
  );

/** For children who join a class afresh, which undoes nothing. */
export const startAfresh = (
  trx: Db,
  seats: Pick<Enrollment, 'childId' | 'classId'>[],
) =>
  dropLostDays(
    trx,
    sql`(child_id, s.class_id) in (
    select * from unnest(${seats.map(seat => seat.childId)}::uuid[], ${seats.map(seat => seat.classId)}::uuid[]))`,
  );

export async function forgetLostDays({ db, clock }: Context) {
  await dropLostDays(db, isOver(clock.now()));
}
