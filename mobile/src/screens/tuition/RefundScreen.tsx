import { tuitionApi } from '@hoopbell/domain';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  Callout,
  ErrorCallout,
  Footer,
  FormField,
  Screen,
  useToast,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useFormats, useText } from '../../i18n';
import { ledgerText } from '../../i18n/ledger';
import type { ScreenProps } from '../../navigation/routes';

export function RefundScreen({ route }: ScreenProps<'Refund'>) {
  const t = useText(ledgerText);
  const f = useFormats();
  const toast = useToast();
  const { paymentId, names, refundable } = route.params;
  const { form, control, submit, pending, error } = useWriteForm(
    tuitionApi.refund,
    { id: paymentId, amount: f.won(refundable), reason: '' },
    () => {
      toast(t('refundDone'));
      guard.leave();
    },
  );
  const guard = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title={t('recordRefund')}
      subtitle={names}
      footer={
        <Footer>
          <ErrorCallout error={error} />
          <Button
            main
            label={t('recordRefund')}
            busy={pending}
            onPress={submit}
          />
        </Footer>
      }
    >
      <Callout tone="warning" text={t('refundOutside')} />
      <FormField
        control={control}
        name="amount"
        label={t('refundAmount')}
        hint={t('refundAtMost', { amount: f.won(refundable) })}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
      />
      {guard.sheet}
    </Screen>
  );
}
