import { t } from "@lovesprig/locales";

import { Store } from "@/services/async/Store";
import type { ServiceContext } from "@/services/context/service-context";
import { formatAppLink } from "@/services/navigation/app-links";

const NOTIFICATION_IDENTIFIER = "canvasInvitation";
/** Holds the time of the latest invitation that this device has announced. */
const STORAGE_KEY = "canvasInvitedAt";

/** Announces each invitation to the shared canvas once: as a banner in an open app, or else as a notification. */
export class CanvasInvitations {
  readonly isBannerDue = new Store(false);

  constructor(private readonly context: Pick<ServiceContext, "cache" | "coupleScopes" | "platform">) {}

  /** A device effect. */
  async announceInvitation(): Promise<void> {
    const { notifications, lifecycle } = this.context.platform;
    const { profile, canvas } = this.context.cache.getData();
    const items = this.context.coupleScopes.getValue()?.storage.items;
    if (!canvas?.invitedAt || !profile?.couple || !items) {
      this.isBannerDue.setValue(false);
      if ((await notifications.listPresentedIdentifiers()).includes(NOTIFICATION_IDENTIFIER))
        await notifications.dismissNotification(NOTIFICATION_IDENTIFIER);
      return;
    }
    if ((await items.getItem(STORAGE_KEY)) === canvas.invitedAt) return;

    if (lifecycle.isForeground()) this.isBannerDue.setValue(true);
    else if (profile.user.notifyNotes && (await notifications.getPermission()).isGranted)
      await notifications.showNotification({
        identifier: NOTIFICATION_IDENTIFIER,
        channel: "notes",
        title: t("together.invitation", { name: profile.couple.partner.displayName }),
        body: t("together.invitationBody"),
        url: formatAppLink({ target: "together" }),
      });
    await items.setItem(STORAGE_KEY, canvas.invitedAt);
  }
}
