import { balanceOf, billsOf, isAwaited, tuitionApi } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useFirstPage, usePagedRead } from '../../api/useRead';
import {
  Button,
  Callout,
  EmptyState,
  Menu,
  MenuRow,
  PagedList,
  Screen,
  Segmented,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { paperworkText } from '../../i18n/paperwork';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { InvoiceCard } from './InvoiceCard';
import { PaymentCard } from './PaymentCard';

export function PaymentsScreen({ navigation }: ScreenProps<'Payments'>) {
  const t = useText(tuitionText);
  const paperwork = useText(paperworkText);
  const word = useTuitionWords();
  const f = useFormats();
  const [tab, setTab] = useState<'unpaid' | 'history'>('unpaid');
  const unpaid = usePagedRead(tuitionApi.invoices, { status: 'owed' });
  const history = usePagedRead(tuitionApi.payments, { status: 'receipted' });
  const credits =
    useFirstPage(tuitionApi.invoices, { status: 'owed' })?.credits ?? [];
  const bills = billsOf(
    unpaid.data?.filter(each => !isAwaited(each)) ?? [],
  ).filter(bill => bill.length > 1);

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
      {credits.map(({ familyId, branchId, branchName, amount }) => (
        <Callout
          key={familyId + branchId}
          tone="success"
          icon={PiggyBank}
          text={t('hasCredit', {
            amount: f.won(amount),
            branch: f.branch(branchName),
          })}
        />
      ))}
      {tab === 'unpaid' &&
        bills.map(bill => (
          <Button
            key={bill[0].id}
            main
            label={[
              t('payAll'),
              ...(bills.length > 1 ? [bill[0].branchName] : []),
              f.won(balanceOf(bill)),
            ].join(' · ')}
            onPress={() =>
              navigation.navigate('PayAll', {
                familyId: bill[0].familyId,
                branchId: bill[0].branchId,
                listed: bill,
              })
            }
          />
        ))}
      {tab === 'history' && Boolean(history.data?.length) && (
        <Menu>
          <MenuRow
            icon={FileText}
            fill="yellow"
            title={paperwork('yearStatements')}
            hint={paperwork('yearStatementsHint')}
            onPress={() => navigation.navigate('YearStatements')}
          />
        </Menu>
      )}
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
          {invoice => <InvoiceCard invoices={[invoice]} />}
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
