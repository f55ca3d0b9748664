import { createWidget, widgetsDirectory } from "expo-widgets";

import type { Widgets } from "@/services/platform";
import { widgetSnapshotSchema } from "@/services/storage/widget-snapshot";
import { renderIosWidget } from "@/widgets/ios-layout";
import { getWidgetDefinition, WIDGET_KINDS } from "@/widgets/widget-definitions";

import { SharedWidgetFiles } from "./SharedWidgetFiles";
import type { WidgetDependencies } from "./widget-dependencies";

/** The app only shares files; the extension builds every timeline from them. */
export function createIosWidgets({ documentFiles }: WidgetDependencies): Widgets {
  const widgets = WIDGET_KINDS.map((kind) => createWidget(getWidgetDefinition(kind).name, renderIosWidget));
  const reloadWidgets = (): void => widgets.forEach((widget) => widget.reload());
  const sharedFiles = new SharedWidgetFiles(widgetsDirectory);
  let publishedNoteId: string | null = null;

  return {
    async updateWidgets(snapshot) {
      sharedFiles.deleteLegacyFiles();
      // Parsing orders the keys, so that a restored snapshot and a derived one have the same JSON.
      await sharedFiles.publishSnapshot(widgetSnapshotSchema.parse(snapshot), (path) => documentFiles.readBytes(path));
      publishedNoteId = snapshot.noteId;
      reloadWidgets();
    },

    async setCredential(credential) {
      if (!credential) return sharedFiles.revokeAccess();
      // This runs after every sync. A note that was sent and deleted between two syncs never reaches the snapshot,
      // so the extension is asked to revalidate any image that the app did not store.
      if (sharedFiles.storeCredential(credential) || sharedFiles.hasOtherImage(publishedNoteId)) reloadWidgets();
    },
  };
}
