import { sql } from 'kysely';
import type { Context } from '../context';

/** A job that has given up keeps its last error, which may quote an address. */
export async function forgetDeadJobs({ db }: Context) {
  await sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`.execute(
    db,
  );
}

/**
 * No delivery takes a minute, so one that has been held longer went down with its
 * server. A lost sweep needs no rescue: the next one does its work.
 */
export async function rescueLostJobs({ db }: Context) {
  await sql`select from graphile_worker.force_unlock_workers(array(
    select distinct locked_by from graphile_worker.jobs
    where task_identifier <> 'sweep' and locked_at < now() - interval '1 minute'))`.execute(
    db,
  );
}
