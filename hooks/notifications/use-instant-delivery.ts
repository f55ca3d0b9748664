import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/hooks/services/use-services";
import { useShowError } from "@/hooks/ui/use-show-error";
import { useStore } from "@/hooks/ui/use-store";

export type InstantDelivery = {
  isSupported: boolean;
  isEnabled: boolean;
  /** True until the user has answered, once the device has a push token to connect with. */
  shouldAsk: boolean;
  /** A failure is shown as a toast. */
  setEnabled: (isEnabled: boolean) => void;
};

export function useInstantDelivery(): InstantDelivery {
  const { platform, preferences, session } = useServices();
  const showError = useShowError();
  const { isInstantDeliveryEnabled } = useStore(preferences);
  const hasPushToken = Boolean(useStore(session)?.pushToken);
  const isSupported = platform.background.supportsInstantDelivery;
  const { mutate } = useMutation({
    mutationFn: async (isEnabled: boolean) => {
      await preferences.updateFields({ isInstantDeliveryEnabled: isEnabled });
      if (isEnabled) await platform.background.requestBatteryExemption();
    },
    onError: showError,
  });
  return {
    isSupported,
    isEnabled: isInstantDeliveryEnabled === true,
    shouldAsk: isSupported && hasPushToken && isInstantDeliveryEnabled === null,
    setEnabled: mutate,
  };
}
