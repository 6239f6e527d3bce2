import { useIsFocused } from '@react-navigation/native';
import {
  notifyManager,
  type Query,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useLayoutEffect, useSyncExternalStore } from 'react';

const failedInView = (query: Query) =>
  Boolean(query.state.error?.inDoubt) &&
  query.state.fetchStatus === 'idle' &&
  query.isActive();

/** The failures that the screen in view shows in place of their data. */
const shownInPlace: unknown[] = [];
const watchers = new Set<() => void>();
const tellWatchers = () => watchers.forEach(check => check());

/** Keeps the banner from saying again what the caller says. */
export function useShownInPlace(error: Error) {
  const inView = useIsFocused();
  useLayoutEffect(() => {
    if (!inView) return;
    shownInPlace.push(error);
    tellWatchers();
    return () => {
      shownInPlace.splice(shownInPlace.indexOf(error), 1);
      notifyManager.schedule(tellWatchers);
    };
  }, [error, inView]);
}

const failedUnseen = (query: Query) =>
  failedInView(query) && !shownInPlace.includes(query.state.error);

/** A screen makes several reads, and a lesser one that fails must not pass for "nothing". */
export function useSomeReadFailed() {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    useCallback(
      check => {
        watchers.add(check);
        const stop = cache.subscribe(({ type, query }) => {
          if (type === 'updated' || query.state.error)
            notifyManager.schedule(check);
        });
        return () => {
          watchers.delete(check);
          stop();
        };
      },
      [cache],
    ),
    () => cache.getAll().some(failedUnseen),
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
