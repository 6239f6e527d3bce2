import {
  type ChatMessage,
  mergeMessages,
  type newsApi,
  type Output,
} from '@hoopbell/domain';
import {
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { signedOut, signInExpired } from './session';

interface Timeline {
  /** Newest first. Pins and changes may lie further back than the history read so far. */
  messages: ChatMessage[];
  readSeq: number;
  /** Every change up to this one is known. Unset until the first page has come. */
  revision?: number;
  /** The oldest message of the history read so far, while there are older ones. */
  cursor?: string;
}

const EMPTY_TIMELINE: Timeline = { messages: [], readSeq: 0 };

type Timelines = Record<string, Timeline>;
type InRoom<T> = PayloadAction<T & { branchId: string }>;

function add(state: Timelines, branchId: string, items: ChatMessage[]) {
  // Merged outside the draft, which would otherwise wrap thousands of messages.
  const known = original(state)?.[branchId] ?? EMPTY_TIMELINE;
  const messages =
    items.length > 0 ? mergeMessages(known.messages, items) : known.messages;
  return (state[branchId] = { ...known, messages });
}

/** Each room's messages. They stay out of the query cache, which would read every page again after each save. */
export const timelinesSlice = createSlice({
  name: 'timelines',
  initialState: {} as Timelines,
  reducers: {
    /** Live events leave the revision alone: something before them may have been missed. */
    heard(state, { payload }: InRoom<{ items: ChatMessage[] }>) {
      add(state, payload.branchId, payload.items);
    },
    caughtUp(state, { payload }: InRoom<{ items: ChatMessage[] }>) {
      const timeline = add(state, payload.branchId, payload.items);
      timeline.revision = payload.items.at(-1)?.revision ?? timeline.revision;
    },
    pageRead(
      state,
      { payload }: InRoom<Output<typeof newsApi.history> & { cursor?: string }>,
    ) {
      const { branchId, items, pins } = payload;
      if (payload.cursor !== state[branchId]?.cursor) return;
      const timeline = add(state, branchId, [...items, ...pins]);
      timeline.revision ??= payload.revision;
      timeline.cursor = payload.nextCursor;
    },
    readUpTo(state, { payload }: InRoom<{ seq: number }>) {
      add(state, payload.branchId, []).readSeq = payload.seq;
    },
    historyDropped(state) {
      for (const [branchId, { readSeq }] of Object.entries(state))
        state[branchId] = { ...EMPTY_TIMELINE, readSeq };
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedOut, signInExpired), () => ({})),
  selectors: {
    selectTimeline: (state, branchId: string) =>
      state[branchId] ?? EMPTY_TIMELINE,
  },
});

export const { heard, caughtUp, pageRead, readUpTo, historyDropped } =
  timelinesSlice.actions;
export const { selectTimeline } = timelinesSlice.selectors;
