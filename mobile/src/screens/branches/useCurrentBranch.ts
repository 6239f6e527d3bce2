import { branchesApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useAccount } from '../../hooks/useAccount';

export function useCurrentBranch() {
  const { currentBranchId } = useAccount();
  const { data } = useRead(branchesApi.branches, {});
  return data?.items.find(({ id }) => id === currentBranchId);
}
