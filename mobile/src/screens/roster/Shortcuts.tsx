import {
  canMark,
  editDraft,
  type Roster,
  type RosterRow,
  showDraft,
  type Tap,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Button, Row, useToast } from '../../components';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { useDraftUpdate } from './useRoster';

/** Each adds to the draft in one step of Undo, and takes away nothing that the coach has set. */
export function Shortcuts({
  roster: { session, items },
  today,
}: {
  roster: Roster;
  today: string;
}) {
  const t = useText(adminText);
  const toast = useToast();
  const update = useDraftUpdate(session.id);

  const setAll = (
    applies: (row: RosterRow) => boolean,
    value: Omit<Tap, 'childId'>,
  ) =>
    update(draft => {
      const taps = showDraft(items, draft)
        .filter(applies)
        .map(({ childId }) => ({ childId, ...value }));
      return taps.length > 0 ? editDraft(draft, items, taps) : draft;
    });

  function repeatRiders() {
    if (items.some(row => row.rodeLastTime))
      setAll(row => row.rodeLastTime && !row.shuttle, { shuttle: true });
    else toast(t('noLastRiders'), 'failure');
  }

  return (
    <Row align="stretch">
      {canMark('present', session.date, today) && (
        <Button
          small
          kind="secondary"
          flex={1}
          icon={CheckCheck}
          label={t('restPresent')}
          onPress={() => setAll(row => !row.status, { status: 'present' })}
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
