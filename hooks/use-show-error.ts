import { useShowToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/services/api/error-messages";

/** Returns a function that shows the message of an error as a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast(getErrorMessage(error));
}
