import type { Db } from '@hoopbell/backend/db/connect';
import type { PushSender } from '@hoopbell/backend/ports/push';
import { LIVE_CHANNEL, topic } from '@hoopbell/backend/db/publish';
import { sql } from 'kysely';
import type { PushFrame } from '../app/localPush';
import type { Outbox } from './outbox';

/** Records each push, and sends it down the account's open sockets in place of a vendor's network. */
export const localPushSender = (db: Db, outbox: Outbox): PushSender => ({
  async notify(to, message) {
    const text = `${message.title}\n${message.body}`;
    await outbox.record({ channel: 'push', to, text });
    const event: PushFrame = { type: 'push', message };
    const broadcast = JSON.stringify({ topics: [topic.user(to)], event });
    await sql`select pg_notify(${LIVE_CHANNEL}, ${broadcast})`.execute(db);
  },
});
