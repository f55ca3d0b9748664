import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SPACING } from "@/constants/theme";
import { useStore } from "@/hooks/ui/use-store";
import { createStylesHook } from "@/hooks/ui/use-theme";

import type { SimulatedDeviceLock } from "../stand-ins/SimulatedDeviceLock";

type AuthenticationPromptProps = { deviceLock: SimulatedDeviceLock };

/** Stands in for the system's prompt for biometrics or the passcode. */
export function AuthenticationPrompt({ deviceLock }: AuthenticationPromptProps): ReactNode {
  const styles = useStyles();
  const prompt = useStore(deviceLock.pendingPrompt);
  if (!prompt) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <EmptyState
        icon="finger-print"
        title={prompt.message}
        message="Simulated fingerprint sensor"
        action={{ label: "Touch the sensor", onPress: () => prompt.resolve("granted") }}
      />
      <Button label="Cancel" variant="secondary" onPress={() => prompt.resolve("refused")} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { justifyContent: "flex-end", gap: SPACING.sm, padding: SPACING.xl, backgroundColor: colors.scrim },
}));
