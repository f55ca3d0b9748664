import { t } from "@lovesprig/locales";

import { NOTE_OVERLAY_COLORS } from "@/constants/widget-styles";
import { formatAppLink } from "@/services/navigation/app-links";
import type { WidgetSnapshot } from "@/services/platform";

import {
  createLabel,
  createText,
  type DesignContext,
  designMessage,
  estimateTextWidth,
  FONT_SIZE,
  GAP,
  getLineHeight,
  getRowFrame,
  type Message,
  SMALL_FONT_SIZE,
} from "./design-parts";
import { getImageFrame } from "./note-framing";
import { ICONS, type Size, type WidgetContent, type WidgetElement } from "./widget-layout";

const MIN_LARGE_WIDTH = 250;
const MAX_BADGE_COUNT = 99;
/** A caption above this fraction of the photo's height would lie under badges at the top. */
const MAX_TOP_CAPTION_Y = 0.35;

/** The sender's name and the number of further new notes, in opposite corners. */
function createBadges(
  { senderName, furtherNoteCount, noteFraming }: WidgetSnapshot,
  size: Size,
  { colors }: DesignContext,
): WidgetElement[] {
  const isLarge = size.width >= MIN_LARGE_WIDTH;
  const [fontSize, inset] = isLarge ? [FONT_SIZE, 12] : [SMALL_FONT_SIZE, 8];
  const height = getLineHeight(fontSize) + GAP;
  const padding = inset - 2;
  const isCaptionAtTop = noteFraming?.kind === "photo" && noteFraming.captionY < MAX_TOP_CAPTION_Y;
  const frame = getRowFrame(size, inset, isCaptionAtTop ? size.height - inset - height : inset, height);

  const countText = isLarge
    ? t("widgets.furtherNotes", { count: furtherNoteCount })
    : t("widgets.furtherNotesShort", { number: Math.min(MAX_BADGE_COUNT, furtherNoteCount) });
  const countWidth = furtherNoteCount > 0 ? estimateTextWidth(countText, fontSize) + 2 * (padding + GAP) : 0;
  const { badge, badgeText } = NOTE_OVERLAY_COLORS;
  const nameBadge = createLabel(
    { ...frame, width: Math.min(frame.width * 0.7, frame.width - countWidth) },
    [{ icon: ICONS.heart, size: fontSize - 2, color: badgeText }, createText(senderName ?? "", badgeText, fontSize)],
    { gap: GAP - 1, capsule: { color: badge, padding }, isOverlay: true },
  );
  if (furtherNoteCount === 0) return [nameBadge];
  const countSpans = [createText(countText, colors.backgroundTop, fontSize)];
  return [
    nameBadge,
    createLabel(frame, countSpans, { align: "end", capsule: { color: colors.accent, padding }, isOverlay: true }),
  ];
}

function getPlaceholder({ noteId, senderName, isNoteHidden, isNoteSeen, furtherNoteCount }: WidgetSnapshot): Message {
  const link = noteId === null ? ({ target: "home" } as const) : ({ target: "note", noteId } as const);
  if (isNoteHidden) {
    return noteId !== null && (!isNoteSeen || furtherNoteCount > 0)
      ? { icon: ICONS.envelope, title: t("widgets.noteWaiting"), detail: t("common.tapToOpenIt"), link }
      : {
          icon: ICONS.heart,
          title: t("widgets.noNewNotes"),
          detail: t("widgets.notesStayInApp"),
          link: { target: "home" },
        };
  }
  const names = { senderName: senderName ?? "" };
  return noteId === null
    ? { icon: ICONS.heart, title: t("widgets.noNotesYet"), detail: t("widgets.notesFromSenderName", names), link }
    : { icon: ICONS.envelope, title: t("widgets.noteFromSenderName", names), detail: t("common.tapToOpenIt"), link };
}

export function designNote(size: Size, context: DesignContext): WidgetContent {
  const { snapshot, imageUri, isDimmed } = context;
  const { noteId, noteFraming, furtherNoteCount } = snapshot;
  if (imageUri === null || snapshot.isNoteHidden) return designMessage(getPlaceholder(snapshot), size, context);

  const frame = { x: 0, y: 0, ...size };
  const createFill = (color: string): WidgetElement => ({ type: "box", frame, color, radius: 0 });
  const title = t("widgets.latestNoteFromSender", { senderName: snapshot.senderName ?? "" });
  return {
    url: formatAppLink({ target: "note", noteId }),
    accessibilityLabel:
      furtherNoteCount > 0
        ? t("widgets.titleAndDetail", { title, detail: t("widgets.furtherNotes", { count: furtherNoteCount }) })
        : title,
    elements: [
      ...(noteFraming?.kind === "drawing" ? [createFill(noteFraming.paperColor)] : []),
      { type: "note", frame, imageFrame: getImageFrame(noteFraming, size), uri: imageUri },
      ...(isDimmed ? [createFill(NOTE_OVERLAY_COLORS.dimming)] : []),
      ...createBadges(snapshot, size, context),
    ],
  };
}
