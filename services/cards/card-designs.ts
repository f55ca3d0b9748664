// Coordinates are render pixels. Each text has room to wrap to a second line.
import type { NoteContent, Stroke } from "@lovesprig/core";
import { t } from "@lovesprig/locales";

import { createFill, createLine, createShapes, createSticker, createText } from "./card-elements";
import { sampleCurve, type ShapePlacement, traceFrame, traceScallops, traceWaves, type Vertex } from "./card-shapes";

export type CardDesign = Pick<NoteContent, "backgroundColor" | "strokes" | "stickers" | "texts">;

const WHITE = "#FFFFFF";
const CREAM = "#FFF6E6";
const GOLD = "#FFCF5C";
const PINK = "#FFB3CB";
const ROSE = "#F7608F";
const BERRY = "#A82A58";
const CONFETTI_COLORS = [ROSE, GOLD, "#6FD3B2", "#6CC3F0", "#B9A2F2"];

function createBunting(): Stroke[] {
  const getVertex = (fraction: number): Vertex => [768 * fraction, 8 + 150 * fraction * (1 - fraction)];
  const pennants = Array.from({ length: 9 }, (_, index): ShapePlacement => [
    ...getVertex((index + 0.5) / 9),
    40,
    10 - 2.5 * index,
  ]);
  return [
    ...createShapes("pennant", CONFETTI_COLORS, ...pennants),
    createLine("#C88B54", 4, sampleCurve(24, getVertex)),
  ];
}

/** Two leafy branches that rise from the bottom of a circle. */
function createWreath([centerX, centerY]: Vertex, radius: number): Stroke[] {
  return [-1, 1].flatMap((side) => {
    const getVertex = (degrees: number, offset: number): Vertex => [
      centerX + side * (radius + offset) * Math.sin((degrees * Math.PI) / 180),
      centerY + (radius + offset) * Math.cos((degrees * Math.PI) / 180),
    ];
    const leaves = Array.from({ length: 14 }, (_, index): ShapePlacement => {
      const [degrees, direction] = [22 + 8 * index, index % 2 === 0 ? 1 : -1];
      return [...getVertex(degrees, 16 * direction), 25, side * (90 - degrees + 38 * direction)];
    });
    return [
      createLine(
        GOLD,
        4,
        sampleCurve(24, (fraction) => getVertex(130 * fraction, 0)),
      ),
      ...createShapes("leaf", [GOLD, "#FFE3A0"], ...leaves, [...getVertex(134, 0), 25, side * -44]),
    ];
  });
}

function createSunRays(center: Vertex): Stroke[] {
  const rayEnds: Vertex[][] = [
    [
      [0, 700],
      [0, 580],
    ],
    [
      [0, 470],
      [0, 350],
    ],
    [
      [0, 210],
      [0, 10],
    ],
    [
      [160, 0],
      [312, 0],
    ],
  ];
  return rayEnds
    .flatMap((ends) => [ends, ends.map(([x, y]): Vertex => [768 - x, y])])
    .map((ends) => createFill("#FFEAB0", [center, ...ends]));
}

export function createBirthdayCard(): CardDesign {
  return {
    backgroundColor: CREAM,
    strokes: [
      ...createShapes("rosette", ["#FFE7B8"], [384, 570, 250]),
      createFill("#FFD9E4", traceScallops({ y: 745, amplitude: 22, wavelength: 96, crestX: 48 })),
      ...createBunting(),
      ...createShapes(
        "dot",
        CONFETTI_COLORS,
        [52, 344, 8],
        [704, 348, 9],
        [590, 360, 7],
        [726, 560, 8],
        [196, 356, 7],
        [44, 672, 7],
      ),
      ...createShapes("sparkle", [GOLD], [650, 440, 28], [60, 150, 16], [712, 154, 16]),
      ...createShapes("heart", [ROSE], [706, 496, 14, 18]),
    ],
    stickers: [
      createSticker("balloons", [134, 530], 1.15, -8),
      createSticker("cake", [384, 565], 1.85),
      createSticker("gift", [646, 672], 0.85, 4),
    ],
    texts: [
      createText(t("cards.template.birthday.title"), 228, { fontId: "script", scale: 1.4, color: BERRY }),
      createText(t("cards.template.birthday.message"), 862, { scale: 0.95, color: BERRY }),
    ],
  };
}

