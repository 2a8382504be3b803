import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { afterEach, beforeEach, test } from "node:test";
import { brief, openGeocoder } from "./support/geocoding.js";
import {
  createExtract,
  SAMPLE_ADDRESSES,
  squareAround,
  writeOsmExtract,
} from "./support/osmExtract.js";

const LINDEN = "Lindenstraße|12|10969|Berlin";
const HOUSE = "house: Lindenstraße 12, 10969 Berlin";
const [linden] = SAMPLE_ADDRESSES;

let geocoder;
let sample;
const inData = (name) => path.join(geocoder.dataDir, name);
const found = async (line) => brief(await geocoder.find(line));
const dataFiles = async () =>
  (await fs.readdir(geocoder.dataDir)).filter((name) => !name.endsWith(".pbf"));

beforeEach(async () => {
  geocoder = await openGeocoder();
  sample = await writeOsmExtract(inData("sample.osm.pbf"));
});
afterEach(() => geocoder.close());

test("an open geocoder uses an import at once, and the import shows its progress", async () => {
  assert.equal(await found(LINDEN), "town: Berlin, DE");
  assert.deepEqual(await geocoder.importFile(sample), { count: 5, skipped: 0 });
  assert.equal(await found(LINDEN), HOUSE);
  assert.match(String(geocoder.progressStream.read()), /40%[^]*100%/);
});

test("a repeated import gives the same answers, and a new extract replaces the old", async () => {
  await geocoder.importFile(sample);
  const first = await geocoder.find(LINDEN);
  assert.equal((await geocoder.importFile(sample)).count, 5);
  assert.deepEqual(await geocoder.find(LINDEN), first);

  const newer = createExtract();
  newer.house({ ...linden, lat: 52.51 });
  await geocoder.importExtract(newer);
  assert.equal((await geocoder.find(LINDEN)).lat, 52.51);
  assert.equal(await found("Gärtnerweg|7||Leipzig"), "town: Leipzig, DE");
  assert.deepEqual(await dataFiles(), ["addresses.sqlite"]);
});

test("a broken file is refused with the reason, and the old index stays whole", async () => {
  await geocoder.importFile(sample);
  const good = await fs.readFile(sample);
  const flipped = Buffer.from(good);
  flipped[good.length - 20] ^= 0xff;
  const endless = Buffer.concat([good, Buffer.alloc(200_000, 0x7f)]);
  const written = async (extract) =>
    fs.readFile(await extract.write(inData("other.pbf")));

  for (const [bytes, reason] of [
    ["", /is not an OpenStreetMap \.osm\.pbf extract/],
    ['<?xml version="1.0"?><osm/>', /is not an OpenStreetMap/],
    [good.subarray(0, good.length - 10), /damaged, cut short/],
    [flipped, /damaged, cut short/],
    [endless, /a block is too long/],
    [await written(createExtract()), /holds no address/],
    [
      await written(createExtract({ features: ["HistoricalInformation"] })),
      /needs HistoricalInformation/,
    ],
  ]) {
    await fs.writeFile(inData("broken.osm.pbf"), bytes);
    await assert.rejects(geocoder.importFile(inData("broken.osm.pbf")), reason);
    assert.equal(await found(LINDEN), HOUSE);
    assert.deepEqual(await dataFiles(), ["addresses.sqlite"]);
  }
});

test("a missing file or a folder is refused by name", async () => {
  await assert.rejects(
    geocoder.importFile(inData("absent.pbf")),
    /Cannot read .*absent\.pbf \(ENOENT\)/,
  );
  await assert.rejects(geocoder.importFile(geocoder.dataDir), /Cannot read/);
});

test("what an interrupted import left is cleared away", async () => {
  await fs.mkdir(inData("address-import-abc123"));
  await fs.writeFile(inData("address-import-abc123/staging.sqlite"), "half");
  await geocoder.importFile(sample);
  assert.deepEqual(await dataFiles(), ["addresses.sqlite"]);
});

test("addresses with no street, no position or no town are counted as skipped", async () => {
  const extract = createExtract();
  extract.house(linden);
  extract.house({ ...linden, street: null });
  extract.house({ ...linden, postcode: null, city: null });
  extract.way([{ id: 1 }, { id: 2 }], {
    "addr:housenumber": "1",
    "addr:street": "Randweg",
    "addr:city": "Berlin",
  });
  assert.deepEqual(await geocoder.importExtract(extract), {
    count: 1,
    skipped: 3,
  });
});

test("a boundary that the extract cuts off names no town", async () => {
  const extract = createExtract();
  extract.house(linden);
  const threeSides = extract.way(
    squareAround(linden, 0.01).map((corner) => extract.node(corner)),
  );
  const side = { ...threeSides, role: "outer" };
  const tags = { boundary: "administrative", admin_level: "8" };
  extract.relation([side], { ...tags, name: "Offendorf" });
  extract.relation([side, { ...side, id: 3 }], { ...tags, name: "Randdorf" });
  await geocoder.importExtract(extract);
  assert.equal(await found("Lindenstraße|12||Offendorf"), null);
  assert.equal(await found("Lindenstraße|12||Randdorf"), null);
});

test("a country's boundary corrects a wrong country tag", async () => {
  const extract = createExtract();
  extract.house({ ...linden, country: "CH" });
  extract.area(squareAround(linden, 0.1), {
    boundary: "administrative",
    admin_level: "4",
    name: "Berlin",
    "ISO3166-2": "DE-BE",
  });
  await geocoder.importExtract(extract);
  assert.equal(await found(LINDEN), HOUSE);
});

test("an unreadable index leaves towns working, and the log says once what to do", async () => {
  await fs.writeFile(inData("addresses.sqlite"), "no database ".repeat(100));
  assert.equal(await found(LINDEN), "town: Berlin, DE");
  assert.equal(await found(LINDEN), "town: Berlin, DE");
  assert.equal(geocoder.log.messages.length, 1);
  assert.match(geocoder.log.messages[0], /Run import-addresses again/);
  await geocoder.importFile(sample);
  assert.equal(await found(LINDEN), HOUSE);
});
