import type { Profile } from "@lovesprig/core";

import type { ApiClient } from "@/services/api/ApiClient";
import { type ReadableStore, Store } from "@/services/async/Store";
import { DraftStore } from "@/services/drafts/DraftStore";
import { reportUnexpectedError } from "@/services/errors/errors";
import { NoteImageCache } from "@/services/images/NoteImageCache";
import { Outbox } from "@/services/outbox/Outbox";
import { OutboxStore } from "@/services/outbox/OutboxStore";
import type { Platform } from "@/services/platform";
import { ReactionQueue } from "@/services/reactions/ReactionQueue";
import { deleteOtherScopes, deleteScopeDirectories, ScopedStorage } from "@/services/storage/ScopedStorage";

/** The services that belong to one user in one couple. They stop working when that pairing or session ends. */
export type CoupleScope = {
  coupleId: string;
  storage: ScopedStorage;
  outbox: Outbox;
  drafts: DraftStore;
  images: NoteImageCache;
  reactions: ReactionQueue;
};

type CoupleScopeDependencies = {
  platform: Platform;
  api: ApiClient;
  getApiLevel: () => number;
  reportTimeZone: () => Promise<void>;
};

/** Keeps at most one scope open. Callers serialise its methods. */
export class CoupleScopeManager implements ReadableStore<CoupleScope | null> {
  private readonly store = new Store<CoupleScope | null>(null);
  readonly getValue = this.store.getValue;
  readonly subscribe = this.store.subscribe;

  constructor(private readonly dependencies: CoupleScopeDependencies) {}

  /** Opens the scope of `profile`, if it has a couple, and deletes the data of every other scope. */
  async switchScope(profile: Profile | null): Promise<void> {
    const scopeId = profile?.couple ? `${profile.user.id}_${profile.couple.id}` : null;
    if (scopeId === this.getValue()?.storage.scopeId) return;
    await this.releaseScope();
    await deleteOtherScopes(this.dependencies.platform, scopeId);
    if (profile?.couple && scopeId) this.store.setValue(await this.openScope(scopeId, profile.couple.id));
  }

  /** Deletes what was downloaded, and keeps the outbox and drafts for the same user's next sign-in. */
  async suspendScope(): Promise<void> {
    await this.releaseScope();
    await deleteScopeDirectories(this.dependencies.platform.cacheFiles, null);
  }

  async closeScope(): Promise<void> {
    const scope = this.getValue();
    this.store.setValue(null);
    scope?.outbox.stop();
    await scope?.storage.close();
  }

  /** Deletes nothing at start-up, when a photo that Android's picker has just returned may be waiting. */
  private async releaseScope(): Promise<void> {
    if (!this.getValue()) return;
    await this.closeScope();
    await this.dependencies.platform.temporaryFiles.deletePhotos().catch(reportUnexpectedError);
  }

  private async openScope(scopeId: string, coupleId: string): Promise<CoupleScope> {
    const { platform, api } = this.dependencies;
    const storage = new ScopedStorage(platform, scopeId);
    const drafts = new DraftStore(storage.documentFiles, platform.createUuid);
    const outboxStore = new OutboxStore(storage, drafts);
    const reactions = new ReactionQueue(storage.items, api);
    await Promise.all([outboxStore.restoreEntries(), reactions.pendingReactions.restoreValue()]);
    const outbox = new Outbox({ ...this.dependencies, coupleId, store: outboxStore });
    return { coupleId, storage, outbox, drafts, reactions, images: new NoteImageCache(storage.cacheFiles, api) };
  }
}
