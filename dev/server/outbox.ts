import type { Db } from '@hoopbell/backend/db/connect';
import { sql } from 'kysely';

export interface Sent {
  channel: 'email' | 'sms' | 'push';
  to: string;
  text: string;
}

/** Everything that would have left the building. */
export const createOutbox = (db: Db) => ({
  async record({ channel, to, text }: Sent) {
    await sql`insert into dev.outbox (channel, "to", text) values (${channel}, ${to}, ${text})`.execute(
      db,
    );
  },
  list: async () =>
    (
      await sql<Sent>`select channel, "to", text from dev.outbox order by id`.execute(
        db,
      )
    ).rows,
});

export type Outbox = ReturnType<typeof createOutbox>;
