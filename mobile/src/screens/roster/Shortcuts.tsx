import {
  canMark,
  distinctName,
  editDraft,
  expectedMark,
  missedPickUp,
  type RosterRow,
  type Session,
  showDraft,
  type Tap,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Button, Row, useToast } from '../../components';
import { useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { runsText } from '../../i18n/runs';
import { sessionsText } from '../../i18n/sessions';
import { useDraftUpdate } from './useRoster';

interface Props {
  session: Session;
  /** The rows in view. Children whom the filter hides are left alone. */
  rows: RosterRow[];
  today: string;
}

/** Each adds to the draft in one step of Undo, and takes away nothing that the coach has set. */
export function Shortcuts({ session, rows, today }: Props) {
  const t = useText(sessionsText);
  const runs = useText(runsText);
  const absences = useText(absencesText);
  const toast = useToast();
  const update = useDraftUpdate(session.id);

  function setAll(
    applies: (row: RosterRow) => boolean,
    valueFor: (row: RosterRow) => Omit<Tap, 'childId'>,
    ifNobody: string,
  ) {
    return update(draft => {
      const chosen = showDraft(rows, draft).filter(applies);
      const taps = chosen.map(row => ({
        childId: row.childId,
        ...valueFor(row),
      }));
      const names = chosen
        .filter(row => valueFor(row).status === 'absent')
        .map(distinctName)
        .join(', ');
      if (names) toast(absences('restAbsent', { names }));
      if (taps.length > 0) return editDraft(draft, rows, taps);
      toast(ifNobody, 'failure');
      return draft;
    });
  }

  function restPresent() {
    const draft = setAll(
      row => !row.status && !missedPickUp(row),
      row => ({ status: expectedMark(row) }),
      t('noneUnmarked'),
    );
    const left = showDraft(rows, draft).filter(row => !row.status);
    if (left.length > 0)
      toast(
        runs('leftUnmarked', { names: left.map(distinctName).join(', ') }),
        'failure',
      );
  }

  const repeatRiders = () =>
    setAll(
      row => row.rodeLastTime && !row.shuttle,
      () => ({ shuttle: true }),
      t(
        rows.some(row => row.rodeLastTime)
          ? 'lastRidersTicked'
          : 'noLastRiders',
      ),
    );

  return (
    <Row align="stretch">
      {canMark('present', session.date, today) && (
        <Button
          small
          kind="secondary"
          flex={1}
          icon={CheckCheck}
          label={t('restPresent')}
          onPress={restPresent}
        />
      )}
      <Button
        small
        kind="secondary"
        flex={1}
        icon={Bus}
        label={t('lastRiders')}
        onPress={repeatRiders}
      />
    </Row>
  );
}
