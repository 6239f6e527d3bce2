import {
  lastDayOf,
  type ManagedClass,
  classesApi,
  startMonths,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useQuote } from '../../api/useQuote';
import { useWrite } from '../../api/useWrite';
import { Chips, Text, useToast } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { timetableText } from '../../i18n/timetable';
import { ImpactSheet } from './ImpactSheet';

const TOPICS = [
  'leftWithoutClass',
  'refundsDue',
  'stillOwed',
  'invoicesChanged',
  'enrollmentsEnded',
  'movesCalledOff',
  'slotsLost',
  'makeupsWithdrawn',
] as const;

interface Props {
  academyClass: ManagedClass;
  onClose(): void;
  onRetired?(): void;
}

export function RetireSheet({ academyClass, onClose, onRetired }: Props) {
  const { id, title, meetsUntil } = academyClass;
  const t = useText(timetableText);
  const f = useFormats();
  const toast = useToast();
  const months = startMonths(useToday()).filter(
    month => !meetsUntil || lastDayOf(month) <= meetsUntil,
  );
  const [lastMonth, setLastMonth] = useState(
    months.at(meetsUntil ? -1 : 0) ?? null,
  );
  const impact = useQuote(classesApi.retireImpact, {
    id,
    lastMonth: lastMonth ?? undefined,
  });
  const retire = useWrite(classesApi.retireClass, {
    onSuccess() {
      toast(t('retired', { title }));
      onClose();
      onRetired?.();
    },
  });
  return (
    <ImpactSheet
      read={impact}
      topics={TOPICS}
      title={t('retireTitle', { title })}
      message={t('retireMessage')}
      confirmLabel={t('confirmRetire')}
      action={retire}
      onConfirm={shownImpact => retire.run({ id, lastMonth, shownImpact })}
      onClose={onClose}
    >
      <Text variant="label">{t('lastClass')}</Text>
      <Chips
        label={t('lastClass')}
        options={[null, ...months].map(value => ({
          value,
          label: value ? t('afterMonth', { month: f.month(value) }) : t('now'),
        }))}
        value={lastMonth}
        onChange={setLastMonth}
      />
    </ImpactSheet>
  );
}
