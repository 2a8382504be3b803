// Which of the index's localities a typed postcode and town mean.
import { clusters, metresFromBox } from "./geometry.js";
import { dotlessKey, nameKey, postcodeKey, townNames } from "./spelling.js";

const TOWN_GAP = 15_000;

export const townOf = (locality) => locality.city ?? locality.names[0] ?? null;

/** Tests names against the keys. A city's thousand localities share few names, so verdicts are kept. */
function nameTest(keys) {
  const verdicts = new Map([[null, false]]);
  const isKey = (form) =>
    keys.includes(nameKey(form)) || keys.includes(dotlessKey(form));
  return (name) => {
    if (!verdicts.has(name)) verdicts.set(name, townNames(name).some(isKey));
    return verdicts.get(name);
  };
}

const hasName = (isMeant) => (locality) =>
  isMeant(locality.city) || locality.names.some(isMeant);

const isWithin = (metres, points) => (locality) =>
  points.some((point) => metresFromBox(point, locality) <= metres);

/** Without a postcode to go by, the town list decides between towns of one name. */
function inListedTown(named, postcode, { town, ambiguous }) {
  if (ambiguous) return [];
  if (!town && clusters(named, TOWN_GAP).length > 1) return [];
  const inTown = town ? named.filter(isWithin(town.reach, [town])) : named;
  // A postcode of another region means a namesake that was not imported.
  const postcodes = inTown.map((at) => at.postcodeKey).filter(Boolean);
  const isElsewhere =
    postcodes.length > 0 &&
    !postcodes.some((known) => known.startsWith(postcode.slice(0, 2)));
  return isElsewhere ? [] : inTown;
}

function keysOfTown(city, listed, withPostcode) {
  const keys = [nameKey(city), ...(listed.town?.keys ?? [])];
  if (withPostcode.some(hasName(nameTest(keys)))) return keys;
  // Beside its postcode, "Berlin-Mitte" or "Frankfurt a. M." is clear from its first part.
  const shortKeys = townNames(city.replace(/\s*-.*/, "")).map(nameKey);
  return withPostcode.some(hasName(nameTest(shortKeys))) ? shortKeys : keys;
}

/**
 * `localities` are where the street may be. Each says whether its `postcodeFits` and its
 * `cityFits` the typed ones: true, false, or null where either side has none.
 * `postal` are the localities that stand for the typed postcode, and `isPostcodeShared`
 * says that other towns have it too.
 */
export function findArea(tables, address, listed) {
  const inCountry = ({ country }) =>
    !country || !address.country || country === address.country;
  const postcode = postcodeKey(address.postcode);
  const withPostcode = tables
    .localitiesWithPostcode(postcode)
    .filter(inCountry);
  const countries = new Set(withPostcode.map(({ country }) => country));
  const byPostcodeAlone =
    address.country || countries.size === 1 ? withPostcode : [];

  const keys = address.city
    ? keysOfTown(address.city, listed, withPostcode)
    : byPostcodeAlone.map(townOf).filter(Boolean).map(nameKey);
  const isMeant = nameTest(keys);
  const named = tables
    .localitiesFiledUnder(keys)
    .filter(inCountry)
    .filter(hasName(isMeant));

  const { town } = listed;
  // Houses that name no town go by their postcode, unless the typed town is far from them.
  const isPostal = (locality) =>
    townOf(locality)
      ? hasName(isMeant)(locality)
      : !town || isWithin(town.reach, [town])(locality);
  const postal = address.city ? withPostcode.filter(isPostal) : byPostcodeAlone;
  const others = named.filter(({ id }) => !postal.some((at) => at.id === id));
  const localities =
    postal.length > 0
      ? [...postal, ...others.filter(isWithin(TOWN_GAP, postal))]
      : inListedTown(named, postcode, listed);

  const judged = (locality) =>
    Object.assign(locality, {
      postcodeFits:
        postcode && locality.postcodeKey
          ? locality.postcodeKey === postcode
          : null,
      cityFits: address.city && locality.city ? isMeant(locality.city) : null,
    });
  const isTownUnknown = !town && localities.length === 0;
  return {
    localities: localities.map(judged),
    postal: isTownUnknown ? byPostcodeAlone : postal,
    isPostcodeShared: !withPostcode.every(isPostal),
  };
}
