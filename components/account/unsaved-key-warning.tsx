import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { RADII, SPACING } from "@/constants/theme";
import { useAccountState } from "@/hooks/account/use-account";
import { createStylesHook } from "@/hooks/ui/use-theme";

type UnsavedKeyWarningProps = { onNavigate?: () => void };

/** Sign-out deletes the only copy of a recovery key that the user has not saved. Renders nothing without one. */
export function UnsavedKeyWarning({ onNavigate }: UnsavedKeyWarningProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  if (!useAccountState().unconfirmedRecoveryKey) return null;
  return (
    <View style={styles.warning}>
      <Text variant="bodyBold" color="warning" align="center">
        {t("account.signOutLosesKey")}
      </Text>
      <Button
        label={t("account.saveKeyFirst")}
        icon="key"
        isCompact
        onPress={() => {
          onNavigate?.();
          navigation.navigate("RecoveryKey");
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  warning: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.warningTint },
}));
