import type { Invite } from "@lovesprig/core";
import { useEffect } from "react";

import { useClock } from "@/hooks/device/use-clock";
import { useAccountQuery } from "@/hooks/services/use-account-query";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import { formatAppInvitationLink, formatWebInvitationLink } from "@/services/account/invitation-links";
import { formatInvitation } from "@/services/account/shared-messages";

type InviteState = {
  /** `link` opens the invitation on another phone, and `message` is the text to share. */
  invite: (Invite & { link: string; message: string }) | null;
  error: Error | null;
  isFetching: boolean;
  reloadInvite: () => unknown;
};

/** The user's invite, renewed on expiry. The server returns the same invite until then, so refetching is safe. */
export function useInvite(): InviteState {
  const { couple, session } = useServices();
  const serverUrl = useStore(session)?.serverUrl;
  const hasJoinPage = (useResource("profile")?.apiLevel ?? 1) >= 2;
  const { now } = useClock();
  const { data, error, isFetching, refetch } = useAccountQuery("invite", () => couple.createInvite());
  const isExpired = data !== undefined && Date.parse(data.expiresAt) <= now.getTime();
  // `now` repeats the renewal each minute, because the device clock may be ahead of the server's.
  useEffect(() => void (isExpired && refetch()), [isExpired, now, refetch]);
  const invitation = data && serverUrl && !(isExpired && error) ? { ...data, serverUrl } : null;
  return {
    invite: invitation && {
      ...invitation,
      link: hasJoinPage ? formatWebInvitationLink(invitation) : formatAppInvitationLink(invitation),
      message: formatInvitation(invitation, hasJoinPage),
    },
    error,
    isFetching,
    reloadInvite: refetch,
  };
}
