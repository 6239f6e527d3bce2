import { sql } from 'kysely';
import { seedOnce } from '../../dev/seed';
import { runStatement } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/start';
import { createDatabase, filledDatabase } from './database';
import { clientFor } from './http';
import { recordsFor } from './records';

/** A Thursday, twelve minutes before the default class. */
export const NOW = '2027-01-21T15:48:00+09:00';
export const TODAY = '2027-01-21';

const startOn = (DATABASE_URL, env = {}, options = {}) =>
  startDevServer(
    {
      DATABASE_URL,
      DATABASE_POOL_SIZE: '3',
      LOG_LEVEL: 'error',
      PORT: '0',
      ...env,
    },
    { seed: false, sweeps: false, ...options },
  );

async function databaseFor({ seed, release }) {
  if (release) {
    const database = await createDatabase();
    await runStatement(database.url, release.dump);
    return database;
  }
  return filledDatabase(seed ? 'seeded' : 'empty', async url => {
    const { context, stop } = await startOn(url);
    const clock = { now: () => new Date(NOW) };
    try {
      if (seed) await seedOnce({ ...context, clock });
    } finally {
      await stop();
    }
  });
}

/** The real server with the dev stand-ins, on a database of its own that is empty unless seeded or restored from a release. */
export async function openAcademy({
  env = {},
  seed = false,
  adjust = undefined,
  release = undefined,
  webBuild = undefined,
  port = 0,
  connections = 6,
} = {}) {
  const database = await databaseFor({ seed, release });
  const start = PORT =>
    startOn(
      database.url,
      { PORT, DATABASE_POOL_SIZE: String(connections), ...env },
      { adjust, webBuild },
    );
  let server = await start(String(port));
  const { url } = server;
  const anyone = clientFor(url);

  async function dev(method, path, body?) {
    const answer = await anyone[method](`/dev/${path}`, body);
    if (answer.status !== 200)
      throw new Error(`/dev/${path} answered ${answer.status}`);
    return answer.body;
  }

  const academy = {
    url,
    databaseUrl: database.url,
    anyone,
    get context() {
      return server.context;
    },
    get db() {
      return server.context.db;
    },
    /** Rows of a tagged SQL statement. */
    sql: async (strings, ...values) =>
      (await sql(strings, ...values).execute(academy.db)).rows,
    setClock: now => dev('put', 'clock', { now }),
    advance: ms =>
      academy.setClock(new Date(server.context.clock.now().getTime() + ms)),
    runJobs: () => dev('post', 'jobs'),
    charges: async () => (await dev('get', 'charges')).items,
    /** The texts sent to a number, e-mail or account id, once all due work has run. */
    async sentTo(to) {
      await academy.runJobs();
      return (await dev('get', 'outbox')).items
        .filter(item => item.to === to)
        .map(item => item.text);
    },
    codeFor: async to =>
      (await academy.sentTo(to))
        .findLast(text => /\d{6}/.test(text))
        ?.match(/\d{6}/)[0],
    cutConnections() {
      // Requests under way are meant to fail.
      server.context.log.level = 'silent';
      return runStatement(
        database.url,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
      );
    },
    async restart(whileStopped?) {
      await server.stop();
      await whileStopped?.();
      server = await start(new URL(url).port);
    },
    async close() {
      await server.stop();
      await database.drop();
    },
  };
  await academy.setClock(release?.now ?? NOW);
  return Object.assign(academy, recordsFor(academy));
}
