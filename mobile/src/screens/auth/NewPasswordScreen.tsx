import { authApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, CodeField, useToast } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/routes';
import { CodeRefusal } from './CodeRefusal';
import { CourtPage } from './CourtPage';
import { NewPasswordField } from './NewPasswordField';
import { NoCodeHelp } from './NoCodeHelp';
import { Resend } from './Resend';
import { withTypablePassword } from './typablePassword';
import { useCodeChannels } from './useCodeChannels';
import { useCodeRequest } from './useCodeRequest';
import { useThisDevice } from './useThisDevice';

const completeReset = withTypablePassword(authApi.completeReset);

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { identifier, request } = route.params;
  const t = useText(authText);
  const toast = useToast();
  const { session } = useRuntime();
  const requestCode = useCodeRequest();
  const device = useThisDevice();
  const { whichCode } = useCodeChannels();
  const { form, control, submit, pending, error } = useWriteForm(
    completeReset,
    { identifier, code: '', password: '', ...device },
    answer =>
      session.begin(answer, identifier).then(() => toast(t('passwordChanged'))),
  );
  return (
    <CourtPage title={t('chooseNew')} hint={whichCode(identifier, request)}>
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
      <CodeRefusal error={error} />
      <Button main label={t('saveAndSignIn')} busy={pending} onPress={submit} />
      {error?.code !== 'codes_locked' && (
        <Resend
          firstAt={request?.resendAt}
          request={() =>
            requestCode(authApi.requestResetCode, {
              identifier,
              deviceKeys: device.deviceKeys,
            })
          }
          onSent={() => form.resetField('code')}
        />
      )}
      <NoCodeHelp identifier={identifier} />
    </CourtPage>
  );
}
