import {
  declaredEndpoints,
  type Endpoint,
  endpointName,
  watchEndpoints,
} from '@hoopbell/domain';
import type { QueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import type { KeyValueStore } from '../ports/storage';

const KEY = 'reads';
const MAX_ENTRIES = 80;
/** Android cannot read back a stored value of 2 MB. */
const MAX_CHARACTERS = 500_000;
const SAVE_DELAY_MS = 300;

/** A read of an endpoint that is not declared yet can only have come from the disk. */
function isKept(name: string) {
  const endpoint = declaredEndpoints.get(name);
  return endpoint ? endpoint.offline : name.startsWith('GET /');
}

const fits = ({ offline, output }: Endpoint, data: unknown) =>
  offline &&
  output.or(z.object({ pages: z.array(output) })).safeParse(data).success;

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

export const newestKept = (queries: QueryClient, count: number) =>
  queries
    .getQueryCache()
    .getAll()
    .filter(
      ({ queryKey, state }) =>
        isKept(String(queryKey[0])) && state.data !== undefined,
    )
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, count);

/** Keeps the newest of one account's offline reads on disk. */
export function createDiskCache(storage: KeyValueStore, queries: QueryClient) {
  let stopWatching: (() => void) | undefined;
  let stopChecking: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing = Promise.resolve();

  // A copy that cannot be written only costs offline reading.
  const inOrder = (write: () => Promise<void>) =>
    (writing = writing.then(write).catch(() => undefined));

  function save(ownerId: string) {
    timer = undefined;
    let room = MAX_CHARACTERS;
    const entries = newestKept(queries, MAX_ENTRIES)
      .map(({ queryKey, state }) => ({
        key: queryKey,
        data: state.data,
        at: state.dataUpdatedAt,
      }))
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
    for (const { key, data, at } of stored.entries)
      queries.setQueryData(key, data, { updatedAt: at });
    // Whatever no longer fits the API, after damage or an upgrade, is fetched again.
    stopChecking?.();
    stopChecking = watchEndpoints(endpoint => {
      const name = endpointName(endpoint);
      for (const { key, data } of stored.entries) {
        if (key[0] === name && !fits(endpoint, data))
          queries.removeQueries({ queryKey: key, exact: true });
      }
    });
    await queries.invalidateQueries({ refetchType: 'none' });
  }

  function clear() {
    stopChecking?.();
    queries.clear();
  }

  function stop() {
    stopWatching?.();
    clearTimeout(timer);
    timer = undefined;
    clear();
  }

  const erase = () => inOrder(() => storage.removeItem(KEY));

  return {
    stop,

    /** Forgets what has been read so far, and goes on keeping what is read next. */
    empty() {
      clear();
      return erase();
    },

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
      return erase();
    },
  };
}

export type DiskCache = ReturnType<typeof createDiskCache>;
