import { type FieldValues, useController } from 'react-hook-form';
import { type Bound, Chips, FormField, Stack } from '../../components';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { space } from '../../theme';

const MOST_OFFERED = 6;

/** A person's name: one tap for a known one, or typed. */
export function NameField<V extends FieldValues>({
  known,
  ...input
}: Bound<V> & { label: string; known: string[] }) {
  const t = useText(runsText);
  const { field } = useController(input);
  const options = [...new Set(known)]
    .slice(0, MOST_OFFERED)
    .map(value => ({ value, label: value }));
  return (
    <Stack gap={space.chip}>
      <FormField {...input} />
      {options.some(({ value }) => value !== field.value) && (
        <Chips<string>
          label={t('suggestions', { label: input.label })}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Stack>
  );
}
