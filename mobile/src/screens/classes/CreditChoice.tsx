import { Segmented, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { closuresText } from '../../i18n/closures';

const CHOICES = ['noCredit', 'credit'] as const;

/** Whether families are credited the lessons that are being cancelled. */
export function CreditChoice({
  credit,
  onChange,
}: {
  credit: boolean;
  onChange(credit: boolean): void;
}) {
  const t = useText(closuresText);
  const chosen = credit ? 'credit' : 'noCredit';
  return (
    <Stack gap={6}>
      <Text variant="label" aria-hidden>
        {t('tuition')}
      </Text>
      <Segmented
        label={t('tuition')}
        options={CHOICES.map(value => ({ value, label: t(value) }))}
        value={chosen}
        onChange={value => onChange(value === 'credit')}
      />
      <Text variant="secondary">{t(`${chosen}Hint`)}</Text>
    </Stack>
  );
}
