import {
  balanceOf,
  groupsOf,
  type InvoiceEntry,
  isAwaited,
  type Payable,
  tuitionApi,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  EmptyState,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
  Sheet,
  Text,
} from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import type { ScreenProps } from '../../navigation/routes';
import { CardFooter, failureOf } from './CardFooter';
import { Checking } from './Checking';
import { BillCards } from './InvoiceCard';
import { BillLines } from './InvoiceLines';
import { WaysToPay } from './InvoiceStanding';
import { distinct, namesOf } from './names';
import { methodLooks } from './PaymentCard';
import { useTakesCards } from './useCheckout';
import { useDue } from './useDue';
import { useReceiptOnceKnown } from './useReceiptOnceKnown';

function AutopaySheet({
  offers,
  onClose,
}: {
  offers: Payable[];
  onClose(): void;
}) {
  const t = useText(tuitionText);
  const navigation = useNavigation();
  return (
    <Sheet title={t('setUpAutopay')} onClose={onClose}>
      <Text color="muted">{t('whichClass')}</Text>
      <Menu>
        {groupsOf(offers, each => each.enrollmentId).map(
          ([{ enrollmentId, ...names }]) => (
            <MenuRow
              key={enrollmentId}
              {...methodLooks.autopay}
              title={namesOf(names)}
              onPress={() => {
                onClose();
                navigation.navigate('StartAutopay', { enrollmentId });
              }}
            />
          ),
        )}
      </Menu>
    </Sheet>
  );
}

/** What one payment would be for: all that can be paid or, with nothing left to pay, what is being confirmed. */
function inHand<T extends InvoiceEntry>(invoices: T[] = []) {
  const open = invoices.filter(each => !isAwaited(each));
  return groupsOf(
    open.length > 0 ? open : invoices,
    each => (each.claimOpen && each.claimedAt) || '',
  )[0];
}

export function PayAllScreen({ navigation, route }: ScreenProps<'PayAll'>) {
  const t = useText(tuitionText);
  const f = useFormats();
  const onward = useOnward();
  const takesCards = useTakesCards();
  const { familyId: id, branchId, listed } = route.params;
  const read = useRead(tuitionApi.bill, { id, branchId });
  const all =
    read.data?.items ?? (read.error?.code === 'offline' ? listed : undefined);
  const invoices = inHand<InvoiceEntry>(all);
  const payables = inHand(read.data?.items);
  const due = useDue(invoices ?? []);
  const shown = { id, branchId, shownAmount: balanceOf(invoices ?? []) };
  const offers = payables?.filter(each => each.autopayOffered) ?? [];
  const [choosing, setChoosing] = useState(false);

  const claim = useWrite(tuitionApi.claimAll);
  const pay = useWrite(tuitionApi.payAll, {
    onSuccess: ({ payment }) =>
      onward(() =>
        navigation.replace('Receipt', {
          paymentId: payment.id,
          justPaid: true,
        }),
      ),
    onError: () => read.refetch(),
  });
  useReceiptOnceKnown(invoices?.[0], pay);

  const others = all?.filter(each => !invoices?.includes(each)) ?? [];
  return (
    <Screen
      title={t('pay')}
      read={read}
      footer={
        takesCards &&
        invoices &&
        !isAwaited(invoices[0]) && (
          <CardFooter
            amount={shown.shownAmount}
            pay={pay}
            onToken={cardToken => pay.run({ ...shown, cardToken })}
            onAutopay={offers.length > 0 ? () => setChoosing(true) : undefined}
          />
        )
      }
    >
      <Loaded read={{ ...read, data: all }} skeleton={[110, 130, 240]}>
        {() =>
          invoices ? (
            <>
              <HeroCard
                label={`${distinct(invoices.map(each => f.monthYear(each.month)))} · ${invoices[0].branchName}`}
                title={f.won(shown.shownAmount)}
                detail={due ?? t('invoices', { count: invoices.length })}
              />
              <BillLines invoices={invoices} />
              {payables &&
                (payables[0].checking ? (
                  <Checking enrollmentId={payables[0].enrollmentId} />
                ) : (
                  <WaysToPay
                    invoices={payables}
                    quiet={pay.pending || Boolean(failureOf(pay))}
                    claim={claim}
                    onSent={() => claim.run(shown)}
                  />
                ))}
              {others.length > 0 && (
                <Section title={t('awaited')}>
                  <BillCards invoices={others} />
                </Section>
              )}
            </>
          ) : (
            <EmptyState
              icon={Check}
              tone="success"
              title={t('allPaid')}
              hint={t('allPaidHint')}
            />
          )
        }
      </Loaded>
      {choosing && (
        <AutopaySheet offers={offers} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}
