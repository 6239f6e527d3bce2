import type { ServerEvent } from '@hoopbell/domain';
import { type RawBuilder, sql } from 'kysely';
import { batches } from '../batches';
import type { Db } from './connect';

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
export function broadcasts(all: Required<Broadcast>[]) {
  const payloads = all.flatMap(({ topics, event }) =>
    [...batches(topics, TOPICS_PER_BROADCAST)].map(some =>
      JSON.stringify({ topics: some, event } satisfies Broadcast),
    ),
  );
  return sql`select count(pg_notify(${LIVE_CHANNEL}, payload)) from unnest(${payloads}::text[]) payload`;
}

/** The same, to the accounts whose ids a query selects. */
export const toAccounts = (
  accounts: RawBuilder<unknown>,
  event: ServerEvent,
) => sql`
  select count(pg_notify(${LIVE_CHANNEL},
    json_build_object('topics', topics, 'event', ${JSON.stringify(event)}::json)::text))
  from (
    select array_agg(${topic.user('')} || id) as topics
    from (select id, row_number() over () as place from (${accounts}) account (id) group by id) numbered
    group by place / ${sql.lit(TOPICS_PER_BROADCAST)}) part`;

/** Sends an event to the topics' sockets, on every server, when the transaction commits. */
export async function publish(trx: Db, topics: string[], event: ServerEvent) {
  await broadcasts([{ topics, event }]).execute(trx);
}

/** Has the account's open sockets, on every server, look again at what they may hear. */
export const recheckRooms = (trx: Db, parentId: string) =>
  publish(trx, [topic.user(parentId)], { type: 'rooms' });
