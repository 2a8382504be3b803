import { createHttpTransport } from "../../app/src/services/api/httpTransport.js";
import { openDatabase } from "../../server/database/index.js";
import { copyData } from "../../server/operator/copyData.js";
import {
  makeTempDir,
  removeDir,
  startTestServer,
} from "../../server/test/support/testServer.js";

/** The real server, with the operator's way to back it up and to restore it. */
export async function startRestorableServer(options) {
  const dirs = [];
  let running;

  async function newDir() {
    dirs.push(await makeTempDir());
    return dirs.at(-1);
  }

  async function copyOf(dataDir) {
    const target = await newDir();
    const from = await openDatabase({ dataDir });
    const to = await openDatabase({ dataDir: target });
    await copyData({ db: from }, { db: to });
    await Promise.all([from.close(), to.close()]);
    return target;
  }

  async function startOn(DATA_DIR) {
    await running?.close();
    running = await startTestServer({ DATA_DIR }, options);
  }
  await startOn(await newDir());

  return {
    transport: (request) =>
      createHttpTransport({ serverUrl: running.url })(request),
    backUp: () => copyOf(running.dataDir),
    restore: async (backup) => startOn(await copyOf(backup)),
    async close() {
      await running.close();
      await Promise.all(dirs.map(removeDir));
    },
  };
}
