// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { EXPO_CLI, QUIET_EXPO, fromRoot, run } from "./support/run.js";

const output = mkdtempSync(path.join(tmpdir(), "crm-bundles-"));
const inApp = { cwd: fromRoot("app"), env: { ...QUIET_EXPO, CI: "1" } };
// React Native ships no Hermes compiler for Linux on Arm.
const bytecode =
  process.platform === "linux" && process.arch === "arm64"
    ? ["--no-bytecode"]
    : [];

run(process.execPath, [EXPO_CLI, "install", "--check"], inApp);
run(
  process.execPath,
  [
    EXPO_CLI,
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--output-dir",
    output,
    ...bytecode,
  ],
  inApp,
);
rmSync(output, { recursive: true });
