import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/banner";
import { SPACING } from "@/constants/theme";
import { useIsOnline } from "@/hooks/device/use-device-state";
import { useHasSyncFailed } from "@/hooks/sync/use-has-sync-failed";

type ConnectionBannerProps = { message?: string };

/** Placed below a header. Renders nothing while the server is reachable. */
export function ConnectionBanner({ message }: ConnectionBannerProps): ReactNode {
  const isOnline = useIsOnline();
  const hasSyncFailed = useHasSyncFailed();
  if (isOnline && !hasSyncFailed) return null;
  return (
    <Banner
      icon="cloud-offline"
      message={message ?? (isOnline ? t("sync.reconnectingWillSendLater") : t("sync.offlineWillSendLater"))}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
