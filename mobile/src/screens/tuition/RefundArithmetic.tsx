import { type RefundLine, signedAmount, totalOf } from '@hoopbell/domain';
import { StyleSheet } from 'react-native';
import { Card, Divider, Row, Stack, Text } from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { leavingText } from '../../i18n/leaving';
import { space } from '../../theme';

/** How the branch's rule arrives at what comes off the month that a child leaves. */
export function RefundArithmetic({
  lines,
  unpaid,
}: {
  lines: RefundLine[];
  unpaid: boolean;
}) {
  const t = useText(leavingText);
  const f = useFormats();
  const language = useLanguage();
  const row = (label: string, amount: number, bold = false) => (
    <Row key={label} accessible spread gap={space.gutter} align="flex-start">
      <Text bold={bold}>{label}</Text>
      <Text bold={bold} style={styles.amount}>
        {signedAmount(amount, language)}
      </Text>
    </Row>
  );
  return (
    <Card role="group" aria-label={t('byRule')}>
      <Stack gap={4}>
        <Text variant="label" color="muted">
          {t('byRule')}
        </Text>
        {lines.map(({ kind, month, sessions, amount }) =>
          row(t(kind, { month: f.month(month), ...sessions }), amount),
        )}
        <Divider />
        {row(t(unpaid ? 'reduction' : 'refund'), totalOf(lines), true)}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
