import type { Parent } from '@hoopbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** The signed-in account, with its current branch. */
  parent: Parent | null;
  /** What was typed to sign in, offered again after an expiry. */
  identifier: string;
  expired: boolean;
  childId: string | null;
}

const initialState: SessionState = {
  parent: null,
  identifier: '',
  expired: false,
  childId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _,
      { payload }: PayloadAction<{ parent: Parent; identifier: string }>,
    ) => ({ ...initialState, ...payload }),
    signedOut: () => initialState,
    signInExpired: ({ identifier }) => ({
      ...initialState,
      identifier,
      expired: true,
    }),
    accountUpdated(state, { payload }: PayloadAction<Parent>) {
      if (state.parent?.id === payload.id) Object.assign(state.parent, payload);
    },
    childChosen(state, { payload }: PayloadAction<string>) {
      state.childId = payload;
    },
  },
});

export const {
  signedIn,
  signedOut,
  signInExpired,
  accountUpdated,
  childChosen,
} = sessionSlice.actions;
