import { distinctName, MARKS, type Roster } from '@hoopbell/domain';
import { useWorkplace } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { laptopText } from '../../i18n/laptop';
import { sessionsText } from '../../i18n/sessions';
import { PrintButton } from './PrintButton';

const tick = (ticked: boolean) => (ticked ? '✓' : '');

/** The saved roster, with boxes for the rest. Children read it too, so it has no numbers, fees or health notes. */
export function PrintRoster({
  roster: { session, items },
}: {
  roster: Roster;
}) {
  const t = useText(laptopText);
  const admin = useText(sessionsText);
  const attendance = useText(attendanceText);
  const f = useFormats();
  const branch = f.branch(useWorkplace()?.name ?? '');
  if (items.length === 0 || session.status === 'cancelled') return null;
  const table = {
    columns: [
      { heading: '#', share: 1 },
      { heading: admin('child'), share: 5 },
      { heading: t('school'), share: 5 },
      ...[...MARKS, 'shuttle' as const].map(mark => ({
        heading: attendance(mark),
        share: 2.2,
        boxes: true,
      })),
      { heading: t('note'), share: 4 },
    ],
    rows: items.map((row, at) => [
      String(at + 1),
      distinctName(row),
      [row.school, f.grade(row.grade)].filter(Boolean).join(' · '),
      ...MARKS.map(mark => tick(row.status === mark)),
      tick(row.shuttle),
      [row.makeup && t('makeup'), row.absenceNotice && t('cantCome')]
        .filter(Boolean)
        .join(' · '),
    ]),
  };
  const subtitle = [
    branch,
    f.longDay(session.date),
    f.timeSpan(session.startTime, session.durationMin),
  ].join(' · ');
  return (
    <PrintButton
      pages={[{ title: session.title, subtitle, tables: [table] }]}
    />
  );
}
