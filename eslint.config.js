const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const INTERFACE_FILES = ["{app,components,hooks,native,services,widgets}/**"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const HOSTED_PUSH_FUNCTIONS = ["getExpoPushTokenAsync", "getDevicePushTokenAsync", "addPushTokenListener"];

const HOSTED_PUSH_RESTRICTION = {
  selector: `Identifier[name=/^(${HOSTED_PUSH_FUNCTIONS.join("|")})$/]`,
  message: "The push token functions of expo-notifications contact hosted services.",
};

const TEXT_PROPERTY =
  "/^(aria-label|aria-valuetext|body|caption|detail|placeholder|subtitle|text)$|(hint|label|message|title)$/i";
const TEXT_POSITIONS = [
  "JSXElement > JSXExpressionContainer",
  `JSXAttribute[name.name=${TEXT_PROPERTY}]`,
  `JSXAttribute[name.name=${TEXT_PROPERTY}] > JSXExpressionContainer`,
  `Property[key.name=${TEXT_PROPERTY}]:not(NewExpression[callee.name=/Error$/] Property)`,
  "CallExpression[callee.name=/^(showToast|useAnnouncement)$/]",
].join(", ");
const TEXT_LITERAL =
  ":matches(Literal[value=/[a-z]{2}/i], TemplateLiteral:has(> TemplateElement[value.raw=/[a-z]{2}/i]))";
const CATALOGUE_RESTRICTIONS = [
  ...[
    "JSXText[value=/[a-z]/i]",
    `:matches(${TEXT_POSITIONS}) > ${TEXT_LITERAL}`,
    `:matches(${TEXT_POSITIONS}) > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
  ].map((selector) => ({ selector, message: "Text that users see belongs in locales/en/." })),
  {
    selector: "CallExpression[callee.name='t']:not(:function CallExpression)",
    message: "A call of t at module scope fixes the language at import time.",
  },
];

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
      "no-restricted-syntax": ["error", HOSTED_PUSH_RESTRICTION],
    },
  },
  {
    files: ["{app,components,constants,core,hooks,locales,native,services,widgets}/**"],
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
    files: INTERFACE_FILES,
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", HOSTED_PUSH_RESTRICTION, ...CATALOGUE_RESTRICTIONS] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
]);
