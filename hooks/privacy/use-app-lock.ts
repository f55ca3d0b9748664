import { useEffect } from "react";

import { useIsForeground } from "@/hooks/device/use-device-state";
import { useServices } from "@/hooks/services/use-services";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useStore } from "@/hooks/ui/use-store";
import { reportUnexpectedError } from "@/services/errors/errors";

type AppLockState = { isLocked: boolean; unlockApp: () => Promise<void> };

/** Mount it once: it also prompts on each visit, and applies the protection of the app switcher. */
export function useAppLock(): AppLockState {
  const { appLock, platform, preferences } = useServices();
  const showError = useShowError();
  const { isAppLockEnabled } = useStore(preferences);
  const isLocked = useStore(appLock.isLocked);
  const isForeground = useIsForeground();
  useEffect(
    () => void platform.deviceLock.setSwitcherProtection(isAppLockEnabled).catch(reportUnexpectedError),
    [platform, isAppLockEnabled],
  );
  useEffect(() => {
    if (isLocked && isForeground) appLock.promptIfDue().catch(reportUnexpectedError);
  }, [appLock, isLocked, isForeground]);
  return { isLocked, unlockApp: () => appLock.unlockApp().catch(showError) };
}
