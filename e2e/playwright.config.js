import { defineConfig } from "@playwright/test";
import { PHONE, launchOptions } from "./support/chromium.js";

export default defineConfig({
  testMatch: "*.spec.js",
  outputDir: "../test-results",
  reporter: "list",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
