import { authApi } from '@hoopbell/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  ErrorCallout,
  FormField,
  Link,
  Row,
  Stack,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { space } from '../../theme';
import { CourtPage } from './CourtPage';
import { IdentifierField } from './IdentifierField';
import { StaySignedIn } from './StaySignedIn';
import { useThisDevice } from './useThisDevice';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const t = useText(authText);
  const { session } = useRuntime();
  const device = useThisDevice();
  const [submitHeight, setSubmitHeight] = useState(0);
  const given = route.params?.identifier;
  const lastIdentifier = useAppSelector(state => state.session.identifier);
  const invitation = useAppSelector(state => state.session.invitation);
  const { form, control, submit, pending, error } = useWriteForm(
    authApi.signIn,
    {
      identifier: given ?? lastIdentifier,
      password: '',
      ...device,
    },
    (answer, { identifier }) => session.begin(answer, identifier),
  );
  // Coming back from a code's screen brings what was typed there.
  const { setValue } = form;
  useEffect(() => {
    if (given) setValue('identifier', given);
  }, [given, setValue]);

  const askForCode = (purpose: 'signIn' | 'reset') =>
    navigation.navigate('RequestCode', {
      purpose,
      identifier: form.getValues('identifier'),
    });

  return (
    <CourtPage title={t('welcomeBack')} hint={t('signInHint')}>
      <IdentifierField
        control={control}
        name="identifier"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        secret
        control={control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <StaySignedIn>
        <Link label={t('forgot')} onPress={() => askForCode('reset')} />
      </StaySignedIn>
      {/* The button stays put when a retry clears the error, or a double tap would land on the next one. */}
      <Stack
        gap={space.gutter}
        style={[styles.submit, pending && { minHeight: submitHeight }]}
        onLayout={({ nativeEvent }) =>
          setSubmitHeight(nativeEvent.layout.height)
        }
      >
        <ErrorCallout error={error} />
        <Button main label={t('signIn')} busy={pending} onPress={submit} />
      </Stack>
      <Button
        kind="secondary"
        icon={MessageSquareText}
        label={t('getCode')}
        onPress={() => askForCode('signIn')}
      />
      <Row wrap gap={4} style={styles.newHere}>
        <Text color="muted">{t('newHere')}</Text>
        <Link
          label={t('createAccount')}
          onPress={() =>
            invitation
              ? navigation.popTo('Invitation', { code: invitation })
              : navigation.navigate('SignUp')
          }
        />
      </Row>
    </CourtPage>
  );
}

const styles = StyleSheet.create({
  submit: { justifyContent: 'flex-end' },
  newHere: { marginTop: 'auto', justifyContent: 'center' },
});
