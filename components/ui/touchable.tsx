import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { OPACITY } from "@/constants/theme";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role and pressed feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && { opacity: OPACITY.pressed }]} />
  );
}
