import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "#core";
import { changing, newProperty, newUnit } from "../edits.js";
import { at, manyOps, opFor, signUp } from "./calls.js";

export function syncContract(transport) {
  test("a pushed record is pulled with its stamps, by its own account only", async () => {
    const [client, stranger] = [
      await signUp(transport),
      await signUp(transport),
    ];
    const property = newProperty();
    const op = opFor(property, 5);
    const { results } = await client.push([op]);
    assert.deepEqual(results, [{ id: op.id, status: 200 }]);

    const { records, nextSince, hasMore } = await client.pull({});
    const changedAt = Object.fromEntries(
      Object.keys(property.fields).map((field) => [field, at(5)]),
    );
    assert.deepEqual(records, [
      {
        entity: "Property",
        id: property.id,
        ...property.fields,
        deleted: false,
        updatedAt: at(5),
        changedAt,
        syncedAt: nextSince,
      },
    ]);
    assert.equal(hasMore, false);
    assert.deepEqual((await stranger.pull({})).records, []);
  });

  test("the later edit wins each field, and a repeat or a loser changes nothing", async () => {
    const client = await signUp(transport);
    const property = newProperty();
    const later = opFor(changing(property, { title: "Later" }), 9);
    const earlier = opFor(
      changing(property, { title: "Earlier", plotArea: 600 }),
      5,
    );
    await client.push([opFor(property), later, earlier]);
    const { records, nextSince, mark } = await client.pull({});
    assert.deepEqual([records[0].title, records[0].plotArea], ["Later", 600]);

    assert.equal((await client.push([later, earlier], mark)).mark, mark);
    const again = await client.pull({ since: nextSince, mark });
    assert.deepEqual([again.records, again.nextSince], [[], nextSince]);
  });

  test("a bad op is refused alone, naming its field", async () => {
    const client = await signUp(transport);
    const bad = [{ purchasePrice: -1 }, { colour: "red" }, { yearBuilt: 9000 }];
    const ops = [...bad, {}].map((fields) => opFor(newProperty(fields)));
    const { results } = await client.push(ops);
    assert.deepEqual(
      results.map(({ status, error }) => [
        status,
        Object.keys(error?.fields ?? {}),
      ]),
      [...bad.map((fields) => [422, Object.keys(fields)]), [200, []]],
    );
    assert.equal((await client.pull({})).records.length, 1);
  });

  test("a delete reaches what the record owns, also what arrives later", async () => {
    const client = await signUp(transport);
    const property = newProperty();
    const unitOp = () => opFor(newUnit({ propertyId: property.id }));
    await client.push([opFor(property), unitOp()]);
    await client.push([opFor(changing(property, {}), 1, "delete")]);
    await client.push([unitOp()]);
    const { records } = await client.pull({});
    assert.deepEqual(
      records.map(({ deleted }) => deleted),
      [true, true, true],
    );
  });

  test("pages hold each record once, in order, and never more than the limit", async () => {
    const client = await signUp(transport);
    const batches = [manyOps(500), manyOps(500), manyOps(3)];
    for (const ops of batches) await client.push(ops);
    const first = await client.pull({ limit: 5000 });
    const second = await client.pull({ since: first.nextSince, limit: 2 });
    const third = await client.pull({ since: second.nextSince, limit: 1 });

    const pages = [first, second, third];
    assert.deepEqual(
      pages.map(({ records, hasMore }) => [records.length, hasMore]),
      [
        [LIMITS.pullRecords, true],
        [2, true],
        [1, false],
      ],
    );
    assert.deepEqual(
      pages.flatMap(({ records }) => records.map(({ id }) => id)),
      batches.flat().map(({ recordId }) => recordId),
    );
  });

  test("a push of too many ops or bytes is refused whole", async () => {
    const client = await signUp(transport);
    const long = { locatedAddress: "ü".repeat(LIMITS.longText) };
    for (const ops of [manyOps(LIMITS.pushOps + 1), manyOps(60, long)])
      await assert.rejects(client.push(ops), {
        status: 413,
        code: "too_large",
      });
    assert.deepEqual((await client.pull({})).records, []);
  });

  test("an earlier mark is accepted, and an unknown one stops push and pull", async () => {
    const client = await signUp(transport);
    const { mark } = await client.push(manyOps(1));
    await client.push(manyOps(1), mark);
    const refusal = { status: 409, code: "resync_required" };
    await assert.rejects(client.push(manyOps(1), "unknown"), refusal);
    await assert.rejects(client.pull({ mark: "unknown" }), refusal);
    assert.equal((await client.pull({ mark })).records.length, 2);
  });
}
