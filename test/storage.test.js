import assert from "node:assert/strict";
import { test } from "node:test";
import { linkId } from "#core";
import { openDatabase } from "../app/src/services/storage/database.js";
import { MIGRATIONS } from "../app/src/services/storage/migrations.js";
import { openDevice } from "./support/device.js";
import {
  changing,
  newContact,
  newProperty,
  newUnit,
  newViewing,
} from "./support/edits.js";
import { openSqliteConnection } from "./support/sqliteConnection.js";

const everything = { after: 0, maxOps: 500, maxBytes: 1e6 };

test("a write stores its record and one op that carries all of it", async () => {
  const { records, outbox } = await openDevice({});
  const property = newProperty({ title: `"}' ; DROP \u0000 😀 \ud800 }` });
  await records.save([property]);
  const [first] = (await outbox.nextBatch(everything)).ops;
  await records.save([changing(property, { purchasePrice: 1 })]);

  const { ops } = await outbox.nextBatch(everything);
  assert.equal(ops.length, 1);
  assert.notEqual(ops[0].id, first.id);
  assert.deepEqual(ops[0].payload, await records.get("Property", property.id));
  assert.deepEqual(
    [ops[0].payload.title, ops[0].payload.purchasePrice],
    [property.fields.title, 1],
  );
});

test("a write that fails leaves neither record nor op, and later writes work", async () => {
  const { records, outbox } = await openDevice({});
  const fullDisk = () => Promise.reject(new Error("disk is full"));
  await assert.rejects(records.save([newProperty()], fullDisk), /disk is full/);
  await assert.rejects(
    records.save([newProperty(), newProperty({ title: "" })]),
    /title: Required/,
  );
  assert.deepEqual(await records.list("Property"), []);
  assert.deepEqual(await outbox.counts(), { pending: 0, failed: 0 });

  await records.save([newProperty()]);
  assert.equal((await records.list("Property")).length, 1);
});

test("overlapping writes to one record all land", async () => {
  const { records } = await openDevice({});
  const property = newProperty();
  const edits = [
    property,
    changing(property, { city: "Bonn" }),
    changing(property, { plotArea: 600 }),
  ];
  await Promise.all(edits.map((edit) => records.save([edit])));
  const { city, plotArea } = await records.get("Property", property.id);
  assert.deepEqual([city, plotArea], ["Bonn", 600]);
});

test("deleting a property deletes its units, viewings, media and links, and keeps contacts", async () => {
  const { records } = await openDevice({});
  const [property, contact] = [newProperty(), newContact()];
  const ids = { propertyId: property.id, contactId: contact.id };
  const viewing = newViewing({ propertyId: property.id });
  await records.save([
    property,
    contact,
    viewing,
    newUnit({ propertyId: property.id }),
    {
      entity: "Media",
      id: contact.id,
      fields: { viewingId: viewing.id, kind: "photo" },
    },
    {
      entity: "PropertyContact",
      id: linkId(property.id, contact.id),
      fields: ids,
    },
  ]);
  await records.save([changing(property, { deleted: true })]);

  for (const entity of [
    "Property",
    "Unit",
    "Viewing",
    "Media",
    "PropertyContact",
  ]) {
    assert.deepEqual(await records.list(entity), [], entity);
  }
  assert.equal((await records.list("Contact")).length, 1);
});

test("a batch ends before its byte limit, but always holds one op", async () => {
  const { records, outbox } = await openDevice({});
  await records.save([newProperty(), newProperty(), newProperty()]);
  const size = JSON.stringify(
    (await outbox.nextBatch(everything)).ops[0],
  ).length;
  const countWithin = async (maxBytes) =>
    (await outbox.nextBatch({ ...everything, maxBytes })).ops.length;
  assert.deepEqual(
    [await countWithin(1), await countWithin(2.5 * size)],
    [1, 2],
  );
});

test("a later release migrates stored data, and a failed step changes nothing", async () => {
  const connection = openSqliteConnection();
  const { id } = await openDatabase(connection);
  const step = "ALTER TABLE identity ADD COLUMN note TEXT";

  await assert.rejects(
    openDatabase(connection, [...MIGRATIONS, `${step}; NONSENSE`]),
  );
  assert.equal((await openDatabase(connection, [...MIGRATIONS, step])).id, id);
  await assert.rejects(openDatabase(connection), /newer version/);
});
