import { DAY, type Endpoint, type Input } from '@hoopbell/domain';
import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { AppState as Foreground } from 'react-native';
import type { Ports } from '../ports';
import { type AppState, type AppStore, createStore } from '../store';
import { relayed } from '../store/tabRelay';
import type { ApiError } from './ApiError';
import { createDiskCache } from './diskCache';
import { createLive } from './live';
import { createLostAnswers } from './lostAnswers';
import { createReachability } from './reachability';
import { guardSecondTries } from './secondTries';
import { createSession } from './session';
import { createTransport, type SendOptions } from './transport';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** A screen opened again within this time is not read again, unless something has changed. */
const FRESH_MS = 30_000;

function onChange<T>(
  store: AppStore,
  select: (state: AppState) => T,
  react: (value: T) => void,
) {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) react((last = value));
  });
}

/** Everything behind the screens, built from the ports. */
export function createRuntime(ports: Ports) {
  const tabs = ports.browser?.otherTabs;
  const { store, persistor, restored } = createStore(ports.storage, tabs);
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: FRESH_MS,
        gcTime: 7 * DAY,
        refetchOnWindowFocus: false,
        retry: (failures, error) => failures < 1 && error.status >= 500,
      },
      // By default a save made offline would wait, and be sent later by itself.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const language = () =>
    store.getState().device.language ?? ports.deviceLanguage;
  const transport = createTransport(ports, store, language);
  const reachability = createReachability(ports, store, transport);
  const cache = createDiskCache(ports.storage, queries);
  const lostAnswers = createLostAnswers(transport);
  const session = createSession(ports, store, lostAnswers.transport, cache);
  const live = createLive(ports, store, session);
  const stops: (() => void)[] = [];
  const keepers = new Set<() => void>();
  const keepOffline = () => keepers.forEach(keep => keep());

  /** Marks every read as outdated. Only the screen in view fetches at once. */
  function reread() {
    // Invalidating restarts only a read that a screen is showing. Any other that
    // is under way may have been answered before the change, yet would count as fresh.
    for (const query of queries
      .getQueryCache()
      .findAll({ fetchStatus: 'fetching' })) {
      if (query.isActive() && query.state.data !== undefined) continue;
      query.promise?.then(
        () =>
          queries.refetchQueries(
            { queryKey: query.queryKey, exact: true },
            { cancelRefetch: false },
          ),
        () => undefined,
      );
    }
    return queries.invalidateQueries();
  }

  function followSignIn() {
    if (store.getState().session.parent) live.connect();
    else live.hangUp();
  }

  function resume() {
    void lostAnswers.askAgain();
    void queries.invalidateQueries({}, { cancelRefetch: false });
    if (!store.getState().connection.live) followSignIn();
  }

  return {
    ports,
    store,
    persistor,
    queries,
    session,
    live,
    lostAnswers,
    unlessSavedBefore: guardSecondTries(store, transport, language),
    forgetReads: cache.empty,
    assertOnline: reachability.assertOnline,

    /** For after a write. */
    reread() {
      keepOffline();
      return reread();
    },

    /** Calls `keep` after a write, a notice or a new connection. */
    onOwnChange(keep: () => void) {
      keepers.add(keep);
      return () => {
        keepers.delete(keep);
      };
    },

    async call<E extends Endpoint>(
      endpoint: E,
      input: Input<E>,
      options?: SendOptions,
    ) {
      if (endpoint.method !== 'GET') await reachability.assertOnline();
      return session.send(endpoint, input, options);
    },

    async start() {
      await restored;
      const restoring = session.restore();
      // News from other tabs is acted on in order, and after this tab's own start.
      let hearing: Promise<unknown> = restoring;
      const stopHearing = tabs?.listen(news => {
        hearing = hearing.then<unknown>(() =>
          news.type === 'stored'
            ? store.dispatch(relayed(news.action))
            : session.follow(news),
        );
      });
      await restoring;
      const foreground = Foreground.addEventListener(
        'change',
        state => state === 'active' && resume(),
      );
      stops.push(
        () => foreground.remove(),
        () => stopHearing?.(),
        reachability.watch(),
        onChange(store, state => state.session.parent?.id, followSignIn),
        onChange(
          store,
          state => state.session.accessLosses,
          losses => {
            if (!losses) return;
            void cache.empty();
            ports.sharing
              .forgetFiles()
              .catch((error: Error) => ports.crashes?.report(error));
          },
        ),
        onChange(
          store,
          state => state.connection.offline,
          offline => offline || resume(),
        ),
        live.subscribe(({ type }) => {
          if (type === 'ready') resume();
          if (['roster', 'shuttle', 'notice'].includes(type)) void reread();
          if (type === 'ready' || type === 'notice') keepOffline();
        }),
      );
      followSignIn();
    },

    stop() {
      stops.splice(0).forEach(stop => stop());
      live.hangUp();
      cache.stop();
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime() {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs App above it');
  return runtime;
}
