import { tuitionApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  ErrorCallout,
  HeroCard,
  Loaded,
  Screen,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';

export function PayScreen({ navigation, route }: ScreenProps<'Pay'>) {
  const t = useText(tuitionText);
  const f = useFormats();
  const { CardCheckout } = useRuntime().ports;
  const bill = useRead(tuitionApi.bill, { id: route.params.invoiceId });
  const [checkingOut, setCheckingOut] = useState(false);
  const pay = useWrite(tuitionApi.pay, {
    onSuccess: ({ payment }) =>
      navigation.replace('Receipt', { paymentId: payment.id, justPaid: true }),
  });
  return (
    <Screen title={t('pay')} read={bill}>
      <Loaded read={bill}>
        {({ id, amount, month, childName, classTitle }) => (
          <>
            <HeroCard
              label={f.monthYear(month)}
              title={f.won(amount)}
              detail={`${childName} · ${classTitle}`}
            />
            <ErrorCallout error={pay.error} />
            {CardCheckout && (
              <Button
                label={t('payOnce')}
                busy={pay.pending}
                onPress={() => setCheckingOut(true)}
              />
            )}
            {CardCheckout && checkingOut && (
              <CardCheckout
                amount={amount}
                onCancel={() => setCheckingOut(false)}
                onToken={cardToken => {
                  setCheckingOut(false);
                  pay.run({ id, cardToken });
                }}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
