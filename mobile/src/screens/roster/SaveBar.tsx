import { countChanges, type Roster, undoDraft } from '@hoopbell/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button, Footer, Row } from '../../components';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { commonText } from '../../i18n/common';
import { RefusalSheet } from './RefusalSheet';
import { SaveReport } from './SaveReport';
import { useDraft, useDraftUpdate } from './useRoster';
import { NO_CONSENT, useRosterSave } from './useRosterSave';

export function SaveBar({ roster }: { roster: Roster }) {
  const { id } = roster.session;
  const t = useText(sessionsText);
  const common = useText(commonText);
  const draft = useDraft(id);
  const update = useDraftUpdate(id);
  const save = useRosterSave(id);
  const { failed, pending } = save;
  const count = countChanges(draft);
  const finished = count === 0 && Boolean(save.succeeded || save.recovered);
  if (roster.items.length === 0 && count === 0 && !finished) return null;

  function label() {
    if (pending) return t('saving');
    if (failed) return common('retry');
    return count > 0 ? t('saveChanges', { count }) : t('nothingToSave');
  }

  return (
    <Footer>
      <SaveReport roster={roster} save={save} finished={finished} />
      {!finished && (
        <Row gap={10} align="stretch">
          <Button
            kind="secondary"
            icon={Undo2}
            label={t('undo')}
            disabled={draft.edits.length === 0}
            onPress={() => update(undoDraft)}
          />
          <Button
            main
            flex={1}
            kind={failed ? 'accent' : 'primary'}
            icon={failed ? RotateCw : undefined}
            label={label()}
            busy={pending}
            disabled={count === 0 && !pending}
            onPress={() => save.run(failed ? save.consent : NO_CONSENT)}
          />
        </Row>
      )}
      <RefusalSheet sessionId={id} save={save} />
    </Footer>
  );
}
