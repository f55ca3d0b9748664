import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useManualRefresh } from "@/hooks/use-manual-refresh";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";
import { useColors } from "@/hooks/use-theme";

import { EmptyState } from "./ui/empty-state";

/** Shown in place of a resource that is not loaded: a spinner, or a retry card once the sync has failed. */
export function SyncPlaceholder(): ReactNode {
  const colors = useColors();
  const hasSyncFailed = useStore(useServices().sync.hasFailed);
  const { refreshing, onRefresh } = useManualRefresh();
  return (
    <View style={styles.container}>
      {hasSyncFailed ? (
        <EmptyState
          icon="cloud-offline"
          title="Can’t reach Lovesprig"
          message="Check your connection and try again."
          action={{ label: "Try again", isLoading: refreshing, onPress: onRefresh }}
        />
      ) : (
        <ActivityIndicator size="large" color={colors.primary} accessibilityLabel="Loading" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.lg } });
