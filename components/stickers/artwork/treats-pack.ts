import { type Drawing, fillBacking, fillDetail, fillShape, placeGroup, strokeDetail, strokeShape } from "./layers";
import { COLORS, GRADIENTS } from "./palette";
import { drawFace, drawHeart, drawHighlight, drawLeaf } from "./parts";
import {
  DOT_PATH,
  DROP_PATH,
  HEART_PATH,
  mirrorPath,
  radiatePath,
  repeatPath,
  traceBox,
  traceEllipse,
  transformPath,
} from "./paths";

const TOAST_PATH = "M-36-10C-56-22-42-44 0-44C42-44 56-22 36-10L38 35Q38 44 29 44L-29 44Q-38 44-38 35Z";
const AVOCADO_PATH = "M0-49C20-49 22-28 29-14C50 20 32 49 0 49C-32 49-50 20-29-14C-22-28-20-49 0-49Z";
const CHERRY_PATH = "M0-18C28-30 34 22 0 23C-34 22-28-30 0-18Z";

export const TREATS_PACK = {
  coffee: () => [
    fillBacking("M-30-12C-36-56 28-56 22-12Z"),
    fillShape(traceEllipse(-3, 40, 44, 8), "pink"),
    strokeShape("M28 0C52-6 50 26 22 25", COLORS.mint, 7),
    fillShape("M-40-10L32-10C34 22 22 40-4 40C-30 40-42 22-40-10Z", "mint"),
    fillShape(traceEllipse(-4, -10, 36, 9), "cream"),
    fillShape(traceEllipse(-4, -9.5, 30, 6), "cocoa"),
    strokeDetail("M-23-24C-29-30-18-32-23-38M15-24C9-30 20-32 15-38", COLORS.creamShade, 2.8),
    drawHeart("rose", { x: -4, y: -35, scale: 1.2 }),
    drawHighlight("M-34 3Q-34 9-32 13"),
    drawFace("delighted", { x: -4, y: 15 }),
  ],
  toast: () =>
    placeGroup(
      { angle: -6 },
      fillShape(TOAST_PATH, "biscuit"),
      fillShape(transformPath(TOAST_PATH, { scale: 0.84 }), "cream"),
      fillDetail("M-17-16C-22-2-8 0 0 0C12 3 24-4 17-15Z", COLORS.gold, 0.4),
      drawHeart("gold", { y: -16, scale: 1.55, angle: 8 }),
      drawFace("happy", { y: 15, scale: 1.05 }),
    ),
  strawberry: () =>
    placeGroup(
      { angle: 10 },
      strokeShape("M0-34Q-1-43 5-48", COLORS.stem, 5),
      fillShape("M0-30C22-38 42-26 40-4C38 22 16 49 0 49C-16 49-38 22-40-4C-42-26-22-38 0-30Z", "red"),
      fillDetail(
        mirrorPath(repeatPath(DROP_PATH, [30, -8, 0.24], [17, -9, 0.24], [20, 23, 0.24], [7, 28, 0.24])) +
          repeatPath(DROP_PATH, [0, 39, 0.24]),
        GRADIENTS.butter[1],
      ),
      fillShape(
        "M0-36Q16-44 31-33Q25-28 18-28Q22-22 21-16Q11-17 6-23Q4-16 0-12Q-4-16-6-23Q-11-17-21-16Q-22-22-18-28Q-25-28-31-33Q-16-44 0-36Z",
        "green",
      ),
      drawFace("happy", { y: 5, scale: 1.05, isOnRed: true }),
    ),
  cherries: () => [
    strokeShape("M-25 6Q-18-22 4-38Q20-18 25 10", COLORS.stem, 3.6),
    drawLeaf({ x: 4, y: -37, angle: 88, scale: 1.15 }),
    drawLeaf({ x: 3, y: -37, angle: -78, scale: 0.85 }),
    placeGroup(
      { x: -25, y: 21, angle: 8, scale: 1.05 },
      fillShape(CHERRY_PATH, "red"),
      drawHighlight("M-18-5Q-17-13-11-14", 2.6),
      drawFace("happy", { y: 1, scale: 0.7, isOnRed: true }),
    ),
    placeGroup(
      { x: 24, y: 25, angle: -10, scale: 1.05 },
      fillShape(CHERRY_PATH, "rose"),
      drawHighlight("M-18-5Q-17-13-11-14", 2.6),
      drawFace("delighted", { y: 1, scale: 0.7, isOnRed: true }),
    ),
  ],
  avocado: () =>
    placeGroup(
      { angle: -8 },
      fillShape(AVOCADO_PATH, "green"),
      fillShape(transformPath(AVOCADO_PATH, { scale: 0.87 }), "lime"),
      fillDetail(transformPath(AVOCADO_PATH, { y: 2, scale: 0.7 }), GRADIENTS.butter[0], 0.65),
      drawHeart("cocoa", { y: 20, scale: 1.9 }),
      drawFace("happy", { y: -14, scale: 0.82 }),
    ),
  iceCream: () =>
    placeGroup(
      { angle: 10 },
      fillShape("M-24 4L24 4L4 49Q0 55-4 49Z", "biscuit"),
      strokeDetail(mirrorPath("M-17 16L7 39M-4 12L12 28M10 11L17 18"), COLORS.biscuit, 1.6),
      fillShape(
        "M-30-8C-34-48 34-48 30-8C41-2 34 13 23 8C20 22 9 20 8 11Q0 15-7 10Q-15 16-22 8C-34 13-41-2-30-8Z",
        "pink",
      ),
      fillShape(
        "M-27-23C-18-43 18-43 27-23C24-17 18-19 16-23C12-16 5-18 3-24C-2-18-8-19-11-24C-15-16-24-16-27-23Z",
        "cocoa",
      ),
      strokeDetail("M-16-28L-13-30M10-29L13-27M-3-29L0-28", COLORS.cream, 2),
      drawHeart("red", { y: -43, scale: 0.9 }),
      drawFace("delighted", { y: -7, scale: 0.9 }),
    ),
  doughnut: () => [
    fillShape(traceEllipse(0, 1, 48, 45), "biscuit"),
    fillShape(
      "M0-42C26-42 45-24 45-2C45 10 39 12 37 20C34 30 25 26 19 32C10 41 4 33-3 35C-16 40-18 30-26 28C-38 26-35 17-41 11C-52-10-34-42 0-42Z",
      "pink",
    ),
    fillShape(traceEllipse(0, -11, 15, 12.5), "biscuit"),
    fillDetail(traceEllipse(0, -8.5, 10.5, 8), COLORS.white),
    drawHighlight("M-36-12Q-32-27-18-33"),
    strokeDetail("M-26-11L-23-15M17-31L21-29M34 2L36-2", COLORS.blue, 3),
    strokeDetail("M-5-33L0-34M24-7L27-5M-35 3L-32 6", COLORS.white, 3),
    strokeDetail("M-18-24L-14-25M29-20L30-16M8-30L9-29", COLORS.rose, 3),
    drawFace("happy", { y: 13, scale: 1.1 }),
  ],
  pizza: () =>
    placeGroup(
      { angle: -12, x: 1 },
      fillShape("M-37-28Q0-42 37-28L23 4L23 18C23 24 16 24 15 21L4 46Q0 53-4 46Z", "gold"),
      strokeDetail("M-33-25Q0-38 33-25", GRADIENTS.red[1], 5),
      fillShape("M-38-39Q0-55 38-39C46-35 42-23 34-27Q0-40-34-27C-42-23-46-35-38-39Z", "biscuit"),
      drawHighlight("M-33-36Q-24-40-14-41", 2.4),
      fillShape(repeatPath(HEART_PATH, [-15, -17, 0.75, -14], [14, -18, 0.7, 16], [0, 27, 0.68]), "red"),
      fillDetail(repeatPath(DROP_PATH, [0, -21, 0.36, 30], [-9, 16, 0.3, -50], [10, 16, 0.3, 60]), COLORS.stem),
      drawFace("winking", { y: -1, scale: 0.82 }),
    ),
  bubbleTea: () =>
    placeGroup(
      { angle: 7 },
      fillShape("M0-26L5-51L15-49L10-26Z", "rose"),
      fillShape("M-28-18C-26-40 26-40 28-18Z", "ice"),
      fillShape("M-30-16L30-16L25 41Q24 49 16 49L-16 49Q-24 49-25 41Z", "lilac"),
      fillDetail("M-30-16L30-16L29-4Q16 1 2-4Q-14-9-29-2Z", COLORS.cream, 0.85),
      fillShape(traceBox(68, -21, -13, 4), "pink"),
      fillDetail(
        repeatPath(
          DOT_PATH,
          [-16, 41, 4],
          [-5.5, 42, 4],
          [5.5, 42, 4],
          [16, 41, 4],
          [-11, 33, 4],
          [1, 33.5, 4],
          [13, 32, 4],
        ),
        COLORS.cocoa,
      ),
      drawHighlight("M-19-26Q-15-30-9-31", 2.2),
      drawFace("happy", { y: 11, scale: 0.92 }),
    ),
  popcorn: () => [
    fillShape(traceEllipse(0, -16, 30, 22), "gold"),
    ...(
      [
        [-14, -35],
        [9, -38],
        [26, -26],
        [-28, -20],
        [-6, -20],
        [13, -16],
        [30, -12],
        [-18, -9],
      ] as const
    ).map(([x, y], index) =>
      fillShape(
        transformPath(radiatePath(traceEllipse(0, -5.5, 6.4), 5), { x, y, angle: index * 25 }),
        index % 3 === 1 ? "cream" : "butter",
      ),
    ),
    strokeDetail(
      repeatPath(
        "M-3-1Q0 3 3-1",
        [-14, -35, 1, 20],
        [9, -38, 1, -30],
        [27, -27, 1, 60],
        [-29, -21, 1, -50],
        [-6, -21],
        [13, -17, 1, 30],
      ),
      COLORS.goldShade,
      1.8,
    ),
    fillShape(
      "M-36-8Q-28-14-21-7Q-14-13-7-6Q0-12 7-6Q14-13 21-7Q28-14 36-8L28 44Q27 49 22 49L-22 49Q-27 49-28 44Z",
      "red",
    ),
    fillDetail(mirrorPath("M7-6Q14-13 21-7L16 49L5 49Z"), COLORS.cream),
    fillShape("M-34 8Q0 12 34 8L30 35Q0 39-30 35Z", "butter"),
    drawFace("happy", { y: 20, scale: 0.9 }),
  ],
} satisfies Record<string, () => Drawing>;
