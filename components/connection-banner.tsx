import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-device-state";
import { useServices } from "@/hooks/use-services";
import { useStore } from "@/hooks/use-store";

import { Banner } from "./ui/banner";

/** Placed below a header. Renders nothing while the server is reachable. */
export function ConnectionBanner(): ReactNode {
  const isOnline = useIsOnline();
  const hasSyncFailed = useStore(useServices().sync.hasFailed);
  if (isOnline && !hasSyncFailed) return null;
  return (
    <Banner
      icon="cloud-offline"
      message={isOnline ? "Reconnecting — will send later" : "Offline — will send later"}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
