import type { Db } from './connect';
import { transaction } from './transaction';

class RolledBack extends Error {}

/** What a change gives that is then rolled back, with its notices, jobs and live events. */
export async function rehearse<T>(db: Db, change: (trx: Db) => Promise<T>) {
  let result!: T;
  await transaction(db, async trx => {
    result = await change(trx);
    throw new RolledBack();
  }).catch((thrown: unknown) => {
    if (!(thrown instanceof RolledBack)) throw thrown;
  });
  return result;
}
