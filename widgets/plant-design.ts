import { advancePlant, MAX_HEALTH, type Plant } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { formatAppLink } from "@/services/navigation/app-links";

import {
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
} from "./design-parts";
import {
  type Frame,
  type GaugeElement,
  getPlantImageName,
  ICONS,
  type IconSpan,
  type Size,
  type Span,
  type WidgetContent,
  type WidgetElement,
} from "./widget-layout";

const BAR_HEIGHT = 6;
const NAME_FONT_SIZE = 17;
const STREAK_INSET = 9;
const CROWN_WIDTH_FRACTION = 0.78;
const MIN_WIDE_ASPECT_RATIO = 1.6;
const MIN_WIDTH_FOR_STATE_ICON = 140;

type PlantDesign = (plant: Plant, size: Size, context: DesignContext) => WidgetElement[];

/** The largest square that is centred in `frame`. */
function createArtwork({ stage, state, potDesign }: Plant, { x, y, width, height }: Frame): WidgetElement {
  const side = Math.min(width, height);
  const appearance = { stage, state, potDesign };
  const frame = { x: x + (width - side) / 2, y: y + (height - side) / 2, width: side, height: side };
  return { type: "plant", frame, appearance, imageName: getPlantImageName(appearance) };
}

function createGauge(
  type: GaugeElement["type"],
  { health, state }: Plant,
  frame: Frame,
  { colors }: DesignContext,
): GaugeElement {
  return { type, frame, fraction: health / MAX_HEALTH, color: colors[state], trackColor: `${colors[state]}33` };
}

function createStateIcon({ state }: Plant, { colors }: DesignContext): IconSpan {
  return { icon: state === "healthy" ? ICONS.leaf : ICONS.drop, size: FONT_SIZE, color: colors[state] };
}

const HEALTH_HEIGHT = LINE_HEIGHT + 2 + BAR_HEIGHT;

/** The state and the health above a bar, `HEALTH_HEIGHT` high. */
function createHealthRows(
  plant: Plant,
  { x, y, width }: Omit<Frame, "height">,
  context: DesignContext,
): WidgetElement[] {
  const { colors } = context;
  const frame = { x, y, width, height: LINE_HEIGHT };
  const icons = width + 2 * PADDING >= MIN_WIDTH_FOR_STATE_ICON ? [createStateIcon(plant, context)] : [];
  return [
    createLabel(frame, [...icons, createText(t(`plant.state.${plant.state}`), colors[plant.state])]),
    createLabel(frame, [createText(String(plant.health), colors.text, FONT_SIZE, "heavy")], { align: "end" }),
    createGauge("bar", plant, { x, y: y + HEALTH_HEIGHT - BAR_HEIGHT, width, height: BAR_HEIGHT }, context),
  ];
}

function describeStreak({ streakDays }: Plant): string {
  return streakDays > 0 ? t("widgets.streak", { count: streakDays }) : t("widgets.noStreak");
}

function createStreakSpans(text: string, { colors }: DesignContext): Span[] {
  return [{ icon: ICONS.flame, size: FONT_SIZE, color: colors.accent }, createText(text, colors.text)];
}

function getPlantName({ name }: Plant): string {
  return name ?? t("plant.yourPlant");
}

const layOutSquarePlant: PlantDesign = (plant, size, context) => {
  const healthFrame = getRowFrame(size, PADDING, size.height - PADDING - HEALTH_HEIGHT, HEALTH_HEIGHT);
  const streakText = String(plant.streakDays);
  const streakWidth = Math.max(LINE_HEIGHT, estimateTextWidth(streakText, FONT_SIZE) + GAP);
  const streakX = size.width - STREAK_INSET - streakWidth;
  const streakSpans = plant.streakDays > 0 ? createStreakSpans(streakText, context) : [];
  const artworkFrame = getRowFrame(size, GAP, GAP, healthFrame.y - GAP);
  // The artwork leaves the centre only where a tree's crown would reach the streak.
  const crownEndX = (size.width + CROWN_WIDTH_FRACTION * Math.min(artworkFrame.width, artworkFrame.height)) / 2;
  const isCrowded = streakSpans.length > 0 && crownEndX > streakX;
  return [
    createArtwork(plant, isCrowded ? { ...artworkFrame, width: streakX } : artworkFrame),
    ...createHealthRows(plant, healthFrame, context),
    ...streakSpans.map((span, index) => {
      const frame = { x: streakX, y: STREAK_INSET + index * (FONT_SIZE + 2), width: streakWidth, height: LINE_HEIGHT };
      return createLabel(frame, [span], { align: "center" });
    }),
  ];
};

