import { sql } from 'kysely';
import { StartupError } from '../settings';
import type { Db } from './connect';

/** A database holds this table when it has accounts whose passwords are public. */
export const SAMPLE_MARK = 'sample_data_mark';

export async function isSample(db: Db) {
  const { rows } =
    await sql`select from pg_tables where tablename = ${SAMPLE_MARK}`.execute(
      db,
    );
  return rows.length > 0;
}

export async function assertNotSample(db: Db) {
  if (await isSample(db)) {
    throw new StartupError(
      'This database was seeded for development, so its passwords are public: set DATABASE_URL to another.',
    );
  }
}
