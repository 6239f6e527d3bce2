import { type Channel, NO_NUMBER, serverApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useRead } from '../../api/useRead';
import { useAction } from '../../api/useWrite';
import { useAccount } from '../../hooks/useAccount';
import { useOnward } from '../../hooks/useOnward';
import { useConfirmationRequest } from './useConfirmationRequest';

/** The account's number and e-mail, as far as this server can send to them, and the way to confirm one. */
export function useChannels() {
  const navigation = useNavigation();
  const onward = useOnward();
  const ask = useConfirmationRequest();
  const { phone, phoneConfirmed, email, emailConfirmed } = useAccount();
  const server = useRead(serverApi.capabilities, {}).data;

  const channels: { channel: Channel; address: string; confirmed: boolean }[] =
    [];
  if (server?.sms && phone !== NO_NUMBER)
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
    const request = await ask(channel);
    onward(() => navigation.navigate('ConfirmChannel', { channel, request }));
  });

  return { channels, confirm, canAddEmail: Boolean(server?.email) && !email };
}
