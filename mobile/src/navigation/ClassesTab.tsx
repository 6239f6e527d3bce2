import { useChosenChild } from '../hooks/useChosenChild';
import { useMayForChild, useSeesMoney } from '../hooks/useFamilies';
import { CatalogScreen } from '../screens/enrollment/CatalogScreen';
import { ScheduleScreen } from '../screens/guardians/ScheduleScreen';

/** Someone who cannot enroll the chosen child sees their timetable, and no fees. */
export function ClassesTab() {
  const { child } = useChosenChild();
  const seesMoney = useSeesMoney();
  const mayEnroll = useMayForChild('enrollment.request');
  return (child ? mayEnroll(child.id) : seesMoney) ? (
    <CatalogScreen />
  ) : (
    <ScheduleScreen />
  );
}
