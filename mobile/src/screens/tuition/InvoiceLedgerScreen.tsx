import { isOwed, type Output, tuitionApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Diff from 'lucide-react-native/icons/diff';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo';
import { useState } from 'react';
import { type Read, useRead } from '../../api/useRead';
import {
  Button,
  Card,
  Detail,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Section,
} from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { correctionsText } from '../../i18n/corrections';
import { ledgerText } from '../../i18n/ledger';
import { pricesText } from '../../i18n/prices';
import { useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { DebtActions } from './DebtActions';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceRecords } from './InvoiceRecords';
import {
  AdjustSheet,
  ConvertSheet,
  type InvoiceSheetProps,
  RefundDueSheet,
  ReturnRefundSheet,
} from './InvoiceSheets';
import { useStanding } from './LedgerEntry';
import { namesOf } from './names';
import { PaymentCard } from './PaymentCard';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { RefundArithmetic } from './RefundArithmetic';
import { useDue } from './useDue';
import { WriteOffSheet } from './WriteOffSheets';

const SHEETS = {
  adjust: AdjustSheet,
  extra: RecordPaymentSheet,
  writeOff: WriteOffSheet,
  return: ReturnRefundSheet,
  convert: ConvertSheet,
  refundDue: RefundDueSheet,
};

interface Props extends Pick<InvoiceSheetProps, 'row'> {
  onOpen(sheet: keyof typeof SHEETS): void;
}

function RefundActions({ row, onOpen }: Props) {
  const t = useText(booksText);
  const word = useTuitionWords();
  return (
    <Card tone="warning">
      <Detail
        total
        label={word('refundOwed')}
        value={useFormats().won(row.refundOwed)}
      />
      <Button label={t('returned')} onPress={() => onOpen('return')} />
      <Row align="stretch">
        {!row.accountDeleted && (
          <Button
            small
            flex={1}
            kind="secondary"
            label={t('convert')}
            onPress={() => onOpen('convert')}
          />
        )}
        <Button
          small
          flex={1}
          kind="secondary"
          label={t('changeRefund')}
          onPress={() => onOpen('refundDue')}
        />
      </Row>
    </Card>
  );
}

function MoreActions({ row, onOpen }: Props) {
  const t = useText(booksText);
  const ledger = useText(ledgerText);
  const prices = useText(pricesText);
  const corrections = useText(correctionsText);
  const navigation = useNavigation();
  const { enrollmentId, familyId, claimOpen } = row;
  const owed = isOwed(row);
  const toBooks = (
    <MenuRow
      icon={PiggyBank}
      title={t('familyBooks')}
      onPress={() => navigation.navigate('FamilyBooks', { familyId })}
    />
  );
  if (row.paidAheadFor) return <Menu>{toBooks}</Menu>;
  return (
    <Menu>
      {row.status !== 'void' && (
        <MenuRow
          icon={Diff}
          title={t('adjust')}
          onPress={() => onOpen('adjust')}
        />
      )}
      {!row.accountDeleted && (
        <MenuRow
          icon={Repeat}
          title={prices('standing')}
          onPress={() => navigation.navigate('StandingLines', { enrollmentId })}
        />
      )}
      {toBooks}
      {!claimOpen && !owed && row.writtenOff === 0 && (
        <MenuRow
          icon={Landmark}
          title={ledger('recordSurplus')}
          onPress={() => onOpen('extra')}
        />
      )}
      {!owed && row.held > 0 && row.refundOwed === 0 && (
        <MenuRow
          icon={Undo}
          title={t('oweRefund')}
          onPress={() => onOpen('refundDue')}
        />
      )}
      {!claimOpen && owed && !row.seatHeldUntil && (
        <MenuRow
          icon={Ban}
          title={corrections('writeOff')}
          onPress={() => onOpen('writeOff')}
        />
      )}
    </Menu>
  );
}

export function InvoiceLedgerScreen({ route }: ScreenProps<'InvoiceLedger'>) {
  const t = useText(ledgerText);
  const read = useRead(tuitionApi.invoiceLedger, {
    id: route.params.invoiceId,
  });
  return (
    <Screen title={t('invoice')} read={read}>
      <InvoiceLedgerDetails read={read} />
    </Screen>
  );
}

export function InvoiceLedgerDetails({
  read,
}: {
  read: Read<Output<typeof tuitionApi.invoiceLedger>>;
}) {
  const t = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const standingOf = useStanding();
  const atDesk = useMay('money.record');

  const due = useDue(read.data ? [read.data] : []);
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];

  return (
    <Loaded read={read} skeleton={[110, 120, 110]}>
      {row => (
        <>
          {row.paidAheadFor ? (
            <HeroCard
              label={word('paidAhead')}
              title={f.won(row.credited)}
              detail={row.paidAheadFor}
            />
          ) : (
            <HeroCard
              label={f.monthYear(row.month)}
              title={f.won(row.balance || row.amount)}
              detail={[namesOf(row), due].filter(Boolean).join('\n')}
            />
          )}
          <InvoiceLines invoice={row} />
          <Card>
            {!row.paidAheadFor && (
              <Detail label={word('status')} value={standingOf(row)[0]} />
            )}
            {row.credited > 0 && (
              <Detail label={word('credited')} value={f.won(row.credited)} />
            )}
            <Detail
              label={word('parent')}
              value={row.accountDeleted ? t('formerMember') : row.parentName}
            />
            {row.parentPhone ? (
              <Detail label={word('phone')} value={row.parentPhone} />
            ) : null}
            <DebtActions row={row} />
          </Card>
          {atDesk && row.refundOwed > 0 && (
            <RefundActions row={row} onOpen={setSheet} />
          )}
          {row.refundLines && (
            <RefundArithmetic
              lines={row.refundLines}
              unpaid={
                isOwed(row) || row.lines.some(line => line.kind === 'leaving')
              }
            />
          )}
          {row.payments.length + row.undonePayments.length > 0 && (
            <Section title={t('received')}>
              {[...row.payments, ...row.undonePayments].map(payment => (
                <PaymentCard
                  key={payment.id}
                  payment={payment}
                  plain={!atDesk}
                />
              ))}
            </Section>
          )}
          <InvoiceRecords row={row} />
          {atDesk && <MoreActions row={row} onOpen={setSheet} />}
          {OpenSheet && (
            <OpenSheet row={row} onClose={() => setSheet(undefined)} />
          )}
        </>
      )}
    </Loaded>
  );
}
