// Starts MariaDB, SeaweedFS and two servers on loopback, and runs the server's HTTP tests and the
// tests in test/cluster against them. Arguments name other test files to run.
// Needs mariadbd, mariadb-install-db and weed on PATH.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { startServerProcess } from "../server/test/support/serverProcess.js";
import { freshStores } from "../server/test/support/stores.js";
import { makeTempDir, removeDir } from "../server/test/support/testServer.js";
import { startMariadb } from "../test/cluster/support/mariadb.js";
import { startSeaweedfs } from "../test/cluster/support/seaweedfs.js";

process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";

const testsIn = (folder) =>
  readdirSync(new URL(`../${folder}`, import.meta.url), { withFileTypes: true })
    .filter(({ name }) => name.endsWith(".test.js"))
    .map(({ parentPath, name }) => path.join(parentPath, name));

// The others touch neither database nor storage.
const callsTheApi = (file) =>
  readFileSync(file, "utf8").includes("./support/api.js");

const named = process.argv.slice(2);
const files =
  named.length > 0
    ? named
    : [
        ...testsIn("server/test").filter(callsTheApi),
        ...testsIn("test/cluster"),
      ];

const dir = await makeTempDir();
const stops = [() => removeDir(dir)];
try {
  const stores = {};
  for (const start of [startMariadb, startSeaweedfs]) {
    const { env, stop } = await start(dir);
    stops.unshift(stop);
    Object.assign(stores, env);
  }

  // Together, so that both find the database empty.
  const shared = { ...(await freshStores(stores)), LOG_LEVEL: "error" };
  const nodes = await Promise.all(
    [1, 2].map(async () => {
      const node = await startServerProcess(shared);
      stops.unshift(node.close);
      return node;
    }),
  );

  const runner = spawn(
    process.execPath,
    ["--test", "--test-reporter=spec", "--test-concurrency=2", ...files],
    {
      stdio: "inherit",
      env: {
        ...process.env,
        TEST_STORES: JSON.stringify(stores),
        TEST_NODES: JSON.stringify(nodes),
      },
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => runner.kill(signal));
  process.exitCode = (await once(runner, "exit"))[0] ?? 1;
} catch (error) {
  if (error.code !== "ENOENT") throw error;
  console.error(
    `${error.path} was not found. docs/server.md says how to install MariaDB and SeaweedFS.`,
  );
  process.exitCode = 1;
} finally {
  for (const stop of stops) await stop();
}
