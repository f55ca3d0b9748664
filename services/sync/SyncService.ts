import type { Couple, Profile } from "@lovesprig/core";

import { RetryingTask } from "@/services/async/RetryingTask";
import { SerialQueue } from "@/services/async/SerialQueue";
import { Store } from "@/services/async/Store";
import { type DeviceData, type Resource, RESOURCES } from "@/services/cache/DeviceCache";
import { listLatestNotes, removeNote } from "@/services/cache/note-feed";
import type { CoupleScope } from "@/services/context/CoupleScopeManager";
import type { ServiceContext } from "@/services/context/service-context";
import { reportUnexpectedError } from "@/services/errors/errors";

import { fetchFeedUpdate, fetchOlderNotes, isFeedCurrentForPremium } from "./fetch-feed";

const MAX_ENDED_COUPLE_COUNT = 50;

/** Makes one device feature match the cache. Idempotent; with an empty cache it clears the feature. */
export type DeviceEffect = () => Promise<void>;

/** The single writer of the device cache. */
export class SyncService {
  /** Whether the most recent sync failed. It is retried with backoff. */
  readonly hasFailed = new Store(false);
  private readonly queue = new SerialQueue();
  private readonly syncTask = new RetryingTask(() => this.runExclusively(() => this.syncStaleResources()));
  private readonly effectTasks: RetryingTask[];
  private staleResources = new Set<Resource>();
  private shouldReloadFeed = false;

  constructor(
    private readonly context: Pick<
      ServiceContext,
      | "api"
      | "cache"
      | "coupleScopes"
      | "session"
      | "preferences"
      | "endedCoupleIds"
      | "reportTimeZone"
      | "restoreState"
    >,
    effects: readonly DeviceEffect[],
  ) {
    this.effectTasks = effects.map((effect) => new RetryingTask(() => context.restoreState().then(effect)));
  }

  /** Refreshes `resources`, then starts the outbox and the effects. Resolves to whether it succeeded; never rejects. */
  async syncDevice(resources: readonly Resource[] = RESOURCES): Promise<boolean> {
    for (const resource of resources) this.staleResources.add(resource);
    const isSuccessful = await this.syncTask.requestRun();
    void this.context.coupleScopes.getValue()?.outbox.flushEntries();
    void this.applyEffects();
    return isSuccessful;
  }

  /** Syncs, and retries unsent notes without waiting for their backoff. */
  resumeDelivery(): Promise<boolean> {
    this.context.coupleScopes.getValue()?.outbox.cancelBackoff();
    return this.syncDevice();
  }

  /** Like `resumeDelivery`, but also waits for the outbox and the effects: the system suspends a background task once it resolves. */
  async runBackgroundSync(): Promise<boolean> {
    const isSuccessful = await this.resumeDelivery();
    const outbox = this.context.coupleScopes.getValue()?.outbox;
    // An upload that a suspension interrupted fails during the sync, and its backoff would outlast this task.
    outbox?.cancelBackoff();
    await outbox?.flushEntries();
    if (outbox?.entries.getValue().some(({ deliveryState }) => deliveryState === "sent"))
      await this.syncDevice(["feed", "plant"]);
    return (await this.applyEffects()) && isSuccessful;
  }

  /** Syncs, and replaces the feed with its first page. */
  reloadFeed(): Promise<boolean> {
    this.shouldReloadFeed = true;
    return this.resumeDelivery();
  }

  /** Extends the feed by one page. Rejects on failure. */
  loadOlderNotes(): Promise<void> {
    const { api, cache } = this.context;
    return this.runExclusively(async () => {
      const { feed } = cache.getData();
      if (feed) await cache.updateData({ feed: await fetchOlderNotes(api, feed) });
    });
  }

  /** Updates widgets, notifications and reminders from the cache. Resolves to whether all succeeded; never rejects. */
  async applyEffects(): Promise<boolean> {
    return (await Promise.all(this.effectTasks.map((task) => task.requestRun()))).every(Boolean);
  }

  /** Runs `task` after state restoration, while no sync is in progress. */
  runExclusively<T>(task: () => Promise<T>): Promise<T> {
    return this.queue.runTask(() => this.context.restoreState().then(task));
  }

  /**
   * Performs a whole write: resolves once the cache holds the response of `request`, whether or not a sync succeeds.
   * The sync that follows brings any change that the partner made meanwhile.
   */
  async commitWrite<Response>(
    request: Promise<Response>,
    getChanges: (response: Response, data: DeviceData) => Partial<DeviceData>,
  ): Promise<void> {
    const { cache, coupleScopes } = this.context;
    const scope = coupleScopes.getValue();
    const response = await request;
    await this.runExclusively(async () => {
      if (scope !== coupleScopes.getValue()) return;
      const changes = getChanges(response, cache.getData());
      // The server has the change, so a failure to persist it is no failure of the write.
      await cache.updateData(changes).catch(reportUnexpectedError);
      void this.applyEffects();
      void this.syncDevice(RESOURCES.filter((resource) => resource in changes));
    });
  }

