import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  addressKey,
  createFormats,
  describeViewing,
  judgePosition,
  metresBetween,
} from "../src/index.js";

const METRES_PER_DEGREE = 111_195.08;
const HOUSE = { lat: 52.5, lng: 13.4, precision: "house" };
const TOWN = { ...HOUSE, precision: "town" };

const northOfHouse = (metres, accuracy) => ({
  lat: HOUSE.lat + metres / METRES_PER_DEGREE,
  lng: HOUSE.lng,
  accuracy,
});

test("distances are right along the equator, across the date line and between the poles", () => {
  const degrees = (a, b) =>
    (metresBetween(a, b) / METRES_PER_DEGREE).toFixed(4);
  assert.equal(degrees({ lat: 0, lng: 0 }, { lat: 0, lng: 1 }), "1.0000");
  assert.equal(degrees({ lat: 60, lng: 0 }, { lat: 60, lng: 1 }), "0.5000");
  assert.equal(
    degrees({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }),
    "1.0000",
  );
  assert.equal(degrees({ lat: 90, lng: 0 }, { lat: -90, lng: 0 }), "180.0000");
});

test("a distance is a number, and the same in both directions", () => {
  const within = (max) => fc.double({ min: -max, max, noNaN: true });
  const place = fc.record({ lat: within(90), lng: within(180) });
  fc.assert(
    fc.property(
      place,
      place,
      (a, b) => Math.abs(metresBetween(a, b) - metresBetween(b, a)) < 0.001,
    ),
    { seed: 1 },
  );
});

test("it may be the wrong building from 250 m beyond the accuracy", () => {
  const isWrong = (...fix) =>
    judgePosition(northOfHouse(...fix), HOUSE).wrongBuilding;
  assert.equal(isWrong(259, 10), false);
  assert.equal(isWrong(261, 10), true);
  assert.equal(isWrong(2200, 2000), false);
  assert.equal(isWrong(2300, 2000), true);
  assert.equal(isWrong(9000, null), false);
});

test("an approximate position of the property never suggests the wrong building", () => {
  const verdict = judgePosition(northOfHouse(3000, 5), TOWN);
  assert.equal(Math.round(verdict.distance), 3000);
  assert.equal(verdict.wrongBuilding, false);
});

test("a fix that is good to 50 m can locate a property without an exact position", () => {
  const locates = (accuracy, property) =>
    judgePosition(northOfHouse(0, accuracy), property).locatesProperty;
  assert.equal(locates(50, {}), true);
  assert.equal(locates(50, TOWN), true);
  assert.equal(locates(51, TOWN), false);
  assert.equal(locates(null, TOWN), false);
  assert.equal(locates(5, HOUSE), false);
  assert.equal(locates(5, { ...HOUSE, precision: "onSite" }), false);
});

test("a position that belongs to an earlier address counts as none", () => {
  const moved = {
    ...HOUSE,
    city: "Essen",
    locatedAddress: addressKey({ city: "Berlin" }),
  };
  const verdict = judgePosition(northOfHouse(9000, 5), moved);
  assert.equal(verdict.distance, null);
  assert.equal(verdict.locatesProperty, true);
});

test("only a viewing without coordinates has no position", () => {
  assert.equal(judgePosition({ lat: null, lng: null }, HOUSE), null);
  assert.notEqual(judgePosition({ lat: 0, lng: 0, accuracy: 5 }, HOUSE), null);
});

test("a viewing is described by its ratings and media", () => {
  const german = createFormats("de-DE");
  assert.equal(
    describeViewing([{ comment: "Dark" }], [], german),
    "0 of 8 rated",
  );
  assert.equal(
    describeViewing(
      [{ rating: 5 }, { rating: 4 }, { rating: null }, { rating: 1 }],
      [{ kind: "photo" }, { kind: "voice" }, { kind: "photo" }],
      german,
    ),
    "3 of 8 rated, average 3,3 of 5, 2 photos, 1 voice note",
  );
});
