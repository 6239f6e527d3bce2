import { securityApi } from '@hoopbell/domain';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  Callout,
  ErrorCallout,
  Footer,
  FormField,
  Screen,
  useToast,
} from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { securityText } from '../../i18n/security';
import type { ScreenProps } from '../../navigation/routes';
import { NewPasswordField } from '../auth/NewPasswordField';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const t = useText(securityText);
  const auth = useText(authText);
  const onward = useOnward();
  const toast = useToast();
  const { form, control, submit, pending, error } = useWriteForm(
    securityApi.changePassword,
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
        <Footer>
          <ErrorCallout error={error} />
          <Button
            main
            label={t('changePassword')}
            busy={pending}
            onPress={submit}
          />
        </Footer>
      }
    >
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
      <Callout tone="info" text={t('changePasswordHint')} />
    </Screen>
  );
}
