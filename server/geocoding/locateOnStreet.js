// Picks a street and a house. Wherever another building could be meant, the answer is only `street`.
import { formatAddress, metresBetween } from "#core";
import { townOf } from "./area.js";
import { centreOf, clusters, leastBy, metresFromBox } from "./geometry.js";
import { housesNumbered, numberKey } from "./houseNumbers.js";
import { isSpellingOf, nameKey } from "./spelling.js";

// Further apart than this, points of one name are two streets.
const STREET_GAP = 1500;
// An outline, its entrance and the shops in it often all carry the address.
const SAME_SITE = 100;
// So do a house and its garage. Further apart, one of two outlines is mistagged.
const SAME_PLOT = 50;
// How far from a postcode's known houses a house with no postcode may lie.
const POSTCODE_MARGIN = 2000;

/** Those that pass, or all if none does. */
function preferring(items, test) {
  const passing = items.filter(test);
  return passing.length > 0 ? passing : items;
}

const areWithin = (metres, points) =>
  points.every((point) => metresBetween(point, points[0]) <= metres);

/** The one house that all of these stand for, or null where they are several or none. */
export function soleHouse(houses) {
  const outlines = houses.filter(({ osmId }) => !osmId.startsWith("node"));
  const isOne = areWithin(SAME_SITE, houses) && areWithin(SAME_PLOT, outlines);
  return (isOne && (outlines[0] ?? houses[0])) || null;
}

function pointsNamed(tables, localities, street) {
  const key = nameKey(street);
  const byId = new Map(localities.map((locality) => [locality.id, locality]));
  const filed = tables.pointsFiledUnder(key, [...byId.keys()]);
  const names = preferring(
    [...new Set(filed.map((point) => point.street))].filter((name) =>
      isSpellingOf(key, name),
    ),
    (name) => nameKey(name) === key,
  );
  return filed
    .filter((point) => names.includes(point.street))
    .map((point) => ({ ...point, locality: byId.get(point.locality) }));
}

function isNotContradicted(points, field) {
  const verdicts = points.map(({ locality }) => locality[field]);
  return verdicts.includes(true) || !verdicts.includes(false);
}

function placeAt(point, precision) {
  const { street, locality } = point;
  return {
    lat: point.lat,
    lng: point.lng,
    placeId: `osm:${point.osmId}`,
    placeName: formatAddress({
      street,
      number: precision === "house" ? point.number : null,
      postcode: locality.postcode,
      city: townOf(locality),
    }),
    precision,
  };
}

/** The house with the nearest number, or else the middle of the street. */
function nearestPoint(points, number) {
  const digitsOf = (text) => parseInt(numberKey(text ?? ""), 10);
  const wanted = digitsOf(number);
  const gapTo = (point) => Math.abs(digitsOf(point.number) - wanted);
  const numbered = points.filter((point) => gapTo(point) >= 0);
  if (numbered.length > 0) return leastBy(numbered, gapTo);
  const centre = centreOf(points);
  return leastBy(points, (point) => metresBetween(point, centre));
}

export function locateOnStreet(tables, area, reading) {
  const { localities, postal, isPostcodeShared } = area;
  const fitsPostcode = ({ locality, ...point }) =>
    locality.postcodeFits ??
    (postal.length === 0 ||
      postal.some((box) => metresFromBox(point, box) <= POSTCODE_MARGIN));
  const fitsCity = (point) => point.locality.cityFits !== false;

  const points = pointsNamed(tables, localities, reading.street);
  const streets = [
    (street) => isNotContradicted(street, "postcodeFits"),
    (street) => street.some(fitsPostcode),
    (street) => isNotContradicted(street, "cityFits"),
  ].reduce(preferring, clusters(points, STREET_GAP));

  const candidates = streets.flat();
  const house = soleHouse(
    [fitsPostcode, fitsCity].reduce(
      preferring,
      housesNumbered(candidates, reading.number),
    ),
  );
  if (!house) {
    if (streets.length !== 1) return null;
    return placeAt(nearestPoint(candidates, reading.number), "street");
  }

  const isTaggedWithCity = candidates.some((at) => at.locality.cityFits);
  // A street can run on into the next village and start counting again.
  const isInOtherVillage = !fitsCity(house) && isTaggedWithCity;
  const isInAnyVillage =
    isPostcodeShared && !townOf(house.locality) && !isTaggedWithCity;
  const isCertain =
    streets.length === 1 &&
    fitsPostcode(house) &&
    !isInOtherVillage &&
    !isInAnyVillage;
  return placeAt(house, isCertain ? "house" : "street");
}
