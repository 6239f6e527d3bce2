import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { FormField } from '../../components';
import { useText } from '../../i18n';
import { familyText } from '../../i18n/family';
import { type FieldGroup, fieldsAt } from './fieldsAt';

export function ParentFields<V extends FieldValues>(group: FieldGroup<V>) {
  const t = useText(familyText);
  const bind = fieldsAt(group);
  return (
    <>
      <FormField
        {...bind('name', 'phone')}
        label={t('yourName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        {...bind('phone', 'birthDate')}
        label={t('phone')}
        // A browser's password manager would otherwise file the password under the birth date.
        autoComplete={Platform.OS === 'web' ? 'username' : 'tel'}
        inputMode="tel"
      />
      <FormField
        {...bind('birthDate', 'email')}
        label={t('birthDate')}
        hint={t('adultHint')}
        inputMode="numeric"
      />
      <FormField
        {...bind('email', 'password')}
        label={t('email')}
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
