import { type Channel, securityApi, serverApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { useAction } from '../../api/useWrite';
import { useAccount } from '../../hooks/useAccount';
import { useOnward } from '../../hooks/useOnward';
import { resendTime } from '../auth/Resend';

/** The account's number and e-mail, as far as this server can send to them, and the way to confirm one. */
export function useChannels() {
  const navigation = useNavigation();
  const onward = useOnward();
  const { call } = useRuntime();
  const { phone, phoneConfirmed, email, emailConfirmed } = useAccount();
  const server = useRead(serverApi.capabilities, {}).data;

  const channels: { channel: Channel; address: string; confirmed: boolean }[] =
    [];
  if (server?.sms)
    channels.push({
      channel: 'sms',
      address: phone,
      confirmed: phoneConfirmed,
    });
  if (server?.email && email)
    channels.push({
      channel: 'email',
      address: email,
      confirmed: emailConfirmed,
    });

  const confirm = useAction(async (channel: Channel) => {
    const resendAt = await call(securityApi.requestConfirmation, {
      channel,
    }).then(resendTime, (error: unknown) => {
      // Too soon for another code means that the last one can still be typed in.
      if (error instanceof ApiError && error.retryAt) return error.retryAt;
      throw error;
    });
    onward(() => navigation.navigate('ConfirmChannel', { channel, resendAt }));
  });

  return { channels, confirm, canAddEmail: Boolean(server?.email) && !email };
}
