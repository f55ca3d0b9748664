import { useEffect } from "react";

import { useServices } from "@/hooks/services/use-services";

/** Receives the platform's links while the app is mounted, locked or not. */
export function useLinkRouting(): void {
  const { linkRouter } = useServices();
  useEffect(() => linkRouter.startRouting(), [linkRouter]);
}
