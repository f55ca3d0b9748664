import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NotesIllustration } from "@/components/notes/notes-illustration";
import { EmptyState } from "@/components/ui/empty-state";
import { SPACING } from "@/constants/theme";

type EmptyHistoryProps = { hasLockedNotes: boolean };

export function EmptyHistory({ hasLockedNotes }: EmptyHistoryProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={<NotesIllustration />}
      title={hasLockedNotes ? t("history.noRecentNotes", { dayCount: FREE_HISTORY_DAYS }) : t("history.emptyTitle")}
      message={hasLockedNotes ? undefined : t("history.emptyMessage")}
      action={{ label: t("history.drawANote"), icon: "brush", onPress: () => navigation.navigate("Canvas") }}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.xs } });
