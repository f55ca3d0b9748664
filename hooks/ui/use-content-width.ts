import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/constants/theme";

/** The width of a screen's content column, without its padding. Unlike `onLayout`, it is known in the first render. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, SIZES.contentWidth) - 2 * SPACING.lg;
}
