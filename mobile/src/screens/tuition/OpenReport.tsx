import {
  isOwed,
  type Payable,
  sentences,
  totalOf,
  tuitionApi,
} from '@hoopbell/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { Button, Callout, ConfirmSheet } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { tuitionText } from '../../i18n/tuition';
import { namesOfAll } from './names';
import { useTakesCards } from './useCheckout';

type Invoices = [Payable, ...Payable[]];

/** What a report on these invoices holds off, in words. Where they differ, the warning wins. */
export function useReportHold(invoices: Payable[]) {
  const t = useText(tuitionText);
  const takesCards = useTakesCards();
  const seats = invoices.filter(each => each.seatHeldUntil);
  const onAutopay = invoices.filter(each => takesCards && each.autopay);
  const holds = (some: Payable[]) => some.every(each => !each.graceUntil);
  return sentences(
    seats.length > 0 && t(holds(seats) ? 'holdsSeat' : 'holdsNoSeat'),
    onAutopay.length > 0 &&
      t(holds(onAutopay) ? 'pausesAutopay' : 'pausesNoAutopay'),
  );
}

function WithdrawSheet({
  invoices,
  onClose,
}: {
  invoices: Invoices;
  onClose(): void;
}) {
  const t = useText(tuitionText);
  const f = useFormats();
  const now = useNow();
  const takesCards = useTakesCards();
  const withdraw = useWrite(tuitionApi.withdrawClaim, { onSuccess: onClose });
  const [{ id, reported, familyId, branchId }] = invoices;
  // The report is taken back as a whole, so what it holds on its other invoices matters too.
  const bill = useRead(
    tuitionApi.bill,
    reported.length > invoices.length ? { id: familyId, branchId } : null,
  ).data;
  const all =
    bill?.items.filter(each => reported.some(part => part.id === each.id)) ??
    invoices;
  const [seatHeldUntil = null] = all
    .flatMap(each => each.seatHeldUntil ?? [])
    .sort();

  return (
    <ConfirmSheet
      title={t('withdrawTitle')}
      message={sentences(
        t('withdrawMessage', {
          amount: f.won(totalOf(reported)),
          names: namesOfAll(reported, f),
        }),
        seatHeldUntil &&
          (new Date(seatHeldUntil) > now
            ? t('seatGoesAt', { time: f.moment(seatHeldUntil) })
            : t('seatGoesNow')),
        takesCards &&
          all.some(each => isOwed(each) && each.autopay) &&
          t('autopayResumes'),
      )}
      confirmLabel={t('withdraw')}
      action={withdraw}
      onConfirm={() => withdraw.run({ id })}
      onClose={onClose}
    />
  );
}

/** A reported transfer that the branch has yet to answer, and the way to take it back. */
export function OpenReport({ invoices }: { invoices: Invoices }) {
  const t = useText(tuitionText);
  const hold = useReportHold(invoices);
  const [withdrawing, setWithdrawing] = useState(false);

  return (
    <>
      <Callout
        tone="info"
        icon={Hourglass}
        text={sentences(
          t('claimedHint'),
          invoices.some(isOwed) ? hold : t('refundedIfFound'),
        )}
      />
      <Button
        small
        kind="secondary"
        label={t('notSent')}
        onPress={() => setWithdrawing(true)}
      />
      {withdrawing && (
        <WithdrawSheet
          invoices={invoices}
          onClose={() => setWithdrawing(false)}
        />
      )}
    </>
  );
}
