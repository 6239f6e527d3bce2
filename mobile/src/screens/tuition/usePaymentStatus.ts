import { monthOf, tuitionApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useAdminBranchId, useMay } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useShareFile } from '../../hooks/useShareFile';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import type { ScreenProps } from '../../navigation/routes';

/** A month's takings, with its search and its export. */
export function usePaymentStatus({
  navigation,
  route,
}: ScreenProps<'PaymentStatus'>) {
  const id = useAdminBranchId();
  const today = useToday();
  const month = route.params?.month ?? monthOf(today);
  const setMonth = (chosen: string) => navigation.setParams({ month: chosen });
  const read = useRead(tuitionApi.paymentStatus, { id, month });
  const share = useShareFile(tuitionApi.paymentStatusCsv);
  const atDesk = useMay('money.record');
  const { q, field } = useTypedSearch();
  return {
    read,
    month,
    setMonth,
    q,
    field,
    atDesk,
    exporting: share.pending,
    exportMonth: () => share.run({ id, month }),
  };
}
