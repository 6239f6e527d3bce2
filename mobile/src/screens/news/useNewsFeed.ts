import { newsApi, withHeard } from '@hoopbell/domain';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../api/runtime';
import { readKey } from '../../api/useRead';
import { useAppSelector } from '../../store';
import { heard, historyDropped } from '../../store/timelines';
import { useRooms } from './useRooms';
import { keepPage, TIMELINE_KEY } from './useTimeline';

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
  // Blocking someone, or ceasing to be a visitor, changes what the history holds.
  const sight = [
    ...blocked.map(member => member.id),
    ...rooms.filter(room => room.visitor).map(room => room.branchId),
  ].join();
  const lastSight = useRef(sight);

  useEffect(
    () =>
      live.subscribe(event => {
        if (event.type === 'joined' || event.type === 'rooms') catchUp(queries);
        if (!('revision' in event)) return;
        const { type, ...message } = event;
        store.dispatch(heard({ branchId: message.branchId, items: [message] }));
        keepPage(
          queries,
          message.branchId,
          page => page && withHeard(page, message),
        );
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
    if (sight === lastSight.current) return;
    lastSight.current = sight;
    store.dispatch(historyDropped());
    catchUp(queries);
  }, [store, queries, sight]);

  return rooms.reduce((sum, room) => sum + room.unread, 0);
}
