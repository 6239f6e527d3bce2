import { useState } from 'react';
import { ChoiceCard, Sheet, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { enrollmentText } from '../../i18n/enrollment';
import { Dropdown } from './Dropdown';

interface Props {
  months: string[];
  value: string;
  onChange(month: string): void;
}

export function StartMonthPicker({ months, value, onChange }: Props) {
  const t = useText(enrollmentText);
  const f = useFormats();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Dropdown
        label={t('startMonth')}
        value={t('from', { month: f.month(value) })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('startMonth')} onClose={() => setOpen(false)}>
          <Text color="muted">{t('startMonthHint')}</Text>
          <Stack role="radiogroup" aria-label={t('startMonth')}>
            {months.map(month => (
              <ChoiceCard
                key={month}
                title={f.monthYear(month)}
                selected={month === value}
                onPress={() => {
                  onChange(month);
                  setOpen(false);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
