import {
  chargedOnNewCard,
  monthlyPrice,
  nextCharge,
  skippedInvoices,
  type SubscriptionEntry,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Badge,
  Button,
  Callout,
  Card,
  Detail,
  Divider,
  ErrorCallout,
  IconBox,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { autopayText } from '../../i18n/autopay';
import { guardiansText } from '../../i18n/guardians';
import { useTuitionWords } from '../../i18n/tuition';
import { namesOf } from './names';
import { methodLooks } from './PaymentCard';
import { SiblingDiscountNote } from './SiblingDiscountNote';
import {
  CancelSubscriptionSheet,
  FeeConsentSheet,
  NextCharge,
  useChargeToast,
} from './SubscriptionSheets';
import { useCheckout, useTakesCards } from './useCheckout';

/** "On" is kept for a subscription that will pay everything that falls due. */
function standingOf(subscription: SubscriptionEntry) {
  const { status, paused } = subscription;
  if (status === 'cancelled') return ['cancelled', 'white'] as const;
  if (paused) return ['paused', 'yellow'] as const;
  if (status === 'past_due') return ['pastDue', 'red'] as const;
  return skippedInvoices(subscription).length > 0 ||
    nextCharge(subscription).none === 'consent'
    ? (['needsYou', 'yellow'] as const)
    : (['active', 'green'] as const);
}

function Skipped({ subscription }: { subscription: SubscriptionEntry }) {
  const t = useText(autopayText);
  const f = useFormats();
  const navigation = useNavigation();
  const skipped = skippedInvoices(subscription);
  const [oldest] = skipped;
  if (!oldest) return null;
  return (
    <>
      <Callout
        tone="warning"
        text={t('skipped', {
          months: skipped.map(({ month }) => f.month(month)).join(', '),
          amount: f.won(totalOf(skipped)),
          agreed: f.won(subscription.agreedAmount),
        })}
      />
      <Button
        kind="secondary"
        label={t('payMonth', { month: f.month(oldest.month) })}
        onPress={() => navigation.navigate('Pay', { invoiceId: oldest.id })}
      />
    </>
  );
}

export function SubscriptionCard({
  subscription,
}: {
  subscription: SubscriptionEntry;
}) {
  const t = useText(autopayText);
  const word = useTuitionWords();
  const f = useFormats();
  const navigation = useNavigation();
  const takesCards = useTakesCards();
  const guardians = useText(guardiansText);
  const { otherPayer } = subscription;
  const card = otherPayer
    ? guardians('othersCard', { name: otherPayer })
    : subscription.cardLabel;
  const [sheet, setSheet] = useState<'cancel' | 'consent'>();
  const change = useWrite(tuitionApi.changeCard, {
    onSuccess: useChargeToast('cardChanged'),
  });
  const shownAmount = chargedOnNewCard(subscription);
  const checkout = useCheckout(shownAmount, cardToken =>
    change.run({ id: subscription.id, cardToken, shownAmount }),
  );
  const [standing, fill] = standingOf(subscription);
  const running = standing !== 'cancelled';
  const newFee = f.won(subscription.monthlyFee);
  const close = () => setSheet(undefined);

  return (
    <Card>
      <Row gap={10}>
        <IconBox {...methodLooks.autopay} size={40} />
        <Stack grow gap={2}>
          <Text variant="title">{namesOf(subscription)}</Text>
          <Text variant="secondary">{subscription.branchName}</Text>
        </Stack>
        <Badge fill={fill} label={t(standing)} />
      </Row>
      <Divider />
      <Detail
        label={word('amount')}
        value={t('perMonth', {
          amount: f.won(
            Math.min(subscription.agreedAmount, monthlyPrice(subscription)),
          ),
        })}
      />
      {running && <SiblingDiscountNote {...subscription} />}
      {running && <NextCharge subscription={subscription} />}
      {running && subscription.endMonth !== null && (
        <Detail
          label={t('lastMonth')}
          value={f.monthYear(subscription.endMonth)}
        />
      )}
      {card !== null && <Detail label={word('card_once')} value={card} />}
      {standing === 'paused' && <Callout tone="info" text={t('pausedHint')} />}
      {standing === 'pastDue' && (
        <>
          <Callout
            tone="danger"
            text={t('pastDueHint', {
              amount: f.won(subscription.overdue),
              count: subscription.failureCount,
            })}
          />
          <Button
            label={t('payNow')}
            onPress={() => navigation.navigate('Payments')}
          />
        </>
      )}
      {running && subscription.monthlyFee > subscription.agreedAmount && (
        <>
          <Callout
            tone="warning"
            text={
              otherPayer
                ? guardians('othersConsent', {
                    amount: newFee,
                    name: otherPayer,
                  })
                : t('feeRose', { amount: newFee })
            }
          />
          {!otherPayer && (
            <Button
              label={t('reviewFee')}
              onPress={() => setSheet('consent')}
            />
          )}
        </>
      )}
      {running && <Skipped subscription={subscription} />}
      <ErrorCallout error={checkout.error ?? change.error} />
      {running && (
        <Row align="stretch">
          {takesCards && !otherPayer && (
            <Button
              small
              kind="secondary"
              flex={4}
              label={t('changeCard')}
              busy={checkout.pending || change.pending}
              onPress={checkout.open}
            />
          )}
          <Button
            small
            kind="secondary"
            flex={5}
            label={t('cancelAutopay')}
            onPress={() => setSheet('cancel')}
          />
        </Row>
      )}
      {checkout.sheet}
      {sheet === 'cancel' && (
        <CancelSubscriptionSheet subscription={subscription} onClose={close} />
      )}
      {sheet === 'consent' && (
        <FeeConsentSheet subscription={subscription} onClose={close} />
      )}
    </Card>
  );
}
