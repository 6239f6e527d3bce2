import type { Db } from '@hoopbell/backend/db/connect';
import {
  firstDayOf,
  lastDayOf,
  monthOf,
  seoulDay,
  seoulMonth,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from '@hoopbell/domain';
import { sql } from 'kysely';

const MONTHS_BEFORE_ROSTERS = 10;

/** The seats of families that nobody signs in to. */
const others = sql`enrollments e join children ch on ch.id = e.child_id
  join parents p on p.id = ch.family_id and p.email is null join classes c on c.id = e.class_id`;

/** Gives the reports a year: children who joined before the rosters began, siblings who left by then, and what they paid. */
export async function addEarlierMonths(trx: Db, now: Date) {
  const opened = sql`${firstDayOf(shiftMonth(seoulMonth(now), -2))}::date`;
  const monthsBefore = (count: unknown) =>
    sql`(${opened} - ${count} * interval '1 month')::date`;
  const statements = [
    sql`
      with earlier as (
        select e.id, ${monthsBefore(sql`least(${MONTHS_BEFORE_ROSTERS}, abs(hashtext(ch.name || c.title) % 26))`)} as first from ${others})
      update enrollments set first_day = first, start_month = to_char(first, 'YYYY-MM'), created_at = first
      from earlier where earlier.id = enrollments.id and first < first_day`,
    sql`
      with siblings as (
        select distinct on (c.id) gen_random_uuid() as id, c.id as class_id, ch.id as sibling_id,
          ${monthsBefore(MONTHS_BEFORE_ROSTERS)} as first,
          ${monthsBefore(sql`abs(hashtext(c.title) % ${MONTHS_BEFORE_ROSTERS - 1})`)} - 1 as last
        from ${others} order by c.id, ch.name),
      added as (
        insert into children (id, family_id, name, birth_date, gender, school, district, grade, school_year)
        select siblings.id, family_id, case when name like '% %' then split_part(name, ' ', 1) || ' Garam' else left(name, 1) || '가람' end,
          birth_date - 400, gender, school, district, grade + 1, school_year
        from siblings join children on children.id = sibling_id)
      insert into enrollments (child_id, class_id, status, first_day, start_month, last_day, end_month, created_at)
      select id, class_id, 'ended', first, to_char(first, 'YYYY-MM'), last, to_char(last, 'YYYY-MM'), first from siblings`,
    sql`
      with months as (
        select gen_random_uuid() as invoice_id, gen_random_uuid() as payment_id, e.id, ch.family_id, c.monthly_fee, first
        from ${others}, generate_series(e.first_day::timestamp, least(e.last_day, ${opened} - 1), '1 month') first),
      billed as (
        insert into invoices (id, enrollment_id, month, amount, status, payment_id, paid_at, created_at)
        select invoice_id, id, to_char(first, 'YYYY-MM'), monthly_fee, 'paid', payment_id, first, first from months)
      insert into payments (id, parent_id, invoice_id, amount, method, status, created_at)
      select payment_id, family_id, invoice_id, monthly_fee, 'bank_transfer', 'succeeded', first from months`,
    // A paid month in which the class never met would be owed back when the child leaves.
    sql`
      insert into sessions (class_id, date, start_time, duration_min, status)
      select id, day, start_time, duration_min, 'done'
      from classes, generate_series(${monthsBefore(MONTHS_BEFORE_ROSTERS)}::timestamp, ${opened} - 1, '1 day') day
      where extract(dow from day) = weekday`,
    sql`analyze invoices, payments`,
  ];
  for (const statement of statements) await statement.execute(trx);
}

/** In each branch's class of yesterday, one child has stopped coming and another is leaving. */
export async function addReasonsToCall(trx: Db, now: Date) {
  const today = seoulDay(now);
  const month = monthOf(today);
  const seat = (place: number) => sql`(
    select * from (
      select e.id, e.child_id, row_number() over (partition by c.branch_id order by hashtext(p.phone), ch.name) as place
      from ${others} where e.status = 'active' and c.weekday = ${weekdayOf(shiftDay(today, -1))}) seats
    where place = ${place})`;
  await sql`
    update attendance a set status = 'absent', method = 'manual', scanned_at = null
    from ${seat(1)} seat, sessions s
    where a.child_id = seat.child_id and s.id = a.session_id and a.status is not null and s.date > ${shiftDay(today, -28)}`.execute(
    trx,
  );
  await sql`
    update enrollments set end_month = ${month}, last_day = ${lastDayOf(month)}
    from ${seat(2)} seat where seat.id = enrollments.id`.execute(trx);
}
