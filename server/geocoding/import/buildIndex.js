// Turns the staged features into the tables of the address index, attached as `built`.
import { setImmediate as nextTurn } from "node:timers/promises";
import { inserter, selector } from "../bulkSql.js";
import { filingKey, nameKey, postcodeKey, townNames } from "../spelling.js";
import { eachTown } from "../townList.js";
import { BAND_SQL, prepareBoundaries } from "./boundaries.js";
import { localityOf } from "./osmTags.js";
import { ADDRESS_COLUMNS } from "./stageExtract.js";

// No locality crosses this grid, so towns that share a name are not taken for one.
const CELLS_PER_DEGREE = 10;
const LOCALITIES_AT_ONCE = 5000;
const POINT_COLUMNS = ["streetKey", "osmId", "street", "number", "lat", "lng"];

function placed(feature, boundaries) {
  const { country, postcode, city, names } = localityOf(feature, boundaries);
  if (!postcode && !city && names.length === 0) return [];
  const cell = [feature.lat, feature.lng].map((degrees) =>
    Math.floor(degrees * CELLS_PER_DEGREE),
  );
  const key = (postcode && postcodeKey(postcode)) || null;
  feature.streetKey = filingKey(nameKey(feature.street));
  feature.locality = JSON.stringify([
    cell,
    country,
    key,
    postcode,
    city,
    names,
  ]);
  return feature.streetKey ? [feature] : [];
}

async function placeFeatures(db, onProgress) {
  const boundariesIn = prepareBoundaries(db);
  const columns = [...ADDRESS_COLUMNS, "lat", "lng"];
  db.exec(`
    CREATE TABLE banded AS SELECT ${BAND_SQL} AS band, ${columns} FROM features
      WHERE lat NOT NULL AND street NOT NULL ORDER BY band;
    CREATE INDEX bandedByBand ON banded (band);
    CREATE TABLE placed (locality, ${POINT_COLUMNS});`);
  const featuresIn = selector(db, columns, "banded WHERE band = ?");
  const insert = inserter(db, "placed", ["locality", ...POINT_COLUMNS]);
  const bands = selector(db, ["band"], "(SELECT DISTINCT band FROM banded)")();
  for (const [done, { band }] of bands.entries()) {
    const around = boundariesIn(band);
    insert(featuresIn(band).flatMap((point) => placed(point, around(point))));
    onProgress(done / bands.length);
    await nextTurn();
  }
}

function writeTables(db) {
  db.exec(`
    CREATE TABLE grouped AS
      SELECT locality, count(number) AS houses, avg(lat), avg(lng), min(lat), max(lat), min(lng), max(lng)
      FROM placed GROUP BY locality;
    CREATE UNIQUE INDEX groupedByLocality ON grouped (locality);
    INSERT INTO built.localities
      SELECT rowid, locality ->> 1, locality ->> 2, locality ->> 3, locality ->> 4, locality ->> 5,
        houses, "avg(lat)", "avg(lng)", "min(lat)", "max(lat)", "min(lng)", "max(lng)"
      FROM grouped;
    INSERT OR IGNORE INTO built.points
      SELECT grouped.rowid, ${POINT_COLUMNS} FROM placed JOIN grouped USING (locality)
      ORDER BY 1, 2, 3;
    -- Houses with a postcode alone take its town, if it has just one.
    UPDATE built.localities AS nameless SET names = coalesce((
      SELECT json_array(min(city)) FROM built.localities AS other
      WHERE other.postcodeKey = nameless.postcodeKey AND abs(other.lat - nameless.lat) < 0.2
        AND abs(other.lng - nameless.lng) < 0.3
      HAVING count(DISTINCT city) = 1
    ), names) WHERE city IS NULL AND names = '[]';`);
}

function fileNames(db) {
  const between = selector(
    db,
    ["id", "city", "names"],
    "built.localities WHERE id > ? AND id <= ?",
  );
  const insert = inserter(db, "built.localityNames", ["key", "locality"]);
  for (let last = 0; ; last += LOCALITIES_AT_ONCE) {
    const localities = between(last, last + LOCALITIES_AT_ONCE);
    if (localities.length === 0) return;
    insert(
      localities.flatMap(({ id, city, names }) =>
        [city, ...JSON.parse(names)]
          .filter(Boolean)
          .flatMap(townNames)
          .map((name) => ({ key: filingKey(nameKey(name)), locality: id })),
      ),
    );
  }
}

/** Where neither a tag nor a boundary gives the country, the nearest listed town does. */
async function completeCountries(db) {
  const box = db
    .prepare(
      `SELECT min(lat) - 0.5 AS south, max(lat) + 0.5 AS north, min(lng) - 0.5 AS west, max(lng) + 0.5 AS east
      FROM built.localities WHERE country IS NULL`,
    )
    .get();
  if (box.south === null) return;
  db.exec(
    "CREATE TABLE towns (lat, lng, country); CREATE INDEX townsByLat ON towns (lat)",
  );
  const insert = db.prepare("INSERT INTO towns VALUES (?, ?, ?)");
  await eachTown(null, ({ lat, lng, country }) => {
    if (lat > box.south && lat < box.north && lng > box.west && lng < box.east)
      insert.run(lat, lng, country);
  });
  db.exec(`
    UPDATE built.localities AS here SET country = (
      SELECT country FROM (
        SELECT country, abs(lat - here.lat) + abs(lng - here.lng) AS distance FROM towns
        WHERE lat BETWEEN here.lat - 0.5 AND here.lat + 0.5 AND abs(lng - here.lng) < 0.5
      ) ORDER BY distance LIMIT 1
    ) WHERE country IS NULL`);
}

/** `count` addresses are in the index, and `skipped` ones lacked a street, a position or a town. */
export async function buildIndex(db, progress) {
  await placeFeatures(db, progress("Finding towns"));
  progress("Writing the index");
  writeTables(db);
  fileNames(db);
  await completeCountries(db);
  const { count, tagged } = db
    .prepare(
      `SELECT (SELECT count(number) FROM built.points) AS count,
        (SELECT count(number) FROM features) AS tagged`,
    )
    .get();
  return { count, skipped: tagged - count };
}
