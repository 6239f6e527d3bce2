import { type Makeup, MAKEUP_TEXT_LIMIT, makeupsApi } from '@hoopbell/domain';
import { useWriteForm } from '../../api/useWriteForm';
import { ConfirmSheet, FormField, useToast } from '../../components';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';

interface Props {
  makeup: Makeup;
  /** It stays mounted while closed, so that a reason half written is kept. */
  open: boolean;
  onClose(): void;
}

export function DeclineSheet({ makeup, open, onClose }: Props) {
  const t = useText(makeupsText);
  const toast = useToast();
  const { control, submit, ...action } = useWriteForm(
    makeupsApi.decline,
    { id: makeup.id, reason: '' },
    () => {
      toast(t('declinedDone'));
      onClose();
    },
  );
  if (!open) return null;
  return (
    <ConfirmSheet
      title={t('declineTitle')}
      message={t('declineHint', { name: makeup.childName })}
      confirmLabel={t('decline')}
      action={action}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        multiline
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('limit', { limit: MAKEUP_TEXT_LIMIT })}
      />
    </ConfirmSheet>
  );
}