  /** Stores `profile`, first removing everything of a couple that has ended. Call it inside `runExclusively`. */
  async applyProfile(profile: Profile): Promise<void> {
    const { cache, coupleScopes, endedCoupleIds } = this.context;
    const { endedCoupleId } = profile;
    if (endedCoupleId)
      await endedCoupleIds.updateValue((ids) => [...new Set([...ids, endedCoupleId])].slice(-MAX_ENDED_COUPLE_COUNT));
    const previousCouple = cache.getData().profile?.couple;
    if (previousCouple && previousCouple.id !== profile.couple?.id) {
      await cache.resetData({ ...profile, user: { ...profile.user, coupleId: null }, couple: null });
      await this.discardDeviceTokens();
      void this.applyEffects();
    }
    await coupleScopes.switchScope(profile);
    await cache.updateData({ profile });
  }

  stop(): void {
    for (const task of [this.syncTask, ...this.effectTasks]) task.stop();
  }

  private async syncStaleResources(): Promise<void> {
    const resources = this.staleResources;
    this.staleResources = new Set();
    try {
      if (this.context.session.getValue()) await this.refreshResources(resources);
      this.hasFailed.setValue(false);
    } catch (error) {
      this.staleResources = new Set(RESOURCES);
      this.hasFailed.setValue(true);
      throw error;
    }
  }

  private async refreshResources(resources: ReadonlySet<Resource>): Promise<void> {
    const { api, cache, coupleScopes } = this.context;
    const isStale = (resource: Resource): boolean => resources.has(resource) || cache.getData()[resource] === null;
    await this.context.reportTimeZone();
    if (isStale("profile")) await this.refreshProfile();

    const { profile, feed } = cache.getData();
    const scope = coupleScopes.getValue();
    const couple = profile?.couple;
    if (!couple || !scope) return;
    const refreshes = [
      (isStale("feed") || !isFeedCurrentForPremium(feed, couple)) &&
        scope.reactions.flushReactions(() => this.refreshFeed(scope, couple)),
      isStale("plant") && api.plant.getPlant().then(({ plant }) => cache.publishData({ plant })),
      isStale("milestones") &&
        api.milestones.listMilestones().then(({ milestones }) => cache.publishData({ milestones })),
    ];
    // No refresh may outlive this run, even when another has failed.
    await Promise.allSettled(refreshes);
    // Each write holds the whole feed, so the plant and the milestones share the feed's write or this one.
    await cache.updateData();
    await Promise.all(refreshes);
  }

  /** A restored database may lack them, so the effects register new ones. */
  private discardDeviceTokens(): Promise<void> {
    return this.context.session.updateFields({ pushToken: null, widgetToken: null });
  }

  private async refreshProfile(): Promise<void> {
    const { api, cache, preferences, endedCoupleIds } = this.context;
    let profile = await api.account.getProfile();
    // Only a restored database brings a dissolved couple back.
    if (profile.couple && endedCoupleIds.getValue().includes(profile.couple.id)) {
      await api.couple.dissolveCouple(profile.couple.id);
      profile = await api.account.getProfile();
    }
    const previousProfile = cache.getData().profile;
    const hadCouple = previousProfile ? previousProfile.couple !== null : Boolean(profile.endedCoupleId);
    if (profile.couple || hadCouple) await preferences.updateFields({ hasDissolutionNotice: !profile.couple });
    await this.applyProfile(profile);
  }

  private async refreshFeed({ outbox, images }: CoupleScope, couple: Couple): Promise<void> {
    const { api, cache } = this.context;
    const shouldReload = this.shouldReloadFeed;
    this.shouldReloadFeed = false;
    const sentEntries = outbox.entries.getValue().filter(({ deliveryState }) => deliveryState === "sent");
    const cachedFeed = cache.getData().feed;
    const update = await fetchFeedUpdate(api, cachedFeed, couple, shouldReload);
    const { deletedNoteIds } = update;
    const feed = outbox.cancelledNoteIds.getValue().reduce(removeNote, update.feed);
    if (cachedFeed && !deletedNoteIds) await this.discardDeviceTokens();
    // Images are deleted before the cursor advances, so that a crash in between repeats the deletion.
    if (deletedNoteIds) for (const noteId of deletedNoteIds) await images.deleteImages(noteId);
    else await images.retainImages([...feed.notes, ...listLatestNotes(feed)]);
    await cache.updateData({ feed });

    const deliveredIds = new Set([...[...sentEntries, ...feed.notes].map(({ id }) => id), ...(deletedNoteIds ?? [])]);
    for (const { id } of outbox.entries.getValue())
      if (deliveredIds.has(id)) await outbox.completeEntry(id, (bytes) => images.storeOriginal(id, bytes));
  }
}
