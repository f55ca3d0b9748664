import { type Drawing, fillDetail, fillShape, type Layer, placeGroup, strokeDetail } from "./layers";
import { COLORS, type GradientName } from "./palette";
import {
  DOT_PATH,
  HEART_PATH,
  mirrorPath,
  type Placement,
  radiatePath,
  repeatPath,
  SPARKLE_PATH,
  traceEllipse,
  transformPath,
} from "./paths";

type Expression = "happy" | "calm" | "delighted" | "asleep" | "winking" | "sad" | "inLove";

function drawOpenEyes(...offsets: number[]): Layer[] {
  return [
    fillDetail(offsets.map((x) => traceEllipse(x, 0, 3.7, 4.3)).join(""), COLORS.ink),
    fillDetail(
      offsets.map((x) => repeatPath(DOT_PATH, [x - 1.1, -1.6, 1.5], [x + 1.3, 1.7, 0.7])).join(""),
      COLORS.white,
    ),
  ];
}

export function drawInkLine(path: string): Layer {
  return strokeDetail(path, COLORS.ink, 2);
}

const DRAW_EYES: Record<Expression, () => Drawing> = {
  happy: () => drawOpenEyes(-13, 13),
  calm: () => drawOpenEyes(-13, 13),
  delighted: () => [drawInkLine(mirrorPath("M9 1.5Q13-5 17 1.5"))],
  asleep: () => [drawInkLine(mirrorPath("M9 0Q13 4.5 17 0"))],
  winking: () => [drawOpenEyes(-13), drawInkLine("M16.5-3L10 0.4L16.5 2.4")],
  sad: () => [drawOpenEyes(-13, 13), strokeDetail(mirrorPath("M18-6.5Q14-6.5 10.5-9.5"), COLORS.ink, 1.6)],
  inLove: () => [fillDetail(repeatPath(HEART_PATH, [-13, -1, 0.58, -8], [13, -1, 0.58, 8]), COLORS.berry)],
};

function drawMouth(expression: Expression): Drawing {
  if (expression === "sad") return [drawInkLine("M-4 8.5Q0 4 4 8.5")];
  if (expression === "calm" || expression === "asleep") return [drawInkLine("M-2.8 7.4Q0 11.4 2.8 7.4")];
  return [
    fillDetail("M-5.2 3Q0 4.4 5.2 3C5.2 12-5.2 12-5.2 3Z", COLORS.ink),
    fillDetail("M-3 8.4Q0 5.4 3 8.4Q0 10.8-3 8.4Z", COLORS.blush),
  ];
}

/** `isOnRed` lightens the cheeks, which would otherwise match the shape behind them. */
type FaceOptions = Placement & { isOnRed?: boolean };

/** The face is 50 units wide at a scale of 1. `mouth` replaces the mouth of `expression`. */
export function drawFace(
  expression: Expression,
  { isOnRed, ...placement }: FaceOptions,
  mouth: Drawing = drawMouth(expression),
): Layer[] {
  const cheeks = fillDetail(mirrorPath(traceEllipse(20, 6.8, 4.8, 3)), isOnRed ? COLORS.pink : COLORS.cheek, 0.85);
  return placeGroup(placement, cheeks, ...DRAW_EYES[expression](), ...mouth);
}

export function drawHighlight(path: string, strokeWidth: number = 3): Layer {
  return strokeDetail(path, COLORS.white, strokeWidth, 0.65);
}

export function drawHeart(gradient: GradientName, placement: Placement): Layer[] {
  const highlightWidth = 1.7 / Math.sqrt(placement.scale ?? 1);
  return placeGroup(
    placement,
    fillShape(HEART_PATH, gradient),
    drawHighlight("M-7.8-3.6Q-7.6-6.2-5-6.5", highlightWidth),
  );
}

export function drawSparkles(...placements: [x: number, y: number, scale: number][]): Layer {
  return fillShape(repeatPath(SPARKLE_PATH, ...placements), "gold");
}

/** The leaf is 30 units long and points up from the origin. */
export function drawLeaf(placement: Placement): Layer[] {
  return placeGroup(
    placement,
    fillShape("M0 0C-12-3-13-19 0-30C12-20 12-4 0 0Z", "green"),
    strokeDetail("M0-2L0-22M0-7L-5-12M0-11L5-16", COLORS.vein, 1.1),
  );
}

/** The blossom is 40 units wide. */
export function drawBlossom(gradient: GradientName, placement: Placement): Layer[] {
  return placeGroup(
    placement,
    fillShape(radiatePath(transformPath(HEART_PATH, { y: -10.5, scale: 1.04 }), 5), gradient),
    fillDetail(radiatePath(traceEllipse(0, -6, 3.4, 4.6), 5), COLORS.cream, 0.85),
    fillDetail(traceEllipse(0, 0, 4.6), COLORS.goldShade),
  );
}

/** The cloud is 96 units wide. */
export function drawCloud(placement: Placement): Layer[] {
  return placeGroup(
    placement,
    fillShape(
      "M-28 25C-53 27-55-8-32-10C-32-36 4-41 13-18C25-25 38-16 35-4C55 0 51 27 29 25Q15 32 1 26Q-14 32-28 25Z",
      "ice",
    ),
    strokeDetail("M-25-12Q-23-24-11-26", COLORS.white, 3.4),
  );
}

/** The bow is 44 units wide, with its knot at the origin. */
export function drawBow(gradient: GradientName, placement: Placement): Layer[] {
  return placeGroup(
    placement,
    fillShape(mirrorPath("M1 0C6-14 22-18 22-4C22 8 8 6 1 0Z"), gradient),
    fillDetail(mirrorPath("M3 0Q9-8 14-5Q13 0 3 0Z"), COLORS.ink, 0.18),
    fillShape(traceEllipse(0, -1, 5), gradient),
  );
}
