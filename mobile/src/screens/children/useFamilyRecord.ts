import { familiesApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useAdminBranchId } from '../../hooks/useAccount';

export function useFamilyRecord(familyId: string | undefined) {
  const id = useAdminBranchId();
  return useRead(
    familiesApi.family,
    familyId ? { id, parentId: familyId } : null,
  );
}
