import pg from 'pg';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { expectBalancedBooks } from '../support/books';
import { growthFrom, prepareLongWrites } from '../support/longWrites';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';

const quiet = { LOG_LEVEL: 'silent' };
const academy = await sharedAcademy({ env: quiet });
const PATIENTLY = { timeout: 20_000, interval: 20 };

/** Stops each write at one of its last rows or, if `deferred`, inside its commit, until the gate is opened. */
async function closeGate(when) {
  const keeper = new pg.Client(academy.databaseUrl).on('error', () => {});
  await keeper.connect();
  await keeper.query(`
    select pg_advisory_lock(1);
    drop function if exists gate cascade;
    create function gate() returns trigger language plpgsql set lock_timeout = 0
      as 'begin perform pg_advisory_xact_lock_shared(1); return null; end'`);
  for (const table of ['requests', 'run_riders'])
    await keeper.query(`create constraint trigger gate after insert on ${table}
      initially ${when} for each row execute function gate()`);
  return {
    waiting: () =>
      academy.sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
    open: () => keeper.end(),
  };
}

async function succeed(writes, url) {
  for (const send of writes)
    await vi.waitFor(
      async () => expect((await send(url)).status).toBe(200),
      PATIENTLY,
    );
}

let undisturbed;
beforeAll(async () => {
  const writes = await prepareLongWrites(academy);
  undisturbed = await growthFrom(academy, () => succeed(writes, academy.url));
  expect(undisturbed).toMatchObject({
    children: 7,
    run_events: 3,
    'won paid': 660_000,
  });
}, 60_000);

test.each([
  ['a server killed halfway', 'immediate', 'server'],
  ['a server killed as they commit', 'deferred', 'server'],
  ['a database that drops every connection', 'deferred', 'database'],
])(
  'an import, a booking of deposits and a run are done exactly once after %s',
  async (_, when, victim) => {
    const [writes, server] = await Promise.all([
      prepareLongWrites(academy),
      spawnServer(academy.databaseUrl, quiet),
    ]);
    onTestFinished(() => server.kill());

    const growth = await growthFrom(academy, async () => {
      const gate = await closeGate(when);
      const answers = Promise.all(
        writes.map(send => send(server.url).catch(() => ({ status: 0 }))),
      );
      await expect.poll(gate.waiting, PATIENTLY).toHaveLength(writes.length);
      await (victim === 'server' ? server.kill() : academy.cutConnections());
      await gate.open();
      for (const { status } of await answers)
        expect(status).toBe(victim === 'server' ? 0 : 503);

      await succeed(writes, victim === 'server' ? academy.url : server.url);
      await succeed(writes, academy.url);
    });
    expect(growth).toEqual(undisturbed);
    await expectBalancedBooks(academy);
  },
);
