import { endDuties } from '@hoopbell/backend/services/staff/duties';
import { lock } from '@hoopbell/backend/db/locks';
import { transaction } from '@hoopbell/backend/db/transaction';
import {
  CLOSE_SIGNED_OUT,
  DAY,
  familiesApi,
  MINUTE,
  securityApi,
} from '@hoopbell/domain';
import { expect, test } from 'vitest';
import { clientFor, socketFor } from '../support/http';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const branch = await academy.addBranch();
const refresh = ({ refreshToken }) =>
  academy.anyone.post('/auth/refresh', { refreshToken });
const statusOf = async ({ accessToken }) =>
  (await clientFor(academy.url, accessToken).get('/me')).status;

test('an access token lasts fifteen minutes, and the refresh token is stored hashed', async () => {
  const parent = await academy.addParent(branch);
  await academy.advance(14 * MINUTE);
  expect(await statusOf(parent)).toBe(200);
  await academy.advance(MINUTE);
  expect(await statusOf(parent)).toBe(401);
  expect(await statusOf((await refresh(parent)).body)).toBe(200);
  expect(
    JSON.stringify(await academy.sql`select * from refresh_tokens`),
  ).not.toContain(parent.refreshToken);
});

test('a refresh can be repeated until its successor is used; a replay then ends only that device', async () => {
  const parent = await academy.addParent(branch);
  const first = { ...parent };
  const otherDevice = await parent.signIn();
  const lost = await refresh(first);
  const second = await refresh(first);
  expect(second.body.refreshToken).toBe(lost.body.refreshToken);
  const third = await refresh(second.body);
  expect(third.status).toBe(200);

  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third.body)).status).toBe(401);
  expect(await statusOf(third.body)).toBe(401);
  expect(await statusOf(otherDevice)).toBe(200);
});

test('refreshing is limited for each device, which signs nobody out and shields no replay', async () => {
  const [eager, copied] = [
    await academy.addParent(branch),
    await academy.addParent(branch),
  ];
  let newest = copied;
  for (let round = 0; round < 20; round++) {
    expect((await refresh(eager)).status).toBe(200);
    newest = (await refresh(newest)).body;
  }
  expect((await refresh(eager)).status).toBe(429);
  expect((await refresh(copied)).status).toBe(401);
  expect(await statusOf(newest)).toBe(401);
  await academy.advance(15 * MINUTE);
  expect((await refresh(eager)).status).toBe(200);
});

test('made-up tokens are limited for each address, and good ones from there still work', async () => {
  // Earlier than the other tests, so that this one's count has lapsed for them.
  await academy.advance(-DAY);
  await academy.sql`delete from throttles`;
  const parent = await academy.addParent(branch);
  const madeUp = () => refresh({ refreshToken: 'made up' });
  for (let round = 0; round < 300; round++) await madeUp();
  expect((await madeUp()).status).toBe(429);
  expect((await refresh(parent)).status).toBe(200);
});

test('a sign-in ends after 30 idle days, or 180 in all', async () => {
  const idle = await academy.addParent(branch);
  let busy = await academy.addParent(branch);
  for (let round = 1; round <= 6; round++) {
    await academy.advance(29 * DAY);
    busy = (await refresh(busy)).body;
    if (round === 2) expect((await refresh(idle)).status).toBe(401);
  }
  expect(await statusOf(busy)).toBe(200);
  await academy.advance(6 * DAY);
  expect((await refresh(busy)).status).toBe(401);
});

test('signing out takes effect at once and closes the socket', async () => {
  const parent = await academy.addParent(branch);
  const socket = await socketFor(academy.url, parent.accessToken);
  await academy.anyone.post('/auth/logout', {
    refreshToken: parent.refreshToken,
  });
  expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await statusOf(parent)).toBe(401);
  expect(await (await socketFor(academy.url, parent.accessToken)).closed).toBe(
    CLOSE_SIGNED_OUT,
  );
});

test('a lost role takes effect at once and closes the socket', async () => {
  const admin = await academy.addAdmin(branch);
  const socket = await socketFor(academy.url, admin.accessToken);
  await endDuties(academy.context, academy.db, admin.id);
  expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  expect((await admin.get(`/branches/${branch.id}/sessions`)).status).toBe(403);
});

test('one device, all others, or a new password signs devices out', async () => {
  const parent = await academy.addParent(branch);
  const [tablet, laptop] = [{ ...parent }, { ...(await parent.signIn()) }];
  await parent.signIn();
  const { items } = (await parent.get('/me/devices')).body;
  expect(items.map(device => device.current)).toEqual([true, false, false]);

  await parent.delete(`/me/devices/${items[2].id}`);
  expect([await statusOf(tablet), await statusOf(laptop)]).toEqual([401, 200]);
  await parent.delete('/me/devices');
  expect([await statusOf(laptop), await statusOf(parent)]).toEqual([401, 200]);

  const older = { ...parent };
  await parent.signIn();
  expect(
    (
      await parent.put('/me/password', {
        currentPassword: 'wrong',
        password: 'a fresh long phrase',
      })
    ).body.fields,
  ).toHaveProperty('currentPassword');
  await parent.put('/me/password', {
    currentPassword: parent.password,
    password: 'a fresh long phrase',
  });
  expect([await statusOf(older), await statusOf(parent)]).toEqual([401, 200]);
});

test.each([
  [
    'a new password',
    securityApi.changePassword,
    ({ password }) => ({
      currentPassword: password,
      password: 'taken over 77',
    }),
  ],
  [
    'a new e-mail',
    familiesApi.editAccount,
    ({ name, phone, birthDate, password }) => ({
      name,
      phone,
      birthDate,
      password,
      email: 'other@example.com',
    }),
  ],
  ['a deletion', familiesApi.deleteAccount, ({ password }) => ({ password })],
])(
  '%s that is under way loses to a reset that signs its device out',
  async (_, { method, path }, bodyOf) => {
    const parent = await academy.addParent(branch);
    const stored = () =>
      academy.sql`select * from parents where id = ${parent.id}`;
    const before = await stored();
    let answer;
    await transaction(academy.db, async trx => {
      await lock(trx, { parents: parent.id });
      answer = parent[method.toLowerCase()](path, bodyOf(parent));
      await expect
        .poll(
          () => academy.sql`select from pg_stat_activity
            where datname = current_database() and wait_event_type = 'Lock'`,
          { timeout: 10_000 },
        )
        .not.toEqual([]);
      await trx
        .deleteFrom('devices')
        .where('parentId', '=', parent.id)
        .execute();
    });
    expect((await answer).status).toBe(401);
    expect(await stored()).toEqual(before);
  },
);
