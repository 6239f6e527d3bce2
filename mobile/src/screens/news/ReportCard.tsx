import { newsApi, type ReportedMessage } from '@hoopbell/domain';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { Button, Callout, ErrorCallout, Row, useToast } from '../../components';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { MeasureSheet } from './MeasureSheet';
import { MuteSheet } from './MuteSheet';
import { Quote } from './Quote';

export function ReportCard({ message }: { message: ReportedMessage }) {
  const t = useText(newsText);
  const toast = useToast();
  const [measure, setMeasure] = useState<'mute' | 'remove'>();
  const keep = useWrite(newsApi.keep, {
    onSuccess: () => toast(t('keepDone')),
  });
  const { id, staff, authorMuted, reportCount: count } = message;
  const reasons = message.reasons.map(reason => t(reason)).join(', ');

  return (
    <Quote message={message}>
      <Callout
        tone="warning"
        icon={Flag}
        text={t('reportCount', { count, reasons })}
      />
      <ErrorCallout error={keep.error} />
      <Row align="stretch" gap={6}>
        <Button
          small
          flex={1}
          kind="secondary"
          label={t('keep')}
          busy={keep.pending}
          onPress={() => keep.run({ id, reportCount: count })}
        />
        {!staff && (
          <Button
            small
            flex={1}
            kind="secondary"
            label={t(authorMuted ? 'unmute' : 'mute')}
            onPress={() => setMeasure('mute')}
          />
        )}
        <Button
          small
          flex={1}
          kind="danger"
          label={t('remove')}
          onPress={() => setMeasure('remove')}
        />
      </Row>
      {measure === 'mute' && (
        <MuteSheet
          member={{ id: message.authorId, name: message.authorName }}
          muted={authorMuted}
          onClose={() => setMeasure(undefined)}
        />
      )}
      {measure === 'remove' && (
        <MeasureSheet
          measure={measure}
          message={message}
          onClose={() => setMeasure(undefined)}
        />
      )}
    </Quote>
  );
}
