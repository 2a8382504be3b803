import { applyOp, ENTITIES, readOp } from "#core";
import { changeRecords } from "./changeSet.js";
import { echoOf, isStoredAsSent } from "./echo.js";

/** Applies each op on its own merits, all in one transaction. */
export async function push(services, userId, wireOps) {
  const ops = wireOps.map((op) => readOp(op));
  // It is already next year somewhere.
  const latestYear = new Date(services.now()).getUTCFullYear() + 1;

  const storedAsSent = new Set();

  const {
    result: errors,
    mark,
    written,
  } = await changeRecords(services, userId, async (changes) => {
    for (const entity of ENTITIES) {
      const ids = ops
        .filter((op) => op.entity === entity)
        .map(({ record }) => record.id);
      await changes.load(entity, ids);
    }
    return ops.map((op, index) => {
      if (op.error) return op.error;
      const stored = changes.get(op.entity, op.record.id);
      const { record, error } = applyOp(stored, op, latestYear);
      if (error) return error;
      changes.set(op.entity, record);
      if (isStoredAsSent(record, wireOps[index].payload))
        storedAsSent.add(record);
      return undefined;
    });
  });

  const results = errors.map((error, index) => {
    const opId = wireOps[index]?.id;
    const id = typeof opId === "string" ? opId : null;
    return { id, status: error ? 422 : 200, error };
  });
  return { results, mark, echo: echoOf(written, storedAsSent) };
}
