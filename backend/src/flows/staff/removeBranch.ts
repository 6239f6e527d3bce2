import { Problem } from '@hoopbell/domain';
import type { CallerContext } from '../../context';
import { transaction } from '../../db/transaction';
import { lockEveryBranch } from '../../services/branches/lockAll';
import { deleteUnusedBranch } from '../../services/branches/names';
import { withdrawOwners } from '../../services/staff/workplace';

export const removeBranch = (context: CallerContext, { id }: { id: string }) =>
  transaction(context.db, async trx => {
    await lockEveryBranch(trx);
    const { adminBranchId, currentBranchId } = context.caller;
    const remaining = [adminBranchId, currentBranchId].find(
      branchId => branchId !== id,
    );
    if (!remaining) throw new Problem('branch_in_use');
    await withdrawOwners(trx, id, remaining);
    await deleteUnusedBranch(context, trx, id, remaining);
  });
