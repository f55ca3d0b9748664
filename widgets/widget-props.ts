import type { CalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { COLORS_BY_WIDGET_STYLE, type WidgetColors } from "@/constants/widget-styles";
import { getDayCount, type DayCount } from "@/services/milestones/day-count";
import { formatAppLink, type AppLink } from "@/services/navigation/app-links";
import type { WidgetKind, WidgetSnapshot } from "@/services/platform";

import { WIDGET_METRICS } from "./widget-metrics";

export type MessageContent = { type: "message"; title: string; detail: string };
export type NoteImageContent = { type: "note"; imageUri: string; senderName: string };
export type CountContent = { type: "count"; title: string } & DayCount;
export type WidgetContent = MessageContent | NoteImageContent | CountContent;

/** No field is null or undefined: iOS stores the props in a property list. */
export type WidgetProps = {
  content: WidgetContent;
  colors: WidgetColors;
  /** The iOS layout cannot import values. */
  metrics: typeof WIDGET_METRICS;
  /** Opened by a tap. */
  url: string;
  accessibilityLabel: string;
};

export type WidgetPropsByKind = Record<WidgetKind, WidgetProps>;

type RenderContext = {
  today: CalendarDate;
  /** Where the platform's layout can read the note's image; null when there is none. */
  imageUri: string | null;
};

function describeContent(content: WidgetContent): string {
  if (content.type === "note") return t("widgets.latestNoteFromSender", { senderName: content.senderName });
  return `${content.title}, ${content.type === "count" ? content.label : content.detail}`;
}

export function createWidgetProps(snapshot: WidgetSnapshot, { today, imageUri }: RenderContext): WidgetPropsByKind {
  const { accountState, senderName, noteId, nextMilestoneTitle, milestoneDate } = snapshot;
  const createProps = (content: WidgetContent, link: AppLink): WidgetProps => ({
    content,
    colors: COLORS_BY_WIDGET_STYLE[snapshot.style],
    metrics: WIDGET_METRICS,
    url: formatAppLink(link),
    accessibilityLabel: describeContent(content),
  });
  const createMessage = (title: string, detail: string, link: AppLink = { target: "home" }): WidgetProps =>
    createProps({ type: "message", title, detail }, link);

  if (accountState !== "paired" || senderName === null) {
    const title = accountState === "signedOut" ? t("common.signIn") : t("widgets.pairUp");
    return {
      note: createMessage(title, t("widgets.toSeeNotes")),
      date: createMessage(title, t("widgets.toCountDays")),
    };
  }
  const placeholder =
    noteId !== null && snapshot.latestImagePath === null
      ? createMessage(t("widgets.noteFromSenderName", { senderName }), t("common.tapToOpenIt"), {
          target: "note",
          noteId,
        })
      : createMessage(t("widgets.noNotesYet"), t("widgets.notesFromSenderName", { senderName }));
  return {
    note:
      imageUri === null ? placeholder : createProps({ type: "note", imageUri, senderName }, { target: "note", noteId }),
    date:
      nextMilestoneTitle === null || milestoneDate === null
        ? createMessage(t("widgets.noDatesYet"), t("common.addYourFirstDate"), { target: "dates" })
        : createProps(
            { type: "count", title: nextMilestoneTitle, ...getDayCount(milestoneDate, today) },
            { target: "dates" },
          ),
  };
}

export function replaceContent(props: WidgetProps, content: WidgetContent): WidgetProps {
  return { ...props, content, accessibilityLabel: describeContent(content) };
}
