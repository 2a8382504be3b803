import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  calculate,
  keyFigureChanges,
  nearestOffer,
  nextOffer,
  offerRange,
  targetsSet,
} from "../src/index.js";
import { holds } from "./support/cases.js";
import { twoFlats } from "./support/deals.js";

const changesOf = (deal) =>
  keyFigureChanges(calculate(deal, "current"), calculate(deal, "target"));

test("Target differs from Current by each key figure's change", () => {
  const { factor, grossYieldPct, cashFlow } = changesOf(twoFlats());
  assert.deepEqual(
    [factor.toFixed(2), grossYieldPct.toFixed(2), cashFlow],
    ["-2.14", "0.55", 150],
  );
});

test("an empty building has no factor to change from", () => {
  const units = [{ type: "residential", targetRent: 700.1 }];
  assert.deepEqual(changesOf({ ...twoFlats(), units }), {
    factor: null,
    grossYieldPct: null,
    cashFlow: 700.1,
  });
});

test("a target of 0 is set, and a blank one is not", () => {
  assert.equal(targetsSet([{ targetRent: 0 }, { targetRent: null }, {}]), 1);
});

test("the slider spans 50 to 150 % of the price in round steps", () => {
  assert.deepEqual(offerRange(300_000), {
    min: 150_000,
    max: 450_000,
    step: 1000,
  });
  assert.equal(offerRange(899_000).step, 5000);
  assert.equal(nearestOffer(281_377.4, 300_000), 281_000);
});

test("an odd price can be reached again, by slider and by step", () => {
  assert.equal(nearestOffer(299_700, 299_500), 299_500);
  assert.deepEqual(
    [
      nextOffer(299_000, 299_500, 1),
      nextOffer(299_500, 299_500, 1),
      nextOffer(299_500, 299_500, -1),
    ],
    [299_500, 300_000, 299_000],
  );
});

test("a slider's offer is a whole amount within its span", () =>
  holds(
    fc.integer({ min: 2, max: 1e9 }),
    fc.double({ min: 0, max: 2, noNaN: true }),
    (price, share) => {
      const offer = nearestOffer(price * share, price);
      assert.ok(
        Number.isInteger(offer) && offer >= price / 2 && offer <= price * 1.5,
      );
    },
  ));
