import {
  attendanceApi,
  type DayTotals,
  MARKS,
  monthOf,
  scheduleHorizon,
  seoulDay,
} from '@hoopbell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRead } from '../../api/useRead';
import {
  Card,
  Counter,
  EmptyState,
  Loaded,
  MonthGrid,
  Row,
  Section,
  Stepper,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { attendanceText } from '../../i18n/attendance';
import { commonText } from '../../i18n/common';
import { DayBox, PlainDay } from '../attendance/DayCell';
import {
  MonthScreen,
  useMonthView,
  useShownDay,
} from '../attendance/MonthView';
import { statusLooks } from '../attendance/statusLooks';
import { SessionCard } from './SessionCard';

const dayLooks = {
  done: statusLooks.present,
  later: statusLooks.upcoming,
  cancelled: statusLooks.cancelled,
  empty: statusLooks.not_recorded,
  toMark: { icon: TriangleAlert, tone: 'danger' },
} as const;

function stateOf(day: DayTotals, today: string): keyof typeof dayLooks {
  if (day.sessions === 0) return 'cancelled';
  if (day.date > today) return 'later';
  if (day.unmarked > 0) return day.date === today ? 'later' : 'toMark';
  return MARKS.some(mark => day[mark] > 0) ? 'done' : 'empty';
}

function DaySessions({ now }: { now: Date }) {
  const f = useFormats();
  const id = useAdminBranchId();
  const { day } = useShownDay();
  const sessions = useRead(
    attendanceApi.sessions,
    day ? { id, date: day } : null,
  );
  if (!day) return null;
  return (
    <Section title={f.longDay(day)}>
      <Loaded read={sessions} skeleton={[70, 70]}>
        {({ items }) =>
          items.map(session => (
            <SessionCard key={session.id} session={session} now={now} />
          ))
        }
      </Loaded>
    </Section>
  );
}

/** The Attendance tab of a coach with no children: the whole branch's month. */
export function BranchCalendar() {
  const t = useText(sessionsText);
  const attendance = useText(attendanceText);
  const common = useText(commonText);
  const id = useAdminBranchId();
  const now = useNow();
  const today = seoulDay(now);
  const { view, month, setView } = useMonthView(today);
  const totals = useRead(attendanceApi.branchMonth, { id, month });
  const days = totals.data?.items ?? [];
  const sum = (count: (day: DayTotals) => number) =>
    days.reduce((total, day) => total + count(day), 0);

  function cell(date: string) {
    const day = days.find(each => each.date === date);
    if (!day) return <PlainDay day={date} isToday={date === today} />;
    const state = stateOf(day, today);
    return (
      <DayBox
        day={date}
        tone={dayLooks[state].tone}
        looks={[dayLooks[state]]}
        words={[t(state)]}
        ahead={date === today && state === 'later'}
      />
    );
  }

  return (
    <MonthScreen
      title={common('Attendance')}
      subtitle={t('wholeBranch')}
      read={totals}
      entries={days}
      view={view}
      today={today}
    >
      <Card flush>
        <Stepper
          bare
          unit="month"
          value={month}
          last={monthOf(scheduleHorizon(today))}
          onChange={next => setView({ month: next })}
        />
        {(totals.data || !totals.error) && (
          <MonthGrid month={month}>{cell}</MonthGrid>
        )}
      </Card>
      <Loaded read={totals} skeleton={[54, 96]}>
        {() =>
          days.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title={attendance('noSessions')}
              hint={t('noSessionsInMonthHint')}
            />
          ) : (
            <Row gap={6} align="stretch">
              {MARKS.map(mark => (
                <Counter
                  key={mark}
                  label={attendance(mark)}
                  tone={statusLooks[mark].tone}
                  count={sum(day => day[mark])}
                />
              ))}
              <Counter
                label={t('toMark')}
                tone="neutral"
                count={sum(day => (day.date <= today ? day.unmarked : 0))}
              />
            </Row>
          )
        }
      </Loaded>
      <DaySessions now={now} />
    </MonthScreen>
  );
}
