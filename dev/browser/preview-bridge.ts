import type { Services } from "@/services/create-services";

import type { PhoneCommand, PhoneControls, SharedFile } from "./phone-protocol";
import type { SimulatedPhone } from "./SimulatedPhone";

/** Runs in the phone's frame, because only its origin can read the blob: URI. */
function saveFile({ uri, fileName }: SharedFile): void {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** Connects a phone in a frame to the preview page at `previewOrigin`, and to no other page. */
export function connectToPreview(
  previewOrigin: string,
  controls: PhoneControls,
  phone: SimulatedPhone,
  services: Services,
): void {
  window.addEventListener("message", ({ origin, data: command }: MessageEvent<PhoneCommand>) => {
    if (origin !== previewOrigin) return;
    if (command.type === "updateSettings") void controls.updateSettings(command.changes);
    if (command.type === "signIn") void controls.signIn(command.credentials);
    if (command.type === "openLink") controls.openLink(command.url);
    if (command.type === "saveFile") saveFile(command);
  });

  const postState = (): void => window.parent.postMessage(controls.getState(), previewOrigin);
  for (const source of [phone.settings, phone.systemRequests, services.queryClient.getQueryCache()])
    source.subscribe(postState);
  postState();
}
