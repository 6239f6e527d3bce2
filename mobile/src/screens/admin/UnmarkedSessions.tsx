import type { SessionSummary } from '@hoopbell/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Card, Icon, Row, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { SessionCard } from './SessionCard';

export function UnmarkedSessions({
  sessions,
  now,
}: {
  sessions: SessionSummary[];
  now: Date;
}) {
  const t = useText(adminText);
  const [open, setOpen] = useState(false);
  if (sessions.length === 0) return null;
  return (
    <>
      <Card tone="warning" aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row>
          <Icon glyph={TriangleAlert} color="warning" />
          <Stack grow>
            <Text variant="secondary" bold color="warning">
              {t('leftUnmarked', { count: sessions.length })}
            </Text>
          </Stack>
          <Icon glyph={open ? ChevronUp : ChevronDown} />
        </Row>
      </Card>
      {open &&
        sessions.map(session => (
          <SessionCard key={session.id} dated session={session} now={now} />
        ))}
    </>
  );
}
