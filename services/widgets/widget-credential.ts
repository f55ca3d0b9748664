import type { ServiceContext } from "@/services/context/service-context";

/** Gives a self-refreshing widget its token while the user is paired, and withdraws it otherwise. */
export async function updateWidgetCredential({
  platform: { widgets },
  api,
  session,
  cache,
}: Pick<ServiceContext, "platform" | "api" | "session" | "cache">): Promise<void> {
  if (!widgets.setCredential) return;
  const activeSession = session.getValue();
  if (!activeSession || !cache.getData().profile?.couple) return widgets.setCredential(null);
  const widgetToken = activeSession.widgetToken ?? (await api.account.createWidgetToken()).widgetToken;
  await session.updateFields({ widgetToken });
  await widgets.setCredential({ url: `${activeSession.serverUrl}/widget/note`, token: widgetToken });
}
