import { useCallback, useEffect, useState, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { ShowToastContext } from "@/hooks/ui/use-show-toast";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { Text } from "./text";

const FADE_DURATION_MS = 200;
const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 45;
/** Clears the tab bar and the buttons pinned above it. */
const BOTTOM_OFFSET = SIZES.tabBar + SIZES.button + SPACING.xxl;

type ToastHostProps = { children: ReactNode };

export function ToastHost({ children }: ToastHostProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string | null) => setToast(message === null ? null : { message }), []);
  useAnnouncement(toast?.message ?? null);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!toast) return;
    const fadeToOpacity = (value: number): void => opacity.set(withTiming(value, { duration: FADE_DURATION_MS }));
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timers = [
      setTimeout(() => fadeToOpacity(0), durationMs),
      setTimeout(() => setToast(null), durationMs + FADE_DURATION_MS),
    ];
    fadeToOpacity(1);
    return () => timers.forEach(clearTimeout);
  }, [toast, opacity]);
  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }, fadeStyle]}>
          <Text variant="bodyBold" color="toastText" align="center">
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "88%",
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.dialog,
    backgroundColor: colors.toast,
    pointerEvents: "none",
  },
}));
