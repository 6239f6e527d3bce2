import { attendanceApi, sendDraft } from '@hoopbell/domain';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createDiskCache } from '../../mobile/src/api/diskCache';
import { serverAt } from '../../mobile/src/api/server';
import { createSession } from '../../mobile/src/api/session';
import { createTransport } from '../../mobile/src/api/transport';
import { createStore } from '../../mobile/src/store';
import { memoryDisk } from '../support/memoryDisk';
import { firstRelease } from '../support/release';
import { sharedAcademy } from '../support/sharedAcademy';

const academy = await sharedAcademy({ release: firstRelease });

test('a phone upgraded from 1.0.0 keeps its sign-in, its draft and its unsent words', async () => {
  const ports = { ...serverAt(academy.url), ...memoryDisk() };
  await ports.tokens.write(firstRelease.phone.tokens);
  for (const [key, value] of Object.entries(firstRelease.phone.storage))
    await ports.storage.setItem(key, value);

  const { store, restored } = createStore(ports.storage);
  const session = createSession(
    ports,
    store,
    createTransport(ports, store, () => 'en'),
    createDiskCache(ports.storage, new QueryClient()),
  );
  await restored;
  await session.restore();

  expect(store.getState().session.parent.duty).toBe('manager');
  const { drafts, outbox } = store.getState();
  expect(Object.values(outbox.typed)).toEqual(['Half a thought']);
  expect(outbox.unsent).toMatchObject([{ body: 'Happy new year' }]);
  const [[id, draft]] = Object.entries(drafts.bySession);
  const { items } = await session.send(attendanceApi.saveRoster, {
    id,
    changes: sendDraft(draft, 'key').sent.changes,
  });
  expect(items.find(({ name }) => name === '최서연')).toMatchObject({
    status: 'absent',
    shuttle: true,
  });
});
