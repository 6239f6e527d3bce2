import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false, live: false },
  reducers: {
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.offline = payload;
    },
    liveChanged(state, { payload }: PayloadAction<boolean>) {
      state.live = payload;
    },
  },
});

export const { offlineChanged, liveChanged } = connectionSlice.actions;
