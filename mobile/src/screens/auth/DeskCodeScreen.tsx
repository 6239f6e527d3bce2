import { authApi, CODE_LENGTH, codeDigits } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import { Button, CodeField, useToast } from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { lockedOutText } from '../../i18n/lockedOut';
import type { ScreenProps } from '../../navigation/routes';
import { CallBranch } from './CallBranch';
import { CodeRefusal } from './CodeRefusal';
import { CourtPage } from './CourtPage';
import { IdentifierField } from './IdentifierField';
import { NewPasswordField } from './NewPasswordField';
import { StaySignedIn } from './StaySignedIn';
import { withTypablePassword } from './typablePassword';
import { useThisDevice } from './useThisDevice';

const completeReset = withTypablePassword(authApi.completeReset);

/** Sets a password with a code from the branch or the operator. Its link holds the code, and not whose it is. */
export function DeskCodeScreen({ route }: ScreenProps<'DeskCode'>) {
  const { identifier = '', code = '' } = route.params ?? {};
  const t = useText(authText);
  const lockedOut = useText(lockedOutText);
  const toast = useToast();
  const { session } = useRuntime();
  const { form, control, submit, pending, error } = useWriteForm(
    completeReset,
    {
      identifier,
      code: codeDigits(code).slice(0, CODE_LENGTH),
      password: '',
      ...useThisDevice(),
    },
    (answer, sent) =>
      session
        .begin(answer, sent.identifier)
        .then(() => toast(lockedOut('passwordSet'))),
  );

  return (
    <CourtPage
      title={t('chooseNew')}
      hint={lockedOut(code ? 'linkedCodeHint' : 'deskCodeHint')}
    >
      <CodeField
        control={control}
        name="code"
        label={t('code')}
        onFilled={() => form.setFocus(identifier ? 'password' : 'identifier')}
      />
      <IdentifierField
        control={control}
        name="identifier"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        onSubmitEditing={submit}
      />
      <StaySignedIn />
      <CodeRefusal error={error} />
      <Button main label={t('saveAndSignIn')} busy={pending} onPress={submit} />
      <CallBranch />
    </CourtPage>
  );
}
