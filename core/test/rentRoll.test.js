import assert from "node:assert/strict";
import { test } from "node:test";
import { inLabelOrder, nextUnitLabel } from "../src/index.js";

const labelled = (...labels) =>
  labels.map((label, index) => ({ id: String(index), label }));

test("units sort 2 before 10, whatever their case", () => {
  const sorted = inLabelOrder(
    labelled("Flat 10", "flat 2", "Garage", "Flat 1"),
  );
  assert.deepEqual(
    sorted.map((unit) => unit.label),
    ["Flat 1", "flat 2", "Flat 10", "Garage"],
  );
});

test("the next label counts on and skips labels in use", () => {
  assert.equal(nextUnitLabel([]), "Unit 1");
  assert.equal(nextUnitLabel(labelled("WE 08", "WE 09")), "WE 10");
  assert.equal(nextUnitLabel(labelled("Flat 1", "Flat 2"), "Flat 1"), "Flat 3");
  assert.equal(nextUnitLabel(labelled("Attic", "Shop")), "Unit 3");
});
