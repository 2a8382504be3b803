// Where a test server keeps its data. `npm run test:cluster` sets TEST_STORES to the settings of
// its MariaDB and S3 store; otherwise everything is in the server's data folder.
import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { openDatabase } from "../../database/index.js";
import { openStorage } from "../../media/storage/index.js";
import { readSettings } from "../../settings.js";

const clusterStores = JSON.parse(process.env.TEST_STORES ?? "null");

/** The settings for a new database, and a new prefix in the bucket. */
export async function freshStores(stores = clusterStores) {
  if (!stores) return {};
  const name = `test_${randomBytes(6).toString("hex")}`;
  const { createConnection } = await import("mysql2/promise");
  const connection = await createConnection(stores.DATABASE_URL);
  await connection.query(`CREATE DATABASE ${name}`);
  await connection.end();
  return {
    ...stores,
    DATABASE_URL: new URL(name, stores.DATABASE_URL).href,
    ...(stores.S3_BUCKET && { S3_PREFIX: `${name}/` }),
  };
}

async function withOpen(opening, work) {
  const store = await opening;
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

export const withDatabase = ({ env }, work) =>
  withOpen(openDatabase(readSettings(env)), work);

export const withStorage = ({ env }, work) =>
  withOpen(openStorage(readSettings(env)), work);

/** Every row of every table, by table. */
export const allRows = (server) =>
  withDatabase(server, async (db) => {
    const tables = await db.sequelize.getQueryInterface().showAllTables();
    const rows = {};
    for (const table of tables)
      rows[table] = await db.select(`SELECT * FROM ${table}`, {});
    return rows;
  });

async function filesUnder(folder) {
  const options = { recursive: true, withFileTypes: true };
  return (await readdir(folder, options))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) =>
      path.relative(folder, path.join(parentPath, name)),
    );
}

async function objectsIn({ bucket, prefix, endpoint, region, ...credentials }) {
  const { S3 } = await import("@aws-sdk/client-s3");
  const client = new S3({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
  });
  const listing = await client.listObjectsV2({
    Bucket: bucket,
    Prefix: prefix,
  });
  client.destroy();
  return (listing.Contents ?? []).map(({ Key }) => Key.slice(prefix.length));
}

/** The keys of an account's files, read from the disk or the bucket itself. */
export async function storedKeys({ env }, userId) {
  const { s3, dataDir } = readSettings(env);
  const keys = await (s3
    ? objectsIn(s3)
    : filesUnder(path.join(dataDir, "media")));
  return keys.filter((key) => key.startsWith(userId)).sort();
}

export const scratchFiles = ({ dataDir }) =>
  filesUnder(path.join(dataDir, "incoming"));
