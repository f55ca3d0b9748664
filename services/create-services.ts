import { AccountService } from "./account/AccountService";
import { createServiceContext, type ServiceContext } from "./context/service-context";
import { CoupleService } from "./couple/CoupleService";
import { InvitationService } from "./invitations/InvitationService";
import { LanguageService } from "./language/LanguageService";
import { LinkRouter } from "./links/LinkRouter";
import { MilestoneService } from "./milestones/MilestoneService";
import { NoteService } from "./notes/NoteService";
import { updateNoteNotifications } from "./notifications/note-notifications";
import { applyBackgroundSettings, registerPushToken } from "./notifications/push-registration";
import { reconcileReminders } from "./notifications/reconcile-reminders";
import { PlantService } from "./plant/PlantService";
import type { Platform } from "./platform";
import { PremiumService } from "./premium/PremiumService";
import { AppLock } from "./privacy/AppLock";
import { startSyncTriggers } from "./realtime/sync-triggers";
import { ScheduleService } from "./schedule/ScheduleService";
import { createNotePrefetcher } from "./sync/prefetch-notes";
import { SyncService } from "./sync/SyncService";
import { CanvasInvitations } from "./together/CanvasInvitations";
import { CanvasService } from "./together/CanvasService";
import { updateWidgetCredential } from "./widgets/widget-credential";
import { WidgetPublisher } from "./widgets/WidgetPublisher";

export type Services = ServiceContext & {
  account: AccountService;
  appLock: AppLock;
  canvas: CanvasService;
  canvasInvitations: CanvasInvitations;
  couple: CoupleService;
  invitations: InvitationService;
  language: LanguageService;
  linkRouter: LinkRouter;
  milestones: MilestoneService;
  notes: NoteService;
  plant: PlantService;
  schedule: ScheduleService;
  sync: SyncService;
  premium: PremiumService;
  /** Stops timers, sockets and requests. Stored data stays. */
  stop: () => Promise<void>;
};

/**
 * An entry point calls this once, and passes the result to `App` and to every background handler, so that they
 * share one outbox and one cache. Nothing is loaded until `restoreState` or a sync is called.
 */
export function createServices(platform: Platform): Services {
  const context = createServiceContext(platform);
  const language = new LanguageService(context);
  const widgetPublisher = new WidgetPublisher(context);
  const sync: SyncService = new SyncService(context, [
    async () => language.updateLocale(),
    () => widgetPublisher.updateWidgets(),
    () => widgetPublisher.showLatestNote(),
    () => updateWidgetCredential(context),
    () => updateNoteNotifications(context),
    () => reconcileReminders(context),
    () => milestones.uploadWidgetChoice(context.cache.getData().profile?.apiLevel),
    () => registerPushToken(context).finally(() => applyBackgroundSettings(context)),
    createNotePrefetcher(context, () => sync.loadOlderNotes()),
    async () => void account.revocationTask.requestRun(),
    async () => schedule.updateRefreshTimer(),
    () => canvas.uploadChanges(),
    async () => canvas.updatePresenceTimer(),
    () => canvasInvitations.announceInvitation(),
  ]);
  const account: AccountService = new AccountService(context, sync);
  const milestones: MilestoneService = new MilestoneService(context.api, context.preferences, sync);
  const schedule: ScheduleService = new ScheduleService(context, sync);
  const canvas: CanvasService = new CanvasService(context, sync);
  const canvasInvitations = new CanvasInvitations(context);
  const couple = new CoupleService(context, sync);
  const invitations = new InvitationService(context, account, couple);
  const appLock = new AppLock(context);
  const stopSyncTriggers = startSyncTriggers(context, sync);
  return {
    ...context,
    sync,
    account,
    appLock,
    canvas,
    canvasInvitations,
    couple,
    invitations,
    language,
    linkRouter: new LinkRouter(platform.links, invitations, appLock.isLocked),
    milestones,
    notes: new NoteService(context, sync),
    schedule,
    plant: new PlantService(context.api, sync),
    premium: new PremiumService(platform.createBilling(context.api), context, sync),
    stop: async () => {
      stopSyncTriggers();
      sync.stop();
      schedule.stop();
      canvas.stop();
      appLock.stop();
      language.stop();
      account.revocationTask.stop();
      context.api.cancelRequests();
      await context.coupleScopes.closeScope();
    },
  };
}
