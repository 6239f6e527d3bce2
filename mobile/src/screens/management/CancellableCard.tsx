import type { SessionSummary } from '@hoopbell/domain';
import { Badge, Card, Row, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { useProgress } from '../admin/useProgress';
import { CancelSession } from './CancelSession';

export function CancellableCard({ session }: { session: SessionSummary }) {
  const t = useText(adminText);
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
