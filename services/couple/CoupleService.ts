import type { WidgetStyle } from "@lovesprig/core";

import type { ServiceContext } from "@/services/context";
import { createFeed } from "@/services/sync/note-feed";
import { SyncService } from "@/services/sync/SyncService";

/** The operations that start, change or end a pairing. */
export class CoupleService {
  constructor(
    private readonly context: Pick<ServiceContext, "api" | "cache" | "preferences">,
    private readonly sync: SyncService,
  ) {}

  async joinCouple(code: string): Promise<void> {
    const { api, cache, preferences } = this.context;
    await this.sync.runExclusively(async () => {
      const { couple, plant } = await api.redeemInvite(code);
      const { profile } = cache.getData();
      if (!profile) return;
      await preferences.updateFields({ hasDissolutionNotice: false });
      await this.sync.applyProfile({ ...profile, user: { ...profile.user, coupleId: couple.id }, couple });
      const { feed, milestones } = cache.getData();
      const emptyPage = { notes: [], syncCursor: "0", nextPageToken: null, lockedNoteCount: 0 };
      await cache.updateData({
        plant,
        feed: feed ?? createFeed(emptyPage, couple.premiumUntil !== null),
        milestones: milestones ?? [],
      });
    });
    void this.sync.syncDevice();
  }

  /** Runs exclusively, so that the resulting `couple.dissolved` event is not taken for the partner's action. */
  dissolveCouple(coupleId: string): Promise<void> {
    const { api, cache } = this.context;
    return this.sync.runExclusively(async () => {
      await api.dissolveCouple(coupleId);
      const user = cache.getData().profile?.user;
      if (user)
        await this.sync.applyProfile({ user: { ...user, coupleId: null }, couple: null, endedCoupleId: coupleId });
    });
  }

  setWidgetStyle(widgetStyle: WidgetStyle): Promise<void> {
    return this.sync.commitWrite(this.context.api.setWidgetStyle(widgetStyle), ({ couple }, { profile }) => ({
      profile: profile?.couple?.id === couple.id ? { ...profile, couple } : profile,
    }));
  }
}
