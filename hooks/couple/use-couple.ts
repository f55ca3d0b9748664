import { isPremiumActive, type Couple, type User } from "@lovesprig/core";
import { createContext, useMemo } from "react";

import { useClock } from "@/hooks/device/use-clock";
import { useServices } from "@/hooks/services/use-services";
import { useResource } from "@/hooks/sync/use-resource";
import { useRequiredContext } from "@/hooks/ui/use-required-context";
import { useStore } from "@/hooks/ui/use-store";
import type { CoupleScope } from "@/services/context/CoupleScopeManager";
import type { CoupleService } from "@/services/couple/CoupleService";

type CoupleState = {
  user: User;
  couple: Couple;
  hasPremium: boolean;
  /** The server's. The interface hides what a lower level cannot store. */
  apiLevel: number;
};
type CoupleContextValue = CoupleState & { scope: CoupleScope };

export const CoupleContext = createContext<CoupleContextValue | null>(null);

export function useCoupleContextValue(): CoupleContextValue | null {
  const profile = useResource("profile");
  const scope = useStore(useServices().coupleScopes);
  const hasPremium = isPremiumActive(profile?.couple?.premiumUntil ?? null, useClock().now);
  return useMemo(
    () =>
      scope && profile?.couple?.id === scope.coupleId
        ? { scope, apiLevel: profile.apiLevel, user: profile.user, couple: profile.couple, hasPremium }
        : null,
    [profile, scope, hasPremium],
  );
}

/** Available on every screen of the paired navigator, which unmounts when the couple ends. */
export function useCouple(): CoupleState {
  return useRequiredContext(CoupleContext, "CoupleContext");
}

export function useCoupleCommands(): CoupleService {
  return useServices().couple;
}

export function useHasDissolutionNotice(): boolean {
  return useStore(useServices().preferences).hasDissolutionNotice;
}
