import { runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { workerLogger } from './queueLogger';
import { reasonOf, StartupError } from '../settings';
import { migrations } from './migrations';

/** An arbitrary number, the same on every server. */
const MIGRATION_LOCK = 7_203_114;

/** In any other encoding, Hangul is refused or has its length counted in bytes. */
async function assertUnicode(pool: pg.Pool) {
  const { rows } = await pool.query('show server_encoding');
  if (rows[0].server_encoding !== 'UTF8') {
    throw new StartupError(
      'The database is not in UTF-8: create one with `createdb -E UTF8 -T template0`.',
    );
  }
}

function refusal(cause: unknown) {
  const reason = reasonOf(cause);
  return new StartupError(
    /previously executed migration .* is missing/.test(reason)
      ? 'A newer HoopBell has upgraded this database: run that version, or restore a backup from before the upgrade.'
      : `The database could not be brought up to date (${reason}).`,
    { cause },
  );
}

async function runSteps(pool: pg.Pool, log: Logger) {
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
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  });
  const turn = await pool.connect();
  try {
    // Held by a transaction, since a pooler can keep a session and its locks alive.
    await turn.query(`begin;
      set local idle_in_transaction_session_timeout = 0;
      select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw error;
    for (const { migrationName } of results)
      log.info({ migration: migrationName }, 'migrated');
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
  } catch (cause) {
    throw refusal(cause);
  } finally {
    // Closing the connection gives up the lock.
    turn.release(true);
  }
}

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(connectionString: string, log: Logger) {
  // An upgrade may take long, so it has connections of its own, without the requests' time limits.
  const lost = (err: Error) => log.warn({ err }, 'upgrade interrupted');
  const pool = new pg.Pool({ connectionString })
    .on('error', lost)
    .on('connect', client => client.on('error', lost));
  try {
    await assertUnicode(pool);
    await runSteps(pool, log);
  } finally {
    await pool.end();
  }
}
