import {
  after,
  byChild,
  careApi,
  currentRun,
  type NewRunEvent,
  type Rider,
  type Run,
  type RunDay,
  type RunEvent,
  runsApi,
  timeOfTap,
} from '@hoopbell/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useMemo, useRef } from 'react';
import { useSelectorInView } from '../../api/inView';
import { useRuntime } from '../../api/runtime';
import { useRead } from '../../api/useRead';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useAppSelector } from '../../store';
import {
  isUnsent,
  type OwnEvent,
  type OwnLog,
  runTapped,
} from '../../store/runLog';

/** A day's runs. The day's pupils and care notes are fetched with them, for when the signal goes. */
export function useRunDay(date: string, wanted = true) {
  const day = { id: useAdminBranchId(), date };
  const runs = useRead(runsApi.day, wanted ? day : null);
  const ridden = runs.data?.items.length ? day : null;
  useRead(runsApi.pupils, ridden);
  useRead(careApi.ofDay, ridden);
  return runs;
}

function withOwnLog(
  listed: Run | undefined,
  log: OwnLog | undefined,
): Run | undefined {
  const run = listed ?? log?.run;
  if (!run || !log) return listed;
  const known = byChild(run.riders);
  const dropped = (log.run?.riders ?? []).filter(
    rider => !known.has(rider.childId),
  );
  return currentRun(
    { ...run, events: [...log.events.map(own => own.event), ...run.events] },
    [...run.riders, ...dropped.map(rider => ({ ...rider, planned: false }))],
  );
}

const NO_EVENTS: OwnEvent[] = [];

/** A run as the server last gave it, with all that this phone has recorded. */
export function useRun(runId: string, listed: Run | undefined) {
  const log = useAppSelector(state => state.runLog[runId]);
  const run = useMemo(() => withOwnLog(listed, log), [listed, log]);
  return { run, own: log?.events ?? NO_EVENTS };
}

/** A screen that lies under a run does not follow its taps, which keeps them quick. */
export const useOwnLogs = () => useSelectorInView(state => state.runLog);

/** The same for a whole day. A run that the server no longer lists stays while it has unsent events. */
export function useOwnRuns(day: RunDay | undefined, date: string) {
  const branchId = useAdminBranchId();
  const logs = useOwnLogs();
  const listed = new Map(day?.items.map(run => [run.id, run]));
  const unsent = Object.values(logs).flatMap(({ run, events }) =>
    run?.date === date && run.branchId === branchId && events.some(isUnsent)
      ? run.id
      : [],
  );
  return [...new Set([...listed.keys(), ...unsent])].flatMap(
    id => withOwnLog(listed.get(id), logs[id]) ?? [],
  );
}

type Unstamped<E> = E extends unknown ? Omit<E, 'id' | 'at'> : never;
export type RunTap = Unstamped<NewRunEvent>;

/** Records the events of one tap. A `newcomer` is a child boarded on the spot. */
export type Recorder = (taps: RunTap[], newcomer?: Rider) => void;

/** The function stays the same from tap to tap, so that a tap redraws only the rows that it changes. */
export function useRecorder(run: Run): Recorder {
  const { store } = useRuntime();
  const latest = useRef(run);
  latest.current = run;

  return useCallback(
    (taps, newcomer) => {
      const shown = latest.current;
      const at = timeOfTap(
        shown.events,
        after(Date.now(), store.getState().device.clockSkewMs),
      );
      store.dispatch(
        runTapped({
          run: newcomer
            ? { ...shown, riders: [...shown.riders, newcomer] }
            : shown,
          events: taps.map(tap => ({ ...tap, id: nanoid(), at })),
        }),
      );
    },
    [store],
  );
}

export const undoing = (events: RunEvent[]) =>
  events.map(({ id }): RunTap => ({ type: 'undone', eventId: id }));
