import { createContext, type ReactNode, useCallback, useEffect, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useRequiredContext } from "@/hooks/use-required-context";
import { createStylesHook } from "@/hooks/use-theme";

import { FadeInView } from "./fade-in-view";
import { Text } from "./text";

const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 45;
/** Clears the tab bar and the buttons pinned above it. */
const BOTTOM_OFFSET = SIZES.tabBar + SIZES.button + SPACING.xxl;

type ShowToast = (message: string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, "ShowToastContext");
}

type ToastHostProps = { children: ReactNode };

export function ToastHost({ children }: ToastHostProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message ?? null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <FadeInView role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Text variant="bodyBold" color="toastText" align="center">
            {toast.message}
          </Text>
        </FadeInView>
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
