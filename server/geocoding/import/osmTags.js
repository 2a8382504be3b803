// What OpenStreetMap's tags say about addresses, streets and boundaries.
import { withoutTitle } from "../spelling.js";

// Tracks and paths are left out: they bear the names of the places that they lead to.
const STREET_KINDS = new Set([
  "primary",
  "secondary",
  "tertiary",
  "unclassified",
  "residential",
  "living_street",
  "pedestrian",
]);

const ADDRESS_TAGS = [
  "addr:housenumber",
  "addr:street",
  "addr:place",
  "addr:postcode",
  "addr:city",
  "addr:suburb",
  "addr:country",
];

export const WANTED_TAGS = {
  node: ADDRESS_TAGS,
  way: [...ADDRESS_TAGS, "highway", "name", "boundary", "admin_level"],
  relation: true,
};

const text = (value) => value?.trim() || null;

const countryCode = (value) =>
  /^([A-Z]{2})(-|$)/.exec(value ?? "")?.[1] ?? null;

/** A house's address. It may lack the street, which a relation can supply. */
export function addressIn(tags) {
  const number = text(tags["addr:housenumber"]);
  if (!number) return null;
  const place = text(tags["addr:place"]);
  return {
    number,
    street: text(tags["addr:street"]) ?? place,
    postcode: text(tags["addr:postcode"]),
    city: text(tags["addr:city"]),
    quarter: place ?? text(tags["addr:suburb"]),
    country: countryCode(tags["addr:country"]?.toUpperCase()),
  };
}

export const streetIn = (tags) =>
  STREET_KINDS.has(tags.highway) ? text(tags.name) : null;

export const associatedStreetIn = (tags) =>
  tags.type === "associatedStreet" ? text(tags.name) : null;

export function boundaryIn(tags) {
  if (tags.boundary === "postal_code" && text(tags.postal_code))
    return { postcode: text(tags.postal_code) };
  const level = Number(tags.admin_level);
  if (tags.boundary !== "administrative" || !level || !text(tags.name))
    return null;
  const country = countryCode(tags["ISO3166-1"] ?? tags["ISO3166-2"]);
  return { level, name: withoutTitle(text(tags.name)), country };
}

const STATE_LEVEL = 4;
const MUNICIPAL_LEVEL = 8;

/**
 * Completes an address from the boundaries around it. Its town is the smallest unit down to
 * a municipality: Berlin is a state, but the canton of Zürich is not the town.
 */
export function localityOf(address, boundaries) {
  const units = boundaries
    .filter(({ level }) => level >= STATE_LEVEL)
    .sort((a, b) => a.level - b.level);
  const town = units.findLast(({ level }) => level <= MUNICIPAL_LEVEL);
  const quarters = units.filter(({ level }) => level > MUNICIPAL_LEVEL);
  const names = [
    town?.name,
    ...quarters.map(({ name }) => name),
    address.quarter,
  ];
  const fromBoundary = (field) => boundaries.find((at) => at[field])?.[field];
  return {
    country: fromBoundary("country") ?? address.country,
    postcode: address.postcode ?? fromBoundary("postcode") ?? null,
    city: address.city,
    names: [...new Set(names.filter(Boolean))],
  };
}
