import { PASSWORD_MAX, PASSWORD_MIN } from '@hoopbell/domain';
import type { FieldValues } from 'react-hook-form';
import { type Bound, FormField, type TextFieldProps } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';

export function NewPasswordField<V extends FieldValues>(
  props: Bound<V> & Partial<TextFieldProps>,
) {
  const t = useText(authText);
  return (
    <FormField
      secret
      label={t('newPassword')}
      hint={t('passwordHint')}
      autoComplete="new-password"
      passwordRules={`minlength: ${PASSWORD_MIN}; maxlength: ${PASSWORD_MAX};`}
      enterKeyHint="go"
      {...props}
    />
  );
}
