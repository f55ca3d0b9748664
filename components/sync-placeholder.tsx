import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useManualRefresh } from "@/hooks/use-manual-refresh";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";

import { EmptyState } from "./ui/empty-state";
import { Spinner } from "./ui/spinner";

/** Shown in place of a resource that is not loaded: a spinner, or a retry card once the sync has failed. */
export function SyncPlaceholder(): ReactNode {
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
        <Spinner size="large" label="Loading" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.lg } });
