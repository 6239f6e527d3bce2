import { inboxApi } from '@hoopbell/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../../api/runtime';
import { readQuery } from '../../api/useRead';

/** The number of unread notices. The app's icon shows it too, so it is read whichever screen is in view. */
export function useUnreadCount() {
  const { call, ports } = useRuntime();
  const { data } = useQuery(readQuery(call, inboxApi.unread, {}));
  const count = data?.count ?? 0;

  useEffect(() => {
    // A launcher may have no badges, and the bell still shows the count.
    const show = (badge: number) => {
      ports.setIconBadge(badge).catch(() => undefined);
    };
    show(count);
    return () => show(0);
  }, [ports, count]);

  return count;
}
