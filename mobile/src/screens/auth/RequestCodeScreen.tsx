import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, issueCodes } from '@hoopbell/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAction } from '../../api/useWrite';
import { Button, Loaded, Menu, MenuRow, Stack, Text } from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { lockedOutText } from '../../i18n/lockedOut';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { CallBranch } from './CallBranch';
import { CodeRefusal } from './CodeRefusal';
import { CourtPage } from './CourtPage';
import { IdentifierField } from './IdentifierField';
import { useCodeChannels } from './useCodeChannels';
import { useCodeRequest } from './useCodeRequest';
import { useThisDevice } from './useThisDevice';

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
  const lockedOut = useText(lockedOutText);
  const onward = useOnward();
  const requestCode = useCodeRequest();
  const { deviceKeys } = useThisDevice();
  const { capabilities, canSend, promise } = useCodeChannels();
  const { title, endpoint, next } = purposes[params.purpose];
  const form = useForm({
    defaultValues: { identifier: params.identifier },
    mode: 'onTouched',
    resolver: zodResolver(endpoint.input, issueCodes, { raw: true }),
  });
  const ask = useAction(async (identifier: string) => {
    const request = await requestCode(endpoint, { identifier, deviceKeys });
    onward(() => navigation.navigate(next, { identifier, request }));
  });
  const submit = () =>
    form.handleSubmit(({ identifier }) => ask.run(identifier))();
  const enterCode = form.handleSubmit(({ identifier }) =>
    navigation.navigate(next, { identifier }),
  );
  const fromDesk = {
    label: lockedOut('haveDeskCode'),
    onPress: () => navigation.navigate('DeskCode', form.getValues()),
  };

  return (
    <CourtPage title={t(title)} hint={promise}>
      <Loaded read={capabilities} skeleton={[70, 48]}>
        {() =>
          canSend ? (
            <>
              <IdentifierField
                control={form.control}
                name="identifier"
                enterKeyHint="send"
                onSubmitEditing={submit}
              />
              <CodeRefusal error={ask.error} />
              <Button
                main
                label={t('sendCode')}
                busy={ask.pending}
                onPress={submit}
              />
              <Button
                kind="secondary"
                label={t('haveCode')}
                onPress={enterCode}
              />
              <Stack style={styles.help}>
                <Text variant="secondary">{t('askBranch')}</Text>
                <Menu>
                  <CallBranch inMenu />
                  <MenuRow
                    icon={KeyRound}
                    title={fromDesk.label}
                    onPress={fromDesk.onPress}
                  />
                </Menu>
              </Stack>
            </>
          ) : (
            <>
              <Button main {...fromDesk} />
              <CallBranch />
            </>
          )
        }
      </Loaded>
    </CourtPage>
  );
}

const styles = StyleSheet.create({ help: { marginTop: space.chip } });
