import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { findFiles, REPOSITORY_DIRECTORY, runCommand } from "./check-support";

const PATCHED_FILE_PATTERN = /^\+\+\+ b\/(?<packagePath>node_modules\/(@[^/]+\/)?[^/]+)\/(?<platform>ios|android)\//gm;

/** Asserts that every patch is applied, and that Expo compiles the patched source instead of linking a binary. */
export function checkPatches(): void {
  for (const patchPath of findFiles(path.join(REPOSITORY_DIRECTORY, "patches"), ".patch")) {
    // Some libraries have CRLF line endings, which patch-package ignores.
    runCommand("git", ["apply", "--reverse", "--check", "--ignore-whitespace", patchPath]);
    for (const { groups } of readFileSync(patchPath, "utf8").matchAll(PATCHED_FILE_PATTERN)) {
      const binaryPath = `${groups?.packagePath}/${groups?.platform === "ios" ? "prebuilds" : "local-maven-repo"}`;
      assert(!existsSync(path.join(REPOSITORY_DIRECTORY, binaryPath)), `${binaryPath} overrides ${patchPath}`);
    }
  }
}
