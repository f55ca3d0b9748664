import type { Invite } from "@lovesprig/core";
import { useEffect } from "react";

import { useAccountQuery } from "./use-account-query";
import { useClock } from "./use-clock";
import { useServices } from "./use-services";

type InviteState = { invite: Invite | null; error: Error | null; isFetching: boolean; reloadInvite: () => unknown };

/** The user's invite, renewed on expiry. The server returns the same invite until then, so refetching is safe. */
export function useInvite(): InviteState {
  const { api } = useServices();
  const { now } = useClock();
  const { data, error, isFetching, refetch } = useAccountQuery("invite", () => api.createInvite());
  const isExpired = data !== undefined && Date.parse(data.invite.expiresAt) <= now.getTime();
  // `now` repeats the renewal each minute, because the device clock may be ahead of the server's.
  useEffect(() => void (isExpired && refetch()), [isExpired, now, refetch]);
  const isUsable = data && !(isExpired && error);
  return { invite: isUsable ? data.invite : null, error, isFetching, reloadInvite: refetch };
}
