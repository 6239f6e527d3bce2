import { type Makeup, MAKEUP_TEXT_LIMIT, makeupsApi } from '@hoopbell/domain';
import { useWriteForm } from '../../api/useWriteForm';
import { ConfirmSheet, FormField, useToast } from '../../components';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { SessionLine } from './SessionLine';

const ENDPOINTS = {
  decline: makeupsApi.decline,
  another: makeupsApi.askAnotherSlot,
};

/** Staff can decline the makeup for good, or only its slot. */
export type Declining = keyof typeof ENDPOINTS;

interface Props {
  kind: Declining;
  makeup: Makeup;
  /** It stays mounted while closed, so that a reason half written is kept. */
  open: boolean;
  onClose(): void;
}

export function DeclineSheet({ kind, makeup, open, onClose }: Props) {
  const t = useText(makeupsText);
  const toast = useToast();
  const { control, submit, ...action } = useWriteForm(
    ENDPOINTS[kind],
    { id: makeup.id, targetSessionId: makeup.targetSessionId, reason: '' },
    () => {
      toast(t(`${kind}Done`));
      onClose();
    },
  );
  if (!open) return null;
  return (
    <ConfirmSheet
      kind={kind === 'decline' ? 'danger' : 'primary'}
      title={t(`${kind}Title`)}
      message={t(`${kind}Hint`, { name: makeup.childName })}
      confirmLabel={t(kind)}
      action={action}
      onConfirm={submit}
      onClose={onClose}
    >
      {makeup.target && <SessionLine kind="makeup" session={makeup.target} />}
      <FormField
        multiline
        control={control}
        name="reason"
        label={t(`${kind}Reason`)}
        hint={t('limit', { limit: MAKEUP_TEXT_LIMIT })}
      />
    </ConfirmSheet>
  );
}
