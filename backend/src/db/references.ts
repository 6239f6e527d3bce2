import { sql } from 'kysely';
import type { Db } from './connect';

// These go by the foreign keys, so a table that is added later is covered without being named.

type Referenced = 'families' | 'children' | 'enrollments' | 'invoices';

/** For two records of one thing: what refers to `from` refers to `to` afterwards, unless `to` has its like. */
export const handOver = (
  trx: Db,
  table: Referenced,
  { from, to }: { from: string; to: string },
  except: string[] = [],
) => sql`select hand_over(${table}, ${from}, ${to}, ${except})`.execute(trx);

/** One of these records that a row of any table but those in `except` refers to. */
export async function firstReferredTo(
  db: Db,
  table: Referenced,
  ids: string[],
  except: string[] = [],
) {
  const { rows: links } = await sql<{ source: string; field: string }>`
    select conrelid::regclass::text as source, attname as field from pg_constraint
    join pg_attribute on attrelid = conrelid and array[attnum] = conkey
    where confrelid = ${table}::regclass`.execute(db);
  for (const { source, field } of links.filter(
    link => !except.includes(link.source),
  )) {
    const { rows } = await sql<{ id: string }>`
      select ${sql.ref(field)} as id from ${sql.table(source)} where ${sql.ref(field)} = any(${ids}) limit 1`.execute(
      db,
    );
    if (rows[0]) return rows[0].id;
  }
  return undefined;
}
