// Writes .osm.pbf files of invented places.
import { writeFile } from "node:fs/promises";
import { deflateSync } from "node:zlib";
import { Blob, BlobHeader } from "osm-pbf-parser-node/proto/fileformat.js";
import {
  HeaderBlock,
  PrimitiveBlock,
} from "osm-pbf-parser-node/proto/osmformat.js";
import Pbf from "pbf";

const MEMBER_TYPES = ["node", "way", "relation"];

export const SAMPLE_ADDRESSES = [
  ["Lindenstraße", "12", "10969", "Berlin", 52.5029, 13.3951],
  ["Lindenstraße", "12a", "10969", "Berlin", 52.5031, 13.3953],
  ["Lindenstraße", "14", "10969", "Berlin", 52.5034, 13.3956],
  ["Gärtnerweg", "7", "04109", "Leipzig", 51.3412, 12.3689],
  ["Am Mühlgraben", "3", "48143", "Münster", 51.9641, 7.6302],
].map(([street, number, postcode, city, lat, lng]) => ({
  ...{ street, number, postcode, city, country: "DE" },
  ...{ lat, lng },
}));

function encode(message, value) {
  const pbf = new Pbf();
  message.write(value, pbf);
  return pbf.finish();
}

function frame(type, bytes) {
  const packed = { raw_size: bytes.length, zlib_data: deflateSync(bytes) };
  const blob = encode(Blob, packed);
  const header = encode(BlobHeader, { type, datasize: blob.length });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values) =>
  values.map((value, at) => value - (values[at - 1] ?? 0));

function dataBlock(type, entities) {
  const strings = new Map([["", 0]]);
  const stringId = (text) => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text);
  };
  const tagsOf = ({ tags }) =>
    Object.entries(tags).filter(([, value]) => value != null);
  const tagged = (entity) => ({
    id: entity.id,
    keys: tagsOf(entity).map(([key]) => stringId(key)),
    vals: tagsOf(entity).map(([, value]) => stringId(value)),
  });
  const units = (axis) =>
    deltas(entities.map((node) => Math.round(node[axis] * 1e7)));
  const groups = {
    node: () => ({
      dense: {
        id: deltas(entities.map(({ id }) => id)),
        lat: units("lat"),
        lon: units("lng"),
        keys_vals: entities.flatMap((node) => [
          ...tagsOf(node).flat().map(stringId),
          0,
        ]),
      },
    }),
    way: () => ({
      ways: entities.map((way) => ({ ...tagged(way), refs: deltas(way.refs) })),
    }),
    relation: () => ({
      relations: entities.map(({ members, ...relation }) => ({
        ...tagged(relation),
        memids: deltas(members.map(({ id }) => id)),
        types: members.map((member) => MEMBER_TYPES.indexOf(member.type)),
        roles_sid: members.map(({ role }) => stringId(role)),
      })),
    }),
  };
  const primitivegroup = [groups[type]()];
  const stringtable = { s: [...strings.keys()].map((s) => Buffer.from(s)) };
  return frame(
    "OSMData",
    encode(PrimitiveBlock, { stringtable, primitivegroup }),
  );
}

export const addressTags = (address) => ({
  "addr:street": address.street,
  "addr:place": address.place,
  "addr:housenumber": address.number,
  "addr:postcode": address.postcode,
  "addr:city": address.city,
  "addr:country": address.country,
});

/** The corners of a square that reaches `radius` degrees from its centre. */
export const squareAround = ({ lat, lng }, radius) => [
  { lat: lat - radius, lng: lng - radius },
  { lat: lat - radius, lng: lng + radius },
  { lat: lat + radius, lng: lng + radius },
  { lat: lat + radius, lng: lng - radius },
];

/** Collects entities, each returned as `{ type, id }`, and writes them. */
export function createExtract({ blockSize = 8000, features = [] } = {}) {
  const waiting = { node: [], way: [], relation: [] };
  const blocks = { node: [], way: [], relation: [] };
  // Today's ids are past 32 bits.
  let lastId = 2 ** 33;

  function flush(type) {
    if (waiting[type].length > 0)
      blocks[type].push(dataBlock(type, waiting[type].splice(0)));
  }

  function add(type, entity) {
    const id = ++lastId;
    if (waiting[type].push({ id, ...entity }) === blockSize) flush(type);
    return { type, id };
  }

  const node = ({ lat, lng }, tags = {}) => add("node", { lat, lng, tags });
  const way = (nodes, tags = {}) =>
    add("way", { refs: nodes.map(({ id }) => id), tags });
  const relation = (members, tags) => add("relation", { members, tags });

  function outline(corners, tags) {
    const nodes = corners.map((corner) => node(corner));
    return way([...nodes, nodes[0]], tags);
  }

  return {
    node,
    way,
    relation,
    outline,
    house: (address) =>
      outline(squareAround(address, 0.00005), addressTags(address)),

    /** A relation whose outer ring is made of one way per side. */
    area(corners, tags, holes = []) {
      const nodes = corners.map((corner) => node(corner));
      const sides = nodes.map((end, at) => way([nodes.at(at - 1), end]));
      const outer = sides.map((side) => ({ ...side, role: "outer" }));
      const inner = holes.map((hole) => ({ ...outline(hole), role: "inner" }));
      return relation([...outer, ...inner], tags);
    },

    async write(file) {
      MEMBER_TYPES.forEach(flush);
      const required_features = ["OsmSchema-V0.6", "DenseNodes", ...features];
      const header = encode(HeaderBlock, { required_features });
      const data = MEMBER_TYPES.flatMap((type) => blocks[type]);
      await writeFile(file, [frame("OSMHeader", header), ...data]);
      return file;
    },
  };
}

/** Writes an outline for each `{ street, number, postcode, city, country, lat, lng }`, and gives `file`. */
export function writeOsmExtract(file, addresses = SAMPLE_ADDRESSES) {
  const extract = createExtract();
  for (const address of addresses) extract.house(address);
  return extract.write(file);
}
