import type { Language } from '@hoopbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  /** Null follows the phone. */
  language: Language | null;
  /** The server's clock less this device's. */
  clockSkewMs: number;
}

const initialState: DeviceState = { language: null, clockSkewMs: 0 };

/** What belongs to the phone, and so outlasts a sign-out. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.clockSkewMs = payload;
    },
  },
});

export const { languageChosen, clockCompared } = deviceSlice.actions;
