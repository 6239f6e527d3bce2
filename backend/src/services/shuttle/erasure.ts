import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/** Erases where a child was picked up and set down, and who met them. The vans' records keep their counts. */
export const eraseRidesOf = (trx: Db, childId: string) =>
  sql`
    with seats as (select id from enrollments where child_id = ${childId}),
    usual as (delete from rides where enrollment_id in (table seats)),
    asked as (delete from ride_requests where enrollment_id in (table seats)),
    planned as (
      delete from trips where (session_id, child_id) in (select session_id, child_id from attendance where child_id = ${childId})),
    told as (
      delete from notices where starts_with(kind, 'ride_') and data->>'childId' = ${childId}::text and parent_id in (
        select parent_id from guardians join children using (family_id) where children.id = ${childId})),
    logged as (update run_events set event = event - 'metBy' where child_id = ${childId} and event ? 'metBy')
    update run_riders set stop_id = null, time = null, met_by = null where child_id = ${childId}`.execute(
    trx,
  );
