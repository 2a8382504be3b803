import { createSlice } from "@reduxjs/toolkit";

const positionKey = ({ lat, lng }) => `${lat},${lng}`;

const slice = createSlice({
  name: "places",
  initialState: {
    /** By property: `{ address, cause }`. A lookup is under way until it has a cause of failure. */
    lookups: {},
    /** By position: `{ staticMapUrl, streetViewUrl }`. */
    mapLinks: {},
  },
  reducers: {
    lookupChanged: (state, { payload }) =>
      void (state.lookups[payload.propertyId] = payload.lookup),
    mapLinksLoaded: (state, { payload }) =>
      void (state.mapLinks[positionKey(payload.position)] = payload.links),
  },
});

export const placesReducer = slice.reducer;
export const { lookupChanged, mapLinksLoaded } = slice.actions;

export const selectLookup = (state, propertyId) =>
  state.places.lookups[propertyId];

export const selectMapLinks = (state, position) =>
  position ? state.places.mapLinks[positionKey(position)] : undefined;
