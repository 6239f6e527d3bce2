import { lastDayOf, monthOf, shiftDay, shiftMonth } from '@hoopbell/domain';
import { sql } from 'kysely';
import { onLeave } from '../../seats/terms';
import { amountOwed, owed } from '../../services/tuition/balances';
import { enrollmentsInSpan, marksSince, type Span } from './sources';

/** Absences further back than this are no longer a run. */
const RUN_WITHIN_DAYS = 90;

/** The children who are worth a call today, each once, with every reason. */
export function callRows(span: Span) {
  const { today } = span;
  const month = monthOf(today);
  // `intersect` reads each side once; a join of two sets that the planner takes for tiny would loop.
  return sql`(
    with pupils as (
      select c.branch_id, e.child_id, max(coalesce(e.last_day, 'infinity')) as last_day, bool_and(${onLeave(month)}) as away
      from ${enrollmentsInSpan(span)}
      where e.status in ('pending', 'active') and coalesce(e.last_day, 'infinity') >= ${today}
      group by 1, 2),
    runs as (
      select c.branch_id, a.child_id from ${marksSince(span, shiftDay(today, -RUN_WITHIN_DAYS))}
      group by 1, 2
      having (array_agg(a.status::text order by s.date desc, s.start_time desc))[1:3] = '{absent,absent,absent}'),
    missing as (
      select branch_id, child_id, true as absent_running
      from (table runs intersect select branch_id, child_id from pupils where not away) still_here),
    owing as (
      select c.branch_id, e.child_id, count(distinct i.month) as unpaid_months, sum(${amountOwed}) as owed
      from ${enrollmentsInSpan(span)} join invoices i on i.enrollment_id = e.id
      where ${owed} and i.month <= ${month}
      group by 1, 2 having count(distinct i.month) >= 2),
    leaving as (
      select branch_id, child_id, last_day as leaves_on from pupils where last_day <= ${lastDayOf(shiftMonth(month, 1))})
    select branch_id, child_id, coalesce(absent_running, false) as absent_running,
      coalesce(unpaid_months, 0) as unpaid_months, coalesce(owed, 0) as owed, leaves_on,
      array(
        select c.id from enrollments e join classes c on c.id = e.class_id
        where e.child_id = called.child_id and c.branch_id = called.branch_id and e.status in ('pending', 'active')) as class_ids
    from (missing full join owing using (branch_id, child_id) full join leaving using (branch_id, child_id)) called)`;
}
