import { createWidget, widgetsDirectory } from "expo-widgets";

import type { Widgets, WidgetSnapshot } from "@/services/platform";
import { renderIosWidget } from "@/widgets/ios-layout";
import { createDateTimeline, createNoteTimeline } from "@/widgets/ios-timelines";
import { getWidgetDefinition } from "@/widgets/widget-definitions";
import type { WidgetProps } from "@/widgets/widget-props";

import { SharedNoteFiles } from "./SharedNoteFiles";
import type { WidgetDependencies } from "./widget-dependencies";

export function createIosWidgets({ clock, documentFiles }: WidgetDependencies): Widgets {
  const noteWidget = createWidget<WidgetProps>(getWidgetDefinition("note").name, renderIosWidget);
  const dateWidget = createWidget<WidgetProps>(getWidgetDefinition("date").name, renderIosWidget);
  const sharedFiles = new SharedNoteFiles(widgetsDirectory);
  let publishedDateKey: string | null = null;

  async function updateImage({ accountState, noteId, latestImagePath }: WidgetSnapshot): Promise<void> {
    if (accountState !== "paired") return sharedFiles.deleteFiles();
    // An app that starts offline repeats its old snapshot, which must not undo the extension's download or deletion.
    if (sharedFiles.isPublished(noteId)) return;
    sharedFiles.publishImage(noteId, latestImagePath === null ? null : await documentFiles.readBytes(latestImagePath));
  }

  return {
    async updateWidgets(snapshot) {
      await updateImage(snapshot);
      const start = { now: clock.getNow(), timeZone: clock.getTimeZone() };
      noteWidget.updateTimeline(createNoteTimeline(snapshot, start, sharedFiles.getImageUri()));

      // The date timeline has hundreds of entries, so a new note does not rebuild it.
      const { accountState, style, nextMilestoneTitle, milestoneDate, daysCount } = snapshot;
      const dateKey = JSON.stringify([
        accountState,
        style,
        nextMilestoneTitle,
        milestoneDate,
        daysCount,
        start.timeZone,
      ]);
      if (dateKey !== publishedDateKey) dateWidget.updateTimeline(createDateTimeline(snapshot, start));
      publishedDateKey = dateKey;
    },

    async setCredential(credential) {
      if (!credential) return sharedFiles.deleteFiles();
      // This runs after every sync. A note that was sent and deleted between two syncs never changes the snapshot,
      // so the extension is asked to revalidate any image that the app did not store.
      if (sharedFiles.storeCredential(credential) || sharedFiles.hasExtensionChangedImage()) noteWidget.reload();
    },
  };
}
