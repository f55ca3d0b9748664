// The vocabulary in which every widget is designed. iOS, Android and the in-app preview each draw these elements.
import type { PlantStage, PlantState, PotDesign } from "@lovesprig/core";

/** All lengths are in points or dp. */
export type Size = { width: number; height: number };
export type Frame = Size & { x: number; y: number };

/** The height of a line of Nunito, which exceeds that of iOS's rounded system font. */
export const LINE_HEIGHT_EM = 1.38;

/** `symbol` is an SF Symbol; `path` is the same shape in a 24×24 view box. */
export const ICONS = {
  heart: {
    symbol: "heart.fill",
    path: "M12 21.5C5 16.8 2 13 2 8.6a5.4 5.4 0 0 1 10-2.9a5.4 5.4 0 0 1 10 2.9c0 4.4-3 8.2-10 12.9z",
  },
  flame: {
    symbol: "flame.fill",
    path: "M11 1.5c5 2.3 9 7 9 13a8 8 0 0 1-16 0c0-2.5 1-4.6 2.6-6.2c.4 1.3 1 2.2 2 2.7C10.5 8.5 11.6 5.4 11 1.5z",
  },
  drop: { symbol: "drop.fill", path: "M12 1.5c3.5 4.5 7.5 8.8 7.5 13.3a7.5 7.5 0 0 1-15 0C4.5 10.3 8.5 6 12 1.5z" },
  leaf: {
    symbol: "leaf.fill",
    path: "M21.5 2.5c.5 10-3 17-10.5 17c-1.7 0-3.1-.4-4.2-1.1L4.5 22l-2-1.2C5 16 8.5 12 14 9c-4 1.2-7 3.5-9.4 6.3C2.5 6 11 3.5 21.5 2.5z",
  },
  pencil: { symbol: "pencil", path: "M3 21l1-5L14.5 5.5l4 4L8 20zM16 4l1-1a2.83 2.83 0 0 1 4 4l-1 1z" },
  envelope: {
    symbol: "envelope.fill",
    path: "M4.5 4h15q1.5 0 2.2 1.2L12 12.4L2.3 5.2Q3 4 4.5 4zM2 7.4l10 7.4l10-7.4V17q0 3-3 3H5q-3 0-3-3z",
  },
} as const;
export type WidgetIcon = (typeof ICONS)[keyof typeof ICONS];

/** Colours are `#RRGGBB` or `#RRGGBBAA`. */
export type TextSpan = { text: string; size: number; weight: "regular" | "bold" | "heavy"; color: string };
export type IconSpan = { icon: WidgetIcon; size: number; color: string };
export type Span = TextSpan | IconSpan;

/** One row of spans. Texts alone share a baseline; with an icon, all are centred. Text that does not fit is truncated. */
export type LabelElement = {
  type: "label";
  frame: Frame;
  spans: Span[];
  gap: number;
  align: "start" | "center" | "end";
  verticalAlign: "top" | "center";
  maxLines: number;
  /** A capsule around the spans, as high as the frame. */
  capsule?: { color: string; padding: number };
  /** The label lies on the note's image. */
  isOverlay?: boolean;
};
/** The flexbox value of each `align` and `verticalAlign`. */
export const FLEX_ALIGNMENTS = { start: "flex-start", top: "flex-start", center: "center", end: "flex-end" } as const;

export type BoxElement = { type: "box"; frame: Frame; color: string; radius: number };
/** `imageFrame` is relative to `frame`, which crops it. */
export type NoteElement = { type: "note"; frame: Frame; imageFrame: Frame; uri: string };
export type PlantAppearance = { stage: PlantStage; state: PlantState; potDesign: PotDesign };
/** `imageName` is the file in assets/widgets/plants, without its extension. */
export type PlantElement = { type: "plant"; frame: Frame; appearance: PlantAppearance; imageName: string };
/** Only the lock screen has a ring. */
export type GaugeElement = { type: "bar" | "ring"; frame: Frame; fraction: number; color: string; trackColor: string };

/** Later elements are drawn above earlier ones. */
export type WidgetElement = LabelElement | BoxElement | NoteElement | PlantElement | GaugeElement;

/** What a tap opens and what a screen reader says, with the elements that they belong to. */
export type WidgetContent = { url: string; accessibilityLabel: string; elements: WidgetElement[] };

/** The frames of its elements are relative to `frame`. */
export type WidgetArea = WidgetContent & { frame: Frame };

/** Areas do not overlap, and a tap outside all of them acts on the first. */
export type WidgetLayout = {
  size: Size;
  /** iOS applies its own. */
  cornerRadius: number;
  background: [topColor: string, bottomColor: string];
  areas: [WidgetArea, ...WidgetArea[]];
};

export function getPlantImageName({ potDesign, stage, state }: PlantAppearance): string {
  return `plant_${potDesign}_${stage}_${state}`;
}
