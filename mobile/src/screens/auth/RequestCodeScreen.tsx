import { authApi } from '@hoopbell/domain';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, ErrorCallout, Link, Loaded, Text } from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/routes';
import { CourtPage } from './CourtPage';
import { IdentifierField } from './IdentifierField';
import { resendTime } from './Resend';
import { useCodeChannels } from './useCodeChannels';

const purposes = {
  signIn: {
    title: 'getCode',
    endpoint: authApi.requestSignInCode,
    next: 'SignInCode',
  },
  reset: {
    title: 'resetTitle',
    endpoint: authApi.requestResetCode,
    next: 'NewPassword',
  },
} as const;

export function RequestCodeScreen({
  navigation,
  route: { params },
}: ScreenProps<'RequestCode'>) {
  const t = useText(authText);
  const onward = useOnward();
  const { capabilities, canSend, promise } = useCodeChannels();
  const { title, endpoint, next } = purposes[params.purpose];
  const { form, control, submit, pending, error } = useWriteForm(
    endpoint,
    { identifier: params.identifier },
    (answer, { identifier }) =>
      onward(() =>
        navigation.navigate(next, { identifier, resendAt: resendTime(answer) }),
      ),
  );
  const enterCode = form.handleSubmit(({ identifier }) =>
    navigation.navigate(next, { identifier }),
  );

  return (
    <CourtPage title={t(title)} hint={promise}>
      <Loaded read={capabilities} skeleton={[70, 48]}>
        {() =>
          canSend && (
            <>
              <IdentifierField
                control={control}
                name="identifier"
                enterKeyHint="send"
                onSubmitEditing={submit}
              />
              <ErrorCallout error={error} />
              <Button
                main
                label={t('sendCode')}
                busy={pending}
                onPress={submit}
              />
              <Link label={t('haveCode')} onPress={enterCode} />
              <Text variant="secondary" center>
                {t('askBranch')}
              </Text>
            </>
          )
        }
      </Loaded>
    </CourtPage>
  );
}
