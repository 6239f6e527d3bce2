import { careApi, type RunDay, runsApi } from '@hoopbell/domain';
import { useEffect } from 'react';
import { useRuntime } from '../../api/runtime';
import { readQuery } from '../../api/useRead';
import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { runDayBegan } from '../../store/runLog';
import { sendRunEvents } from './sendRunEvents';
import { useSharedListsLogged } from './useShareList';

/** Whichever screen is in view, sends what was recorded on runs, and keeps today's runs and their care notes fresh for when the signal goes. */
export function useRunsKept() {
  const runtime = useRuntime();
  const { adminBranchId: id } = useAccount();
  const date = useToday();
  useSharedListsLogged();

  useEffect(() => {
    if (!id) return;
    const { store, live, queries, call } = runtime;
    const runs = readQuery(call, runsApi.day, { id, date });
    store.dispatch(runDayBegan(date));
    const stops = [
      sendRunEvents(runtime),
      live.subscribe(({ type }) => {
        if (
          !['ready', 'roster', 'shuttle'].includes(type) ||
          !queries.getQueryData<RunDay>(runs.queryKey)?.hasVans
        )
          return;
        for (const kept of [runsApi.day, runsApi.pupils, careApi.ofDay])
          void queries.prefetchQuery(readQuery(call, kept, { id, date }));
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [runtime, id, date]);
}
