import { type InvoiceEntry, isAwaited } from '@hoopbell/domain';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';

/** When the first of these invoices is due, in words, if their branch has a due day. */
export function useDue(
  invoices: InvoiceEntry[],
  format: 'date' | 'shortDate' = 'date',
) {
  const t = useText(tuitionText);
  const f = useFormats();
  const today = useToday();
  const [day] = invoices
    .flatMap(each => (!isAwaited(each) && each.dueOn) || [])
    .sort();
  return day && t(day < today ? 'overdue' : 'due', { date: f[format](day) });
}
