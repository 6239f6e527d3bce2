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
import { adminText } from '../../i18n/admin';
import { commonText } from '../../i18n/common';
import { Bell } from '../inbox/Bell';
import { DeskTiles } from './DeskTiles';
import { NextSessionCard } from './NextSessionCard';
import { SessionCard } from './SessionCard';
import { UnmarkedSessions } from './UnmarkedSessions';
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
  const t = useText(adminText);
  const common = useText(commonText);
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
  useKeptForOffline(id, today, date === today ? day.data?.items : undefined);

  return (
    <Screen
      title={dayName(date)}
      subtitle={desk && common('branch', { name: desk.branchName })}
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
      <Stepper
        unit="day"
        value={date}
        last={scheduleHorizon(today)}
        onChange={next => setOtherDay(next === today ? undefined : next)}
      />
      {lead && <NextSessionCard session={lead} now={now} />}
      {date === today && desk && (
        <>
          <DeskTiles
            makeups={desk.pendingMakeups}
            unpaid={desk.unpaidInvoices}
          />
          <UnmarkedSessions sessions={desk.unmarked} now={now} />
        </>
      )}
      <Loaded read={day} skeleton={[168, 70, 70]}>
        {() =>
          sessions.length === 0 && (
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
      {date !== today && (
        <Link label={t('backToToday')} onPress={() => setOtherDay(undefined)} />
      )}
    </Screen>
  );
}
