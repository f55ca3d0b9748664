import type { SessionEndReason } from "@lovesprig/core";

import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import type { AccountService } from "@/services/account/AccountService";

type AccountState = {
  isSignedIn: boolean;
  /** The session's server or, without a session, the one that the next sign-in uses. */
  serverUrl: string | null;
  isDefaultServer: boolean;
  unconfirmedRecoveryKey: string | null;
  sessionEndReason: SessionEndReason | "unknown" | null;
};

export function useAccountState(): AccountState {
  const services = useServices();
  const session = useStore(services.session);
  const storedServerUrl = useStore(services.serverUrl);
  const serverUrl = session?.serverUrl ?? storedServerUrl;
  return {
    isSignedIn: session !== null,
    serverUrl,
    isDefaultServer: serverUrl === services.platform.defaultServerUrl,
    unconfirmedRecoveryKey: session?.unconfirmedRecoveryKey ?? null,
    sessionEndReason: useStore(services.sessionEndReason),
  };
}

export function useAccountCommands(): Omit<AccountService, "revocationTask"> {
  return useServices().account;
}
