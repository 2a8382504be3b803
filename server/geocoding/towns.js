import { isSpellingOf, nameKey, townNames } from "./spelling.js";
import { namesOf, townsFiledUnder } from "./townList.js";

const CLEARLY_LARGER = 5;

const isMainName = (town, key) =>
  townNames(town.name).some((name) => isSpellingOf(key, name));

/** The list also gives Münster as "Munster", which is another town's real name. */
function bearsName(town, key) {
  const spellings = namesOf(town).filter((name) => isSpellingOf(key, name));
  return (
    nameKey(town.name) === key ||
    (spellings.length > 0 && spellings.every((name) => nameKey(name) === key))
  );
}

/** The towns of this name, largest first. */
function namesakes(towns, key) {
  const spelled = towns.filter((town) =>
    namesOf(town).some((name) => isSpellingOf(key, name)),
  );
  const proper = spelled.filter((town) => !town.lesser);
  const pool = proper.length > 0 ? proper : spelled;
  const exact = pool.filter((town) => bearsName(town, key));
  const ranked = (exact.length > 0 ? exact : pool).sort(
    (a, b) => b.people - a.people,
  );
  // Freiberg is listed as "Freiburg" too, but is no rival to the larger town that is so called.
  const isCalled = (town) => isMainName(town, key);
  return ranked.length > 0 && isCalled(ranked[0])
    ? ranked.filter(isCalled)
    : ranked;
}

/** "Frankfurt am Main" for "Frankfurt a. M.". */
async function inFull(city, country) {
  const wordsOf = (name) => name.split(/[ .]+/).filter(Boolean).map(nameKey);
  const typed = wordsOf(city);
  const towns = await townsFiledUnder(nameKey(townNames(city).at(-1)), country);
  const isMeant = (name) => {
    const words = wordsOf(name);
    return (
      words.length === typed.length &&
      words.every((word, at) => word.startsWith(typed[at]))
    );
  };
  const names = towns.flatMap((town) => namesOf(town).find(isMeant) ?? []);
  return names.length === 1 ? names[0] : city;
}

/** The list's main name is often the English one, so "München" gets "München (Munich)". */
function shownName(town, key) {
  if (isMainName(town, key)) return town.name;
  const spellings = town.otherNames.filter((name) => isSpellingOf(key, name));
  const withUmlauts = spellings.find((name) => /[äöü]/i.test(name));
  const name = withUmlauts ?? spellings[0];
  return name.includes(town.name) ? name : `${name} (${town.name})`;
}

function described(town, key) {
  return {
    lat: town.lat,
    lng: town.lng,
    keys: [...new Set(namesOf(town).map(nameKey))],
    // How far from its centre a town's addresses may lie: 16 km for 5,000 people, 46 km for Berlin.
    reach: 15_000 + 17 * Math.sqrt(town.people),
    place: {
      lat: town.lat,
      lng: town.lng,
      placeId: `geonames:${town.id}`,
      placeName: `${shownName(town, key)}, ${town.country}`,
      precision: "town",
    },
  };
}

/**
 * What the town list says of a name: `{ town }`, `{ ambiguous: true }` where
 * no town of that name is clearly the largest, or `{}` where it has none.
 */
export async function findTown(city, country) {
  const isAbbreviated = / \p{L}\./u.test(city);
  const key = nameKey(isAbbreviated ? await inFull(city, country) : city);
  if (!key) return {};
  const [largest, next] = namesakes(await townsFiledUnder(key, country), key);
  if (!largest) return {};
  // The list has 0 where it does not know the number of people.
  if (next && largest.people < CLEARLY_LARGER * Math.max(next.people, 1))
    return { ambiguous: true };
  return { town: described(largest, key) };
}
