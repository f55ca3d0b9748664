import { StyleSheet, useColorScheme } from "react-native";

import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from "@/constants/theme";

export function useScheme(): ColorScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): ThemeColors {
  return COLORS_BY_SCHEME[useScheme()];
}

/** Returns a hook that gives the style sheet of the current scheme. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: ThemeColors) => T,
): () => T {
  const stylesByScheme: Partial<Record<ColorScheme, T>> = {};
  const getStyles = (scheme: ColorScheme): T =>
    (stylesByScheme[scheme] ??= StyleSheet.create(createStyles(COLORS_BY_SCHEME[scheme])));
  return function useStyles() {
    return getStyles(useScheme());
  };
}
