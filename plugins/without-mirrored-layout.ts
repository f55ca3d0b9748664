import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/**
 * In a right-to-left layout React Native exchanges `left` and `right`, which would mirror the positions of a note's
 * texts but not its strokes. Every language of the interface is left-to-right, so it stays so, as it does on iOS.
 */
const withoutMirroredLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$["android:supportsRtl"] = "false";
    return modConfig;
  });

export default withoutMirroredLayout;
