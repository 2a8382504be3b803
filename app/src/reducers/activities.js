import { createSelector } from "@reduxjs/toolkit";
import { newestFirst } from "./newestFirst";
import { selectById } from "./records";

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
      .sort(newestFirst("at")),
);
