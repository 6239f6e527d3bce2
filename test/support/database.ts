import { randomUUID } from 'node:crypto';
import pg from 'pg';
import {
  DEFAULT_DATABASE_URL,
  ensureDatabase,
  runStatement,
  withDatabase,
} from '../../dev/server/database';

/** Only the server and sign-in are taken from DATABASE_URL; its database is never touched. */
const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
const maintenanceUrl = withDatabase(serverUrl, 'postgres');

const unique = prefix => `${prefix}_${randomUUID().slice(-12)}`;

async function onServer(work) {
  await ensureDatabase(maintenanceUrl);
  const client = new pg.Client(maintenanceUrl);
  await client.connect();
  return work(client).finally(() => client.end());
}

/** Gives a run's databases one prefix, and returns the way to drop those that are left at its end. */
export function openRun() {
  const run = (process.env.TEST_RUN = unique('hoopbell_test'));
  return () =>
    onServer(async client => {
      const { rows } = await client.query(
        'select datname from pg_database where starts_with(datname, $1)',
        [run],
      );
      for (const { datname } of rows) await drop(datname);
    });
}

const drop = name =>
  runStatement(maintenanceUrl, `drop database if exists ${name} with (force)`);

function named() {
  const run = process.env.TEST_RUN;
  const name = unique(run ?? 'hoopbell_test');
  return {
    name,
    url: withDatabase(serverUrl, name),
    async drop() {
      // A drop waits for a checkpoint. A test need not, since its run clears up after it.
      if (run) drop(name).catch(() => {});
      else await drop(name);
    },
  };
}

export async function createDatabase() {
  const database = named();
  await ensureDatabase(database.url);
  return database;
}

/** A database that `fill` has filled. A run fills one of each `kind`, and its tests get copies. */
export async function filledDatabase(kind, fill) {
  async function make() {
    const database = await createDatabase();
    await fill(database.url);
    return database;
  }
  if (!process.env.TEST_RUN) return make();

  const template = `${process.env.TEST_RUN}_${kind}`;
  const copy = named();
  await onServer(async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [template]);
    const { rowCount: exists } = await client.query(
      'select from pg_database where datname = $1',
      [template],
    );
    if (!exists) {
      const { name } = await make();
      await client.query(`alter database ${name} rename to ${template}`);
    }
    await client.query('select pg_advisory_unlock_all()');
    await client.query(`create database ${copy.name} template ${template}`);
    await client.query(`
      -- No test cuts the power, so none needs to wait for the disk.
      alter database ${copy.name} set synchronous_commit = off;
      -- Each new connection would plan a statement five times before it kept a plan.
      alter database ${copy.name} set plan_cache_mode = force_generic_plan`);
  });
  return copy;
}
