import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import type { AuthenticationResult } from "@/services/platform";

type PrivacySettings = {
  isAppLockEnabled: boolean;
  isWidgetNoteHidden: boolean;
  setAppLockEnabled: (isEnabled: boolean) => Promise<AuthenticationResult>;
  setWidgetNoteHidden: (isHidden: boolean) => Promise<void>;
};

export function usePrivacySettings(): PrivacySettings {
  const { appLock, preferences } = useServices();
  const { isAppLockEnabled, isWidgetNoteHidden } = useStore(preferences);
  return {
    isAppLockEnabled,
    isWidgetNoteHidden,
    setAppLockEnabled: (isEnabled) => appLock.setEnabled(isEnabled),
    setWidgetNoteHidden: (isHidden) => preferences.updateFields({ isWidgetNoteHidden: isHidden }),
  };
}
