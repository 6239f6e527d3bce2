import type { Db } from '@hoopbell/backend/db/connect';
import { sql } from 'kysely';

/** A clock that runs on from wherever it is set, after a restart too. */
export async function settableClock(db: Db) {
  const { rows } = await sql<{
    offsetMs: number;
  }>`select offset_ms from dev.clock`.execute(db);
  let offsetMs = rows[0]?.offsetMs ?? 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    async set(now: Date) {
      offsetMs = now.getTime() - Date.now();
      await sql`update dev.clock set offset_ms = ${offsetMs}`.execute(db);
    },
  };
}

export type SettableClock = Awaited<ReturnType<typeof settableClock>>;
