import { type Drawing, fillBacking, fillDetail, fillShape, placeGroup, strokeDetail, strokeShape } from "./layers";
import { COLORS, GRADIENTS } from "./palette";
import {
  drawBlossom,
  drawBow,
  drawCloud,
  drawFace,
  drawHeart,
  drawHighlight,
  drawInkLine,
  drawLeaf,
  drawSparkles,
} from "./parts";
import { DOT_PATH, DROP_PATH, HEART_PATH, mirrorPath, radiatePath, repeatPath, traceBox, traceEllipse } from "./paths";

function traceArch(radius: number): string {
  return `M${-radius} 18C${-radius} ${14 - 1.45 * radius} ${radius} ${14 - 1.45 * radius} ${radius} 18`;
}

export const LOVE_PACK = {
  heart: () => [
    drawHeart("rose", { y: 4, scale: 4.7, angle: -6 }),
    drawFace("happy", { y: 2, scale: 1.15, angle: -6, isOnRed: true }),
    drawSparkles([38, 30, 0.9], [-36, 33, 0.6]),
  ],
  heartPair: () => [
    fillBacking("M-12-16L3-33L22-23L20-4L0 8Z"),
    drawHeart("rose", { x: -20, y: 8, scale: 3.2, angle: -12 }),
    drawFace("delighted", { x: -24, y: 6, scale: 0.72, angle: -12, isOnRed: true }),
    drawHeart("pink", { x: 23, y: 18, scale: 2.8, angle: 14 }),
    drawFace("asleep", { x: 23, y: 16, scale: 0.75, angle: 14 }),
    drawHeart("red", { x: 3, y: -33, scale: 1.05, angle: -10 }),
    drawHeart("gold", { x: 22, y: -23, scale: 0.7, angle: 20 }),
  ],
  loveLetter: () =>
    placeGroup(
      { angle: -7 },
      fillShape("M-42-6L-4-38Q0-41 4-38L42-6L42 30L-42 30Z", "rose"),
      fillShape(traceBox(62, -42, 24, 5), "cream"),
      drawHeart("red", { y: -22, scale: 1.4 }),
      strokeDetail("M-17-3L17-3M-9 4L9 4", COLORS.creamShade, 2.2),
      fillShape("M-42-6L0 18L42-6L42 36Q42 43 35 43L-35 43Q-42 43-42 36Z", "pink"),
      fillDetail("M-40 41L-7 11Q0 6 7 11L40 41Q38 43 35 43L-35 43Q-38 43-40 41Z", GRADIENTS.pink[0]),
      drawFace("happy", { y: 28, scale: 0.8 }),
    ),
  bouquet: () => [
    fillShape("M-38-12L0-32L38-12L6 36L-6 36Z", "biscuit"),
    drawLeaf({ x: -24, y: -16, angle: -55 }),
    drawLeaf({ x: 24, y: -16, angle: 55 }),
    drawLeaf({ x: 12, y: -24, angle: 32, scale: 0.95 }),
    drawLeaf({ x: -12, y: -24, angle: -36, scale: 0.9 }),
    drawBlossom("gold", { y: -33, scale: 0.88 }),
    drawBlossom("lilac", { x: 20, y: -14, scale: 0.88, angle: 20 }),
    drawBlossom("pink", { x: -20, y: -14, scale: 0.88, angle: -14 }),
    fillShape("M37-4Q10 0-8 18L-5 36L-13 48Q0 53 13 48L7 36Z", "peach"),
    fillShape("M-37-4Q-6 0 17 21L7 36L-7 36Z", "cream"),
    drawBlossom("rose", { y: -5, scale: 0.92, angle: 34 }),
    drawBow("rose", { y: 35, scale: 0.85 }),
  ],
  sprig: () => [
    fillBacking("M-22 2L-18-24L0-36L20-26L22 2Z"),
    strokeShape("M0 4Q-4-14 1-30", COLORS.stem, 4),
    drawLeaf({ x: -2, y: -7, angle: -60, scale: 1.15 }),
    drawLeaf({ x: -1, y: -11, angle: 62, scale: 1.2 }),
    drawHeart("rose", { x: 1, y: -37, scale: 1.45, angle: 8 }),
    fillShape(mirrorPath(traceEllipse(14, 47, 8, 4)), "peach"),
    fillShape("M-29 10C-31 32-26 48-12 48L12 48C26 48 31 32 29 10Z", "peach"),
    fillDetail("M-29 12L29 12L29.3 17Q0 21-29.3 17Z", COLORS.berry, 0.2),
    fillShape(traceBox(68, 1, 15, 5), "peach"),
    fillDetail(
      repeatPath(HEART_PATH, [-24, 8, 0.28], [-12, 8, 0.28], [0, 8, 0.28], [12, 8, 0.28], [24, 8, 0.28]),
      COLORS.cream,
    ),
    drawFace("happy", { y: 29, scale: 0.88 }),
  ],
  sun: () => [
    fillShape(radiatePath("M-9-31Q-6-44-2-49Q0-51 2-49Q6-44 9-31Z", 12), "orange"),
    fillShape(traceEllipse(0, 0, 35), "gold"),
    fillDetail(traceEllipse(-2, -2, 30), GRADIENTS.gold[0], 0.55),
    drawHighlight("M-26-10Q-22-22-11-26"),
    drawFace("happy", { y: 1, scale: 1.1 }),
  ],
  moon: () => [
    strokeShape("M-2-44Q18-46 22-26", COLORS.lilac, 1.6),
    fillShape("M-4-46C-58-36-58 42-2 45C20 46 37 33 42 15Q43 10 38 12C4 24-16-12-1-41Q1-47-4-46Z", "gold"),
    fillDetail(repeatPath(DOT_PATH, [-20, -25, 4], [-31, -13, 2.4], [20, 29, 3.4]), COLORS.goldShade, 0.5),
    drawFace("asleep", { x: -19, y: 12, scale: 0.82, angle: 22 }),
    drawCloud({ x: 25, y: 37, scale: 0.5 }),
    drawHeart("rose", { x: 23, y: -18, scale: 1.35, angle: -8 }),
  ],
  rainbow: () => [
    fillBacking(traceBox(30, 0, 32, 0)),
    strokeShape(traceArch(41), COLORS.blush, 9),
    strokeDetail(traceArch(33), COLORS.gold, 9),
    strokeDetail(traceArch(25), COLORS.mint, 9),
    strokeDetail(traceArch(17), COLORS.lilac, 8.6),
    drawHighlight("M-31-17Q-24-27-13-30", 2.4),
    drawCloud({ x: -27, y: 23, scale: 0.53 }),
    drawCloud({ x: 27, y: 23, scale: 0.53, isMirrored: true }),
    drawFace("happy", { x: -28, y: 23, scale: 0.62 }),
    drawFace("delighted", { x: 28, y: 23, scale: 0.62 }),
  ],
  rainCloud: () => [
    fillBacking("M-30 10L30 10L28 34L0 42L-28 34Z"),
    fillShape(repeatPath(DROP_PATH, [-26, 32, 0.9], [0, 39, 1.05], [26, 32, 0.9]), "blue"),
    drawHighlight("M-29 34L-29 36M-3.5 41L-3.5 43M23 34L23 36", 1.8),
    drawCloud({ y: -11, scale: 1.05 }),
    drawFace("sad", { x: -1, y: -7, scale: 1.1 }),
    fillDetail(repeatPath(DROP_PATH, [17, 3, 0.45]), COLORS.blue),
  ],
  mendedHeart: () => [
    drawHeart("pink", { y: 4, scale: 4.7 }),
    strokeDetail("M0-21L-4-15L3-11L0-6", COLORS.rose, 2),
    placeGroup(
      { x: 26, y: -19, angle: 40, scale: 1.08 },
      fillShape(traceBox(46, -8, 8, 8), "biscuit"),
      fillDetail(traceBox(16, -8, 8, 1), COLORS.cream),
      fillDetail(mirrorPath(repeatPath(DOT_PATH, [13, -3], [13, 3], [18, 0])), COLORS.biscuit),
      fillDetail(repeatPath(HEART_PATH, [0, 0, 0.45]), COLORS.rose),
    ),
    drawFace("sad", { x: -3, y: 8 }, [drawInkLine("M-4 6Q0 9.5 4 6")]),
  ],
} satisfies Record<string, () => Drawing>;
