import { createContext } from "react";

import { useRequiredContext } from "./use-required-context";

type ShowToast = (message: string) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, "ShowToastContext");
}
