import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { workerLogger } from '../jobs/logger';
import type { Db } from './connect';
import { migrations } from './migrations';

/** An arbitrary number, the same on every server. */
const MIGRATION_LOCK = 7_203_114;

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(db: Db, pool: pg.Pool, log: Logger) {
  const steps = Object.entries(migrations).map(
    ([name, statements]): [string, Migration] => [
      name,
      {
        up: async trx => {
          await sql.raw(statements).execute(trx);
        },
      },
    ],
  );
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  });
  const turn = await pool.connect();
  try {
    await turn.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
  } finally {
    // Closing the connection gives up the lock.
    turn.release(true);
  }
}
