import { LANGUAGES } from "@lovesprig/locales";
import { AndroidConfig } from "expo/config-plugins";
import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { findFiles, REPOSITORY_DIRECTORY } from "./check-support";

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "DETECT_SCREEN_CAPTURE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

/** Covers npm packages only; the manifests of their Maven dependencies need Gradle. */
function listLibraryPermissions(): string[] {
  const lockfilePath = path.join(REPOSITORY_DIRECTORY, "package-lock.json");
  const { packages } = JSON.parse(readFileSync(lockfilePath, "utf8")) as { packages: object };
  return Object.keys(packages)
    .map((packagePath) => path.join(REPOSITORY_DIRECTORY, packagePath, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, "utf8").match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [],
    );
}

function listMergedPermissions({ manifest }: AndroidManifest): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $ } of manifest["uses-permission"] ?? []) {
    if ($["tools:node"] === "remove") permissions.delete($["android:name"]);
    else permissions.add($["android:name"]);
  }
  return [...permissions].sort();
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const sourceDirectory = path.join(androidDirectory, "app/src/main");
  const manifest = await readAndroidManifestAsync(path.join(sourceDirectory, "AndroidManifest.xml"));
  const application = getMainApplicationOrThrow(manifest);

  assert.deepEqual(listMergedPermissions(manifest), EXPECTED_PERMISSIONS);
  assert.equal(application.$["android:allowBackup"], "false");
  assert.equal(application.$["android:supportsRtl"], "false");
  assert.equal(application.$["android:usesCleartextTraffic"], undefined);
  assert.equal(getMainApplicationMetaDataValue(manifest, "firebase_messaging_auto_init_enabled"), "false");

  assert.match(readFileSync(path.join(androidDirectory, "app/build.gradle"), "utf8"), /versionCode \d{7,}$/m);

  const service = application.service?.find(({ $ }) => $["android:name"].endsWith(".RNBackgroundActionsTask"));
  assert.equal(service?.$["android:foregroundServiceType"], "specialUse|shortService");
  assert(findFiles(sourceDirectory, "notification_icon.png").length > 0, "The service's icon resource is missing");

  const widgetReceivers = application.receiver?.filter((receiver) =>
    receiver["intent-filter"]?.some(({ action }) =>
      action?.some(({ $ }) => $["android:name"].endsWith(".APPWIDGET_UPDATE")),
    ),
  );
  assert.equal(widgetReceivers?.length, 3, "Expected 3 Android widgets");
  const labelNames = widgetReceivers.map(({ $ }) => Reflect.get($, "android:label").replace("@string/", ""));
  for (const qualifier of ["", ...LANGUAGES.map((language) => `-b+${language.replace("-", "+")}`)]) {
    const strings = readFileSync(path.join(sourceDirectory, `res/values${qualifier}/strings.xml`), "utf8");
    for (const name of labelNames.flatMap((name) => [name, name.replace("_label", "_description")]))
      assert(strings.includes(`<string name="${name}">`), `values${qualifier} lacks the translatable string ${name}`);
  }
  assert.match(
    readFileSync(path.join(sourceDirectory, "java/app/lovesprig/MainActivity.kt"), "utf8"),
    /intent\.data = null/,
  );
}
