// The entry of the script that SnapshotTimelineProvider.swift runs in JavaScriptCore. It cannot import React Native.
import {
  addCalendarDays,
  applyDecay,
  errorBodySchema,
  getCalendarDate,
  getInstantAtLocalHour,
  getThirstyAt,
  HOUR_MS,
  idSchema,
  MAX_DELIVERY_DELAY_MS,
  MINUTE_MS,
  NOTE_ASPECT_RATIO,
  RENDER_WIDTH_PX,
  WIDGET_IMAGE_WIDTH_PX,
  widgetStateResponseSchema,
  type Plant,
} from "@lovesprig/core";
import { resolveLocale, setActiveLocale } from "@lovesprig/locales";
import type * as z from "zod";

import type { ColorScheme } from "@/constants/theme";
import type { WidgetSnapshot } from "@/services/platform";
import { SIGNED_OUT_SNAPSHOT, widgetSnapshotSchema } from "@/services/storage/widget-snapshot";
import { createWidgetSnapshot } from "@/services/widgets/create-snapshot";

import { designWidget } from "./design-widget";
import { findWidgetKind, type WidgetFamily } from "./widget-definitions";
import type { Size, WidgetLayout } from "./widget-layout";

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
/** WidgetKit defers a refresh that follows another this closely. */
const MIN_REFRESH_GAP_MS = 5 * MINUTE_MS;
/** WidgetKit renders all entries in advance, under a memory limit. They only bridge the time to the next refresh. */
const DECAY_STEP_COUNT = 6;
const MIDNIGHT_COUNT = 2;

export type TimelineRequest = Size & {
  name: string;
  family: WidgetFamily;
  nowMs: number;
  timeZone: string;
  preferredLocales: string[];
  /** Directory URIs, with a trailing slash. */
  noteDirectoryUri: string;
  resourceDirectoryUri: string;
  /** The contents of the shared files, each empty if the file is missing. */
  snapshotJson: string;
  responseJson: string;
  entityTag: string;
};

export type IosWidgetProps = Record<ColorScheme, WidgetLayout> & Pick<TimelineRequest, "resourceDirectoryUri">;

export type Timeline = {
  entries: { timestampMs: number; props: IosWidgetProps }[];
  refreshAtMs: number;
  /** The copy of the note's image, in pixels, that the extension must write before it shows the entries. */
  image?: Size & { uri: string };
};

function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** The app deletes the response when it learns something new, so a response is never older than `snapshot`. */
function applyResponse(
  snapshot: WidgetSnapshot,
  { responseJson, entityTag, nowMs, timeZone }: TimelineRequest,
): WidgetSnapshot {
  if (snapshot.accountState !== "paired") return snapshot;
  if (parseJson(errorBodySchema, responseJson)?.code === "UNAUTHORIZED") return SIGNED_OUT_SNAPSHOT;
  const response = parseJson(widgetStateResponseSchema, responseJson);
  if (response) {
    const today = getCalendarDate(new Date(nowMs), timeZone);
    return createWidgetSnapshot(response.state, { isNoteHidden: snapshot.isNoteHidden, latestImagePath: null, today });
  }
  // A server of API level 1 has no state route, so the image alone shows that a note arrived or was deleted.
  const noteId = getImageNoteId(entityTag);
  const isUnchanged = noteId === snapshot.noteId || (noteId === null && snapshot.latestImagePath === null);
  return isUnchanged ? snapshot : { ...snapshot, noteId, noteFraming: null, isNoteSeen: false, furtherNoteCount: 0 };
}

/** A proxy may have made the tag weak. */
function getImageNoteId(entityTag: string): string | null {
  return idSchema.safeParse(entityTag.split('"')[1]).data ?? null;
}

