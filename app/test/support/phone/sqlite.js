import { openSqliteConnection } from "../../../../test/support/sqliteConnection";

/** By name. Each stays in memory when it is closed, as a file would. */
export const databaseFiles = new Map();

const openNames = new Set();

export async function openDatabaseAsync(name) {
  // Android shares one connection between the two, and closes it when either is collected.
  if (openNames.has(name)) throw new Error(`Database '${name}' is open twice`);
  openNames.add(name);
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
    async closeAsync() {
      if (open) openNames.delete(name);
      open = false;
    },
  };
}

export async function deleteDatabaseAsync(name) {
  if (openNames.has(name)) throw new Error(`Database '${name}' is open`);
  if (!databaseFiles.delete(name))
    throw new Error(`Database '${name}' not found`);
}

beforeEach(() => {
  databaseFiles.clear();
  openNames.clear();
});
