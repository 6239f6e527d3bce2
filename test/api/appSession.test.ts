import { familiesApi, MINUTE, securityApi } from '@hoopbell/domain';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createDiskCache } from '../../mobile/src/api/diskCache';
import { serverAt } from '../../mobile/src/api/server';
import { createSession } from '../../mobile/src/api/session';
import { createTransport } from '../../mobile/src/api/transport';
import { createStore } from '../../mobile/src/store';
import { memoryDisk } from '../support/memoryDisk';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy();
const branch = await academy.addBranch();

/** The app's own request core, against the real server. */
async function startApp(disk) {
  const app = {
    answered: [],
    breadcrumbs: [],
    dropping: undefined,
    offline: false,
  };
  const ports = {
    ...serverAt(academy.url),
    ...disk,
    crashes: { failedCall: call => app.breadcrumbs.push(call) },
  };
  ports.http.interceptors.request.use(request => {
    if (app.offline) throw new Error('no network');
    return request;
  });
  ports.http.interceptors.response.use(response => {
    app.answered.push(response.config.url);
    if (response.config.url === app.dropping)
      throw new Error('connection reset');
    return response;
  });
  const { store, restored, persistor } = createStore(ports.storage);
  const session = createSession(
    ports,
    store,
    createTransport(ports, store, () => 'en'),
    createDiskCache(ports.storage, new QueryClient()),
  );
  await restored;
  await session.restore();
  return Object.assign(app, {
    session,
    persistor,
    offered: () => store.getState().session.identifier,
    account: () => store.getState().session.parent,
    read: () => session.send(familiesApi.children, {}),
  });
}

async function signedInApp(disk = memoryDisk()) {
  const parent = await academy.addParent(branch);
  const { phone, password } = parent;
  const app = await startApp(disk);
  await app.session.begin(
    (await academy.anyone.post('/auth/login', { identifier: phone, password }))
      .body,
    phone,
  );
  await academy.advance(16 * MINUTE);
  return Object.assign(app, { elsewhere: await parent.signIn() });
}

test('ten 401s at once cause one refresh', async () => {
  const app = await signedInApp();
  expect(await Promise.all(Array.from({ length: 10 }, app.read))).toEqual(
    Array(10).fill({ items: [] }),
  );
  expect(app.answered.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

test('a dropped refresh answer does not sign out, and leaves breadcrumbs with nothing personal', async () => {
  const app = await signedInApp();
  app.dropping = '/auth/refresh';
  await expect(app.read()).rejects.toMatchObject({ code: 'offline' });
  app.dropping = undefined;
  expect(await app.read()).toEqual({ items: [] });
  expect(app.breadcrumbs).toEqual([
    { route: 'GET /children', status: 401, code: 'signed_out' },
    { route: 'POST /auth/refresh', status: 0, code: 'offline' },
    { route: 'GET /children', status: 401, code: 'signed_out' },
  ]);
});

test('an unreadable cache does not sign out', async () => {
  const disk = memoryDisk();
  const { id } = (await signedInApp(disk)).account();
  const app = await startApp({
    ...disk,
    storage: { ...disk.storage, getItem: async () => '{"torn' },
  });
  expect(app.account().id).toBe(id);
  expect(await app.read()).toEqual({ items: [] });
});

test.each([
  ['the new number, if it heard of it', true, '010-0005-0003', '010-0005-0003'],
  ['no number, if it did not', false, '010-0005-0004', ''],
])(
  'signed out after a change of number, a phone offers %s',
  async (_, heard, phone, offered) => {
    const app = await signedInApp();
    await app.elsewhere.patch('/me', {
      phone,
      password: app.elsewhere.password,
    });
    if (heard) await app.session.send(securityApi.account, {});
    await app.elsewhere.delete('/me/devices');
    await expect(app.read()).rejects.toMatchObject({ code: 'signed_out' });
    expect(app.offered()).toBe(offered);
  },
);

test('a sign-out made offline reaches the server at the next start, with no token kept for it', async () => {
  const disk = memoryDisk();
  const app = await signedInApp(disk);
  const { refreshToken } = JSON.parse(await disk.tokens.read());
  const devices = async () =>
    (await app.elsewhere.get('/me/devices')).body.items.length;
  const before = await devices();
  app.offline = true;
  await app.session.signOut();
  await app.persistor.flush();
  expect(await disk.tokens.read()).toBeNull();
  expect(await disk.storage.getItem('persist:state')).not.toContain(
    refreshToken,
  );

  await startApp(disk);
  await expect.poll(devices).toBe(before - 1);
});
