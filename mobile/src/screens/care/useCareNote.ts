import { careApi } from '@hoopbell/domain';
import { useQuery } from '@tanstack/react-query';
import { useWhileInView } from '../../api/inView';
import { useRuntime } from '../../api/runtime';
import { readQuery } from '../../api/useRead';
import { useAdminBranchId } from '../../hooks/useAccount';

/** For staff: a child's note, out of the day's notes that the phone keeps offline. */
export function useCareNote(childId: string, date: string) {
  const { call } = useRuntime();
  const id = useAdminBranchId();
  return useQuery({
    ...useWhileInView(readQuery(call, careApi.ofDay, { id, date })),
    select: ({ items }) => items.find(note => note.childId === childId),
  }).data;
}
