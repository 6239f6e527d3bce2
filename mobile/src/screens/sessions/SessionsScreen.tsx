import {
  attendanceApi,
  endOf,
  scheduleHorizon,
  seoulDay,
  type SessionSummary,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Columns,
  EmptyState,
  IconButton,
  Link,
  Loaded,
  Screen,
  Section,
  Stepper,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useDayName } from '../../hooks/useDayName';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { Bell } from '../inbox/Bell';
import { ShuttleCallOuts } from '../shuttle/ShuttleCallOuts';
import { WorkplaceLine } from '../staff/Workplace';
import { CalledOutSessions } from './CalledOutSessions';
import { DeskTiles } from './DeskTiles';
import { FirstSteps, FurtherSteps, useFirstSteps } from './FirstSteps';
import { NextSessionCard } from './NextSessionCard';
import { SessionCard } from './SessionCard';
import { TermCallOuts } from './TermCallOuts';
import { useKeptForOffline } from './useKeptForOffline';

/** The session under way or next to start; after the last one, the latest still to be marked. */
function leadOf(sessions: SessionSummary[], now: Date) {
  const held = sessions.filter(
    session => session.status !== 'cancelled' && session.children > 0,
  );
  return (
    held.find(session => now < endOf(session)) ??
    held.filter(session => session.marked < session.children).at(-1)
  );
}

export function SessionsScreen() {
  const t = useText(sessionsText);
  const dayName = useDayName();
  const navigation = useNavigation();
  const id = useAdminBranchId();
  const now = useNow();
  const today = seoulDay(now);
  const [otherDay, setOtherDay] = useState<string>();
  const date = otherDay ?? today;
  const desk = useRead(attendanceApi.desk, { id }).data;
  const day = useRead(attendanceApi.sessions, { id, date });
  const sessions = day.data?.items ?? [];
  const lead = date === today ? leadOf(sessions, now) : undefined;
  const others = sessions.filter(session => session !== lead);
  // Today's late scans show on today's own cards.
  const scannedLate =
    desk?.lateScanned.filter(session => session.date < today) ?? [];
  const setUp = useFirstSteps(date === today ? desk : undefined);
  const hasClasses = !setUp || desk?.firstSteps?.classes;
  useKeptForOffline(id, today, date === today ? day.data?.items : undefined);

  return (
    <Screen
      wide={date === today}
      title={dayName(date)}
      subtitle={<WorkplaceLine name={desk?.branchName} />}
      read={day}
      actions={
        <>
          <IconButton
            icon={Settings2}
            label={t('manageBranch')}
            onPress={() => navigation.navigate('BranchMenu')}
          />
          <Bell />
        </>
      }
    >
      <Columns>
        <>
          {hasClasses && (
            <Stepper
              unit="day"
              value={date}
              last={scheduleHorizon(today)}
              onChange={next => setOtherDay(next === today ? undefined : next)}
            />
          )}
          {lead && <NextSessionCard session={lead} now={now} />}
          {setUp && <FirstSteps {...setUp} />}
          {desk?.hasVans && date >= today && <ShuttleCallOuts date={date} />}
          {date === today && desk && hasClasses && (
            <>
              <DeskTiles
                makeups={desk.pendingMakeups}
                unpaid={desk.unpaidInvoices}
              />
              <CalledOutSessions
                title={t('leftUnmarked', { count: desk.unmarked.length })}
                sessions={desk.unmarked}
                now={now}
              />
              <CalledOutSessions
                title={t('lateScansLeft', {
                  count: scannedLate.flatMap(each => each.lateScans).length,
                })}
                sessions={scannedLate}
                unfolded={scannedLate.length <= 1}
                now={now}
              />
            </>
          )}
        </>
        <>
          <Loaded read={day} skeleton={[168, 70, 70]}>
            {() =>
              sessions.length === 0 &&
              !setUp && (
                <EmptyState
                  icon={CalendarDays}
                  title={t('noSessions')}
                  hint={t('noSessionsHint')}
                />
              )
            }
          </Loaded>
          {others.length > 0 && (
            <Section title={t(lead ? 'otherSessions' : 'sessions')}>
              {others.map(session => (
                <SessionCard key={session.id} session={session} now={now} />
              ))}
            </Section>
          )}
          {sessions.length > 0 && !lead && (
            <Button
              kind="secondary"
              icon={Bus}
              label={t('shuttleList')}
              onPress={() => navigation.navigate('Shuttle', { date })}
            />
          )}
          {date === today && desk && <TermCallOuts {...desk} />}
          {setUp && <FurtherSteps />}
          {date !== today && (
            <Link
              label={t('backToToday')}
              onPress={() => setOtherDay(undefined)}
            />
          )}
        </>
      </Columns>
    </Screen>
  );
}
