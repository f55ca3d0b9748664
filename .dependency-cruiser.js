/** A layer imports only from the layers after it. */
const APP_LAYERS = ["native", "app", "components", "hooks", "widgets", "services", "constants", "locales", "core"];
const SERVER_LAYERS = ["routes", "middleware", "lib", "db", "errors", "config"].map((name) => `server/src/${name}`);
const SHARED_LAYERS = ["locales", "core"];
const PHONE_LAYERS = APP_LAYERS.filter((layer) => !SHARED_LAYERS.includes(layer));

const matchDirectories = (directories) => `^(${directories.join("|")})/`;
const createRule = (name, from, to, options) => ({ name, severity: "error", from, to, ...options });
const createLayerRules = (layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      createRule("no-upward-import", { path: `^${layer}/` }, { path: matchDirectories(layers.slice(0, index + 1)) }),
    );

module.exports = {
  forbidden: [
    ...createLayerRules(APP_LAYERS),
    ...createLayerRules(SERVER_LAYERS),
    createRule("no-upward-import", { path: matchDirectories(SERVER_LAYERS) }, { path: "^server/src/[^/]+$" }),
    createRule("no-file-cycle", {}, { circular: true }),
    createRule("no-directory-cycle", {}, { circular: true }, { scope: "folder" }),
    createRule("no-server-in-app", { path: matchDirectories(APP_LAYERS) }, { path: "^server/" }),
    createRule("no-app-in-server", { path: "^server/" }, { path: matchDirectories(PHONE_LAYERS) }),
    createRule("no-tooling-in-release", {}, { path: matchDirectories(["dev", "test", "bench"]) }),
    // The interface may import a service's types and pure functions.
    createRule(
      "services-only-through-hooks",
      { path: matchDirectories(["app", "components"]) },
      {
        path: [
          "^hooks/services/use-",
          "^hooks/couple/use-couple-scope",
          "^services/(api|cache|context|realtime|storage|sync)/",
          "^services/create-services",
          "^services/[^/]+/[A-Z]",
        ],
        pathNot: "^services/async/",
        dependencyTypesNot: ["type-only"],
      },
    ),
    createRule("platform-holds-types-only", { path: "^services/platform/" }, { dependencyTypesNot: ["type-only"] }),
  ],
  options: {
    exclude: { path: ["node_modules", "\\.test\\.tsx?$"] },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "require", "default"] },
  },
};
