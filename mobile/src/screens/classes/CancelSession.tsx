import { classesApi, type Session } from '@hoopbell/domain';
import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useQuote } from '../../api/useQuote';
import { useWrite } from '../../api/useWrite';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, FormField, Text, useToast } from '../../components';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { CreditChoice } from './CreditChoice';
import { CANCELLATION_TOPICS } from './ImpactList';
import { ImpactSheet } from './ImpactSheet';

/** The button that cancels a session, or restores a cancelled one. */
export function CancelSession({ session }: { session: Session }) {
  const { id, title, status } = session;
  const t = useText(closuresText);
  const f = useFormats();
  const toast = useToast();
  const [asking, setAsking] = useState<'cancel' | 'restore'>();
  // A sheet keeps the day and time that it opened on, though a colleague moves the class.
  const [{ date, startTime }, setShown] = useState(session);
  const [credit, setCredit] = useState(false);
  const impact = useQuote(
    classesApi.cancelImpact,
    asking === 'cancel' ? { id, credit } : null,
  );
  const undoing = useQuote(
    classesApi.restoreImpact,
    asking === 'restore' ? { id } : null,
  );
  const onClose = () => setAsking(undefined);
  const acknowledge = (text: string) => () => {
    toast(text);
    onClose();
  };
  // The form outlives its sheet, so closing that by accident keeps the reason.
  const cancel = useWriteForm(
    classesApi.cancelSession,
    { id, reason: '' },
    acknowledge(t('cancelled')),
    {
      toInput: values => ({
        ...values,
        id,
        date,
        startTime,
        credit,
        shownImpact: impact.data?.digest,
      }),
    },
  );
  const restore = useWrite(classesApi.restoreSession, {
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
        onPress={() => {
          setShown(session);
          setAsking(offered);
        }}
      />
      {asking === 'cancel' && (
        <ImpactSheet
          read={impact}
          topics={CANCELLATION_TOPICS}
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
          <CreditChoice credit={credit} onChange={setCredit} />
          <Text color="muted">{t('effect')}</Text>
        </ImpactSheet>
      )}
      {asking === 'restore' && (
        <ImpactSheet
          read={undoing}
          topics={CANCELLATION_TOPICS}
          kind="primary"
          title={t('restoreTitle')}
          message={which}
          confirmLabel={t('confirmRestore')}
          action={restore}
          onConfirm={shownImpact =>
            restore.run({ id, date, startTime, shownImpact })
          }
          onClose={onClose}
        >
          <Text color="muted">{t('undoEffect')}</Text>
        </ImpactSheet>
      )}
    </>
  );
}
