import type { Stroke } from "@lovesprig/core";

import { drawFace, FACE_COLOR, fillGround, fillShapes, formatWaves, type Motif, WHITE } from "./motif";
import { INK_SHADES } from "../../../constants/ink-shades";
import { drawBrush, drawMarker, drawPen, fillPath } from "../pen";

const { Blue, Brown, Green, Mint, Orange, Pink, Purple, Red, Sky, Yellow } = INK_SHADES;

function drawPenguin(x: number, facing: 1 | -1, scarfColor: string): Stroke[][] {
  const formatPoint = (offset: number, y: number): string => `${x + offset * facing} ${y}`;
  const mirrorPath = (path: string): string =>
    path.replace(/(-?[\d.]+) ([\d.]+)/g, (_match, offset: string, y: string) => formatPoint(Number(offset), Number(y)));
  return [
    fillPath(Orange[3], mirrorPath("M-8 73Q-5 67 -1 73ZM1 73Q5 67 9 73ZM10 40L16 42.5L10 45Z")),
    fillPath(Blue[5], mirrorPath("M2 30C-13 30 -20 71 -1 71C18 71 16 30 2 30M-8 48Q-17 54 -18 63Q-11 61 -8 56Z")),
    fillPath(WHITE, mirrorPath("M5 35C-4 35 -10 68.5 1 68.5C14 68.5 12 35 5 35")),
    fillPath(scarfColor, mirrorPath("M-11 47Q1 51 12.8 47L13.2 51Q1 55 -12 51ZM-6 51L-1.5 52L-3 61L-7.5 60Z")),
    drawBrush(FACE_COLOR, mirrorPath("M3.5 41Q5.5 38 7.5 41"), "Thin"),
    drawMarker(Pink[3], mirrorPath("M2.5 44L4 44"), "Thin"),
  ];
}

