import type { Milestone } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { SPACING } from "@/constants/theme";
import { useMilestoneCommands } from "@/hooks/milestones/use-milestones";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { getErrorMessage } from "@/services/errors/error-messages";
import { formatCalendarDate } from "@/services/formatting/format-time";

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
  const milestones = useMilestoneCommands();
  const showToast = useShowToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useMutation({
    mutationFn: () => milestones.deleteMilestone(id),
    onSuccess: () => showToast(t("milestones.dateDeleted")),
  });
  const widgetSelection = useMutation({
    mutationFn: () => milestones.showOnWidget(id),
    onSuccess: () => {
      showToast(t("milestones.widgetNowShowsDate"));
      onClose();
    },
  });
  const cancelButton = (
    <Button label={t("common.cancel")} variant="text" disabled={deletion.isPending} onPress={onClose} />
  );

  if (isConfirmingDeletion)
    return (
      <Dialog
        title={t("milestones.deleteThisDateQuestion")}
        message={t("milestones.deleteMessage", { title })}
        icon="trash"
        isDestructive
        onClose={() => !deletion.isPending && onClose()}
      >
        {deletion.error && <ErrorMessage message={getErrorMessage(deletion.error)} />}
        <View style={styles.actions}>
          <Button
            label={t("common.delete")}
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
        <Button label={t("milestones.edit")} icon="pencil" variant="secondary" onPress={() => onEdit(id)} />
        {!isChosenForWidget && (
          <Button
            label={t("milestones.showOnWidget")}
            icon="grid"
            variant="secondary"
            onPress={() => widgetSelection.mutate()}
          />
        )}
        <Button
          label={t("common.delete")}
          icon="trash"
          variant="dangerText"
          onPress={() => setIsConfirmingDeletion(true)}
        />
        {cancelButton}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginBottom: -SPACING.md } });
