import {
  clashesSchema,
  countChanges,
  type Roster,
  undoDraft,
} from '@hoopbell/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button, Callout, Footer, Row } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailureText } from '../../hooks/useFailureText';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { commonText } from '../../i18n/common';
import { ClashSheet } from './ClashSheet';
import { useDraft, useDraftUpdate } from './useRoster';
import { useRosterSave } from './useRosterSave';

export function SaveBar({ roster }: { roster: Roster }) {
  const { id } = roster.session;
  const t = useText(adminText);
  const common = useText(commonText);
  const draft = useDraft(id);
  const update = useDraftUpdate(id);
  const save = useRosterSave(roster);
  const count = countChanges(draft);
  const clashes =
    save.error?.code === 'roster_clash'
      ? clashesSchema.parse(save.error.details)
      : undefined;
  // After the app was killed, an unanswered save is all that is left of the failure.
  const failed =
    !save.pending && count > 0 && Boolean(save.error ?? draft.sent);
  const saved = count === 0 && save.succeeded;
  const cause = useFailureText(save.error);
  const failure = failed
    ? [t('draftKept'), cause].filter(Boolean).join(' ')
    : undefined;
  useAnnouncement(saved ? t('allSaved') : failure);

  function label() {
    if (save.pending) return t('saving');
    if (failed) return common('retry');
    return count > 0 ? t('saveChanges', { count }) : t('nothingToSave');
  }

  return (
    <Footer>
      {failure && <Callout tone="danger" text={failure} />}
      {saved ? (
        <Callout tone="success" text={t('allSaved')} />
      ) : (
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
            busy={save.pending}
            disabled={count === 0 && !save.pending}
            onPress={save.run}
          />
        </Row>
      )}
      {clashes && (
        <ClashSheet
          sessionId={id}
          clashes={clashes}
          onSettled={save.run}
          onClose={save.reset}
        />
      )}
    </Footer>
  );
}
