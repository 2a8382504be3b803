import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createFormats, parseNumber, typeNumber } from "../src/index.js";
import { holds, hundredths, readCases } from "./support/cases.js";

const moreCases = [
  { text: "Fr. 1'250.–", kind: "money", locale: "de-CH", value: 1250 },
  { text: "625,- €", kind: "money", locale: "de-DE", value: 625 },
  { text: "300000 euro", kind: "money", locale: "de-DE", value: 300000 },
  { text: "12 €/m²", kind: "money", locale: "de-DE", error: true },
  { text: "20 %", kind: "money", locale: "de-DE", error: true },
  { text: "50 €", kind: "percent", locale: "de-DE", error: true },
  { text: "100 ft", kind: "area", locale: "en-US", error: true },
  { text: "85²", kind: "area", locale: "de-DE", error: true },
  { text: "625 50", kind: "money", locale: "de-DE", error: true },
  { text: "4 5", kind: "percent", locale: "de-DE", error: true },
  { text: "1 800 000", kind: "money", locale: "de-DE", value: 1800000 },
  { text: "600 €/m²", kind: "moneyPerArea", locale: "de-DE", value: 600 },
  { text: "70 qm", kind: "area", locale: "de-DE", value: 70 },
  { text: "１２３", kind: "money", locale: "ja-JP", value: 123 },
  { text: "١٢٣", kind: "money", locale: "ar-EG", value: 123 },
  { text: "1970", kind: "integer", locale: "de-DE", value: 1970 },
  { text: "10,5", kind: "integer", locale: "de-DE", error: true },
  { text: "1,8 Mio", kind: "money", locale: "de-DE", error: true },
  { text: "300k", kind: "money", locale: "en-US", error: true },
  { text: "600-700", kind: "money", locale: "en-US", error: true },
  { text: "€.5", kind: "money", locale: "en-US", error: true },
  { text: "1,234.567.8", kind: "money", locale: "en-US", error: true },
  { text: "10000000001", kind: "money", locale: "en-US", error: true },
];

for (const { text, kind, locale, value, error } of [
  ...readCases("numbers"),
  ...moreCases,
]) {
  test(`${kind} "${text}" in ${locale} is ${error ? "refused" : value}`, () => {
    const parsed = parseNumber(text, { kind, locale });
    if (error) assert.deepEqual(Object.keys(parsed), ["error"]);
    else assert.deepEqual(parsed, { value });
  });
}

test("an ambiguous number says so, and how to type it", () => {
  const { error } = parseNumber("300.000", { kind: "money", locale: "en-US" });
  assert.match(error, /ambiguous.*300000/);
});

const locales = ["en-US", "de-DE", "de-CH", "de-AT", "fr-FR", "es-ES", "pl-PL"];

test("a field's opening text parses back, in every locale", () => {
  const anyLocale = fc.constantFrom(...locales, "en-IN", "ar-EG");
  holds(
    hundredths(1e10),
    fc.constantFrom("money", "area"),
    anyLocale,
    (value, kind, locale) => {
      const options = { kind, locale };
      assert.deepEqual(parseNumber(typeNumber(value, options), options), {
        value,
      });
    },
  );
  holds(fc.nat(100_000), anyLocale, (thousandths, locale) => {
    const [value, options] = [thousandths / 1000, { kind: "percent", locale }];
    assert.deepEqual(parseNumber(typeNumber(value, options), options), {
      value,
    });
  });
});

test("displayed money parses back", () => {
  const currencies = fc.constantFrom("EUR", "USD", "CHF", "GBP", "PLN");
  holds(
    hundredths(1e10),
    fc.constantFrom(...locales),
    currencies,
    (value, locale, currency) => {
      const shown = createFormats(locale).money(value, currency);
      assert.deepEqual(parseNumber(shown, { kind: "money", locale }), {
        value,
      });
    },
  );
});

test("any text gives a sound value or a message", () => {
  const keys = fc.constantFrom(..."0123456789.,- €e%");
  holds(fc.string({ unit: keys }), (text) => {
    const { value, error } = parseNumber(text, {
      kind: "money",
      locale: "de-DE",
    });
    assert.ok(
      error
        ? value === undefined
        : value === null || (value >= 0 && value <= 1e10),
    );
  });
});
