import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useCouple } from "@/hooks/use-couple";
import { getErrorMessage } from "@/services/api/error-messages";
import type { OutboxEntry } from "@/services/outbox/outbox-entry";

type FailedNoteActionsProps = { entry: OutboxEntry };

/** The reason why `entry` failed, with "Retry" and "Discard". */
export function FailedNoteActions({ entry }: FailedNoteActionsProps): ReactNode {
  const { outbox } = useCouple();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: () => outbox.removeEntry(entry.id) });
  return (
    <View style={styles.container}>
      <Text variant="caption" role="alert">
        {entry.failureReason}
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={() => outbox.retryEntry(entry.id)}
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
      {isConfirming && (
        <ConfirmDialog
          icon="trash"
          isDestructive
          title="Discard this note?"
          message="It hasn’t been sent, and you can’t get it back."
          confirmLabel="Discard"
          cancelLabel="Keep"
          isPending={removal.isPending}
          error={removal.error && getErrorMessage(removal.error)}
          onConfirm={removal.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  buttons: { flexDirection: "row", gap: SPACING.sm },
  button: { flex: 1 },
});
