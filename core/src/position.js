export const ADDRESS_FIELDS = [
  "street",
  "number",
  "postcode",
  "city",
  "country",
];

export const POSITION_FIELDS = [
  "lat",
  "lng",
  "placeId",
  "precision",
  "placeName",
  "locatedAddress",
];

/** The value of `locatedAddress` for a position that was found for this address. */
export const addressKey = (address) =>
  ADDRESS_FIELDS.map((field) => address[field] ?? "").join("|");

export const locatesAnotherAddress = ({ locatedAddress }, address) =>
  locatedAddress != null && locatedAddress !== addressKey(address);

/** A property's position, or null when it has none for its present address. */
export function positionOf(property) {
  const { lat, lng, precision, placeName } = property;
  if (lat == null || lng == null || locatesAnotherAddress(property, property))
    return null;
  const exact =
    precision == null || precision === "house" || precision === "onSite";
  return { lat, lng, precision, placeName, exact };
}

/** "Lindenstraße 12, 10969 Berlin", leaving out what is missing. */
export function formatAddress({ street, number, postcode, city }) {
  const join = (parts, separator) => parts.filter(Boolean).join(separator);
  return join([join([street, number], " "), join([postcode, city], " ")], ", ");
}

export const hasAddress = ({ street, postcode, city }) =>
  Boolean(street || postcode || city);

/** A lookup that finds nothing stores its `locatedAddress` too, so that it is not repeated. */
export const awaitsLookup = (property) =>
  hasAddress(property) &&
  !positionOf(property) &&
  property.locatedAddress !== addressKey(property);
