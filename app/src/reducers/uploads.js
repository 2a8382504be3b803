export const uploadsReducer = (state = {}) => state;

export const selectPendingUploadCount = (state) =>
  Object.keys(state.uploads).length;
