import { endpoint, noInput } from '@hoopbell/domain';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { createDiskCache, newestKept } from '../../mobile/src/api/diskCache';
import { memoryDisk } from '../support/memoryDisk';

test('a stored read is kept until its endpoint is loaded, and dropped then if it no longer fits', async () => {
  const { storage } = memoryDisk();
  const sound = { key: ['GET /late', 1], data: { count: 1 }, at: 2 };
  const damaged = { key: ['GET /late', 2], data: { count: 'one' }, at: 1 };
  await storage.setItem(
    'reads',
    JSON.stringify({ ownerId: 'mina', entries: [sound, damaged] }),
  );
  const queries = new QueryClient();
  const cache = createDiskCache(storage, queries);
  const kept = () => newestKept(queries, 9).map(query => query.queryKey);

  await cache.open('mina');
  expect(kept()).toEqual([sound.key, damaged.key]);

  endpoint({
    method: 'GET',
    path: '/late',
    action: 'account.use',
    summary: 'Declared after the start',
    input: noInput,
    output: z.object({ count: z.int() }),
    offline: true,
  });
  expect(kept()).toEqual([sound.key]);
  cache.stop();
});
