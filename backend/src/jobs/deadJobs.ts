import { sql } from 'kysely';
import type { Context } from '../context';

/** A job that has given up keeps its last error, which may quote an address. */
export async function forgetDeadJobs({ db }: Context) {
  await sql`select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`.execute(
    db,
  );
}
