import type { KnockOn } from '@hoopbell/domain';
import { Callout, Card, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { AmountRow } from './InvoiceLines';
import { namesOfAll } from './names';

/** Which invoices an undo makes owed again, and what it does to the family's credit. */
export function KnockOnNote({ owedAgain, creditChange }: KnockOn) {
  const t = useText(booksText);
  const f = useFormats();
  return (
    <>
      {owedAgain.length > 0 && (
        <Card tone="warning">
          <Stack gap={4}>
            <Text variant="label">{t('owedAgain')}</Text>
            {owedAgain.map(invoice => (
              <AmountRow
                key={invoice.id}
                bold
                label={namesOfAll([invoice], f)}
                amount={invoice.amount}
              />
            ))}
          </Stack>
        </Card>
      )}
      {creditChange !== 0 && (
        <Callout
          tone="info"
          text={t(creditChange < 0 ? 'creditFalls' : 'creditRises', {
            amount: f.won(Math.abs(creditChange)),
          })}
        />
      )}
    </>
  );
}
