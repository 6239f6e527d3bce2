import { familyApi, MINUTE } from '@hoopbell/domain';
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
  const app = { answered: [], breadcrumbs: [], dropping: undefined };
  const ports = {
    ...serverAt(academy.url),
    ...disk,
    crashes: { failedCall: call => app.breadcrumbs.push(call) },
  };
  ports.http.interceptors.response.use(response => {
    app.answered.push(response.config.url);
    if (response.config.url === app.dropping)
      throw new Error('connection reset');
    return response;
  });
  const { store, restored } = createStore(ports.storage);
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
    account: () => store.getState().session.parent,
    read: () => session.send(familyApi.children, {}),
  });
}

async function signedInApp(disk = memoryDisk()) {
  const { phone, password } = await academy.addParent(branch);
  const app = await startApp(disk);
  await app.session.begin(
    (await academy.anyone.post('/auth/login', { identifier: phone, password }))
      .body,
    phone,
  );
  await academy.advance(16 * MINUTE);
  return app;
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
