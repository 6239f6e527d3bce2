import type { SessionSummary } from '@hoopbell/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Card, Icon, Row, Stack, Text } from '../../components';
import { SessionCard } from './SessionCard';

/** Past sessions that still need the coach, folded under one line. */
export function CalledOutSessions({
  title,
  sessions,
  now,
  unfolded = false,
}: {
  title: string;
  sessions: SessionSummary[];
  now: Date;
  unfolded?: boolean;
}) {
  const [open, setOpen] = useState(unfolded);
  if (sessions.length === 0) return null;
  return (
    <>
      <Card tone="warning" aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row>
          <Icon glyph={TriangleAlert} color="warning" />
          <Stack grow>
            <Text variant="secondary" bold color="warning">
              {title}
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
