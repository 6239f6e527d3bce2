import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../support/database';
import { proxyTo } from '../support/databaseProxy';
import { compiled, runProgram } from '../support/serverProcess';

test('a server whose database goes down writes nothing but its own log', async () => {
  const database = await createDatabase();
  const proxy = await proxyTo(database.url);
  const server = runProgram([compiled('server')], {
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: '4',
    HOST: '127.0.0.1',
    PORT: '0',
    JWT_SECRET: 'a secret of this test, and of no other server',
  });
  const holder = new pg.Client(database.url);
  onTestFinished(async () => {
    await Promise.all([server.kill(), holder.end()]);
    await database.drop();
  });
  await server.printed(/"listening"/);

  // The outage must find the job runner in the middle of asking for work.
  await holder.connect();
  await holder.query('begin; lock table graphile_worker._private_jobs');
  const asking = async () =>
    (
      await holder.query(
        'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid)) and not granted',
      )
    ).rowCount;
  await expect
    .poll(asking, { timeout: 30_000, interval: 5 })
    .toBeGreaterThan(1);
  proxy.close();
  await server.printed(/restarting the job runner/);

  const lines = (await server.kill()).output.trim().split('\n');
  expect(lines.filter(line => !line.startsWith('{"level"'))).toEqual([]);
});