export const ANIMAL_MOTIFS: Motif[] = [
  {
    description: "A ginger cat peeking over a blanket",
    captions: ["Miso misses you", "your side is taken"],
    captionColor: Mint[5],
    backgroundColor: Yellow[0],
    drawLayers: () => [
      fillPath(
        Orange[2],
        "M16 42Q13 27 17 21Q25 22 31 31Q40 28 49 31Q55 22 63 21Q67 27 64 42C74 64 58 74 40 74C22 74 6 64 16 42",
      ),
      fillPath(Red[2], "M19.5 26Q18 32 19.5 38L26.5 33Q24 28 19.5 26M60.5 26Q62 32 60.5 38L53.5 33Q56 28 60.5 26"),
      fillPath(Orange[0], "M40 49C35 56 26 57 27 66Q40 80 53 66C54 57 45 56 40 49"),
      drawBrush(Orange[4], "M34.5 31L36 39M40 30L40 41M45.5 31L44 39M14.5 47L21 48.5M65.5 47L59 48.5"),
      drawBrush(FACE_COLOR, "M24 50Q28.5 56 33 50M47 50Q51.5 56 56 50"),
      fillShapes(Pink[4], "heart", [40, 56.5, 2]),
      drawPen(FACE_COLOR, "M35 60.5Q38 63.5 40 58.8Q42 63.5 45 60.5", "Thin"),
      drawMarker(Red[2], "M23 57.5L25.5 57.5M54.5 57.5L57 57.5"),
      drawBrush(Brown[4], "M19 57Q12 54 5 55M19 60Q12 60 6 63M61 57Q68 54 75 55M61 60Q68 60 74 63", "Thin"),
      fillGround(Mint[3], "M-1 71Q40 66 81 71"),
      fillGround(Mint[1], "M-1 77Q40 72 81 77"),
      fillShapes(Orange[0], "circle", [22, 70, 5.4], [58, 70, 5.4]),
      drawBrush(Orange[3], "M20.3 71L20.3 75M23.7 71L23.7 75M56.3 71L56.3 75M59.7 71L59.7 75", "Thin"),
      fillShapes(Red[2], "heart", [41, 16, 5.5, 0.15]),
      fillShapes(Pink[2], "heart", [30, 10, 2.4, -0.3], [52, 8, 2, 0.4]),
    ],
  },
  {
    description: "A whale blowing hearts",
    captions: ["whale, I love you", "oceans of love"],
    captionColor: WHITE,
    fontId: "rounded",
    backgroundColor: Sky[0],
    drawLayers: () => [
      fillGround(Sky[1], formatWaves(60, -2.5, 4)),
      fillPath(
        Sky[3],
        "M9 55C9 30 44 29 51 52Q58 58 62 46Q55 43 56 36Q62 36 65 41Q68 36 74 37Q74 45 68 47C68 76 9 80 9 55",
      ),
      fillPath(WHITE, "M10.4 61Q28 66 45 71C30 74 15 71 10.4 61"),
      drawFace(27, 51, 7.5, Pink[3]),
      fillPath(Sky[4], "M41 59Q44 68 51 65Q50 59 41 59"),
      drawBrush(Sky[4], "M29 35Q28 23 19 27M30.5 35Q32 23 41 27M29.7 33L29.9 22"),
      fillShapes(Red[2], "heart", [30, 14, 5.5]),
      fillShapes(Pink[3], "heart", [15, 21, 3, -0.4], [45, 20, 3, 0.4]),
      fillShapes(WHITE, "cloud", [65, 15, 9]),
      fillGround(Sky[4], formatWaves(71, 3, 4)),
      fillGround(Sky[5], formatWaves(77, -3, 3)),
    ],
  },
  {
    description: "A bee with a heart-shaped trail",
    captions: ["bee mine?", "hi, honey"],
    captionColor: FACE_COLOR,
    backgroundColor: null,
    drawLayers: () => [
      fillPath(Sky[1], "M48 29C22 12 48 0 48 29"),
      fillPath(Sky[2], "M49 29C46 0 72 11 49 29"),
      fillPath(FACE_COLOR, "M32 38L25 42L32 44Z"),
      fillPath(Yellow[3], "M30 40C30 22 71 20 71 39C71 58 30 58 30 40"),
      fillPath(
        FACE_COLOR,
        "M36 30.6Q33 41 36.5 50L41 52Q37.5 40 40.6 28.2ZM45.5 26.7Q42 40 45.8 53.1L50.5 53.4Q47 40 50.2 25.7Z",
      ),
      drawFace(60, 38, 4.2),
      drawPen(FACE_COLOR, "M61 27Q61 20 65 18M66 29.5Q69 24 73 24", "Thin"),
      drawPen(FACE_COLOR, "M65 18M73 24", "Thick"),
      drawBrush(Pink[3], "M22 43C2 50 5 78 30 76Q42 74 49 66C54 57 42 55 40 63C37 55 26 58 31 66Q42 81 70 68"),
      fillShapes(Yellow[2], "sparkle", [14, 22, 4], [23, 12, 2], [70, 57, 2.5]),
      drawMarker(Yellow[3], "M24 87L56 86", "Thick"),
    ],
  },
  {
    description: "Two penguins, beak to beak",
    captions: ["you’re my penguin", "stay warm today"],
    captionColor: Blue[5],
    backgroundColor: Sky[2],
    drawLayers: () => [
      fillGround(Sky[1], "M-1 58L10 46L24 60L44 52L56 58L70 44L81 55"),
      fillGround(WHITE, "M-1 70Q40 62 81 70"),
      fillShapes(Sky[1], "shadow", [24, 73, 14], [56, 73, 14]),
      ...drawPenguin(24, 1, Red[2]),
      ...drawPenguin(56, -1, Yellow[3]),
      fillShapes(Red[3], "heart", [40, 20, 7]),
      drawBrush(Red[1], "M35 19.5Q34.6 16.6 37 16", "Thin"),
      drawPen(WHITE, "M10 20M22 9M61 11M71 24M6 36", "Thick"),
      drawPen(WHITE, "M75 37M55 23M25 23M40 6M7 7M73 6M16 30"),
    ],
  },
  {
    description: "A snail carrying a letter",
    captions: ["running a bit late", "snail mail for you"],
    captionColor: Green[5],
    backgroundColor: Green[0],
    drawLayers: () => [
      fillShapes(WHITE, "cloud", [64, 14, 10]),
      fillGround(Green[1], "M-1 70Q40 64 81 70"),
      fillPath(Yellow[2], "M6 73Q28 62 51 60C48 36 74 37 72 55Q71 74 56 74Z"),
      fillShapes(Pink[3], "circle", [33, 51, 17]),
      drawBrush(Pink[5], "M33 52C38 51 36 44 31 45C23 47 25 59 34 59C47 58 46 39 32 39C20 40 17 53 23 61"),
      drawBrush(Yellow[4], "M58 43L55 33M65 43L68 33"),
      fillShapes(Red[2], "heart", [54.5, 31.5, 2.3, -0.3], [68.5, 31.5, 2.3, 0.3]),
      drawFace(61.5, 51, 4),
      fillPath(WHITE, "M19 20L42 16.5L44.5 32.5L21.5 36Z"),
      drawPen(Brown[2], "M19 20L42 16.5L44.5 32.5L21.5 36ZM19 20L28.5 25M42 16.5L35 24", "Thin"),
      fillShapes(Red[3], "heart", [32, 26.5, 3.2, -0.15]),
      drawBrush(Green[2], "M6 68L4 61M8 68L10 60M75 70L74 63M77 70L79 64"),
    ],
  },
  {
    description: "An octopus holding up a heart",
    captions: ["eight-arm hug", "squeeze!"],
    captionColor: Purple[4],
    fontId: "rounded",
    backgroundColor: Mint[1],
    drawLayers: () => [
      fillGround(Yellow[0], formatWaves(76, 3, 1)),
      drawBrush(Mint[4], "M5 76Q1 70 5 65Q8 61 5 56M75 78Q79 72 75 67Q72 63 76 57", "Thick"),
      fillPath(
        Purple[3],
        "M27 50Q23 63 12 62C11 70 30 69 34 53ZM53 50Q57 63 68 62C69 70 50 69 46 53ZM35 54Q38 66 33 72C39 76 43 64 40 54ZM40 54Q38 74 47 72Q43 66 46 54Z",
      ),
      fillPath(
        Purple[2],
        "M25 46Q14 54 12 43C4 46 13 64 29 54ZM55 46Q67 51 66 36C76 36 72 63 51 54ZM29 53Q31 66 21 70C26 77 39 68 37 54ZM51 53Q49 66 59 70C54 77 41 68 43 54Z",
      ),
      fillPath(Purple[2], "M24 52C8 10 72 10 56 52Q40 62 24 52"),
      drawBrush(Purple[0], "M26 34Q27 27 34 25"),
      drawFace(40, 41, 7, Pink[4]),
      fillShapes(Red[2], "heart", [69, 29, 8, 0.2]),
      fillShapes(WHITE, "circle", [12, 29, 3], [18, 17, 2], [11, 9, 1.3], [60, 11, 1.8]),
    ],
  },
];
