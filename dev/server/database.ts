import { type Db, unreachable } from '@hoopbell/backend/db/connect';
import { isSample, SAMPLE_MARK } from '@hoopbell/backend/db/sampleMark';
import { StartupError } from '@hoopbell/backend/settings';
import { sql } from 'kysely';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://localhost/hoopbell_dev';

const NO_SUCH_DATABASE = '3D000';

/** The same server and sign-in, but another database. */
export function withDatabase(url: string, name: string) {
  const other = new URL(url);
  other.pathname = `/${name}`;
  return other.href;
}

export async function runStatement(
  connectionString: string,
  statement: string,
) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function ensureDatabase(url: string) {
  const check = () => runStatement(url, 'select 1');
  try {
    await check().catch(async (error: unknown) => {
      if (
        !(error instanceof pg.DatabaseError) ||
        error.code !== NO_SUCH_DATABASE
      )
        throw error;
      const name = pg.escapeIdentifier(
        decodeURIComponent(new URL(url).pathname.slice(1)),
      );
      // Another server starting at the same moment may create it first.
      await runStatement(
        withDatabase(url, 'postgres'),
        `create database ${name} encoding 'UTF8' template template0`,
      ).catch(refusal => check().catch(() => Promise.reject(refusal)));
    });
  } catch (cause) {
    throw unreachable(cause);
  }
}

/** Marks an empty database as a development one, and refuses any that holds someone else's tables. */
export const claimDatabase = (db: Db) =>
  db.transaction().execute(async trx => {
    await sql`select pg_advisory_xact_lock(hashtext(${SAMPLE_MARK}))`.execute(
      trx,
    );
    if (await isSample(trx)) return;
    const tables =
      await sql`select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`.execute(
        trx,
      );
    if (tables.rows.length > 0) {
      throw new StartupError(
        'This database holds data that `npm run dev` did not seed: set DATABASE_URL to an empty one.',
      );
    }
    await sql`
      create schema dev;
      create table ${sql.id('dev', SAMPLE_MARK)} ();
      create table dev.clock as select 0::bigint as offset_ms;
      create table dev.outbox (id bigint generated always as identity, channel text, "to" text, text text);
      create table dev.charges (
        id bigint generated always as identity,
        attempt_id uuid, invoice_id uuid, amount int, card text, reason text,
        status text generated always as (case when reason is null then 'succeeded' else 'failed' end) stored);
      create unique index on dev.charges (attempt_id);
      create index on dev.charges (card);
      create table dev.dropped_cards (card text primary key);`.execute(trx);
  });
