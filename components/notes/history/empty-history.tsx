import { FREE_HISTORY_DAYS } from "@lovesprig/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NotesIllustration } from "@/components/notes/notes-illustration";
import { EmptyState } from "@/components/ui/empty-state";

type EmptyHistoryProps = { hasLockedNotes: boolean };

export function EmptyHistory({ hasLockedNotes }: EmptyHistoryProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={<NotesIllustration />}
      title={hasLockedNotes ? `No notes in the last ${FREE_HISTORY_DAYS} days` : "Your notes will collect here"}
      action={{ label: "Draw a note", icon: "brush", onPress: () => navigation.navigate("Canvas") }}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, maxHeight: 480 } });
