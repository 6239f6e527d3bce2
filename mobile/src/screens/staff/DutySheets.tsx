import {
  type Colleague,
  type Duty,
  outranks,
  staffApi,
} from '@hoopbell/domain';
import { ApiError } from '../../api/ApiError';
import { useWrite } from '../../api/useWrite';
import { Callout, ConfirmSheet, useToast } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { staffText } from '../../i18n/staff';
import { useDutyName } from './DutyPicker';

interface Props {
  /** As they were when the sheet opened. */
  colleague: Colleague;
  onClose(): void;
}

function Losses({ colleague: { name, duty } }: Pick<Props, 'colleague'>) {
  const t = useText(staffText);
  if (!outranks(duty, 'coach')) return null;
  const elsewhere = duty === 'owner' ? t('losesBranches', { name }) : '';
  return (
    <Callout
      tone="warning"
      text={`${elsewhere} ${t('losesInvitations')}`.trim()}
    />
  );
}

/** A sheet about a duty that has changed meanwhile closes, to show the new one. */
function useOutdated(onClose: () => void) {
  const toast = useToast();
  return ({ code, message }: ApiError) => {
    if (code !== 'duty_changed') return;
    toast(message, 'failure');
    onClose();
  };
}

export function ChangeDutySheet({
  colleague,
  duty,
  onClose,
}: Props & { duty: Duty }) {
  const t = useText(staffText);
  const toast = useToast();
  const dutyName = useDutyName();
  const id = useAdminBranchId();
  const { id: parentId, name, duty: shownDuty } = colleague;
  const change = useWrite(staffApi.changeDuty, {
    onSuccess() {
      toast(t('changed'));
      onClose();
    },
    onError: useOutdated(onClose),
  });
  return (
    <ConfirmSheet
      kind="primary"
      title={t('changeTitle', { name })}
      message={t('changeMessage', {
        from: dutyName(shownDuty),
        to: dutyName(duty),
      })}
      confirmLabel={t('change')}
      action={change}
      onConfirm={() => change.run({ id, parentId, duty, shownDuty })}
      onClose={onClose}
    >
      <Callout tone="info" text={t(`may_${duty}`)} />
      {outranks(shownDuty, duty) && <Losses colleague={colleague} />}
    </ConfirmSheet>
  );
}

export function RemoveColleagueSheet({
  colleague,
  onClose,
  onRemoved,
}: Props & { onRemoved(): void }) {
  const t = useText(staffText);
  const toast = useToast();
  const id = useAdminBranchId();
  const { id: parentId, name, duty: shownDuty } = colleague;
  const remove = useWrite(staffApi.remove, {
    onSuccess() {
      toast(t('removed', { name }));
      onRemoved();
    },
    onError: useOutdated(onClose),
  });
  return (
    <ConfirmSheet
      title={t('removeTitle', { name })}
      message={t('removeMessage')}
      confirmLabel={t('removeConfirm')}
      action={remove}
      onConfirm={() => remove.run({ id, parentId, shownDuty })}
      onClose={onClose}
    >
      <Losses colleague={colleague} />
    </ConfirmSheet>
  );
}
