// Copies what addresses need from the extract to disk. Relations name ways, and ways name
// nodes, that came earlier in the file, so it is read three times.
import { inserter, selector } from "../bulkSql.js";
import { readBlocks } from "./extractFile.js";
import {
  addressIn,
  associatedStreetIn,
  boundaryIn,
  streetIn,
  WANTED_TAGS,
} from "./osmTags.js";

export const ADDRESS_COLUMNS = [
  "osmId",
  "street",
  "number",
  "postcode",
  "city",
  "quarter",
  "country",
];

const TABLES = {
  // A house or a point on a street, with its position or the `nodes` or `ways` that give it.
  features: [...ADDRESS_COLUMNS, "lat", "lng", "nodes", "ways"],
  boundaries: ["level", "name", "postcode", "country", "ways"],
  streetMembers: ["osmId", "street"],
};

const osmIdOf = (type, id) => `${type}/${id}`;

const outlineWays = (relation) =>
  relation.members
    .filter(({ type }) => type === "way")
    .filter(({ role }) => ["outer", "inner", "outline", ""].includes(role))
    .map(({ ref }) => ref);

function shapeOf(entity) {
  if (entity.type === "node") return { lat: entity.lat, lng: entity.lon };
  if (entity.type === "way") return { nodes: entity.refs };
  return { ways: outlineWays(entity) };
}

function collect(entity, rows) {
  const { type, id, tags } = entity;
  const osmId = osmIdOf(type, id);
  const address = addressIn(tags);
  if (address) rows.features.push({ osmId, ...address, ...shapeOf(entity) });
  else if (type === "way" && streetIn(tags)) {
    const middle = entity.refs[entity.refs.length >> 1];
    rows.features.push({ osmId, street: streetIn(tags), nodes: [middle] });
  }

  const boundary = boundaryIn(tags);
  if (boundary) {
    const ways = type === "way" ? [id] : outlineWays(entity);
    rows.boundaries.push({ ...boundary, ways: [...new Set(ways)] });
  }

  const street = associatedStreetIn(tags);
  if (street)
    for (const member of entity.members)
      rows.streetMembers.push({
        osmId: osmIdOf(member.type, member.ref),
        street,
      });
}

/** Gives the numbers of the blocks that hold each type, so that later passes skip the others. */
async function stageTagged(db, file, onProgress) {
  const inserts = Object.entries(TABLES).map(([table, columns]) => {
    db.exec(`CREATE TABLE ${table} (${columns})`);
    return [table, inserter(db, table, columns)];
  });
  const blocksWith = { node: new Set(), way: new Set(), relation: new Set() };
  const options = { tags: WANTED_TAGS, wanted: () => true, onProgress };
  for await (const { number, entities } of readBlocks(file, options)) {
    const rows = { features: [], boundaries: [], streetMembers: [] };
    for (const entity of entities) {
      blocksWith[entity.type].add(number);
      if (entity.tags) collect(entity, rows);
    }
    for (const [table, insert] of inserts) insert(rows[table]);
  }
  return blocksWith;
}

/** Yields, block by block, the entities of a type whose ids are in the JSON arrays that `lists` selects. */
async function* readListed(db, file, { type, lists, blocks, onProgress }) {
  const table = `${type}Wanted`;
  db.exec(`
    CREATE TABLE ${table} (id INTEGER PRIMARY KEY);
    INSERT OR IGNORE INTO ${table}
      SELECT value FROM (${lists}), json_each(ids) WHERE value NOT NULL ORDER BY value;`);
  // Ids ascend in most files, but not in all, so the block's own ids are looked up.
  const listedAmong = selector(
    db,
    ["value"],
    `json_each(?) WHERE EXISTS (SELECT 1 FROM ${table} WHERE ${table}.id = value)`,
  );
  const options = { tags: false, wanted: (at) => blocks.has(at), onProgress };
  for await (const { entities } of readBlocks(file, options)) {
    const ofType = entities.filter((entity) => entity.type === type);
    const found = listedAmong(JSON.stringify(ofType.map(({ id }) => id)));
    const ids = new Set(found.map(({ value }) => value));
    yield ofType.filter(({ id }) => ids.has(id));
  }
}

/** Fills `features`, each with its position and street where the extract has them, and `boundaries`. */
export async function stageExtract(db, file, progress) {
  const blocksWith = await stageTagged(db, file, progress("Reading addresses"));
  db.exec(`
    CREATE TABLE ways (id INTEGER PRIMARY KEY, refs);
    CREATE TABLE nodes (id INTEGER PRIMARY KEY, lat, lon);`);

  const insertWays = inserter(db, "ways", ["id", "refs"]);
  for await (const ways of readListed(db, file, {
    type: "way",
    lists:
      "SELECT ways AS ids FROM features UNION ALL SELECT ways FROM boundaries",
    blocks: blocksWith.way,
    onProgress: progress("Reading outlines"),
  }))
    insertWays(ways);

  const insertNodes = inserter(db, "nodes", ["id", "lat", "lon"]);
  for await (const nodes of readListed(db, file, {
    type: "node",
    lists: "SELECT nodes AS ids FROM features UNION ALL SELECT refs FROM ways",
    blocks: blocksWith.node,
    onProgress: progress("Reading positions"),
  }))
    insertNodes(nodes);

  db.exec(`
    UPDATE features SET nodes = (
      SELECT json_group_array(ref.value)
      FROM json_each(features.ways) AS member
      JOIN ways AS way ON way.id = member.value, json_each(way.refs) AS ref
    ) WHERE ways NOT NULL;
    UPDATE features SET (lat, lng) = (
      SELECT (min(node.lat) + max(node.lat)) / 2.0, (min(node.lon) + max(node.lon)) / 2.0
      FROM json_each(features.nodes) AS ref JOIN nodes AS node ON node.id = ref.value
    ) WHERE nodes NOT NULL;
    CREATE INDEX streetMembersById ON streetMembers (osmId);
    UPDATE features SET street = (
      SELECT street FROM streetMembers WHERE osmId = features.osmId
    ) WHERE street IS NULL;`);
}
