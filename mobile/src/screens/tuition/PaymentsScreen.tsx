import { tuitionApi } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { usePagedRead } from '../../api/useRead';
import { EmptyState, PagedList, Screen, Segmented } from '../../components';
import { useText } from '../../i18n';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { BillCard } from './BillCard';
import { PaymentCard } from './PaymentCard';

export function PaymentsScreen({ navigation }: ScreenProps<'Payments'>) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  const [tab, setTab] = useState<'unpaid' | 'history'>('unpaid');
  const unpaid = usePagedRead(tuitionApi.bills, { status: 'owed' });
  const history = usePagedRead(tuitionApi.payments, { status: 'succeeded' });

  return (
    <Screen title={t('payments')} read={{ unpaid, history }[tab]}>
      <Segmented
        tabs
        label={t('payments')}
        options={[
          { value: 'unpaid', label: word('unpaid') },
          { value: 'history', label: t('history') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'unpaid' ? (
        <PagedList
          read={unpaid}
          empty={
            <EmptyState
              icon={Check}
              tone="success"
              title={t('allPaid')}
              hint={t('allPaidHint')}
            />
          }
        >
          {bill => <BillCard bill={bill} />}
        </PagedList>
      ) : (
        <PagedList
          read={history}
          empty={
            <EmptyState
              icon={ReceiptText}
              title={t('noPayments')}
              hint={t('noPaymentsHint')}
              action={{
                label: t('findClass'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Classes' }),
              }}
            />
          }
        >
          {payment => <PaymentCard payment={payment} />}
        </PagedList>
      )}
    </Screen>
  );
}
