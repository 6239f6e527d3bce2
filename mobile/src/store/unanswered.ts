import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

interface SentWrite {
  key: string;
  /** Its method and path. What it said is not kept. */
  call: string;
  at: number;
}

const KEPT = 20;

/** Staff's writes whose outcome nobody has been shown. They outlast their screen and a restart. */
export const unansweredSlice = createSlice({
  name: 'unanswered',
  initialState: [] as SentWrite[],
  reducers: {
    writeSent: (state, { payload }: PayloadAction<SentWrite>) =>
      [...state.filter(({ key }) => key !== payload.key), payload].slice(-KEPT),
    writeAnswered: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ key }) => key !== payload),
  },
  extraReducers: builder => builder.addCase(signedOut, () => []),
});

export const { writeSent, writeAnswered } = unansweredSlice.actions;
