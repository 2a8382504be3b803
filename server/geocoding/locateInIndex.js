import { formatAddress, metresBetween } from "#core";
import { findArea, townOf } from "./area.js";
import { centreOf, leastBy } from "./geometry.js";
import { locateOnStreet } from "./locateOnStreet.js";
import { nameKey } from "./spelling.js";

// Mistagged houses can be anywhere, and must not pull a centre towards them.
const STRAY_DISTANCE = 15_000;

function heartOf(localities) {
  const largest = leastBy(localities, (locality) => -locality.houses);
  const around = localities.filter(
    (locality) => metresBetween(locality, largest) <= STRAY_DISTANCE,
  );
  return { ...largest, ...centreOf(around) };
}

function postcodePlace(postal) {
  const heart = heartOf(postal);
  return {
    ...heart,
    placeId: `postcode:${heart.country ?? ""}:${heart.postcodeKey}`,
    placeName: formatAddress({ postcode: heart.postcode, city: townOf(heart) }),
    precision: "postcode",
  };
}

/** A village or quarter that the extract knows and the town list does not. */
function townPlace(localities, city) {
  const heart = heartOf(localities);
  const key = nameKey(city);
  const name = heart.names.find((known) => nameKey(known) === key);
  return {
    ...heart,
    placeId: `town:${heart.country ?? ""}:${key}`,
    placeName: [name ?? townOf(heart), heart.country]
      .filter(Boolean)
      .join(", "),
    precision: "town",
  };
}

/** The best place that the imported addresses give, or null to leave it to the town list. */
export function locateInIndex(tables, address, listed) {
  const area = findArea(tables, address, listed);
  for (const reading of address.readings) {
    const place = locateOnStreet(tables, area, reading);
    if (place) return place;
  }
  if (area.postal.length > 0) return postcodePlace(area.postal);
  if (area.localities.length > 0 && !listed.town)
    return townPlace(area.localities, address.city);
  return null;
}
