import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { Modal, ScrollView, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useOverlayRegistration } from "@/hooks/device/use-is-screen-visible";
import { useIsAppLocked } from "@/hooks/privacy/lock-context";
import { useModalPresentation } from "@/hooks/ui/use-modal-presentation";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { Button } from "./button";
import { ErrorMessage } from "./error-message";
import { IconCircle, type IconName } from "./icon";
import { InputBlocker, RepeatedTapBlocker } from "./input-blocker";
import { Text } from "./text";

type DialogProps = {
  title: string;
  message?: string;
  /** Leave it out when the dialog has a text field, to keep room for the keyboard. */
  icon?: IconName;
  isDestructive?: boolean;
  /** Also called for Android's back button. */
  onClose: () => void;
  children?: ReactNode;
};

/** Shown while mounted. iOS cannot present two at once, so change one dialog's content instead of opening another. */
export function Dialog({ title, message, icon, isDestructive, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useWindowDimensions().height < SIZES.shortWindowHeight;
  const presentation = useModalPresentation(!useIsAppLocked());
  useOverlayRegistration();
  const padding = {
    paddingHorizontal: isShortWindow ? SPACING.lg : SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: insets.bottom + SPACING.sm,
  };
  return (
    <Modal
      {...presentation}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ marginTop: insets.top }}
          contentContainerStyle={[styles.scrollContent, padding]}
        >
          <View style={[styles.dialog, isShortWindow && styles.compactDialog]}>
            <View style={styles.summary}>
              {icon && (
                <IconCircle
                  name={icon}
                  size={isShortWindow ? SIZES.touchTarget : undefined}
                  color={isDestructive ? "danger" : "primary"}
                />
              )}
              <Text variant="title" role="heading" align="center">
                {title}
              </Text>
              {message !== undefined && (
                <Text color="textMuted" align="center">
                  {message}
                </Text>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <InputBlocker key={title} />
      <RepeatedTapBlocker />
    </Modal>
  );
}

type DialogActionsProps = { children: ReactNode };

/** The buttons at the bottom of a dialog; the last one is a text button. */
export function DialogActions({ children }: DialogActionsProps): ReactNode {
  return <View style={useStyles().actions}>{children}</View>;
}

type ConfirmDialogProps = DialogProps & {
  confirmLabel: string;
  cancelLabel?: string;
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  onConfirm: () => unknown;
};

/** A dialog with a confirm and a cancel button below `children`. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = t("common.cancel"),
  isPending,
  isConfirmDisabled,
  error,
  onConfirm,
  children,
  ...props
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog {...props} onClose={() => !isPending && props.onClose()}>
      {children}
      {error ? <ErrorMessage message={error} /> : null}
      <DialogActions>
        <Button
          label={confirmLabel}
          variant={props.isDestructive ? "danger" : "primary"}
          isLoading={isPending}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" disabled={isPending} onPress={props.onClose} />
      </DialogActions>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  dialog: {
    width: "100%",
    maxWidth: SIZES.dialogWidth,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactDialog: { gap: SPACING.md, padding: SPACING.lg },
  summary: { alignItems: "center", gap: SPACING.sm },
  actions: { gap: SPACING.xs, marginBottom: -SPACING.md },
}));
