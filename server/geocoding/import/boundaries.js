// Which boundaries lie around a point. Their edges are kept on disk in narrow bands of
// latitude, and only one band is in memory at a time.
import { inserter, selector } from "../bulkSql.js";

const BANDS_PER_DEGREE = 500;

const bandOf = (lat) => Math.trunc((lat + 90) * BANDS_PER_DEGREE);
export const BAND_SQL = `CAST((lat + 90) * ${BANDS_PER_DEGREE} AS INTEGER)`;

/** The edges of a boundary's rings, or none where the extract cuts it off. */
function closedEdges(lines, nodes) {
  const looseEnds = new Set();
  const edges = [];
  for (const refs of lines) {
    if (!refs?.every((ref) => nodes.has(ref))) return [];
    for (const end of [refs[0], refs.at(-1)])
      if (!looseEnds.delete(end)) looseEnds.add(end);
    for (let at = 1; at < refs.length; at++) {
      const [from, to] = [nodes.get(refs[at - 1]), nodes.get(refs[at])];
      edges.push([from.lat, from.lon, to.lat, to.lon]);
    }
  }
  return looseEnds.size === 0 ? edges : [];
}

function inBands(boundary, edges) {
  const bands = new Map();
  for (const edge of edges) {
    const [from, to] = [bandOf(edge[0]), bandOf(edge[2])];
    for (let band = Math.min(from, to); band <= Math.max(from, to); band++) {
      if (!bands.has(band))
        bands.set(band, { band, boundary, west: 180, east: -180, edges: [] });
      const strip = bands.get(band);
      strip.edges.push(edge);
      strip.west = Math.min(strip.west, edge[1], edge[3]);
      strip.east = Math.max(strip.east, edge[1], edge[3]);
    }
  }
  return [...bands.values()];
}

/** A ray from a point inside crosses the rings an odd number of times, holes and exclaves included. */
function encloses(edges, { lat, lng }) {
  let inside = false;
  for (const [lat1, lng1, lat2, lng2] of edges)
    if (
      lat1 > lat !== lat2 > lat &&
      lng < lng1 + ((lat - lat1) / (lat2 - lat1)) * (lng2 - lng1)
    )
      inside = !inside;
  return inside;
}

function stageStrips(db) {
  const columns = ["band", "boundary", "west", "east", "edges"];
  db.exec(`CREATE TABLE strips (${columns})`);
  const insert = inserter(db, "strips", columns);
  const members = `boundaries, json_each(boundaries.ways) AS member
    LEFT JOIN ways AS way ON way.id = member.value`;
  const linesOf = selector(
    db,
    ["refs"],
    `${members} WHERE boundaries.rowid = ?`,
  );
  const nodesOf = selector(
    db,
    ["id", "lat", "lon"],
    `nodes WHERE id IN (
      SELECT ref.value FROM ${members}, json_each(way.refs) AS ref WHERE boundaries.rowid = ?)`,
  );
  const { count } = db
    .prepare("SELECT count(*) AS count FROM boundaries")
    .get();
  for (let boundary = 1; boundary <= count; boundary++) {
    const lines = linesOf(boundary).map(({ refs }) => JSON.parse(refs));
    const nodes = new Map(nodesOf(boundary).map((node) => [node.id, node]));
    insert(inBands(boundary, closedEdges(lines, nodes)));
  }
  db.exec("CREATE INDEX stripsByBand ON strips (band)");
}

/** Gives a function from a band to a function from a point in it to the boundaries around that. */
export function prepareBoundaries(db) {
  stageStrips(db);
  const stripsIn = selector(
    db,
    ["level", "name", "postcode", "country", "west", "east", "edges"],
    "strips JOIN boundaries ON boundaries.rowid = boundary WHERE band = ?",
  );
  return (band) => {
    const strips = stripsIn(band);
    for (const strip of strips) strip.edges = JSON.parse(strip.edges);
    return (point) =>
      strips.filter(
        ({ west, east, edges }) =>
          west <= point.lng && point.lng <= east && encloses(edges, point),
      );
  };
}
