import { familiesApi, may } from '@hoopbell/domain';
import type { ComponentProps } from 'react';
import { useRead } from '../api/useRead';
import { useAccount } from '../hooks/useAccount';
import { CalendarScreen } from '../screens/attendance/CalendarScreen';
import { BranchCalendar } from '../screens/sessions/BranchCalendar';

/** Staff with no child of their own see the branch's month. */
export function AttendanceTab(props: ComponentProps<typeof CalendarScreen>) {
  const { duty } = useAccount();
  const children = useRead(familiesApi.children, {}).data?.items;
  return may(duty, 'roster.take') && children?.length === 0 ? (
    <BranchCalendar />
  ) : (
    <CalendarScreen {...props} />
  );
}
