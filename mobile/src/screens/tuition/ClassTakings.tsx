import type { Output, tuitionApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon, Link, Menu, Row, Stack, Text, Touch } from '../../components';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { space } from '../../theme';
import { LedgerEntry } from './LedgerEntry';
import { TakingsBar } from './TakingsBar';

interface Props {
  takings: Output<typeof tuitionApi.paymentStatus>['classes'][number];
  month: string;
}

/** One class's month: its bar, and under it who still owes. */
export function ClassTakings({ takings, month }: Props) {
  const t = useText(ledgerText);
  const f = useFormats();
  const navigation = useNavigation();
  const {
    id,
    weekday,
    startTime,
    billed,
    collected,
    refunded,
    open,
    openCount,
  } = takings;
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
          <Icon glyph={ChevronRight} />
        </Row>
        <TakingsBar {...takings} />
      </Touch>
      {open.map(row => (
        <LedgerEntry key={row.id} row={row} />
      ))}
      {openCount > open.length && (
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
