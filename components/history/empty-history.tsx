import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NotesIllustration } from "@/components/notes/notes-illustration";
import { EmptyState } from "@/components/ui/empty-state";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/ui/use-announcement";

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

type NoMatchesProps = { hasSearchText: boolean; onClearFilter: () => void };

export function NoMatches({ hasSearchText, onClearFilter }: NoMatchesProps): ReactNode {
  useAnnouncement(t("history.noMatchesTitle"));
  return (
    <EmptyState
      icon="search"
      title={t("history.noMatchesTitle")}
      message={hasSearchText ? t("history.searchHint") : undefined}
      action={{ label: t("history.showAllNotes"), variant: "secondary", onPress: onClearFilter }}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.xs } });
