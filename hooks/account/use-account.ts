import type { SessionEndReason } from "@lovesprig/core";

import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import type { AccountService } from "@/services/account/AccountService";

type AccountState = {
  isSignedIn: boolean;
  /** The address that the next sign-in uses. */
  serverUrl: string | null;
  unconfirmedRecoveryKey: string | null;
  sessionEndReason: SessionEndReason | "unknown" | null;
};

export function useAccountState(): AccountState {
  const services = useServices();
  const session = useStore(services.session);
  return {
    isSignedIn: session !== null,
    serverUrl: useStore(services.serverUrl),
    unconfirmedRecoveryKey: session?.unconfirmedRecoveryKey ?? null,
    sessionEndReason: useStore(services.sessionEndReason),
  };
}

export function useAccountCommands(): Omit<AccountService, "revocationTask"> {
  return useServices().account;
}
