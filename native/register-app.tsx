import "./intl-polyfills";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/app/App";
import type { Services } from "@/services/create-services";
import { reportUnexpectedError } from "@/services/errors/errors";

import { registerBackgroundHandlers } from "./background-execution";
import { registerWidgetTask } from "./widgets";

/**
 * Registers everything that the system can start on a phone. An entry point must call it synchronously:
 * a background start runs its handler straight after the bundle loads, and on Android mounts no component.
 */
export function registerApp(services: Services): void {
  // `StartupBoundary` hides the splash screen.
  preventAutoHideAsync().catch(reportUnexpectedError);
  registerBackgroundHandlers(() => services.sync.runBackgroundSync());
  registerWidgetTask(services);
  registerRootComponent(() => <App services={services} />);
}
