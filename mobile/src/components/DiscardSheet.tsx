import { useText } from '../i18n';
import { familyText } from '../i18n/family';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before what was typed is thrown away. */
export function DiscardSheet(answers: { onConfirm(): void; onClose(): void }) {
  const t = useText(familyText);
  return (
    <ConfirmSheet
      title={t('leaveTitle')}
      message={t('leaveMessage')}
      confirmLabel={t('leave')}
      closeLabel={t('stay')}
      {...answers}
    />
  );
}
