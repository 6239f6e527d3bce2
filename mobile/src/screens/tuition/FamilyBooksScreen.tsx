import {
  balanceOf,
  type Input,
  isOwed,
  type LedgerRow,
  type Output,
  tuitionApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Footer,
  HeroCard,
  Loaded,
  Menu,
  Row,
  Screen,
  Section,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useSheetWrite } from '../../hooks/useSheetWrite';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { ledgerText } from '../../i18n/ledger';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { AmountSheet } from './AmountSheet';
import { ErasureWarning } from './ErasureWarning';
import { LedgerEntry } from './LedgerEntry';
import { PaymentCard } from './PaymentCard';
import { PaymentSheet } from './PaymentSheet';

interface SheetProps {
  whose: Input<typeof tuitionApi.familyBooks>;
  books: Output<typeof tuitionApi.familyBooks>;
  onClose(): void;
}

function FamilyPaymentSheet({ whose, books, onClose }: SheetProps) {
  const t = useText(booksText);
  const ledger = useText(ledgerText);
  const record = useSheetWrite(
    tuitionApi.recordFamilyPayment,
    ledger('recorded'),
    onClose,
  );
  const { open, name } = useShown(books, record.error);
  return (
    <PaymentSheet
      title={ledger('recordPayment')}
      message={t('familyPaymentMessage', { name })}
      confirmLabel={ledger('recordPayment')}
      invoices={() => open}
      action={record}
      onConfirm={payment =>
        record.run({ ...whose, ...payment, shownAmount: balanceOf(open) })
      }
      onClose={onClose}
    >
      <ErasureWarning of={{ ...books, parentPhone: books.phone }} />
    </PaymentSheet>
  );
}

function RefundCreditSheet({ whose, books, onClose }: SheetProps) {
  const t = useText(booksText);
  const ledger = useText(ledgerText);
  const f = useFormats();
  const refund = useSheetWrite(
    tuitionApi.refundCredit,
    ledger('refundDone'),
    onClose,
  );
  const { credit, name } = useShown(books, refund.error);
  return (
    <AmountSheet
      title={t('refundCredit')}
      message={t('refundCreditMessage', { name, amount: f.won(credit) })}
      hint={ledger('reasonHint')}
      confirmLabel={t('refundCredit')}
      initial={credit}
      consequence={amount =>
        amount < credit
          ? t('creditLeft', { amount: f.won(credit - amount) })
          : books.accountDeleted && ledger('erasesDebtor')
      }
      action={refund}
      onConfirm={values =>
        refund.run({ ...whose, ...values, shownAmount: credit })
      }
      onClose={onClose}
    />
  );
}

function Invoices({ title, rows }: { title: string; rows: LedgerRow[] }) {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Menu>
        {rows.map(row => (
          <LedgerEntry key={row.id} apart row={row} />
        ))}
      </Menu>
    </Section>
  );
}

export function FamilyBooksScreen({ route }: ScreenProps<'FamilyBooks'>) {
  const t = useText(booksText);
  const ledger = useText(ledgerText);
  const tuition = useText(tuitionText);
  const word = useTuitionWords();
  const f = useFormats();
  const whose = { id: useAdminBranchId(), familyId: route.params.familyId };
  const read = useRead(tuitionApi.familyBooks, whose);
  const [sheet, setSheet] = useState<'payment' | 'refund'>();
  const close = () => setSheet(undefined);

  return (
    <Screen
      title={t('familyBooks')}
      subtitle={
        read.data?.accountDeleted ? ledger('formerMember') : read.data?.name
      }
      read={read}
      footer={
        read.data && (
          <Footer>
            <Row gap={10} align="stretch">
              {read.data.credit > 0 && (
                <Button
                  flex={1}
                  kind="secondary"
                  label={t('refundCredit')}
                  onPress={() => setSheet('refund')}
                />
              )}
              <Button
                main
                flex={1}
                label={ledger('recordPayment')}
                onPress={() => setSheet('payment')}
              />
            </Row>
          </Footer>
        )
      }
    >
      <Loaded read={read} skeleton={[110, 160, 160]}>
        {books => {
          const owed = books.open.filter(isOwed);
          const creditUse = books.enrolled ? 'paysNext' : 'noSeatLeft';
          return (
            <>
              {owed.length > 0 ? (
                <HeroCard
                  label={t('owes')}
                  title={f.won(balanceOf(owed))}
                  detail={tuition('invoices', { count: owed.length })}
                />
              ) : (
                <HeroCard
                  label={word('credit')}
                  title={f.won(books.credit)}
                  detail={
                    books.accountDeleted && books.phone
                      ? `${books.name}\n${books.phone}`
                      : t(books.credit > 0 ? creditUse : 'nothingOwed')
                  }
                />
              )}
              <Invoices title={ledger('toSettle')} rows={books.open} />
              <Invoices title={t('earlierInvoices')} rows={books.settled} />
              {books.payments.length > 0 && (
                <Section title={ledger('received')}>
                  {books.payments.map(payment => (
                    <PaymentCard key={payment.id} payment={payment} />
                  ))}
                </Section>
              )}
              {sheet === 'payment' && (
                <FamilyPaymentSheet
                  whose={whose}
                  books={books}
                  onClose={close}
                />
              )}
              {sheet === 'refund' && (
                <RefundCreditSheet
                  whose={whose}
                  books={books}
                  onClose={close}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
