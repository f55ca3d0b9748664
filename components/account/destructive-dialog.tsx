import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import type { IconName } from "@/components/ui/icon";
import { getErrorMessage } from "@/services/api/error-messages";

export type AccountDialogProps = { onClose: () => void };

type DestructiveDialogProps = AccountDialogProps & {
  icon: IconName;
  title: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  /** Its success replaces the current screen, which unmounts the dialog. */
  runAction: () => Promise<void>;
  children: ReactNode;
};

export function DestructiveDialog({ runAction, ...props }: DestructiveDialogProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: runAction });
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      isPending={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={mutate}
    />
  );
}
