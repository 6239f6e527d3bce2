import { smtpMailer } from '@hoopbell/backend/ports/mail';
import { DAY } from '@hoopbell/domain';
import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { beforeAll, describe, test } from 'vitest';
import { openAcademy } from '../support/academy';
import { proxyTo } from '../support/databaseProxy';
import { clientFor, socketFor } from '../support/http';
import { mark, save } from '../support/roster';
import { spawnServer } from '../support/serverProcess';
import { closeSpareAcademy } from '../support/sharedAcademy';

const PATIENTLY = { timeout: 50_000, interval: 250 };
const quiet = { LOG_LEVEL: 'silent' };

beforeAll(closeSpareAcademy);

async function ownAcademy(onTestFinished, options = {}) {
  const academy = await openAcademy({ env: quiet, ...options });
  onTestFinished(() => academy.close());
  return academy;
}

/** Holds whatever the statement locks, until its connection is ended. */
async function holding(academy, statement) {
  const holder = new pg.Client(academy.databaseUrl).on('error', () => {});
  await holder.connect();
  await holder.query(`begin; ${statement}`);
  return holder;
}

const backends = academy =>
  academy.sql`select state, wait_event from pg_stat_activity where datname = current_database()`;

// Each test waits out a real time limit, so they wait together.
describe.concurrent('staying up', { timeout: 120_000 }, () => {
  test('a server frozen inside a transaction holds up only its own record, and not for long', async ({
    expect,
    onTestFinished,
  }) => {
    const academy = await ownAcademy(onTestFinished);
    const { coach, session, children } = await academy.addRoster(['Aram']);
    const other = await academy.addRoster(['Bora']);
    const frozen = await spawnServer(academy.databaseUrl, {
      ...quiet,
      DATABASE_POOL_SIZE: '3',
    });
    onTestFinished(() => frozen.kill());
    const present = [mark(children[0], 'present')];

    // Keeps the save inside its transaction until it has been frozen there.
    const gate = await holding(academy, 'select pg_advisory_xact_lock(1)');
    await academy.sql`
      create function linger() returns trigger language plpgsql set lock_timeout = 0
        as 'begin perform pg_advisory_xact_lock(1); return null; end';
      create trigger linger after insert on attendance
        for each row when (new.status = 'excused') execute function linger()`;
    save(clientFor(frozen.url, coach.accessToken), session, [
      mark(children[0], 'excused'),
    ]).catch(() => {});
    await expect
      .poll(() => backends(academy), { ...PATIENTLY, interval: 20 })
      .toContainEqual({ state: 'active', waitEvent: 'advisory' });
    process.kill(frozen.pid, 'SIGSTOP');
    await gate.end();

    let answered = 0;
    const blocked = Array.from({ length: 20 }, () =>
      save(coach, session, present).finally(() => answered++),
    );
    const elsewhere = await save(other.coach, other.session, [
      mark(other.children[0], 'present'),
    ]);
    expect([elsewhere.status, answered]).toEqual([200, 0]);

    for (const { status, body } of await Promise.all(blocked))
      expect(status === 200 || body.code === 'busy').toBe(true);
    await expect
      .poll(async () => (await save(coach, session, present)).status, PATIENTLY)
      .toBe(200);
  });

  test('sign-ins that cannot reach their throttle are told to retry, and other calls go on', async ({
    expect,
    onTestFinished,
  }) => {
    const academy = await ownAcademy(onTestFinished);
    const parent = await academy.addParent(await academy.addBranch());
    const signIn = () =>
      academy.anyone.post('/auth/login', {
        identifier: parent.phone,
        password: parent.password,
      });
    const holder = await holding(academy, 'lock table throttles');

    let answered = 0;
    const stalled = Array.from({ length: 150 }, () =>
      signIn().finally(() => answered++),
    );
    await expect
      .poll(() => backends(academy), { ...PATIENTLY, interval: 20 })
      .toContainEqual({ state: 'active', waitEvent: 'relation' });
    for (let visit = 0; visit < 3; visit++)
      expect([(await parent.get('/home')).status, answered]).toEqual([200, 0]);
    for (const { status, headers, body } of await Promise.all(stalled)) {
      expect([status, headers.get('retry-after')]).toEqual([503, '2']);
      expect(body.message).toContain('try again');
    }
    await holder.end();
    expect((await signIn()).status).toBe(200);
  });

  test('connections that die in silence are replaced, the listening one too', async ({
    expect,
    onTestFinished,
  }) => {
    const academy = await ownAcademy(onTestFinished, { connections: 3 });
    const { coach, session, children } = await academy.addRoster(['Aram']);
    const proxy = await proxyTo(academy.databaseUrl);
    const server = await spawnServer(proxy.url, quiet);
    onTestFinished(() => server.kill().then(proxy.close));
    const { accessToken } = children[0].parent;
    const home = async () =>
      (await clientFor(server.url, accessToken).get('/home')).status;
    const before = await socketFor(server.url, accessToken);

    expect(await proxy.failDuring(home)).toBe(503);
    await expect.poll(home, PATIENTLY).toBe(200);

    // Sockets that may have missed something are dropped, so that they catch up.
    await before.closed;
    const after = await socketFor(server.url, accessToken);
    await save(coach, session, [mark(children[0], 'present')]);
    await expect
      .poll(() => after.events, PATIENTLY)
      .toContainEqual({ type: 'notice' });
  });

  test('a mail server that never answers holds up no text and no billing, and is hung up on', async ({
    expect,
    onTestFinished,
  }) => {
    const calls = [];
    const mute = createServer(call =>
      calls.push(call.on('error', () => {}).resume()),
    );
    await once(mute.listen(0, '127.0.0.1'), 'listening');
    const mail = smtpMailer(
      `smtp://127.0.0.1:${mute.address().port}`,
      'a@example.com',
    );
    const academy = await ownAcademy(onTestFinished, {
      connections: 3,
      adjust: ports => ({ ...ports, mail }),
    });
    onTestFinished(() => {
      mute.close();
      calls.forEach(call => call.destroy());
    });
    const branch = await academy.addBranch();
    const askForCode = identifier =>
      academy.anyone.post('/auth/code', { identifier });
    for (let count = 0; count < 25; count++)
      await askForCode((await academy.addParent(branch)).email);

    const parent = await academy.addParent(branch);
    await academy.addEnrollment(
      await academy.addChild(parent),
      await academy.addClass(branch),
    );
    await askForCode(parent.phone);
    await academy.sql`select from graphile_worker.add_job('sweep')`;
    await expect
      .poll(
        () => academy.sql`select (select count(*) from invoices) as invoices,
          (select count(*) from dev.outbox where "to" = ${parent.phone} and text like '%sign-in code%') as texts`,
        PATIENTLY,
      )
      .toEqual([{ invoices: 1, texts: 1 }]);
    expect(calls.length).toBeLessThanOrEqual(6);
    await expect.poll(() => calls[0]?.destroyed, PATIENTLY).toBe(true);
  });
});

