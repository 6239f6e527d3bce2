import { scheduleHorizon, seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';

/** Adds classes' sessions up to the horizon, from wherever they stop. Those on closed days start out cancelled. */
export async function extendSchedule(trx: Db, classIds: string[], now: Date) {
  const horizon = scheduleHorizon(seoulDay(now));
  // Closing days locks the branch's classes, so a closure being made is not missed.
  await lock(trx, { classes: classIds });
  await sql`
    with extended as (
      update classes c set scheduled_through = ${horizon}
      from classes was
      where was.id = c.id and c.id = any(${classIds}) and c.active and c.scheduled_through < ${horizon}
      returning c.*, was.scheduled_through + 1 as first_day)
    insert into sessions (class_id, date, start_time, duration_min, status, cancel_reason, closure_id, credited)
    select c.id, day, start_time, duration_min,
      case when closed.id is null then 'scheduled' else 'cancelled' end, closed.reason, closed.id,
      closed.credited is true
    from extended c
    cross join generate_series(c.first_day::timestamp, scheduled_through, '1 day') day
    left join closures closed on closed.branch_id = c.branch_id
      and day between closed.first_day and closed.last_day
    where extract(dow from day) = weekday
      -- A week whose session stayed on the old timetable gets no second one.
      and not exists (
        select from sessions s, date_trunc('week', day) monday
        where s.class_id = c.id and s.date between monday::date and monday::date + 6)`.execute(
    trx,
  );
}

/** Keeps every active class scheduled to the horizon. */
export async function scheduleSessions({
  db,
  clock,
}: Pick<Context, 'db' | 'clock'>) {
  const now = clock.now();
  const behind = await db
    .selectFrom('classes')
    .select('id')
    .where('active', 'is', true)
    .where('scheduledThrough', '<', scheduleHorizon(seoulDay(now)))
    .execute();
  if (behind.length === 0) return;
  const classIds = behind.map(academyClass => academyClass.id);
  const extend = (trx: Db) => extendSchedule(trx, classIds, now);
  await (db.isTransaction ? extend(db) : transaction(db, extend));
}
