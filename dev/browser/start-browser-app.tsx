import { registerRootComponent } from "expo";

import { createServices } from "@/services/create-services";

import { createBrowserPlatform } from "./create-browser-platform";
import { createPhoneControls } from "./phone-controls";
import { SERVER_URL_PARAMETER } from "./phone-protocol";
import { connectToPreview } from "./preview-bridge";
import { SimulatedPhone } from "./SimulatedPhone";
import { PhoneRoot } from "./ui/phone-root";

/** Accepts only loopback, because the page at this address may control the phone. */
function readServerUrl(): string | null {
  const serverUrl = new URLSearchParams(location.search).get(SERVER_URL_PARAMETER) ?? "";
  return /^http:\/\/(127\.0\.0\.1|localhost):\d+$/.test(serverUrl) ? serverUrl : null;
}

export function startBrowserApp(): void {
  const serverUrl = readServerUrl();
  const phone = new SimulatedPhone();
  const services = createServices(createBrowserPlatform(phone, serverUrl));
  window.phoneControls = createPhoneControls(phone, services);
  if (serverUrl && window.parent !== window) connectToPreview(serverUrl, window.phoneControls, phone, services);
  // The background task's run after a reboot, which reopens the push channel of a closed app.
  if (!phone.settings.getValue().isAppOpen) void services.sync.runBackgroundSync();
  registerRootComponent(() => <PhoneRoot phone={phone} services={services} />);
}
