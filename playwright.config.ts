import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";

import { getLaunchOptions } from "./test/e2e/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/global-setup.ts",
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.capture.ts" },
  ],
  fullyParallel: true,
  // Each worker runs a server with a pool of its own, and PostgreSQL admits 100 connections by default.
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000 },
});
