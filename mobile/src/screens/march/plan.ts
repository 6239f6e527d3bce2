import {
  type ClassPlan,
  firstDayOf,
  latestOf,
  marchApi,
  planningMonth,
} from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';

export const outgrownIn = ({ pupils }: ClassPlan) =>
  pupils.filter(pupil => pupil.outgrown);

/** The branch's classes as they will stand, and the day from which a change to them holds. The children of `classId` come with the classes that suit them. */
export function useSchoolYear(classId?: string) {
  const today = useToday();
  const read = useRead(marchApi.plan, { id: useAdminBranchId(), classId });
  return {
    read,
    firstDay: latestOf(
      today,
      firstDayOf(read.data?.month ?? planningMonth(today)),
    ),
  };
}
