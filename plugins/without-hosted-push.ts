import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from "expo/config-plugins";

const FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
];

/** expo-notifications sets up APNs and Firebase, but the app raises only local notifications. */
const withoutHostedPush: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, "false");
    return modConfig;
  });
};

export default withoutHostedPush;
