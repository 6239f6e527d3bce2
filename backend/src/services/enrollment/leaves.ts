import {
  found,
  lastDayOf,
  type Leave,
  monthOf,
  shiftDay,
  shiftMonth,
} from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { termOrigin } from '../../seats/terms';

// The caller holds the enrollment's lock.

/** Of the enrollment `e`, oldest first. */
export const leavesOfSeat = sql<Leave[]>`(
  select coalesce(json_agg(json_build_object('id', l.id, 'firstMonth', first_month, 'lastMonth', last_month) order by first_month), '[]')
  from leaves l where l.enrollment_id = ${termOrigin} and first_month <= last_month
    and l.last_day >= e.first_day and first_month <= coalesce(to_char(e.last_day, 'YYYY-MM'), first_month))`;

export async function addLeave(
  trx: Db,
  enrollmentId: string,
  leave: Omit<Leave, 'id'> & { firstDay: string },
  now: Date,
) {
  const { firstMonth, lastMonth, firstDay } = leave;
  const { rows } = await sql<{ id: string }>`
    insert into leaves (enrollment_id, first_month, last_month, first_day, last_day, created_at)
    select ${termOrigin}, ${firstMonth}, ${lastMonth}, ${firstDay}, ${lastDayOf(lastMonth)}, ${now}
    from enrollments e where id = ${enrollmentId} returning id`.execute(trx);
  return found(rows[0]).id;
}

/** The child is billed again from the month of `backOn`, and on the rosters from that day. */
export async function shortenLeave(
  trx: Db,
  id: string,
  backOn: string,
  today: string,
) {
  await trx
    .updateTable('leaves')
    .set({
      lastMonth: shiftMonth(monthOf(backOn), -1),
      lastDay: shiftDay(backOn, -1),
      reminded: backOn <= today,
    })
    .where('id', '=', id)
    .execute();
  await sql`delete from leaves where id = ${id} and last_day < first_day and last_month < first_month`.execute(
    trx,
  );
}

/** False if the family had been reminded of this leave's end already. */
export const noteReturnReminder = async (trx: Db, id: string) =>
  Boolean(
    await trx
      .updateTable('leaves')
      .set({ reminded: true })
      .where('id', '=', id)
      .where('reminded', 'is', false)
      .returning('id')
      .executeTakeFirst(),
  );
