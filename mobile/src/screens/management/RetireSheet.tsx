import {
  isCutShort,
  lastDayOf,
  type ManagedClass,
  managementApi,
  startMonths,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { Callout, Chips, ConfirmSheet, Text, useToast } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { timetableText } from '../../i18n/timetable';

interface Props {
  offer: ManagedClass;
  onClose(): void;
  onRetired?(): void;
}

export function RetireSheet({ offer, onClose, onRetired }: Props) {
  const { id, title, meetsUntil, paidMonths } = offer;
  const t = useText(timetableText);
  const f = useFormats();
  const toast = useToast();
  const months = startMonths(useToday()).filter(
    month => !meetsUntil || lastDayOf(month) <= meetsUntil,
  );
  const [lastMonth, setLastMonth] = useState(
    months.at(meetsUntil ? -1 : 0) ?? null,
  );
  const prepaid = paidMonths.filter(month => isCutShort(month, lastMonth));
  const retire = useWrite(managementApi.retireClass, {
    onSuccess() {
      toast(t('retired', { title }));
      onClose();
      onRetired?.();
    },
  });
  return (
    <ConfirmSheet
      title={t('retireTitle', { title })}
      message={t('retireMessage')}
      confirmLabel={t('confirmRetire')}
      action={retire}
      onConfirm={() => retire.run({ id, lastMonth })}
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
      {prepaid.length > 0 && (
        <Callout
          tone="warning"
          text={t('prepaid', { count: prepaid.length })}
        />
      )}
    </ConfirmSheet>
  );
}
