import { HOUR } from '@hoopbell/domain';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { clientFor, socketFor } from '../support/http';
import { numberedNames } from '../support/records';
import { mark, ride, save, storedMarks } from '../support/roster';
import { spawnServer } from '../support/serverProcess';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy({
  connections: 3,
  env: { LOG_LEVEL: 'silent' },
});

const FAMILIES = 24;
const SEATS = 15;
const TRIES = 600;

/** Sends one frame on a new socket, and resolves once the server has echoed it. */
async function overSocket(url, account, branchId, frame, isEcho) {
  const socket = await socketFor(url, account.accessToken);
  socket.send({ type: 'join', branchId });
  socket.send(frame);
  const heard = new Promise(resolve =>
    socket.raw.on(
      'message',
      () =>
        socket.events.some(event => isEcho(event) || event.type === 'error') &&
        resolve(),
    ),
  );
  await Promise.race([heard, socket.closed, setTimeout(3000)]);
  socket.close();
  const body = socket.events.find(isEcho);
  return { status: body ? 200 : 500, body };
}

test('with one server killed and the database connections cut, nothing acknowledged is lost or doubled', async () => {
  const { branch, coach, session, children } = await academy.addRoster(
    numberedNames(FAMILIES),
  );
  const scarce = await academy.addClass(branch, {
    title: 'Falcons',
    weekday: 6,
    capacity: SEATS,
  });
  const staff = await Promise.all(children.map(() => academy.addAdmin(branch)));
  const servers = await Promise.all(
    [0, 1].map(() => spawnServer(academy.databaseUrl)),
  );
  onTestFinished(() => Promise.all(servers.map(server => server.kill())));

  const faults = {
    20: () => servers[0].kill(),
    45: academy.cutConnections,
    70: academy.cutConnections,
  };
  let acknowledged = 0;
  let failures = 0;

  /** Repeats a call on either server, as a person with a Retry button would. */
  async function persist(first, attempt) {
    for (let tries = first; tries < first + TRIES; tries++) {
      const answer = await attempt(servers[tries % 2].url).catch(() => ({
        status: 500,
      }));
      if (answer.status < 500) {
        await faults[++acknowledged]?.();
        return answer;
      }
      failures++;
      await setTimeout(50);
    }
    throw new Error('The service did not recover');
  }

  const paid = await Promise.all(
    children.map(async (child, index) => {
      const as = (account, send) =>
        persist(index, url => send(clientFor(url, account.accessToken)));
      const say = (account, frame, isEcho) =>
        persist(index, url =>
          overSocket(url, account, branch.id, frame, isEcho),
        );
      const key = `key-${index}`;
      await setTimeout(index * 25);

      expect(
        (
          await as(coach, client =>
            save(
              client,
              session,
              [{ ...mark(child, 'present'), ...ride(child) }],
              key,
            ),
          )
        ).status,
      ).toBe(200);
      await as(child.parent, client =>
        client.post('/enrollments', {
          childId: child.id,
          classId: scarce.id,
          startMonth: '2027-02',
        }),
      );
      const invoice = (
        await as(child.parent, client => client.get('/invoices'))
      ).body.items.find(({ month }) => month === '2027-02');
      const payment =
        invoice &&
        (await as(child.parent, client =>
          client.post(
            `/invoices/${invoice.id}/pay`,
            { cardToken: 'test_ok' },
            { 'idempotency-key': key },
          ),
        ));
      const { body: message } = await say(
        child.parent,
        { type: 'message', body: key, clientId: key },
        event => event.body === key,
      );
      await say(
        staff[index],
        { type: 'pin', id: message.id },
        event => event.type === 'pinned' && event.id === message.id,
      );
      return payment?.body.payment?.status === 'succeeded' ? [invoice.id] : [];
    }),
  );
  expect(failures).toBeGreaterThan(0);

  await servers[1].kill('SIGTERM');
  await academy.advance(HOUR);
  await academy.runJobs();
  expect(
    Object.values(await storedMarks(await coach.signIn(), session)),
  ).toEqual(Array(FAMILIES).fill('present+shuttle'));
  expect(
    await academy.sql`select
    (select count(*) from roster_events) as saves,
    (select count(*) from notices where kind = 'attendance_changed') as notices,
    (select count(*) from enrollments where class_id = ${scarce.id}) as seats,
    (select count(*) from invoices where month = '2027-02') as invoices,
    (select count(*) from payments where status = 'pending') as unresolved,
    (select count(*) from chat_messages) as messages,
    (select count(*) from chat_messages where pinned) as pins`,
  ).toEqual([
    {
      saves: FAMILIES,
      notices: FAMILIES,
      seats: SEATS,
      invoices: SEATS,
      unresolved: 0,
      messages: FAMILIES,
      pins: 3,
    },
  ]);

  const charged = (await academy.charges())
    .filter(charge => charge.status === 'succeeded')
    .map(charge => charge.invoiceId);
  const booked = (
    await academy.sql`select id from invoices where status = 'paid'`
  ).map(({ id }) => id);
  expect(booked.sort()).toEqual(charged.sort());
  expect(booked).toEqual(expect.arrayContaining(paid.flat()));
});

test('jobs go on after the runner has lost its connection mid-query', async () => {
  const { phone } = await academy.addParent(await academy.addBranch());
  const blocker = new pg.Client(academy.databaseUrl).on('error', () => {});
  await blocker.connect();
  // Holds up the runner's first query, so that the cut lands on it.
  await blocker.query('begin; lock table graphile_worker._private_tasks');
  await academy.restart();
  await expect
    .poll(
      () =>
        academy.sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    )
    .not.toHaveLength(0);
  await academy.cutConnections();

  await expect
    .poll(
      async () =>
        (await academy.anyone.post('/auth/code', { identifier: phone })).status,
    )
    .toBe(200);
  await expect
    .poll(() => academy.sql`select text from dev.outbox where "to" = ${phone}`)
    .toHaveLength(1);
});
