import { authApi } from '@hoopbell/domain';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  ErrorCallout,
  FormField,
  Link,
  Row,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { CourtPage } from './CourtPage';
import { IdentifierField } from './IdentifierField';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const t = useText(authText);
  const { session, ports } = useRuntime();
  const lastIdentifier = useAppSelector(state => state.session.identifier);
  const { form, control, submit, pending, error } = useWriteForm(
    authApi.signIn,
    {
      identifier: route.params?.identifier ?? lastIdentifier,
      password: '',
      deviceName: ports.deviceName,
    },
    (answer, { identifier }) => session.begin(answer, identifier),
  );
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
      <View style={styles.forgot}>
        <Link label={t('forgot')} onPress={() => askForCode('reset')} />
      </View>
      <ErrorCallout error={error} />
      <Button main label={t('signIn')} busy={pending} onPress={submit} />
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
          onPress={() => navigation.navigate('SignUp')}
        />
      </Row>
    </CourtPage>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -12 },
  newHere: { marginTop: 'auto', justifyContent: 'center' },
});
