import { type Expression, sql } from 'kysely';

// A child who changes class has several enrollments that make up one term. Each month of it is
// billed by just one of them, and a leave holds for them all.

/** The first enrollment of the term of `e`. */
export const termOrigin = sql<string>`coalesce(e.origin_id, e.id)`;

/** Of the term of `e`. An imported child may have classes before it. */
export const firstBilledMonth = sql<string>`(select start_month from enrollments where id = ${termOrigin})`;

/** The `enrollments link` of the term of `e`, itself included. */
export const sameTerm = sql`enrollments link
  where link.child_id = e.child_id and coalesce(link.origin_id, link.id) = ${termOrigin}`;

/** Without `is true`, the planner looks for the months among everyone's invoices. */
const ownOrMovedIn = sql`(i.enrollment_id = e.id or i.month >= to_char(e.first_day, 'YYYY-MM') and i.month < e.start_month) is true`;

/** The invoice `i` pays for a month of `e`: it is its own, or that of the month in which the child moved in. */
export const paysForSeat = sql<boolean>`(i.enrollment_id = any(array(select link.id from ${sameTerm})) and ${ownOrMovedIn})`;

/** The latest month of those invoices `i` that also meet a condition. It reads no earlier ones. */
export const latestMonthOfSeat = (condition: Expression<unknown>) => sql<
  string | null
>`(
  select max((select month from invoices i where i.enrollment_id = link.id and ${ownOrMovedIn} and ${condition} order by month desc limit 1))
  from ${sameTerm})`;

export const onLeave = (
  month: string | Expression<unknown>,
) => sql<boolean>`exists (
  select from leaves l where l.enrollment_id = ${termOrigin} and ${month} between l.first_month and l.last_month offset 0)`;

/** The 1st of the first month, from that of the date `first` on, in which `e` is not on leave. */
export const firstAfterLeave = (first: Expression<unknown>) => sql<string>`(
  select min(candidate.day) from (select (${first})::date) wanted (day), lateral (
    select wanted.day union all
    select (to_date(last_month, 'YYYY-MM') + interval '1 month')::date from leaves where enrollment_id = ${termOrigin}) candidate (day)
  where candidate.day >= wanted.day and not ${onLeave(sql`to_char(candidate.day, 'YYYY-MM')`)})`;

/** On the day of `sessions s`, the child is on leave from the class of the session that they `missed`. */
export const awayFromMissedClass = (
  child: string | Expression<unknown>,
  missed: string | Expression<unknown>,
) => sql<boolean>`exists (
  select from enrollments e join leaves l on l.enrollment_id = ${termOrigin} join sessions absence on absence.id = ${missed}
  where e.child_id = ${child} and e.class_id = absence.class_id
    and absence.date between e.first_day and coalesce(e.last_day, 'infinity') and s.date between l.first_day and l.last_day)`;

/** The day on which the child `ch` is back from the leave that covers this month, or null. */
export const backFromLeave = (month: Expression<string>) => sql<string | null>`(
  select min(${firstAfterLeave(sql`(${month} || '-01')::date`)}) from enrollments e
  where e.child_id = ch.id and e.status = 'active' and ${onLeave(month)})`;
