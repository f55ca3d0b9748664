import {
  type Drawing,
  fillBacking,
  fillDetail,
  fillShape,
  type Layer,
  placeGroup,
  strokeDetail,
  strokeShape,
} from "./layers";
import { COLORS, GRADIENTS } from "./palette";
import { drawBlossom, drawBow, drawFace, drawHeart, drawHighlight, drawLeaf } from "./parts";
import { DOT_PATH, HEART_PATH, mirrorPath, repeatPath, traceBox, traceEllipse, transformPath } from "./paths";

function drawMuzzle(noseColor: string): Layer[] {
  return [
    strokeDetail(mirrorPath("M0 4L0 6C1 10 5 9.5 5.6 7"), COLORS.ink, 1.5),
    fillDetail("M0 0.6C6 0.6 3.4 5.4 0 5.8C-3.4 5.4-6 0.6 0 0.6Z", noseColor),
  ];
}

function drawBeak(): Layer[] {
  return [fillDetail("M-5.5 4Q0-1 5.5 4Q2 10 0 10Q-2 10-5.5 4Z", COLORS.orange)];
}

export const ANIMALS_PACK = {
  bear: () => [
    fillShape(mirrorPath(traceEllipse(26, -37, 12)), "biscuit"),
    fillDetail(mirrorPath(traceEllipse(26, -37, 6.5)), COLORS.peach),
    fillShape(traceEllipse(0, 26, 28, 23), "biscuit"),
    fillShape(mirrorPath(traceEllipse(25, 42, 11, 9)), "biscuit"),
    fillDetail(mirrorPath(traceEllipse(26, 43, 5.5, 4.5)), COLORS.cream),
    fillShape("M0-44C24-44 37-28 37-12C37 6 18 12 0 12C-18 12-37 6-37-12C-37-28-24-44 0-44Z", "biscuit"),
    fillDetail(traceEllipse(0, -9, 11.5, 9.5), COLORS.cream),
    drawFace("calm", { y: -16, scale: 1.2 }, drawMuzzle(COLORS.ink)),
    drawHeart("rose", { y: 27, scale: 2.2 }),
    fillShape(mirrorPath(transformPath(traceEllipse(0, 0, 10, 7), { x: 23, y: 23, angle: -28 })), "biscuit"),
  ],
  bunny: () => [
    fillShape("M-24 0C-42-34-30-54-18-50C-6-46-3-22-5-4ZM5-4C4-26 14-52 27-48C42-42 36-18 24 0Z", "cream"),
    fillDetail("M-18-8C-29-30-25-43-20-42C-14-40-11-24-12-8ZM12-8C13-24 19-41 25-40C31-37 26-20 18-7Z", COLORS.pink),
    fillShape("M0-13C25-13 40 8 40 25C40 43 20 49 0 49C-20 49-40 43-40 25C-40 8-25-13 0-13Z", "cream"),
    drawFace("calm", { y: 21, scale: 1.3 }, drawMuzzle(COLORS.blush)),
    drawLeaf({ x: 27, y: -3, angle: 105, scale: 0.7 }),
    drawBlossom("rose", { x: 23, y: -6, scale: 0.65 }),
  ],
  cat: () => [
    fillShape(mirrorPath("M8-26Q22-42 35-43Q43-30 39-4Z"), "orange"),
    fillDetail(mirrorPath("M19-26Q25-33 32-35Q36-27 34-16Z"), GRADIENTS.pink[0]),
    fillShape("M0-30C28-30 45-12 45 10C45 32 24 40 0 40C-24 40-45 32-45 10C-45-12-28-30 0-30Z", "orange"),
    fillDetail("M0-4C8 12 20 14 40 25C32 37 14 40 0 40C-14 40-32 37-40 25C-20 14-8 12 0-4Z", GRADIENTS.cream[1]),
    strokeDetail("M0-27L0-15M-10-26L-8-18M10-26L8-18", GRADIENTS.orange[2], 3.6),
    drawFace("inLove", { y: 7, scale: 1.45 }, drawMuzzle(COLORS.blush)),
    strokeShape(mirrorPath("M37 9L49 6M37 16L48 18"), COLORS.cocoa, 1.5),
  ],
  puppy: () =>
    placeGroup(
      { angle: -8 },
      fillShape(traceBox(48, 22, 37, 7), "blue"),
      fillShape("M0-39C24-39 34-22 36 2C38 24 18 31 0 31C-18 31-38 24-36 2C-34-22-24-39 0-39Z", "cream"),
      fillShape(traceEllipse(17, -7, 11.5, 13), "biscuit"),
      fillShape(mirrorPath("M18-37C38-43 53-16 50 2C48 16 35 14 32 2C29-12 28-26 18-37Z"), "cocoa"),
      fillDetail("M-5 8L5 8L5 15C5 22-5 22-5 15Z", COLORS.blush),
      drawFace("calm", { y: -4, scale: 1.3 }, drawMuzzle(COLORS.ink)),
      drawHeart("gold", { y: 41, scale: 0.95 }),
    ),
  penguin: () => [
    fillShape(mirrorPath(traceEllipse(15, 46, 11, 5)), "orange"),
    fillShape("M-29 0Q-47 12-46 29Q-36 29-28 20ZM28 2Q38-4 47-17Q55 4 32 22Z", "slate"),
    fillShape("M0-48C26-48 33-24 34-4C42 30 28 46 0 46C-28 46-42 30-34-4C-33-24-26-48 0-48Z", "slate"),
    fillDetail("M0-27C8-42 28-34 26-8C34 26 22 41 0 41C-22 41-34 26-26-8C-28-34-8-42 0-27Z", COLORS.cream),
    drawFace("calm", { y: -19, scale: 0.95 }, drawBeak()),
    fillShape("M10 6L23 4L27 28Q21 32 14 30Z", "red"),
    fillShape("M-34-6Q0 4 34-6Q38 0 35 5Q0 17-35 5Q-38 0-34-6Z", "red"),
    strokeDetail("M-22 0L-23 6M-8 2L-8 8M8 2L8 8M22 0L23 6M15 24L25 22", COLORS.cream, 2.4, 0.85),
  ],
  frog: () => [
    placeGroup(
      { y: -22, angle: 4 },
      fillShape("M-12 4L-16-20L-7-12L0-24L7-12L16-20L12 4Z", "gold"),
      fillShape(repeatPath(DOT_PATH, [-16, -21, 2.8], [0, -25, 3], [16, -21, 2.8]), "rose"),
    ),
    fillShape("M-10-18L10-18C16-36 46-30 41-4C58 22 40 41 0 41C-40 41-58 22-41-4C-46-30-16-36-10-18Z", "apple"),
    fillDetail("M-34 33Q0 16 34 33Q21 41 0 41Q-21 41-34 33Z", GRADIENTS.lime[0]),
    fillDetail(mirrorPath(traceEllipse(25, -11, 5.6, 6.4)), COLORS.ink),
    fillDetail(repeatPath(DOT_PATH, [-26.8, -13.4, 2.2], [23.2, -13.4, 2.2], [-23, -8.6], [27, -8.6]), COLORS.white),
    fillDetail(mirrorPath(traceEllipse(32, 6, 7, 4.5)), COLORS.cheek),
    strokeDetail("M-12 2Q0 15 12 2", COLORS.ink, 2.8),
    drawHighlight("M-37-14Q-35-21-29-22", 2.6),
    drawBow("rose", { y: 39, scale: 0.85 }),
  ],
  fox: () => [
    fillShape(traceEllipse(10, 9, 39, 31), "orange"),
    fillShape("M47 2C58 36 26 47-2 46C-18 46-30 41-38 32C-10 22 30 34 47 2Z", "orange"),
    strokeDetail("M10 26Q34 23 43 9", COLORS.cocoa, 1.6, 0.25),
    fillShape("M-38 32Q-24 27-8 28L-2 33L-8 37L-1 41L-6 46Q-27 44-38 32Z", "cream"),
    placeGroup(
      { x: -14, y: -3, angle: -10 },
      fillShape(mirrorPath("M6-21Q16-36 28-39Q34-26 29-6Z"), "orange"),
      fillDetail(mirrorPath("M15-22Q20-29 25-31Q28-24 26-15Z"), COLORS.cocoa),
      fillShape("M0-25C20-25 30-12 36 6Q22 26 0 26Q-22 26-36 6C-30-12-20-25 0-25Z", "orange"),
      fillDetail("M36 6Q22 26 0 26Q-22 26-36 6C-22-8-6-2 0 15C6-2 22-8 36 6Z", COLORS.cream),
      drawFace("asleep", { y: 7, scale: 1.1 }, [fillDetail(traceEllipse(0, 10, 3.8, 2.8), COLORS.ink)]),
    ),
    drawHeart("rose", { x: 32, y: -30, scale: 0.95, angle: 16 }),
  ],
  bee: () => [
    fillBacking("M-30-12L-40-31L-23-38L0-40L0-12Z"),
    fillShape("M10-14C4-44 34-54 39-37C42-26 28-16 10-14Z", "blue"),
    fillShape("M6-14C-18-34-4-54 10-48C24-42 18-24 6-14Z", "ice"),
    strokeShape("M-28-12Q-30-24-38-28M-18-16Q-16-28-22-35", COLORS.ink, 2),
    fillShape(repeatPath(HEART_PATH, [-40, -31, 0.6, -40], [-23, -38, 0.6, -14]), "rose"),
    fillShape("M38 6L52 13L38 20Z", "cocoa"),
    fillShape(traceEllipse(-2, 12, 44, 32), "gold"),
    fillDetail(
      "M2-19.9Q8-19.4 13-18Q25 12 13 42Q8 43.4 2 43.9Q14 12 2-19.9ZM24-13.8Q30-10.6 34-6.4Q40 12 34 30.4Q30 34.6 24 37.8Q34 12 24-13.8Z",
      COLORS.cocoa,
    ),
    drawHighlight("M-37 0Q-32-9-22-12"),
    drawFace("happy", { x: -19, y: 13, scale: 0.9 }),
  ],
  whale: () => [
    fillBacking("M-26-29L-12-40L2-29L-2-10L-22-10ZM14-4L24-14L36 12Z"),
    strokeShape("M-12-14Q-14-30-27-27M-12-14Q-10-30 3-27", COLORS.blue, 3.6),
    drawHeart("rose", { x: -12, y: -39, scale: 1 }),
    fillShape(
      "M-12-16C14-16 20 10 29 9Q34 8 33-2Q20-6 21-20Q32-20 37-12Q42-20 52-19Q54-6 43-1C46 28 24 44-10 44C-38 44-50 32-50 17C-50-2-34-16-12-16Z",
      "blue",
    ),
    fillDetail("M-47 29Q-10 38 28 34Q14 44-10 44Q-38 44-47 29Z", GRADIENTS.ice[1]),
    fillShape("M4 28Q18 28 21 44Q5 46 0 34Z", "blue"),
    drawHighlight("M-41 5Q-36-6-25-9"),
    drawFace("happy", { x: -17, y: 14 }),
  ],
  chick: () => [
    fillShape("M-2-36Q-14-44-8-49Q-2-50 0-42Q4-53 11-48Q13-42 3-36Z", "gold"),
    fillShape(mirrorPath("M28-4Q38-8 47-17Q52 4 30 14Z"), "gold"),
    fillShape(traceEllipse(0, -5, 33, 34), "butter"),
    drawHighlight("M-24-17Q-20-28-10-31"),
    drawFace("calm", { y: -11, scale: 1.05 }, drawBeak()),
    fillShape("M-37 7L-25 17L-13 8L0 18L13 8L25 17L37 7C40 34 22 49 0 49C-22 49-40 34-37 7Z", "mint"),
    fillDetail(repeatPath(HEART_PATH, [0, 34, 0.65], [-20, 29, 0.42, 16], [20, 29, 0.42, -16]), COLORS.white, 0.85),
  ],
} satisfies Record<string, () => Drawing>;
