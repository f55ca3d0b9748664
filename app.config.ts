// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import "tsx/cjs";

import { t } from "@lovesprig/locales";
import type { ConfigContext, ExpoConfig } from "expo/config";
import path from "node:path";

import { COLORS_BY_SCHEME } from "./constants/theme";
import { version } from "./package.json";

const APPLICATION_ID = "app.lovesprig";
/** The server's host, for which iOS suggests and saves passwords. */
const PASSWORD_DOMAIN = process.env.LOVESPRIG_PASSWORD_DOMAIN;
const { light, dark } = COLORS_BY_SCHEME;

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo resolves paths against `projectRoot`, which differs when another project reuses this config.
  const resolvePath = (filePath: string): string => `./${path.relative(projectRoot, path.join(__dirname, filePath))}`;
  return {
    name: "Lovesprig",
    slug: "lovesprig",
    version,
    scheme: "lovesprig",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: resolvePath("assets/images/icon.png"),
    primaryColor: light.primary,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: PASSWORD_DOMAIN ? [`webcredentials:${PASSWORD_DOMAIN}`] : undefined,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        // expo-widgets stores the layouts in the App Group's defaults, and has no manifest of its own.
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
            NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
          },
        ],
      },
      infoPlist: {
        // The share sheet's "Save Image" action runs with the app's own permissions.
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath("assets/images/adaptive-icon.png"),
        monochromeImage: resolvePath("assets/images/monochrome-icon.png"),
        backgroundColor: light.surfaceTint,
      },
    },
    plugins: [
      // Mods run in reverse order, so these two see what every later plugin adds.
      resolvePath("plugins/without-hosted-push.ts"),
      resolvePath("plugins/without-unused-permissions.ts"),
      resolvePath("plugins/without-mirrored-layout.ts"),
      resolvePath("plugins/without-document-backup.ts"),
      [resolvePath("plugins/with-build-number.ts"), { revision: process.env.LOVESPRIG_BUILD_REVISION }],
      resolvePath("plugins/with-scene-life-cycle.ts"),
      resolvePath("plugins/with-delivery-service.ts"),
      resolvePath("plugins/with-single-use-launch-url.ts"),
      [resolvePath("plugins/with-accent-color.ts"), { light: light.primary, dark: dark.primary }],
      "expo-background-task",
      [
        "expo-image-picker",
        {
          cameraPermission: t("permissions.camera"),
          photosPermission: t("permissions.photos"),
          microphonePermission: false,
        },
      ],
      [
        "expo-media-library",
        {
          photosPermission: t("permissions.photos"),
          savePhotosPermission: t("permissions.savePhotos"),
          granularPermissions: [],
        },
      ],
      ["expo-notifications", { icon: resolvePath("assets/images/notification-icon.png"), color: light.primary }],
      ["expo-local-authentication", { faceIDPermission: t("permissions.faceId") }],
      ["expo-secure-store", { faceIDPermission: t("permissions.faceId") }],
      [
        "expo-splash-screen",
        {
          image: resolvePath("assets/images/splash-icon.png"),
          imageWidth: 160,
          backgroundColor: light.background,
          dark: { image: resolvePath("assets/images/splash-icon.png"), backgroundColor: dark.background },
        },
      ],
      resolvePath("plugins/with-languages.ts"),
      resolvePath("plugins/with-widgets.ts"),
    ],
  };
}
