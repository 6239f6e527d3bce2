import { Problem } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import type { Db } from '../../db/connect';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { readAccount } from '../auth/accounts';
import { updateAccount } from '../auth/records';
import { dutyAt } from './duties';

export const workAt = (
  { db, caller }: CallerContext,
  { branchId }: { branchId: string },
) =>
  transaction(db, async trx => {
    await lock(trx, { parents: caller.id });
    // The duty may have ended since the request was let in.
    if (!(await dutyAt(trx, caller.id, branchId)))
      throw new Problem('forbidden');
    await updateAccount(trx, caller.id, { adminBranchId: branchId });
    return readAccount(trx, caller.id);
  });

/** For a branch about to be removed. Owners who were working at it move to another. */
export async function withdrawOwners(trx: Db, from: string, to: string) {
  const owners = await trx
    .deleteFrom('staff')
    .using('parents')
    .whereRef('parents.id', '=', 'parentId')
    .where('branchId', '=', from)
    .where('duty', '=', 'owner')
    .returning(['parentId', 'adminBranchId'])
    .execute();
  for (const { parentId, adminBranchId } of owners)
    if (adminBranchId === from)
      await updateAccount(trx, parentId, { adminBranchId: to });
}
