import {
  extrasOf,
  type Output,
  sentences,
  tuitionApi,
  wonOrNothing,
} from '@hoopbell/domain';
import { useState } from 'react';
import { Chips, ConfirmSheet, Text } from '../../components';
import { useSheetWrite } from '../../hooks/useSheetWrite';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { commonText } from '../../i18n/common';
import { correctionsText } from '../../i18n/corrections';
import { ledgerText } from '../../i18n/ledger';
import { AmountSheet } from './AmountSheet';
import { ErasureWarning } from './ErasureWarning';
import { namesOfAll } from './names';
import { ReasonSheet } from './ReasonSheet';
import { useTakesCards } from './useCheckout';

export interface InvoiceSheetProps {
  row: Output<typeof tuitionApi.invoiceLedger>;
  onClose(): void;
}

const ADJUSTMENTS = {
  lowerFee: { kind: 'adjustment', sign: -1 },
  raiseFee: { kind: 'adjustment', sign: 1 },
  addExtra: { kind: 'extra', sign: 1 },
  lowerExtra: { kind: 'extra', sign: -1 },
} as const;
type Adjustment = keyof typeof ADJUSTMENTS;

export function AdjustSheet({ row: current, onClose }: InvoiceSheetProps) {
  const t = useText(booksText);
  const f = useFormats();
  const takesCards = useTakesCards();
  const adjust = useSheetWrite(tuitionApi.adjust, t('adjusted'), onClose);
  const row = useShown(current, adjust.error);
  const [chosen, setChosen] = useState<Adjustment>('lowerFee');
  const { kind, sign } = ADJUSTMENTS[chosen];
  const offered: Adjustment[] = ['lowerFee', 'raiseFee', 'addExtra'];
  if (extrasOf(row.lines) > 0) offered.push('lowerExtra');
  const won = (amount: number) => ({ amount: f.won(amount) });

  function consequence(by: number) {
    const fromCredit = Math.min(row.credit, Math.max(by, 0));
    const [amount, balance] = [row.amount + by, row.balance + by - fromCredit];
    const credit = Math.min(-balance, row.amount - row.balance - row.refunded);
    const { agreedAmount } = row;
    return (
      amount >= 0 &&
      sentences(
        t('becomes', won(amount)),
        fromCredit > 0 && t('creditPays', won(fromCredit)),
        balance > 0 && balance !== amount && t('leavesOwed', won(balance)),
        credit > 0 && t('becomesCredit', won(credit)),
        takesCards &&
          balance > 0 &&
          agreedAmount !== null &&
          amount > agreedAmount &&
          t('notOnAutopay', won(agreedAmount)),
      )
    );
  }

  return (
    <AmountSheet
      choice={
        <>
          <Chips
            label={t('whatChanges')}
            options={offered.map(value => ({ value, label: t(value) }))}
            value={chosen}
            onChange={setChosen}
          />
          <Text variant="secondary">{t(`about_${kind}`)}</Text>
        </>
      }
      title={t('adjust')}
      message={t('adjustMessage', {
        ...won(row.amount),
        names: namesOfAll([row], f),
      })}
      hint={t('lineHint')}
      confirmLabel={t('adjust')}
      consequence={amount => consequence(sign * amount)}
      action={adjust}
      onConfirm={({ amount, reason }) =>
        adjust.run({
          id: row.id,
          kind,
          amount: sign * amount,
          reason,
          shownAmount: row.amount,
          shownOwed: row.balance,
        })
      }
      onClose={onClose}
    >
      {sign < 0 && <ErasureWarning of={row} />}
    </AmountSheet>
  );
}

export function ReturnRefundSheet({
  row: current,
  onClose,
}: InvoiceSheetProps) {
  const t = useText(booksText);
  const ledger = useText(ledgerText);
  const f = useFormats();
  const record = useSheetWrite(
    tuitionApi.returnRefund,
    ledger('refundDone'),
    onClose,
  );
  const row = useShown(current, record.error);
  return (
    <ReasonSheet
      kind="primary"
      title={t('returned')}
      message={t('returnMessage', {
        amount: f.won(row.refundOwed),
        names: namesOfAll([row], f),
      })}
      hint={ledger('reasonHint')}
      usual={t('usualRefundReason')}
      confirmLabel={t('returned')}
      action={record}
      onConfirm={reason =>
        record.run({ id: row.id, reason, shownAmount: row.refundOwed })
      }
      onClose={onClose}
    >
      <ErasureWarning of={row} />
    </ReasonSheet>
  );
}

export function ConvertSheet({ row: current, onClose }: InvoiceSheetProps) {
  const t = useText(booksText);
  const f = useFormats();
  const convert = useSheetWrite(
    tuitionApi.convertRefund,
    t('converted'),
    onClose,
  );
  const row = useShown(current, convert.error);
  return (
    <ConfirmSheet
      kind="primary"
      title={t('convert')}
      message={t('convertMessage', {
        amount: f.won(row.refundOwed),
        names: namesOfAll([row], f),
      })}
      confirmLabel={t('convert')}
      action={convert}
      onConfirm={() => convert.run({ id: row.id, shownAmount: row.refundOwed })}
      onClose={onClose}
    />
  );
}

export function RefundDueSheet({ row: current, onClose }: InvoiceSheetProps) {
  const t = useText(booksText);
  const common = useText(commonText);
  const corrections = useText(correctionsText);
  const f = useFormats();
  const change = useSheetWrite(
    tuitionApi.setRefundDue,
    t('refundChanged'),
    onClose,
  );
  const row = useShown(current, change.error);
  return (
    <AmountSheet
      title={t(row.refundOwed > 0 ? 'changeRefund' : 'oweRefund')}
      message={t('changeRefundMessage', {
        amount: f.won(row.held),
        names: namesOfAll([row], f),
      })}
      hint={corrections('staffOnly')}
      confirmLabel={common('save')}
      rule={wonOrNothing}
      initial={row.refundOwed}
      consequence={amount =>
        amount <= row.held &&
        t('branchKeeps', { amount: f.won(row.held - amount) })
      }
      action={change}
      onConfirm={due =>
        change.run({ id: row.id, ...due, shownAmount: row.refundOwed })
      }
      onClose={onClose}
    >
      <ErasureWarning of={row} />
    </AmountSheet>
  );
}
