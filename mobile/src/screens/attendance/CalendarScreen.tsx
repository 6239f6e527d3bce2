import {
  attendanceApi,
  type CalendarEntry,
  MARKS,
  monthOf,
  scheduleHorizon,
} from '@hoopbell/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect } from 'react';
import { useRead } from '../../api/useRead';
import {
  Card,
  ChildChips,
  Counter,
  IconButton,
  Loaded,
  MonthGrid,
  NoChildren,
  Row,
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
import { EmptyMonth } from './EmptyMonth';
import { EntryCard } from './EntryCard';
import { MonthScreen, useMonthView, useShownDay } from './MonthView';
import { statusLooks } from './statusLooks';

const TOTALS = [...MARKS, 'upcoming'] as const;

function DayCards({
  entries,
  ...card
}: {
  entries: CalendarEntry[];
  name: string;
  childId: string;
  today: string;
}) {
  const { day } = useShownDay();
  return entries
    .filter(entry => entry.date === day)
    .map(entry => <EntryCard key={entry.sessionId} entry={entry} {...card} />);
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

  const { view, month, setView } = useMonthView(today);
  const calendar = useRead(
    attendanceApi.calendar,
    child ? { id: child.id, month } : null,
  );
  const entries = calendar.data?.items ?? [];

  useEffect(() => {
    if (!params) return;
    dispatch(childChosen(params.childId));
    setView({ month: monthOf(params.date), day: params.date });
  }, [params, dispatch, setView]);

  return (
    <MonthScreen
      title={common('Attendance')}
      read={child ? calendar : children}
      entries={entries}
      view={view}
      today={today}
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
                  />
                )}
              </MonthGrid>
            )}
          </Card>
          <Loaded read={calendar} skeleton={[54, 96]}>
            {({ enrolledFrom, backOn }) =>
              entries.length === 0 ? (
                <EmptyMonth
                  name={child.name}
                  month={month}
                  enrolledFrom={enrolledFrom}
                  backOn={backOn}
                  onMonth={next => setView({ month: next })}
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
          <DayCards
            entries={entries}
            name={child.name}
            childId={child.id}
            today={today}
          />
        </>
      )}
    </MonthScreen>
  );
}
