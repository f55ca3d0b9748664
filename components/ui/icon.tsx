import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type ColorName, RADII } from "@/constants/theme";
import { createStylesHook, useColors } from "@/hooks/ui/use-theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = "primary" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** An icon in a tinted circle whose diameter is `size`. */
export function IconCircle({ name, size = 64, color }: IconProps): ReactNode {
  return (
    <View style={[useStyles().circle, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTint,
  },
}));