export function createAnniversaryCard(): CardDesign {
  const backgroundColor = "#86234A";
  return {
    backgroundColor,
    strokes: [
      ...createShapes("disc", ["#9A3059"], [384, 490, 196]),
      ...createWreath([384, 490], 238),
      ...createShapes(
        "sparkle",
        [GOLD, PINK],
        [84, 300, 22],
        [690, 290, 16],
        [694, 690, 22],
        [78, 700, 16],
        [384, 270, 16],
      ),
      ...createShapes(
        "heart",
        ["#C9527F"],
        [58, 500, 16, -14],
        [712, 490, 16, 14],
        [140, 760, 12, -20],
        [630, 762, 12, 20],
      ),
    ],
    stickers: [createSticker("heartPair", [384, 478], 1.6), createSticker("cheers", [384, 708], 0.62)],
    texts: [
      createText(t("cards.template.anniversary.title"), 146, { fontId: "script", scale: 1.25, color: CREAM }),
      createText(t("cards.template.anniversary.message"), 862, { scale: 0.95, color: "#FFD9E4" }),
    ],
  };
}

export function createGoodMorningCard(): CardDesign {
  return {
    backgroundColor: "#FFF6D8",
    strokes: [
      ...createSunRays([384, 500]),
      createFill("#A5DBA0", traceWaves({ y: 716, amplitude: 30, wavelength: 760, crestX: 110 })),
      createFill("#CDEDB9", traceWaves({ y: 756, amplitude: 26, wavelength: 1000, crestX: 600 })),
      ...createShapes(
        "heart",
        [ROSE, PINK],
        [96, 380, 20, -16],
        [672, 340, 16, 16],
        [694, 470, 12, 12],
        [70, 560, 13, -10],
      ),
      ...createShapes("sparkle", [WHITE], [70, 736, 14], [170, 724, 10], [52, 900, 12], [722, 906, 12]),
    ],
    stickers: [createSticker("sun", [384, 484], 1.95), createSticker("sprig", [646, 684], 0.85, 4)],
    texts: [
      createText(t("cards.template.goodMorning.title"), 146, { fontId: "rounded", scale: 1.45, color: "#A3461A" }),
      createText(t("cards.template.goodMorning.message"), 866, { scale: 1, color: "#1F6244" }),
    ],
  };
}

export function createSorryCard(): CardDesign {
  const color = "#3B4785";
  return {
    backgroundColor: "#E3EAFB",
    strokes: [
      ...createShapes("puddle", ["#C6D6F6"], [384, 738, 290]),
      ...createShapes(
        "drop",
        ["#9CC3F0", "#BBD2F6"],
        [92, 540, 15],
        [166, 590, 18],
        [84, 660, 12],
        [60, 290, 13],
        [480, 316, 15],
        [590, 370, 18],
        [692, 296, 13],
        [706, 440, 14],
      ),
    ],
    stickers: [
      createSticker("rainCloud", [200, 384], 1.15, -5),
      createSticker("mendedHeart", [390, 596], 1.5),
      createSticker("bouquet", [590, 636], 1, 18),
    ],
    texts: [
      createText(t("cards.template.sorry.title"), 144, { scale: 1.6, color }),
      createText(t("cards.template.sorry.message"), 862, { scale: 0.95, color }),
    ],
  };
}

export function createGoodNightCard(): CardDesign {
  return {
    backgroundColor: "#22254F",
    strokes: [
      ...createShapes("disc", ["#2A2D5D", "#35376E"], [290, 450, 226], [290, 450, 180]),
      createFill("#474583", traceScallops({ y: 730, amplitude: 60, wavelength: 192, crestX: 40 })),
      createFill("#5C5499", traceScallops({ y: 800, amplitude: 56, wavelength: 256, crestX: 128 })),
      ...createShapes(
        "sparkle",
        ["#FFE696", "#D8C9FB"],
        [610, 330, 30],
        [700, 440, 16],
        [60, 250, 16],
        [560, 470, 13],
        [734, 150, 12],
        [56, 610, 14],
        [36, 40, 11],
      ),
      ...createShapes(
        "dot",
        ["#B9B4E8"],
        [530, 262, 4],
        [716, 270, 4],
        [640, 510, 3],
        [34, 400, 4],
        [260, 36, 3],
        [500, 42, 4],
        [730, 580, 4],
      ),
    ],
    stickers: [createSticker("moon", [296, 446], 1.45, -6), createSticker("fox", [592, 668], 1.15)],
    texts: [
      createText(t("cards.template.goodNight.title"), 146, { fontId: "script", scale: 1.4, color: "#FFF2C4" }),
      createText(t("cards.template.goodNight.message"), 868, { scale: 0.95, color: WHITE }),
    ],
  };
}

