import { sql } from 'kysely';

/** The tables in which any row matches a regular expression. */
export async function tablesHolding(academy, pattern) {
  const holding = [];
  for (const {
    tablename,
  } of await academy.sql`select tablename from pg_tables where schemaname = 'public' order by 1`) {
    const rows =
      await academy.sql`select 1 from ${sql.table(tablename)} stored where stored::text ~* ${pattern}`;
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}
