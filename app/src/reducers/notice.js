import { createSlice } from "@reduxjs/toolkit";

const slice = createSlice({
  name: "notice",
  initialState: null,
  reducers: {
    noticeShown: (_, { payload }) => ({ message: payload, isProblem: false }),
    /** Stays until the person dismisses it. */
    problemShown: (_, { payload }) => ({ message: payload, isProblem: true }),
    noticeDismissed: () => null,
  },
});

export const noticeReducer = slice.reducer;
export const { noticeShown, problemShown, noticeDismissed } = slice.actions;

export const selectNotice = (state) => state.notice;
