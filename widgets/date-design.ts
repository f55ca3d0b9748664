import { getNextOccurrence } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { type DayCount, getDayCount } from "@/services/milestones/day-count";
import { formatAppLink } from "@/services/navigation/app-links";

import {
  createDisc,
  createInlineLabel,
  createLabel,
  createText,
  type DesignContext,
  designMessage,
  estimateTextWidth,
  fitNumeral,
  FONT_SIZE,
  GAP,
  getLineHeight,
  getRowFrame,
  LINE_HEIGHT,
  PADDING,
  SMALL_FONT_SIZE,
} from "./design-parts";
import { type Frame, ICONS, type Size, type WidgetContent, type WidgetElement } from "./widget-layout";

const MAX_NUMERAL_HEIGHT = getLineHeight(54);
const MIN_HEIGHT_FOR_TWO_LINE_TITLE = 140;
const MIN_WIDTH_FOR_HEARTS = 280;

type TitledCount = DayCount & { title: string };
type CountDesign = (count: TitledCount, size: Size, context: DesignContext) => WidgetElement[];

/** The numeral takes the room that the prefix and the suffix leave. */
function createCountLabel({ prefix, value, suffix }: DayCount, frame: Frame, { colors }: DesignContext): WidgetElement {
  const wordWidth = [prefix, suffix].reduce(
    (sum, word) => sum + (word ? estimateTextWidth(word, FONT_SIZE) + GAP : 0),
    0,
  );
  const numeralSize = Math.max(FONT_SIZE, fitNumeral(value, { ...frame, width: frame.width - wordWidth }));
  return createLabel(frame, [
    createText(prefix, colors.textMuted),
    createText(value, colors.accent, numeralSize, "heavy"),
    createText(suffix, colors.textMuted),
  ]);
}

/** Two faint hearts, in a square of side `side` at the right edge. */
function createHearts(side: number, { width, height }: Size, { colors }: DesignContext): WidgetElement[] {
  return [
    { scale: 0.8, offsetX: 0, offsetY: 0, alpha: "24" },
    { scale: 0.56, offsetX: 0.44, offsetY: 0.42, alpha: "47" },
  ].map(({ scale, offsetX, offsetY, alpha }) => {
    const size = side * scale;
    const frame = {
      x: width - PADDING - side * (1 - offsetX),
      y: (height - side) / 2 + side * offsetY,
      width: size,
      height: size,
    };
    return createLabel(frame, [{ icon: ICONS.heart, size, color: colors.accent + alpha }]);
  });
}

const layOutStackedCount: CountDesign = (count, size, context) => {
  const { colors } = context;
  const heartsSide = size.width >= MIN_WIDTH_FOR_HEARTS ? Math.min(size.width / 3, size.height - 2 * PADDING) : 0;
  const getFrame = (y: number, height: number): Frame =>
    getRowFrame({ ...size, width: size.width - heartsSide }, PADDING, y, height);
  const maxLines = size.height >= MIN_HEIGHT_FOR_TWO_LINE_TITLE ? 2 : 1;
  // A count with a prefix, such as "in 42 days", stays on one line.
  const suffixLine = count.prefix ? "" : count.suffix;
  const suffixY = size.height - PADDING - (suffixLine ? LINE_HEIGHT : 0);
  const numeralHeight = Math.min(MAX_NUMERAL_HEIGHT, suffixY - PADDING - maxLines * LINE_HEIGHT);
  return [
    ...(heartsSide > 0 ? createHearts(heartsSide, size, context) : []),
    createLabel(getFrame(PADDING, maxLines * LINE_HEIGHT), [createText(count.title, colors.text)], {
      verticalAlign: "top",
      maxLines,
    }),
    createCountLabel(
      suffixLine ? { ...count, suffix: "" } : count,
      getFrame(suffixY - numeralHeight + GAP, numeralHeight),
      context,
    ),
    ...(suffixLine ? [createLabel(getFrame(suffixY, LINE_HEIGHT), [createText(suffixLine, colors.textMuted)])] : []),
  ];
};

/** The title above the whole count, without padding. */
export const layOutCompactCount: CountDesign = (count, size, context) => [
  createLabel(getRowFrame(size, 0, GAP, LINE_HEIGHT), [createText(count.title, context.colors.text)]),
  createCountLabel(count, getRowFrame(size, 0, LINE_HEIGHT, size.height - LINE_HEIGHT), context),
];

const layOutCircularCount: CountDesign = ({ prefix, value, suffix }, size, { colors }) => {
  const lineHeight = getLineHeight(SMALL_FONT_SIZE);
  const numeralFrame = getRowFrame(size, 1.5 * GAP, size.height * 0.27, size.height * 0.44);
  const heading = prefix
    ? createText(prefix, colors.textMuted, SMALL_FONT_SIZE)
    : { icon: ICONS.heart, size: SMALL_FONT_SIZE, color: colors.textMuted };
  // Only a short suffix fits the bottom of a circle.
  const footingFrame = getRowFrame(size, size.width / 6, size.height * 0.62, lineHeight);
  const footing =
    estimateTextWidth(suffix, SMALL_FONT_SIZE) <= footingFrame.width ? suffix : (suffix.split(" ")[0] ?? "");
  return [
    createDisc(size, colors),
    createLabel(getRowFrame(size, size.width / 4, size.height * 0.11, lineHeight), [heading], { align: "center" }),
    createLabel(numeralFrame, [createText(value, colors.accent, fitNumeral(value, numeralFrame), "heavy")], {
      align: "center",
    }),
    createLabel(footingFrame, [createText(footing, colors.textMuted, SMALL_FONT_SIZE)], { align: "center" }),
  ];
};

function describeCount({ title, label }: TitledCount): string {
  return t("widgets.titleAndDetail", { title, detail: label });
}

const layOutCount: CountDesign = (count, size, context) => {
  switch (context.lockScreenFamily) {
    case "accessoryInline":
      // The count comes first, since a long title is truncated.
      return [
        createInlineLabel(
          ICONS.heart,
          t("widgets.inlineSummary", { value: count.label, subject: count.title }),
          size,
          context.colors,
        ),
      ];
    case "accessoryCircular":
      return layOutCircularCount(count, size, context);
    case "accessoryRectangular":
      return layOutCompactCount(count, size, context);
    case null:
      return layOutStackedCount(count, size, context);
  }
};

export function designDate(size: Size, context: DesignContext, layOut = layOutCount): WidgetContent {
  const { nextMilestoneTitle: title, milestoneDate, isYearlyCountdown } = context.snapshot;
  const link = { target: "dates" } as const;
  if (title === null || milestoneDate === null)
    return designMessage(
      { icon: ICONS.heart, title: t("widgets.noDatesYet"), detail: t("common.addYourFirstDate"), link },
      size,
      context,
    );
  const countedDate = isYearlyCountdown ? getNextOccurrence(milestoneDate, context.today) : milestoneDate;
  const count = { title, ...getDayCount(countedDate, context.today) };
  return { url: formatAppLink(link), accessibilityLabel: describeCount(count), elements: layOut(count, size, context) };
}
