const serverPackage = require("./server/package.json");

module.exports = {
  ignoreExportsUsedInFile: true,
  exclude: ["duplicates"],
  workspaces: {
    ".": {
      entry: [
        "babel.config.js",
        "**/*.{android,ios,test}.{ts,tsx}",
        "plugins/*.ts",
        "widgets/ios-timeline.ts",
        "dev/scripts/widget-image-page.tsx",
        "dev/{index.ts,*.config.{js,ts},preview/main.tsx,scripts/generate-*.ts}",
        "bench/**/{*-process.ts,usage-probe.mjs}",
        "test/e2e/{*,support/global-setup,support/stack}.ts",
        "test/fakes/android-launcher.ts",
        "test/integration/support/print-core-results.ts",
      ],
      // The tests and the dev tools use the server's packages.
      ignoreDependencies: [
        ...Object.keys({ ...serverPackage.dependencies, ...serverPackage.devDependencies }),
        "babel-preset-expo",
        "expo-updates",
        // test/support/hermes.ts resolves these by path.
        "@react-native/babel-preset",
        "hermes-engine-cli",
      ],
    },
    core: { includeEntryExports: true, entry: ["src/**/*.test.ts"] },
    locales: { entry: ["*.test.ts"] },
    // The bundle includes the locales workspace, which imports i18next.
    server: { entry: ["src/grant-premium.ts", "src/**/*.test.ts"], ignoreDependencies: ["i18next", "yauzl"] },
  },
};
