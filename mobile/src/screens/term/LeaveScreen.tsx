import {
  enrollmentApi,
  type EnrollmentEntry,
  type Leave,
  leaveMonths,
  monthOf,
  shiftMonth,
} from '@hoopbell/domain';
import Armchair from 'lucide-react-native/icons/armchair';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { Chips, EmptyState, Menu, MenuRow, Section } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import type { ScreenProps } from '../../navigation/routes';
import { ChangeFrame } from './ChangeFrame';
import { dayBackFrom, LeaveSheet } from './ChangeSheets';

const LONGEST = 6;

/** The months to choose from, and those chosen: by default the one asked for, or else next month alone. */
function choicesOf(
  entry: EnrollmentEntry,
  picked: Partial<Leave>,
  today: string,
) {
  const wanted = { ...entry.request?.leave, ...picked };
  const free = leaveMonths(entry, today);
  const firstMonth =
    free.find(month => month === wanted.firstMonth) ??
    free.find(month => month > monthOf(today)) ??
    free[0];
  if (!firstMonth) return undefined;
  const lastMonths = free
    .slice(free.indexOf(firstMonth))
    .filter((month, index) => month === shiftMonth(firstMonth, index))
    .slice(0, LONGEST);
  const lastMonth =
    lastMonths.find(month => month === wanted.lastMonth) ?? firstMonth;
  return {
    options: { firstMonth: free.slice(0, LONGEST), lastMonth: lastMonths },
    months: { firstMonth, lastMonth },
  };
}

export function LeaveScreen({ route }: ScreenProps<'Leave'>) {
  const t = useText(termText);
  const f = useFormats();
  const today = useToday();
  const read = useRead(enrollmentApi.enrollment, {
    id: route.params.enrollmentId,
  });
  const [picked, setPicked] = useState<Partial<Leave>>({});
  const choices = read.data && choicesOf(read.data, picked, today);

  return (
    <ChangeFrame
      title={t('takeLeave')}
      read={read}
      missing={choices ? undefined : t('noMonths')}
      renderSheet={props =>
        choices && <LeaveSheet {...props} {...choices.months} />
      }
    >
      {({ childName: name }) =>
        choices ? (
          <>
            {(['firstMonth', 'lastMonth'] as const).map(end => (
              <Section key={end} title={t(end)}>
                <Chips
                  grid
                  label={t(end)}
                  options={choices.options[end].map(value => ({
                    value,
                    label: f.month(value),
                  }))}
                  value={choices.months[end]}
                  onChange={month => setPicked({ ...picked, [end]: month })}
                />
              </Section>
            ))}
            <Menu>
              <MenuRow
                icon={Armchair}
                fill="green"
                title={t('seatHeld')}
                hint={t('seatHeldHint', { name })}
              />
              <MenuRow
                icon={Wallet}
                fill="orange"
                title={t('notBilled')}
                hint={t('notBilledHint')}
              />
              <MenuRow
                icon={BellRing}
                fill="yellow"
                title={t('backOn', {
                  date: f.date(dayBackFrom(choices.months)),
                })}
                hint={t('backOnHint')}
              />
            </Menu>
          </>
        ) : (
          <EmptyState
            icon={CalendarOff}
            title={t('noMonths')}
            hint={t('noMonthsHint')}
          />
        )
      }
    </ChangeFrame>
  );
}
