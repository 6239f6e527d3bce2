import { Callout } from '../../components';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';

/** What money does for a family that has had no invoice yet. A warning, since the money may be for an earlier month. */
export function BillsEarly({ month }: { month: string }) {
  const t = useText(booksText);
  const f = useFormats();
  return (
    <Callout tone="warning" text={t('billsEarly', { month: f.month(month) })} />
  );
}
