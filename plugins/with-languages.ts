import { createTranslator, LANGUAGES, type Language } from "@lovesprig/locales";
import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from "expo/config-plugins";

import { listAndroidPickerStrings } from "./widget-picker-strings";

function createNativeStrings(language: Language): Record<"ios" | "android", Record<string, string>> {
  const { t } = createTranslator({ language });
  return {
    ios: {
      NSCameraUsageDescription: t("permissions.camera"),
      NSFaceIDUsageDescription: t("permissions.faceId"),
      NSPhotoLibraryAddUsageDescription: t("permissions.savePhotos"),
      NSPhotoLibraryUsageDescription: t("permissions.photos"),
    },
    android: Object.fromEntries(listAndroidPickerStrings(language)),
  };
}

/** Declares the languages to the system, and translates the texts that the system shows for the app. */
const withLanguages: ConfigPlugin = (config) => {
  config.locales = Object.fromEntries(LANGUAGES.map((language) => [language, createNativeStrings(language)]));
  config = withPlugins(config, [["expo-localization", { supportedLocales: [...LANGUAGES] }]]);
  // Android needs a default for each string. These replace the descriptions that the library marks untranslatable.
  return withStringsXml(config, (modConfig) => {
    for (const [name, value] of listAndroidPickerStrings("en")) {
      AndroidConfig.Strings.removeStringItem(name, modConfig.modResults);
      AndroidConfig.Strings.setStringItem([{ $: { name }, _: value }], modConfig.modResults);
    }
    return modConfig;
  });
};

export default withLanguages;
