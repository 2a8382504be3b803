// A backup is laid out like DATA_DIR, whatever database and storage it was taken from.
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { openDatabase } from "../database/index.js";
import { sqliteFileIn } from "../database/sqlite.js";
import { openScratch } from "../media/scratch.js";
import { openStorage } from "../media/storage/index.js";
import { copyData } from "./copyData.js";
import { requireData } from "./requireData.js";

async function withStores(settings, work) {
  const db = await openDatabase(settings);
  let storage;
  try {
    storage = await openStorage(settings);
    const scratch = await openScratch(settings.dataDir);
    return await work({ db, storage, scratch });
  } finally {
    storage?.close();
    await db.close();
  }
}

function reportCopy(verb, { accounts, records, files, missing }) {
  console.log(
    `${verb} ${accounts} accounts, ${records} records and ${files} files.`,
  );
  if (missing.length === 0) return;
  throw new Error(
    `These files were lost, or deleted during the copy:\n  ${missing.join("\n  ")}`,
  );
}

export async function backup(settings, dir) {
  requireData(settings);
  const dataDir = path.resolve(dir);
  if (existsSync(dataDir) && readdirSync(dataDir).length > 0)
    throw new Error(`${dataDir} is not empty. Name a new folder.`);

  const totals = await withStores(settings, (live) =>
    withStores({ dataDir }, (copy) => copyData(live, copy)),
  );
  reportCopy("Saved", totals);
}

export async function restore(settings, dir) {
  const dataDir = path.resolve(dir);
  if (!existsSync(sqliteFileIn(dataDir)))
    throw new Error(`${dataDir} holds no backup.`);

  const totals = await withStores({ dataDir }, async (copy) => {
    // Every server has secrets, so a backup without them never reached its commit.
    if ((await copy.db.Secret.count()) === 0)
      throw new Error(`The backup in ${dataDir} was not finished.`);
    return withStores(settings, async (live) => {
      if ((await live.db.User.count()) > 0)
        throw new Error(
          "This server already has accounts. Restore into an empty DATA_DIR or database.",
        );
      return copyData(copy, live);
    });
  });
  reportCopy("Restored", totals);
}