export function createMissYouCard(): CardDesign {
  const color = "#17497A";
  const trail = sampleCurve(7, (fraction) => [300 + 170 * fraction, 424 - 74 * Math.sin(1.8 * fraction)]);
  return {
    backgroundColor: "#FFEBE6",
    strokes: [
      ...createShapes("disc", ["#FFDDCC", "#FFCBA8"], [590, 650, 150], [590, 650, 104]),
      createFill("#7FC8F0", traceWaves({ y: 650, amplitude: 12, wavelength: 192, crestX: 20 })),
      createFill("#A5DAF7", traceWaves({ y: 718, amplitude: 13, wavelength: 192, crestX: 116 })),
      createFill("#CDEBFB", traceWaves({ y: 784, amplitude: 12, wavelength: 192, crestX: 40 })),
      ...createShapes("dot", [ROSE], ...trail.map(([x, y]): ShapePlacement => [x, y, 5])),
      ...createShapes("heart", [PINK], [84, 340, 20, -16], [170, 292, 12, 10], [716, 500, 13, 16]),
    ],
    stickers: [createSticker("whale", [296, 590], 1.75, -4), createSticker("loveLetter", [598, 372], 0.95, 18)],
    texts: [
      createText(t("cards.template.missYou.title"), 146, { scale: 1.6, color }),
      createText(t("cards.template.missYou.message"), 874, { scale: 0.95, color }),
    ],
  };
}

export function createThankYouCard(): CardDesign {
  const color = "#1F6244";
  return {
    backgroundColor: "#D8F3E3",
    strokes: [
      ...createShapes("rosette", [WHITE], [384, 520, 262]),
      ...createShapes("disc", ["#FFEFD6"], [384, 520, 222]),
      ...createShapes(
        "heart",
        [ROSE, PINK],
        [92, 330, 20, -16],
        [700, 560, 15, 14],
        [660, 720, 22, 16],
        [56, 450, 12, -10],
      ),
      ...createShapes("sparkle", [WHITE], [70, 70, 20], [704, 84, 16], [722, 650, 14], [170, 268, 14]),
    ],
    stickers: [
      createSticker("bear", [384, 520], 1.65),
      createSticker("bouquet", [150, 664], 1.05, -18),
      createSticker("bee", [636, 344], 0.75, -10),
    ],
    texts: [
      createText(t("cards.template.thankYou.title"), 140, { fontId: "script", scale: 1.5, color }),
      createText(t("cards.template.thankYou.message"), 866, { scale: 0.95, color }),
    ],
  };
}

export function createDateNightCard(): CardDesign {
  const perforation = sampleCurve(20, (fraction) => [104 + 560 * fraction, 732]);
  const backgroundColor = "#E5536C";
  return {
    backgroundColor,
    strokes: [
      createFill(CREAM, traceFrame(36, 44)),
      ...createShapes("disc", [backgroundColor], [36, 732, 32], [732, 732, 32]),
      ...createShapes("dot", ["#F0A9AE"], ...perforation.map(([x, y]): ShapePlacement => [x, y, 5])),
      ...createShapes("rosette", ["#FFDCDC"], [384, 490, 208]),
      ...createShapes("sparkle", [GOLD], [124, 340, 26], [650, 330, 22], [186, 296, 12], [690, 390, 12]),
    ],
    stickers: [
      createSticker("pizza", [176, 556], 1.05, -8),
      createSticker("bubbleTea", [596, 550], 1.1, 6),
      createSticker("popcorn", [384, 496], 1.55),
    ],
    texts: [
      createText(t("cards.template.dateNight.title"), 170, { fontId: "rounded", scale: 1.5, color: BERRY }),
      createText(t("cards.template.dateNight.message"), 830, { scale: 0.95, color: BERRY }),
    ],
  };
}
