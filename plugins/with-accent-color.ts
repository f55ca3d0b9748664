import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins";

const COLOR_NAME = "colorAccent";

/** Colours Android's date dialog and text selection handles, which are teal by default. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  for (const [withColors, value] of [
    [withAndroidColors, light],
    [withAndroidColorsNight, dark],
  ] as const) {
    config = withColors(config, (modConfig) => ({
      ...modConfig,
      modResults: AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
    }));
  }
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};

export default withAccentColor;
