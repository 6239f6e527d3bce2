import { Problem, seoulDay } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { cameByVan } from '../absences/records';
import { plannedTrips, stillAhead } from './expected';

/** Refuses to delete a child who is on a van, or at today's class with a ride home still to come. */
export async function assertHandedOver(db: Db, childIds: string[], now: Date) {
  const today = seoulDay(now);
  const ridesHome = plannedTrips(sql`
    s.id = any(array(select session_id from places where child_id = ch.id and date = ${today}))
    and t.child_id = ch.id and t.direction = 'home'
    and (${cameByVan(sql`ch.id`)} or not ${stillAhead("'to_class'", now)})
    and not exists (select from run_riders where (session_id, child_id, direction) = (s.id, ch.id, 'home'))`);
  const { rows } = await sql<{ name: string }>`
    select name from children ch where id = any(${childIds}) and (
      exists (select from run_riders where child_id = ch.id and date = ${today} and state = 'aboard')
      or exists (select from (${ridesHome}) trip where reason is null))`.execute(
    db,
  );
  if (rows[0]) throw new Problem('child_not_home', { values: rows[0] });
}
