import { inLabelOrder } from "@acquisition-crm/core";
import { createSelector } from "@reduxjs/toolkit";
import { selectById, selectRecord } from "./records";

export const selectProperty = (state, propertyId) =>
  selectRecord(state, "Property", propertyId);

const selectUnits = createSelector(
  [(state, propertyId) => selectById(state, "Unit", propertyId)],
  (units) => inLabelOrder(Object.values(units)),
);

/** What `calculate` takes, or undefined for a property that is gone. */
export const selectDeal = createSelector(
  [
    selectProperty,
    selectUnits,
    (state, propertyId) =>
      selectRecord(state, "CalcInputs", propertyId, propertyId),
  ],
  (property, units, inputs) => property && { property, units, inputs },
);
