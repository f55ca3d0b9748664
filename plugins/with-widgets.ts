import { buildSync } from "esbuild";
import { withFinalizedMod, withPlugins, withXcodeProject, type ConfigPlugin } from "expo/config-plugins";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { getAndroidStringName, writeIosPickerStrings } from "./widget-picker-strings";
import { FONTS } from "../constants/theme";
import { getWidgetDefinition, MIN_ANDROID_SIDE, WIDGET_KINDS } from "../widgets/widget-definitions";

type WidgetKind = (typeof WIDGET_KINDS)[number];

const ASSET_DIRECTORY = path.join(__dirname, "../assets");
const PLANT_DIRECTORY = path.join(ASSET_DIRECTORY, "widgets/plants");
const IOS_TARGET_NAME = "ExpoWidgetsTarget";
const RESOURCE_PHASE_NAME = "Copy widget resources";
const FONT_NAMES = [FONTS.regular, FONTS.bold, FONTS.heavy];
/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

function readNativeSource(fileName: string): string {
  return readFileSync(path.join(__dirname, "widgets-native", fileName), "utf8");
}

/** Throws unless `anchor` occurs exactly once, so that a library update cannot silently disable a refresh. */
function replaceInFile(filePath: string, anchor: string, replacement: string): void {
  const parts = readFileSync(filePath, "utf8").split(anchor);
  if (parts.length !== 2)
    throw new Error(`Expected 1 occurrence of "${anchor}" in ${filePath}, but found ${parts.length - 1}`);
  writeFileSync(filePath, parts.join(replacement));
}

/** Returns the script that defines the global `widgetTimeline` in the iOS extension. */
export function buildTimelineScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, "../widgets/ios-timeline.ts")],
    bundle: true,
    minify: true,
    charset: "utf8",
    globalName: "widgetTimeline",
    target: "ios16.4",
    write: false,
  });
  return outputFiles.map(({ text }) => text).join("");
}

/** The provider is appended to a generated file, which is already a member of the Xcode target. */
export function installIosSources(iosDirectory: string): void {
  const targetDirectory = path.join(iosDirectory, IOS_TARGET_NAME);
  const getSourcePath = (kind: WidgetKind): string =>
    path.join(targetDirectory, `${getWidgetDefinition(kind).name}.swift`);
  for (const filePath of WIDGET_KINDS.map(getSourcePath)) {
    replaceInFile(filePath, "WidgetsTimelineProvider(name: name)", "SnapshotTimelineProvider(name: name)");
    replaceInFile(filePath, "WidgetsEntryView(entry: entry)", "SnapshotEntryView(name: name, entry: entry)");
  }
  writeFileSync(getSourcePath("note"), `\n\n${readNativeSource("SnapshotTimelineProvider.swift")}`, { flag: "a" });

  const resourceDirectory = path.join(targetDirectory, "Resources");
  cpSync(PLANT_DIRECTORY, resourceDirectory, { recursive: true });
  writeIosPickerStrings(resourceDirectory);
  writeFileSync(path.join(resourceDirectory, "widget-timeline.js"), buildTimelineScript());
  writeFileSync(path.join(resourceDirectory, "PrivacyInfo.xcprivacy"), readNativeSource("PrivacyInfo.xcprivacy"));
}

export function installAndroidSources(androidDirectory: string, javaPackage: string): void {
  const sourceDirectory = path.join(androidDirectory, "app/src/main/java", ...javaPackage.split("."));
  const providerName = "MidnightWidgetProvider";
  // A wide note widget shows the day count too.
  for (const kind of ["note", "date"] as const) {
    const filePath = path.join(sourceDirectory, `${getWidgetDefinition(kind).name}.java`);
    replaceInFile(filePath, "extends RNWidgetProvider", `extends ${providerName}`);
  }
  writeFileSync(
    path.join(sourceDirectory, `${providerName}.java`),
    `package ${javaPackage};\n\n${readNativeSource(`${providerName}.java`)}`,
  );
  cpSync(PLANT_DIRECTORY, path.join(androidDirectory, "app/src/main/res/drawable-nodpi"), { recursive: true });
}

function createIosDefinition(kind: WidgetKind): object {
  const { name, label, description, families } = getWidgetDefinition(kind);
  return { name, displayName: label, description, ios: { supportedFamilies: families, contentMarginsDisabled: true } };
}

function createAndroidDefinition(kind: WidgetKind): object {
  const { name, description } = getWidgetDefinition(kind);
  return {
    name,
    label: `@string/${getAndroidStringName({ kind, field: "label" })}`,
    description,
    minWidth: `${MIN_ANDROID_SIDE}dp`,
    minHeight: `${MIN_ANDROID_SIDE}dp`,
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    previewImage: path.join(ASSET_DIRECTORY, `widgets/${kind}-preview.png`),
  };
}

/** The library's target has no resources. A script phase copies them without a file reference for each. */
const withResourcePhase: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetKey: string | null = project.findTargetKey(IOS_TARGET_NAME);
    if (!targetKey) throw new Error(`Expected expo-widgets to have added the Xcode target ${IOS_TARGET_NAME}`);
    if (project.buildPhase(RESOURCE_PHASE_NAME, targetKey)) return modConfig;
    project.addBuildPhase([], "PBXShellScriptBuildPhase", RESOURCE_PHASE_NAME, targetKey, {
      shellPath: "/bin/sh",
      shellScript: `ditto "$SRCROOT/${IOS_TARGET_NAME}/Resources" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"`,
    });
    return modConfig;
  });

/** Declares the widgets on both platforms, and extends the generated providers so that they refresh without the app. */
const withWidgets: ConfigPlugin = (config) => {
  const iosOptions = {
    bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
    widgets: WIDGET_KINDS.map(createIosDefinition),
  };
  const androidOptions = {
    fonts: FONT_NAMES.map((name) => path.join(ASSET_DIRECTORY, "fonts", `${name}.ttf`)),
    widgets: WIDGET_KINDS.map(createAndroidDefinition),
  };
  config = withPlugins(config, [
    // Mods run in reverse order, so the target exists by then.
    withResourcePhase,
    ["expo-widgets", iosOptions],
    ["react-native-android-widget", androidOptions],
  ]);

  // Finalized mods run after the libraries have generated their source files.
  for (const platform of ["ios", "android"] as const) {
    config = withFinalizedMod(config, [
      platform,
      (modConfig) => {
        const { platformProjectRoot } = modConfig.modRequest;
        if (platform === "ios") installIosSources(platformProjectRoot);
        else installAndroidSources(platformProjectRoot, `${modConfig.android?.package}.widget`);
        return modConfig;
      },
    ]);
  }
  return config;
};

export default withWidgets;
