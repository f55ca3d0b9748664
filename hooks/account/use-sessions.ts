import type { DeviceSession } from "@lovesprig/core";
import { useState } from "react";

import { useAccountQuery } from "@/hooks/services/use-account-query";

import { useAccountCommands } from "./use-account";

type SessionsState = {
  sessions: DeviceSession[] | undefined;
  error: Error | null;
  isFetching: boolean;
  reloadSessions: () => unknown;
  revokeSession: (sessionId: string) => Promise<void>;
};

export function useSessions(): SessionsState {
  const account = useAccountCommands();
  const { data, error, isFetching, refetch } = useAccountQuery("sessions", () => account.listSessions());
  // A list that was requested before a revocation can arrive after it.
  const [revokedIds, setRevokedIds] = useState<string[]>([]);
  return {
    sessions: data?.filter(({ id }) => !revokedIds.includes(id)),
    error,
    isFetching,
    reloadSessions: refetch,
    revokeSession: async (sessionId) => {
      await account.revokeSession(sessionId);
      setRevokedIds((ids) => [...ids, sessionId]);
    },
  };
}
