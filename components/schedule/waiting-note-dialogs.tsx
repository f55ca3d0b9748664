import { NOTE_ASPECT_RATIO, type Instant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { NoteImage } from "@/components/notes/note-image";
import { ConfirmDialog } from "@/components/ui/dialog";
import { ErrorMessage } from "@/components/ui/error-message";
import { Sheet } from "@/components/ui/sheet";
import { RADII } from "@/constants/theme";
import { useCouple } from "@/hooks/couple/use-couple";
import { useClock } from "@/hooks/device/use-clock";
import { useNoteCaption } from "@/hooks/notes/use-note-caption";
import { usePartnerTime, useScheduleCommands } from "@/hooks/schedule/use-schedule";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { getErrorMessage } from "@/services/errors/error-messages";
import { formatTimeOfDay } from "@/services/formatting/format-time";
import type { WaitingNote } from "@/services/schedule/waiting-notes";

import { DeliveryTimeSheet } from "./delivery-time-sheet";

type WaitingNoteDialogProps = { note: WaitingNote; onClose: () => void };

function formatError(error: Error): string {
  return getErrorMessage(error, { NOT_FOUND: t("schedule.noLongerWaiting") });
}

function PreviewSheet({ note, onClose }: WaitingNoteDialogProps): ReactNode {
  const styles = useStyles();
  const { accessibleName } = useNoteCaption(note, useClock());
  return (
    <Sheet title={t("schedule.preview")} onClose={onClose}>
      <View accessible role="img" aria-label={accessibleName} style={styles.preview}>
        <NoteImage note={note} variant="full" />
      </View>
    </Sheet>
  );
}

function RescheduleSheet({ note, onClose }: WaitingNoteDialogProps): ReactNode {
  const commands = useScheduleCommands();
  const showToast = useShowToast();
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (deliverAt: Instant) => commands.rescheduleNote(note.id, deliverAt),
    onSuccess: () => showToast(t("schedule.noteRescheduled")),
  });
  return (
    <DeliveryTimeSheet
      title={t("schedule.reschedule")}
      initialTime={note.deliverAt}
      pendingTime={isPending ? variables : undefined}
      notice={error && <ErrorMessage message={formatError(error)} />}
      onSelect={(deliverAt) => mutate(deliverAt, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function SendNowDialog({ note, onClose }: WaitingNoteDialogProps): ReactNode {
  const commands = useScheduleCommands();
  const partnerName = useCouple().couple.partner.displayName;
  const time = formatTimeOfDay(usePartnerTime());
  const sending = useMutation({ mutationFn: () => commands.sendNoteNow(note.id) });
  return (
    <ConfirmDialog
      icon="paper-plane"
      title={t("schedule.sendNowQuestion")}
      message={t("schedule.sendNowMessage", { partnerName, time })}
      confirmLabel={t("schedule.sendNow")}
      {...getConfirmationProps(sending, onClose)}
    />
  );
}

function CancelDialog({ note, onClose }: WaitingNoteDialogProps): ReactNode {
  const commands = useScheduleCommands();
  const showToast = useShowToast();
  const partnerName = useCouple().couple.partner.displayName;
  const cancellation = useMutation({
    mutationFn: () => commands.cancelNote(note.id),
    onSuccess: () => showToast(t("schedule.noteCancelled")),
  });
  return (
    <ConfirmDialog
      isDestructive
      icon="trash"
      title={t("schedule.cancelQuestion")}
      message={t("schedule.cancelMessage", { partnerName })}
      confirmLabel={t("schedule.cancelNote")}
      {...getConfirmationProps(cancellation, onClose)}
    />
  );
}

function getConfirmationProps(
  { mutate, error, isPending }: UseMutationResult<void, Error, void>,
  onClose: () => void,
): Omit<ComponentProps<typeof ConfirmDialog>, "title" | "confirmLabel"> {
  return {
    cancelLabel: t("schedule.keepWaiting"),
    isPending,
    error: error && formatError(error),
    onConfirm: () => mutate(undefined, { onSuccess: onClose }),
    onClose,
  };
}

export const DIALOG_BY_ACTION = {
  preview: PreviewSheet,
  reschedule: RescheduleSheet,
  sendNow: SendNowDialog,
  cancel: CancelDialog,
};
export type WaitingNoteAction = keyof typeof DIALOG_BY_ACTION;

const useStyles = createStylesHook((colors) => ({
  preview: {
    aspectRatio: NOTE_ASPECT_RATIO,
    borderRadius: RADII.card,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
