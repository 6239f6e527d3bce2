import { type SessionSummary, startOf } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, Card, Divider, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { space } from '../../theme';
import { useProgress } from './useProgress';

const fills = {
  cancelled: 'ink',
  unsaved: 'yellow',
  later: 'white',
  empty: 'white',
  toMark: 'orange',
  toSettle: 'orange',
  done: 'green',
} as const;

function stateOf(
  session: SessionSummary,
  unsaved: boolean,
  now: Date,
): keyof typeof fills {
  if (session.status === 'cancelled') return 'cancelled';
  if (unsaved) return 'unsaved';
  if (session.lateScans.length > 0) return 'toSettle';
  if (session.children === 0) return 'empty';
  if (session.status === 'done') return 'done';
  if (now < startOf(session)) return 'later';
  return session.marked < session.children ? 'toMark' : 'done';
}

export function SessionCard({
  session,
  now,
  dated,
}: {
  session: SessionSummary;
  now: Date;
  dated?: boolean;
}) {
  const t = useText(sessionsText);
  const f = useFormats();
  const navigation = useNavigation();
  const { progress, unsaved, late } = useProgress(session);
  const state = stateOf(session, unsaved, now);
  const riders =
    session.riders > 0 ? ` · ${t('riders', { count: session.riders })}` : '';
  return (
    <Card
      onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
    >
      <Row gap={space.gap}>
        <Stack gap={0} style={styles.when}>
          <Text variant="title">{session.startTime}</Text>
          <Text variant="secondary">
            {dated ? f.shortDate(session.date) : f.minutes(session.durationMin)}
          </Text>
        </Stack>
        <Divider />
        <Row grow wrap>
          <Stack gap={0} style={styles.what}>
            <Text variant="title">{session.title}</Text>
            <Text variant="secondary">
              {session.cancelReason ?? progress + riders}
            </Text>
            {late !== null && (
              <Text variant="secondary" bold color="warning">
                {late}
              </Text>
            )}
          </Stack>
          <Badge fill={fills[state]} label={t(state)} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  when: { minWidth: 46 },
  // With less room than this, the badge drops below.
  what: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
