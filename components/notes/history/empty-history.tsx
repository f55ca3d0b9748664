import { FREE_HISTORY_DAYS } from "@lovesprig/core";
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
      title={hasLockedNotes ? `No notes in the last ${FREE_HISTORY_DAYS} days` : "Your notes will collect here"}
      message={hasLockedNotes ? undefined : "Every drawing and photo that you send each other, month by month."}
      action={{ label: "Draw a note", icon: "brush", onPress: () => navigation.navigate("Canvas") }}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.xs } });
