import type { ReactNode } from "react";

import { useResource } from "@/hooks/use-resource";
import { useServices } from "@/hooks/use-services";

import { Consequence, ConsequenceList } from "./consequence-list";
import { type AccountDialogProps, DestructiveDialog } from "./destructive-dialog";

export function SignOutDialog({ onClose }: AccountDialogProps): ReactNode {
  const { account } = useServices();
  const profile = useResource("profile");
  return (
    <DestructiveDialog
      icon="log-out"
      title="Sign out?"
      confirmLabel="Sign out"
      runAction={() => account.signOut()}
      onClose={onClose}
    >
      <ConsequenceList>
        {/* The outbox of a revoked session is opened only once the profile is loaded. */}
        {!profile && (
          <Consequence icon="warning" isWarning text="Any unsent notes and drafts on this phone will be lost." />
        )}
        {profile?.couple && (
          <Consequence
            icon="phone-portrait"
            text="Drafts, widgets and reminders are cleared from this phone. Sent notes stay in your account."
          />
        )}
        <Consequence icon="key" text="To come back, you’ll need your username and your password or recovery key." />
      </ConsequenceList>
    </DestructiveDialog>
  );
}
