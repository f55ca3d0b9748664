import { t } from "@lovesprig/locales";
import { useEffect, type ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useOverlayRegistration } from "@/hooks/device/use-is-screen-visible";
import { useIsAppLocked } from "@/hooks/privacy/lock-context";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { IconButton } from "./button";
import { InputBlocker, RepeatedTapBlocker } from "./input-blocker";
import { Text } from "./text";

const SLIDE_DISTANCE = 96;
const SLIDE_DURATION_MS = 240;

type SheetProps = {
  title: string;
  /** Also called for a tap outside the sheet and for Android's back button. */
  onClose: () => void;
  /** Stays above `children` while they scroll. */
  header?: ReactNode;
  /** Stays below `children` while they scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet, shown while mounted. iOS cannot present it together with another sheet or a `Dialog`. */
export function Sheet({ title, onClose, header, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(
    () => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [offset],
  );
  const isAppLocked = useIsAppLocked();
  useOverlayRegistration();
  return (
    <Modal
      visible={!isAppLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <View style={styles.titleRow}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="textMuted" label={t("common.close")} onPress={onClose} />
          </View>
          {header ? <View style={styles.header}>{header}</View> : null}
          <ScrollView
            key={title}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <InputBlocker key={title} />
      <RepeatedTapBlocker />
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: SIZES.contentWidth,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
}));
