import { inboxApi, type Notice } from '@hoopbell/domain';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { usePagedRead } from '../../api/useRead';

/** The notices. Seeing them marks them read, but the new ones stand out until the inbox is closed. */
export function useInbox() {
  const { call, reread, ports } = useRuntime();
  const notices = usePagedRead(inboxApi.notices, {});
  const [seenNow, setSeenNow] = useState<number[]>([]);
  const [alertsAllowed, setAlertsAllowed] = useState(true);
  const { data, dataUpdatedAt } = notices;

  useEffect(() => {
    const unread = data?.flatMap(({ id, read }) => (read ? [] : [id])) ?? [];
    const [newest] = unread;
    if (!newest) return;
    setSeenNow(seen => [...seen, ...unread]);
    // A failure is made good when the list is next fetched.
    call(inboxApi.markRead, { id: newest, andEarlier: true }).then(
      reread,
      () => undefined,
    );
  }, [call, reread, data, dataUpdatedAt]);

  // Someone who has come to read notices can tell what the system is asking about.
  useEffect(() => {
    void ports.push?.requestPermission().then(setAlertsAllowed);
    ports.askForIconBadge?.();
  }, [ports]);

  const isNew = ({ id, read }: Notice) => !read || seenNow.includes(id);
  return { notices, isNew, alertsAllowed };
}
