import { isOwed, type Payable } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { Button, Callout, Outcome } from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import { Checking } from './Checking';
import { Transfer } from './Transfer';

interface Props {
  bill: Payable;
  /** Leaves out the last decline, which the screen is showing already. */
  quiet: boolean;
}

/** Where a bill stands: settled, being checked, or open to a transfer. */
export function BillStanding({ bill, quiet }: Props) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  const f = useFormats();
  const navigation = useNavigation();
  const { paymentId, status } = bill;

  if (!isOwed(bill))
    return (
      <>
        <Outcome
          icon={status === 'paid' ? Check : Ban}
          fill={status === 'paid' ? 'green' : 'white'}
          title={word(status)}
          hint={t('nothingToPay')}
        />
        {paymentId && (
          <Button
            label={t('viewReceipt')}
            onPress={() => navigation.navigate('Receipt', { paymentId })}
          />
        )}
      </>
    );
  if (bill.checking) return <Checking enrollmentId={bill.enrollmentId} />;
  return (
    <>
      {bill.declineReason && !quiet && !bill.claimOpen && (
        <Callout
          tone="danger"
          text={t('lastDeclined', { reason: word(bill.declineReason) })}
        />
      )}
      {bill.seatHeldUntil && !bill.claimOpen && (
        <Callout
          tone="warning"
          icon={Clock}
          text={t('seatHeld', { date: f.moment(bill.seatHeldUntil) })}
        />
      )}
      <Transfer bill={bill} />
    </>
  );
}
