import { sql } from 'kysely';

const tablesOf = academy => academy.sql`
  select oid::regclass::text as name, pg_relation_size(oid) > 0 as used from pg_class
  where relkind = 'r' and relnamespace in ('public'::regnamespace, 'dev'::regnamespace)`;

/** Changes when a test adds or drops a table, column, constraint or trigger. */
async function shapeOf(academy) {
  const [{ shape }] = await academy.sql`select concat_ws(' ',
    (select count(*) from pg_attribute where not attisdropped),
    (select count(*) from pg_constraint), (select count(*) from pg_trigger)) as shape`;
  return shape;
}

const namesOfUsed = tables =>
  tables.filter(table => table.used).map(table => table.name);

/**
 * Notes how a new academy's database stands, and gives the way to put it back so.
 * That says whether it worked: a changed schema or a job under way cannot be taken back.
 */
export async function rewinderOf(academy) {
  const run = statements => academy.sql`${sql.raw(statements)}`;
  const tables = await tablesOf(academy);
  // It would change the plans at a moment of its own choosing.
  await run(
    tables
      .map(({ name }) => `alter table ${name} set (autovacuum_enabled = off)`)
      .join(';'),
  );
  const shape = await shapeOf(academy);
  const firstRows = new Map();
  for (const name of namesOfUsed(tables)) {
    const [{ rows }] = await run(
      `select json_agg(each)::text as rows from ${name} each`,
    );
    firstRows.set(name, rows);
  }

  return async () => {
    if ((await shapeOf(academy)) !== shape) return false;
    const jobs =
      await academy.sql`delete from graphile_worker._private_jobs returning locked_at`;
    if (jobs.some(job => job.lockedAt)) return false;

    // `truncate` would write new files and discard every plan, which is what makes a new database slow.
    const used = namesOfUsed(await tablesOf(academy));
    await run(`with ${used.map((name, n) => `t${n} as (delete from ${name})`)}
      select setval(format('%I.%I', schemaname, sequencename), start_value, false)
      from pg_sequences where schemaname in ('public', 'dev')`);
    await run(`vacuum (index_cleanup on) ${used}`);
    // A page that is left holds a late write, or would store the next rows out of order.
    if (namesOfUsed(await tablesOf(academy)).length > 0) return false;

    for (const [name, rows] of firstRows)
      await academy.sql`insert into ${sql.raw(name)}
        select * from json_populate_recordset(null::${sql.raw(name)}, ${rows})`;
    return true;
  };
}
