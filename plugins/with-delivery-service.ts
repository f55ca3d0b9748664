import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
  "android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
  "android.permission.WAKE_LOCK",
];

const SERVICE = {
  $: {
    "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
    "android:exported": "false" as const,
    // Android limits the `dataSync` type to six hours a day.
    "android:foregroundServiceType": "specialUse|shortService",
  },
  property: [
    {
      $: {
        "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
        "android:value":
          "Holds a connection to the server that the user chose, to receive messages without a push provider. The user turns it on and off.",
      },
    },
  ],
};

/** Declares the foreground service: `specialUse` for "Instant delivery", and `shortService` for an upload. */
const withDeliveryService: ConfigPlugin = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      ({ $ }) => $["android:name"] !== SERVICE.$["android:name"],
    );
    application.service = [...otherServices, SERVICE];
    return modConfig;
  });

export default withDeliveryService;
