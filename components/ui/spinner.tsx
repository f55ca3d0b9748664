import type { ReactNode } from "react";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

// Unlike `View`, `ActivityIndicator` does not map `aria-*` props to the native ones.
const HIDDEN_PROPS = {
  "aria-hidden": true,
  accessibilityElementsHidden: true,
  importantForAccessibility: "no-hide-descendants",
} as const;

type SpinnerProps = Pick<ActivityIndicatorProps, "size" | "style"> & { label?: string; color?: ColorName };

/** Decorative without a `label`. */
export function Spinner({ label, color = "primary", ...props }: SpinnerProps): ReactNode {
  const accessibilityProps = label ? { accessible: true, accessibilityLabel: label } : HIDDEN_PROPS;
  return <ActivityIndicator {...props} {...accessibilityProps} color={useColors()[color]} />;
}
