// A device need not pull back what it has just pushed, if the server stored exactly that.
import { toIso } from "../time.js";

const NOT_FIELDS = ["entity", "syncedAt", "changedAt"];

function agree(one, other, ignored = []) {
  for (const side of [one, other]) {
    for (const key in side)
      if (one[key] !== other[key] && !ignored.includes(key)) return false;
  }
  return true;
}

/** Whether a pull would send this record just as the payload has it. */
export const isStoredAsSent = (record, payload) =>
  Boolean(payload?.changedAt) &&
  agree(record, payload, NOT_FIELDS) &&
  agree(record.changedAt, payload.changedAt);

/**
 * The pull cursors before and after a write, if it stored nothing but these records. A merge with
 * another device's edit, or a delete that cascades, is news to the sender, so it has no echo.
 */
export const echoOf = (written, storedAsSent) =>
  written?.records.every((record) => storedAsSent.has(record))
    ? { since: toIso(written.clockBefore), nextSince: toIso(written.clock) }
    : undefined;
