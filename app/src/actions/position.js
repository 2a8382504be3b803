// What can be done with a viewing's stored position. None of it asks the device again.
import { addressKey } from "@acquisition-crm/core";
import { saveEdits } from "./records";

export const removePosition = (viewingId) =>
  saveEdits({
    entity: "Viewing",
    id: viewingId,
    fields: { lat: null, lng: null, accuracy: null },
  });

export const adoptPosition = (property, { lat, lng }) =>
  saveEdits({
    entity: "Property",
    id: property.id,
    fields: {
      lat,
      lng,
      precision: "onSite",
      placeId: null,
      placeName: null,
      locatedAddress: addressKey(property),
    },
  });
