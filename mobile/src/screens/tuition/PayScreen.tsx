import { isOwed, tuitionApi } from '@hoopbell/domain';
import { useEffect, useRef } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  ErrorCallout,
  Footer,
  HeroCard,
  Loaded,
  Screen,
} from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { BillStanding } from './BillStanding';
import { namesOf } from './names';
import { useCheckout, useTakesCards } from './useCheckout';

export function PayScreen({ navigation, route }: ScreenProps<'Pay'>) {
  const t = useText(tuitionText);
  const f = useFormats();
  const onward = useOnward();
  const { invoiceId: id, listed } = route.params;
  const read = useRead(tuitionApi.bill, { id });
  const bill =
    read.data ?? (read.error?.code === 'offline' ? listed : undefined);

  const takesCards = useTakesCards();
  // The button stays busy until the bill has been read again, whatever the answer was.
  const pay = useWrite(tuitionApi.pay, {
    onSuccess: ({ payment }) =>
      onward(() =>
        navigation.replace('Receipt', {
          paymentId: payment.id,
          justPaid: true,
        }),
      ),
    onError: () => read.refetch(),
  });
  const checkout = useCheckout(bill?.amount ?? 0, cardToken =>
    pay.run({ id, cardToken }),
  );

  // A payment whose answer was lost ends on its receipt too, once it turns out to have been made.
  const inDoubt = useRef(false);
  useEffect(() => {
    inDoubt.current ||= Boolean(bill?.checking || pay.error?.inDoubt);
    if (
      inDoubt.current &&
      bill?.paymentId &&
      !pay.pending &&
      !pay.succeeded &&
      navigation.isFocused()
    )
      navigation.replace('Receipt', {
        paymentId: bill.paymentId,
        justPaid: true,
      });
  });

  const byCard =
    takesCards && bill && isOwed(bill) && !bill.checking && !bill.claimOpen;
  // By the time the buttons are back, "still checking" is no longer true.
  const failure = pay.error?.code === 'payment_checking' ? null : pay.error;
  return (
    <Screen
      title={t('pay')}
      read={read}
      footer={
        byCard && (
          <Footer>
            <ErrorCallout error={checkout.error ?? failure} />
            {read.data?.autopayOffered && !pay.pending && (
              <Button
                kind="secondary"
                label={t('setUpAutopay')}
                onPress={() =>
                  navigation.navigate('StartAutopay', {
                    enrollmentId: bill.enrollmentId,
                  })
                }
              />
            )}
            <Button
              main
              label={t('payOnce')}
              busy={checkout.pending || pay.pending}
              onPress={checkout.open}
            />
            {checkout.sheet}
          </Footer>
        )
      }
    >
      <Loaded read={{ ...read, data: bill }} skeleton={[110, 240]}>
        {shown => (
          <>
            <HeroCard
              label={t('tuitionFor', { month: f.monthYear(shown.month) })}
              title={f.won(shown.amount)}
              detail={namesOf(shown, shown.branchName)}
            />
            {read.data && (
              <BillStanding
                bill={read.data}
                quiet={pay.pending || Boolean(failure)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
