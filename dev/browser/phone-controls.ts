import type { Services } from "@/services/create-services";

import type { PhoneControls } from "./phone-protocol";
import type { SimulatedPhone } from "./SimulatedPhone";

export function createPhoneControls(phone: SimulatedPhone, services: Services): PhoneControls {
  return {
    getState: () => ({
      settings: phone.settings.getValue(),
      username: services.cache.getData().profile?.user.username ?? null,
      systemRequests: phone.systemRequests.getValue(),
      presentedNotifications: phone.notifications.state.getValue().presented,
      scheduledNotifications: phone.notifications.state.getValue().scheduled,
      widgetSnapshot: phone.widgetSnapshot.getValue(),
      backgroundSettings: phone.backgroundSettings.getValue(),
    }),
    updateSettings: (changes) => phone.updateSettings(changes),
    signIn: async (credentials) => {
      await services.account.signIn(credentials);
      await services.sync.applyEffects();
    },
    emitPush: () => phone.push.emitPush(),
  };
}
