import {
  attendanceApi,
  type CalendarEntry,
  MARKS,
  monthOf,
  scheduleHorizon,
} from '@hoopbell/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useRead } from '../../api/useRead';
import {
  Card,
  ChildChips,
  Counter,
  EmptyState,
  IconButton,
  Loaded,
  MonthGrid,
  NoChildren,
  Row,
  Screen,
  Stepper,
} from '../../components';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';
import type { TabRoutes } from '../../navigation/routes';
import { useAppDispatch } from '../../store';
import { childChosen } from '../../store/session';
import { DayCell } from './DayCell';
import { EntryCard } from './EntryCard';
import { statusLooks } from './statusLooks';

const TOTALS = [...MARKS, 'upcoming'] as const;

/** The tapped day, or else the latest class up to today, or else the first one. */
function dayToShow(
  entries: CalendarEntry[],
  tapped: string | undefined,
  today: string,
) {
  const days = entries.map(entry => entry.date);
  return (
    days.find(day => day === tapped) ??
    days.filter(day => day <= today).at(-1) ??
    days[0]
  );
}

export function CalendarScreen({
  route: { params },
}: BottomTabScreenProps<TabRoutes, 'Attendance'>) {
  const t = useText(attendanceText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { children, child } = useChosenChild();
  const [view, setView] = useState<{ month: string; day?: string }>();
  const month = view?.month ?? monthOf(today);
  const calendar = useRead(
    attendanceApi.calendar,
    child ? { id: child.id, month } : null,
  );
  const entries = calendar.data?.items ?? [];
  const shownDay = dayToShow(entries, view?.day, today);

  useEffect(() => {
    if (!params) return;
    dispatch(childChosen(params.childId));
    setView({ month: monthOf(params.date), day: params.date });
  }, [params, dispatch]);

  // On a short phone, the chosen day's cards lie below the fold.
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (shownDay && shownDay === view?.day) scroller.current?.scrollToEnd();
  }, [view, shownDay]);

  return (
    <Screen
      title={common('Attendance')}
      read={child ? calendar : children}
      scroller={scroller}
      actions={
        child && (
          <IconButton
            icon={ScanLine}
            label={t('scan')}
            onPress={() => navigation.navigate('Scan')}
          />
        )
      }
    >
      <Loaded read={children} skeleton={[44, 340]}>
        {() => (child ? <ChildChips /> : <NoChildren />)}
      </Loaded>
      {child && (
        <>
          <Card flush>
            <Stepper
              bare
              unit="month"
              value={month}
              last={monthOf(scheduleHorizon(today))}
              onChange={next => setView({ month: next })}
            />
            {(calendar.data || !calendar.error) && (
              <MonthGrid month={month}>
                {day => (
                  <DayCell
                    day={day}
                    entries={entries.filter(entry => entry.date === day)}
                    isToday={day === today}
                    selected={day === shownDay}
                    onPress={() => setView({ month, day })}
                  />
                )}
              </MonthGrid>
            )}
          </Card>
          <Loaded read={calendar} skeleton={[54, 96]}>
            {() =>
              entries.length === 0 ? (
                <EmptyState
                  icon={CalendarDays}
                  title={t('noSessions')}
                  hint={t('noSessionsHint', { name: child.name })}
                  action={{
                    label: t('findClass'),
                    onPress: () =>
                      navigation.navigate('Tabs', { screen: 'Classes' }),
                  }}
                />
              ) : (
                <Row gap={6} align="stretch">
                  {TOTALS.map(status => (
                    <Counter
                      key={status}
                      label={t(status)}
                      tone={statusLooks[status].tone}
                      count={
                        entries.filter(entry => entry.status === status).length
                      }
                    />
                  ))}
                </Row>
              )
            }
          </Loaded>
          {entries
            .filter(entry => entry.date === shownDay)
            .map(entry => (
              <EntryCard
                key={entry.sessionId}
                entry={entry}
                childId={child.id}
                today={today}
              />
            ))}
        </>
      )}
    </Screen>
  );
}
