import { registerRootComponent } from "expo";

import { createServices } from "@/services/create-services";

import { createBrowserPlatform } from "./create-browser-platform";
import { createPhoneControls } from "./phone-controls";
import { SERVER_URL_PARAMETER } from "./phone-protocol";
import { SimulatedPhone } from "./SimulatedPhone";
import { PhoneRoot } from "./ui/phone-root";

export function startBrowserApp(): void {
  const serverUrl = new URLSearchParams(location.search).get(SERVER_URL_PARAMETER);
  const phone = new SimulatedPhone();
  const services = createServices(createBrowserPlatform(phone, serverUrl));
  window.phoneControls = createPhoneControls(phone, services);
  // The background task's run after a reboot, which reopens the push channel of a closed app.
  if (!phone.settings.getValue().isAppOpen) void services.sync.runBackgroundSync();
  registerRootComponent(() => <PhoneRoot phone={phone} services={services} />);
}
