import { monthOf, tuitionApi } from '@hoopbell/domain';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Search from 'lucide-react-native/icons/search';
import { useRead } from '../../api/useRead';
import {
  Button,
  IconButton,
  Loaded,
  Screen,
  Stepper,
  TextField,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { ledgerText } from '../../i18n/ledger';
import type { ScreenProps } from '../../navigation/routes';
import { MonthTakings } from './MonthTakings';
import { ClassLists, SearchResults, Waiting } from './StatusLists';
import { usePaymentStatus } from './usePaymentStatus';

export function PaymentStatusScreen({
  navigation,
  route,
}: ScreenProps<'PaymentStatus'>) {
  const t = useText(ledgerText);

  const deposits = useText(depositsText);
  const id = useAdminBranchId();
  const today = useToday();
  const { read, month, setMonth, q, field, atDesk, exporting, exportMonth } =
    usePaymentStatus({ navigation, route });
  // It is the same in every month. Read from this month's, it does not move the stepper as the month changes.
  const waiting =
    useRead(tuitionApi.paymentStatus, { id, month: monthOf(today) }).data
      ?.waiting ?? [];

  return (
    <Screen
      title={t('paymentStatus')}
      read={read}
      actions={
        atDesk &&
        Boolean(read.data?.classes.length) && (
          <IconButton
            icon={Download}
            label={t('exportCsv')}
            disabled={exporting}
            onPress={exportMonth}
          />
        )
      }
    >
      <TextField icon={Search} label={t('search')} {...field} />
      {q ? (
        <SearchResults q={q} month={month} />
      ) : (
        <>
          <Waiting rows={waiting} />
          <Stepper unit="month" value={month} onChange={setMonth} />
          <Loaded read={read} skeleton={[160, 190, 190]}>
            {status => (
              <>
                <MonthTakings status={status} onMonth={setMonth} />
                {atDesk && (
                  <Button
                    kind="secondary"
                    icon={Landmark}
                    label={deposits('title')}
                    onPress={() => navigation.navigate('MatchDeposits')}
                  />
                )}
                <ClassLists {...status} month={month} />
              </>
            )}
          </Loaded>
        </>
      )}
    </Screen>
  );
}
