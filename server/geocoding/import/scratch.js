import Database from "libsql";

/** A database that is thrown away if anything fails, so it needs no journal. Sorts spill to disk. */
export function openScratch(file) {
  const db = new Database(file);
  db.exec(`
    PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF;
    PRAGMA temp_store = FILE;
    PRAGMA cache_size = -32000;`);
  return db;
}

/** A function that inserts an array of rows with one statement, several times faster than singly. */
export function inserter(db, table, columns) {
  const values = columns.map((_, at) => `value ->> ${at}`);
  const statement = db.prepare(
    `INSERT OR REPLACE INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
  );
  return (rows) =>
    statement.run(
      JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
    );
}

/** A function that runs the query and gives its rows, which cross from SQLite as one JSON text. */
export function selector(db, columns, from) {
  const pairs = columns.map((column) => `'${column}', ${column}`);
  const statement = db.prepare(
    `SELECT json_group_array(json_object(${pairs})) AS rows FROM ${from}`,
  );
  return (...values) => JSON.parse(statement.get(values).rows);
}
