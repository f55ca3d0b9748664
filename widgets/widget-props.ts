import { type CalendarDate, type DayCount, getDayCount } from "@lovesprig/core";

import { COLORS_BY_WIDGET_STYLE, type WidgetColors } from "@/constants/widget-styles";
import { type AppLink, formatAppLink } from "@/services/app-links";
import type { WidgetKind, WidgetSnapshot } from "@/services/platform";

export type MessageContent = { type: "message"; title: string; detail: string };
export type NoteContent = { type: "note"; imageUri: string; senderName: string };
export type CountContent = { type: "count"; title: string } & DayCount;
export type WidgetContent = MessageContent | NoteContent | CountContent;

/** No field is null or undefined: iOS stores the props in a property list. */
export type WidgetProps = {
  content: WidgetContent;
  colors: WidgetColors;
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
  if (content.type === "note") return `Latest note from ${content.senderName}`;
  return `${content.title}, ${content.type === "count" ? content.label : content.detail}`;
}

export function createWidgetProps(snapshot: WidgetSnapshot, { today, imageUri }: RenderContext): WidgetPropsByKind {
  const { accountState, senderName, noteId, nextMilestoneTitle, milestoneDate } = snapshot;
  const createProps = (content: WidgetContent, link: AppLink): WidgetProps => ({
    content,
    colors: COLORS_BY_WIDGET_STYLE[snapshot.style],
    url: formatAppLink(link),
    accessibilityLabel: describeContent(content),
  });
  const createMessage = (title: string, detail: string, link: AppLink = { target: "home" }): WidgetProps =>
    createProps({ type: "message", title, detail }, link);

  if (accountState !== "paired" || senderName === null) {
    const title = accountState === "signedOut" ? "Sign in" : "Pair up";
    return {
      note: createMessage(title, "to see your partner’s notes here"),
      date: createMessage(title, "to count your days together"),
    };
  }
  const placeholder =
    noteId !== null && snapshot.latestImagePath === null
      ? createMessage(`A note from ${senderName}`, "Tap to open it", { target: "note", noteId })
      : createMessage("No notes yet", `Notes from ${senderName} will appear here`);
  return {
    note:
      imageUri === null ? placeholder : createProps({ type: "note", imageUri, senderName }, { target: "note", noteId }),
    date:
      nextMilestoneTitle === null || milestoneDate === null
        ? createMessage("No dates yet", "Add your first date", { target: "dates" })
        : createProps(
            { type: "count", title: nextMilestoneTitle, ...getDayCount(milestoneDate, today) },
            { target: "dates" },
          ),
  };
}

export function replaceContent(props: WidgetProps, content: WidgetContent): WidgetProps {
  return { ...props, content, accessibilityLabel: describeContent(content) };
}
