import { t } from "@lovesprig/locales";
import { useEffect } from "react";

import { useIsAppLocked } from "@/hooks/privacy/lock-context";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { useShowToast } from "@/hooks/ui/use-show-toast";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { InvitationService } from "@/services/invitations/InvitationService";
import type { ReceivedInvitation } from "@/services/storage/received-invitation";

export function useReceivedInvitation(): ReceivedInvitation | null {
  const { invitations, receivedInvitation } = useServices();
  const invitation = useStore(receivedInvitation);
  return invitation && !invitations.isExpired(invitation) ? invitation : null;
}

export function useInvitationCommands(): InvitationService {
  return useServices().invitations;
}

/** Discards the invitation of a paired user, with an explanation. */
export function useUnusedInvitationNotice(): void {
  const { invitations } = useServices();
  const isAppLocked = useIsAppLocked();
  const showToast = useShowToast();
  const invitation = useReceivedInvitation();
  const partnerName = useResource("profile")?.couple?.partner.displayName;
  useEffect(() => {
    if (!invitation || partnerName === undefined || isAppLocked) return;
    invitations
      .discardUnusedInvitation()
      .then(
        (isUnused) => isUnused && showToast(t("onboarding.invitation.alreadyPaired", { partnerName })),
        reportUnexpectedError,
      );
  }, [invitation, partnerName, isAppLocked, invitations, showToast]);
}
