import { isPremiumActive, type Offer, type Subscription } from "@lovesprig/core";

import type { ServiceContext } from "@/services/context/service-context";
import type { Billing, PurchaseResult } from "@/services/platform";
import type { SyncService } from "@/services/sync/SyncService";

export class PremiumService {
  constructor(
    private readonly billing: Billing,
    private readonly context: Pick<ServiceContext, "platform" | "preferences">,
    private readonly sync: Pick<SyncService, "syncDevice">,
  ) {}

  getOffer(): Promise<Offer | null> {
    return this.billing.getOffer();
  }

  /** Resolves to the user's own active subscription. One that is found ends a pending checkout. */
  async getSubscription(): Promise<Subscription | null> {
    const { platform, preferences } = this.context;
    const subscription = await this.billing.getStatus();
    if (!subscription || !isPremiumActive(subscription.premiumUntil, platform.clock.getNow())) return null;
    await preferences.updateFields({ checkoutStartedAt: null });
    return subscription;
  }

  async purchaseSubscription(): Promise<PurchaseResult> {
    const { platform, preferences } = this.context;
    const result = await this.billing.purchaseSubscription();
    await preferences.updateFields({
      checkoutStartedAt: result === "pending" ? platform.clock.getNow().toISOString() : null,
    });
    if (result === "granted") await this.sync.syncDevice();
    return result;
  }

  /** Resolves to whether the user has an active subscription. */
  async restorePurchases(): Promise<boolean> {
    const isRestored = await this.billing.restorePurchases();
    await this.sync.syncDevice();
    return isRestored;
  }

  async manageSubscription(): Promise<void> {
    await this.billing.manageSubscription();
    await this.sync.syncDevice(["profile"]);
  }
}
