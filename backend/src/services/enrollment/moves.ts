import {
  type EnrollmentEntry,
  found,
  lastDayOf,
  seoulDay,
  seoulMonth,
} from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/connect';
import { termOrigin } from '../../seats/terms';

// The caller holds the locks of the child, both classes and the enrollments.

// Uniting two records of one child can point a move at an enrollment of another term, which is then no move.
const otherEnd = (other: RawBuilder<unknown>, newer: 'e' | 'other') => sql<
  EnrollmentEntry['movedTo']
>`(
  select json_build_object('enrollmentId', other.id, 'firstDay', ${sql.raw(newer)}.first_day,
    'classTitle', (select title from classes where id = other.class_id),
    'planned', e.status in ('pending', 'active') and other.status in ('pending', 'active'),
    'autopay', exists (select from subscriptions where enrollment_id = other.id and status <> 'cancelled' offset 0))
  from enrollments other where ${other} and coalesce(other.origin_id, other.id) = ${termOrigin} limit 1)`;

// Of the enrollment `e`.
export const movedFrom = otherEnd(sql`other.moved_to = e.id`, 'e');
export const movedTo = otherEnd(sql`other.id = e.moved_to`, 'other');

interface Move {
  classId: string;
  lastOldDay: string;
  lastOldMonth: string;
  firstNewDay: string;
  firstNewMonth: string;
  /** The end that was set already, which goes with the child. */
  endMonth: string | null;
  /** The enrollment whose child takes this seat in exchange. */
  swappedWith?: string;
}

/** Gives the new enrollment's id. The old one keeps its seat while it has days left, but no longer if an earlier move gave that up. */
export async function storeMove(trx: Db, id: string, move: Move, now: Date) {
  const {
    classId,
    lastOldDay,
    lastOldMonth,
    firstNewDay,
    firstNewMonth,
    endMonth,
    swappedWith = null,
  } = move;
  const { rows } = await sql<{ movedTo: string }>`
    with added as (
      insert into enrollments (child_id, class_id, origin_id, imported, status, first_day, start_month, last_day, end_month, branch_end_month, created_at)
      select child_id, ${classId}, ${termOrigin}, imported, 'active', ${firstNewDay}, ${firstNewMonth},
        ${endMonth && lastDayOf(endMonth)}, ${endMonth}, case when ${endMonth !== null} then branch_end_month end, ${now}
      from enrollments e where id = ${id} returning id)
    update enrollments set moved_to = (table added), last_day = ${lastOldDay}, end_month = ${lastOldMonth},
      swapped_with = ${swappedWith}, hands_over = ${swappedWith !== null} or moved_to is not null,
      status = case when ${lastOldDay} < greatest(first_day, ${seoulDay(now)}) then 'ended' else status end
    where id = ${id} returning moved_to`.execute(trx);
  return found(rows[0]).movedTo;
}

/** Lets the old enrollment go on for as long as the new one would have, or its class does. */
export const resumeOldEnrollment = (trx: Db, id: string) =>
  sql`
  update enrollments e set moved_to = null, swapped_with = null, hands_over = false, end_month = last.month,
    last_day = (to_date(last.month, 'YYYY-MM') + interval '1 month')::date - 1,
    status = case e.status when 'ended' then 'active' else e.status end
  from (
    select least(newer.end_month, to_char(c.meets_until, 'YYYY-MM')) as month
    from enrollments older join enrollments newer on newer.id = older.moved_to join classes c on c.id = older.class_id
    where older.id = ${id}) last
  where e.id = ${id}`.execute(trx);

export const removeUnbegunEnrollment = (trx: Db, id: string) =>
  trx.deleteFrom('enrollments').where('id', '=', id).execute();

/** If an enrollment ends before its planned move after all, the next one bills the month of that move. */
export const passOnUnbilledMonth = (trx: Db, id: string) =>
  sql`
  update enrollments newer set start_month = to_char(newer.first_day, 'YYYY-MM')
  from enrollments e
  where e.id = ${id} and newer.id = e.moved_to and to_char(newer.first_day, 'YYYY-MM') >= e.start_month
    and to_char(newer.first_day, 'YYYY-MM') > coalesce(e.end_month::text, '') and not exists (
      select from invoices where enrollment_id = e.id and month = to_char(newer.first_day, 'YYYY-MM')
        and status <> 'void' and keepable is distinct from 0)`.execute(trx);

/** The move out of `e` into `enrollments newer` has left no trace yet: on no roster, and in no month's bill. */
export const moveUndoable = (now: Date) => sql<boolean>`(
  e.end_month is not null and newer.origin_id = ${termOrigin} and newer.status in ('pending', 'active') and newer.moved_to is null
  and newer.start_month > ${seoulMonth(now)}
  and (select coalesce(meets_until, 'infinity') from classes where id = e.class_id) >= ${seoulDay(now)}
  and not exists (
    select from sessions s where s.class_id = e.class_id and s.date > e.last_day and s.status <> 'cancelled'
      and (s.date + s.start_time) at time zone 'Asia/Seoul' <= ${now})
  and not exists (
    select from sessions s join attendance a on a.session_id = s.id and a.child_id = e.child_id
    where s.class_id = newer.class_id and s.date >= newer.first_day and a.status in ('present', 'absent')))`;
