import { serverApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { useText } from '../../i18n';
import { authText } from '../../i18n/auth';
import type { CodeRequest } from './useCodeRequest';

function channelsOf({ sms, email }: { sms: boolean; email: boolean }) {
  if (sms) return email ? 'both' : 'sms';
  return email ? 'email' : 'none';
}

/** How this server can send a code, so that the screens promise nothing else. */
export function useCodeChannels() {
  const t = useText(authText);
  const capabilities = useRead(serverApi.capabilities, {});
  const channels = capabilities.data && channelsOf(capabilities.data);
  const sending = channels === 'none' ? undefined : channels;
  return {
    capabilities,
    canSend: channels !== 'none',
    promise: channels && t(`sendsBy_${channels}`),
    whereToLook: sending && t(`lookIn_${sending}`),
    whichCode(identifier: string, request?: CodeRequest) {
      if (!request) return t('typeNewest');
      if (request.earlier) return t('askedEarlier');
      return sending && t(`sentBy_${sending}`, { identifier });
    },
  };
}
