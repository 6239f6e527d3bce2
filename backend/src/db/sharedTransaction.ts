import { batched } from './batched';
import type { Db } from './connect';
import { transaction } from './transaction';
import { DatabaseBusy } from './waits';

interface Part {
  recordId: string;
  work(trx: Db): Promise<unknown>;
}

const shared = new WeakSet<Db>();

/** With this many open, the next would only queue behind them, so it waits a moment for more company. */
const CROWD = 3;
const GATHER_MS = 5;
let open = 0;

const gather = (start: () => void) =>
  open < CROWD ? setImmediate(start) : setTimeout(start, GATHER_MS);

/** What each part gave. A part that is left to run alone gets undefined. */
async function runTogether(db: Db, parts: readonly Part[]) {
  const company = new Map(parts.map(part => [part.recordId, part]));
  if (company.size < 2) return parts.map(() => undefined);
  open++;
  const done = await db
    .transaction()
    .execute(async trx => {
      shared.add(trx);
      const works = [...company.values()].map(
        async part => [part, { result: await part.work(trx) }] as const,
      );
      // None may still be running when the connection goes back.
      await Promise.allSettled(works);
      return new Map(await Promise.all(works));
    })
    .finally(() => open--)
    .catch((error: unknown) => {
      if (error instanceof DatabaseBusy) throw error;
    });
  return parts.map(part => done?.get(part));
}

const tryTogether = batched(runTogether, undefined, gather);

/**
 * Like `transaction`, but work on different records that starts at the same moment shares one, and so
 * one wait for the disk. If any of it fails, is refused or meets a taken lock, each runs again alone.
 */
export async function sharedTransaction<T>(
  db: Db,
  recordId: string,
  work: (trx: Db) => Promise<T>,
) {
  const done = await tryTogether(db, { recordId, work });
  return done ? (done.result as T) : transaction(db, work);
}

/** Call before reaching beyond one's own record: no lock keeps apart those who share a transaction. */
export function stopSharing(trx: Db) {
  if (shared.has(trx)) throw new Error('needs a transaction of its own');
}

/** A statement that is run once for all who reach it together, outside a transaction or in a shared one. */
export function sharedStatement<Item, Result>(
  runAll: (db: Db, items: readonly Item[]) => Promise<Result[]>,
  mostTogether?: number,
) {
  const together = batched(runAll, mostTogether);
  return async (db: Db, item: Item) =>
    db.isTransaction && !shared.has(db)
      ? ((await runAll(db, [item]))[0] as Result)
      : together(db, item);
}
