import { createSelector } from "@reduxjs/toolkit";
import { selectById } from "./records";

const newestFirst = (a, b) => (a.at + a.id < b.at + b.id ? 1 : -1);

/** The loaded Activities whose `field`, "propertyId" or "contactId", is `id`. */
export const selectActivities = createSelector(
  [
    (state) => selectById(state, "Activity"),
    (_, field) => field,
    (_, field, id) => id,
  ],
  (byId, field, id) =>
    Object.values(byId)
      .filter((activity) => activity[field] === id)
      .sort(newestFirst),
);
