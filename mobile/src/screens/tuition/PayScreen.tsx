import { isAwaited, isOwed, tuitionApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { HeroCard, Loaded, Screen } from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { CardFooter, failureOf } from './CardFooter';
import { InvoiceLines } from './InvoiceLines';
import { InvoiceStanding } from './InvoiceStanding';
import { namesOf } from './names';
import { PayAllButton } from './PayAllButton';
import { useTakesCards } from './useCheckout';
import { useDue } from './useDue';
import { useReceiptOnceKnown } from './useReceiptOnceKnown';

export function PayScreen({ navigation, route }: ScreenProps<'Pay'>) {
  const t = useText(tuitionText);
  const f = useFormats();
  const onward = useOnward();
  const { invoiceId: id, listed } = route.params;
  const read = useRead(tuitionApi.invoice, { id });
  const invoice =
    read.data ?? (read.error?.code === 'offline' ? listed : undefined);

  const takesCards = useTakesCards();
  // The button stays busy until the invoice has been read again, whatever the answer was.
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
  const due = useDue(invoice ? [invoice] : []);

  useReceiptOnceKnown(invoice, pay);

  const byCard =
    takesCards && invoice && isOwed(invoice) && !isAwaited(invoice);
  return (
    <Screen
      title={t('pay')}
      read={read}
      footer={
        byCard && (
          <CardFooter
            amount={invoice.balance}
            pay={pay}
            onToken={cardToken =>
              pay.run({ id, cardToken, shownAmount: invoice.balance })
            }
            onAutopay={
              read.data?.autopayOffered
                ? () =>
                    navigation.navigate('StartAutopay', {
                      enrollmentId: invoice.enrollmentId,
                    })
                : undefined
            }
          />
        )
      }
    >
      <Loaded read={{ ...read, data: invoice }} skeleton={[110, 240]}>
        {shown => (
          <>
            <HeroCard
              label={t('tuitionFor', { month: f.monthYear(shown.month) })}
              title={f.won(shown.balance || shown.amount)}
              detail={[namesOf(shown, shown.branchName), due]
                .filter(Boolean)
                .join('\n')}
            />
            <InvoiceLines invoice={shown} />
            <PayAllButton invoice={shown} />
            {read.data && (
              <InvoiceStanding
                invoice={read.data}
                quiet={pay.pending || Boolean(failureOf(pay))}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
