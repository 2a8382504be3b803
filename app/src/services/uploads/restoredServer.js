import { FRESH_START } from "./pending.js";

/**
 * A server that was restored from a backup has lost files that it once confirmed. They show as
 * records without a `remoteKey` after a complete pull. Gives `afterPull({ startedAt })`, which
 * queues them again.
 */
export function watchForLostFiles({ table, pending, records, events, clock }) {
  // A pull that was under way when a file was confirmed may have missed its key.
  let confirmedSinceLastPull = new Map();
  // The search reads every Media record, so it runs only when it could find something.
  let suspect = true;

  events.on("uploaded", (id) => {
    confirmedSinceLastPull.set(id, clock.now());
    suspect = true;
  });
  records.events.on("stored", (changes) => {
    suspect ||= changes.some(
      ({ entity, record }) => entity === "Media" && !record.remoteKey,
    );
  });

  return async function afterPull({ startedAt }) {
    if (!suspect) return;
    const recent = confirmedSinceLastPull;
    confirmedSinceLastPull = new Map();
    suspect = false;

    try {
      for (const row of await table.uploadedWithoutKey()) {
        const { id } = row;
        if (recent.get(id) >= startedAt || confirmedSinceLastPull.has(id)) {
          suspect = true;
        } else if (!pending.get(id)) {
          await table.update(id, FRESH_START);
          if (!(await records.get("Media", id)).deleted)
            pending.add({ ...row, ...FRESH_START });
        }
      }
    } catch {
      suspect = true;
    }
  };
}
