import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

import { Checkbox } from "@/components/ui/checkbox";
import { ConfirmDialog } from "@/components/ui/dialog";
import type { IconName } from "@/components/ui/icon";
import { getErrorMessage } from "@/services/errors/error-messages";

export type AccountDialogProps = { onClose: () => void };

type DestructiveDialogProps = AccountDialogProps & {
  icon: IconName;
  title: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  /** Requires an acknowledgement before the confirmation. */
  isIrreversible?: boolean;
  /** Its success replaces the current screen, which unmounts the dialog. */
  runAction: () => Promise<void>;
  children: ReactNode;
};

export function DestructiveDialog({
  runAction,
  isIrreversible,
  isConfirmDisabled,
  children,
  ...props
}: DestructiveDialogProps): ReactNode {
  const { mutate, isPending, error } = useMutation({ mutationFn: runAction });
  const [isAcknowledged, setIsAcknowledged] = useState(!isIrreversible);
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      isPending={isPending}
      isConfirmDisabled={isConfirmDisabled || !isAcknowledged}
      error={error && getErrorMessage(error, { COUPLE_MISMATCH: t("forms.pairingAlreadyEnded") })}
      onConfirm={mutate}
    >
      {children}
      {isIrreversible && (
        <Checkbox
          label={t("forms.acknowledgement")}
          value={isAcknowledged}
          disabled={isPending}
          onChange={setIsAcknowledged}
        />
      )}
    </ConfirmDialog>
  );
}
