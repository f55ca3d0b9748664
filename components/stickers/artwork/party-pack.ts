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
import { COLORS, type GradientName, GRADIENTS } from "./palette";
import { drawBow, drawFace, drawHeart, drawHighlight, drawSparkles } from "./parts";
import {
  DOT_PATH,
  DROP_PATH,
  mirrorPath,
  type Placement,
  radiatePath,
  repeatPath,
  traceBox,
  traceEllipse,
  transformPath,
} from "./paths";

function drawCandle(gradient: GradientName, x: number, y: number): Layer[] {
  return placeGroup(
    { x, y },
    fillShape(traceBox(7, -18, 0, 2), gradient),
    fillShape(repeatPath(DROP_PATH, [0, -26, 0.68]), "orange"),
  );
}

function drawBalloon(gradient: GradientName, placement: Placement): Layer[] {
  return placeGroup(
    placement,
    fillShape("M0-24C26-24 26 14 2 23L5 28L-5 28L-2 23C-26 14-26-24 0-24Z", gradient),
    drawHighlight("M-14-8Q-13-16-6-18", 2.6),
  );
}

function drawGlass(placement: Placement): Layer[] {
  return placeGroup(
    placement,
    fillShape(
      "M-14-34L14-34C19-8 17 8 2.5 13L2.5 32Q15 34 15 39L-15 39Q-15 34-2.5 32L-2.5 13C-17 8-19-8-14-34Z",
      "ice",
    ),
    fillShape("M-13-24Q0-20 13-24C15-4 12 9 0 9C-12 9-15-4-13-24Z", "gold"),
    fillDetail(repeatPath(DOT_PATH, [-7, -17, 1.7], [2, -15, 1.1], [8, -18, 1.4]), COLORS.white, 0.8),
    drawFace("delighted", { y: -6, scale: 0.52 }),
  );
}

