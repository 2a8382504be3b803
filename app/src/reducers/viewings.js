export const viewingsReducer = (state = {}) => state;
