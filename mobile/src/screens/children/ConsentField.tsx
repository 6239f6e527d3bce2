import { type FieldValues, useController } from 'react-hook-form';
import {
  type Bound,
  Checkbox,
  FieldError,
  Stack,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';

export function ConsentField<V extends FieldValues>(bound: Bound<V>) {
  const t = useText(childrenText);
  const { field, fieldState } = useController(bound);
  return (
    <Stack gap={4}>
      <Checkbox
        label={t('consent')}
        checked={Boolean(field.value)}
        onChange={field.onChange}
      >
        <Text>{t('consent')}</Text>
      </Checkbox>
      <FieldError error={fieldState.error?.message} />
    </Stack>
  );
}
