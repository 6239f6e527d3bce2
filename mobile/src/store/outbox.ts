import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './session';
import { caughtUp, heard, pageRead } from './timelines';

export interface Unsent {
  clientId: string;
  branchId: string;
  body: string;
}

interface OutboxState {
  ownerId: string | null;
  /** What stands in each room's composer. */
  typed: Record<string, string>;
  /** Newest first. */
  unsent: Unsent[];
}

const initialState: OutboxState = { ownerId: null, typed: {}, unsent: [] };

/** Words that no room has yet. They outlast a restart and an expired sign-in. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    typed(state, { payload }: PayloadAction<Omit<Unsent, 'clientId'>>) {
      state.typed[payload.branchId] = payload.body;
    },
    submitted(state, { payload }: PayloadAction<Unsent>) {
      delete state.typed[payload.branchId];
      state.unsent.unshift(payload);
    },
    discarded(state, { payload }: PayloadAction<string>) {
      state.unsent = state.unsent.filter(each => each.clientId !== payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(signedIn, (state, { payload: { parent } }) =>
        state.ownerId === parent.id
          ? state
          : { ...initialState, ownerId: parent.id },
      )
      .addMatcher(isAnyOf(heard, caughtUp, pageRead), (state, { payload }) => {
        const left = state.unsent.filter(({ clientId }) =>
          payload.items.every(message => message.clientId !== clientId),
        );
        if (left.length < state.unsent.length) state.unsent = left;
      }),
});

export const { typed, submitted, discarded } = outboxSlice.actions;
