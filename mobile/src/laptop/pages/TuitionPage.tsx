import {
  classAndSlot,
  distinctChildName,
  type LedgerRow,
  type Output,
  tuitionApi,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { type PagedRead, usePagedRead, useRead } from '../../api/useRead';
import {
  Button,
  Chips,
  EmptyState,
  IconBox,
  IconButton,
  Loaded,
  Row,
  Stack,
  Stepper,
  Text,
  TextField,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useLanguage, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { laptopText } from '../../i18n/laptop';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { useReportWords } from '../../screens/reports/useReport';
import { InvoiceLedgerDetails } from '../../screens/tuition/InvoiceLedgerScreen';
import { STANDING_LOOKS, useStanding } from '../../screens/tuition/LedgerEntry';
import { MonthTakings } from '../../screens/tuition/MonthTakings';
import { RemindAll } from '../../screens/tuition/StatusLists';
import { usePaymentStatus } from '../../screens/tuition/usePaymentStatus';
import { HeaderSlot, Pane, SplitScreen } from '../SplitScreen';
import { nextPageOf, Table } from '../Table';

function InvoicePane({ id, onClose }: { id: string; onClose(): void }) {
  const read = useRead(tuitionApi.invoiceLedger, { id });
  return (
    <Pane title={useText(ledgerText)('invoice')} onClose={onClose}>
      <InvoiceLedgerDetails read={read} />
    </Pane>
  );
}

function StandingCell({ row }: { row: LedgerRow }) {
  const [standing, look] = useStanding()(row);
  const { color, ...box } = STANDING_LOOKS[look];
  return (
    <Row style={styles.standing}>
      <IconBox {...box} size={24} />
      <Text variant="secondary" bold color={color}>
        {standing}
      </Text>
    </Row>
  );
}

function Invoices({
  read,
  q,
  month,
  selectedId,
  select,
}: {
  read: PagedRead<LedgerRow>;
  q: string;
  month: string;
  selectedId?: string;
  select(id: string): void;
}) {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const label = useText(laptopText)('invoices');
  const nothing = q
    ? {
        icon: Search,
        title: t('noMatch'),
        hint: t('noMatchHint', { month: f.monthYear(month) }),
      }
    : { icon: Wallet, title: t('noInvoices'), hint: t('noInvoicesHint') };
  return (
    <Loaded read={read} skeleton={[320]}>
      {rows =>
        rows.length > 0 ? (
          <Table
            label={label}
            rows={rows}
            keyOf={row => row.id}
            selectedKey={selectedId}
            openerOf={row => () => select(row.id)}
            more={nextPageOf(read)}
            columns={[
              {
                heading: word('child'),
                look: 'strong',
                render: row =>
                  row.accountDeleted && !row.parentPhone
                    ? t('formerMember')
                    : distinctChildName(row),
              },
              {
                heading: word('class'),
                spare: true,
                render: row => row.classTitle,
              },
              {
                heading: word('month'),
                width: 60,
                look: 'quiet',
                render: row => f.shortMonth(row.month),
              },
              {
                heading: word('amount'),
                width: 96,
                right: true,
                look: 'strong',
                render: row => f.won(row.balance || row.amount),
              },
              {
                heading: word('status'),
                share: 1.7,
                render: row => <StandingCell row={row} />,
              },
            ]}
          />
        ) : (
          <EmptyState {...nothing} />
        )
      }
    </Loaded>
  );
}

function ByClass({
  classes,
  month,
}: Pick<Output<typeof tuitionApi.paymentStatus>, 'classes'> & {
  month: string;
}) {
  const word = useReportWords();
  const f = useFormats();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <Table
      label={word('byClass')}
      rows={classes}
      keyOf={row => row.id}
      openerOf={row => () =>
        navigation.navigate('ClassLedger', {
          classId: row.id,
          title: classAndSlot(row, language),
          month,
          tab: 'all',
        })
      }
      columns={[
        {
          heading: word('class'),
          share: 2,
          look: 'strong',
          render: row => classAndSlot(row, language),
        },
        ...(['billed', 'collected', 'refunded', 'owed'] as const).map(
          figure => ({
            heading: word(figure),
            right: true,
            width: 104,
            spare: figure === 'billed' || figure === 'refunded',
            render: (row: (typeof classes)[number]) => f.won(row[figure]),
          }),
        ),
      ]}
    />
  );
}

export function TuitionPage(props: ScreenProps<'PaymentStatus'>) {
  const t = useText(ledgerText);
  const laptop = useText(laptopText);
  const deposits = useText(depositsText);
  const word = useReportWords();
  const f = useFormats();
  const { read, month, setMonth, q, field, atDesk, exporting, exportMonth } =
    usePaymentStatus(props);
  const [tab, setTab] = useState<'invoices' | 'classes'>('invoices');
  const [selectedId, select] = useState<string>();
  const classes = tab === 'classes' && !q ? read.data?.classes : undefined;
  const id = useAdminBranchId();
  const invoices = usePagedRead(
    tuitionApi.searchLedger,
    classes?.length ? null : { id, q, month },
  );
  // The table then says so for both, and its Retry repeats both.
  const nothingLoaded = !read.data && !invoices.data && invoices.error;
  return (
    <SplitScreen
      title={t('paymentStatus')}
      read={read}
      actions={
        <>
          <HeaderSlot>
            <Stepper unit="month" value={month} onChange={setMonth} />
          </HeaderSlot>
          {atDesk && (
            <IconButton
              icon={Download}
              label={t('exportCsv')}
              disabled={exporting || !read.data?.classes.length}
              onPress={exportMonth}
            />
          )}
          {atDesk && (
            <Button
              small
              main
              icon={Landmark}
              label={deposits('title')}
              onPress={() => props.navigation.navigate('MatchDeposits')}
            />
          )}
        </>
      }
      pane={
        selectedId ? (
          <InvoicePane
            key={selectedId}
            id={selectedId}
            onClose={() => select(undefined)}
          />
        ) : nothingLoaded ? null : (
          <Pane title={f.monthYear(month)}>
            <Loaded read={read} skeleton={[160]}>
              {status => (
                <>
                  <MonthTakings status={status} onMonth={setMonth} />
                  <RemindAll count={status.toRemind} />
                </>
              )}
            </Loaded>
          </Pane>
        )
      }
    >
      <Row align="flex-end">
        <Stack grow>
          <TextField icon={Search} label={t('search')} {...field} />
        </Stack>
        <Chips
          label={t('paymentStatus')}
          options={[
            { value: 'invoices', label: laptop('invoices') },
            { value: 'classes', label: word('byClass') },
          ]}
          value={q ? 'invoices' : tab}
          onChange={chosen => {
            setTab(chosen);
            if (chosen === 'classes') field.onChangeText('');
          }}
        />
      </Row>
      {classes?.length ? (
        <ByClass classes={classes} month={month} />
      ) : (
        <Invoices
          read={invoices}
          q={q}
          month={month}
          selectedId={selectedId}
          select={select}
        />
      )}
    </SplitScreen>
  );
}

const styles = StyleSheet.create({
  standing: { maxWidth: '100%', paddingVertical: 4 },
});
