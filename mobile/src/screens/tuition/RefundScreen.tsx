import { tuitionApi } from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRead } from '../../api/useRead';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Callout,
  FormField,
  FormFooter,
  Screen,
  useToast,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import type { ScreenProps } from '../../navigation/routes';
import { ErasureWarning } from './ErasureWarning';

export function RefundScreen({ route }: ScreenProps<'Refund'>) {
  const t = useText(ledgerText);
  const f = useFormats();
  const toast = useToast();
  const { paymentId, names, refundable: listed, refundOwed } = route.params;
  const receipt = useRead(tuitionApi.receipt, { id: paymentId }).data;
  const invoice = useRead(
    tuitionApi.invoiceLedger,
    receipt ? { id: receipt.invoiceId } : null,
  ).data;
  const { form, control, submit, pending, error } = useWriteForm(
    tuitionApi.refund,
    {
      id: paymentId,
      amount: f.won(refundOwed || listed),
      reason: '',
      shownRefundable: listed,
    },
    () => {
      toast(t('refundDone'));
      guard.leave();
    },
  );
  const shown = useShown(receipt?.refundable ?? listed, error);
  useEffect(() => form.setValue('shownRefundable', shown), [form, shown]);
  const guard = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title={t('recordRefund')}
      subtitle={names}
      footer={
        <FormFooter
          error={error}
          label={t('recordRefund')}
          busy={pending}
          onPress={submit}
        />
      }
    >
      <Callout tone="warning" text={t('refundOutside')} />
      {invoice && <ErasureWarning of={invoice} />}
      <FormField
        control={control}
        name="amount"
        label={t('refundAmount')}
        hint={t('refundAtMost', { amount: f.won(shown) })}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
      />
      {receipt && receipt.creditLeft > 0 && (
        <Callout
          tone="info"
          text={t('creditFirst', { amount: f.won(receipt.creditLeft) })}
        />
      )}
      {receipt?.recordedBy && !refundOwed && (
        <Callout tone="info" text={t('refundOrUndo')} />
      )}
      {guard.sheet}
    </Screen>
  );
}
