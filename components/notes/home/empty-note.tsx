import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { useCouple } from "@/hooks/use-couple";
import { useNotes } from "@/hooks/use-notes";

/** Shown instead of the partner's note until there is one. */
export function EmptyNote(): ReactNode {
  const partnerName = useCouple().couple.partner.displayName;
  const { notes, lockedNoteCount } = useNotes();
  return notes.length + lockedNoteCount === 0 ? (
    <EmptyState
      icon="mail"
      title="No notes yet — send the first one"
      message={`A doodle or a photo goes straight to ${partnerName}.`}
      style={styles.card}
    />
  ) : (
    <EmptyState
      icon="paper-plane"
      title={`Nothing from ${partnerName} yet`}
      message="Their next note will appear right here."
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
