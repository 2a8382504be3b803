import fc from "fast-check";
import { UNIT_TYPES } from "../../src/index.js";
import { hundredths } from "./cases.js";

/** The deal of the acceptance checks, with other inputs or property fields. */
export const twoFlats = (inputs, property) => ({
  property: { purchasePrice: 300_000, yearBuilt: 1970, ...property },
  units: Array(2).fill({
    type: "residential",
    area: 50,
    currentRent: 625,
    targetRent: 700,
  }),
  inputs: { equity: 30_000, valuationYear: 2026, ...inputs },
});

const blankOr = (arbitrary) => fc.option(arbitrary, { freq: 4 });
const rate = (max) => blankOr(fc.nat(max * 1000).map((n) => n / 1000));
const amount = (max) => blankOr(hundredths(max));
const whole = (min, max) => blankOr(fc.integer({ min, max }));

export const anyDeal = fc.record({
  property: fc.record({
    purchasePrice: hundredths(20_000_000),
    yearBuilt: whole(1800, 2026),
    plotArea: amount(5000),
    landValuePerM2: amount(3000),
  }),
  units: fc.array(
    fc.record({
      type: fc.constantFrom(...Object.keys(UNIT_TYPES)),
      area: amount(300),
      currentRent: amount(5000),
      targetRent: amount(5000),
    }),
  ),
  inputs: fc.record({
    ancillaryPct: rate(20),
    equity: amount(2_000_000),
    interestPct: rate(12),
    repaymentPct: rate(12),
    fixedYears: whole(1, 50),
    mgmtPerMonth: amount(1000),
    reservePerM2Year: amount(30),
    valuationYear: whole(1990, 2100),
    totalLifeYears: whole(1, 150),
    landSharePct: fc.option(rate(100), { freq: 2 }),
  }),
});

export const anyScenario = fc.constantFrom("current", "target");
