import type { Channel } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from './connect';

/** Payloads hold ids only, so the queue keeps no personal data and no secret. */
export interface Payloads {
  sweep: object;
  sendCode: { requestId: string; channel?: Channel };
  pushNotices: { noticeIds: number[] };
  sendNotice: { noticeId: number; channel: Channel };
  addressUrgent: object;
  sendUrgent: { noticeIds: number[] };
  sendRoutine: { noticeIds: number[] };
}

/** With the worker's back-off, the last try comes about half an hour after the first. */
const MAX_ATTEMPTS = 8;

/** Jobs of one kind for one provider. A stalled lane holds up no other. */
export const laneOf = (task: string, payload: object) =>
  'channel' in payload && payload.channel ? `${task}:${payload.channel}` : task;

/** Queues a job with the transaction, so it runs only if that commits. */
export async function enqueue<T extends keyof Payloads>(
  trx: Db,
  task: T,
  payload: Payloads[T],
  attempts = MAX_ATTEMPTS,
) {
  await sql`select from graphile_worker.add_job(${task}, ${JSON.stringify(payload)},
    max_attempts => ${attempts}, flags => ${[laneOf(task, payload)]})`.execute(
    trx,
  );
}
