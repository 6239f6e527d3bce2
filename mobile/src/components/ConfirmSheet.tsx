import type { ApiError } from '../api/ApiError';
import { useText } from '../i18n';
import { commonText } from '../i18n/common';
import { Button } from './Button';
import { ErrorCallout } from './ErrorCallout';
import { Row } from './layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends SheetProps {
  message: string;
  confirmLabel: string;
  closeLabel?: string;
  onConfirm(): void;
  kind?: 'danger' | 'primary';
  /** The save that confirming starts; the sheet shows its progress and failure. */
  action?: { pending: boolean; error: ApiError | null };
}

export function ConfirmSheet({
  message,
  confirmLabel,
  closeLabel,
  onConfirm,
  kind = 'danger',
  action,
  children,
  ...sheet
}: Props) {
  const t = useText(commonText);
  return (
    <Sheet {...sheet}>
      <Text>{message}</Text>
      {children}
      <ErrorCallout error={action?.error} />
      <Row gap={10} align="stretch">
        <Button
          kind="secondary"
          flex={1}
          label={closeLabel ?? t('notNow')}
          onPress={sheet.onClose}
        />
        <Button
          main
          kind={kind}
          flex={2}
          label={confirmLabel}
          busy={action?.pending}
          onPress={onConfirm}
        />
      </Row>
    </Sheet>
  );
}
