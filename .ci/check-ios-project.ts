import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { findFiles } from "./check-support";

const APP_GROUP = "group.app.lovesprig";
const EXPECTED_PURPOSE_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  // expo-dev-client adds this one, with a build phase that removes it from a release.
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

/** Returns the sorted first capture groups of `pattern` in the files. */
function findMatches(filePaths: string[], pattern: RegExp): (string | undefined)[] {
  return filePaths
    .flatMap((filePath) => [...readFileSync(filePath, "utf8").matchAll(pattern)].map((match) => match[1]))
    .sort();
}

/** With scenes, Expo's scene delegate creates the window, and the app delegate starts the host for a background launch. */
function checkLaunch(appDirectory: string): void {
  assert.match(
    readFileSync(path.join(appDirectory, "Info.plist"), "utf8"),
    /<key>UIApplicationSceneManifest<.*<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
  const appDelegateSource = readFileSync(path.join(appDirectory, "AppDelegate.swift"), "utf8");
  assert.match(appDelegateSource, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider \{/);
  assert.doesNotMatch(appDelegateSource, /UIWindow\(frame:|startReactNative\(/);
  const [launchSource = ""] = /reactNativeFactory = factory.*?return super/s.exec(appDelegateSource) ?? [];
  assert.match(launchSource, /initializeReactHost\(/);
  assert.match(launchSource, /isExcludedFromBackup = true/);
}

export function checkIosProject(iosDirectory: string): void {
  const appDirectory = path.join(iosDirectory, "Lovesprig");
  const extensionDirectory = path.join(iosDirectory, "ExpoWidgetsTarget");

  for (const targetDirectory of [appDirectory, extensionDirectory]) {
    const entitlementPaths = findFiles(targetDirectory, ".entitlements");
    // The exact list excludes aps-environment.
    assert.deepEqual(findMatches(entitlementPaths, /<key>(.+?)<\/key>/g), ["com.apple.security.application-groups"]);
    assert.deepEqual(findMatches(entitlementPaths, /<string>(.+?)<\/string>/g), [APP_GROUP]);
    assert.deepEqual(findMatches([path.join(targetDirectory, "Info.plist")], /<string>(group\..+?)</g), [APP_GROUP]);
  }
  assert.deepEqual(
    findMatches([path.join(appDirectory, "Info.plist")], /<key>(\w+UsageDescription)</g),
    EXPECTED_PURPOSE_KEYS,
  );

  checkLaunch(appDirectory);

  // App Store Connect requires the extension's build number to equal the app's.
  const buildNumbers = findMatches(
    [appDirectory, extensionDirectory].map((directory) => path.join(directory, "Info.plist")),
    /<key>CFBundleVersion<\/key>\s*<string>(\d{7,})</g,
  );
  assert.deepEqual(buildNumbers, [buildNumbers[0], buildNumbers[0]]);

  const swiftPaths = findFiles(extensionDirectory, ".swift");
  assert.equal(findMatches(swiftPaths, /struct (\w+): Widget \{/g).length, 2, "Expected 2 iOS widgets");
  const providerNames = ["DateTimelineProvider", "NoteTimelineProvider"];
  assert.deepEqual(findMatches(swiftPaths, /provider: (\w+)\(/g), providerNames);
  assert.deepEqual(findMatches(swiftPaths, /struct (\w+): TimelineProvider/g), providerNames);
}
