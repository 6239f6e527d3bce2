import {
  isRider,
  MARKS,
  type Roster,
  type RosterRow,
  showDraft,
} from '@hoopbell/domain';
import { Counter, Row } from '../../components';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { attendanceText } from '../../i18n/attendance';
import type { Tone } from '../../theme';
import { statusLooks } from '../attendance/statusLooks';
import { useDraft } from './useRoster';

/** The children are fixed when the filter is chosen, so that no row moves from under a thumb. */
export interface RosterFilter {
  tone: Tone;
  childIds: Set<string>;
}

interface Props {
  roster: Roster;
  filter: RosterFilter | undefined;
  onFilter(filter: RosterFilter | undefined): void;
}

export function Totals({ roster, filter, onFilter }: Props) {
  const t = useText(sessionsText);
  const attendance = useText(attendanceText);
  const shown = showDraft(roster.items, useDraft(roster.session.id));
  const groups: { label: string; tone: Tone; rows: RosterRow[] }[] = [
    ...MARKS.map(mark => ({
      label: attendance(mark),
      tone: statusLooks[mark].tone,
      rows: shown.filter(row => row.status === mark),
    })),
    {
      label: t('toMark'),
      tone: 'neutral',
      rows: shown.filter(row => !row.status),
    },
    {
      label: attendance('shuttle'),
      tone: 'warning',
      rows: shown.filter(isRider),
    },
  ];
  return (
    <Row gap={6} align="stretch">
      {groups.map(({ label, tone, rows }) => {
        const selected = filter?.tone === tone;
        return (
          <Counter
            key={tone}
            label={label}
            tone={tone}
            count={rows.length}
            selected={selected}
            onPress={() =>
              onFilter(
                selected
                  ? undefined
                  : { tone, childIds: new Set(rows.map(row => row.childId)) },
              )
            }
          />
        );
      })}
    </Row>
  );
}
