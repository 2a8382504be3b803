import { numberKey } from "./houseNumbers.js";

const ONE_NUMBER = String.raw`\d+(?: ?(?:[a-z]|bis|ter)\b| \d/\d| ?½)?`;
const NUMBER = String.raw`${ONE_NUMBER}(?: ?(?:[-–/,;+&]|bis) ?(?:${ONE_NUMBER}|[a-z]\b)){0,9}`;
const NUMBER_LAST = new RegExp(
  String.raw`^(?<street>.*?\D),? ?(?:\b(?:nr|no)\.? ?)?(?<number>${NUMBER})[.,]?$`,
  "i",
);
const NUMBER_FIRST = [
  // In "12 N Main St" the letter is the street's; in "12 a Main St" the number's.
  /^(?<number>\d+[a-z]?),? (?<street>.+)$/i,
  new RegExp(String.raw`^(?<number>${NUMBER}),? (?<street>.+)$`, "i"),
];

const tidy = (text) =>
  (text ?? "").normalize("NFC").replace(/\s+/g, " ").trim();

/** The ways to read the two fields, likeliest first. Street names hold digits too: "Straße 17". */
function readingsOf(street, number) {
  const splits = [NUMBER_LAST, ...NUMBER_FIRST]
    .map((pattern) => pattern.exec(street)?.groups)
    .filter(Boolean)
    .filter(
      (split) => !number || numberKey(split.number) === numberKey(number),
    );
  return [{ street, number }, ...splits];
}

/** The fields without stray spaces, and `readings` of street and number. Missing text is "". */
export function readAddress(typed) {
  const [street, number] = [tidy(typed.street), tidy(typed.number)];
  const [, postcodeInCity = "", city] = /^(?:(\d{4,5}) )?(.*)$/.exec(
    tidy(typed.city),
  );
  // Where houses are numbered through a village, its name stands in for the street.
  const way = street || (number && city);
  return {
    street,
    number,
    readings: way ? readingsOf(way, number) : [],
    postcode: tidy(typed.postcode) || postcodeInCity,
    city,
    country: tidy(typed.country).toUpperCase(),
  };
}
