import type { ReactNode } from "react";

import { App } from "@/app/App";
import { ServicesContext } from "@/hooks/services/use-services";
import { useStore } from "@/hooks/ui/use-store";
import type { Services } from "@/services/create-services";

import { AuthenticationPrompt } from "./authentication-prompt";
import { Launcher } from "./launcher";
import { NotificationBanners } from "./notification-banners";
import type { SimulatedPhone } from "../SimulatedPhone";

type PhoneRootProps = { phone: SimulatedPhone; services: Services };

/** Closing the app unmounts it. Its services keep running, as they do for a phone's background handlers. */
export function PhoneRoot({ phone, services }: PhoneRootProps): ReactNode {
  if (!useStore(phone.settings).isAppOpen) {
    return (
      <ServicesContext value={services}>
        <Launcher phone={phone} />
      </ServicesContext>
    );
  }
  return (
    <>
      <App services={services} />
      <AuthenticationPrompt deviceLock={phone.deviceLock} />
      <NotificationBanners phone={phone} isOverlay />
    </>
  );
}
