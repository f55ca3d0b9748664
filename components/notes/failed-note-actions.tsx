import { t } from "@lovesprig/locales";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useNoteCommands } from "@/hooks/notes/use-note-commands";
import type { ListedNote } from "@/services/notes/note-list";

import { RemoveNoteDialog } from "./remove-note-dialog";

type FailedNoteActionsProps = { note: ListedNote; onRemove?: () => void };

/** The reason why `note` failed, with "Retry" and "Discard". */
export function FailedNoteActions({ note, onRemove }: FailedNoteActionsProps): ReactNode {
  const { retryNote } = useNoteCommands(note);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.container}>
      <Text variant="caption" role="alert">
        {note.outboxEntry?.failureReason ?? t("notes.expiredReason")}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t("notes.retry")}
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={retryNote}
          style={styles.button}
        />
        <Button
          label={t("common.discard")}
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
