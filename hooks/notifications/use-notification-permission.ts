import { useQuery } from "@tanstack/react-query";

import { useCouple } from "@/hooks/couple/use-couple";
import { useIsForeground } from "@/hooks/device/use-device-state";
import { useServices } from "@/hooks/services/use-services";

type NotificationPermissionState = { isDenied: boolean; enableNotifications: () => Promise<void> };

export function useNotificationPermission(): NotificationPermissionState {
  const { platform, sync } = useServices();
  const { notifications, links } = platform;
  const { data, refetch } = useQuery({
    queryKey: ["account", "notificationPermission"],
    queryFn: () => notifications.getPermission(),
    // Re-enabling refetches, which detects a change made in the system settings.
    enabled: useIsForeground(),
    gcTime: 0,
  });
  return {
    isDenied: data?.isGranted === false,
    enableNotifications: async () => {
      await (data?.canAskAgain ? notifications.requestPermission() : links.openSettings());
      await refetch();
      void sync.applyEffects();
    },
  };
}

export function useCanNotifyOfDates(): boolean {
  const { isDenied } = useNotificationPermission();
  return useCouple().user.notifyDates && !isDenied;
}
