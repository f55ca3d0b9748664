import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { useShowToast } from "@/components/ui/toast";
import { useCouple } from "@/hooks/use-couple";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/services/api/error-messages";
import { isUnsent, type ListedNote } from "@/services/notes/note-list";

const UNSENT_LABELS = {
  title: "Discard this note?",
  message: "It won’t be sent, and you can’t get it back.",
  confirmLabel: "Discard",
  cancelLabel: "Keep",
};
const SENT_LABELS = {
  title: "Delete this note?",
  message: "It disappears for both of you, for good.",
  confirmLabel: "Delete",
};

type RemoveNoteDialogProps = { note: ListedNote; onConfirm?: () => void; onClose: () => void };

/** Cancels or deletes the user's own note, whichever applies when they confirm. */
export function RemoveNoteDialog({ note, onConfirm, onClose }: RemoveNoteDialogProps): ReactNode {
  const { notes } = useServices();
  const { outbox } = useCouple();
  const showToast = useShowToast();
  const removal = useMutation({
    mutationFn: () => (note.outboxEntry ? outbox.cancelEntry(note.id) : notes.deleteNote(note.id)),
    onMutate: onConfirm,
    onSuccess: () => showToast(isUnsent(note) ? "Note discarded" : "Note deleted"),
  });
  return (
    <ConfirmDialog
      {...(isUnsent(note) ? UNSENT_LABELS : SENT_LABELS)}
      icon="trash"
      isDestructive
      isPending={removal.isPending}
      error={removal.error && getErrorMessage(removal.error)}
      onConfirm={() => removal.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
