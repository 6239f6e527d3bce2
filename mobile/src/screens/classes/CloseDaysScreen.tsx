import {
  classesApi,
  dayRange,
  daysBetween,
  lastClosableDay,
  monthOf,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import {
  Callout,
  Card,
  Cell,
  ConfirmSheet,
  FieldError,
  FormField,
  LiveText,
  MonthGrid,
  Stepper,
} from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { CreditChoice } from './CreditChoice';
import { CANCELLATION_TOPICS, ImpactList, touches } from './ImpactList';
import { useRange } from '../../hooks/useRange';
import { useReviewedForm } from './useReviewedForm';

export function CloseDaysScreen() {
  const t = useText(closuresText);
  const f = useFormats();
  const id = useAdminBranchId();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const closures = useRead(classesApi.closures, { id }).data?.items ?? [];
  const { call } = useRuntime();
  const editor = useReviewedForm(
    classesApi.closeDays,
    { id, firstDay: '', lastDay: '', reason: '', credit: false },
    {
      acknowledgement: () => t('closed'),
      readImpact: ({ firstDay, lastDay, credit }) =>
        call(classesApi.closureImpact, { id, firstDay, lastDay, credit }),
      needsConfirming: ({ impact }) => touches(impact, CANCELLATION_TOPICS),
    },
  );
  const { first, last, error, cell } = useRange(
    editor.control,
    'firstDay',
    'lastDay',
  );
  const isClosable = (day: string) =>
    today <= day &&
    day <= lastClosableDay(today) &&
    !closures.some(
      ({ firstDay, lastDay }) => firstDay <= day && day <= lastDay,
    );
  const saveLabel = first
    ? t('closeCount', { count: daysBetween(first, last) + 1 })
    : t('closeDays');

  return (
    <EditScreen title={t('closeDays')} editor={editor} saveLabel={saveLabel}>
      <LiveText bold={Boolean(first)}>
        {first ? dayRange(first, last, f) : t('pickDays')}
      </LiveText>
      <Card flush>
        <Stepper
          bare
          unit="month"
          value={month}
          last={monthOf(lastClosableDay(today))}
          onChange={setMonth}
        />
        <MonthGrid month={month}>
          {day => (
            <Cell
              bare
              label={String(Number(day.slice(8)))}
              name={f.day(day)}
              disabled={!isClosable(day)}
              {...cell(day)}
            />
          )}
        </MonthGrid>
      </Card>
      <FieldError error={error && (first ? error : t('pickDays'))} />
      <FormField
        control={editor.control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
      />
      <CreditChoice
        credit={editor.form.watch('credit') === true}
        onChange={credit =>
          editor.form.setValue('credit', credit, { shouldDirty: true })
        }
      />
      <Callout tone="info" text={t('effect')} />
      {editor.review && (
        <ConfirmSheet
          title={t('closeTitle')}
          message={`${dayRange(first, last, f)} · ${editor.review.values.reason}`}
          confirmLabel={t('confirmClose')}
          onConfirm={editor.confirm}
          onClose={editor.dismiss}
        >
          <ImpactList
            impact={editor.review.impact}
            topics={CANCELLATION_TOPICS}
          />
        </ConfirmSheet>
      )}
    </EditScreen>
  );
}
