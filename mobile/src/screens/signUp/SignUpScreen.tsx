import { familyApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import {
  Button,
  ErrorCallout,
  FieldError,
  Footer,
  Row,
  Screen,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { signUpText } from '../../i18n/signUp';
import type { ScreenProps } from '../../navigation/routes';
import { BranchList } from '../family/BranchList';
import { ChildrenStep } from './ChildrenStep';
import { ParentStep } from './ParentStep';
import { StepTrail } from './StepTrail';
import { useSignUp } from './useSignUp';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const t = useText(signUpText);
  const auth = useText(authText);
  // Read from the first step on: its answer also tells the app Seoul's date, for the age check.
  const branches = useRead(familyApi.branches, {});
  const { step, form, next, back, ...signUp } = useSignUp();
  const guard = useLeaveGuard(signUp.started, back);
  const last = step === 'branchId';

  const signInInstead = () =>
    guard.leave(() =>
      navigation.replace('SignIn', {
        identifier: form.getValues('parent.phone'),
      }),
    );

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
            <Button
              kind="accent"
              label={t('signInInstead')}
              onPress={signInInstead}
            />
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
              label={t(last ? 'finish' : 'next')}
              busy={signUp.pending}
              onPress={next}
            />
          </Row>
        </Footer>
      }
    >
      <StepTrail current={step} />
      {step === 'parent' && <ParentStep form={form} />}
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
