import { managementApi, type Session } from '@hoopbell/domain';
import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  ConfirmSheet,
  FormField,
  Text,
  useToast,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';

/** The button that cancels a session, or restores a cancelled one. */
export function CancelSession({ session }: { session: Session }) {
  const { id, title, date, startTime, status } = session;
  const t = useText(closuresText);
  const f = useFormats();
  const toast = useToast();
  const [asking, setAsking] = useState<'cancel' | 'restore'>();
  const onClose = () => setAsking(undefined);
  const acknowledge = (text: string) => () => {
    toast(text);
    onClose();
  };
  // The form outlives its sheet, so closing that by accident keeps the reason.
  const cancel = useWriteForm(
    managementApi.cancelSession,
    { id, reason: '' },
    acknowledge(t('cancelled')),
  );
  const restore = useWrite(managementApi.restoreSession, {
    onSuccess: acknowledge(t('restored')),
  });
  const offered = status === 'cancelled' ? 'restore' : 'cancel';
  const which = `${title} · ${f.day(date)} ${startTime}`;

  return (
    <>
      <Button
        small
        kind="secondary"
        icon={offered === 'cancel' ? Ban : Undo2}
        label={t(offered)}
        name={`${t(offered)}: ${title}`}
        onPress={() => setAsking(offered)}
      />
      {asking === 'cancel' && (
        <ConfirmSheet
          title={t('cancelTitle')}
          message={which}
          confirmLabel={t('confirmCancel')}
          action={cancel}
          onConfirm={cancel.submit}
          onClose={onClose}
        >
          <FormField
            control={cancel.control}
            name="reason"
            label={t('reason')}
            hint={t('reasonHint')}
          />
          <Text color="muted">{t('effect')}</Text>
        </ConfirmSheet>
      )}
      {asking === 'restore' && (
        <ConfirmSheet
          kind="primary"
          title={t('restoreTitle')}
          message={which}
          confirmLabel={t('confirmRestore')}
          action={restore}
          onConfirm={() => restore.run({ id })}
          onClose={onClose}
        >
          <Text color="muted">{t('undoEffect')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
