import { currencyOf } from "@acquisition-crm/core";
import { selectProperty } from "../reducers/deals";
import { activity, saveEdits } from "./records";

/** Makes a what-if price the property's price, and logs the change. `format` words the amounts. */
export const adoptPrice =
  (propertyId, purchasePrice, format) => (dispatch, getState) => {
    const property = selectProperty(getState(), propertyId);
    const [from, to] = [property.purchasePrice, purchasePrice].map((price) =>
      format.money(price, currencyOf(property.country)),
    );
    return dispatch(
      saveEdits(
        { entity: "Property", id: propertyId, fields: { purchasePrice } },
        activity("note", `Price changed from ${from} to ${to}`, { propertyId }),
      ),
    );
  };
