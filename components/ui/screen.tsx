import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext, useLayoutEffect } from "react";
import { type ScrollViewProps, View, type ViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { blockRepeatedTap } from "./input-blocker";

/** Keeps a focused field's error and the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 96;

/** The page background, clear of the system bars. Inside a tab, the tab bar covers the bottom inset. */
export function Screen({ style, ...props }: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  useLayoutEffect(() => blockRepeatedTap(), []);
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInTab ? 0 : insets.bottom,
  };
  // A change of `pointerEvents` would otherwise toggle view flattening, which detaches and reinserts every child.
  // iOS then presents an open dialog again while it is still being dismissed.
  return <View {...props} collapsable={false} style={[useStyles().screen, padding, style]} />;
}

/** A screen's scrolling column, which follows the focused field when the keyboard opens. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[useStyles().content, contentContainerStyle]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: SIZES.contentWidth,
    alignSelf: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
}));