test("a code that a killed server was sending is sent by another's sweep", async ({
  expect,
  onTestFinished,
}) => {
  const academy = await ownAcademy(onTestFinished);
  const { phone } = await academy.addParent(await academy.addBranch());
  const doomed = await spawnServer(academy.databaseUrl, quiet);
  onTestFinished(() => doomed.kill());
  const holder = await holding(academy, 'lock table dev.outbox');
  const held =
    "from graphile_worker.jobs where locked_at is not null and task_identifier = 'sendCode'";

  await academy.restart(async () => {
    await clientFor(doomed.url).post('/auth/code', { identifier: phone });
    await expect
      .poll(
        async () => (await holder.query(`select ${held}`)).rowCount,
        PATIENTLY,
      )
      .toBe(1);
    await doomed.kill();
    // The queue runs on the database's own clock, so the minute is made to pass.
    await holder.query(
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '61 seconds'; commit`,
    );
    await holder.end();
  });
  await academy.runJobs();
  await expect.poll(() => academy.codeFor(phone), PATIENTLY).toMatch(/\d{6}/);
});

test('notices are kept for a year', async ({ expect, onTestFinished }) => {
  const academy = await ownAcademy(onTestFinished);
  const { coach, session, children } = await academy.addRoster(['Aram']);
  await save(coach, session, [mark(children[0], 'present')]);
  const keptAfter = async days => {
    await academy.advance(days * DAY);
    await academy.runJobs();
    return academy.sql`select from notices where kind = 'attendance_changed'`;
  };
  expect(await keptAfter(364)).toHaveLength(1);
  expect(await keptAfter(2)).toHaveLength(0);
});
