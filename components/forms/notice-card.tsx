import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconCircle, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";

import { AccountCard } from "./account-card";

type NoticeCardProps = { icon: IconName; title: string; message: string; children?: ReactNode };

export function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactNode {
  return (
    <AccountCard>
      <View accessible role="status" aria-live="polite" style={styles.notice}>
        <IconCircle name={icon} size={34} />
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text color="textMuted">{message}</Text>
        </View>
      </View>
      {children}
    </AccountCard>
  );
}

const styles = StyleSheet.create({ notice: { flexDirection: "row", gap: SPACING.md }, texts: { flex: 1 } });
