import {
  factsOf,
  type InvoiceEntry,
  type InvoiceLine,
  lineLabel,
  type Payable,
  signedAmount,
} from '@hoopbell/domain';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Text } from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import { space } from '../../theme';

/** A line and its amount. What comes off the price is green. */
export function AmountRow({
  label,
  amount,
  bold = false,
}: {
  label: ReactNode;
  amount: number;
  bold?: boolean;
}) {
  const color = amount < 0 ? 'success' : 'ink';
  return (
    <Row accessible spread gap={space.gutter} align="flex-start">
      <Text color={color}>{label}</Text>
      <Text bold={bold} color={color} style={styles.amount}>
        {signedAmount(amount, useLanguage())}
      </Text>
    </Row>
  );
}

export function LineRows({ lines }: { lines: InvoiceLine[] }) {
  const language = useLanguage();
  return lines.map((line, at) => (
    <AmountRow
      key={at}
      label={lineLabel(line, language)}
      amount={line.amount}
    />
  ));
}

type Explained = InvoiceEntry &
  Partial<Pick<Payable, 'creditUsed' | 'creditFrom'>>;

/** What stands between an invoice's amount and its balance. */
function PaidRows({ invoice }: { invoice: Explained }) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  const f = useFormats();
  const { amount, balance, creditUsed = 0, creditFrom } = invoice;
  const paid = balance > 0 ? amount - balance - creditUsed : 0;
  return (
    <>
      {creditUsed > 0 && (
        <AmountRow
          label={
            creditFrom
              ? t('creditFrom', { month: f.month(creditFrom) })
              : word('creditUsed')
          }
          amount={-creditUsed}
        />
      )}
      {paid > 0 && <AmountRow label={word('paidSoFar')} amount={-paid} />}
    </>
  );
}

/** Explains a sum that is not simply the class's fee. */
export function InvoiceLines({ invoice }: { invoice: Explained }) {
  const { lines, amount, balance, creditUsed } = invoice;
  if (lines.length < 2 && !creditUsed && [0, amount].includes(balance))
    return null;
  return (
    <Card>
      <Stack gap={6}>
        <LineRows lines={lines} />
        <PaidRows invoice={invoice} />
      </Stack>
    </Card>
  );
}

/** Several invoices, each under its child's name. */
export function BillLines({ invoices }: { invoices: Explained[] }) {
  const f = useFormats();
  const oneMonth = new Set(invoices.map(each => each.month)).size === 1;
  return (
    <Card>
      <Stack gap={6}>
        {invoices.map(invoice => (
          <Fragment key={invoice.id}>
            <AmountRow
              bold
              label={
                <>
                  <Text bold>{invoice.childName}</Text>
                  {` · ${invoice.classTitle}`}
                  {!oneMonth && ` · ${f.month(invoice.month)}`}
                </>
              }
              amount={factsOf(invoice.lines).fee}
            />
            <LineRows lines={invoice.lines.slice(1)} />
            <PaidRows invoice={invoice} />
          </Fragment>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } });
