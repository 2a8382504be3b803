import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const fromRoot = (path = "") =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Expo's tools then call no host of their own. */
export const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const EXPO_CLI = fromRoot("node_modules/expo/bin/cli");

/** Runs a command in the open, and ends this process if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status } = spawnSync(command, args, {
    cwd: fromRoot(),
    stdio: "inherit",
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0) process.exit(status ?? 1);
}
