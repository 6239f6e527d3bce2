import { careApi, type Output } from '@hoopbell/domain';
import { createContext, type ReactNode, useContext } from 'react';
import { useRead } from '../../api/useRead';
import { useAdminBranchId } from '../../hooks/useAccount';

type Notes = Output<typeof careApi.ofDay>['items'];

const NOT_YET_READ: Notes = [];
const DayNotes = createContext<Notes | null>(null);

/** For staff: hands the day's notes, which the phone keeps offline, to a list's rows and sheets. */
export function CareNotes({
  date,
  children,
}: {
  date: string;
  children: ReactNode;
}) {
  const { data } = useRead(careApi.ofDay, { id: useAdminBranchId(), date });
  return <DayNotes value={data?.items ?? NOT_YET_READ}>{children}</DayNotes>;
}

export function useCareNote(childId: string) {
  const notes = useContext(DayNotes);
  if (!notes) throw new Error('useCareNote needs CareNotes around it');
  return notes.find(note => note.childId === childId);
}