export const PARTY_PACK = {
  cake: () => [
    fillBacking("M-18-30L18-30L18-10L-18-10Z"),
    fillShape(traceEllipse(0, 40, 49, 9), "lilac"),
    fillShape("M-39-6L39-6L39 34C39 46-39 46-39 34Z", "cream"),
    fillDetail("M-39 30C-30 39 30 39 39 30L39 35C36 46-36 46-39 35Z", COLORS.biscuit, 0.75),
    fillShape(
      "M-41-6C-41-22 41-22 41-6L41 7C41 15 31 16 30 8C28 3 23 4 22 8C20 14 11 14 9 8C7 4 2 4 0 8C-2 13-10 13-12 8C-14 3-20 3-21 9C-22 17-31 17-32 9C-36 13-41 11-41 5Z",
      "rose",
    ),
    fillDetail(traceEllipse(0, -8, 36, 7.5), COLORS.pink),
    strokeDetail("M-29-8L-26-7M-11-4L-8-5M8-4L11-3M26-7L29-9", COLORS.white, 2),
    drawCandle("blue", -18, -8),
    drawCandle("gold", 0, -11),
    drawCandle("mint", 18, -8),
    fillDetail(repeatPath(DROP_PATH, [-18, -32, 0.34], [0, -35, 0.34], [18, -32, 0.34]), GRADIENTS.butter[0]),
    drawFace("happy", { y: 22, scale: 0.9 }),
  ],
  balloons: () => [
    fillBacking("M-30 0L30 0L6 40L-6 40Z"),
    strokeShape("M-19 4Q-12 28 0 38M20 2Q14 26 0 38M0 24L0 38Q-6 44 1 50", COLORS.biscuit, 1.5),
    drawBalloon("gold", { x: -27, y: -20, angle: -16 }),
    drawBalloon("blue", { x: 26, y: -23, angle: 14 }),
    drawBalloon("rose", { y: -3, scale: 1.12 }),
    drawFace("happy", { y: -4, scale: 0.72, isOnRed: true }),
    drawBow("lilac", { y: 39, scale: 0.55 }),
  ],
  gift: () =>
    placeGroup(
      { angle: 5, y: 1 },
      fillShape(traceBox(70, -8, 45, 7), "mint"),
      fillDetail(
        repeatPath(DOT_PATH, [-26, 37, 2.6], [26, 37, 2.6], [-9, 39, 2], [9, 39, 2], [-28, 9, 2], [28, 9, 2]),
        COLORS.white,
        0.7,
      ),
      fillDetail(traceBox(70, -6, 2, 0), COLORS.stem, 0.35),
      fillShape(traceBox(82, -22, -3, 5), "mint"),
      fillShape(traceBox(15, -22, -3, 0), "rose"),
      drawHighlight("M-35-16L-24-16"),
      drawBow("rose", { y: -26, scale: 1.5 }),
      drawFace("happy", { y: 19 }),
    ),
  partyHat: () =>
    placeGroup(
      { angle: 10, x: 2 },
      fillShape("M0-40L33 36Q0 48-33 36Z", "lilac"),
      fillDetail("M-6-26L8-21L12-12L-9.5-18ZM-13.5-9L16-3L19.5 5L-17-1Z", COLORS.cream, 0.9),
      fillShape(
        repeatPath(DOT_PATH, [-30, 36, 7], [-19, 40, 7], [-6.5, 42, 7], [6.5, 42, 7], [19, 40, 7], [30, 36, 7]),
        "gold",
      ),
      fillShape(transformPath(radiatePath(traceEllipse(0, -5, 4.4, 6), 7), { y: -40 }), "rose"),
      drawFace("winking", { y: 18, scale: 0.82 }),
      drawSparkles([-27, -8, 0.8], [24, -20, 0.65]),
    ),
  popper: () => [
    fillBacking("M-19-14C-34-34-20-47 5-46C34-50 52-36 47-4C52 22 36 30 18 21Z"),
    fillShape("M-19-15L19 21L-39 46Q-47 48-44 40Z", "gold"),
    fillDetail("M-36 22Q-31 33-20 38L-28 41.3Q-35 37-39.3 29.5Z", COLORS.blush),
    drawFace("delighted", { x: -14, y: 16, scale: 0.62, angle: 40 }),
    fillShape(transformPath(traceEllipse(0, 0, 26.5, 8), { y: 3, angle: 43.5 }), "orange"),
    strokeShape("M-4-2C6-14-12-18-4-27C0-32 6-32 5-43", COLORS.blue, 4),
    strokeShape("M6 7C16-4 22 12 31 4Q36-2 44 1", COLORS.lilac, 4),
    strokeDetail("M2 1Q8-12 18-17", COLORS.mint, 4),
    drawHeart("rose", { x: 31, y: -29, scale: 1.5, angle: 24 }),
    drawSparkles([-19, -35, 0.85], [37, 18, 0.7]),
    fillShape(repeatPath(DOT_PATH, [41, -11, 2.8], [10, -25, 2.4], [24, -7, 2.4], [-14, -21, 2]), "peach"),
  ],
  cheers: () => [
    fillBacking("M-23-39L23-39L14 0L-14 0Z"),
    drawGlass({ x: -22, y: 9, angle: 13 }),
    drawGlass({ x: 22, y: 9, angle: -13 }),
    drawHeart("rose", { y: -39, scale: 1.1 }),
    drawSparkles([-23, -39, 0.65], [23, -39, 0.65]),
  ],
  ring: () => [
    strokeShape(traceEllipse(0, 18, 27), COLORS.goldShade, 10),
    strokeDetail(traceEllipse(-0.8, 17, 27), COLORS.gold, 7),
    drawHighlight("M-28 16Q-27 6-21 0", 2.4),
    drawHeart("rose", { y: 20, scale: 1.25 }),
    fillShape("M-15-18L15-18L9-4L-9-4Z", "gold"),
    fillShape(
      "M-13-48L13-48Q15-48 16-47L26-35Q27-33 26-32L2-9Q0-7-2-9L-26-32Q-27-33-26-35L-16-47Q-15-48-13-48Z",
      "blue",
    ),
    fillDetail("M0-48L10-33L0-8L-10-33ZM-15-47L-10-33L-26-33Z", COLORS.white, 0.45),
    drawHighlight("M-25-33L25-33M15-47L10-33", 1.3),
    drawSparkles([35, -20, 0.95], [-33, -17, 0.7]),
  ],
  crown: () =>
    placeGroup(
      { angle: -6 },
      fillShape("M-30 4C-34-30 34-30 30 4Z", "rose"),
      fillShape("M-36 30L-44-20Q-30-4-19-4Q-7-14 0-33Q7-14 19-4Q30-4 44-20L36 30Z", "gold"),
      fillShape(repeatPath(DOT_PATH, [-43, -22, 6], [43, -22, 6]), "lilac"),
      drawHeart("red", { y: -36, scale: 1.05 }),
      fillShape(traceBox(78, 26, 39, 6), "orange"),
      fillDetail(
        repeatPath(DOT_PATH, [-28, 32.5, 2.6], [-14, 32.5, 2.6], [0, 32.5, 2.6], [14, 32.5, 2.6], [28, 32.5, 2.6]),
        COLORS.cream,
      ),
      drawHighlight("M-36-4L-34 8"),
      drawFace("delighted", { y: 9 }),
    ),
  star: () =>
    placeGroup(
      { angle: 8, y: 3 },
      fillShape(
        "M-6-44Q0-54 6-44L17-23L41-19Q53-16 45-7L28 10L31 34Q32 46 21 41L0 31L-21 41Q-32 46-31 34L-28 10L-45-7Q-53-16-41-19L-17-23Z",
        "gold",
      ),
      fillDetail(
        "M45-7L28 10L31 34Q32 46 21 41L0 31L-21 41Q-28 44-30 40L0 25L24 35L22 8L46-17Q51-14 45-7Z",
        COLORS.orange,
        0.2,
      ),
      drawHighlight("M-9-25L-2-39M-37-13L-30-14"),
      drawFace("winking", { y: -1 }),
    ),
  cupcake: () => [
    fillShape("M-33 8L33 8L26 44Q25 49 19 49L-19 49Q-25 49-26 44Z", "blue"),
    strokeDetail(mirrorPath("M26 16L22 45M8 41L8 45"), COLORS.white, 2.4, 0.35),
    fillShape(
      "M-30-8C-46-4-43 19-26 16Q-14 23 0 17Q14 23 26 16C43 19 46-4 30-8C33-19 24-24 18-24C14-38-14-38-18-24C-24-24-33-19-30-8Z",
      "pink",
    ),
    strokeDetail("M-29-8Q-4 2 22-4M-17-23Q-2-16 12-20", COLORS.blush, 2.2, 0.5),
    strokeDetail("M-29 5L-25 7M-5 8L-1 6M15-12L19-13M27 5L30 2", COLORS.white, 2.6),
    strokeDetail("M-17-14L-14-12M11 7L14 10M-16 9L-15 6M1-10L4-9", COLORS.lilac, 2.6),
    drawHeart("red", { x: 1, y: -39, scale: 1.2, angle: 10 }),
    drawFace("happy", { y: 31, scale: 0.85 }),
  ],
} satisfies Record<string, () => Drawing>;
