import { execFile } from "node:child_process";
import { userInfo } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { createConnection } from "mysql2/promise";
import { freePorts, startDaemon } from "./daemon.js";

/** A new MariaDB in `dir`, on loopback. Gives `{ env, stop }`. */
export async function startMariadb(dir) {
  const common = [
    "--no-defaults",
    `--datadir=${path.join(dir, "mariadb")}`,
    `--user=${userInfo().username}`,
  ];
  await promisify(execFile)("mariadb-install-db", [
    ...common,
    "--auth-root-authentication-method=normal",
    "--skip-test-db",
  ]);

  const [port] = await freePorts(1);
  const DATABASE_URL = `mysql://root@127.0.0.1:${port}/mysql`;
  const stop = await startDaemon(
    "mariadbd",
    [
      ...common,
      "--bind-address=127.0.0.1",
      `--port=${port}`,
      `--socket=${path.join(dir, "mariadb.sock")}`,
    ],
    {
      cwd: dir,
      probe: async () => (await createConnection(DATABASE_URL)).end(),
    },
  );
  return { env: { DATABASE_URL }, stop };
}
