import { attendanceApi, scheduleHorizon } from '@hoopbell/domain';
import { useContext } from 'react';
import { useRead } from '../../api/useRead';
import { Footer, Link, Loaded, Screen, Stepper } from '../../components';
import type { HeaderProps } from '../../components/Header';
import { AboveTabs } from '../../hooks/aboveTabs';
import { useAdminBranchId, useMay } from '../../hooks/useAccount';
import { useLaptop } from '../../hooks/useLaptop';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { sessionsText } from '../../i18n/sessions';
import { DayRuns } from './DayRuns';
import { UnsentEvents } from './RefusedEvents';
import { RiderList, ShareRiderList } from './RiderList';
import { UnsavedTicks } from './UnsavedTicks';
import { useRunDay } from './useRun';

/** The day's runs where the branch has a van, and otherwise the plain list of who is ticked. */
export function useShuttleDay(date: string) {
  const id = useAdminBranchId();
  const today = useToday();
  const coaches = useMay('roster.take');
  // An attendant has no desk, and learns of the vans from the runs themselves.
  const desk = useRead(attendanceApi.desk, coaches ? { id } : null).data;
  const mayHaveVans = !desk || Boolean(desk.hasVans);
  const runs = useRunDay(date, mayHaveVans);
  const day = runs.data;
  // A day from before the first van has ticks, but no runs.
  const plain =
    !mayHaveVans || (day?.items.length === 0 && (!day.hasVans || date < today));
  const list = useRead(attendanceApi.shuttle, plain ? { id, date } : null);
  const sessions = useRead(
    attendanceApi.sessions,
    coaches ? { id, date } : null,
  ).data?.items;
  return { plain, runs, list, sessions };
}

interface Props extends Partial<HeaderProps> {
  date: string;
  onDate(date: string): void;
}

export function ShuttleDay({ date, onDate, actions, ...header }: Props) {
  const t = useText(runsText);
  const admin = useText(sessionsText);
  const today = useToday();
  const laptop = useLaptop();
  const aboveTabs = useContext(AboveTabs);
  const { plain, runs, list, sessions } = useShuttleDay(date);
  const share =
    plain && list.data?.items.length ? (
      <ShareRiderList sessions={list.data.items} date={date} />
    ) : null;

  return (
    <Screen
      title={runs.data?.hasVans ? t('runs') : admin('shuttleList')}
      {...header}
      actions={
        <>
          {laptop && <laptop.PrintShuttle date={date} />}
          {actions}
        </>
      }
      read={plain ? list : runs}
      footer={share && !aboveTabs && <Footer>{share}</Footer>}
    >
      <Stepper
        unit="day"
        value={date}
        last={scheduleHorizon(today)}
        onChange={onDate}
      />
      <UnsentEvents />
      {sessions?.map(session => (
        <UnsavedTicks key={session.id} session={session} />
      ))}
      {plain ? (
        <Loaded read={list} skeleton={[180, 120]}>
          {({ items }) => <RiderList sessions={items} date={date} />}
        </Loaded>
      ) : (
        <Loaded read={runs} skeleton={[168, 70, 70]}>
          {day => <DayRuns day={day} date={date} />}
        </Loaded>
      )}
      {aboveTabs && share}
      {aboveTabs && date !== today && (
        <Link label={admin('backToToday')} onPress={() => onDate(today)} />
      )}
    </Screen>
  );
}
