import {
  isOwed,
  type Payable,
  reportHolds,
  tuitionApi,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useWrite } from '../../api/useWrite';
import { Button, Callout, Outcome } from '../../components';
import { useFormats, useText } from '../../i18n';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import { CallBranch } from './CallBranch';
import { Checking } from './Checking';
import { OpenReport } from './OpenReport';
import { Transfer, type TransferProps } from './Transfer';

interface Quiet {
  /** Leaves out the last decline, which the screen is showing already. */
  quiet: boolean;
}

/** What has gone wrong with paying these invoices and what is at stake, above the way to send a transfer. */
export function WaysToPay({ quiet, ...transfer }: TransferProps & Quiet) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  const f = useFormats();
  const { invoices } = transfer;
  const [{ claimOpen, branchPhone }] = invoices;
  const [declineReason] = invoices.flatMap(each => each.declineReason ?? []);
  const [rejectedAt] = invoices.flatMap(each => each.rejectedAt ?? []);
  const [seatHeldUntil] = invoices
    .flatMap(each => (!reportHolds(each) && each.seatHeldUntil) || [])
    .sort();

  return (
    <>
      {declineReason && !quiet && !claimOpen && (
        <Callout
          tone="danger"
          text={t('lastDeclined', { reason: word(declineReason) })}
        />
      )}
      {rejectedAt && !claimOpen && (
        <Callout
          tone="danger"
          text={t('notConfirmedHint', { time: f.moment(rejectedAt) })}
        />
      )}
      {rejectedAt && <CallBranch phone={branchPhone} />}
      {seatHeldUntil && (
        <Callout
          tone="warning"
          icon={Clock}
          text={t('seatHeld', { date: f.moment(seatHeldUntil) })}
        />
      )}
      <Transfer {...transfer} />
    </>
  );
}

/** Where an invoice stands: settled, being checked, or open to a transfer. */
export function InvoiceStanding({
  invoice,
  quiet,
}: { invoice: Payable } & Quiet) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  const navigation = useNavigation();
  const claim = useWrite(tuitionApi.claimTransfer);
  const { id, paymentId, status } = invoice;

  if (!isOwed(invoice))
    return (
      <>
        <Outcome
          icon={status === 'paid' ? Check : Ban}
          fill={status === 'paid' ? 'green' : 'white'}
          title={word(status)}
          hint={t('nothingToPay')}
        />
        {invoice.claimOpen && <OpenReport invoices={[invoice]} />}
        {paymentId && (
          <Button
            label={t('viewReceipt')}
            onPress={() => navigation.navigate('Receipt', { paymentId })}
          />
        )}
      </>
    );
  if (invoice.checking) return <Checking enrollmentId={invoice.enrollmentId} />;
  return (
    <WaysToPay
      invoices={[invoice]}
      quiet={quiet}
      claim={claim}
      onSent={() => claim.run({ id })}
    />
  );
}
