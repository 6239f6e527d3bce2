import {
  balanceOf,
  issueCodes,
  type LedgerRow,
  type ManualMethod,
  manualMethod,
  roomFor,
  someWon,
  spread,
  totalOf,
} from '@hoopbell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Button, Callout, Chips, Stack, TextField } from '../../components';
import { DatePicker } from '../../components/DatePicker';
import { FormSheet, type SheetOptions } from '../../components/FormSheet';
import { useDayName } from '../../hooks/useDayName';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { useTuitionWords } from '../../i18n/tuition';
import { AmountRow } from './InvoiceLines';
import { namesOfAll } from './names';

type Payee = Pick<
  LedgerRow,
  'id' | 'childName' | 'classTitle' | 'month' | 'balance' | 'reported'
>;

interface Props extends SheetOptions {
  /** The invoices that the money goes to, in order. */
  invoices(method: ManualMethod): Payee[];
  /** They are cancelled, so the money has to go back. */
  refunded?: boolean;
  onConfirm(payment: {
    amount: number;
    method: ManualMethod;
    paidOn?: string;
  }): void;
}

function Consequence({
  amount,
  invoices,
  method,
  refunded,
}: {
  amount: number;
  invoices: Payee[];
  method: ManualMethod;
  refunded?: boolean;
}) {
  const t = useText(booksText);
  const f = useFormats();
  const { parts } = spread(amount, invoices, roomFor(method));
  const over = amount - balanceOf(invoices);
  const difference = { amount: f.won(Math.abs(over)) };
  return (
    <>
      {invoices.length > 1 && (
        <Stack gap={4}>
          {parts.map(({ item, amount: part }) => (
            <AmountRow
              key={item.id}
              label={namesOfAll([item], f)}
              amount={item.balance ? Math.min(part, item.balance) : part}
            />
          ))}
        </Stack>
      )}
      {over === 0 && <Callout tone="success" text={t('paysInFull')} />}
      {over < 0 && (
        <Callout tone="warning" text={t('leavesOwed', difference)} />
      )}
      {over > 0 && (
        <Callout
          tone="info"
          text={t(refunded ? 'becomesRefund' : 'becomesCredit', difference)}
        />
      )}
    </>
  );
}

/** Asks how much came, how and when, and says what that will do. */
export function PaymentSheet({
  invoices,
  refunded,
  onConfirm,
  children,
  ...sheet
}: Props) {
  const t = useText(booksText);
  const word = useTuitionWords();
  const f = useFormats();
  const today = useToday();
  const dayName = useDayName();
  const [method, setMethod] = useState<ManualMethod>('bank_transfer');
  const [paidOn, setPaidOn] = useState<string>();
  const [picking, setPicking] = useState(false);
  const [typed, setTyped] = useState<string>();
  const [tried, setTried] = useState(false);

  // A reported transfer is expected for the sum that was reported, even if the balance has changed since.
  const expected = ({ id, balance, reported }: Payee) =>
    (method === 'bank_transfer' && reported.find(each => each.id === id)) || {
      amount: balance,
    };
  const usual = totalOf(invoices(method).map(expected));
  const text = typed ?? (usual ? f.won(usual) : '');
  const { data: amount, error } = someWon.safeParse(text, issueCodes);

  return (
    <FormSheet
      kind="primary"
      {...sheet}
      unsaved={typed !== undefined}
      instead={
        picking && (
          <DatePicker
            unit="day"
            value={paidOn ?? today}
            last={today}
            onPick={setPaidOn}
            onClose={() => setPicking(false)}
          />
        )
      }
      onConfirm={() =>
        amount ? onConfirm({ amount, method, paidOn }) : setTried(true)
      }
    >
      <TextField
        label={t('amountReceived')}
        value={text}
        onChangeText={setTyped}
        error={tried ? error?.issues[0]?.message : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Chips
        label={word('method')}
        options={manualMethod.options.map(value => ({
          value,
          label: word(value),
        }))}
        value={method}
        onChange={setMethod}
      />
      <Button
        small
        kind="secondary"
        icon={CalendarDays}
        label={`${t('paidOn')}: ${dayName(paidOn ?? today)}`}
        onPress={() => setPicking(true)}
      />
      {amount !== undefined && (
        <Consequence
          amount={amount}
          invoices={invoices(method)}
          method={method}
          refunded={refunded}
        />
      )}
      {children}
    </FormSheet>
  );
}
