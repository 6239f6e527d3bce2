import { authApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, CodeField, ErrorCallout, useToast } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/routes';
import { CourtPage } from './CourtPage';
import { NewPasswordField } from './NewPasswordField';
import { Resend } from './Resend';
import { useCodeChannels } from './useCodeChannels';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { identifier, resendAt } = route.params;
  const t = useText(authText);
  const toast = useToast();
  const { session, ports, call } = useRuntime();
  const { sentTo } = useCodeChannels();
  const { form, control, submit, pending, error } = useWriteForm(
    authApi.completeReset,
    { identifier, code: '', password: '', deviceName: ports.deviceName },
    answer =>
      session.begin(answer, identifier).then(() => toast(t('passwordChanged'))),
  );
  return (
    <CourtPage
      title={t('chooseNew')}
      hint={resendAt ? sentTo(identifier) : t('typeNewest')}
    >
      <CodeField
        control={control}
        name="code"
        label={t('code')}
        onFilled={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={submit}
      />
      <ErrorCallout error={error} />
      <Button main label={t('saveAndSignIn')} busy={pending} onPress={submit} />
      <Resend
        firstAt={resendAt}
        request={() => call(authApi.requestResetCode, { identifier })}
      />
    </CourtPage>
  );
}
