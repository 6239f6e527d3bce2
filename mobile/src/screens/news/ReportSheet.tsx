import {
  type ChatMessage,
  newsApi,
  type ReportReason,
  reportReasonSchema,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  ChoiceCard,
  ErrorCallout,
  Sheet,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { space } from '../../theme';

export function ReportSheet({
  message,
  onClose,
}: {
  message: ChatMessage;
  onClose(): void;
}) {
  const t = useText(newsText);
  const toast = useToast();
  const [reason, setReason] = useState<ReportReason>();
  const report = useWrite(newsApi.report, {
    onSuccess() {
      toast(t('reportDone'));
      onClose();
    },
  });
  return (
    <Sheet title={t('report')} onClose={onClose}>
      <Text color="muted">{t('reportHint')}</Text>
      <Stack role="radiogroup" aria-label={t('chooseReason')} gap={space.chip}>
        {reportReasonSchema.options.map(option => (
          <ChoiceCard
            key={option}
            title={t(option)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Stack>
      <ErrorCallout error={report.error} />
      <Button
        main
        label={t(reason ? 'sendReport' : 'chooseReason')}
        disabled={!reason}
        busy={report.pending}
        onPress={() => reason && report.run({ id: message.id, reason })}
      />
    </Sheet>
  );
}
