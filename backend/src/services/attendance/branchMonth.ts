import {
  type attendanceApi,
  type DayTotals,
  firstDayOf,
  lastDayOf,
  type Parsed,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';

export async function readBranchMonth(
  { db, clock }: CallerContext,
  {
    id,
    month = seoulMonth(clock.now()),
  }: Parsed<typeof attendanceApi.branchMonth>,
) {
  const { rows } = await sql<DayTotals>`
    select s.date,
      count(*) filter (where s.status <> 'cancelled') as sessions,
      count(*) filter (where s.status = 'cancelled') as cancelled,
      sum(present)::int as present, sum(absent)::int as absent,
      sum(excused)::int as excused, sum(unmarked)::int as unmarked
    from classes c
    join sessions s on s.class_id = c.id,
    lateral (
      select count(*) filter (where a.status = 'present') as present,
        count(*) filter (where a.status = 'absent') as absent,
        count(*) filter (where a.status = 'excused') as excused,
        count(*) filter (where a.status is null) as unmarked
      from places p
      left join attendance a on a.session_id = s.id and a.child_id = p.child_id
      where p.session_id = s.id and s.status <> 'cancelled') marks
    where c.branch_id = ${id} and s.date between ${firstDayOf(month)} and ${lastDayOf(month)}
    group by s.date order by s.date`.execute(db);
  return { items: rows };
}
