import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { OPACITY } from "@/constants/theme";
import { useTapFilter } from "@/hooks/use-tap-filter";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role and pressed feedback. It ignores a tap that was meant for its predecessor. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const acceptTap = useTapFilter();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => acceptTap(event) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && { opacity: OPACITY.pressed }]}
    />
  );
}
