import {
  notifyManager,
  type Query,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

const failedInView = (query: Query) =>
  Boolean(query.state.error?.inDoubt) &&
  query.state.fetchStatus === 'idle' &&
  query.isActive();

/** A screen makes several reads, and a lesser one that fails must not pass for "nothing". */
export function useSomeReadFailed() {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    useCallback(
      check =>
        cache.subscribe(({ type, query }) => {
          if (type === 'updated' || query.state.error)
            notifyManager.schedule(check);
        }),
      [cache],
    ),
    () => cache.getAll().some(failedInView),
  );
}

/** Repeats a read, and with it every other in view that has failed. */
export function useRetry(read?: { refetch(): Promise<unknown> }) {
  const queries = useQueryClient();
  return () => {
    void read?.refetch();
    void queries.refetchQueries(
      { predicate: failedInView },
      { cancelRefetch: false },
    );
  };
}
