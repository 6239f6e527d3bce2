import {
  chargedOnConsent,
  nextCharge,
  type SubscriptionEntry,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import { useWrite } from '../../api/useWrite';
import {
  Callout,
  Card,
  ConfirmSheet,
  Detail,
  Text,
  useToast,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { autopayText } from '../../i18n/autopay';
import { namesOf } from './names';
import { SiblingDiscountNote } from './SiblingDiscountNote';

interface Props {
  subscription: SubscriptionEntry;
  onClose(): void;
}

/** Acknowledges a change to a subscription, after which its card may have been charged at once. */
export function useChargeToast(done: 'cardChanged' | 'agreed') {
  const t = useText(autopayText);
  const toast = useToast();
  return ({ status }: SubscriptionEntry) =>
    status === 'past_due'
      ? toast(t('chargeFailed'), 'failure')
      : toast(t(done));
}

export function NextCharge({
  subscription,
}: {
  subscription: SubscriptionEntry;
}) {
  const t = useText(autopayText);
  const f = useFormats();
  const next = nextCharge(subscription);
  return (
    <Detail
      label={t(subscription.status === 'past_due' ? 'nextTry' : 'nextCharge')}
      value={next.none ? t(`none_${next.none}`) : f.fullDate(next.date)}
    />
  );
}

export function FeeConsentSheet({ subscription, onClose }: Props) {
  const t = useText(autopayText);
  const f = useFormats();
  const shownAmount = chargedOnConsent(subscription);
  const toast = useToast();
  const acknowledge = useChargeToast('agreed');
  const agree = useWrite(tuitionApi.agreeToFee, {
    onSuccess(agreed, sent) {
      // With nothing to charge, a plan that is past due was so before.
      if (sent.shownAmount === 0) toast(t('agreed'));
      else acknowledge(agreed);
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
      onConfirm={() =>
        agree.run({
          id: subscription.id,
          monthlyFee: subscription.monthlyFee,
          shownAmount,
        })
      }
      onClose={onClose}
    >
      <Text bold>{namesOf(subscription)}</Text>
      <Card tone="info">
        <Detail label={t('oldFee')} value={f.won(subscription.agreedAmount)} />
        <Detail
          total
          label={t('newFee')}
          value={f.won(subscription.monthlyFee)}
        />
        <SiblingDiscountNote {...subscription} />
        {shownAmount > 0 ? (
          <Detail label={t('chargedNow')} value={f.won(shownAmount)} />
        ) : (
          <NextCharge
            subscription={{
              ...subscription,
              agreedAmount: subscription.monthlyFee,
            }}
          />
        )}
      </Card>
    </ConfirmSheet>
  );
}

export function CancelSubscriptionSheet({ subscription, onClose }: Props) {
  const t = useText(autopayText);
  const f = useFormats();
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
        child: subscription.childName,
        title: subscription.classTitle,
      })}
      confirmLabel={t('cancelAutopay')}
      action={cancel}
      onConfirm={() => cancel.run({ id: subscription.id })}
      onClose={onClose}
    >
      {subscription.owed.length > 0 && (
        <Callout
          tone="warning"
          text={t('staysOwed', { amount: f.won(totalOf(subscription.owed)) })}
        />
      )}
    </ConfirmSheet>
  );
}
