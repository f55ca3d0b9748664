import { addCalendarDays, getCalendarDate, getInstantAtLocalHour } from "@lovesprig/core";
import { t } from "@lovesprig/locales";
import type { WidgetTimelineEntry } from "expo-widgets";

import type { WidgetSnapshot } from "@/services/platform";

import { createWidgetProps, replaceContent, type MessageContent, type WidgetProps } from "./widget-props";

const TIMELINE_DAY_COUNT = 400;

export type Timeline = WidgetTimelineEntry<WidgetProps>[];
type TimelineStart = { now: Date; timeZone: string };

/**
 * Returns two alternatives for one instant: with and without an image. The extension can download or delete the
 * image but cannot create entries, so NoteTimelineProvider.swift selects the first or the last.
 */
export function createNoteTimeline(
  snapshot: WidgetSnapshot,
  { now, timeZone }: TimelineStart,
  imageUri: string,
): Timeline {
  const today = getCalendarDate(now, timeZone);
  return [imageUri, null].map((uri) => ({
    date: now,
    // Without `noteId`, a tap opens the latest note, which may be newer than the snapshot.
    props: createWidgetProps(uri ? { ...snapshot, noteId: null } : snapshot, { today, imageUri: uri }).note,
  }));
}

/** Returns an entry for `now` and one per local midnight. The last is a message, so that a stale count never shows. */
export function createDateTimeline(snapshot: WidgetSnapshot, { now, timeZone }: TimelineStart): Timeline {
  const endMessage: MessageContent = {
    type: "message",
    title: t("widgets.openLovesprig"),
    detail: t("widgets.toKeepCounting"),
  };
  const startDate = getCalendarDate(now, timeZone);
  const entryCount = snapshot.milestoneDate === null ? 1 : TIMELINE_DAY_COUNT + 1;
  return Array.from({ length: entryCount }, (_, dayIndex) => {
    const today = addCalendarDays(startDate, dayIndex);
    const props = createWidgetProps(snapshot, { today, imageUri: null }).date;
    return {
      date: dayIndex === 0 ? now : getInstantAtLocalHour(today, 0, timeZone),
      props: dayIndex === TIMELINE_DAY_COUNT ? replaceContent(props, endMessage) : props,
    };
  });
}
