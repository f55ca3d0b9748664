import { CodeGenerator, type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

/** The last statement of the method that runs on every launch, in the foreground or the background. */
export const LAUNCH_ANCHOR = /return super\.application\(application, didFinishLaunchingWithOptions/;

type Insertion = { tag: string; source: string; anchor: RegExp };

/** Inserts the Swift `source` above the line that matches `anchor`, once per `tag`. Throws if no line matches. */
export const withAppDelegateSource: ConfigPlugin<Insertion> = (config, { tag, source, anchor }) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: source,
      tag: `lovesprig-${tag}`,
      anchor,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
