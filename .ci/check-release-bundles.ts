// Builds the iOS, Android and server releases, and fails if their source maps list a development or test module.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { createScratchDirectory, findFiles, REPOSITORY_DIRECTORY, runCommand } from "./check-support";

const FORBIDDEN_MODULE_PATTERN = /^(dev|test|bench)\/|^(?!node_modules\/).*\.test\.tsx?$/;

/** Resolves each of the map's sources against `sourceDirectory`. `entryPath` proves that the resolution is right. */
function checkSourceMap(mapPath: string, sourceDirectory: string, entryPath: string): void {
  const { sources } = JSON.parse(readFileSync(mapPath, "utf8")) as { sources: string[] };
  const modulePaths = sources.map((source) => path.relative(REPOSITORY_DIRECTORY, path.join(sourceDirectory, source)));
  assert(modulePaths.includes(entryPath), `${mapPath} does not list the entry ${entryPath}`);
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath));
  assert.equal(forbiddenPaths.length, 0, `${mapPath} lists ${forbiddenPaths.join(", ")}`);
  console.log(`${path.basename(mapPath)}: ${modulePaths.length} modules, all release code`);
}

const serverOutputDirectory = path.join(REPOSITORY_DIRECTORY, "server/dist");
runCommand("npm", ["run", "build", "--workspace", "server"]);
const serverMapPaths = findFiles(serverOutputDirectory, ".js.map");
assert(serverMapPaths.length > 0, `${serverOutputDirectory} holds no source map`);
for (const mapPath of serverMapPaths)
  checkSourceMap(mapPath, serverOutputDirectory, `server/src/${path.basename(mapPath, ".js.map")}.ts`);

// Compiling to bytecode also rejects syntax and regular expressions that Hermes lacks. Its Linux compiler is x64 only.
const bytecodeOptions = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
for (const platform of ["ios", "android"]) {
  const outputDirectory = createScratchDirectory();
  const exportOptions = ["--platform", platform, "--source-maps", "--output-dir", outputDirectory];
  runCommand("npx", ["expo", "export", ...exportOptions, ...bytecodeOptions]);
  const mapPaths = findFiles(outputDirectory, ".map");
  assert.equal(mapPaths.length, 1, `Expected 1 source map for ${platform}, found ${mapPaths.length}`);
  for (const mapPath of mapPaths) checkSourceMap(mapPath, REPOSITORY_DIRECTORY, "index.ts");
}
