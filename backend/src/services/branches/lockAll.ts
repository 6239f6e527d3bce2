import type { Db } from '../../db/connect';
import { idsOf } from '../../db/ids';
import { lock } from '../../db/locks';

/** For what concerns the whole academy: its owners, and its branches' names. */
export async function lockEveryBranch(trx: Db) {
  const all = await trx.selectFrom('branches').select('id').execute();
  await lock(trx, { branches: idsOf(all) });
}
