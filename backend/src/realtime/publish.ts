import type { ServerEvent } from '@hoopbell/domain';
import { sql } from 'kysely';
import type { Db } from '../db/connect';

export const LIVE_CHANNEL = 'live';

export const topic = {
  user: (parentId: string) => `user:${parentId}`,
  device: (deviceId: string) => `device:${deviceId}`,
  staff: (branchId: string) => `staff:${branchId}`,
  room: (branchId: string) => `room:${branchId}`,
};

/** What crosses between servers. Without an event, it closes the topics' sockets. */
export interface Broadcast {
  topics: string[];
  event?: ServerEvent;
}

/** Keeps a broadcast under the 8,000 bytes that NOTIFY carries. */
const TOPICS_PER_BROADCAST = 60;

/** The query behind `publish`, for a statement that has other work to do in the same trip. */
export function broadcasts(topics: string[], event: ServerEvent) {
  const payloads: string[] = [];
  for (let start = 0; start < topics.length; start += TOPICS_PER_BROADCAST) {
    const broadcast: Broadcast = {
      topics: topics.slice(start, start + TOPICS_PER_BROADCAST),
      event,
    };
    payloads.push(JSON.stringify(broadcast));
  }
  return sql`select count(pg_notify(${LIVE_CHANNEL}, payload)) from unnest(${payloads}::text[]) payload`;
}

/** Sends an event to the topics' sockets, on every server, when the transaction commits. */
export async function publish(trx: Db, topics: string[], event: ServerEvent) {
  await broadcasts(topics, event).execute(trx);
}
