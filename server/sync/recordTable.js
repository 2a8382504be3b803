// A row's `body` is the record exactly as a pull sends it. The other columns only find it.
import { OWNERSHIP, parentFieldOf, parentIdOf } from "#core";
import { toIso } from "../time.js";

const COLUMNS = [
  "userId",
  "entity",
  "id",
  "parentId",
  "secondParentId",
  "syncedAt",
  "bytes",
  "body",
];

const isFirstParent = ({ owned, field }) => field === parentFieldOf(owned);

const SECOND_PARENT_FIELDS = Object.fromEntries(
  OWNERSHIP.filter((rule) => !isFirstParent(rule)).map((rule) => [
    rule.owned,
    rule.field,
  ]),
);

const bodiesOf = (rows) => rows.map(({ body }) => JSON.parse(body));

export const readRecords = async (db, { userId, entity, ids }, transaction) =>
  bodiesOf(
    await db.select(
      "SELECT body FROM records WHERE userId = $userId AND entity = $entity AND id IN $ids",
      { userId, entity, ids },
      transaction,
    ),
  );

/** The records that an ownership rule ties to these owners. */
export async function readOwned(db, { userId, rule, ownerIds }, transaction) {
  const column = isFirstParent(rule) ? "parentId" : "secondParentId";
  // As an expression, so that the planner does not walk every record of that entity.
  const rows = await db.select(
    `SELECT body FROM records
     WHERE userId = $userId AND ${column} IN $ownerIds AND TRIM(entity) = $entity`,
    { userId, ownerIds, entity: rule.owned },
    transaction,
  );
  return bodiesOf(rows);
}

/** Writes `{ entity, record, syncedAt }` entries. */
export function writeRecords(db, userId, entries, transaction) {
  const rows = entries.map(({ entity, record, syncedAt }) => {
    const sent = Object.assign({ entity }, record);
    sent.syncedAt = toIso(syncedAt);
    const body = JSON.stringify(sent);
    return [
      userId,
      entity,
      record.id,
      parentIdOf(entity, record),
      record[SECOND_PARENT_FIELDS[entity]] ?? null,
      syncedAt,
      Buffer.byteLength(body),
      body,
    ];
  });
  return db.upsert("records", COLUMNS, rows, transaction);
}
