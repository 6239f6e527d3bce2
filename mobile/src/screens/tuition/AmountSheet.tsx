import { zodResolver } from '@hookform/resolvers/zod';
import { deskReason, issueCodes, someWon } from '@hoopbell/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Callout, FormField, Segmented } from '../../components';
import { FormSheet, type SheetOptions } from '../../components/FormSheet';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { ledgerText } from '../../i18n/ledger';
import { useTuitionWords } from '../../i18n/tuition';

interface Props extends SheetOptions {
  /** Says who will read the reason. */
  hint: string;
  /** Offers a discount or an extra. A discount's amount is negative. */
  signed?: boolean;
  /** What is to be chosen before the amount. */
  choice?: ReactNode;
  children?: ReactNode;
  rule?: typeof someWon;
  initial?: number;
  /** What the amount typed so far would do. */
  consequence(amount: number): string | false;
  onConfirm(values: { amount: number; reason: string }): void;
}

/** Asks for an amount and its reason, and says what it will do as it is typed. */
export function AmountSheet({
  hint,
  signed,
  choice,
  rule = someWon,
  initial,
  consequence,
  onConfirm,
  action,
  children,
  ...sheet
}: Props) {
  const t = useText(booksText);
  const ledger = useText(ledgerText);
  const word = useTuitionWords();
  const f = useFormats();
  const [direction, setDirection] = useState<'lower' | 'raise'>('lower');
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { amount: initial ? f.won(initial) : '', reason: '' } as {
      amount: string | number;
      reason: string;
    },
    resolver: zodResolver(deskReason.extend({ amount: rule }), issueCodes, {
      raw: true,
    }),
  });
  const sign = signed && direction === 'lower' ? -1 : 1;
  const typed = rule.safeParse(useWatch({ control, name: 'amount' })).data;
  const told = typed !== undefined && consequence(sign * typed);
  const refusal = action?.error?.fields.amount;
  const submit = handleSubmit(({ amount, reason }) =>
    onConfirm({ amount: sign * rule.parse(amount), reason }),
  );

  return (
    <FormSheet
      kind="primary"
      {...sheet}
      action={action && refusal ? { ...action, error: null } : action}
      unsaved={formState.isDirty}
      onConfirm={() => submit()}
    >
      {choice}
      {signed && (
        <Segmented
          label={t('direction')}
          options={[
            { value: 'lower', label: t('lower'), icon: Minus },
            { value: 'raise', label: t('raise'), icon: Plus },
          ]}
          value={direction}
          onChange={setDirection}
        />
      )}
      <FormField
        control={control}
        name="amount"
        label={word('amount')}
        inputMode="numeric"
        selectTextOnFocus
        {...(refusal && { error: refusal })}
      />
      <FormField
        control={control}
        name="reason"
        label={ledger('reason')}
        hint={hint}
      />
      {told ? <Callout tone="info" text={told} /> : null}
      {children}
    </FormSheet>
  );
}