const layOutWidePlant: PlantDesign = (plant, { width, height }, context) => {
  const artworkWidth = Math.min(height, width * 0.45);
  const nameHeight = getLineHeight(NAME_FONT_SIZE) + GAP;
  const column = { x: artworkWidth, width: width - artworkWidth - PADDING - GAP };
  const y = (height - nameHeight - HEALTH_HEIGHT - 3 * GAP - LINE_HEIGHT) / 2;
  return [
    createArtwork(plant, { x: 2 * GAP, y: 2 * GAP, width: artworkWidth - 4 * GAP, height: height - 4 * GAP }),
    createLabel(
      { ...column, y, height: nameHeight },
      [createText(getPlantName(plant), context.colors.text, NAME_FONT_SIZE, "heavy")],
      { verticalAlign: "top" },
    ),
    ...createHealthRows(plant, { ...column, y: y + nameHeight }, context),
    createLabel(
      { ...column, y: height - y - LINE_HEIGHT, height: LINE_HEIGHT },
      createStreakSpans(describeStreak(plant), context),
    ),
  ];
};

/** The artwork alone, which shows the stage and the state. */
export const layOutArtwork: PlantDesign = (plant, size) => [createArtwork(plant, { x: 0, y: 0, ...size })];

const layOutCircularPlant: PlantDesign = (plant, size, context) => {
  const numeralFrame = getRowFrame(size, size.width * 0.22, size.height * 0.38, size.height * 0.4);
  const numeralSize = fitNumeral(String(MAX_HEALTH), numeralFrame);
  return [
    createGauge("ring", plant, { x: 0, y: 0, ...size }, context),
    createLabel(getRowFrame(size, 0, size.height * 0.2, LINE_HEIGHT), [createStateIcon(plant, context)], {
      align: "center",
    }),
    createLabel(numeralFrame, [createText(String(plant.health), context.colors.text, numeralSize, "heavy")], {
      align: "center",
    }),
  ];
};

const layOutRectangularPlant: PlantDesign = (plant, size, context) => {
  const y = (size.height - HEALTH_HEIGHT - GAP - LINE_HEIGHT) / 2;
  return [
    ...createHealthRows(plant, getRowFrame(size, 0, y, HEALTH_HEIGHT), context),
    createLabel(
      getRowFrame(size, 0, y + HEALTH_HEIGHT + GAP, LINE_HEIGHT),
      createStreakSpans(describeStreak(plant), context),
    ),
  ];
};

const layOutPlant: PlantDesign = (plant, size, context) => {
  switch (context.lockScreenFamily) {
    case "accessoryInline": {
      const text = t("widgets.inlineSummary", { value: t(`plant.state.${plant.state}`), subject: getPlantName(plant) });
      return [createInlineLabel(createStateIcon(plant, context).icon, text, size, context.colors)];
    }
    case "accessoryCircular":
      return layOutCircularPlant(plant, size, context);
    case "accessoryRectangular":
      return layOutRectangularPlant(plant, size, context);
    case null:
      return (size.width / size.height >= MIN_WIDE_ASPECT_RATIO ? layOutWidePlant : layOutSquarePlant)(
        plant,
        size,
        context,
      );
  }
};

/** A `layOut` that is passed in shows no health or streak, so the accessibility label omits them too. */
export function designPlant(size: Size, context: DesignContext, layOut?: PlantDesign): WidgetContent {
  const link = { target: "garden" } as const;
  if (!context.snapshot.plant) {
    const message = { icon: ICONS.leaf, title: t("widgets.openLovesprig"), detail: t("widgets.purpose.plant"), link };
    return designMessage(message, size, context);
  }
  const plant = advancePlant(context.snapshot.plant, context.now);
  const summary = t("widgets.titleAndDetail", { title: getPlantName(plant), detail: t(`plant.state.${plant.state}`) });
  return {
    url: formatAppLink(link),
    accessibilityLabel: layOut
      ? summary
      : t("widgets.plantLabel", { summary, health: plant.health, streak: describeStreak(plant) }),
    elements: (layOut ?? layOutPlant)(plant, size, context),
  };
}
