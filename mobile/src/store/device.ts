import {
  deviceKeyLabel,
  type Language,
  MAX_DEVICE_KEYS,
} from '@hoopbell/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  /** Null follows the phone. */
  language: Language | null;
  /** The server's clock less this device's. */
  clockSkewMs: number;

  /** From this phone's sign-ins, newest first. A key does not tell whose it is. */
  keys: string[];
  /** The keys of sign-ins that ended here without the server hearing of it. */
  signOutsOwed: string[];
}

const initialState: DeviceState = {
  language: null,
  clockSkewMs: 0,
  keys: [],
  signOutsOwed: [],
};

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
    keyReceived(state, { payload }: PayloadAction<string>) {
      const others = state.keys.filter(
        key => deviceKeyLabel(key) !== deviceKeyLabel(payload),
      );
      state.keys = [payload, ...others].slice(0, MAX_DEVICE_KEYS);
    },
    signOutOwed(state, { payload }: PayloadAction<string>) {
      state.signOutsOwed = [...state.signOutsOwed, payload];
    },
    signOutTold(state, { payload }: PayloadAction<string>) {
      state.signOutsOwed = state.signOutsOwed.filter(key => key !== payload);
    },
  },
});

export const {
  languageChosen,
  clockCompared,
  keyReceived,
  signOutOwed,
  signOutTold,
} = deviceSlice.actions;
