import { isOwed, type LedgerRow, seoulDay } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Icon, IconBox, Row, Stack, Text, Touch } from '../../components';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import { space } from '../../theme';
import { DebtActions } from './DebtActions';

const looks = {
  unpaid: { icon: Wallet, fill: 'orange', color: 'warning' },
  failed: { icon: X, fill: 'red', color: 'danger' },
  paid: { icon: Check, fill: 'green', color: 'success' },
  refunded: { icon: Undo, fill: 'white', color: 'muted' },
  void: { icon: X, fill: 'white', color: 'muted' },
  waiting: { icon: Hourglass, fill: 'yellow', color: 'blue' },
  refundOwed: { icon: Undo, fill: 'red', color: 'danger' },
} as const;

/** Where an invoice stands, in the branch's words. */
export function useStanding(): (
  row: LedgerRow,
) => [string, keyof typeof looks] {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  return row => {
    if (row.refundOwed > 0)
      return [`${word('refundOwed')} ${f.won(row.refundOwed)}`, 'refundOwed'];
    if (row.checking) return [t('cardChecking'), 'waiting'];
    if (row.claimOpen && row.claimedAt)
      return [
        t('saysSent', { date: f.shortDate(seoulDay(row.claimedAt)) }),
        'waiting',
      ];
    return [word(row.status), row.status];
  };
}

export function LedgerEntry({ row }: { row: LedgerRow }) {
  const t = useText(ledgerText);
  const f = useFormats();
  const navigation = useNavigation();
  const [standing, look] = useStanding()(row);
  const { color, ...box } = looks[look];
  return (
    <Stack gap={space.chip} style={styles.entry}>
      <Touch
        onPress={() =>
          navigation.navigate('InvoiceLedger', { invoiceId: row.id })
        }
      >
        <Row gap={10}>
          <IconBox {...box} />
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
