import { t } from "@lovesprig/locales";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { getErrorMessage } from "@/services/errors/error-messages";

type RevokeSessionDialogProps = { deviceName: string; revokeSession: () => Promise<void>; onClose: () => void };

export function RevokeSessionDialog({ deviceName, revokeSession, onClose }: RevokeSessionDialogProps): ReactNode {
  const showToast = useShowToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: revokeSession,
    onSuccess: () => {
      showToast(t("privacy.phoneSignedOut"));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      icon="phone-portrait"
      title={t("privacy.signOutPhoneQuestion", { deviceName })}
      message={t("privacy.signOutPhoneMessage")}
      confirmLabel={t("account.signOut")}
      isDestructive
      isPending={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}
