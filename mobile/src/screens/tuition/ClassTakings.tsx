import { isOwed, type Output, type tuitionApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Icon,
  Link,
  Menu,
  Row,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { space } from '../../theme';
import { LedgerEntry } from './LedgerEntry';
import { TakingsBar } from './TakingsBar';

interface Props {
  takings: Output<typeof tuitionApi.paymentStatus>['classes'][number];
  month: string;
  /** Only counts who owes, which keeps a long month short. */
  brief?: boolean;
}

/** One class's month: its bar, and under it who still owes. */
export function ClassTakings({ takings, month, brief }: Props) {
  const t = useText(ledgerText);
  const f = useFormats();
  const navigation = useNavigation();
  const { id, weekday, startTime, billed, collected, refunded, openCount } =
    takings;
  // Reports and refunds stand at the top of the screen already.
  const open = brief
    ? []
    : takings.open.filter(row => isOwed(row) && !row.claimOpen);
  const title = `${takings.title} · ${f.weekday(weekday)} ${startTime}`;
  const show = (tab: 'all' | 'open') =>
    navigation.navigate('ClassLedger', { classId: id, title, month, tab });

  return (
    <Menu>
      <Touch onPress={() => show('all')} style={styles.summary}>
        <Row>
          <Stack grow gap={2}>
            <Text variant="title">{title}</Text>
            <Text variant="secondary">
              {t('takings', {
                collected: f.won(collected),
                billed: f.won(billed),
              })}
              {refunded > 0 &&
                ` · ${t('refundedPart', { amount: f.won(refunded) })}`}
            </Text>
          </Stack>
          {open.length === 0 && openCount > 0 && (
            <Badge fill="orange" label={t('openCount', { count: openCount })} />
          )}
          <Icon glyph={ChevronRight} />
        </Row>
        <TakingsBar {...takings} />
      </Touch>
      {open.map(row => (
        <LedgerEntry key={row.id} row={row} />
      ))}
      {open.length > 0 && openCount > open.length && (
        <Link
          label={t('more', { count: openCount - open.length })}
          onPress={() => show('open')}
        />
      )}
    </Menu>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.card, gap: space.chip },
});
