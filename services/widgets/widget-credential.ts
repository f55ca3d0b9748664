import type { ServiceContext } from "@/services/context/service-context";

/** Gives a self-refreshing widget its token while the user is paired, and withdraws it otherwise. */
export async function updateWidgetCredential({
  platform: { widgets },
  api,
  session,
  cache,
  preferences,
}: Pick<ServiceContext, "platform" | "api" | "session" | "cache" | "preferences">): Promise<void> {
  if (!widgets.setCredential) return;
  const activeSession = session.getValue();
  if (!activeSession || !cache.getData().profile?.couple) return widgets.setCredential(null);
  const widgetToken = activeSession.widgetToken ?? (await api.account.createWidgetToken()).widgetToken;
  await session.updateFields({ widgetToken });
  const { widgetMilestoneId } = preferences.getValue();
  await widgets.setCredential({
    noteUrl: `${activeSession.serverUrl}/widget/note`,
    stateUrl: `${activeSession.serverUrl}/widget/state${widgetMilestoneId ? `?milestoneId=${widgetMilestoneId}` : ""}`,
    token: widgetToken,
  });
}
