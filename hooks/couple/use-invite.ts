import type { Invite } from "@lovesprig/core";
import { useEffect } from "react";

import { useClock } from "@/hooks/device/use-clock";
import { useAccountQuery } from "@/hooks/services/use-account-query";
import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";

type InviteState = {
  invite: Invite | null;
  /** The address that the partner has to enter; null for the default server. */
  customServerUrl: string | null;
  error: Error | null;
  isFetching: boolean;
  reloadInvite: () => unknown;
};

/** The user's invite, renewed on expiry. The server returns the same invite until then, so refetching is safe. */
export function useInvite(): InviteState {
  const { couple, platform, session } = useServices();
  const serverUrl = useStore(session)?.serverUrl ?? null;
  const { now } = useClock();
  const { data, error, isFetching, refetch } = useAccountQuery("invite", () => couple.createInvite());
  const isExpired = data !== undefined && Date.parse(data.expiresAt) <= now.getTime();
  // `now` repeats the renewal each minute, because the device clock may be ahead of the server's.
  useEffect(() => void (isExpired && refetch()), [isExpired, now, refetch]);
  const isUsable = data && !(isExpired && error);
  return {
    invite: isUsable ? data : null,
    customServerUrl: serverUrl === platform.defaultServerUrl ? null : serverUrl,
    error,
    isFetching,
    reloadInvite: refetch,
  };
}
