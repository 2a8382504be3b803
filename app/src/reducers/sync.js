import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
  name: "sync",
  initialState: {
    online: true,
    running: false,
    pending: 0,
    failed: 0,
    lastSyncAt: null,
    error: null,
  },
  reducers: {
    syncStatusChanged: (state, { payload }) =>
      void Object.assign(state, payload),
    connectivityChanged: (state, { payload }) => void (state.online = payload),
  },
});

export const syncReducer = slice.reducer;
export const { syncStatusChanged, connectivityChanged } = slice.actions;

export const selectSync = (state) => state.sync;
export const selectIsOnline = (state) => state.sync.online;
