import {
  comesUnbilled,
  endMonths,
  enrollmentApi,
  type EnrollmentDetail,
  hasOpenReport,
  lastDayOf,
  leavingReasonField,
  sentences,
  totalOf,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Chips,
  ErrorCallout,
  Loaded,
  Segmented,
  Sheet,
  Text,
  TextField,
  useToast,
} from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { historyText } from '../../i18n/enrollmentHistory';
import { leavingText } from '../../i18n/leaving';
import { termText } from '../../i18n/term';
import { type TypedNote, useTypedNote } from '../term/useTypedNote';
import { namesOf } from '../tuition/names';
import { LeavingEarly } from './LeavingEarly';
import { LeavingMoney } from './LeavingMoney';
import { useLeavingEarly } from './useLeavingEarly';

interface Props {
  enrollmentId: string;
  onClose(): void;
}

/** Ends an enrollment after a chosen month, or at once; for its parent or its branch's administrator. */
export function EndEnrollmentSheet({ enrollmentId, onClose }: Props) {
  const t = useText(historyText);
  const toast = useToast();
  const enrollment = useRead(enrollmentApi.enrollment, { id: enrollmentId });
  const [when, setWhen] = useState<'later' | 'now'>('later');
  const reason = useTypedNote(leavingReasonField);
  const unpaid = enrollment.data?.status === 'pending';

  function onDone(text: string) {
    toast(text);
    onClose();
  }

  return (
    <Sheet title={t(unpaid ? 'cancelTitle' : 'endTitle')} onClose={onClose}>
      <Loaded read={enrollment} skeleton={[44, 88, 48]}>
        {entry => (
          <>
            <Text bold>{namesOf(entry)}</Text>
            {entry.status === 'active' && (
              <Segmented
                label={t('when')}
                options={[
                  { value: 'later', label: t('later') },
                  { value: 'now', label: t('now') },
                ]}
                value={when}
                onChange={setWhen}
              />
            )}
            {entry.status === 'active' && when === 'later' ? (
              <EndLater entry={entry} reason={reason} onDone={onDone} />
            ) : (
              // Stays in view, with its refusal, if the seat turns out to have been paid meanwhile.
              <CancelNow
                entry={entry}
                reason={reason}
                onDone={onDone}
                onTry={() => setWhen('now')}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

interface ChoiceProps {
  entry: EnrollmentDetail;
  reason: TypedNote;
  onDone(acknowledgement: string): void;
}

/** A family may say why. The desk, which ends it itself, is asked nothing. */
function ReasonField({ entry, reason }: Omit<ChoiceProps, 'onDone'>) {
  const t = useText(termText);
  return (
    !entry.byStaff && (
      <TextField label={t('endReason')} hint={t('endReasonHint')} {...reason} />
    )
  );
}

function EndLater({ entry, reason, onDone }: ChoiceProps) {
  const t = useText(historyText);
  const f = useFormats();
  const months = endMonths(entry, useToday());
  const [picked, setPicked] = useState<string>();
  const endMonth =
    months.find(month => month === (picked ?? entry.endMonth)) ?? months[0];
  const end = useWrite(enrollmentApi.setEndMonth, {
    onSuccess: () => onDone(t('endSaved')),
  });
  const keep = useWrite(enrollmentApi.setEndMonth, {
    onSuccess: ({ autopay }) => onDone(t(autopay ? 'keptWithAutopay' : 'kept')),
  });
  const asShown = { id: entry.id, shown: { endMonth: entry.endMonth } };
  if (!endMonth) return <Text color="muted">{t('noMonthsLeft')}</Text>;

  return (
    <>
      <Text variant="label">{t('lastMonth')}</Text>
      <Chips
        grid
        label={t('lastMonth')}
        options={months.map(value => ({ value, label: f.month(value) }))}
        value={endMonth}
        onChange={setPicked}
      />
      <Text color="muted">
        {sentences(
          t('endEffect', { date: f.fullDate(lastDayOf(endMonth)) }),
          endMonth !== months[0] &&
            t('billedUntilThen', { amount: f.won(entry.monthlyFee) }),
          entry.autopay && t('autopayUntilThen'),
        )}
      </Text>
      <LeavingMoney owed={entry.owed} credit={entry.creditLeft} />
      <ReasonField entry={entry} reason={reason} />
      <ErrorCallout error={end.error ?? keep.error} />
      <Button
        main
        label={t('endAfter', { month: f.month(endMonth) })}
        busy={end.pending}
        onPress={() => end.run({ ...asShown, endMonth, reason: reason.value })}
      />
      {entry.endMonth !== null && entry.endLimit === null && (
        <Button
          kind="secondary"
          label={t('keep')}
          busy={keep.pending}
          onPress={() => keep.run({ ...asShown, endMonth: null })}
        />
      )}
      {entry.endLimit !== null && (
        <Text variant="secondary">
          {t(
            entry.endLimit === entry.classLastMonth
              ? 'classEnds'
              : 'branchSetEnd',
            { month: f.month(entry.endLimit) },
          )}
        </Text>
      )}
    </>
  );
}

function CancelNow({
  entry,
  reason,
  onDone,
  onTry,
}: ChoiceProps & { onTry(): void }) {
  const t = useText(historyText);
  const refunds = useText(leavingText);
  const f = useFormats();
  const today = useToday();
  const { id, status } = entry;
  const early = useLeavingEarly(entry);
  const { leaving, month, refund } = early;
  const cancel = useWrite(enrollmentApi.cancel, {
    onSuccess: () => onDone(t('cancelSaved')),
  });
  const reported = hasOpenReport(entry);
  const shown = leaving && {
    status,
    owed: totalOf(leaving.owed),
    refundDue: totalOf(leaving.refundDue),
  };

  return (
    <>
      <Text color="muted">
        {sentences(
          t('cancelEffect'),
          entry.autopay && t('autopayStops'),
          status === 'pending' && t('attendedStaysOwed'),
        )}
      </Text>
      <LeavingEarly {...early} />
      {comesUnbilled(entry, today) && (
        <Callout
          tone="warning"
          text={refunds(entry.byStaff ? 'paidElsewhere' : 'paidElsewhereAsk', {
            month: f.month(entry.startMonth),
          })}
        />
      )}
      {leaving && <LeavingMoney {...leaving} credit={entry.creditLeft} />}
      {month && Boolean(shown?.refundDue) && (
        <Text variant="secondary">
          {refunds(`deadline_${month.underWay.rule}`)}
        </Text>
      )}
      {reported && (
        <Callout
          tone="warning"
          text={t(entry.byStaff ? 'reportStaysOpen' : 'reportBlocks')}
        />
      )}
      <ReasonField entry={entry} reason={reason} />
      <ErrorCallout error={cancel.error} />
      <Button
        main
        kind="danger"
        label={t('cancelTitle')}
        disabled={!leaving || (reported && !entry.byStaff)}
        busy={cancel.pending}
        onPress={() => {
          onTry();
          cancel.run({ id, shown, refund, reason: reason.value });
        }}
      />
    </>
  );
}
