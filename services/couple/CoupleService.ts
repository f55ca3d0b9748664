import type { Invite, WidgetStyle } from "@lovesprig/core";

import { createFeed } from "@/services/cache/note-feed";
import type { ServiceContext } from "@/services/context/service-context";
import { SyncService } from "@/services/sync/SyncService";

/** The operations that start, change or end a pairing. */
export class CoupleService {
  constructor(
    private readonly context: Pick<ServiceContext, "api" | "cache" | "preferences">,
    private readonly sync: SyncService,
  ) {}

  async createInvite(): Promise<Invite> {
    return (await this.context.api.couple.createInvite()).invite;
  }

  async joinCouple(code: string): Promise<void> {
    const { api, cache, preferences } = this.context;
    await this.sync.runExclusively(async () => {
      const { couple, plant } = await api.couple.redeemInvite(code);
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
      await api.couple.dissolveCouple(coupleId);
      const { profile } = cache.getData();
      if (profile)
        await this.sync.applyProfile({
          ...profile,
          user: { ...profile.user, coupleId: null },
          couple: null,
          endedCoupleId: coupleId,
        });
    });
  }

  setWidgetStyle(widgetStyle: WidgetStyle): Promise<void> {
    return this.sync.commitWrite(this.context.api.couple.setWidgetStyle(widgetStyle), ({ couple }, { profile }) => ({
      profile: profile?.couple?.id === couple.id ? { ...profile, couple } : profile,
    }));
  }
}
