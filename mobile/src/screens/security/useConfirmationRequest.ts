import { type Channel, securityApi } from '@hoopbell/domain';
import { ApiError } from '../../api/ApiError';
import { useRuntime } from '../../api/runtime';
import { useAccount } from '../../hooks/useAccount';
import { useCodeRequest } from '../auth/useCodeRequest';

/** Asks for a code to the number or e-mail that the screen shows, and to no other. */
export function useConfirmationRequest() {
  const { call } = useRuntime();
  const requestCode = useCodeRequest();
  const { phone, email } = useAccount();
  return (channel: Channel) =>
    requestCode(securityApi.requestConfirmation, {
      channel,
      address: channel === 'sms' ? phone : (email ?? undefined),
    }).catch(async (error: unknown) => {
      // Reading the account puts the new one on the screen.
      if (error instanceof ApiError && error.code === 'contact_replaced')
        await call(securityApi.account, {});
      throw error;
    });
}
