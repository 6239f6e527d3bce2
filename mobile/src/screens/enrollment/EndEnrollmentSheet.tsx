import {
  endMonths,
  enrollmentApi,
  type EnrollmentEntry,
  lastDayOf,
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
  useToast,
} from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { historyText } from '../../i18n/enrollmentHistory';

interface Props {
  enrollmentId: string;
  onClose(): void;
}

/** Ends an enrollment after a chosen month, or at once; for its parent or its branch's administrator. */
export function EndEnrollmentSheet({ enrollmentId, onClose }: Props) {
  const t = useText(historyText);
  const enrollment = useRead(enrollmentApi.enrollment, { id: enrollmentId });
  const unpaid = enrollment.data?.status === 'pending';
  return (
    <Sheet title={t(unpaid ? 'cancelTitle' : 'endTitle')} onClose={onClose}>
      <Loaded read={enrollment} skeleton={[44, 88, 48]}>
        {entry => <Choices entry={entry} onDone={onClose} />}
      </Loaded>
    </Sheet>
  );
}

function Choices({
  entry,
  onDone,
}: {
  entry: EnrollmentEntry;
  onDone(): void;
}) {
  const t = useText(historyText);
  const f = useFormats();
  const toast = useToast();
  const months = endMonths(entry, useToday());
  const [when, setWhen] = useState<'later' | 'now'>('later');
  const [picked, setPicked] = useState(entry.endMonth);
  const endMonth = months.find(month => month === picked) ?? months[0];
  const { id } = entry;
  const active = entry.status === 'active';

  const acknowledge = (text: string) => ({
    onSuccess() {
      toast(text);
      onDone();
    },
  });
  const end = useWrite(enrollmentApi.setEndMonth, acknowledge(t('endSaved')));
  const keep = useWrite(enrollmentApi.setEndMonth, acknowledge(t('kept')));
  const cancel = useWrite(enrollmentApi.cancel, acknowledge(t('cancelSaved')));

  return (
    <>
      <Text bold>
        {entry.childName} · {entry.classTitle}
      </Text>
      {active && (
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
      {active && when === 'later' && endMonth ? (
        <>
          <Text variant="label">{t('lastMonth')}</Text>
          <Chips
            label={t('lastMonth')}
            options={months.map(value => ({ value, label: f.month(value) }))}
            value={endMonth}
            onChange={setPicked}
          />
          <Text color="muted">
            {t('endEffect', { date: f.fullDate(lastDayOf(endMonth)) })}
          </Text>
          <ErrorCallout error={end.error ?? keep.error} />
          <Button
            main
            label={t('endAfter', { month: f.month(endMonth) })}
            busy={end.pending}
            onPress={() => end.run({ id, endMonth })}
          />
          {entry.endMonth !== null && entry.latestEndMonth === null && (
            <Button
              kind="secondary"
              label={t('keep')}
              busy={keep.pending}
              onPress={() => keep.run({ id, endMonth: null })}
            />
          )}
        </>
      ) : (
        <>
          <Text color="muted">
            {t(active ? 'cancelEffect' : 'cancelUnpaidEffect')}
          </Text>
          {active && <Callout tone="warning" text={t('refundWarning')} />}
          <ErrorCallout error={cancel.error} />
          <Button
            main
            kind="danger"
            label={t('cancelTitle')}
            busy={cancel.pending}
            onPress={() => cancel.run({ id })}
          />
        </>
      )}
    </>
  );
}
