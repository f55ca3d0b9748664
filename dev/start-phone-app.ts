import { createNativePlatform } from "@/native/create-native-platform";
import { registerApp } from "@/native/register-app";
import { createServices } from "@/services/create-services";

import { createSandboxBilling } from "./sandbox-billing";

/** The release platform, with the billing sandbox and the HTTP address that `npm run dev:phone` sets. */
export function startPhoneApp(): void {
  const platform = createNativePlatform();
  registerApp(
    createServices({
      ...platform,
      defaultServerUrl: process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? null,
      allowsHttpServer: true,
      createBilling: (api) => createSandboxBilling({ api, clock: platform.clock, getPurchaseResult: () => "granted" }),
    }),
  );
}
