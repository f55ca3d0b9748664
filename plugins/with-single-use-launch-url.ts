import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

const KOTLIN_SOURCE = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.data = null
    }`;

/**
 * Android gives a recreated activity, or one reopened from Recents, its original intent. JavaScript cannot tell that
 * from a second tap on the same widget, so the activity drops the URL. `mergeContents` throws if the anchor is missing.
 */
const withSingleUseLaunchUrl: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: "lovesprig-single-use-launch-url",
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });

export default withSingleUseLaunchUrl;
