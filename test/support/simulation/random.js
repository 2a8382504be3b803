import { createHash } from "node:crypto";
import { v4 as uuidFrom } from "uuid";

/** The same seed gives the same choices. */
export function createRandom(seed) {
  let draws = 0;
  const bytes = () =>
    createHash("sha256").update(`${seed}/${draws++}`).digest();
  const below = (limit) => bytes().readUInt32BE() % limit;
  const pick = (list) => list[below(list.length)];

  return {
    below,
    pick,
    id: () => uuidFrom({ random: bytes().subarray(0, 16) }),
    /** A key of `{ key: weight }`. */
    weighted: (weights) =>
      pick(Object.entries(weights).flatMap(([key, n]) => Array(n).fill(key))),
  };
}
