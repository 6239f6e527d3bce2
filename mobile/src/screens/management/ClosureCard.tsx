import {
  type Closure,
  dayRange,
  daysBetween,
  managementApi,
} from '@hoopbell/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Card,
  ConfirmSheet,
  IconBox,
  Row,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { space } from '../../theme';

export function ClosureCard({ closure }: { closure: Closure }) {
  const { id, firstDay, lastDay, reason } = closure;
  const t = useText(closuresText);
  const toast = useToast();
  const days = dayRange(firstDay, lastDay, useFormats());
  const [asking, setAsking] = useState(false);
  const reopen = useWrite(managementApi.reopenDays, {
    onSuccess() {
      toast(t('reopened'));
      setAsking(false);
    },
  });
  return (
    <Card>
      <Row gap={space.gap}>
        <IconBox icon={CalendarOff} fill="yellow" />
        <Stack grow gap={0}>
          <Text variant="title">{days}</Text>
          <Text variant="secondary">
            {reason} ·{' '}
            {t('days', { count: daysBetween(firstDay, lastDay) + 1 })}
          </Text>
        </Stack>
      </Row>
      <Button
        small
        kind="secondary"
        icon={Undo2}
        label={t('reopen')}
        name={`${t('reopen')}: ${days}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          kind="primary"
          title={t('reopenTitle')}
          message={`${days} · ${reason}`}
          confirmLabel={t('reopen')}
          action={reopen}
          onConfirm={() => reopen.run({ id })}
          onClose={() => setAsking(false)}
        >
          <Text color="muted">{t('undoEffect')}</Text>
        </ConfirmSheet>
      )}
    </Card>
  );
}
