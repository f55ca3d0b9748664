import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { findFiles, REPOSITORY_DIRECTORY, runCommand } from "./check-support";

const PATCHED_FILE_PATTERN = /^\+\+\+ b\/(?<packagePath>node_modules\/(@[^/]+\/)?[^/]+)\/(?<platform>ios|android)\//gm;

const PATCH_PATHS = findFiles(path.join(REPOSITORY_DIRECTORY, "patches"), ".patch");
const HEADLESS_SERVICE_PATH =
  "node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/HeadlessJsTaskService.kt";

export function listPatchedFiles(): string[] {
  return PATCH_PATHS.flatMap((patchPath) => readFileSync(patchPath, "utf8").match(/(?<=^\+\+\+ b\/)\S+/gm) ?? []).map(
    (filePath) => path.join(REPOSITORY_DIRECTORY, filePath),
  );
}

/** Asserts that every patch is applied, and that Expo compiles the patched source instead of linking a binary. */
export function checkPatches(): void {
  for (const patchPath of PATCH_PATHS) {
    // Some libraries have CRLF line endings, which patch-package ignores.
    runCommand("git", ["apply", "--reverse", "--check", "--ignore-whitespace", patchPath]);
    for (const { groups } of readFileSync(patchPath, "utf8").matchAll(PATCHED_FILE_PATTERN)) {
      const binaryPath = `${groups?.packagePath}/${groups?.platform === "ios" ? "prebuilds" : "local-maven-repo"}`;
      assert(!existsSync(path.join(REPOSITORY_DIRECTORY, binaryPath)), `${binaryPath} overrides ${patchPath}`);
    }
  }
  // The patch of react-native-background-actions reads this field by reflection, which no compiler would check.
  assert.match(
    readFileSync(path.join(REPOSITORY_DIRECTORY, HEADLESS_SERVICE_PATH), "utf8"),
    /companion object \{\s+private var wakeLock: WakeLock\?.*setReferenceCounted\(false\)/s,
  );
}
