import { migrate } from "./migrate.js";
import { defineModels } from "./models.js";
import { connectMysql } from "./mysql.js";
import { connectSqlite } from "./sqlite.js";

/**
 * Opens the database and brings its tables up to date. Beside the models, both kinds offer:
 *
 * - `write(work)`: a transaction. Every write goes through it, and it must not be nested.
 * - `writeAlone(work)`: the same, but never beside another `writeAlone` of any process.
 * - `snapshot(work)`: a transaction that reads one moment.
 * - `select(sql, values, transaction)`: plain rows. `$name` takes a value, or a list after `IN`.
 * - `upsert(table, columns, rows, transaction)`: writes many rows, each an array, at once.
 * - `forUpdate`: the clause that locks selected rows.
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  const connection = databaseUrl
    ? connectMysql(databaseUrl)
    : connectSqlite(dataDir);
  try {
    await migrate(connection);
  } catch (cause) {
    await connection.close();
    throw new Error(`Cannot open the database: ${cause.message}`, { cause });
  }
  return { ...connection, ...defineModels(connection.sequelize) };
}
