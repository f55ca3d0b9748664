import type { Couple, User } from "@lovesprig/core";
import { createContext } from "react";

import type { CoupleScope } from "@/services/couple/CoupleScopeManager";

import { useRequiredContext } from "./use-required-context";

export type CoupleContextValue = CoupleScope & { user: User; couple: Couple; hasPremium: boolean };

export const CoupleContext = createContext<CoupleContextValue | null>(null);

/** Available on every screen of the paired navigator, which unmounts when the couple ends. */
export function useCouple(): CoupleContextValue {
  return useRequiredContext(CoupleContext, "CoupleContext");
}
