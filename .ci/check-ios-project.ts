import { LANGUAGES } from "@lovesprig/locales";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { findFiles } from "./check-support";

const APP_GROUP = "group.app.lovesprig";
const LOCK_SCREEN_FAMILIES = ".accessoryCircular, .accessoryRectangular, .accessoryInline";
const EXPECTED_FAMILIES_BY_WIDGET = {
  DateWidget: `.systemSmall, .systemMedium, ${LOCK_SCREEN_FAMILIES}`,
  // A note must never show on the lock screen.
  NoteWidget: ".systemSmall, .systemMedium, .systemLarge",
  PlantWidget: `.systemSmall, .systemMedium, ${LOCK_SCREEN_FAMILIES}`,
};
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

function checkWidgets(extensionDirectory: string): void {
  const swiftPaths = findFiles(extensionDirectory, ".swift");
  const providerNames = ["SnapshotTimelineProvider"];
  assert.deepEqual(findMatches(swiftPaths, /struct (\w+): Widget \{/g), Object.keys(EXPECTED_FAMILIES_BY_WIDGET));
  assert.deepEqual(findMatches(swiftPaths, /struct (\w+): TimelineProvider/g), providerNames);
  for (const [widgetName, expectedFamilies] of Object.entries(EXPECTED_FAMILIES_BY_WIDGET)) {
    const widgetPaths = [path.join(extensionDirectory, `${widgetName}.swift`)];
    assert.deepEqual(findMatches(widgetPaths, /supportedFamilies\(\[(.*?)\]/g), [expectedFamilies]);
    assert.deepEqual(findMatches(widgetPaths, /provider: (\w+)\(/g), providerNames);
  }
}

/** Both targets use the App Group's defaults, which needs the reason 1C8F.1. */
function checkPrivacyManifests(iosDirectory: string): void {
  for (const directoryName of ["Lovesprig", "ExpoWidgetsTarget/Resources"])
    assert.match(
      readFileSync(path.join(iosDirectory, directoryName, "PrivacyInfo.xcprivacy"), "utf8"),
      /NSPrivacyAccessedAPICategoryUserDefaults(?:(?!<\/dict>).)*<string>1C8F\.1</s,
    );
  const projectSource = readFileSync(path.join(iosDirectory, "Lovesprig.xcodeproj/project.pbxproj"), "utf8");
  assert(projectSource.includes("PrivacyInfo.xcprivacy in Resources"), "The app does not bundle its privacy manifest");
  assert(projectSource.includes("ExpoWidgetsTarget/Resources"), "No build phase copies the extension's resources");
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

  for (const language of LANGUAGES) {
    // Only a development build asks for the local network.
    assert.deepEqual(
      findMatches(findFiles(appDirectory, `${language}.lproj/InfoPlist.strings`), /^"?(\w+)"? =/gm),
      EXPECTED_PURPOSE_KEYS.filter((key) => key !== "NSLocalNetworkUsageDescription"),
    );
    assert.equal(findFiles(extensionDirectory, `${language}.lproj/Localizable.strings`).length, 1);
  }

  checkLaunch(appDirectory);

  // App Store Connect requires the extension's build number to equal the app's.
  const buildNumbers = findMatches(
    [appDirectory, extensionDirectory].map((directory) => path.join(directory, "Info.plist")),
    /<key>CFBundleVersion<\/key>\s*<string>(\d{7,})</g,
  );
  assert.deepEqual(buildNumbers, [buildNumbers[0], buildNumbers[0]]);

  checkWidgets(extensionDirectory);
  checkPrivacyManifests(iosDirectory);
}
