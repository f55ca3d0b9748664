import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { useShowToast } from "@/components/ui/toast";
import { useSyncedMutation } from "@/hooks/use-synced-mutation";
import { getErrorMessage } from "@/services/api/error-messages";

type DeleteNoteDialogProps = { noteId: string; onClose: () => void };

export function DeleteNoteDialog({ noteId, onClose }: DeleteNoteDialogProps): ReactNode {
  const showToast = useShowToast();
  // The sync unmounts this dialog with its note, so the toast cannot wait for `onSuccess`.
  const deletion = useSyncedMutation(["feed"], (api) => api.deleteNote(noteId).then(() => showToast("Note deleted")));
  return (
    <ConfirmDialog
      icon="trash"
      isDestructive
      title="Delete this note?"
      message="It disappears for both of you, for good."
      confirmLabel="Delete"
      isPending={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
