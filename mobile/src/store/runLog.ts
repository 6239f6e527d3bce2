import type { NewRunEvent, Run } from '@hoopbell/domain';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountUpdated, signedOut, signInExpired } from './session';

export interface OwnEvent {
  event: NewRunEvent;
  sent?: boolean;
  /** Why the server would not take it. */
  refusal?: string;
}

export interface OwnLog {
  date: string;
  /** The run as it was at the last tap, so that its riders stay in view whatever the server now lists. */
  run: Run | null;
  /** Sent ones stay for the day, since the phone's copy of the run may be older than they are. */
  events: OwnEvent[];
}

export const isUnsent = ({ sent }: OwnEvent) => !sent;

type OfRun<T = unknown> = PayloadAction<T & { runId: string }>;

/** Leaves nothing of some runs but their unsent events, which hold no child's name or number. */
function forgetRiders(
  logs: Record<string, OwnLog>,
  isClosed: (log: OwnLog) => boolean,
) {
  for (const [id, log] of Object.entries(logs)) {
    if (!isClosed(log)) continue;
    const events = log.events.filter(isUnsent).map(({ event }) => ({ event }));
    if (events.length > 0) logs[id] = { date: log.date, run: null, events };
    else delete logs[id];
  }
}

/** What this phone has recorded on runs. An unsent event is a fact, and outlasts any sign-out. */
export const runLogSlice = createSlice({
  name: 'runLog',
  initialState: {} as Record<string, OwnLog>,
  reducers: {
    runTapped(
      state,
      {
        payload: { run, events },
      }: PayloadAction<{ run: Run; events: NewRunEvent[] }>,
    ) {
      const log = (state[run.id] ??= { date: run.date, run, events: [] });
      log.events.push(...events.map(event => ({ event })));
      const own = new Set(log.events.map(({ event }) => event.id));
      log.run = { ...run, events: run.events.filter(({ id }) => !own.has(id)) };
    },
    runEventsAnswered(
      state,
      {
        payload: { runId, ids, refusal },
      }: OfRun<{ ids: string[]; refusal?: string }>,
    ) {
      for (const own of state[runId]?.events ?? [])
        if (ids.includes(own.event.id))
          Object.assign(own, { sent: !refusal, refusal });
    },
    refusalsRetried(state, { payload }: OfRun) {
      for (const own of state[payload.runId]?.events ?? []) delete own.refusal;
    },
    refusalsDiscarded(state, { payload }: OfRun) {
      const log = state[payload.runId];
      if (log) log.events = log.events.filter(own => !own.refusal);
    },
    runDayBegan(state, { payload: today }: PayloadAction<string>) {
      for (const [id, log] of Object.entries(state))
        if (log.date < today && !log.events.some(isUnsent)) delete state[id];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountUpdated, (state, { payload: { workplaces } }) =>
        forgetRiders(
          state,
          ({ run }) =>
            run !== null && workplaces.every(({ id }) => id !== run.branchId),
        ),
      )
      .addMatcher(isAnyOf(signedOut, signInExpired), state =>
        forgetRiders(state, () => true),
      ),
  selectors: {
    countUnsentEvents: state =>
      Object.values(state).flatMap(log => log.events.filter(isUnsent)).length,
  },
});

export const {
  runTapped,
  runEventsAnswered,
  refusalsRetried,
  refusalsDiscarded,
  runDayBegan,
} = runLogSlice.actions;
export const { countUnsentEvents } = runLogSlice.selectors;
