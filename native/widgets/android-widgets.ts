import { getCalendarDate, SECOND_MS } from "@lovesprig/core";
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from "react-native-android-widget";

import { reportUnexpectedError } from "@/services/errors/errors";
import type { Widgets, WidgetSnapshot } from "@/services/platform";
import { renderAndroidWidget } from "@/widgets/android-layout";
import { getWidgetDefinition, WIDGET_KINDS } from "@/widgets/widget-definitions";
import { createWidgetProps, type WidgetPropsByKind } from "@/widgets/widget-props";

import type { WidgetDependencies, WidgetTaskServices } from "./widget-dependencies";

/** The library ends the headless task after 30 s. */
export const WIDGET_TASK_TIMEOUT_MS = 28 * SECOND_MS;

async function loadWidgetProps(
  { clock, documentFiles }: WidgetDependencies,
  snapshot: WidgetSnapshot,
): Promise<WidgetPropsByKind> {
  const imageUri = snapshot.latestImagePath && (await documentFiles.getFileUri(snapshot.latestImagePath));
  return createWidgetProps(snapshot, { today: getCalendarDate(clock.getNow(), clock.getTimeZone()), imageUri });
}

export function createAndroidWidgets(dependencies: WidgetDependencies): Widgets {
  return {
    async updateWidgets(snapshot) {
      const propsByKind = await loadWidgetProps(dependencies, snapshot);
      for (const kind of WIDGET_KINDS) {
        await requestWidgetUpdate({
          widgetName: getWidgetDefinition(kind).name,
          renderWidget: (size) => renderAndroidWidget(propsByKind[kind], size),
        });
      }
    },
    requestPin: (kind) => requestPinWidget({ widgetName: getWidgetDefinition(kind).name }),
  };
}

async function runWidgetTask(
  { platform, restoreState, sync, widgetSnapshot }: WidgetTaskServices,
  { widgetInfo, widgetAction, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  const kind = WIDGET_KINDS.find((candidate) => getWidgetDefinition(candidate).name === widgetInfo.widgetName);
  if (!kind || widgetAction === "WIDGET_DELETED") return;
  await restoreState();
  const snapshot = widgetSnapshot.getValue();
  const propsByKind = await loadWidgetProps(platform, snapshot);
  // A newer snapshot is drawn by `updateWidgets`; drawing this one afterwards could restore a removed note.
  if (snapshot === widgetSnapshot.getValue()) renderWidget(renderAndroidWidget(propsByKind[kind], widgetInfo));
  if (widgetAction !== "WIDGET_RESIZED") await sync.runBackgroundSync();
}

/** The task draws the stored snapshot without waiting for the network, then syncs. */
export function registerWidgetTask(services: WidgetTaskServices): void {
  // React Native does not finish a headless task whose promise rejects, so this one always resolves.
  registerWidgetTaskHandler(
    (event) =>
      new Promise((resolve) => {
        const timer = setTimeout(resolve, WIDGET_TASK_TIMEOUT_MS);
        void runWidgetTask(services, event)
          .catch(reportUnexpectedError)
          .finally(() => {
            clearTimeout(timer);
            resolve();
          });
      }),
  );
}
