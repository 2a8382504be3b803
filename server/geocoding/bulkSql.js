// Rows cross between JavaScript and SQLite as one JSON text, several times faster than singly.

/** A function that inserts an array of rows with one statement. */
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

/** A function that runs the query and gives its rows. */
export function selector(db, columns, from) {
  const pairs = columns.map((column) => `'${column}', ${column}`);
  const statement = db.prepare(
    `SELECT json_group_array(json_object(${pairs})) AS rows FROM ${from}`,
  );
  return (...values) => JSON.parse(statement.get(values).rows);
}
