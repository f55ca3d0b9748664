import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";

import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { WidgetKind } from "@/services/platform";

/** The one-time offer of the widget guide. */
export function useWidgetOffer(): { hasSeenOffer: boolean; markOfferSeen: () => void } {
  const { preferences } = useServices();
  const markOfferSeen = useCallback(
    () => void preferences.updateFields({ hasSeenWidgetOffer: true }).catch(reportUnexpectedError),
    [preferences],
  );
  return { hasSeenOffer: useStore(preferences).hasSeenWidgetOffer, markOfferSeen };
}

type WidgetPinning = { canRequestPin: boolean; hasPinFailed: boolean; requestPin: (kind: WidgetKind) => void };

export function useWidgetPinning(): WidgetPinning {
  const { widgets } = useServices().platform;
  const { mutate, isError, data } = useMutation({ mutationFn: async (kind: WidgetKind) => widgets.requestPin?.(kind) });
  return {
    canRequestPin: widgets.requestPin !== undefined,
    hasPinFailed: isError || data === false,
    requestPin: mutate,
  };
}
