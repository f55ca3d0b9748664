// The medium note widget: the note beside the day count, the plant and a Draw shortcut.
import { t } from "@lovesprig/locales";

import { SIZES } from "@/constants/theme";
import { formatAppLink } from "@/services/navigation/app-links";

import { designDate, layOutCompactCount } from "./date-design";
import { createLabel, createText, type DesignContext, estimateTextWidth, GAP, TITLE_FONT_SIZE } from "./design-parts";
import { designNote } from "./note-design";
import { designPlant, layOutArtwork } from "./plant-design";
import { type Frame, ICONS, type Size, type WidgetArea, type WidgetContent, type WidgetLayout } from "./widget-layout";

const MIN_SIZE = { width: 280, height: 128 };
const MIN_ASPECT_RATIO = 1.45;
const INSET = 12;
const BUTTON_PADDING = 10;
const MAX_COUNT_HEIGHT = 72;

export function fitsOverview({ width, height }: Size): boolean {
  return width >= MIN_SIZE.width && height >= MIN_SIZE.height && width / height >= MIN_ASPECT_RATIO;
}

function designDrawButton(size: Size, { colors }: DesignContext): WidgetContent {
  const color = colors.backgroundTop;
  const spans = [
    { icon: ICONS.pencil, size: TITLE_FONT_SIZE, color },
    createText(t("widgets.draw"), color, TITLE_FONT_SIZE),
  ];
  const frame = { x: 0, y: GAP, width: size.width, height: size.height - GAP };
  return {
    url: formatAppLink({ target: "canvas" }),
    accessibilityLabel: t("widgets.drawANote"),
    elements: [createLabel(frame, spans, { align: "end", capsule: { color: colors.accent, padding: BUTTON_PADDING } })],
  };
}

export function designOverview({ width, height }: Size, context: DesignContext): WidgetLayout["areas"] {
  const createArea = (frame: Frame, design: (size: Size) => WidgetContent): WidgetArea => ({
    frame,
    ...design({ width: frame.width, height: frame.height }),
  });
  const noteWidth = Math.round(Math.min(height, width * 0.45));
  const countFrame = {
    x: noteWidth + INSET,
    y: INSET - GAP,
    width: width - noteWidth - 2 * INSET,
    height: Math.min(MAX_COUNT_HEIGHT, Math.round(height * 0.38)),
  };
  // The second gap allows for a label that is wider than its estimate.
  const labelWidth = TITLE_FONT_SIZE + 2 * GAP + estimateTextWidth(t("widgets.draw"), TITLE_FONT_SIZE);
  const buttonWidth = Math.min(labelWidth + 2 * BUTTON_PADDING, width - noteWidth - INSET - GAP - SIZES.touchTarget);
  const buttonFrame = {
    x: width - INSET - buttonWidth,
    y: height - INSET - SIZES.touchTarget,
    width: buttonWidth,
    height: SIZES.touchTarget,
  };
  const plantBottom = height - INSET + GAP / 2;
  const plantSide = Math.min(buttonFrame.x - noteWidth - GAP, plantBottom - countFrame.y - countFrame.height);
  const plantFrame = { x: noteWidth + GAP, y: plantBottom - plantSide, width: plantSide, height: plantSide };
  return [
    createArea({ x: 0, y: 0, width: noteWidth, height }, (size) => designNote(size, context)),
    createArea(countFrame, (size) => designDate(size, context, layOutCompactCount)),
    ...(context.snapshot.plant ? [createArea(plantFrame, (size) => designPlant(size, context, layOutArtwork))] : []),
    createArea(buttonFrame, (size) => designDrawButton(size, context)),
  ];
}
