import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { type Bound, FormField } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';

export function IdentifierField<V extends FieldValues>(
  props: Bound<V> & Pick<TextInputProps, 'enterKeyHint' | 'onSubmitEditing'>,
) {
  const t = useText(authText);
  return (
    <FormField
      label={t('identifier')}
      autoComplete="username"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
