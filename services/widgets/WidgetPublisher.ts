import {
  getCalendarDate,
  getFreeHistoryStart,
  isPremiumActive,
  selectWidgetMilestone,
  type Note,
} from "@lovesprig/core";
import { getActiveLocale } from "@lovesprig/locales";

import { SerialQueue } from "@/services/async/SerialQueue";
import type { ServiceContext } from "@/services/context/service-context";
import type { WidgetSnapshot } from "@/services/platform";
import { SIGNED_OUT_SNAPSHOT } from "@/services/storage/widget-snapshot";

import { createWidgetSnapshot } from "./create-snapshot";

const IMAGE_DIRECTORY = "widget";

function getImagePath(noteId: string): string {
  return `${IMAGE_DIRECTORY}/${noteId}.webp`;
}

function countFurtherNotes(notes: readonly Note[], shownNote: Note, now: Date): number {
  const historyStart = getFreeHistoryStart(now).toISOString();
  return notes.filter(
    ({ id, senderId, seenAt, createdAt }) =>
      senderId === shownNote.senderId && id !== shownNote.id && seenAt === null && createdAt >= historyStart,
  ).length;
}

/** Derives the widget snapshot from the cache, stores it with its image, and passes it to the home screen. */
export class WidgetPublisher {
  private readonly queue = new SerialQueue();
  private publishedSnapshot: WidgetSnapshot | null = null;
  private publishedSettings: string | null = null;

  constructor(
    private readonly context: Pick<
      ServiceContext,
      "platform" | "cache" | "coupleScopes" | "preferences" | "widgetSnapshot"
    >,
  ) {}

  /** Needs no network, so a slow download never delays the removal of a note or a change of date. */
  updateWidgets(): Promise<void> {
    return this.queue.runTask(() => {
      const { noteId, latestImagePath } = this.context.widgetSnapshot.getValue();
      return this.publishSnapshot(latestImagePath && noteId);
    });
  }

  /** Downloads the image of the partner's latest note, then shows it. */
  async showLatestNote(): Promise<void> {
    const { platform, cache, coupleScopes, widgetSnapshot } = this.context;
    const note = cache.getData().feed?.latestNote;
    const images = coupleScopes.getValue()?.images;
    if (!note || !images || getImagePath(note.id) === widgetSnapshot.getValue().latestImagePath)
      return this.updateWidgets();
    const image = await images.readImage(note, "full");
    await this.queue.runTask(async () => {
      // The sync that replaced `note` has requested another run.
      if (cache.getData().feed?.latestNote?.id !== note.id) return;
      // The image is copied because the system can purge the cache directory.
      await platform.documentFiles.writeFile(getImagePath(note.id), image);
      await this.publishSnapshot(note.id);
    });
  }

  /** `noteId` is a note whose image is stored. It is left out if the cache no longer holds it. */
  private async publishSnapshot(noteId: string | null): Promise<void> {
    const { platform, cache, preferences, widgetSnapshot } = this.context;
    const { feed } = cache.getData();
    const note = feed?.latestNote?.id === noteId ? feed.latestNote : feed?.notes.find(({ id }) => id === noteId);
    await widgetSnapshot.updateValue(() => ({
      ...this.createSnapshot(note),
      chosenLanguage: preferences.getValue().language ?? undefined,
    }));
    const snapshot = widgetSnapshot.getValue();
    const settings = `${platform.clock.getTimeZone()} ${getActiveLocale().formatTag}`;
    // iOS budgets widget reloads, so an unchanged snapshot is published again only in another zone or locale.
    if (snapshot !== this.publishedSnapshot || settings !== this.publishedSettings)
      await platform.widgets.updateWidgets(snapshot);
    this.publishedSnapshot = snapshot;
    this.publishedSettings = settings;
    for (const fileName of await platform.documentFiles.listDirectory(IMAGE_DIRECTORY)) {
      const path = `${IMAGE_DIRECTORY}/${fileName}`;
      if (path !== snapshot.latestImagePath) await platform.documentFiles.deletePath(path);
    }
  }

  private createSnapshot(noteWithImage: Note | undefined): WidgetSnapshot {
    const { platform, cache, preferences } = this.context;
    const { profile, milestones, feed, plant } = cache.getData();
    if (!profile) return SIGNED_OUT_SNAPSHOT;
    const { widgetMilestoneId, isWidgetNoteHidden } = preferences.getValue();
    const now = platform.clock.getNow();
    const note = noteWithImage ?? feed?.latestNote ?? null;
    const state = profile.couple && {
      partnerName: profile.couple.partner.displayName,
      hasPremium: isPremiumActive(profile.couple.premiumUntil, now),
      widgetStyle: profile.couple.widgetStyle,
      note,
      furtherNoteCount: note ? countFurtherNotes(feed?.notes ?? [], note, now) : 0,
      plant: plant ?? null,
      milestone: selectWidgetMilestone(milestones ?? [], widgetMilestoneId, profile.user.id),
    };
    return createWidgetSnapshot(state, {
      latestImagePath: noteWithImage ? getImagePath(noteWithImage.id) : null,
      isNoteHidden: isWidgetNoteHidden,
      today: getCalendarDate(now, platform.clock.getTimeZone()),
    });
  }
}
