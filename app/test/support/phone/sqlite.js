import { openSqliteConnection } from "../../../../test/support/sqliteConnection";

/** By name. Each stays in memory when it is closed, as a file would. */
export const databaseFiles = new Map();

export async function openDatabaseAsync(name) {
  if (!databaseFiles.has(name)) databaseFiles.set(name, openSqliteConnection());
  let open = true;
  const whileOpen =
    (method) =>
    async (...args) => {
      if (!open) throw new Error("Access to closed resource");
      return databaseFiles.get(name)[method](...args);
    };

  return {
    execAsync: whileOpen("execAsync"),
    runAsync: whileOpen("runAsync"),
    getAllAsync: whileOpen("getAllAsync"),
    getFirstAsync: whileOpen("getFirstAsync"),
    closeAsync: async () => void (open = false),
  };
}

export async function deleteDatabaseAsync(name) {
  if (!databaseFiles.delete(name))
    throw new Error(`Database '${name}' not found`);
}

beforeEach(() => databaseFiles.clear());
