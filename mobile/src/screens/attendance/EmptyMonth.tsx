import { monthOf } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { EmptyState } from '../../components';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useFormats, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { guardiansText } from '../../i18n/guardians';

interface Props {
  name: string;
  month: string;
  enrolledFrom: string | null;
  backOn: string | null;
  onMonth(month: string): void;
}

/** Says why a child's month has no classes. */
export function EmptyMonth({
  name,
  month,
  enrolledFrom,
  backOn,
  onMonth,
}: Props) {
  const t = useText(attendanceText);
  const f = useFormats();
  const navigation = useNavigation();

  const guardians = useText(guardiansText);
  const mayEnroll = useFamiliesFor('enrollment.request').length > 0;

  function reason() {
    if (backOn)
      return { hint: t('onLeaveUntil', { name, date: f.date(backOn) }) };
    if (!enrolledFrom && !mayEnroll) return { hint: guardians('othersEnroll') };
    if (!enrolledFrom)
      return {
        hint: t('noSessionsHint', { name }),
        action: {
          label: t('findClass'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Classes' }),
        },
      };
    const first = monthOf(enrolledFrom);
    if (first <= month) return { hint: t('noSessionsEnrolled', { name }) };
    return {
      hint: t('classesStart', { name, month: f.monthYear(first) }),
      action: {
        label: t('goToMonth', { month: f.month(first) }),
        onPress: () => onMonth(first),
      },
    };
  }

  return (
    <EmptyState icon={CalendarDays} title={t('noSessions')} {...reason()} />
  );
}
