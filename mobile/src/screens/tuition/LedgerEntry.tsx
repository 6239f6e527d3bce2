import {
  distinctChildName,
  isOwed,
  type LedgerRow,
  seoulDay,
  statusWord,
  totalOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Icon, IconBox, Row, Stack, Text, Touch } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { leavingText } from '../../i18n/leaving';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import { space } from '../../theme';
import { DebtActions } from './DebtActions';
import { distinct } from './names';

export const STANDING_LOOKS = {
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
) => [string, keyof typeof STANDING_LOOKS] {
  const t = useText(ledgerText);
  const leaving = useText(leavingText);
  const today = useToday();
  const word = useTuitionWords();
  const f = useFormats();
  return row => {
    if (row.checking) return [t('cardChecking'), 'waiting'];
    if (row.claimOpen && row.claimedAt) {
      const date = f.shortDate(seoulDay(row.claimedAt));
      const settled = isOwed(row) ? '' : `${word(row.status)} · `;
      return [settled + t('saysSent', { date }), 'waiting'];
    }
    if (row.refundOwed > 0) {
      const { refundDueOn: due } = row;
      const deadline = due
        ? ` · ${leaving(due < today ? 'wasDue' : 'returnBy', { date: f.shortDate(due) })}`
        : '';
      return [
        `${word('refundOwed')} ${f.won(row.refundOwed)}${deadline}`,
        'refundOwed',
      ];
    }
    if (row.writtenOff > 0 && !isOwed(row)) return [word('writtenOff'), 'void'];
    if (row.status === 'paid' && row.refunded > 0) {
      const part = t('refundedPart', { amount: f.won(row.refunded) });
      return [`${word('paid')} · ${part}`, 'paid'];
    }
    return [word(statusWord(row)), row.status];
  };
}

interface Props {
  row: LedgerRow;
  /** Outside its class's list, so it says its class and month. */
  apart?: boolean;
  /** It stands for every invoice that its transfer was reported for. */
  wholeReport?: boolean;
}

export function LedgerEntry({ row, apart, wholeReport }: Props) {
  const t = useText(ledgerText);
  const f = useFormats();
  const navigation = useNavigation();
  const [standing, look] = useStanding()(row);
  const { color, ...box } = STANDING_LOOKS[look];
  const parts =
    wholeReport && row.claimOpen
      ? row.reported
      : [
          {
            ...row,
            childName: distinctChildName(row),
            amount: row.balance || row.amount,
          },
        ];
  const each = (text: (part: (typeof parts)[number]) => string) =>
    distinct(parts.map(text));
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
                {row.accountDeleted && !row.parentPhone
                  ? t('formerMember')
                  : each(part => part.childName)}
              </Text>
              <Text bold>{f.won(totalOf(parts))}</Text>
            </Row>
            {apart && (
              <Text variant="secondary">{`${each(part => part.classTitle)} · ${each(part => f.month(part.month))}`}</Text>
            )}
            <Text variant="secondary" bold color={color}>
              {row.accountDeleted && row.parentPhone
                ? `${standing} · ${t('formerMember')}`
                : standing}
            </Text>
          </Stack>
          <Icon glyph={ChevronRight} />
        </Row>
      </Touch>
      <DebtActions row={row} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.card, paddingVertical: 10 },
});
