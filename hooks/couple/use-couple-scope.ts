import { useRequiredContext } from "@/hooks/ui/use-required-context";
import type { CoupleScope } from "@/services/context/CoupleScopeManager";

import { CoupleContext } from "./use-couple";

/** For hooks only. */
export function useCoupleScope(): CoupleScope {
  return useRequiredContext(CoupleContext, "CoupleContext").scope;
}
