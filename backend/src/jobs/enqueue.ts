import type { Channel } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connect';

/** Payloads hold ids only, so the queue keeps no personal data and no secret. */
export interface Payloads {
  sweep: object;
  sendCode: { requestId: string };
  pushNotices: { noticeIds: number[] };
  sendNotice: { noticeId: number; channel: Channel };
}

/** With the worker's back-off, the last try comes about half an hour after the first. */
const MAX_ATTEMPTS = 8;

/** Queues a job with the transaction, so it runs only if that commits. */
export async function enqueue<T extends keyof Payloads>(
  trx: Db,
  task: T,
  payload: Payloads[T],
) {
  await sql`select from graphile_worker.add_job(${task}, ${JSON.stringify(payload)}, max_attempts => ${sql.lit(MAX_ATTEMPTS)})`.execute(
    trx,
  );
}
