import { type Leaving, totalOf } from '@hoopbell/domain';
import { Callout, Card, Detail, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { historyText } from '../../i18n/enrollmentHistory';

const PARTS = [
  { part: 'owed', title: 'staysOwed', tone: 'warning' },
  { part: 'refundDue', title: 'refundDue', tone: 'info' },
  { part: 'dropped', title: 'dropped', tone: 'neutral' },
] as const;

/** What ending an enrollment leaves owed, due back and withdrawn, month by month, and the credit that it leaves unused. */
export function LeavingMoney({
  credit = 0,
  ...leaving
}: Partial<Leaving> & { credit?: number }) {
  const t = useText(historyText);
  const f = useFormats();
  return (
    <>
      {PARTS.map(({ part, title, tone }) => {
        const months = leaving[part] ?? [];
        return (
          months.length > 0 && (
            <Card key={part} tone={tone} role="group" aria-label={t(title)}>
              <Stack gap={4}>
                <Text variant="label">{t(title)}</Text>
                {months.map(({ month, amount }) => (
                  <Detail
                    key={month}
                    label={f.monthYear(month)}
                    value={f.won(amount)}
                  />
                ))}
                {months.length > 1 && (
                  <Detail
                    total
                    label={t('total')}
                    value={f.won(totalOf(months))}
                  />
                )}
              </Stack>
            </Card>
          )
        );
      })}
      {credit > 0 && (
        <Callout
          tone="info"
          text={t('creditLeft', { amount: f.won(credit) })}
        />
      )}
      {!leaving.owed?.length && (
        <Text variant="secondary" bold color="success">
          {t('nothingOwed')}
        </Text>
      )}
    </>
  );
}
