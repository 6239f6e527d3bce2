import { sql } from 'kysely';
import type { Db } from './connect';

/** Rows are locked in this order of tables, then by id, so transactions queue instead of deadlocking. */
const LOCK_ORDER = [
  'branches',
  'parents',
  'families',
  'children',
  'classes',
  'enrollments',
  'sessions',
  'runs',
] as const;

type Wanted = Partial<Record<(typeof LOCK_ORDER)[number], string | string[]>>;

/**
 * The one place that takes row locks. A branch guards its pins and closures, a
 * class its seats and timetable, an enrollment its money, and a session its
 * roster and makeup seats. Read what you decide on after locking.
 */
export async function lock(trx: Db, wanted: Wanted) {
  for (const table of LOCK_ORDER) {
    const ids = [wanted[table] ?? []].flat();
    if (ids.length === 0) continue;
    await sql`select from ${sql.table(table)} where id = any(${ids}) order by id for no key update`.execute(
      trx,
    );
  }
}
