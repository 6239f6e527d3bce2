import {
  firstDayOf,
  lastDayOf,
  monthOf,
  type Parsed,
  type reportsApi,
  seoulDay,
  seoulMonth,
  shiftMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import { branchesFor } from '../../access/authorize';
import type { CallerContext } from '../../context';
import { staying } from '../../seats/room';
import { onLeave } from '../../seats/terms';
import { positionInLine } from '../../services/enrollment/waitlist';
import {
  amountOwed,
  billed,
  refundedPart,
} from '../../services/tuition/balances';

// The rows of a report. A figure adds up the very rows that its list shows, so the two cannot differ.

export interface Span {
  branchIds: string[];
  firstMonth: string;
  lastMonth: string;
  today: string;
}

/** The one month that a request asks about. */
export function spanAsked(
  { caller, clock }: CallerContext,
  { id, of, month = seoulMonth(clock.now()) }: Parsed<typeof reportsApi.report>,
): Span {
  return {
    branchIds: of === 'all' ? branchesFor(caller, 'reports.read') : [id],
    firstMonth: month,
    lastMonth: month,
    today: seoulDay(clock.now()),
  };
}

/** `offset 0` keeps the join on its index; left free, the planner scans every branch's enrollments. */
export const enrollmentsInSpan = ({ branchIds }: Span) => sql`
  (select * from classes where branch_id = any(${branchIds})) c
  cross join lateral (select * from enrollments where class_id = c.id offset 0) e`;

/** Marks `a` from a day until today, which leaves out children who are excused in advance. */
export const marksSince = ({ branchIds, today }: Span, firstDay: string) => sql`
  (select * from classes where branch_id = any(${branchIds})) c
  join sessions s on s.class_id = c.id and s.status <> 'cancelled' and s.date between ${firstDay} and ${today}
  cross join lateral (select child_id, status from attendance where session_id = s.id and status is not null offset 0) a`;

export const invoiceRows = (span: Span) => sql`(
  select *, billed - refunded - owed as collected from (
    select c.branch_id, e.child_id, array[c.id] as class_ids, i.id as invoice_id, i.month,
      ${billed} as billed, ${refundedPart} as refunded, ${amountOwed} as owed
    from ${enrollmentsInSpan(span)} join invoices i on i.enrollment_id = e.id
    where i.month between ${span.firstMonth} and ${span.lastMonth} offset 0) figures)`;

/** A seat that was given up without being paid for or used never made its child a pupil. */
const takenUp = sql`(e.status <> 'cancelled' or e.origin_id is not null
  or exists (select from invoices where enrollment_id = e.id and status in ('paid', 'refunded') offset 0)
  or exists (
    select from attendance a join sessions s on s.id = a.session_id
    where a.child_id = e.child_id and a.status = 'present' and s.class_id = e.class_id
      and s.date between e.first_day and e.last_day offset 0))`;

/**
 * Each child of a branch in each month. Joining and leaving are judged by the months on either
 * side, so a change of class or a second class is neither. Nor does an imported child join.
 */
export const pupilRows = (span: Span) => sql`(
  select branch_id, child_id, to_char(first, 'YYYY-MM') as month,
    min(first_day) >= first and min(first_day) < min(case when imported then first_day else 'infinity' end) as joined,
    not bool_or(last_day >= following or held and last_day >= ${span.today}) as gone,
    min(first_day) as first_day, max(last_day) as last_day,
    array_agg(id) filter (where first_day < following and last_day >= first) as enrollment_ids
  from (
    select c.branch_id, e.id, e.child_id, e.imported, e.first_day, coalesce(e.last_day, 'infinity') as last_day,
      e.status in ('pending', 'active') as held
    from ${enrollmentsInSpan(span)}
    where coalesce(e.last_day, 'infinity') >= greatest(e.first_day, ${firstDayOf(shiftMonth(span.firstMonth, -1))})
      and ${takenUp} offset 0) spells
  join (
    select (day - interval '1 month')::date as previous, day::date as first,
      (day + interval '1 month')::date as following, (day + interval '2 months')::date as beyond
    from generate_series(${firstDayOf(span.firstMonth)}::timestamp, ${firstDayOf(span.lastMonth)}::timestamp, '1 month') as months (day)
    offset 0) months on first_day < beyond and last_day >= previous
  group by branch_id, child_id, first
  having bool_or(first_day < following and last_day >= first))`;

export const markRows = (span: Span) => sql`(
  select c.branch_id, a.child_id, array[c.id] as class_ids, to_char(s.date, 'YYYY-MM') as month,
    count(*) filter (where a.status = 'present')::int as present,
    count(*) filter (where a.status = 'absent')::int as absent,
    count(*) filter (where a.status = 'excused')::int as excused
  from ${marksSince(span, firstDayOf(span.firstMonth))}
  where s.date <= ${lastDayOf(span.lastMonth)}
  group by c.branch_id, c.id, a.child_id, 4)`;

/** Of the row of `classes`: a retired class counts while it still meets. */
export const stillMeets = (today: string) =>
  sql`(classes.active or classes.meets_until >= ${today})`;

/** Of the enrollment `e`. The least of a child's is the child's. */
export const seatStanding = (month: string) =>
  sql`case when ${onLeave(month)} then 'on_leave' when e.status = 'pending' then 'pending' else 'enrolled' end`;

export const seatRows = ({ branchIds, today }: Span) => sql`(
  select branch_id, array[classes.id] as class_ids, seat.*
  from classes, lateral (select e.child_id, ${seatStanding(monthOf(today))} as standing from ${staying} offset 0) seat
  where branch_id = any(${branchIds}) and ${stillMeets(today)})`;

export const waitingRows = ({ branchIds, today }: Span) => sql`(
  select branch_id, w.child_id, array[classes.id] as class_ids, ${positionInLine} as position,
    (w.created_at at time zone 'Asia/Seoul')::date as day
  from classes join waitlist w on w.class_id = classes.id and w.outcome is null
  where branch_id = any(${branchIds}) and ${stillMeets(today)})`;
