// Generates both native projects in a scratch directory and asserts on them. It needs no native SDK.
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { checkAndroidProject } from "./check-android-project";
import { checkIosProject } from "./check-ios-project";
import { checkNativeSyntax } from "./check-native-syntax";
import { checkPatches, listPatchedFiles } from "./check-patches";
import { createScratchDirectory, findFiles, REPOSITORY_DIRECTORY, runCommand } from "./check-support";

const CONFIG_INPUTS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "assets",
  "constants",
  "plugins",
  "services",
  "widgets",
];

async function checkNativeProjects(): Promise<void> {
  checkPatches();
  // Prebuild rewrites package.json, so it runs on a copy.
  const projectDirectory = createScratchDirectory();
  for (const name of CONFIG_INPUTS)
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.join(REPOSITORY_DIRECTORY, "node_modules"), path.join(projectDirectory, "node_modules"));
  runCommand("npx", ["expo", "prebuild", "--no-install"], projectDirectory);
  const iosDirectory = path.join(projectDirectory, "ios");
  const androidDirectory = path.join(projectDirectory, "android");
  checkIosProject(iosDirectory);
  await checkAndroidProject(androidDirectory);
  await checkNativeSyntax([...findFiles(iosDirectory), ...findFiles(androidDirectory), ...listPatchedFiles()]);
  console.log("The patches and both native projects are as expected");
}

void checkNativeProjects();
