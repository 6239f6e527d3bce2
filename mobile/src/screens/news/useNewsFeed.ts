import { newsApi } from '@hoopbell/domain';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../api/runtime';
import { readKey } from '../../api/useRead';
import { useAppSelector } from '../../store';
import { heard, historyDropped } from '../../store/timelines';
import { useRooms } from './useRooms';
import { TIMELINE_KEY } from './useTimeline';

function catchUp(queries: QueryClient) {
  for (const queryKey of [TIMELINE_KEY, readKey(newsApi.rooms, {})]) {
    // A read already under way may have begun too early.
    void queries
      .cancelQueries({ queryKey })
      .then(() => queries.invalidateQueries({ queryKey }));
  }
}

/** Listens to all of the account's rooms, whichever tab is open, and counts what is unread. */
export function useNewsFeed() {
  const { live, store, queries, reread } = useRuntime();
  const { rooms, blocked } = useRooms();
  const connected = useAppSelector(state => state.connection.live);
  const roomIds = rooms.map(room => room.branchId).join();
  const blockedIds = blocked.map(member => member.id).join();
  const lastBlockedIds = useRef(blockedIds);

  useEffect(
    () =>
      live.subscribe(event => {
        if (event.type === 'joined' || event.type === 'rooms') catchUp(queries);
        if (!('revision' in event)) return;
        const { type, ...message } = event;
        store.dispatch(heard({ branchId: message.branchId, items: [message] }));
        // Home, the inbox and Reports quote messages too.
        if (type !== 'message') void reread();
      }),
    [live, store, queries, reread],
  );

  useEffect(() => {
    if (!connected || !roomIds) return;
    for (const branchId of roomIds.split(','))
      live.send({ type: 'join', branchId });
  }, [live, connected, roomIds]);

  useEffect(() => {
    if (blockedIds === lastBlockedIds.current) return;
    lastBlockedIds.current = blockedIds;
    store.dispatch(historyDropped());
    catchUp(queries);
  }, [store, queries, blockedIds]);

  return rooms.reduce((sum, room) => sum + room.unread, 0);
}
