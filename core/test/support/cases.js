import { readFileSync } from "node:fs";
import fc from "fast-check";

export const readCases = (name) =>
  JSON.parse(
    readFileSync(new URL(`../cases/${name}.json`, import.meta.url), "utf8"),
  );

/** Checks a property on a fixed seed: `holds(...arbitraries, check)`. */
export const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });

export const hundredths = (max) =>
  fc.integer({ min: 0, max: max * 100 }).map((n) => n / 100);
