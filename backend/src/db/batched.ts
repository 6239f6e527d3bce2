import DataLoader from 'dataloader';
import type { Db } from './connect';

/** Small enough that a crowd still spreads over several of the database's cores. */
const MOST_TOGETHER = 8;

/** For look-ups so light that the trip is most of their cost. */
export const LIGHT = 100;

/** Those who arrive together at one database or transaction share a call. Nothing is cached, so each sees the latest rows. */
export function batched<Item, Result>(
  runAll: (db: Db, items: readonly Item[]) => Promise<Result[]>,
  maxBatchSize = MOST_TOGETHER,
  gather: (start: () => void) => void = setImmediate,
) {
  const loaders = new WeakMap<Db, DataLoader<Item, Result>>();

  function dispatch(db: Db, items: readonly Item[]) {
    // A loader holds its last batch, and V8 empties a WeakMap only in a full collection.
    if (db.isTransaction) loaders.delete(db);
    return runAll(db, items);
  }

  return (db: Db, item: Item) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((items: readonly Item[]) => dispatch(db, items), {
        cache: false,
        // Those in one transaction move in step, so they need not wait for what other sockets bring.
        batchScheduleFn: db.isTransaction ? undefined : gather,
        maxBatchSize,
      });
    loaders.set(db, loader);
    return loader.load(item);
  };
}
