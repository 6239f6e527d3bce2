import {
  careApi,
  classesOfRun,
  groupBy,
  passengersOf,
  type Rider,
  ridersIn,
  type Run,
  type RunDay,
  runName,
  stillUnplaced,
  timesOfRun,
} from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useAdminBranchId, useWorkplace } from '../../hooks/useAccount';
import { useFormats, useLanguage, useText } from '../../i18n';
import { careText } from '../../i18n/care';
import { laptopText } from '../../i18n/laptop';
import { runsText } from '../../i18n/runs';
import { sessionsText } from '../../i18n/sessions';
import type { PrintedTable } from '../../ports/laptop';
import { useReportWords } from '../../screens/reports/useReport';
import { splitRiders } from '../../screens/shuttle/RiderList';
import { useShuttleDay } from '../../screens/shuttle/ShuttleDay';
import { PrintButton } from './PrintButton';

type Passenger = Pick<Rider, 'childId' | 'name' | 'parentPhone'>;

/** A sheet for each van, or one by session at a branch that has none. It says who must be met, and nothing of health. */
export function PrintShuttle({ date }: { date: string }) {
  const t = useText(laptopText);
  const admin = useText(sessionsText);
  const shuttle = useText(runsText);
  const care = useText(careText);
  const word = useReportWords();
  const f = useFormats();
  const language = useLanguage();
  const { plain, runs, list } = useShuttleDay(date);
  const notes = useRead(careApi.ofDay, { id: useAdminBranchId(), date });
  const subtitle = `${f.branch(useWorkplace()?.name ?? '')} · ${f.longDay(date)}`;

  function handOver(childId: string) {
    const note = notes.data?.items.find(each => each.childId === childId);
    return note?.mustBeMet
      ? [
          care('mustBeMet'),
          ...new Set(note.collectors.map(each => each.relation)),
        ].join(' · ')
      : '';
  }

  function table<P extends Passenger>(
    heading: string,
    place: string,
    riders: P[],
    placeOf: (rider: P) => string,
    idle: P[] = [],
  ): PrintedTable {
    return {
      heading: `${heading} (${admin('riders', { count: riders.length })})`,
      columns: [
        { heading: place, share: 7 },
        { heading: admin('child'), share: 4 },
        { heading: word('guardian'), share: 4 },
        { heading: t('note'), share: 5 },
        { heading: t('on'), share: 1.5, boxes: true },
        { heading: t('off'), share: 1.5, boxes: true },
      ],
      rows: riders.map(rider => [
        placeOf(rider),
        rider.name,
        rider.parentPhone ?? '',
        handOver(rider.childId),
        '',
        '',
      ]),
      note:
        idle.length > 0
          ? `${shuttle('not_riding')}: ${idle.map(rider => rider.name).join(', ')}`
          : undefined,
    };
  }

  const ofRun = (run: Run) =>
    table(
      [
        `${timesOfRun(run).first} ${runName(run, language)}`,
        ...classesOfRun(run),
      ].join(' · '),
      t('stop'),
      passengersOf(run),
      ({ time, stopName }) =>
        stopName ? `${time} ${stopName}` : shuttle('noStop'),
      ridersIn(run, 'not_riding', 'no_show'),
    );

  function byVan(runDay: RunDay) {
    const { items } = runDay;
    const unplaced = stillUnplaced(runDay, items);
    // Every driver is told of the children whom no van has yet.
    const rest =
      unplaced.length > 0
        ? [
            table(
              shuttle('noStop'),
              word('class'),
              unplaced,
              each => `${each.startTime} ${each.title}`,
            ),
          ]
        : [];
    const vans = [...groupBy(items, run => run.vanId).values()];
    return vans.length > 0
      ? vans.map(ofVan => ({
          van: ofVan[0]?.vanName,
          tables: [...ofVan.map(ofRun), ...rest],
        }))
      : [{ tables: rest }];
  }

  const bySession = (list.data?.items ?? [])
    .map(splitRiders)
    .map(({ startTime, title, riding, idle }) =>
      table(
        `${startTime} ${title}`,
        t('school'),
        riding,
        rider => rider.school,
        idle,
      ),
    );
  const sheets: { van?: string; tables: PrintedTable[] }[] =
    !plain && runs.data ? byVan(runs.data) : [{ tables: bySession }];
  return (
    <PrintButton
      busy={!notes.data && !notes.error}
      pages={sheets
        .filter(({ tables }) => tables.length > 0)
        .map(({ van, tables }) => ({
          title: [admin('shuttleList'), van].filter(Boolean).join(' · '),
          subtitle: notes.data ? subtitle : `${subtitle} · ${t('noHandOvers')}`,
          tables,
        }))}
    />
  );
}
