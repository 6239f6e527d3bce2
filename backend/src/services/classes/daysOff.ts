import type { Session } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';

/** Remembers the days of those sessions that were cancelled one by one. */
export const keepDaysOff = (trx: Db, sessions: Session[]) =>
  sql`
    insert into days_off (class_id, date, reason, credited)
    select class_id, date, coalesce(cancel_reason, ''), credited from sessions
    where id = any(${idsOf(sessions)}) and status = 'cancelled' and closure_id is null
    on conflict (class_id, date) do update set reason = excluded.reason, credited = excluded.credited`.execute(
    trx,
  );

/** Cancels the sessions that have come back to such a day, and gives them with its reason. */
export async function takeDaysOff(trx: Db, sessions: Session[]) {
  const { rows } = await sql<{ id: string; reason: string }>`
    with reached as (
      delete from days_off d using sessions s
      where s.id = any(${idsOf(sessions)}) and (d.class_id, d.date) = (s.class_id, s.date)
      returning s.id, d.reason, d.credited)
    update sessions s set status = 'cancelled', cancel_reason = reason, credited = reached.credited
    from reached where s.id = reached.id
    returning s.id, reason`.execute(trx);
  return rows;
}
