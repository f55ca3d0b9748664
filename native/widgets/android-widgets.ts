import { SECOND_MS } from "@lovesprig/core";
import type { JSX } from "react";
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from "react-native-android-widget";

import type { ColorScheme } from "@/constants/theme";
import { reportUnexpectedError } from "@/services/errors/errors";
import type { WidgetKind, Widgets, WidgetSnapshot } from "@/services/platform";
import { renderAndroidWidget } from "@/widgets/android-layout";
import { designWidget, type WidgetSource } from "@/widgets/design-widget";
import { findWidgetKind, getWidgetDefinition, MIN_ANDROID_SIDE, WIDGET_KINDS } from "@/widgets/widget-definitions";
import type { WidgetLayout } from "@/widgets/widget-layout";

import type { WidgetDependencies, WidgetTaskServices } from "./widget-dependencies";

/** The library ends the headless task after 30 s. */
export const WIDGET_TASK_TIMEOUT_MS = 28 * SECOND_MS;

/** With the library's patch, `width` and `height` are those in portrait. */
type PatchedWidgetInfo = WidgetInfo & { landscapeWidth: number; landscapeHeight: number };

async function loadSource(
  { clock, documentFiles }: WidgetDependencies,
  snapshot: WidgetSnapshot,
): Promise<WidgetSource> {
  const imageUri = snapshot.latestImagePath && (await documentFiles.getFileUri(snapshot.latestImagePath));
  return { snapshot, imageUri, now: clock.getNow(), timeZone: clock.getTimeZone() };
}

/** The launcher switches between schemes and orientations without asking the app. */
function renderVariants(
  kind: WidgetKind,
  source: WidgetSource,
  widgetInfo: WidgetInfo,
): Record<ColorScheme, JSX.Element> {
  const { width, height, landscapeWidth, landscapeHeight } = widgetInfo as PatchedWidgetInfo;
  function renderScheme(scheme: ColorScheme): JSX.Element {
    // A launcher reports 0 until it has measured the widget.
    const designSize = (widthDp: number, heightDp: number): WidgetLayout =>
      designWidget(source, {
        kind,
        scheme,
        size: { width: widthDp || MIN_ANDROID_SIDE, height: heightDp || MIN_ANDROID_SIDE },
      });
    return renderAndroidWidget(designSize(width, height), designSize(landscapeWidth, landscapeHeight));
  }
  return { light: renderScheme("light"), dark: renderScheme("dark") };
}

export function createAndroidWidgets(dependencies: WidgetDependencies): Widgets {
  return {
    async updateWidgets(snapshot) {
      const source = await loadSource(dependencies, snapshot);
      for (const kind of WIDGET_KINDS) {
        await requestWidgetUpdate({
          widgetName: getWidgetDefinition(kind).name,
          renderWidget: (widgetInfo) => renderVariants(kind, source, widgetInfo),
        });
      }
    },
    requestPin: (kind) => requestPinWidget({ widgetName: getWidgetDefinition(kind).name }),
  };
}

/** Loads again if the snapshot changed meanwhile, since drawing the older one could restore a removed note. */
async function loadCurrentSource(services: WidgetTaskServices): Promise<WidgetSource> {
  const source = await loadSource(services.platform, services.widgetSnapshot.getValue());
  return source.snapshot === services.widgetSnapshot.getValue() ? source : loadCurrentSource(services);
}

async function runWidgetTask(
  services: WidgetTaskServices,
  { widgetInfo: { widgetName, widgetId }, widgetAction }: WidgetTaskHandlerProps,
): Promise<void> {
  const kind = findWidgetKind(widgetName);
  if (!kind || widgetAction === "WIDGET_DELETED") return;
  await services.restoreState();
  // The task's own `widgetInfo` lacks the landscape size.
  await requestWidgetUpdateById({
    widgetName,
    widgetId,
    renderWidget: async (widgetInfo) => renderVariants(kind, await loadCurrentSource(services), widgetInfo),
  });
  if (widgetAction !== "WIDGET_RESIZED") await services.sync.runBackgroundSync();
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
