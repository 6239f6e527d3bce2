import { type Enrollment, seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { restoreMarks } from '../../services/attendance/places';
import { lockSessions } from '../../services/classes/sessions';
import { restoreDayPlans } from '../../services/shuttle/usualTrips';

// What has been marked, planned or said for a child's coming sessions, which goes when they lose their place.

/** `mark`, `trips` and `skips` are whole rows. */
export interface DayAhead {
  sessionId: string;
  date: string;
  until: string;
  mark: object;
  trips: object[];
  skips: object[];
}

const ofDay = sql`(session_id, child_id) = (a.session_id, a.child_id)`;

/** Later days that hold only the usual ride are left out, since that makes them anew. */
export async function daysAheadOf(
  trx: Db,
  { childId, classId }: Pick<Enrollment, 'childId' | 'classId'>,
  now: Date,
) {
  const { rows } = await sql<DayAhead>`
    select s.id as session_id, s.date, to_jsonb(a) as mark, planned.trips, said.skips,
      greatest(s.date + s.start_time + s.duration_min * interval '1 minute', s.date + planned.last_stop) at time zone 'Asia/Seoul' as until
    from sessions s join attendance a on a.session_id = s.id and a.child_id = ${childId},
      lateral (select coalesce(jsonb_agg(t), '[]') as trips, max(time) as last_stop, bool_or(not usual) as by_hand from trips t where ${ofDay}) planned,
      lateral (select coalesce(jsonb_agg(k), '[]') as skips from ride_skips k where ${ofDay}) said
    where s.class_id = ${classId} and s.date >= ${seoulDay(now)} and (s.date = ${seoulDay(now)}
      or a.status_revision + a.shuttle_revision > 0 or planned.by_hand or said.skips <> '[]')`.execute(
    trx,
  );
  return rows;
}

/** Puts back those days that are still to come, and on the same date. False if a ride could not be, as its van or stop has gone. */
export async function restoreDaysAhead(trx: Db, days: DayAhead[], now: Date) {
  const ahead = days.filter(day => new Date(day.until) > now);
  const unmoved = idsOf(
    await lockSessions(
      trx,
      sql`s.id = any(${ahead.map(day => day.sessionId)}) and s.date = any(${ahead.map(day => day.date)}) and s.status <> 'cancelled'`,
    ),
  );
  const kept = ahead.filter(day => unmoved.includes(day.sessionId));
  await restoreMarks(
    trx,
    kept.map(day => day.mark),
  );
  return restoreDayPlans(
    trx,
    kept.flatMap(day => day.trips),
    kept.flatMap(day => day.skips),
    now,
  );
}
