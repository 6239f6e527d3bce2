import { isOwed, type LedgerRow } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touch } from '../../components';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import { type Color, space } from '../../theme';
import { DebtActions } from './DebtActions';

const statusColors = {
  unpaid: 'warning',
  failed: 'danger',
  paid: 'success',
  refunded: 'muted',
  void: 'muted',
} as const;

/** Where an invoice stands, in the branch's words. */
export function useStanding(): (row: LedgerRow) => [string, Color] {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  return row => {
    if (row.refundOwed > 0)
      return [`${word('refundOwed')} ${f.won(row.refundOwed)}`, 'danger'];
    if (row.checking) return [t('cardChecking'), 'blue'];
    if (row.claimOpen && row.claimedAt)
      return [t('saysSent', { time: f.moment(row.claimedAt) }), 'blue'];
    return [word(row.status), statusColors[row.status]];
  };
}

export function LedgerEntry({ row }: { row: LedgerRow }) {
  const t = useText(ledgerText);
  const f = useFormats();
  const navigation = useNavigation();
  const [standing, color] = useStanding()(row);
  return (
    <Stack gap={space.chip} style={styles.entry}>
      <Touch
        onPress={() =>
          navigation.navigate('InvoiceLedger', { invoiceId: row.id })
        }
      >
        <Row>
          <Stack grow gap={0}>
            <Row spread wrap gap={0}>
              <Text bold>
                {row.parentPhone ? row.childName : t('formerMember')}
              </Text>
              <Text bold>{f.won(row.amount)}</Text>
            </Row>
            <Text variant="secondary" bold color={color}>
              {standing}
            </Text>
          </Stack>
          <Icon glyph={ChevronRight} />
        </Row>
      </Touch>
      {isOwed(row) && <DebtActions row={row} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.card, paddingVertical: 10 },
});
