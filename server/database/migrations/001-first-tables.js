import { DataTypes, Op } from "sequelize";

const { BIGINT, INTEGER, STRING, TEXT } = DataTypes;
const ID = STRING(36);

const key = (type) => ({ type, allowNull: false, primaryKey: true });
const required = (type) => ({ type, allowNull: false });

// Times are milliseconds in a BIGINT, since MySQL's dates drop them.
const tablesFor = (dialect) => ({
  secrets: { name: key(STRING(32)), value: required(STRING(128)) },
  users: {
    id: key(ID),
    email: { ...required(STRING(300)), unique: true },
    passwordHash: required(STRING(255)),
    createdAt: required(BIGINT),
    clock: required(BIGINT),
    mark: required(STRING(32)),
  },
  sessions: {
    id: key(ID),
    userId: required(ID),
    refreshHash: { ...required(STRING(64)), unique: true },
    refreshedAt: required(BIGINT),
  },
  marks: { userId: key(ID), mark: key(STRING(32)) },
  records: {
    userId: key(ID),
    entity: key(STRING(32)),
    id: key(ID),
    parentId: ID,
    secondParentId: ID,
    syncedAt: required(BIGINT),
    bytes: required(INTEGER),
    body: required(dialect === "mysql" ? TEXT("medium") : TEXT),
  },
  files: {
    userId: key(ID),
    id: key(ID),
    remoteKey: required(STRING(255)),
    kind: required(STRING(16)),
    contentType: required(STRING(32)),
    size: required(INTEGER),
    sha256: required(STRING(64)),
  },
  jobs: {
    userId: key(ID),
    kind: key(STRING(32)),
    subjectId: key(ID),
    dueAt: required(BIGINT),
    claims: required(INTEGER),
    holder: ID,
  },
});

// SQLite leaves the rows that a lookup never wants out of the index. MySQL ignores `where`.
const whereSet = (column) => ({
  fields: ["userId", column],
  where: { [column]: { [Op.not]: null } },
});

const INDEXES = [
  ["sessions", { fields: ["userId"] }],
  ["records", { fields: ["userId", "syncedAt", "bytes"] }],
  ["records", whereSet("parentId")],
  ["records", whereSet("secondParentId")],
  ["jobs", { fields: ["kind", "dueAt"] }],
];

export async function up({ context: { queryInterface, transaction } }) {
  const tables = tablesFor(queryInterface.sequelize.getDialect());
  for (const [name, columns] of Object.entries(tables)) {
    await queryInterface.createTable(name, columns, {
      transaction,
      charset: "utf8mb4",
      collate: "utf8mb4_bin",
    });
  }
  for (const [table, index] of INDEXES)
    await queryInterface.addIndex(table, { ...index, transaction });
}
