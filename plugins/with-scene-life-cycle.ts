import { type ConfigPlugin, withPlugins } from "expo/config-plugins";
import { withBuildProperties } from "expo-build-properties";

import { LAUNCH_ANCHOR, withAppDelegateSource } from "./app-delegate-source";

/**
 * Expo starts React Native when a scene connects, which a launch for the periodic sync never does. The call has no
 * effect if a scene has started the host, and a later scene reuses it. In a debug build, expo-dev-client starts it.
 */
const HOST_START_SOURCE = `#if !DEBUG
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/** A host that started without a window keeps the colour scheme of that time until its root view reports one. */
const APPEARANCE_SOURCE = `  public override func applicationDidBecomeActive(_ application: UIApplication) {
    super.applicationDidBecomeActive(application)
    window?.rootViewController?.view.traitCollectionDidChange(nil)
  }`;

/** Adopts the scene life cycle, which the iOS 27 SDK requires at launch, and keeps background launches working. */
const withSceneLifeCycle: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withAppDelegateSource, { tag: "host-start", source: HOST_START_SOURCE, anchor: LAUNCH_ANCHOR }],
    [withAppDelegateSource, { tag: "appearance", source: APPEARANCE_SOURCE, anchor: /\/\/ Linking API/ }],
    [withBuildProperties, { ios: { enableSceneSupport: true } }],
  ]);

export default withSceneLifeCycle;
