import { sql } from 'kysely';
import type { Db } from '../../db/connect';

interface Seat {
  id: string;
  childId: string;
  classId: string;
  firstDay: string;
}

/** Seats children who attend already. They are on rosters from `firstDay`, even if billed only from a later month. The caller holds the classes' locks. */
export const addActiveEnrollments = (
  trx: Db,
  seats: Seat[],
  billFrom: string,
  now: Date,
) =>
  sql`
    insert into enrollments (id, child_id, class_id, first_day, start_month, status, imported, created_at)
    select *, ${billFrom}, 'active', true, ${now}
    from json_to_recordset(${JSON.stringify(seats)}) as seat(id uuid, "childId" uuid, "classId" uuid, "firstDay" date)`.execute(
    trx,
  );

export const removeEnrollments = (trx: Db, ids: string[]) =>
  sql`delete from enrollments where id = any(${ids})`.execute(trx);

/** For one child's two enrollments in a class: the kept one takes all their days, and the other is left with none. */
export async function absorbEnrollment(
  trx: Db,
  keptId: string,
  otherId: string,
) {
  await sql`
    update enrollments e set first_day = least(e.first_day, other.first_day), imported = e.imported or other.imported,
      last_day = case when e.status in ('pending', 'active') then e.last_day else greatest(e.last_day, other.last_day) end
    from enrollments other where e.id = ${keptId} and other.id = ${otherId}`.execute(
    trx,
  );
  await sql`update enrollments set status = 'cancelled', end_month = null, last_day = first_day - 1 where id = ${otherId}`.execute(
    trx,
  );
}
