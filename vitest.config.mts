import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["core/**/*.test.ts", "server/**/*.test.ts", "test/integration/**/*.test.ts"],
    setupFiles: ["test/support/seed-property-tests.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
