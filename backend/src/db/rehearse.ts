import type { Db } from './connect';
import { transaction } from './transaction';

class RolledBack extends Error {}

const rehearsals = new WeakSet<Db>();

/** Lets a change leave out long work that has no part in what it gives, such as a notice to every family. */
export const isRehearsal = (trx: Db) => rehearsals.has(trx);

/** What a change gives that is then rolled back, with its notices, jobs and live events. */
export async function rehearse<T>(db: Db, change: (trx: Db) => Promise<T>) {
  let result!: T;
  await transaction(db, async trx => {
    rehearsals.add(trx);
    result = await change(trx);
    throw new RolledBack();
  }).catch((thrown: unknown) => {
    if (!(thrown instanceof RolledBack)) throw thrown;
  });
  return result;
}
