import { AccountService } from "./account/AccountService";
import { createServiceContext, type ServiceContext } from "./context";
import { dismissStaleNotifications, notifyOfNewNotes } from "./notifications/note-notifications";
import { applyBackgroundSettings, registerPushToken } from "./notifications/push-registration";
import { reconcileReminders } from "./notifications/reconcile-reminders";
import type { Billing, Platform } from "./platform";
import { prefetchThumbnails } from "./sync/prefetch-thumbnails";
import { startSyncTriggers } from "./sync/sync-triggers";
import { SyncService } from "./sync/SyncService";
import { updateWidgetCredential } from "./widgets/widget-credential";
import { WidgetPublisher } from "./widgets/WidgetPublisher";

export type Services = ServiceContext & {
  account: AccountService;
  sync: SyncService;
  billing: Billing;
  /** Stops timers, sockets and requests. Stored data stays. */
  stop: () => Promise<void>;
};

/**
 * An entry point calls this once, and passes the result to `App` and to every background handler, so that they
 * share one outbox and one cache. Nothing is loaded until `restoreState` or a sync is called.
 */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform);
  const widgetPublisher = new WidgetPublisher(context);
  const sync = new SyncService(context, [
    () => widgetPublisher.updateWidgets(),
    () => widgetPublisher.showLatestNote(),
    () => updateWidgetCredential(context),
    () => notifyOfNewNotes(context).then(() => dismissStaleNotifications(context)),
    () => reconcileReminders(context),
    () => registerPushToken(context).finally(() => applyBackgroundSettings(context)),
    () => prefetchThumbnails(context),
  ]);
  const stopSyncTriggers = startSyncTriggers(context, sync);
  return {
    ...context,
    sync,
    account: new AccountService(context, sync),
    billing: platform.createBilling(context.api),
    stop: async () => {
      stopSyncTriggers();
      sync.stop();
      context.api.cancelRequests();
      await context.coupleScopes.closeScope();
    },
  };
}
