import assert from "node:assert/strict";
import { test } from "node:test";
import {
  registrationSchema,
  validateFields,
  validateRecord,
} from "../src/index.js";

const thisYear = new Date().getFullYear();

const refused = [
  ["Property", { title: " " }],
  ["Property", { title: "x".repeat(121) }],
  ["Property", { purchasePrice: -1 }],
  ["Property", { purchasePrice: null }],
  ["Property", { yearBuilt: 1799 }],
  ["Property", { yearBuilt: thisYear + 1 }],
  ["Property", { country: "Germany" }],
  ["Unit", { currentRent: 625.555 }],
  ["Unit", { type: "castle" }],
  ["CalcInputs", { interestPct: 100.1 }],
  ["CalcInputs", { fixedYears: 51 }],
  ["Answer", { rating: 0 }],
  ["Contact", { email: "no-at-sign" }],
  ["Task", { dueDate: "2027-02-30" }],
];

for (const [entity, fields] of refused) {
  test(`${entity} refuses ${JSON.stringify(fields).slice(0, 40)} and names the field`, () => {
    assert.deepEqual(
      Object.keys(validateFields(entity, fields)),
      Object.keys(fields),
    );
  });
}

test("values on the limits pass", () => {
  assert.equal(
    validateFields("Property", { yearBuilt: thisYear, purchasePrice: 0 }),
    null,
  );
  assert.equal(
    validateFields("Unit", { currentRent: 1.15, targetRent: null }),
    null,
  );
  assert.equal(
    validateFields("CalcInputs", { landSharePct: 100, fixedYears: 1 }),
    null,
  );
});

test("a property needs a title and a price, but no address", () => {
  const problems = validateRecord("Property", { stage: "new", boardOrder: 0 });
  assert.deepEqual(problems, { title: "Required", purchasePrice: "Required" });
});

test("an account's e-mail address is trimmed and loses its case", () => {
  const { email } = registrationSchema.parse({
    email: " Buyer@Example.COM ",
    password: "12345678",
  });
  assert.equal(email, "buyer@example.com");
});
