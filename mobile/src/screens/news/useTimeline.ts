import { type ChatMessage, MAX_PINS, newsApi, pinsOf } from '@hoopbell/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { type Runtime, useRuntime } from '../../api/runtime';
import type { Read } from '../../api/useRead';
import { useAction } from '../../api/useWrite';
import { useAppSelector } from '../../store';
import { caughtUp, pageRead, selectTimeline } from '../../store/timelines';

export const TIMELINE_KEY = ['timeline'];

/** Reads the newest page the first time, and from then on only what has changed. */
async function bringUpToDate(
  { call, store }: Runtime,
  branchId: string,
  signal: AbortSignal,
) {
  let since = selectTimeline(store.getState(), branchId).revision?.toString();
  if (!since) {
    const page = await call(newsApi.history, { id: branchId });
    if (!signal.aborted) store.dispatch(pageRead({ branchId, ...page }));
  }
  while (since) {
    const { items, nextCursor } = await call(newsApi.changes, {
      id: branchId,
      since,
    });
    if (signal.aborted) break;
    store.dispatch(caughtUp({ branchId, items }));
    since = nextCursor;
  }
  return null;
}

export function useTimeline(branchId: string) {
  const runtime = useRuntime();
  const { messages, revision, cursor } = useAppSelector(state =>
    selectTimeline(state, branchId),
  );
  const { error, dataUpdatedAt, refetch } = useQuery({
    queryKey: [...TIMELINE_KEY, branchId],
    queryFn: ({ signal }) => bringUpToDate(runtime, branchId, signal),
    subscribed: useIsFocused(),
  });
  const older = useAction<void, void>(async () => {
    const page = await runtime.call(newsApi.history, { id: branchId, cursor });
    runtime.store.dispatch(pageRead({ branchId, cursor, ...page }));
  });

  const unbroken = useMemo(
    () =>
      cursor
        ? messages.slice(0, messages.findIndex(({ id }) => id === cursor) + 1)
        : messages,
    [messages, cursor],
  );
  const history: Read<ChatMessage[]> = {
    data: revision === undefined ? undefined : unbroken,
    error,
    dataUpdatedAt,
    refetch,
  };
  return {
    history,
    // Halfway through catching up, a pin that has given way may still be marked.
    pins: useMemo(() => pinsOf(messages).slice(0, MAX_PINS), [messages]),
    older: cursor ? older : undefined,
  };
}
