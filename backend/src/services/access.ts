import { Problem } from '@hoopbell/domain';
import type { Caller } from '../context';

export function assertAdminOf(caller: Caller, branchId: string) {
  if (caller.adminBranchId !== branchId) throw new Problem('forbidden');
}
