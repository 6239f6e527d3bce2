import {
  type AutopayQuote,
  type MonthCharged,
  monthlyPrice,
  monthsChargedSchema,
  problemText,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Card,
  Detail,
  Divider,
  ErrorCallout,
  Footer,
  HeroCard,
  Loaded,
  Screen,
  Section,
  Text,
  useToast,
} from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useLanguage, useText } from '../../i18n';
import { autopayText } from '../../i18n/autopay';
import { useTuitionWords } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { AutopayStarted, MonthsCharged } from './AutopayStarted';
import { Checking } from './Checking';
import { namesOf } from './names';
import { SiblingDiscountNote } from './SiblingDiscountNote';
import { useCheckout, useTakesCards } from './useCheckout';

function Schedule({ quote }: { quote: AutopayQuote }) {
  const t = useText(autopayText);
  const word = useTuitionWords();
  const f = useFormats();
  return (
    <>
      <Section title={t('chargedNow')}>
        <Card>
          {quote.months.map(({ month, amount }) => (
            <Detail
              key={month}
              label={f.monthYear(month)}
              value={f.won(amount)}
            />
          ))}
          {quote.months.length === 0 && (
            <Text color="muted">{t('nothingNow')}</Text>
          )}
          <Divider />
          <Detail total label={t('total')} value={f.won(quote.total)} />
        </Card>
      </Section>
      <Section title={t('afterThat')}>
        <Card>
          <Detail
            label={t('nextCharge')}
            value={f.fullDate(quote.nextChargeDate)}
          />
          <Detail label={word('amount')} value={f.won(monthlyPrice(quote))} />
          <SiblingDiscountNote {...quote} />
          {quote.endMonth && (
            <Detail
              label={t('lastMonth')}
              value={f.monthYear(quote.endMonth)}
            />
          )}
          <Divider />
          <Text variant="secondary">{t('terms')}</Text>
        </Card>
      </Section>
    </>
  );
}

export function StartAutopayScreen({
  navigation,
  route,
}: ScreenProps<'StartAutopay'>) {
  const t = useText(autopayText);
  const f = useFormats();
  const language = useLanguage();
  const toast = useToast();
  const onward = useOnward();
  const takesCards = useTakesCards();
  const id = route.params.enrollmentId;
  const read = useRead(tuitionApi.autopayQuote, { id });
  const { total = 0, monthlyFee = 0, bar: refusal } = read.data ?? {};

  const { reread } = useRuntime();
  /** Months that were paid before a later one was declined. */
  const [paidEarlier, setPaidEarlier] = useState<MonthCharged[]>([]);

  function leave() {
    // The Pay screen that may have led here has nothing left to offer.
    const fromPay = navigation.getState().routes.at(-2)?.name === 'Pay';
    navigation.pop(fromPay ? 2 : 1);
  }

  const start = useWrite(tuitionApi.startAutopay, {
    onSuccess({ subscription, paymentId, charged }) {
      toast(t('started', { date: f.date(subscription.nextChargeDate) }));
      if (charged.length > 1) return;
      onward(() => {
        leave();
        if (paymentId)
          navigation.navigate('Receipt', { paymentId, justPaid: true });
      });
    },
    onError({ details }) {
      const charged =
        monthsChargedSchema.safeParse(details).data?.charged ?? [];
      setPaidEarlier(before => [...before, ...charged]);
      return reread();
    },
  });
  const checkout = useCheckout(total, cardToken =>
    start.run({ id, cardToken, shown: { total, monthlyFee } }),
  );
  const failure = checkout.error ?? start.error;

  if (start.data && start.data.charged.length > 1)
    return <AutopayStarted {...start.data} onDone={leave} />;

  return (
    <Screen
      title={t('autopay')}
      read={read}
      footer={
        takesCards &&
        refusal === null && (
          <Footer>
            {paidEarlier.length > 0 && (
              <Callout
                tone="warning"
                text={t('partlyCharged', {
                  months: paidEarlier
                    .map(({ month }) => f.month(month))
                    .join(', '),
                  amount: f.won(totalOf(paidEarlier)),
                })}
              />
            )}
            {failure?.code === 'payment_checking' ? (
              <Callout tone="danger" text={t('notStarted')} />
            ) : (
              <ErrorCallout error={failure} />
            )}
            <Button
              main
              label={t('agreeAndStart')}
              busy={checkout.pending || start.pending}
              onPress={checkout.open}
            />
            {checkout.sheet}
          </Footer>
        )
      }
    >
      <Loaded read={read} skeleton={[110, 120, 140]}>
        {quote => (
          <>
            <HeroCard
              label={t('monthly')}
              title={t('perMonth', { amount: f.won(monthlyPrice(quote)) })}
              detail={namesOf(quote, quote.branchName)}
            />
            {paidEarlier.length > 0 && (
              <Section title={t('alreadyCharged')}>
                <MonthsCharged charged={paidEarlier} />
              </Section>
            )}
            {refusal === null && <Schedule quote={quote} />}
            {refusal === 'payment_checking' ? (
              <Checking enrollmentId={id} />
            ) : (
              refusal && (
                <Callout
                  tone={refusal === 'autopay_running' ? 'success' : 'warning'}
                  text={problemText(refusal, language)}
                />
              )
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
