import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import {
  Button,
  Card,
  Checkbox,
  FieldError,
  Row,
  Stack,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { legalText } from '../../i18n/legal';
import { signUpText } from '../../i18n/signUp';
import { NewPasswordField } from '../auth/NewPasswordField';
import { StaySignedIn } from '../auth/StaySignedIn';
import { ParentFields } from '../families/ParentFields';
import type { StepForm } from './useSignUp';

export function ParentStep({
  form,
  asGuardian = true,
}: {
  form: StepForm;
  asGuardian?: boolean;
}) {
  const auth = useText(authText);
  const legal = useText(legalText);
  const navigation = useNavigation();
  return (
    <Stack role="form">
      <ParentFields form={form} prefix="parent." />
      <NewPasswordField
        control={form.control}
        name="parent.password"
        label={auth('password')}
        enterKeyHint="done"
      />
      <StaySignedIn />
      <Card>
        <Consent form={form} kind="termsConsent" />
        {asGuardian && <Consent form={form} kind="guardianConsent" />}
        <Row align="stretch">
          {(['terms', 'privacy'] as const).map(document => (
            <Button
              key={document}
              small
              kind="secondary"
              flex={1}
              label={legal(document)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </Row>
      </Card>
    </Stack>
  );
}

function Consent({
  form: { control },
  kind,
}: {
  form: StepForm;
  kind: 'termsConsent' | 'guardianConsent';
}) {
  const t = useText(signUpText);
  const { field, fieldState } = useController({
    control,
    name: `parent.${kind}`,
  });
  return (
    <>
      <Checkbox label={t(kind)} checked={field.value} onChange={field.onChange}>
        <Text>{t(kind)}</Text>
      </Checkbox>
      <FieldError error={fieldState.error?.message} />
    </>
  );
}
