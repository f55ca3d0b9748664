import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Spinner } from "@/components/ui/spinner";
import { SPACING } from "@/constants/theme";
import { useHasSyncFailed } from "@/hooks/sync/use-has-sync-failed";
import { useManualRefresh } from "@/hooks/sync/use-manual-refresh";

/** Shown in place of a resource that is not loaded: a spinner, or a retry card once the sync has failed. */
export function SyncPlaceholder(): ReactNode {
  const hasSyncFailed = useHasSyncFailed();
  const { refreshing, onRefresh } = useManualRefresh();
  return (
    <View style={styles.container}>
      {hasSyncFailed ? (
        <EmptyState
          icon="cloud-offline"
          title={t("sync.cantReachLovesprig")}
          message={t("sync.checkConnectionTryAgain")}
          action={{ label: t("common.tryAgain"), isLoading: refreshing, onPress: onRefresh }}
        />
      ) : (
        <Spinner size="large" label={t("common.loading")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: "center", paddingVertical: SPACING.lg } });
