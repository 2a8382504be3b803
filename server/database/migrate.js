import { DataTypes } from "sequelize";
import { Umzug } from "umzug";
import * as firstTables from "./migrations/001-first-tables.js";

// A released migration never changes. Add a new one at the end.
const MIGRATIONS = [{ name: "001-first-tables", up: firstTables.up }];

export const migrate = (db) =>
  db.writeAlone(async (transaction) => {
    const queryInterface = db.sequelize.getQueryInterface();
    await queryInterface.createTable(
      "migrations",
      { name: { type: DataTypes.STRING(100), primaryKey: true } },
      { transaction },
    );
    const rows = await db.select(
      "SELECT name FROM migrations",
      {},
      transaction,
    );
    const executed = rows.map(({ name }) => name);
    if (executed.length > MIGRATIONS.length)
      throw new Error("A newer release has written it. Update this server.");

    await new Umzug({
      migrations: MIGRATIONS,
      context: { queryInterface, transaction },
      // Our own log, so that on SQLite a migration and its entry commit together.
      storage: {
        executed: () => executed,
        logMigration: ({ name }) =>
          db.upsert("migrations", ["name"], [[name]], transaction),
        unlogMigration: ({ name }) =>
          queryInterface.bulkDelete("migrations", { name }, { transaction }),
      },
      logger: undefined,
    }).up();
  });
