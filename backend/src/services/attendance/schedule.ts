import { scheduleHorizon, seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';

/** Extends every active class's sessions to the horizon, from wherever they stop. */
export async function scheduleSessions({
  db,
  clock,
}: Pick<Context, 'db' | 'clock'>) {
  const horizon = scheduleHorizon(seoulDay(clock.now()));
  await sql`
    with extended as (
      update classes c set scheduled_through = ${horizon}
      from classes was
      where was.id = c.id and c.active and c.scheduled_through < ${horizon}
      returning c.*, was.scheduled_through + 1 as first_day)
    insert into sessions (class_id, date, start_time, duration_min)
    select id, day, start_time, duration_min
    from extended, generate_series(first_day::timestamp, scheduled_through, '1 day') day
    where extract(dow from day) = weekday
    on conflict do nothing`.execute(db);
}
