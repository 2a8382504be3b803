import { existsSync } from "node:fs";
import { sqliteFileIn } from "../database/sqlite.js";

/** Run from the wrong folder, a command would otherwise work on a new, empty database. */
export function requireData({ databaseUrl, dataDir }) {
  if (databaseUrl || existsSync(sqliteFileIn(dataDir))) return;
  throw new Error(
    `${dataDir} holds no database. Use the same DATA_DIR or DATABASE_URL as the server.`,
  );
}
