import type { SessionSummary } from '@hoopbell/domain';
import { Badge, Card, Row, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { useProgress } from './useProgress';
import { CancelSession } from '../classes/CancelSession';

export function CancellableCard({ session }: { session: SessionSummary }) {
  const t = useText(sessionsText);
  const { progress } = useProgress(session);
  const cancelled = session.status === 'cancelled';
  return (
    <Card tone={cancelled ? 'warning' : undefined}>
      <Row>
        <Stack grow gap={0}>
          <Text variant="title">
            {session.startTime} {session.title}
          </Text>
          <Text variant="secondary">{session.cancelReason ?? progress}</Text>
        </Stack>
        {cancelled && <Badge fill="ink" label={t('cancelled')} />}
      </Row>
      {session.present === 0 && <CancelSession session={session} />}
    </Card>
  );
}
