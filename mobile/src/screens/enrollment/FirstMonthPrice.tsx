import type { FirstMonth } from '@hoopbell/domain';
import { Callout, Card, Stack } from '../../components';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { useTuitionWords } from '../../i18n/tuition';
import { AmountRow, LineRows } from '../tuition/InvoiceLines';

/** Why a first month costs other than the class's fee. */
export function FirstMonthPrice({ lines, creditUsed, month }: FirstMonth) {
  const t = useText(enrollmentText);
  const word = useTuitionWords();
  const f = useFormats();
  const reduced =
    creditUsed > 0 || lines.some(line => line.sessions ?? line.sibling);
  return (
    <>
      {reduced && (
        <Card>
          <Stack gap={6}>
            <LineRows lines={lines} />
            {creditUsed > 0 && (
              <AmountRow label={word('creditUsed')} amount={-creditUsed} />
            )}
          </Stack>
        </Card>
      )}
      {lines.map(
        ({ kind, amount }, at) =>
          (kind === 'already_paid' || kind === 'already_owed') && (
            <Callout
              key={at}
              tone={kind === 'already_paid' ? 'success' : 'warning'}
              text={t(kind, { month: f.month(month), amount: f.won(-amount) })}
            />
          ),
      )}
    </>
  );
}
