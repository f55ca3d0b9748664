import type { ViewStyle } from "react-native";
import type { CSSAnimationProperties } from "react-native-reanimated";

/** Expo's web typings add `animation*` properties to `ViewStyle`, so a Reanimated CSS animation must satisfy both. */
export type KeyframeAnimation = CSSAnimationProperties<ViewStyle> & ViewStyle;
