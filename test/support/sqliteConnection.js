import Database from "libsql";

/** libsql behind the methods of expo-sqlite that the app uses. */
export function openSqliteConnection(path = ":memory:") {
  const database = new Database(path);
  const prepared = new Map();
  let closed = false;

  function statement(query) {
    if (closed) throw new Error("The database is closed");
    if (!prepared.has(query)) prepared.set(query, database.prepare(query));
    return prepared.get(query);
  }

  return {
    async execAsync(query) {
      if (closed) throw new Error("The database is closed");
      database.exec(query);
    },
    runAsync: async (query, params = []) => statement(query).run(params),
    getAllAsync: async (query, params = []) => statement(query).all(params),
    getFirstAsync: async (query, params = []) =>
      statement(query).all(params)[0] ?? null,
    async closeAsync() {
      if (closed) return;
      closed = true;
      // libsql keeps the file open while statements live, so an open transaction is ended here.
      if (database.inTransaction) database.exec("ROLLBACK");
      database.close();
    },
  };
}
