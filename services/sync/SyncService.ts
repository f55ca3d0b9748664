import {
  CANVAS_API_LEVEL,
  isTombstone,
  SCHEDULE_API_LEVEL,
  type Couple,
  type Note,
  type NoteReaction,
  type Plant,
  type Profile,
  type Tombstone,
} from "@lovesprig/core";
import { replaceEqualDeep } from "@tanstack/react-query";

import { RetryingTask } from "@/services/async/RetryingTask";
import { SerialQueue } from "@/services/async/SerialQueue";
import { Store } from "@/services/async/Store";
import { RESOURCES, type DeviceData, type Resource } from "@/services/cache/DeviceCache";
import { findNote, listLatestNotes, putNote, removeNote, type NoteFeed } from "@/services/cache/note-feed";
import type { CoupleScope } from "@/services/context/CoupleScopeManager";
import type { ServiceContext } from "@/services/context/service-context";
import { reportUnexpectedError } from "@/services/errors/errors";

import { fetchFeedUpdate, fetchOlderNotes, isFeedCurrentForPremium } from "./fetch-feed";

const MAX_ENDED_COUPLE_COUNT = 50;

/** Makes one device feature match the cache. Idempotent; with an empty cache it clears the feature. */
export type DeviceEffect = () => Promise<void>;

