import { useQuery } from "@tanstack/react-query";

import { useCouple } from "@/hooks/couple/use-couple";
import { useIsForeground } from "@/hooks/device/use-device-state";
import { useServices } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";

type NotificationPermissionState = {
  isDenied: boolean;
  /** True while the system can prompt, until the user has answered or dismissed the offer. */
  shouldOffer: boolean;
  enableNotifications: () => Promise<void>;
  dismissOffer: () => Promise<void>;
};

export function useNotificationPermission(): NotificationPermissionState {
  const { appLock, platform, preferences, sync } = useServices();
  const { notifications, links } = platform;
  const { data, refetch } = useQuery({
    queryKey: ["account", "notificationPermission"],
    queryFn: () => notifications.getPermission(),
    // Re-enabling refetches, which detects a change made in the system settings.
    enabled: useIsForeground(),
    gcTime: 0,
  });
  const { hasRequestedNotifications } = useStore(preferences);
  const isDenied = data?.isGranted === false;
  const dismissOffer = (): Promise<void> => preferences.updateFields({ hasRequestedNotifications: true });
  return {
    isDenied,
    shouldOffer: isDenied && data.canAskAgain && !hasRequestedNotifications,
    dismissOffer,
    enableNotifications: async () => {
      await (data?.canAskAgain
        ? appLock.runWithSystemScreen(() => notifications.requestPermission())
        : links.openSettings());
      await refetch();
      void sync.applyEffects();
      await dismissOffer();
    },
  };
}

export function useCanNotifyOfDates(): boolean {
  const { isDenied } = useNotificationPermission();
  return useCouple().user.notifyDates && !isDenied;
}
