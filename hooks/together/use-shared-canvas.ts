import type { CanvasStatus } from "@lovesprig/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "@/hooks/device/use-device-state";
import { useIsScreenActive } from "@/hooks/device/use-is-screen-visible";
import { useIsAppLocked } from "@/hooks/privacy/lock-context";
import { useServices } from "@/hooks/services/use-services";
import { useHasSyncFailed } from "@/hooks/sync/use-has-sync-failed";
import { useResource } from "@/hooks/sync/use-resource";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { CanvasSession } from "@/services/together/CanvasSession";

const UNKNOWN_STATUS: CanvasStatus = { isPartnerPresent: false, hasUnseenElements: false, invitedAt: null };

/** Presence counts only while the sync is current. */
export function useCanvasStatus(): CanvasStatus {
  const status = useResource("canvas") ?? UNKNOWN_STATUS;
  const [isOnline, hasSyncFailed] = [useIsOnline(), useHasSyncFailed()];
  return { ...status, isPartnerPresent: status.isPartnerPresent && isOnline && !hasSyncFailed };
}

export function useCanvasInvitation(): { isDue: boolean; dismissInvitation: () => void } {
  const { isBannerDue } = useServices().canvasInvitations;
  return { isDue: useStore(isBannerDue), dismissInvitation: () => isBannerDue.setValue(false) };
}

type SessionState = { session: CanvasSession | undefined; isError: boolean; openSession: () => void };

/** Opens the shared canvas on mount. The user is present while the screen is active and the app is unlocked. */
export function useCanvasSession(): SessionState {
  const { canvas } = useServices();
  const [isActive, isLocked] = [useIsScreenActive(), useIsAppLocked()];
  const {
    data: session,
    isError,
    mutate,
  } = useMutation({ mutationFn: () => canvas.openSession(), onError: reportUnexpectedError });

  useEffect(() => mutate(), [mutate]);
  useEffect(() => (isActive && !isLocked ? session?.joinCanvas() : undefined), [session, isActive, isLocked]);
  return { session, isError, openSession: () => mutate() };
}
