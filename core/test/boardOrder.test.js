import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { byBoardOrder, reorder } from "../src/index.js";
import { holds } from "./support/cases.js";

const columnOf = (orders) =>
  orders
    .map((boardOrder, index) => ({ id: `card${index}`, boardOrder }))
    .sort(byBoardOrder);

test("a drag writes one card, at the midpoint", () => {
  assert.deepEqual(reorder(columnOf([0, 1024, 2048]), 2, 1), [
    { id: "card2", boardOrder: 512 },
  ]);
});

test("a column is renumbered only when no gap is left", () => {
  assert.equal(reorder(columnOf([0, 2, 9]), 2, 1).length, 1);
  assert.equal(reorder(columnOf([0, 1, 9]), 2, 1).length, 3);
});

test("any move puts the card where it was dropped and keeps the others' order", () => {
  const orders = fc.array(fc.integer({ min: -4, max: 4 }), {
    minLength: 1,
    maxLength: 8,
  });
  holds(orders, fc.nat(), fc.nat(), (boardOrders, a, b) => {
    const column = columnOf(boardOrders);
    const [from, to] = [a % column.length, b % column.length];
    const writes = reorder(column, from, to);
    const moved = column.map(
      (card) => writes.find(({ id }) => id === card.id) ?? card,
    );

    const expected = column.map((card) => card.id);
    expected.splice(to, 0, ...expected.splice(from, 1));
    assert.deepEqual(
      moved.sort(byBoardOrder).map((card) => card.id),
      expected,
    );
  });
});
