import { PUSH_PATH } from "@lovesprig/core";

import { getSocketAddress } from "@/services/api/server-url";
import type { ServiceContext } from "@/services/context/service-context";

/** Keeps the server's push token in step with the notification permission. Never prompts. */
export async function registerPushToken({
  platform,
  api,
  session,
  cache,
}: Pick<ServiceContext, "platform" | "api" | "session" | "cache">): Promise<void> {
  const activeSession = session.getValue();
  if (!activeSession || !cache.getData().profile?.couple) return;
  const { isGranted } = await platform.notifications.getPermission();
  const pushToken = isGranted ? (activeSession.pushToken ?? (await platform.push.registerDevice())) : null;
  if (session.getValue()?.token !== activeSession.token) return;
  if (pushToken === activeSession.pushToken) return;
  await api.account.setPushToken(pushToken);
  await session.updateFields({ pushToken });
}

export function applyBackgroundSettings({
  platform,
  session,
  cache,
  preferences,
}: Pick<ServiceContext, "platform" | "session" | "cache" | "preferences">): Promise<void> {
  const activeSession = session.getValue();
  const isPaired = Boolean(cache.getData().profile?.couple);
  return platform.background.applySettings({
    // An unpaired inviter needs it too: the partner may join and write while the app is closed.
    isPeriodicSyncEnabled: activeSession !== null,
    pushAddress:
      isPaired && activeSession?.pushToken
        ? getSocketAddress(activeSession.serverUrl, PUSH_PATH, activeSession.pushToken)
        : null,
    isInstantDeliveryEnabled: preferences.getValue().isInstantDeliveryEnabled === true,
  });
}
