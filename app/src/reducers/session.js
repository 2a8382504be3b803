import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
  name: "session",
  initialState: {
    /** "changing", "ready", or "blocked" when the stored data cannot be opened. */
    status: "changing",
    problem: null,
    user: null,
    inDemo: false,
    hasSandbox: false,
    serverUrl: null,
  },
  reducers: {
    sessionChanging: () => {},
    sessionReady: (state, { payload }) => ({
      ...state,
      ...payload,
      status: "ready",
    }),
    sessionBlocked: (state, { payload }) => ({
      ...state,
      problem: payload,
      status: "blocked",
    }),
  },
});

export const sessionReducer = slice.reducer;
export const { sessionChanging, sessionReady, sessionBlocked } = slice.actions;

export const selectSession = (state) => state.session;
export const selectInDemo = (state) => state.session.inDemo;
export const selectIsSignedIn = (state) => state.session.user !== null;
export const selectHasWorkspace = (state) =>
  selectIsSignedIn(state) || selectInDemo(state);
