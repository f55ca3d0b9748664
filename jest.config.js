const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ESM_PACKAGES = ["@formatjs", "clipper2-ts", "p-limit", "react-error-boundary", "uqr", "yocto-queue"];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver",
  testMatch: [
    "<rootDir>/{app,components,constants,hooks,native,plugins,services/photo,widgets}/**/*.test.{ts,tsx}",
    // The other services import no platform module, so one preset covers them.
    ...(platform === "ios" ? ["<rootDir>/services/**/*.test.ts"] : []),
    "<rootDir>/*.test.ts",
  ],
  // A file named *.ios.test.ts or *.android.test.ts runs only under that platform's preset.
  testPathIgnorePatterns: ["/node_modules/", platform === "ios" ? "\\.android\\.test\\." : "\\.ios\\.test\\."],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
  ),
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/support/seed-property-tests.ts", "<rootDir>/test/support/jest-setup.ts"],
});

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
