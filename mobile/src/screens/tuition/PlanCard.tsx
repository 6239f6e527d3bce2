import { type Subscription, tuitionApi } from '@hoopbell/domain';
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
import { useTuitionWords } from '../../i18n/tuition';
import { namesOf } from './names';
import { methodLooks } from './PaymentCard';
import { CancelPlanSheet, FeeConsentSheet, useChargeToast } from './PlanSheets';
import { useCheckout, useTakesCards } from './useCheckout';

export function PlanCard({ plan }: { plan: Subscription }) {
  const t = useText(autopayText);
  const word = useTuitionWords();
  const f = useFormats();
  const navigation = useNavigation();
  const takesCards = useTakesCards();
  const [sheet, setSheet] = useState<'cancel' | 'consent'>();
  const change = useWrite(tuitionApi.changeCard, {
    onSuccess: useChargeToast('cardChanged'),
  });
  const checkout = useCheckout(plan.overdue, cardToken =>
    change.run({ id: plan.id, cardToken }),
  );
  const pastDue = plan.status === 'past_due';
  const close = () => setSheet(undefined);

  return (
    <Card>
      <Row gap={10}>
        <IconBox {...methodLooks.autopay} size={40} />
        <Stack grow gap={2}>
          <Text variant="title">{namesOf(plan)}</Text>
          <Text variant="secondary">{plan.branchName}</Text>
        </Stack>
        <Badge
          fill={pastDue ? 'red' : 'green'}
          label={t(pastDue ? 'pastDue' : 'active')}
        />
      </Row>
      <Divider />
      <Detail
        label={word('amount')}
        value={t('perMonth', {
          amount: f.won(Math.min(plan.agreedAmount, plan.monthlyFee)),
        })}
      />
      <Detail
        label={t(pastDue ? 'nextTry' : 'nextCharge')}
        value={f.fullDate(plan.nextChargeDate)}
      />
      {plan.cardLabel !== null && (
        <Detail label={word('card_once')} value={plan.cardLabel} />
      )}
      {pastDue && (
        <>
          <Callout
            tone="danger"
            text={t('pastDueHint', {
              amount: f.won(plan.overdue),
              count: plan.failureCount,
            })}
          />
          <Button
            label={t('payNow')}
            onPress={() => navigation.navigate('Payments')}
          />
        </>
      )}
      {plan.monthlyFee > plan.agreedAmount && (
        <>
          <Callout
            tone="warning"
            text={t('feeRose', { amount: f.won(plan.monthlyFee) })}
          />
          <Button label={t('reviewFee')} onPress={() => setSheet('consent')} />
        </>
      )}
      <ErrorCallout error={checkout.error ?? change.error} />
      <Row align="stretch">
        {takesCards && (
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
      {checkout.sheet}
      {sheet === 'cancel' && <CancelPlanSheet plan={plan} onClose={close} />}
      {sheet === 'consent' && <FeeConsentSheet plan={plan} onClose={close} />}
    </Card>
  );
}
