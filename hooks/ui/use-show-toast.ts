import { createContext } from "react";

import { useRequiredContext } from "./use-required-context";

type ShowToast = (message: string | null) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** A `message` of null hides the toast. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, "ShowToastContext");
}
