import type { CalendarDate } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { estimateWidthEm } from "@/constants/text-width";
import type { WidgetColors } from "@/constants/widget-styles";
import { formatAppLink, type AppLink } from "@/services/navigation/app-links";
import type { WidgetSnapshot } from "@/services/platform";

import type { LockScreenFamily } from "./widget-definitions";
import {
  LINE_HEIGHT_EM,
  type Frame,
  type LabelElement,
  type Size,
  type Span,
  type TextSpan,
  type WidgetContent,
  type WidgetElement,
  type WidgetIcon,
} from "./widget-layout";

export const PADDING = 14;
export const GAP = 4;
export const FONT_SIZE = 13;
export const TITLE_FONT_SIZE = 15;
export const SMALL_FONT_SIZE = 11;
export const LINE_HEIGHT = getLineHeight(FONT_SIZE);

/** Estimates for Nunito's heavy weights, as multiples of the font size. No platform can measure text in advance. */
const NUMERAL_ADVANCE_EM = 0.63;
const LETTER_ADVANCE_EM = 0.54;
const MESSAGE_PADDING = 8;
const MESSAGE_ICON_SIZE = 28;

export type DesignContext = {
  snapshot: WidgetSnapshot;
  /** Where the platform can read the note's image; null when there is none. */
  imageUri: string | null;
  now: Date;
  today: CalendarDate;
  colors: WidgetColors;
  isDimmed: boolean;
  /** Null on the home screen. */
  lockScreenFamily: LockScreenFamily | null;
};

export type Message = { icon: WidgetIcon; title: string; detail: string; link: AppLink };

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_EM);
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(estimateWidthEm(text, LETTER_ADVANCE_EM) * fontSize);
}

/** Returns the largest font size at which one line of `numeral` fits. */
export function fitNumeral(numeral: string, { width, height }: Size): number {
  return Math.floor(Math.min(width / estimateWidthEm(numeral, NUMERAL_ADVANCE_EM), height / LINE_HEIGHT_EM));
}

/** Returns a frame that spans the width of `size`, less `inset` on each side. */
export function getRowFrame({ width }: Size, inset: number, y: number, height: number): Frame {
  return { x: inset, y, width: width - 2 * inset, height };
}

export function createText(
  text: string,
  color: string,
  size = FONT_SIZE,
  weight: TextSpan["weight"] = "bold",
): TextSpan {
  return { text, color, size, weight };
}

/** Empty texts are left out. */
export function createLabel(frame: Frame, spans: Span[], options: Partial<LabelElement> = {}): LabelElement {
  return {
    type: "label",
    frame,
    spans: spans.filter((span) => "icon" in span || span.text !== ""),
    gap: GAP,
    align: "start",
    verticalAlign: "center",
    maxLines: 1,
    ...options,
  };
}

/** The single line above the lock screen's clock. */
export function createInlineLabel(
  icon: WidgetIcon,
  text: string,
  size: Size,
  { text: color }: WidgetColors,
): LabelElement {
  const spans = [{ icon, size: TITLE_FONT_SIZE, color }, createText(text, color, TITLE_FONT_SIZE)];
  return createLabel({ x: 0, y: 0, ...size }, spans, { align: "center" });
}

/** The translucent disc behind a circular lock screen widget. */
export function createDisc(size: Size, colors: WidgetColors): WidgetElement {
  return { type: "box", frame: { x: 0, y: 0, ...size }, color: `${colors.text}2E`, radius: size.width / 2 };
}

function layOutMessage(
  { icon, title, detail }: Message,
  size: Size,
  { colors, lockScreenFamily }: DesignContext,
): WidgetElement[] {
  const iconSpan = { icon, size: MESSAGE_ICON_SIZE, color: colors.accent };
  if (lockScreenFamily === "accessoryInline") return [createInlineLabel(icon, title, size, colors)];
  if (lockScreenFamily === "accessoryCircular")
    return [createDisc(size, colors), createLabel({ x: 0, y: 0, ...size }, [iconSpan], { align: "center" })];

  const width = size.width - 2 * MESSAGE_PADDING;
  const countLines = (text: string, fontSize: number): number => Math.ceil(estimateTextWidth(text, fontSize) / width);
  const titleSize =
    [TITLE_FONT_SIZE, FONT_SIZE].find((fontSize) => countLines(title, fontSize) === 1) ?? SMALL_FONT_SIZE;
  const detailSize = Math.min(FONT_SIZE, titleSize);
  const [titleHeight, lineHeight] = [getLineHeight(titleSize), getLineHeight(detailSize)];
  const textHeight = titleHeight + Math.min(3, countLines(detail, detailSize)) * lineHeight;
  const iconHeight = size.height - textHeight >= 2 * MESSAGE_ICON_SIZE ? MESSAGE_ICON_SIZE + 2 * GAP : 0;
  const titleY = Math.max(0, (size.height - textHeight + iconHeight) / 2);
  const detailY = titleY + titleHeight;
  const maxLines = Math.min(3, Math.floor((size.height - detailY) / lineHeight));
  const createRow = (span: Span, y: number, height: number, options?: Partial<LabelElement>): LabelElement =>
    createLabel(getRowFrame(size, MESSAGE_PADDING, y, height), [span], { align: "center", ...options });
  return [
    ...(iconHeight > 0 ? [createRow(iconSpan, titleY - iconHeight, iconHeight)] : []),
    createRow(createText(title, colors.text, titleSize), titleY, titleHeight),
    createRow(createText(detail, colors.textMuted, detailSize, "regular"), detailY, maxLines * lineHeight, {
      verticalAlign: "top",
      maxLines,
    }),
  ];
}

export function designMessage(message: Message, size: Size, context: DesignContext): WidgetContent {
  return {
    url: formatAppLink(message.link),
    accessibilityLabel: t("widgets.titleAndDetail", { title: message.title, detail: message.detail }),
    elements: layOutMessage(message, size, context),
  };
}
