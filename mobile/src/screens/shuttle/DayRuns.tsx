import {
  passengersOf,
  type Rider,
  ridersAtOldTimes,
  ridersIn,
  type Run,
  type RunDay,
  runName,
  seoulDay,
  seoulTime,
  stillUnplaced,
  stopsOfRun,
  timesOfRun,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import Share2 from 'lucide-react-native/icons/share-2';
import { Button, EmptyState, Section } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useLanguage, useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { sessionsText } from '../../i18n/sessions';
import { RunCard } from './RunCard';
import { Unplaced } from './Unplaced';
import { useOwnLogs, useOwnRuns } from './useRun';
import { useShareList } from './useShareList';

/** The run under way or, failing that, the next that has a rider. */
const leadOf = (runs: Run[], now: Date) =>
  runs.find(run => run.status === 'started') ??
  runs.find(
    run =>
      run.status === 'planned' &&
      passengersOf(run).length > 0 &&
      timesOfRun(run).last >= seoulTime(now),
  );

/** A driver gets his own van's runs, and the children whom no van has yet. */
function ShareWithDrivers({ day, date }: { day: RunDay; date: string }) {
  const t = useText(runsText);
  const admin = useText(sessionsText);
  const language = useLanguage();
  const share = useShareList(date);
  const childLine = ({
    name,
    parentPhone,
  }: Pick<Rider, 'name' | 'parentPhone'>) =>
    `- ${[name, parentPhone].filter(Boolean).join(' · ')}`;

  function linesOf(run: Run) {
    const riders = passengersOf(run);
    const idle = ridersIn(run, 'not_riding', 'no_show').map(
      rider => rider.name,
    );
    return [
      `${timesOfRun(run).first} ${runName(run, language)} (${admin('riders', { count: riders.length })})`,
      ...(ridersAtOldTimes(run).length > 0 ? [t('oldTimes')] : []),
      ...stopsOfRun({ riders }).flatMap(stop => [
        stop.name ? `${stop.time} ${stop.name}` : t('noStop'),
        ...stop.riders.map(childLine),
      ]),
      ...(idle.length > 0 ? [`${t('not_riding')}: ${idle.join(', ')}`] : []),
    ];
  }

  const unplaced = day.unplaced.map(
    child => `${childLine(child)} (${child.startTime} ${child.title})`,
  );
  return [...new Map(day.items.map(run => [run.vanId, run.vanName]))].map(
    ([vanId, van]) => (
      <Button
        key={vanId}
        kind="secondary"
        icon={Share2}
        label={t('shareVan', { van })}
        onPress={() =>
          share([
            ...day.items.filter(run => run.vanId === vanId).map(linesOf),
            ...(unplaced.length > 0 ? [[t('noStop'), ...unplaced]] : []),
          ])
        }
      />
    ),
  );
}

export function DayRuns({ day, date }: { day: RunDay; date: string }) {
  const t = useText(runsText);
  const admin = useText(sessionsText);
  const now = useNow();
  const runs = useOwnRuns(day, date);
  // With two vans out, the one that this phone last recorded for comes first.
  const ownVanId = Object.values(useOwnLogs()).at(-1)?.run?.vanId;
  const ownRuns = runs.filter(run => run.vanId === ownVanId);
  const lead =
    date === seoulDay(now)
      ? (leadOf(ownRuns, now) ?? leadOf(runs, now))
      : undefined;
  const unplaced = stillUnplaced(day, runs);
  const others = runs.filter(run => run !== lead);

  return (
    <>
      {lead && <RunCard leading run={lead} />}
      <Unplaced date={date} pupils={unplaced} />
      {runs.length + unplaced.length === 0 && (
        <EmptyState
          icon={Bus}
          title={admin('noRiders')}
          hint={t('noRunsHint')}
        />
      )}
      {others.length > 0 && (
        <Section title={t(lead ? 'otherRuns' : 'runs')}>
          {others.map(run => (
            <RunCard key={run.id} run={run} />
          ))}
        </Section>
      )}
      <ShareWithDrivers day={{ ...day, items: runs, unplaced }} date={date} />
    </>
  );
}
