import { type AutopayQuote, problemText, tuitionApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useRuntime } from '../../api/runtime';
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
import { Checking } from './Checking';
import { namesOf } from './names';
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
          <Detail label={word('amount')} value={f.won(quote.monthlyFee)} />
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
  const { total = 0, monthlyFee = 0, bar } = read.data ?? {};

  const start = useWrite(tuitionApi.startAutopay, {
    onSuccess({ subscription, paymentId }) {
      toast(t('started', { date: f.date(subscription.nextChargeDate) }));
      onward(() => {
        // The Pay screen that may have led here has nothing left to offer.
        const fromPay = navigation.getState().routes.at(-2)?.name === 'Pay';
        navigation.pop(fromPay ? 2 : 1);
        if (paymentId)
          navigation.navigate('Receipt', { paymentId, justPaid: true });
      });
    },
    // Earlier months may have been paid before one was declined.
    onError: useRuntime().reread,
  });
  const checkout = useCheckout(total, cardToken =>
    start.run({ id, cardToken, shown: { total, monthlyFee } }),
  );
  const failure = checkout.error ?? start.error;

  return (
    <Screen
      title={t('autopay')}
      read={read}
      footer={
        takesCards &&
        bar === null && (
          <Footer>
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
              title={t('perMonth', { amount: f.won(monthlyFee) })}
              detail={namesOf(quote, quote.branchName)}
            />
            {bar === null && <Schedule quote={quote} />}
            {bar === 'payment_checking' ? (
              <Checking enrollmentId={id} />
            ) : (
              bar && (
                <Callout
                  tone={bar === 'autopay_running' ? 'success' : 'warning'}
                  text={problemText(bar, language)}
                />
              )
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
