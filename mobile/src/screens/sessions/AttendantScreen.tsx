import { useState } from 'react';
import { useDayName } from '../../hooks/useDayName';
import { useToday } from '../../hooks/useNow';
import { Bell } from '../inbox/Bell';
import { ShuttleDay } from '../shuttle/ShuttleDay';
import { WorkplaceLine } from '../staff/Workplace';

/** An attendant's first tab: the day's shuttle, and nothing else of the branch. */
export function AttendantScreen() {
  const dayName = useDayName();
  const today = useToday();
  const [otherDay, setOtherDay] = useState<string>();
  const date = otherDay ?? today;

  return (
    <ShuttleDay
      title={dayName(date)}
      subtitle={<WorkplaceLine />}
      actions={<Bell />}
      date={date}
      onDate={next => setOtherDay(next === today ? undefined : next)}
    />
  );
}
