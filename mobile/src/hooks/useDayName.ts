import { daysBetween } from '@hoopbell/domain';
import { useFormats, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { useToday } from './useNow';

const NEAR = ['yesterday', 'today', 'tomorrow'] as const;

/** Names a day "Today", "Tomorrow" or "Yesterday" where it can, and otherwise by its date. */
export function useDayName() {
  const t = useText(commonText);
  const f = useFormats();
  const today = useToday();
  return (day: string) => {
    const near = NEAR[daysBetween(today, day) + 1];
    return near ? t(near) : f.day(day);
  };
}
