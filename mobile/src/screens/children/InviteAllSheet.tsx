import { deskApi, INVITATION_DAYS, type JoinState } from '@hoopbell/domain';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useWrite } from '../../api/useWrite';
import {
  ChoiceCard,
  ConfirmSheet,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { commonText } from '../../i18n/common';
import { space } from '../../theme';
import type { ChildrenList } from './useChildren';

interface Props {
  narrowing: ChildrenList['narrowing'];
  counts: NonNullable<ChildrenList['counts']>;
  onClose(): void;
}

export function InviteAllSheet({ narrowing, counts: current, onClose }: Props) {
  const t = useText(childrenText);
  const common = useText(commonText);
  const toast = useToast();
  const { http, sharing } = useRuntime().ports;
  const [counts] = useState(current);
  const familiesWho = (state: JoinState) =>
    counts.find(each => each.joinState === state)?.families ?? 0;
  const [fresh, invited] = [familiesWho('not_invited'), familiesWho('invited')];
  const [again, setAgain] = useState(fresh === 0);
  const exporting = useWrite(deskApi.invitationsFile, {
    onSuccess: file =>
      sharing
        .shareFile(file)
        .then(
          () => toast(t('invitationsMade', { count: file.families })),
          () => toast(common('cannotShare'), 'failure'),
        )
        .then(onClose),
  });
  const tally = (count: number) => <Text bold>{t('families', { count })}</Text>;

  return (
    <ConfirmSheet
      kind="primary"
      title={t('inviteAll')}
      message={t('inviteAllMessage', { days: INVITATION_DAYS })}
      confirmLabel={t('exportInvitations')}
      action={exporting}
      onConfirm={() =>
        exporting.run({
          ...narrowing,
          joinState: again ? undefined : 'not_invited',
          serverUrl: http.getUri({ url: '/' }),
        })
      }
      onClose={onClose}
    >
      <Stack gap={space.chip} role="radiogroup" aria-label={t('whom')}>
        {fresh > 0 && (
          <ChoiceCard
            title={t('onlyNew')}
            trailing={tally(fresh)}
            selected={!again}
            onPress={() => setAgain(false)}
          />
        )}
        {invited > 0 && (
          <ChoiceCard
            title={t('everyone')}
            hint={t('everyoneHint')}
            trailing={tally(fresh + invited)}
            selected={again}
            onPress={() => setAgain(true)}
          />
        )}
      </Stack>
    </ConfirmSheet>
  );
}
