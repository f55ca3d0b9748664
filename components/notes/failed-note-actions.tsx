import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/use-couple";
import type { ListedNote } from "@/services/notes/note-list";

import { RemoveNoteDialog } from "./remove-note-dialog";

type FailedNoteActionsProps = { note: ListedNote; onRemove?: () => void };

/** The reason why `note` failed, with "Retry" and "Discard". */
export function FailedNoteActions({ note, onRemove }: FailedNoteActionsProps): ReactNode {
  const { outbox } = useCouple();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.container}>
      <Text variant="caption" role="alert">
        {note.outboxEntry?.failureReason ?? "It waited a whole day for a connection."}
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={() => outbox.retryEntry(note.id)}
          style={styles.button}
        />
        <Button
          label="Discard"
          variant="dangerText"
          isCompact
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </View>
      {isConfirming && <RemoveNoteDialog note={note} onConfirm={onRemove} onClose={() => setIsConfirming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  buttons: { flexDirection: "row", gap: SPACING.sm },
  button: { flex: 1 },
});
