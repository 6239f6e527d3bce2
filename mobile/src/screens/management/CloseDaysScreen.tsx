import {
  dayRange,
  daysBetween,
  lastClosableDay,
  managementApi,
  monthOf,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Callout,
  Card,
  Cell,
  FieldError,
  FormField,
  LiveText,
  MonthGrid,
  Stepper,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';
import { EditScreen } from './EditScreen';
import { useEditForm } from './useEditForm';
import { useRange } from './useRange';

export function CloseDaysScreen() {
  const t = useText(closuresText);
  const f = useFormats();
  const id = useAdminBranchId();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const closures = useRead(managementApi.closures, { id }).data?.items ?? [];
  const editor = useEditForm(
    managementApi.closeDays,
    { id, firstDay: '', lastDay: '', reason: '' },
    () => t('closed'),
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

  return (
    <EditScreen
      title={t('closeDays')}
      editor={editor}
      saveLabel={
        first
          ? t('closeCount', { count: daysBetween(first, last) + 1 })
          : t('closeDays')
      }
    >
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
      <Callout tone="info" text={t('effect')} />
    </EditScreen>
  );
}
