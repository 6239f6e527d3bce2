import { inboxApi, type PushMessage } from '@hoopbell/domain';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../../api/runtime';
import { useWrite } from '../../api/useWrite';
import { useAccount } from '../../hooks/useAccount';
import { useLinkAfterSwitch, useOpenLink } from './useOpenLink';

/** Listens for the account's pushes; a tap on an alert opens its screen. */
export function usePushes() {
  const { ports, store, reread } = useRuntime();
  const { id } = useAccount();
  const open = useOpenLink();
  useLinkAfterSwitch();
  const markRead = useWrite(inboxApi.markRead);

  const receive = useEffectEvent((message: PushMessage, tapped: boolean) => {
    if (tapped) {
      open(message.link, message.workplaceId);
      markRead.run({ id: message.noticeId });
    } else if (!store.getState().connection.live) {
      // While the socket is up, it has brought the same news.
      void reread();
    }
  });

  useEffect(() => ports.push?.onMessage(id, receive), [ports, id]);
}
