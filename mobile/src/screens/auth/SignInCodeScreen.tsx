import { authApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, CodeField } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/routes';
import { CodeRefusal } from './CodeRefusal';
import { CourtPage } from './CourtPage';
import { NoCodeHelp } from './NoCodeHelp';
import { Resend } from './Resend';
import { useCodeChannels } from './useCodeChannels';
import { useCodeRequest } from './useCodeRequest';
import { useThisDevice } from './useThisDevice';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { identifier, request } = route.params;
  const t = useText(authText);
  const { session } = useRuntime();
  const requestCode = useCodeRequest();
  const device = useThisDevice();
  const { whichCode } = useCodeChannels();
  const { form, control, submit, pending, error } = useWriteForm(
    authApi.signInWithCode,
    { identifier, code: '', ...device },
    answer => session.begin(answer, identifier),
  );
  return (
    <CourtPage title={t('enterCode')} hint={whichCode(identifier, request)}>
      <CodeField
        control={control}
        name="code"
        label={t('code')}
        onFilled={submit}
      />
      <CodeRefusal error={error} />
      <Button main label={t('signIn')} busy={pending} onPress={submit} />
      {error?.code !== 'codes_locked' && (
        <Resend
          firstAt={request?.resendAt}
          request={() =>
            requestCode(authApi.requestSignInCode, {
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
