import { dropEdits, type NamedChild } from '@hoopbell/domain';
import { ConfirmSheet } from '../../components';
import { useText } from '../../i18n';
import { rosterSaveText } from '../../i18n/rosterSave';
import { useNames } from './useNames';
import { useDraft, useDraftUpdate } from './useRoster';

interface Props {
  sessionId: string;
  departed: NamedChild[];
  onDropped(): void;
  onClose(): void;
}

export function DepartedSheet({
  sessionId,
  departed,
  onDropped,
  onClose,
}: Props) {
  const t = useText(rosterSaveText);
  const names = useNames();
  const update = useDraftUpdate(sessionId);
  const others = dropEdits(useDraft(sessionId), departed).edits;

  function drop() {
    update(draft => dropEdits(draft, departed));
    onDropped();
  }

  return (
    <ConfirmSheet
      kind="primary"
      title={t('departedTitle')}
      message={t('departedHint', {
        names: names(departed.map(child => child.name)),
      })}
      confirmLabel={t(others.length > 0 ? 'saveOthers' : 'dropMarks')}
      onConfirm={drop}
      onClose={onClose}
    />
  );
}
