// Spellings that mean the same name get the same key.
// The address index stores these keys: after a change here, raise its FORMAT.

const PLAIN_LETTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "oe",
  ł: "l",
  đ: "d",
  ı: "i",
};

const ABBREVIATIONS = new Map(
  Object.entries({
    st: ["sankt", "saint", "street"],
    dr: ["doktor", "drive"],
    prof: ["professor"],
    bgm: ["buergermeister", "burgermeister"],
    ave: ["avenue", "av"],
    blvd: ["boulevard", "bd"],
    rd: ["road"],
    ln: ["lane"],
    ct: ["court"],
    pl: ["place"],
    hwy: ["highway"],
    n: ["north"],
    e: ["east"],
    s: ["south"],
    w: ["west"],
  }).flatMap(([short, words]) => words.map((word) => [word, short])),
);

const abbreviated = (word) =>
  ABBREVIATIONS.get(word) ??
  word.replace(/strasse$/, "str").replace(/platz$/, "pl");

const keyWith = (umlaut) => (name) =>
  name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/([aou])\u0308/g, umlaut)
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter])
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(abbreviated)
    .join("");

/** One key for "Städtle-Straße", "staedtle str." and "STAEDTLESTRASSE". */
export const nameKey = keyWith("$1e");

/** The key of a name as typed on a keyboard without umlauts: "Stadtle". */
export const dotlessKey = keyWith("$1");

/** What both keys of a name are filed under. Other names may share it: Bauer and Baur. */
export const filingKey = (key) => key.replace(/([aou])e+/g, "$1");

export const isSpellingOf = (key, name) =>
  key === nameKey(name) || key === dotlessKey(name);

const TITLE = /^(Stadt|Gemeinde|Marktgemeinde|Stadtgemeinde|City of) /;
const ADDITION =
  /\s*[(/,].*| (am|an|auf|bei|im|in|ob|vor|unter) .*| [a-z]\..*/i;

/** "Adorf" for a boundary named "Gemeinde Adorf". */
export const withoutTitle = (name) => name.replace(TITLE, "");

/** A town's name with and without its additions: "Halle (Saale)" is also "Halle". */
export const townNames = (name) => [
  ...new Set([name, name.replace(ADDITION, "") || name]),
];

/** One key for "9490" and "FL-9490", and for a ZIP code with and without its last four digits. */
export const postcodeKey = (postcode) =>
  postcode
    .normalize("NFKC")
    .toUpperCase()
    .trim()
    .replace(/^[A-Z]{1,2}\s*-\s*(?=\d{4})/, "")
    .replace(/^(\d{5})-\d{4}$/, "$1")
    .replace(/[^\p{L}\p{N}]/gu, "");
