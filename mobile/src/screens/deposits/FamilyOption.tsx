import {
  balanceOf,
  type DepositFamily,
  wasNotBilledYet,
} from '@hoopbell/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { colors } from '../../theme';

interface Props {
  family: DepositFamily;
  /** The deposit's. */
  day: string;
  selected: boolean;
  onPress(): void;
}

export function FamilyOption({ family, day, selected, onPress }: Props) {
  const t = useText(depositsText);
  const f = useFormats();
  const { children, invoices, reportedOn, otherDeposits, firstBilledMonth } =
    family;
  const enrolled = firstBilledMonth !== null;
  const unbilled = wasNotBilledYet(family, day);
  const months = [...new Set(invoices.map(invoice => f.month(invoice.month)))];
  const signs = [
    reportedOn && t('reportedOn', { date: f.shortDate(reportedOn) }),
    ...family.recorded.map(({ amount, paidOn }) =>
      t('recordedOn', { amount: f.won(amount), date: f.shortDate(paidOn) }),
    ),
    otherDeposits > 0 && t('otherDeposits', { amount: f.won(otherDeposits) }),
    family.matchedBefore && t('matchedBefore'),
    unbilled &&
      (enrolled
        ? t('billedFrom', { month: f.month(firstBilledMonth) })
        : t('neverEnrolled')),
  ].filter(Boolean);
  const tone = selected ? 'info' : undefined;

  return (
    <Card
      accessible
      role="radio"
      aria-checked={selected}
      aria-disabled={!enrolled}
      tone={enrolled ? tone : 'neutral'}
      onPress={enrolled ? onPress : undefined}
      style={selected && styles.selected}
    >
      <Stack gap={2}>
        <Row spread align="flex-start">
          <Text variant="title">
            {children
              .map(({ name, grade }) => `${name} · ${f.grade(grade)}`)
              .join(', ')}
          </Text>
          <Icon glyph={selected ? CircleCheck : Circle} size={22} />
        </Row>
        <Text variant="secondary">
          {[...family.classTitles, `${family.name} ··${family.phoneEnd}`].join(
            ' · ',
          )}
        </Text>
        <Text>
          {invoices.length > 0
            ? `${t('owes', { amount: f.won(balanceOf(invoices)) })} · ${months.join(', ')}`
            : t('nothingOwed')}
        </Text>
        {signs.map((sign, at) => (
          <Text
            key={at}
            variant="secondary"
            bold
            color={unbilled ? 'warning' : 'blue'}
          >
            {sign}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ selected: { borderColor: colors.blue } });
