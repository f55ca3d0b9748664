import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { useNoteCommands } from "@/hooks/notes/use-note-commands";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { getErrorMessage } from "@/services/errors/error-messages";
import { isUnsent, type ListedNote } from "@/services/notes/note-list";

type RemoveNoteDialogProps = { note: ListedNote; onConfirm?: () => void; onClose: () => void };

/** Cancels or deletes the user's own note, whichever applies when they confirm. */
export function RemoveNoteDialog({ note, onConfirm, onClose }: RemoveNoteDialogProps): ReactNode {
  const { removeNote } = useNoteCommands(note);
  const showToast = useShowToast();
  const unsentLabels = {
    title: t("notes.discardThisNoteQuestion"),
    message: t("notes.discardMessage"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("common.keep"),
  };
  const sentLabels = {
    title: t("notes.deleteThisNoteQuestion"),
    message: t("notes.deleteMessage"),
    confirmLabel: t("common.delete"),
  };
  const removal = useMutation({
    mutationFn: removeNote,
    onMutate: onConfirm,
    onSuccess: () => showToast(isUnsent(note) ? t("notes.noteDiscarded") : t("notes.noteDeleted")),
  });
  return (
    <ConfirmDialog
      {...(isUnsent(note) ? unsentLabels : sentLabels)}
      icon="trash"
      isDestructive
      isPending={removal.isPending}
      error={removal.error && getErrorMessage(removal.error)}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
