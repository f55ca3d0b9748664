import { getErrorMessage } from "@/services/errors/error-messages";

import { useShowToast } from "./use-show-toast";

/** Returns a function that shows the message of an error as a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast(getErrorMessage(error));
}
