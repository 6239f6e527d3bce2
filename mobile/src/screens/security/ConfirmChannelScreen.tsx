import { securityApi } from '@hoopbell/domain';
import { useRuntime } from '../../api/runtime';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  CodeField,
  Screen,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import { securityText } from '../../i18n/security';
import type { ScreenProps } from '../../navigation/routes';
import { accountUpdated } from '../../store/session';
import { space } from '../../theme';
import { CodeRefusal } from '../auth/CodeRefusal';
import { Resend } from '../auth/Resend';
import { useConfirmationRequest } from './useConfirmationRequest';

export function ConfirmChannelScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmChannel'>) {
  const { channel, request } = route.params;
  const t = useText(securityText);
  const auth = useText(authText);
  const onward = useOnward();
  const toast = useToast();
  const { phone, email } = useAccount();
  const { store } = useRuntime();
  const ask = useConfirmationRequest();
  const { form, control, submit, pending, error } = useWriteForm(
    securityApi.confirmChannel,
    { channel, code: '' },
    parent => {
      store.dispatch(accountUpdated(parent));
      toast(t('nowConfirmed'));
      onward(navigation.goBack);
    },
  );
  return (
    <Screen title={t(`confirm_${channel}`)}>
      <Stack gap={space.wideGutter}>
        <Text>
          {t('codeSentTo', {
            address: (channel === 'email' && email) || phone,
          })}
        </Text>
        <CodeField
          control={control}
          name="code"
          label={auth('code')}
          onFilled={submit}
        />
        <CodeRefusal error={error} />
        <Button main label={t('confirm')} busy={pending} onPress={submit} />
        {error?.code !== 'codes_locked' && (
          <Resend
            firstAt={request.resendAt}
            request={() => ask(channel)}
            onSent={() => form.resetField('code')}
          />
        )}
      </Stack>
    </Screen>
  );
}
