import { type Subscription, tuitionApi } from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import { Card, ConfirmSheet, Detail, useToast } from '../../components';
import { useFormats, useText } from '../../i18n';
import { autopayText } from '../../i18n/autopay';

interface Props {
  plan: Subscription;
  onClose(): void;
}

/** Acknowledges a change to a plan, after which its card may have been charged at once. */
export function useChargeToast(done: 'cardChanged' | 'agreed') {
  const t = useText(autopayText);
  const toast = useToast();
  return ({ status }: Subscription) =>
    status === 'past_due'
      ? toast(t('chargeFailed'), 'failure')
      : toast(t(done));
}

export function FeeConsentSheet({ plan, onClose }: Props) {
  const t = useText(autopayText);
  const f = useFormats();
  const acknowledge = useChargeToast('agreed');
  const agree = useWrite(tuitionApi.agreeToFee, {
    onSuccess(agreed) {
      acknowledge(agreed);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      kind="primary"
      title={t('agreeTitle')}
      message={t('agreeMessage')}
      confirmLabel={t('agree')}
      action={agree}
      onConfirm={() => agree.run({ id: plan.id, monthlyFee: plan.monthlyFee })}
      onClose={onClose}
    >
      <Card tone="info">
        <Detail label={t('oldFee')} value={f.won(plan.agreedAmount)} />
        <Detail total label={t('newFee')} value={f.won(plan.monthlyFee)} />
        {plan.awaitingConsent > 0 ? (
          <Detail label={t('chargedNow')} value={f.won(plan.awaitingConsent)} />
        ) : (
          <Detail
            label={t('nextCharge')}
            value={f.fullDate(plan.nextChargeDate)}
          />
        )}
      </Card>
    </ConfirmSheet>
  );
}

export function CancelPlanSheet({ plan, onClose }: Props) {
  const t = useText(autopayText);
  const toast = useToast();
  const cancel = useWrite(tuitionApi.cancelAutopay, {
    onSuccess() {
      toast(t('cancelDone'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('cancelTitle')}
      message={t('cancelMessage', {
        child: plan.childName,
        title: plan.classTitle,
      })}
      confirmLabel={t('cancelAutopay')}
      action={cancel}
      onConfirm={() => cancel.run({ id: plan.id })}
      onClose={onClose}
    />
  );
}
