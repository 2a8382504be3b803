// Runs the server on the local network, and the Expo dev server with the app pointing at it.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { readSettings, startServer } from "../server/index.js";
import { EXPO_CLI, fromRoot } from "./support/run.js";

const localNetwork = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal);
const host = process.env.HOST ?? localNetwork?.address;
if (!host) {
  console.error("This computer is on no network that a phone could reach.");
  process.exit(1);
}

const server = await startServer(
  readSettings({ LOG_LEVEL: "warn", ...process.env, HOST: host }),
);
console.log(
  `The server is at ${server.url}. Set HOST if the phone needs another address.`,
);

const { PORT, ...environment } = process.env;
const expo = spawn(
  process.execPath,
  [EXPO_CLI, "start", ...process.argv.slice(2)],
  {
    cwd: fromRoot("app"),
    stdio: "inherit",
    env: {
      ...environment,
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_SERVER_URL: server.url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  },
);
process.on("SIGINT", () => expo.kill("SIGINT"));
process.on("SIGTERM", () => expo.kill());
await once(expo, "exit");
await server.close();
