import type { Milestone } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { useShowToast } from "@/components/ui/toast";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";
import { formatCalendarDate } from "@/services/format-time";

type MilestoneOptionsDialogProps = {
  milestone: Milestone;
  isChosenForWidget: boolean;
  onEdit: (milestoneId: string) => void;
  onClose: () => void;
};

/** The options and the delete confirmation are two states of one `Dialog`, because iOS cannot present two. */
export function MilestoneOptionsDialog({
  milestone: { id, title, date },
  isChosenForWidget,
  onEdit,
  onClose,
}: MilestoneOptionsDialogProps): ReactNode {
  const { preferences, milestones } = useServices();
  const showToast = useShowToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useMutation({
    mutationFn: () => milestones.deleteMilestone(id),
    onSuccess: () => showToast("Date deleted"),
  });
  const widgetSelection = useMutation({
    mutationFn: () => preferences.updateFields({ widgetMilestoneId: id }),
    onSuccess: () => {
      showToast("Your widget now shows this date");
      onClose();
    },
  });
  const cancelButton = <Button label="Cancel" variant="text" disabled={deletion.isPending} onPress={onClose} />;

  if (isConfirmingDeletion)
    return (
      <Dialog
        title="Delete this date?"
        message={`“${title}” will be deleted for both of you.`}
        icon="trash"
        isDestructive
        onClose={() => !deletion.isPending && onClose()}
      >
        {deletion.error && <ErrorMessage message={getErrorMessage(deletion.error)} />}
        <View style={styles.actions}>
          <Button
            label="Delete"
            variant="danger"
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(undefined, { onSuccess: onClose })}
          />
          {cancelButton}
        </View>
      </Dialog>
    );
  return (
    <Dialog title={title} message={formatCalendarDate(date)} onClose={onClose}>
      {widgetSelection.error && <ErrorMessage message={getErrorMessage(widgetSelection.error)} />}
      <View style={styles.actions}>
        <Button label="Edit" icon="pencil" variant="secondary" onPress={() => onEdit(id)} />
        {!isChosenForWidget && (
          <Button label="Show on widget" icon="grid" variant="secondary" onPress={() => widgetSelection.mutate()} />
        )}
        <Button label="Delete" icon="trash" variant="dangerText" onPress={() => setIsConfirmingDeletion(true)} />
        {cancelButton}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginBottom: -SPACING.md } });
