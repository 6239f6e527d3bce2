import { type AuditEntry, type AuditTopic, seoulTime } from '@hoopbell/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon, IconBox, Row, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { auditText } from '../../i18n/audit';
import { type Fill, space, tones } from '../../theme';

export const topicLooks: Record<AuditTopic, { icon: Glyph; fill: Fill }> = {
  money: { icon: Wallet, fill: 'orange' },
  enrollments: { icon: LayoutGrid, fill: 'blue' },
  families: { icon: Users, fill: 'green' },
  staff: { icon: KeyRound, fill: 'ink' },
  accounts: { icon: LifeBuoy, fill: 'red' },
  branch: { icon: Landmark, fill: 'yellow' },
  viewed: { icon: Eye, fill: 'white' },
  exported: { icon: Download, fill: 'white' },
};

function Change({ label, before, after }: AuditEntry['changes'][number]) {
  const t = useText(auditText);
  const now = after ?? t('none');
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={
        before ? t('fromTo', { label, before, after: now }) : undefined
      }
      style={styles.change}
    >
      <Text variant="secondary">{label}</Text>
      {before !== null && (
        <>
          <Text variant="secondary" color="ink">
            {before}
          </Text>
          <Icon glyph={ArrowRight} size={13} color="muted" />
        </>
      )}
      <Text variant="secondary" bold>
        {now}
      </Text>
    </Row>
  );
}

export function AuditRow({ entry }: { entry: AuditEntry }) {
  const t = useText(auditText);
  const { subject, changes, reason, origin } = entry;
  return (
    <Row gap={space.gap} align="flex-start" style={styles.row}>
      <IconBox {...topicLooks[entry.topic]} />
      <Stack grow gap={4}>
        <Stack gap={0}>
          <Text bold>{entry.title}</Text>
          {subject !== '' && <Text>{subject}</Text>}
        </Stack>
        {(changes.length > 0 || Boolean(reason)) && (
          <Stack gap={2} style={styles.changes}>
            {changes.map(change => (
              <Change key={change.label} {...change} />
            ))}
            {Boolean(reason) && (
              <Text variant="secondary" color="ink">
                “{reason}”
              </Text>
            )}
          </Stack>
        )}
        <Text variant="secondary">
          <Text variant="secondary" bold color="blue">
            {entry.actorName ?? t('system')}
          </Text>
          {` · ${seoulTime(entry.at)}`}
          {origin && ` · ${t('origin', { origin })}`}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.card, paddingVertical: space.gap },
  changes: {
    backgroundColor: tones.neutral.tint,
    paddingHorizontal: space.chip,
    paddingVertical: 6,
  },
  change: { rowGap: 0, columnGap: 6 },
});
