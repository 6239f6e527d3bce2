import {
  type DayPlan,
  found,
  type Parsed,
  type runsApi,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { classEnd, classTime, clockTime, plannedTrips } from './expected';
import { legColumns, withChoices } from './planning';

type Stored = Omit<DayPlan, 'vans' | 'stops' | 'overSeats'> & {
  familyId: string;
  ticked: boolean;
  /** The enrollment whose usual ride covers this session. */
  usualEnrollmentId: string | null;
};

export async function readDayPlan(
  { db }: Pick<Context, 'db'>,
  { id, childId }: Parsed<typeof runsApi.dayPlan>,
) {
  const alongside = plannedTrips(sql`s.date = own.date and t.child_id <> ch.id
    and s.class_id = any(array(select id from classes where branch_id = c.branch_id))`);
  const { rows } = await sql<Stored>`
    select plan.*, usual_enrollment_id is not null and by_hand as changed,
      md5(row(to_class, home, date, start_time, end_time)::text) as revision from (
      select ch.id as child_id, ch.name as child_name, ch.family_id, c.branch_id, c.title,
        own.date, own.start_time, ${classEnd('own')} as end_time,
        ${legColumns(sql`trips leg where (session_id, child_id) = (own.id, ch.id)`)},
        exists (select from attendance where (session_id, child_id) = (own.id, ch.id) and shuttle) as ticked,
        exists (select from trips where (session_id, child_id) = (own.id, ch.id) and not usual) as by_hand,
        (select e.id from enrollments e join rides on enrollment_id = e.id where (e.child_id, e.class_id) = (ch.id, c.id)
          and own.date between e.first_day and coalesce(e.last_day, 'infinity') limit 1) as usual_enrollment_id,
        (select stop_id from enrollments e join rides on enrollment_id = e.id join stops on stops.id = stop_id
          where e.child_id = ch.id and stops.branch_id = c.branch_id and not retired
          order by e.first_day desc, direction limit 1) as known_stop_id,
        (select coalesce(json_agg(json_build_object(
            'direction', direction, 'vanId', van_id, 'stopId', stop_id, 'time', ${clockTime(sql`time`)}) order by time), '[]')
          from (${alongside}) other where reason is null and class_time = ${classTime('other.direction', 'own')}) as others
      from sessions own join classes c on c.id = own.class_id, children ch
      where own.id = ${id} and ch.id = ${childId}
        and exists (select from places where session_id = ${id} and child_id = ${childId}) offset 0) plan`.execute(
    db,
  );
  return withChoices(db, found(rows[0]));
}