function isDeepEqual(left: unknown, right: unknown): boolean {
  return replaceEqualDeep(left, right) === left;
}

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

  /**
   * Sends pending reactions and refreshes `resources`, then starts the outbox and the effects.
   * Resolves to whether it succeeded; never rejects.
   */
  async syncDevice(resources: readonly Resource[] = RESOURCES): Promise<boolean> {
    for (const resource of resources) this.staleResources.add(resource);
    const isSuccessful = await this.syncTask.requestRun();
    void this.context.coupleScopes.getValue()?.outbox.flushEntries();
    void this.applyEffects();
    return isSuccessful;
  }

  /**
   * Takes the note of an event or of a post's response. One that is in the outbox moves to the feed, and one that the
   * feed already holds is ignored. Any other may be out of date, so it only starts a catch-up. Never rejects.
   */
  receiveNote(note: Note | Tombstone): Promise<void> {
    return this.applyOrRefresh("feed", async (scope) => {
      const { feed } = this.context.cache.getData();
      if (!feed || isTombstone(note)) return false;
      const cachedNote = findNote(feed, note.id);
      if (!scope.outbox.entries.getValue().some(({ id }) => id === note.id)) return isDeepEqual(cachedNote, note);
      if (!cachedNote) await this.putNotes(scope, [note]);
      return !cachedNote;
    });
  }

  /** Takes the plant of an event or of a post's response, and fetches it if it may be out of date. Never rejects. */
  receivePlant(plant: Plant): Promise<void> {
    const { cache } = this.context;
    // Growth never decreases, so it orders two states. Publishing first lets a sync in progress persist the plant.
    if (plant.growthPoints > (cache.getData().plant?.growthPoints ?? Infinity)) cache.publishData({ plant });
    return this.applyOrRefresh("plant", async () => {
      await cache.updateData();
      return isDeepEqual(cache.getData().plant, plant);
    });
  }

  /** Resolves once `reaction` is stored on the device, and then sends it. */
  async addReaction(noteId: string, reaction: NoteReaction): Promise<void> {
    const { cache, coupleScopes } = this.context;
    const { feed } = cache.getData();
    // A screen renders after the cache changes, so it can ask again for a mark that the server has just confirmed.
    const { seen: _seen, ...otherFields } = reaction;
    const changes = feed && findNote(feed, noteId)?.seenAt ? otherFields : reaction;
    if (Object.keys(changes).length === 0) return;
    await coupleScopes.getValue()?.reactions.addReaction(noteId, changes);
    void this.syncDevice([]);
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

  /** Runs `apply` exclusively, and refreshes `resource` unless it resolves to true. */
  private async applyOrRefresh(resource: Resource, apply: (scope: CoupleScope) => Promise<boolean>): Promise<void> {
    const isApplied = await this.runExclusively(async () => {
      const scope = this.context.coupleScopes.getValue();
      return scope !== null && apply(scope);
    }).catch(reportUnexpectedError);
    await this.syncDevice(isApplied ? [] : [resource]);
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
    const isFeedStale = isStale("feed") || !isFeedCurrentForPremium(feed, couple);
    const refreshes = [
      scope.reactions.flushReactions((notes) =>
        notes && !isFeedStale ? this.putNotes(scope, notes) : this.refreshFeed(scope, couple),
      ),
      isStale("plant") && api.plant.getPlant().then(({ plant }) => cache.publishData({ plant })),
      isStale("milestones") &&
        api.milestones.listMilestones().then(({ milestones }) => cache.publishData({ milestones })),
      profile.apiLevel >= SCHEDULE_API_LEVEL && this.refreshSchedule(scope, isStale("schedule")),
      profile.apiLevel >= CANVAS_API_LEVEL &&
        isStale("canvas") &&
        api.canvas.getStatus().then((canvas) => cache.publishData({ canvas })),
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

  private async refreshFeed(scope: CoupleScope, couple: Couple): Promise<void> {
    const { outbox, images } = scope;
    const { api, cache } = this.context;
    const shouldReload = this.shouldReloadFeed;
    this.shouldReloadFeed = false;
    const sentEntries = outbox.entries
      .getValue()
      .filter(({ deliveryState, deliverAt }) => deliveryState === "sent" && !deliverAt);
    const cachedFeed = cache.getData().feed;
    const { feed, deletedNoteIds } = await fetchFeedUpdate(api, cachedFeed, couple, shouldReload);
    if (cachedFeed && !deletedNoteIds) await this.discardDeviceTokens();
    // Images are deleted before the cursor advances, so that a crash in between repeats the deletion.
    if (deletedNoteIds) for (const noteId of deletedNoteIds) await images.deleteImages(noteId);
    else await images.retainImages([...feed.notes, ...listLatestNotes(feed)]);
    await this.commitFeed(scope, feed, [
      ...[...sentEntries, ...feed.notes].map(({ id }) => id),
      ...(deletedNoteIds ?? []),
    ]);
  }

  /** Also runs for a scheduled note that the outbox has posted, which completes its entry. */
  private async refreshSchedule(scope: CoupleScope, isStale: boolean): Promise<void> {
    const { api, cache } = this.context;
    const sentNoteIds = scope.outbox.entries
      .getValue()
      .flatMap(({ id, deliveryState, deliverAt }) => (deliveryState === "sent" && deliverAt ? id : []));
    if (!isStale && sentNoteIds.length === 0) return;
    const schedule = await api.schedule.getSchedule();
    // An entry also fails when only its response was lost.
    const failedEntries = scope.outbox.entries.getValue().filter(({ deliveryState }) => deliveryState === "failed");
    const storedNoteIds = failedEntries
      .filter(({ id, deliverAt }) => schedule.notes.some((note) => note.id === id && note.deliverAt === deliverAt))
      .map(({ id }) => id)
      .concat(sentNoteIds);
    if (storedNoteIds.length === 0) return cache.publishData({ schedule });
    await this.completeEntries(scope, storedNoteIds, () => ({ schedule }));
  }

  /** `notes` must be newer than the latest catch-up. */
  private async putNotes(scope: CoupleScope, notes: readonly Note[]): Promise<void> {
    const { feed, profile } = this.context.cache.getData();
    if (!feed || !profile) return;
    const updatedFeed = notes.reduce((result, note) => putNote(result, note, profile.user.id), feed);
    await this.commitFeed(
      scope,
      updatedFeed,
      notes.map(({ id }) => id),
    );
  }

  /** Stores `feed`, and removes the outbox entries of `deliveredNoteIds`. */
  private commitFeed(scope: CoupleScope, feed: NoteFeed, deliveredNoteIds: string[]): Promise<void> {
    return this.completeEntries(scope, deliveredNoteIds, () => ({
      feed: scope.outbox.cancelledNoteIds.getValue().reduce(removeNote, feed),
    }));
  }

  /** Stores the changes that hold the notes of `noteIds`, and then removes those from the outbox. */
  private async completeEntries(
    { outbox, images }: CoupleScope,
    noteIds: string[],
    getChanges: () => Partial<DeviceData>,
  ): Promise<void> {
    const entries = outbox.entries.getValue().filter(({ id }) => noteIds.includes(id));
    // A render is cached before its note is in the feed, or a screen would download it.
    for (const { id } of entries)
      await outbox
        .readRender(id)
        .then((bytes) => images.storeOriginal(id, bytes))
        .catch(reportUnexpectedError);
    await this.context.cache.updateData(getChanges());
    for (const { id } of entries) await outbox.completeEntry(id);
  }
}
