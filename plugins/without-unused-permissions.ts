import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const UNUSED_PERMISSIONS = [
  // Expo's template, expo-file-system and NetInfo
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.ACCESS_WIFI_STATE",
  // Screenshot detection in expo-screen-capture. DETECT_SCREEN_CAPTURE stays: the module uses it at start-up.
  "android.permission.READ_MEDIA_IMAGES",
  // expo-media-library, which the app uses only to write
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  // Play's install referrer, through expo-application
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Firebase Messaging and ShortcutBadger, through expo-notifications
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** The camera needs this permission up to Android 9, and saving to Photos up to Android 10. */
const STORAGE_PERMISSION = {
  "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
  "android:maxSdkVersion": "29",
  "tools:replace": "android:maxSdkVersion",
};

/** Keeps the permissions that libraries declare for unused features out of the merged manifest. */
const withoutUnusedPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS), (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest["uses-permission"] ?? []).filter(
      ({ $ }) => $["android:name"] !== STORAGE_PERMISSION["android:name"],
    );
    manifest["uses-permission"] = [...otherPermissions, { $: STORAGE_PERMISSION }];
    return modConfig;
  });

export default withoutUnusedPermissions;
