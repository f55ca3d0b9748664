import type { Invite } from "@lovesprig/core";

import { formatAppInvitationLink } from "@/services/account/invitation-links";
import type { Services } from "@/services/create-services";

import type { PhoneControls } from "./phone-protocol";
import type { SimulatedPhone } from "./SimulatedPhone";

function getInvitationLink({ queryClient, session }: Services): string | null {
  const code = queryClient.getQueryData<Invite>(["account", "invite"])?.code;
  const serverUrl = session.getValue()?.serverUrl;
  return code && serverUrl ? formatAppInvitationLink({ code, serverUrl }) : null;
}

export function createPhoneControls(phone: SimulatedPhone, services: Services): PhoneControls {
  return {
    getState: () => ({
      settings: phone.settings.getValue(),
      username: services.cache.getData().profile?.user.username ?? null,
      invitationLink: getInvitationLink(services),
      systemRequests: phone.systemRequests.getValue(),
      presentedNotifications: phone.notifications.state.getValue().presented,
      scheduledNotifications: phone.notifications.state.getValue().scheduled,
      widgetSnapshot: phone.widgetSnapshot.getValue(),
      backgroundSettings: phone.backgroundSettings.getValue(),
    }),
    updateSettings: (changes) => phone.updateSettings(changes),
    signIn: async (credentials) => {
      await phone.notifications.requestPermission();
      await services.account.signIn(credentials);
      await services.sync.applyEffects();
    },
    openLink: (url) => phone.openApp(url),
    emitPush: () => phone.push.emitPush(),
  };
}
