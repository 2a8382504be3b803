import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import pLimit from "p-limit";
import { accountModelsOf } from "../database/models.js";

const PAGE = 500;
const FILES_AT_ONCE = 4;

// The two tables that grow without end are read in pages, along an index.
const PAGED_BY = {
  records: { column: "syncedAt", before: 0 },
  marks: { column: "mark", before: "" },
};

async function* pagesOf(db, { tableName }, userId, transaction) {
  const ofUser = `SELECT * FROM ${tableName} WHERE userId = $userId`;
  if (!PAGED_BY[tableName]) {
    yield db.select(ofUser, { userId }, transaction);
    return;
  }
  const { column, before } = PAGED_BY[tableName];
  const sql = `${ofUser} AND ${column} > $after ORDER BY ${column} LIMIT ${PAGE}`;
  for (let after = before; after !== undefined;) {
    const rows = await db.select(sql, { userId, after }, transaction);
    yield rows;
    after = rows[PAGE - 1]?.[column];
  }
}

async function copyFile(from, to, { remoteKey, size, contentType }) {
  const bytes = await from.storage.read(remoteKey);
  if (!bytes) return false;
  await to.scratch.withFile(async (path) => {
    await pipeline(bytes, createWriteStream(path, { mode: 0o600 }));
    await to.storage.put(remoteKey, { path, size, contentType });
  });
  return true;
}

async function copyInside(from, to, reading, writing) {
  const readAll = (table) =>
    from.db.select(`SELECT * FROM ${table}`, {}, reading);
  const write = (table, rows) =>
    rows.length > 0 &&
    to.db.upsert(table, Object.keys(rows[0]), rows.map(Object.values), writing);

  const users = await readAll("users");
  await write("users", users);
  await write("secrets", await readAll("secrets"));

  const totals = { accounts: users.length, records: 0, files: 0, missing: [] };
  for (const { id } of users) {
    for (const model of accountModelsOf(from.db)) {
      for await (const rows of pagesOf(from.db, model, id, reading)) {
        await write(model.tableName, rows);
        if (model === from.db.Record) totals.records += rows.length;
        if (model !== from.db.File) continue;
        await pLimit(FILES_AT_ONCE).map(rows, async (file) => {
          if (await copyFile(from, to, file)) totals.files += 1;
          else totals.missing.push(file.remoteKey);
        });
      }
    }
  }
  return totals;
}

/**
 * Copies one moment of a server's accounts and files into another, whichever database and storage
 * each has. The source may be in use. The target's database gets all of it or nothing.
 */
export const copyData = (from, to) =>
  from.db.snapshot((reading) =>
    to.db.write((writing) => copyInside(from, to, reading, writing)),
  );
