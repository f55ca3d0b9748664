import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";

import { Consequence, ConsequenceList } from "@/components/forms/consequence-list";
import { DestructiveDialog, type AccountDialogProps } from "@/components/forms/destructive-dialog";
import { useAccountCommands } from "@/hooks/account/use-account";
import { useResource } from "@/hooks/sync/use-resource";

import { UnsavedKeyWarning } from "./unsaved-key-warning";

export function SignOutDialog({ onClose }: AccountDialogProps): ReactNode {
  const account = useAccountCommands();
  const profile = useResource("profile");
  return (
    <DestructiveDialog
      icon="log-out"
      title={t("account.signOutQuestion")}
      confirmLabel={t("account.signOut")}
      runAction={() => account.signOut()}
      onClose={onClose}
    >
      <ConsequenceList>
        {/* The outbox of a revoked session is opened only once the profile is loaded. */}
        {!profile && <Consequence icon="warning" isWarning text={t("account.signOutLosesNotes")} />}
        {profile?.couple && <Consequence icon="phone-portrait" text={t("account.signOutClearsDevice")} />}
        <Consequence icon="key" text={t("account.signOutNeedsCredentials")} />
      </ConsequenceList>
      <UnsavedKeyWarning onNavigate={onClose} />
    </DestructiveDialog>
  );
}
