import {
  type ChatMessage,
  MAX_PINS,
  newsApi,
  type Output,
  pinsOf,
  withHeard,
} from '@hoopbell/domain';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWhileInView } from '../../api/inView';
import { type Runtime, useRuntime } from '../../api/runtime';
import { type Read, readKey } from '../../api/useRead';
import { useAction } from '../../api/useWrite';
import { useAppSelector } from '../../store';
import { caughtUp, pageRead, selectTimeline } from '../../store/timelines';

export const TIMELINE_KEY = ['timeline'];

type NewestPage = Output<typeof newsApi.history>;
const newestPageKey = (id: string) => readKey(newsApi.history, { id });

/** Updates the copy of a room's newest page that is kept for offline. */
export const keepPage = (
  queries: QueryClient,
  branchId: string,
  update: (page?: NewestPage) => NewestPage | undefined,
) => queries.setQueryData(newestPageKey(branchId), update);

/** Reads the newest page the first time, and from then on only what has changed. */
async function bringUpToDate(
  { call, store, queries }: Runtime,
  branchId: string,
  signal: AbortSignal,
) {
  let since = selectTimeline(store.getState(), branchId).revision?.toString();
  if (!since) {
    const page = await call(newsApi.history, { id: branchId });
    if (signal.aborted) return null;
    store.dispatch(pageRead({ branchId, ...page }));
    keepPage(queries, branchId, () => page);
  }
  while (since) {
    const { items, nextCursor } = await call(newsApi.changes, {
      id: branchId,
      since,
    });
    if (signal.aborted) break;
    store.dispatch(caughtUp({ branchId, items }));
    keepPage(queries, branchId, page => page && items.reduce(withHeard, page));
    since = nextCursor;
  }
  return null;
}

export function useTimeline(branchId: string) {
  const runtime = useRuntime();
  const { messages, revision, cursor } = useAppSelector(state =>
    selectTimeline(state, branchId),
  );
  const offline = useAppSelector(state => state.connection.offline);
  const { error, dataUpdatedAt, refetch } = useQuery({
    ...useWhileInView({ queryKey: [...TIMELINE_KEY, branchId] }),
    queryFn: ({ signal }) => bringUpToDate(runtime, branchId, signal),
  });
  const older = useAction<void, void>(async () => {
    const page = await runtime.call(newsApi.history, { id: branchId, cursor });
    runtime.store.dispatch(pageRead({ branchId, cursor, ...page }));
  });

  const shown = useMemo(() => {
    if (revision === undefined) return undefined;
    const unbroken = cursor
      ? messages.slice(0, messages.findIndex(({ id }) => id === cursor) + 1)
      : messages;
    return {
      items: unbroken.filter(message => !message.withheld),
      pins: pinsOf(messages),
    };
  }, [messages, revision, cursor]);
  const kept =
    !shown && (offline || error)
      ? runtime.queries.getQueryState<NewestPage>(newestPageKey(branchId))
      : undefined;
  const page = shown ?? kept?.data;

  const history: Read<ChatMessage[]> = {
    data: page?.items,
    error,
    dataUpdatedAt: kept?.dataUpdatedAt ?? dataUpdatedAt,
    refetch,
  };
  return {
    history,
    // Halfway through catching up, a pin that has given way may still be marked.
    pins: page?.pins.slice(0, MAX_PINS) ?? [],
    older: cursor ? older : undefined,
  };
}
