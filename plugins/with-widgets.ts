import { withFinalizedMod, withPlugins, type ConfigPlugin } from "expo/config-plugins";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { getWidgetDefinition } from "@/widgets/widget-definitions";

import { FONTS } from "../constants/theme";
import type { WidgetDefinition } from "../widgets/widget-definitions";

const ASSET_DIRECTORY = path.join(__dirname, "../assets");
const FONT_NAMES = [FONTS.regular, FONTS.bold, FONTS.heavy];
/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const IOS_PROVIDER_ANCHOR = "WidgetsTimelineProvider(name: name)";
const ANDROID_PROVIDER_ANCHOR = "extends RNWidgetProvider";

function readNativeSource(fileName: string): string {
  return readFileSync(path.join(__dirname, "widgets-native", fileName), "utf8");
}

/** Throws unless `anchor` occurs exactly once, so that a library update cannot silently disable a refresh. */
function readWithReplacement(filePath: string, anchor: string, replacement: string): string {
  const parts = readFileSync(filePath, "utf8").split(anchor);
  if (parts.length !== 2)
    throw new Error(`Expected 1 occurrence of "${anchor}" in ${filePath}, but found ${parts.length - 1}`);
  return parts.join(replacement);
}

/** Each provider is appended to a generated file, which is already a member of the Xcode target. */
export function installIosProviders(iosDirectory: string): void {
  for (const [{ name }, providerName] of [
    [getWidgetDefinition("note"), "NoteTimelineProvider"],
    [getWidgetDefinition("date"), "DateTimelineProvider"],
  ] as const) {
    const filePath = path.join(iosDirectory, "ExpoWidgetsTarget", `${name}.swift`);
    const source = readWithReplacement(filePath, IOS_PROVIDER_ANCHOR, `${providerName}(base: ${IOS_PROVIDER_ANCHOR})`);
    writeFileSync(filePath, `${source}\n\n${readNativeSource(`${providerName}.swift`)}`);
  }
}

export function installAndroidProvider(androidDirectory: string, javaPackage: string): void {
  const sourceDirectory = path.join(androidDirectory, "app/src/main/java", ...javaPackage.split("."));
  const filePath = path.join(sourceDirectory, `${getWidgetDefinition("date").name}.java`);
  const providerName = "MidnightWidgetProvider";
  writeFileSync(filePath, readWithReplacement(filePath, ANDROID_PROVIDER_ANCHOR, `extends ${providerName}`));
  writeFileSync(
    path.join(sourceDirectory, `${providerName}.java`),
    `package ${javaPackage};\n\n${readNativeSource(`${providerName}.java`)}`,
  );
}

function createIosDefinition({ name, label, description }: WidgetDefinition, supportedFamilies: string[]): object {
  return { name, displayName: label, description, ios: { supportedFamilies, contentMarginsDisabled: true } };
}

function createAndroidDefinition(definition: WidgetDefinition, previewFileName: string): object {
  return {
    ...definition,
    minWidth: "110dp",
    minHeight: "110dp",
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    previewImage: path.join(ASSET_DIRECTORY, "images", previewFileName),
  };
}

/** Declares both widgets on both platforms, and extends the generated providers so that they refresh without the app. */
const withWidgets: ConfigPlugin = (config) => {
  const iosOptions = {
    bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
    widgets: [
      createIosDefinition(getWidgetDefinition("note"), ["systemSmall", "systemLarge"]),
      createIosDefinition(getWidgetDefinition("date"), ["systemSmall", "systemMedium"]),
    ],
  };
  const androidOptions = {
    fonts: FONT_NAMES.map((name) => path.join(ASSET_DIRECTORY, "fonts", `${name}.ttf`)),
    widgets: [
      createAndroidDefinition(getWidgetDefinition("note"), "note-widget-preview.png"),
      createAndroidDefinition(getWidgetDefinition("date"), "date-widget-preview.png"),
    ],
  };
  config = withPlugins(config, [
    ["expo-widgets", iosOptions],
    ["react-native-android-widget", androidOptions],
  ]);

  // Finalized mods run after the libraries have generated their source files.
  for (const platform of ["ios", "android"] as const) {
    config = withFinalizedMod(config, [
      platform,
      (modConfig) => {
        const { platformProjectRoot } = modConfig.modRequest;
        if (platform === "ios") installIosProviders(platformProjectRoot);
        else installAndroidProvider(platformProjectRoot, `${modConfig.android?.package}.widget`);
        return modConfig;
      },
    ]);
  }
  return config;
};

export default withWidgets;
