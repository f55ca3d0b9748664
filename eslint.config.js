const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const UI_LAYERS = ["./app", "./components", "./hooks"];
const CLIENT_LAYERS = [...UI_LAYERS, "./constants", "./services", "./widgets"];
const RELEASE_CODE = [...CLIENT_LAYERS, "./index.ts", "./app.config.ts", "./plugins", "./core", "./server"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const HOSTED_PUSH_FUNCTIONS = ["getExpoPushTokenAsync", "getDevicePushTokenAsync", "addPushTokenListener"];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "dev/ios/", "dev/android/", "data/", "test-results/"] },
  expoConfig,
  {
    rules: {
      // tsc reports these for source files; the rules re-parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [
            { pattern: "@lovesprig/**", group: "external" },
            { pattern: "@/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `Identifier[name=/^(${HOSTED_PUSH_FUNCTIONS.join("|")})$/]`,
          message: "The push token functions of expo-notifications contact hosted services.",
        },
      ],
    },
  },
  {
    files: ["{app,components,constants,core,hooks,services,widgets}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          { object: "Intl", property: "Segmenter" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "crypto" },
          { property: "toSorted" },
          { property: "throwIfAborted" },
        ].map((restriction) => ({
          ...restriction,
          message: "Node and browsers have it, but the phone runtime lacks it.",
        })),
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: RELEASE_CODE, from: ["./dev", "./test", "./bench"] },
            { target: ["./components", "./hooks"], from: "./app" },
            { target: ["./services", "./widgets", "./constants"], from: UI_LAYERS },
            { target: CLIENT_LAYERS, from: "./server" },
            { target: "./core", from: [...CLIENT_LAYERS, "./server"] },
            { target: "./server", from: CLIENT_LAYERS },
            { target: "./server/src/lib", from: ["./server/src/routes", "./server/src/middleware"] },
          ],
        },
      ],
    },
  },
]);
