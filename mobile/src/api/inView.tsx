import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  type QueryKey,
  skipToken,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useDeferredValue,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'react-redux';
import { afterNextFrame } from '../hooks/useFrameLate';
import type { AppState } from '../store';

const InView = createContext(true);

/**
 * Tells a screen's reads whether it is in view. They hear after the frame that shows or
 * covers it, because hearing redraws the whole screen, and the tap must not wait for that.
 */
export function ScreenReads({ children }: { children: ReactNode }) {
  return <InView value={useDeferredValue(useIsFocused())}>{children}</InView>;
}

/** Makes a query fetch, and follow changes, only while its screen is in view. */
export function useWhileInView<
  O extends { queryKey: QueryKey; queryFn?: unknown },
>(options: O) {
  const queries = useQueryClient();
  const navigation = useNavigation();
  // What has changed under cover is in the first frame all the same.
  const data = useSyncExternalStore(
    useCallback(check => navigation.addListener('focus', check), [navigation]),
    () => queries.getQueryData(options.queryKey),
  );
  // A read with nothing to show starts right after that frame, since hearing waits behind all that is being drawn ahead.
  const wanted = data === undefined && options.queryFn !== skipToken;
  useSyncExternalStore(
    useCallback(
      check => navigation.addListener('focus', () => afterNextFrame(check)),
      [navigation],
    ),
    () => wanted && navigation.isFocused(),
  );
  // A sheet that is opened before its screen has heard does not wait to read.
  const subscribed = useContext(InView) || navigation.isFocused();
  return { ...options, subscribed };
}

/** Selects from the store, and follows it only while its screen is in view. `select` must make no new object. */
export function useSelectorInView<T>(select: (state: AppState) => T) {
  const store = useStore<AppState>();
  const navigation = useNavigation();
  const follow = useCallback(
    (check: () => void) => {
      const stops = [
        navigation.addListener('focus', check),
        store.subscribe(() => navigation.isFocused() && check()),
      ];
      return () => stops.forEach(stop => stop());
    },
    [navigation, store],
  );
  return useSyncExternalStore(follow, () => select(store.getState()));
}
