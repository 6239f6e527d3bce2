import { branchesApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import {
  Button,
  ErrorCallout,
  FieldError,
  Footer,
  Row,
  Screen,
} from '../../components';
import { TapShield } from '../../components/TapShield';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { invitationsText } from '../../i18n/invitations';
import { signUpText } from '../../i18n/signUp';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store';
import { invitationHeld } from '../../store/session';
import { ClaimNumber } from '../auth/ClaimNumber';
import { BranchList } from '../branches/BranchList';
import { ChildrenStep } from './ChildrenStep';
import { ParentStep } from './ParentStep';
import { StepTrail } from './StepTrail';
import { useSignUp } from './useSignUp';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  const t = useText(signUpText);
  const auth = useText(authText);
  const invitations = useText(invitationsText);
  const dispatch = useAppDispatch();
  const invited = route.params?.invited;
  // Read from the first step on: its answer also tells the app Seoul's date, for the age check.
  const branches = useRead(branchesApi.branches, {});
  const { step, form, next, back, ...signUp } = useSignUp(invited);
  const guard = useLeaveGuard(signUp.started, back);
  const last = step === 'branchId';

  const onward = invited ? invitations('finish') : t(last ? 'finish' : 'next');

  function signInInstead() {
    if (invited) dispatch(invitationHeld(invited.code));
    guard.leave(() =>
      navigation.replace('SignIn', {
        identifier: form.getValues('parent.phone'),
      }),
    );
  }

  return (
    <Screen
      key={step}
      title={auth('createAccount')}
      footer={
        <Footer>
          <ErrorCallout error={signUp.error} />
          {form.formState.isSubmitted && form.formState.errors[step] && (
            <FieldError error={last ? t('branchNeeded') : 'invalid_input'} />
          )}
          {signUp.registered && (
            <>
              <Button
                kind="accent"
                label={t('signInInstead')}
                onPress={signInInstead}
              />
              <ClaimNumber
                phone={form.getValues('parent.phone')}
                onClaimed={signUp.numberClaimed}
              />
            </>
          )}
          <Row gap={10} align="stretch">
            {back && (
              <Button
                kind="secondary"
                flex={1}
                label={t('previous')}
                onPress={back}
              />
            )}
            <Button
              main
              flex={2}
              label={onward}
              busy={signUp.pending}
              onPress={next}
            />
            <TapShield />
          </Row>
        </Footer>
      }
    >
      {!invited && <StepTrail current={step} />}
      {step === 'parent' && (
        <ParentStep form={form} asGuardian={invited?.asGuardian} />
      )}
      {step === 'children' && <ChildrenStep form={form} />}
      {last && (
        <BranchList
          branches={branches}
          chosenId={form.watch('branchId')}
          onChoose={({ id }) =>
            form.setValue('branchId', id, { shouldValidate: true })
          }
        />
      )}
      {guard.sheet}
    </Screen>
  );
}
