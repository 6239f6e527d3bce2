import { endpointName, endpoints } from '@hoopbell/domain';
import type { QueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import type { KeyValueStore } from '../ports/storage';

const KEY = 'reads';
const MAX_ENTRIES = 80;
/** Android cannot read back a stored value of 2 MB. */
const MAX_CHARACTERS = 500_000;
const SAVE_DELAY_MS = 300;

const keptOffline = new Map(
  endpoints
    .filter(each => each.offline)
    .map(each => [endpointName(each), each]),
);

const storedSchema = z.object({
  ownerId: z.string(),
  entries: z.array(
    z.object({
      key: z.tuple([z.string()], z.unknown()),
      data: z.unknown(),
      at: z.number(),
    }),
  ),
});

/** Keeps the newest of one account's offline reads on disk. */
export function createDiskCache(storage: KeyValueStore, queries: QueryClient) {
  let stopWatching: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing = Promise.resolve();

  // A copy that cannot be written only costs offline reading.
  const inOrder = (write: () => Promise<void>) =>
    (writing = writing.then(write).catch(() => undefined));

  function save(ownerId: string) {
    timer = undefined;
    let room = MAX_CHARACTERS;
    const entries = queries
      .getQueryCache()
      .getAll()
      .filter(
        ({ queryKey, state }) =>
          keptOffline.has(String(queryKey[0])) && state.data !== undefined,
      )
      .map(({ queryKey, state }) => ({
        key: queryKey,
        data: state.data,
        at: state.dataUpdatedAt,
      }))
      .sort((a, b) => b.at - a.at)
      .slice(0, MAX_ENTRIES)
      .filter(entry => (room -= JSON.stringify(entry).length) > 0);
    void inOrder(() =>
      storage.setItem(KEY, JSON.stringify({ ownerId, entries })),
    );
  }

  async function restore(ownerId: string) {
    const stored = storedSchema.parse(
      JSON.parse((await storage.getItem(KEY)) ?? ''),
    );
    if (stored.ownerId !== ownerId) return;
    for (const { key, data, at } of stored.entries) {
      // Whatever no longer fits the API, after damage or an upgrade, is fetched again.
      const output = keptOffline.get(key[0])?.output;
      const fits = output
        ?.or(z.object({ pages: z.array(output) }))
        .safeParse(data).success;
      if (fits) queries.setQueryData(key, data, { updatedAt: at });
    }
    await queries.invalidateQueries({ refetchType: 'none' });
  }

  function stop() {
    stopWatching?.();
    clearTimeout(timer);
    timer = undefined;
    queries.clear();
  }

  return {
    stop,

    async open(ownerId: string) {
      await inOrder(() => restore(ownerId));
      stopWatching?.();
      stopWatching = queries.getQueryCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'success')
          timer ??= setTimeout(() => save(ownerId), SAVE_DELAY_MS);
      });
    },

    /** Forgets everything, in memory and on disk. */
    close() {
      stop();
      return inOrder(() => storage.removeItem(KEY));
    },
  };
}

export type DiskCache = ReturnType<typeof createDiskCache>;
