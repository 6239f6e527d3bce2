import { authApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, CodeField, ErrorCallout, Text } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/routes';
import { CourtPage } from './CourtPage';
import { Resend } from './Resend';
import { useCodeChannels } from './useCodeChannels';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { identifier, resendAt } = route.params;
  const t = useText(authText);
  const { session, ports, call } = useRuntime();
  const { sentTo } = useCodeChannels();
  const { control, submit, pending, error } = useWriteForm(
    authApi.signInWithCode,
    { identifier, code: '', deviceName: ports.deviceName },
    answer => session.begin(answer, identifier),
  );
  return (
    <CourtPage
      title={t('enterCode')}
      hint={resendAt ? sentTo(identifier) : t('typeNewest')}
    >
      <CodeField
        control={control}
        name="code"
        label={t('code')}
        onFilled={submit}
      />
      <ErrorCallout error={error} />
      <Button main label={t('signIn')} busy={pending} onPress={submit} />
      <Resend
        firstAt={resendAt}
        request={() => call(authApi.requestSignInCode, { identifier })}
      />
      <Text variant="secondary" center>
        {t('askBranch')}
      </Text>
    </CourtPage>
  );
}
