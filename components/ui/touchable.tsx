import { type ReactNode, useLayoutEffect, useRef } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { OPACITY } from "@/constants/theme";

import { blockRepeatedTap, recordTap, type Tap } from "./input-blocker";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role and pressed feedback. If a tap removes it, a second tap reaches nothing. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const tapRef = useRef<Tap | null>(null);
  useLayoutEffect(() => () => blockRepeatedTap(tapRef.current), []);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        tapRef.current = recordTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && { opacity: OPACITY.pressed }]}
    />
  );
}
