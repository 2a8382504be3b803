import { createSelector, createSlice } from "@reduxjs/toolkit";
import { selectByParent, selectRecord } from "./records";
import { selectInDemo } from "./session";

const slice = createSlice({
  name: "uploads",
  initialState: {
    /** The items that the server has not confirmed, oldest first. */
    byId: {},
    /** From 0 to 1, for those under way. */
    progress: {},
    /** Confirmed items, whose records get their `remoteKey` only with the next pull. */
    confirmed: {},
    paused: false,
  },
  reducers: {
    uploadsChanged(state, { payload: items }) {
      for (const item of items) {
        state.byId[item.id] = item;
        delete state.progress[item.id];
      }
    },
    uploadsConfirmed(state, { payload: ids }) {
      for (const id of ids) {
        state.confirmed[id] = true;
        delete state.byId[id];
        delete state.progress[id];
      }
    },
    uploadDropped: (state, { payload: id }) => void delete state.byId[id],
    uploadProgressed: (state, { payload: { id, share } }) =>
      void (state.progress[id] = share),
    uploadsPaused: (state, { payload }) => void (state.paused = payload),
  },
});

export const uploadsReducer = slice.reducer;
export const {
  uploadsChanged,
  uploadsConfirmed,
  uploadDropped,
  uploadProgressed,
  uploadsPaused,
} = slice.actions;

export const selectUploads = createSelector(
  (state) => state.uploads.byId,
  (byId) => Object.values(byId),
);

const UPLOADED = { uploadState: "uploaded" };

/**
 * An item's queue row, or undefined when this device has nothing to upload for it. A confirmed item
 * reads "uploaded" at least until its record has a `remoteKey`.
 */
export const selectUpload = ({ uploads }, mediaId) =>
  uploads.byId[mediaId] ?? (uploads.confirmed[mediaId] ? UPLOADED : undefined);

export const selectPendingUploadCount = (state) =>
  selectInDemo(state) ? 0 : selectUploads(state).length;

export const selectHasFailedUploads = (state) =>
  selectUploads(state).some(({ uploadState }) => uploadState === "failed");

export const selectUploadProgress = (state, mediaId) =>
  state.uploads.progress[mediaId] ?? 0;

const selectPropertyIdByViewing = createSelector(
  (state) => selectByParent(state, "Viewing"),
  (byProperty) =>
    new Map(
      Object.values(byProperty)
        .flatMap(Object.values)
        .map(({ id, propertyId }) => [id, propertyId]),
    ),
);

export const selectUploadProperty = (state, { viewingId }) =>
  selectRecord(
    state,
    "Property",
    selectPropertyIdByViewing(state).get(viewingId),
  );

export const selectUploadsPaused = (state) => state.uploads.paused;

/** A queue state, "local" in the demo, or "elsewhere" while another device has yet to upload it. */
export function selectUploadState(state, { id, remoteKey }) {
  const { uploadState } = selectUpload(state, id) ?? {};
  if (selectInDemo(state)) return uploadState === "failed" ? "failed" : "local";
  return uploadState ?? (remoteKey ? "uploaded" : "elsewhere");
}
