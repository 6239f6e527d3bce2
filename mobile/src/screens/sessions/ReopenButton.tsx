import { classesApi, type Closure, dayRange } from '@hoopbell/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useQuote } from '../../api/useQuote';
import { useWrite } from '../../api/useWrite';
import { Button, Text, useToast } from '../../components';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { CANCELLATION_TOPICS } from '../classes/ImpactList';
import { ImpactSheet } from '../classes/ImpactSheet';

export function ReopenButton({
  closure,
  plain,
}: {
  closure: Closure;
  plain?: boolean;
}) {
  const { id, firstDay, lastDay, reason } = closure;
  const t = useText(closuresText);
  const toast = useToast();
  const days = dayRange(firstDay, lastDay, useFormats());
  const [asking, setAsking] = useState(false);
  const impact = useQuote(classesApi.reopenImpact, asking ? { id } : null);
  const reopen = useWrite(classesApi.reopenDays, {
    onSuccess() {
      toast(t('reopened'));
      setAsking(false);
    },
  });
  return (
    <>
      <Button
        small
        kind="secondary"
        icon={plain ? undefined : Undo2}
        label={t('reopen')}
        name={`${t('reopen')}: ${days}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ImpactSheet
          read={impact}
          topics={CANCELLATION_TOPICS}
          kind="primary"
          title={t('reopenTitle')}
          message={`${days} · ${reason}`}
          confirmLabel={t('reopen')}
          action={reopen}
          onConfirm={shownImpact => reopen.run({ id, shownImpact })}
          onClose={() => setAsking(false)}
        >
          <Text color="muted">{t('reopenEffect')}</Text>
        </ImpactSheet>
      )}
    </>
  );
}
