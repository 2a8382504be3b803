import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { readSettings, startServer } from "../../index.js";
import { freshStores } from "./stores.js";

const GENEROUS = String(1e9);

/** Quiet, on a free loopback port, and calling no other host. */
const TEST_ENVIRONMENT = {
  PORT: "0",
  LOG_LEVEL: "silent",
  MAP_TILE_URL: "off",
  SPEECH_MODEL: "off",
  LIMIT_FAILED_SIGN_INS: GENEROUS,
  LIMIT_REGISTRATIONS: GENEROUS,
  LIMIT_SYNC_CALLS: GENEROUS,
  LIMIT_UPLOADS: GENEROUS,
  LIMIT_DOWNLOADS: GENEROUS,
  LIMIT_GEOCODINGS: GENEROUS,
};

export const makeTempDir = () => mkdtemp(path.join(tmpdir(), "crm-test-"));

export const removeDir = (dir) => rm(dir, { recursive: true, force: true });

/** The settings of a server with nothing stored yet, or of the one whose DATA_DIR is given. */
export const freshEnvironment = async (overrides = {}) => ({
  ...TEST_ENVIRONMENT,
  ...(!overrides.DATA_DIR && !overrides.DATABASE_URL && (await freshStores())),
  ...overrides,
  DATA_DIR: overrides.DATA_DIR ?? (await makeTempDir()),
});

/**
 * The real server in this process, on a fresh data folder unless DATA_DIR is given. `stop` and
 * `start` take it away and bring it back on the same port. `options` go to `startServer`.
 */
export async function startTestServer(envOverrides = {}, options = {}) {
  const env = await freshEnvironment(envOverrides);
  const dataDir = env.DATA_DIR;
  let running;

  async function start() {
    running = await startServer(readSettings(env), {
      graceMs: 500,
      ...options,
    });
    env.PORT = new URL(running.url).port;
  }
  const stop = () => running.close();

  await start();
  return {
    url: running.url,
    dataDir,
    env,
    start,
    stop,
    async restart() {
      await stop();
      await start();
    },
    async close() {
      await stop();
      if (!envOverrides.DATA_DIR) await removeDir(dataDir);
    },
  };
}
