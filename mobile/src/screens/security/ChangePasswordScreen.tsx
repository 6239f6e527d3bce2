import { securityApi } from '@hoopbell/domain';
import { StyleSheet, TextInput } from 'react-native';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Callout,
  FormField,
  FormFooter,
  Screen,
  Stack,
  useToast,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { securityText } from '../../i18n/security';
import type { ScreenProps } from '../../navigation/routes';
import { NewPasswordField } from '../auth/NewPasswordField';
import { withTypablePassword } from '../auth/typablePassword';

const changePassword = withTypablePassword(securityApi.changePassword);

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const t = useText(securityText);
  const auth = useText(authText);
  const onward = useOnward();
  const { phone } = useAccount();
  const toast = useToast();
  const { form, control, submit, pending, error } = useWriteForm(
    changePassword,
    { currentPassword: '', password: '' },
    () => {
      toast(auth('passwordChanged'));
      onward(navigation.goBack);
    },
  );
  return (
    <Screen
      title={t('changePassword')}
      footer={
        <FormFooter
          error={error}
          label={t('changePassword')}
          busy={pending}
          onPress={submit}
        />
      }
    >
      <Stack role="form">
        {/* Tells a browser's password manager whose password this is. */}
        <TextInput
          readOnly
          autoComplete="username"
          value={phone}
          style={styles.unseen}
        />
        <FormField
          secret
          control={control}
          name="currentPassword"
          label={t('currentPassword')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          onSubmitEditing={submit}
        />
      </Stack>
      <Callout tone="info" text={t('changePasswordHint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
