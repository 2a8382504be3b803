// A wider span is more likely a number of another kind, as in Queens, than one building.
const WIDEST_RANGE = 20;

/** One key for "12a", "12 A" and "Nr. 012a", and one for "12-14" and "12 bis 14". */
export const numberKey = (number) =>
  number
    .replace(/[¼½¾⅓⅔]/, " $&")
    .normalize("NFKC")
    // "12 1/2" is a house of its own, not a list.
    .replace(/\s+(\d)[/⁄](\d+)/, "_$1/$2")
    .toLowerCase()
    .replace(/^\s*(nr|no|#)\.?/, "")
    .replace(/\p{Pd}|bis(?=\s*\d)/gu, "-")
    .replace(/[,+&]|und|(?<=\d)\s+(?=\d)/g, ";")
    .replace(/[\s.]/g, "")
    .replace(/^0+(?=\d)/, "")
    .replace(/^(\d+)-(?=[a-z]$)/, "$1");

function steps(first, last, step) {
  const values = [];
  for (let value = first; value <= last; value += step) values.push(value);
  return values;
}

function spelledOut(part) {
  const letters = /^(\d+)([a-z])([-/])\1?([a-z])$/.exec(part);
  if (letters) {
    const [, digits, first, mark, last] = letters;
    const codes = steps(first.charCodeAt(0), last.charCodeAt(0), 1);
    const all = mark === "/" ? [first, last] : String.fromCharCode(...codes);
    return [...all].map((letter) => digits + letter);
  }
  const range = /^(\d{1,6}[a-z]?)-(\d{1,6}[a-z]?)$/.exec(part);
  if (!range) return [part];
  const ends = range.slice(1);
  const [first, last] = ends.map((end) => parseInt(end, 10));
  if (last < first || last - first > WIDEST_RANGE) return [part];
  // The numbers of the other parity are across the street.
  const between = (last - first) % 2 ? [] : steps(first + 2, last - 2, 2);
  return [ends[0], ...between.map(String), ends[1]];
}

/** The single numbers in a key: 12, 14 and 16 in "12-16", 39a and 39b in "39a/b". */
const numbersIn = (key) => key.split(";").filter(Boolean).flatMap(spelledOut);

/** Those of the houses that bear the typed number: as written, or else within a list or range. */
export function housesNumbered(houses, typed) {
  const key = numberKey(typed);
  if (!key) return [];
  const numbered = houses.filter((house) => house.number);
  const exact = numbered.filter((house) => numberKey(house.number) === key);
  if (exact.length > 0) return exact;
  const covered = numbered.map((house) => numbersIn(numberKey(house.number)));
  // In "12, 3" the second number is more likely a flat than a house.
  const isNear = (single) => {
    const step = parseInt(single, 10) - parseInt(key, 10);
    return step >= 0 && step <= WIDEST_RANGE;
  };
  for (const single of numbersIn(key).filter(isNear)) {
    const found = numbered.filter((_, at) => covered[at].includes(single));
    if (found.length > 0) return found;
  }
  return [];
}
