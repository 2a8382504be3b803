const EXTENTS = {
  street: "street",
  postcode: "postcode area",
  town: "town centre",
};

/** Says that a position is not the house itself, and which place matched. */
export const approximateNote = ({ precision, placeName }) =>
  `Approximate position (${EXTENTS[precision]})${placeName ? `: ${placeName}` : ""}`;
