import {
  balanceOf,
  billsOf,
  type InvoiceEntry,
  isAwaited,
  tuitionApi,
} from '@hoopbell/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { usePagedRead } from '../../api/useRead';
import { Button } from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';

/** On one invoice's page, the way to pay it together with the family's others at that branch. */
export function PayAllButton({ invoice }: { invoice: InvoiceEntry }) {
  const t = useText(tuitionText);
  const f = useFormats();
  const navigation = useNavigation();
  const owed = usePagedRead(tuitionApi.invoices, { status: 'owed' }).data ?? [];
  const listed = billsOf(owed.filter(each => !isAwaited(each))).find(bill =>
    bill.some(each => each.id === invoice.id),
  );
  if (!listed || listed.length < 2) return null;

  const { familyId, branchId } = invoice;
  return (
    <Button
      small
      kind="secondary"
      label={`${t('payAll')} · ${t('invoices', { count: listed.length })} · ${f.won(balanceOf(listed))}`}
      onPress={() =>
        navigation.dispatch(
          StackActions.replace('PayAll', { familyId, branchId, listed }),
        )
      }
    />
  );
}
