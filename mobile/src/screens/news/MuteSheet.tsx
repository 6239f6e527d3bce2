import { type ChatMember, newsApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, useToast } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';

interface Props {
  member: ChatMember;
  muted: boolean;
  onClose(): void;
}

/** Mutes a member of the administrator's room, or unmutes them. */
export function MuteSheet({ member, muted, onClose }: Props) {
  const t = useText(newsText);
  const toast = useToast();
  const id = useAdminBranchId();
  // Fixed on opening, so that a colleague's change cannot turn the button into its opposite.
  const [measure] = useState<'mute' | 'unmute'>(muted ? 'unmute' : 'mute');
  const { id: memberId, name } = member;
  const action = useWrite(newsApi[measure], {
    onSuccess() {
      toast(t(`${measure}Done`, { name }));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t(`${measure}Title`, { name })}
      message={t(`${measure}Warning`)}
      kind={measure === 'mute' ? 'danger' : 'primary'}
      confirmLabel={t(measure)}
      action={action}
      onConfirm={() => action.run({ id, memberId })}
      onClose={onClose}
    />
  );
}
