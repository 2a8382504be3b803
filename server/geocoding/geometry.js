import { metresBetween } from "#core";

const METRES_PER_DEGREE = 111_195;

export const metresFromBox = (point, { south, north, west, east }) =>
  metresBetween(point, {
    lat: Math.max(south, Math.min(north, point.lat)),
    lng: Math.max(west, Math.min(east, point.lng)),
  });

/** The mean position, where a point may stand for a number of `houses`. */
export function centreOf(points) {
  const sum = (value) =>
    points.reduce((total, at) => total + value(at) * (at.houses || 1), 0);
  const weight = sum(() => 1);
  return {
    lat: sum((at) => at.lat) / weight,
    lng: sum((at) => at.lng) / weight,
  };
}

export const leastBy = (items, measure) =>
  items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

/** Splits points into groups that are more than about `gap` metres from each other. */
export function clusters(points, gap) {
  // Near points are taken together first, so that a long street stays cheap.
  const cellSize = gap / 4 / METRES_PER_DEGREE;
  const cells = new Map();
  for (const point of points) {
    const cell = `${Math.floor(point.lat / cellSize)} ${Math.floor(point.lng / cellSize)}`;
    if (!cells.has(cell)) cells.set(cell, []);
    cells.get(cell).push(point);
  }
  const left = new Set(cells.values());
  const groups = [];
  for (const seed of left) {
    left.delete(seed);
    const group = [seed];
    for (const member of group)
      for (const other of left)
        if (metresBetween(member[0], other[0]) <= gap) {
          left.delete(other);
          group.push(other);
        }
    groups.push(group.flat());
  }
  return groups;
}
