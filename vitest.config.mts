import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["{core,locales}/**/*.test.ts", "server/**/*.test.ts", "test/integration/**/*.test.ts"],
    setupFiles: ["test/support/seed-property-tests.ts"],
    // Each worker runs servers with pools of their own, and PostgreSQL admits 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
