import {
  type ChatMessage,
  newsApi,
  type Room,
  saidByOthers,
} from '@hoopbell/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { useAccount } from '../../hooks/useAccount';
import { useAppState } from '../../hooks/useAppState';
import { readUpTo, selectTimeline } from '../../store/timelines';

/** A burst of messages is marked as read with one request. */
const SETTLE_MS = 400;

/** Marks a room as read while its newest message is in view. Gives the message at which this visit's news began. */
export function useReading(
  room: Room,
  messages: ChatMessage[],
  atNewest: boolean,
) {
  const { call, store } = useRuntime();
  const { id: readerId } = useAccount();
  const { branchId, unread, lastSeq } = room;
  const seq = messages[0]?.seq ?? 0;
  const inFront = useAppState() !== 'background';
  const looking = useIsFocused() && inFront;

  const [arrival, setArrival] = useState<{ seq: number; unread: number }>();
  if (looking !== Boolean(arrival))
    setArrival(looking ? { seq: Math.max(seq, lastSeq), unread } : undefined);

  useEffect(() => {
    if (!looking || !atNewest || unread === 0) return;
    store.dispatch(readUpTo({ branchId, seq }));
    setTimeout(() => {
      if (selectTimeline(store.getState(), branchId).readSeq !== seq) return;
      // At worst, these count as unread again after a restart.
      call(newsApi.markRead, { id: branchId, seq }).catch(() => undefined);
    }, SETTLE_MS);
  }, [call, store, branchId, seq, unread, looking, atNewest]);

  if (!arrival?.unread) return undefined;
  return saidByOthers(messages, readerId).filter(
    message => message.seq <= arrival.seq,
  )[arrival.unread - 1];
}
