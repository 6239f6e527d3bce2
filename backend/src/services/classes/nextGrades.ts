import {
  firstDayOf,
  LAST_GRADE,
  schoolYearOf,
  seoulMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';

/** How many of a branch's children are above their class's grades in a month. It agrees with `hasOutgrown`. */
export const outgrownAt = (branchId: string, month: string) => sql<number>`(
  select count(*) from classes c, lateral (
    select from enrollments e where class_id = c.id and status in ('pending', 'active') and ${staysInto(month)} is true
      and cohort > case c.type when 'private' then ${sql.lit(LAST_GRADE)}
        else coalesce((c.next_grades->>'gradeMax')::int, c.grade_max) end - ${schoolYearOf(month)} offset 0) e
  where c.branch_id = ${branchId} and c.active)`;

/** The enrollment `e` neither ends before that month nor is being moved. */
export const staysInto = (month: string) =>
  sql<boolean>`(e.moved_to is null and coalesce(e.last_day, 'infinity') >= ${firstDayOf(month)})`;

/** Gives classes the grades that were set for a month that has now come. */
export async function applyNextGrades({
  db,
  clock,
}: Pick<Context, 'db' | 'clock'>) {
  await sql`
    update classes set grade_min = (next_grades->>'gradeMin')::int, grade_max = (next_grades->>'gradeMax')::int, next_grades = null
    where next_grades->>'month' <= ${seoulMonth(clock.now())}`.execute(db);
}
