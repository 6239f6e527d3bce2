import { afterEach, beforeEach, expect, test } from 'vitest';
import { runStatement } from '../../dev/server/database';
import { createDatabase } from '../support/database';
import { clientFor } from '../support/http';
import {
  compiled,
  DEV_API,
  runProgram,
  spawnServer,
} from '../support/serverProcess';

let database;
beforeEach(async () => {
  database = await createDatabase();
});
afterEach(() => database.drop());

async function refusal(args, env) {
  const { code, output } = await runProgram(args, {
    DATABASE_URL: database.url,
    PORT: '0',
    ...env,
  }).exited;
  expect(code).toBe(1);
  expect(output.trim().split('\n')).toHaveLength(1);
  return output;
}

test('the dev server seeds once, stops cleanly, and production refuses what it seeded', async () => {
  const first = await spawnServer(database.url);
  const logins = (await clientFor(first.url).get('/dev/logins')).body.items;
  const admins = logins.filter(login => login.role === 'admin');
  expect(new Set(admins.map(login => login.branchId)).size).toBe(3);
  const { accessToken } = (
    await clientFor(first.url).post('/auth/login', admins[0])
  ).body;
  expect(
    (
      await clientFor(first.url, accessToken).get(
        `/branches/${admins[0].branchId}/sessions`,
      )
    ).body.items,
  ).toHaveLength(4);
  expect(await refusal(DEV_API, { PORT: new URL(first.url).port })).toContain(
    'set PORT to another',
  );
  expect((await first.kill('SIGINT')).code).toBe(0);

  const second = await spawnServer(database.url);
  expect((await clientFor(second.url).get('/dev/logins')).body.items).toEqual(
    logins,
  );
  await second.kill();

  const production = [compiled('server')];
  expect(
    await refusal(production, {
      JWT_SECRET: '9f2b7c41d8e06a53bb17c4e2a90d6f38',
    }),
  ).toContain('seeded for development');
});

test('the dev server refuses a database that it did not seed', async () => {
  await runStatement(database.url, 'create table ledger (id int)');
  expect(await refusal(DEV_API)).toContain('did not seed');
});

test('an unreachable database gets one sentence', async () => {
  expect(
    await refusal(DEV_API, {
      DATABASE_URL: 'postgres:///hoopbell?host=/no/such/folder',
    }),
  ).toContain('Cannot use PostgreSQL');
});