function listPlantChangesMs(plant: Plant, now: Date): number[] {
  const { health, updatedAt } = applyDecay(plant, now);
  const hourCounts = [...Array.from({ length: DECAY_STEP_COUNT }, (_, index) => index + 1), health];
  return [
    ...hourCounts.map((hourCount) => Date.parse(updatedAt) + hourCount * HOUR_MS),
    getThirstyAt(plant).getTime(),
    ...(plant.streakExpiresAt ? [Date.parse(plant.streakExpiresAt)] : []),
  ];
}

/** Returns `nowMs` and the later instants at which a widget can look different, in order. */
function listChangesMs({ plant }: WidgetSnapshot, { nowMs, timeZone }: TimelineRequest): number[] {
  const now = new Date(nowMs);
  const midnightsMs = Array.from({ length: MIDNIGHT_COUNT }, (_, index) =>
    getInstantAtLocalHour(addCalendarDays(getCalendarDate(now, timeZone), index + 1), 0, timeZone).getTime(),
  );
  const changesMs = [...midnightsMs, ...(plant ? listPlantChangesMs(plant, now) : [])];
  return [nowMs, ...changesMs.filter((changeMs) => changeMs > nowMs).sort((left, right) => left - right)];
}

/** WidgetKit refuses an image whose area is far above the widget's own. */
function getImageCopy({ family, noteDirectoryUri }: TimelineRequest): NonNullable<Timeline["image"]> {
  const width = family === "systemLarge" ? RENDER_WIDTH_PX : WIDGET_IMAGE_WIDTH_PX;
  return { uri: `${noteDirectoryUri}${width}.png`, width, height: Math.round(width / NOTE_ASPECT_RATIO) };
}

/** A scheduled note that is due soon replaces the regular refresh. An overdue one is asked for again. */
function getRefreshTimeMs({ responseJson, nowMs }: TimelineRequest): number {
  const regularTimeMs = nowMs + REFRESH_INTERVAL_MS;
  const nextDeliveryAt = parseJson(widgetStateResponseSchema, responseJson)?.nextDeliveryAt;
  const deliveredAtMs = nextDeliveryAt ? Date.parse(nextDeliveryAt) + MAX_DELIVERY_DELAY_MS : Infinity;
  if (deliveredAtMs > regularTimeMs + MIN_REFRESH_GAP_MS || deliveredAtMs < nowMs - MIN_REFRESH_GAP_MS)
    return regularTimeMs;
  return deliveredAtMs > nowMs ? deliveredAtMs : nowMs + MINUTE_MS;
}

export function createTimeline(request: TimelineRequest): Timeline {
  const { name, family, width, height, timeZone, resourceDirectoryUri } = request;
  const kind = findWidgetKind(name);
  if (!kind) throw new Error(`name: Unknown widget "${name}"`);
  const sharedSnapshot = parseJson(widgetSnapshotSchema, request.snapshotJson);
  setActiveLocale(resolveLocale(request.preferredLocales, sharedSnapshot?.chosenLanguage));
  const snapshot = applyResponse(sharedSnapshot ?? SIGNED_OUT_SNAPSHOT, request);
  const hasImage = snapshot.noteId !== null && snapshot.noteId === getImageNoteId(request.entityTag);
  const image = kind === "note" && hasImage && !snapshot.isNoteHidden ? getImageCopy(request) : undefined;

  const entries = listChangesMs(snapshot, request).map((timestampMs) => {
    const source = {
      snapshot,
      imageUri: image?.uri ?? null,
      now: new Date(timestampMs),
      timeZone,
      isUnavailable: !sharedSnapshot,
    };
    const designScheme = (scheme: ColorScheme): WidgetLayout =>
      designWidget(source, { kind, family, size: { width, height }, scheme });
    return { timestampMs, props: { light: designScheme("light"), dark: designScheme("dark"), resourceDirectoryUri } };
  });
  return {
    entries: entries.filter(({ props }, index) => JSON.stringify(props) !== JSON.stringify(entries[index - 1]?.props)),
    refreshAtMs: getRefreshTimeMs(request),
    ...(image && { image }),
  };
}
