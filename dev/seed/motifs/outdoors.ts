import type { Stroke } from "@lovesprig/core";

import { drawFace, fillGround, fillShapes, formatWaves, type Motif, WHITE } from "./motif";
import { INK_SHADES } from "../../../constants/ink-shades";
import { drawBrush, drawMarker, drawPen, fillPath } from "../pen";
import { formatRays } from "../shapes";

const { Blue, Brown, Green, Grey, Mint, Orange, Pink, Purple, Red, Sky, Yellow } = INK_SHADES;

function drawTulip(x: number, y: number, shades: readonly string[]): Stroke[] {
  return [
    ...fillShapes(shades[3]!, "leaf", [x, y + 6, 8.5]),
    ...fillPath(
      shades[2]!,
      `M${x - 7.5} ${y}Q${x - 2} ${y + 2} ${x} ${y + 7}Q${x + 2} ${y + 2} ${x + 7.5} ${y}C${x + 11} ${y + 22} ${x - 11} ${y + 22} ${x - 7.5} ${y}`,
    ),
    ...drawBrush(shades[0]!, `M${x - 5.5} ${y + 4}Q${x - 6} ${y + 10} ${x - 3} ${y + 13}`, "Thin"),
  ];
}

export const OUTDOOR_MOTIFS: Motif[] = [
  {
    description: "Three tulips tied with a bow",
    captions: ["just because", "these never wilt"],
    captionColor: Pink[5],
    fontId: "script",
    backgroundColor: Pink[0],
    drawLayers: () => [
      fillShapes(WHITE, "circle", [40, 41, 34]),
      fillPath(Green[2], "M36 64Q16 64 11 47Q29 48 36 64M44 64Q64 64 69 47Q51 48 44 64"),
      fillShapes(Green[1], "leaf", [34, 43, 10, -0.3], [46, 43, 10, 0.3]),
      drawPen(Green[3], "M21 39Q28 55 44 76M40 28L40 77M59 39Q52 55 36 76"),
      drawTulip(20, 22, Purple),
      drawTulip(40, 11, Red),
      drawTulip(60, 22, Yellow),
      drawBrush(Pink[4], "M40 69C24 58 25 77 40 69C55 58 56 77 40 69M40 69Q36 76 30 78M40 69Q44 76 50 78"),
    ],
  },
  {
    description: "A sailing boat at sunset",
    captions: ["anywhere with you", "next summer?"],
    captionColor: Yellow[0],
    fontId: "script",
    backgroundColor: Pink[2],
    drawLayers: () => [
      fillGround(Red[1], formatWaves(17, 3, 1)),
      fillGround(Orange[1], formatWaves(31, -3, 1)),
      fillGround(Orange[2], formatWaves(45, 2, 1)),
      fillShapes(Yellow[1], "circle", [54, 53, 16]),
      fillShapes(Pink[0], "cloud", [64, 22, 10], [11, 12, 7]),
      fillGround(Purple[3], "M-1 58L81 58"),
      fillPath(WHITE, "M25 25Q12 40 9 58L25 58Z"),
      fillPath(Red[3], "M28 30Q39 42 42 58L28 58Z"),
      fillShapes(Red[2], "heart", [19.5, 49, 3]),
      drawPen(Purple[5], "M26.5 61L26.5 22", "Thin"),
      fillPath(Purple[5], "M7 61L45 61Q42 70 36 70L16 70Q10 70 7 61"),
      fillGround(Purple[4], formatWaves(69, 1.6, 4)),
      drawBrush(Yellow[1], "M46 61L68 61M49 64.5L63 64.5M49 72L61 72M52 76L58 76"),
      drawBrush(Purple[4], "M41 14Q43.5 12 45 15Q46.5 12 49 13.5M50 8Q52 6.5 53 9Q54.5 6.5 56.5 8", "Thin"),
    ],
  },
  {
    description: "A flowering cactus in a pot",
    captions: ["stuck on you", "sorry I was prickly"],
    captionColor: Green[5],
    backgroundColor: Orange[0],
    drawLayers: () => [
      fillPath(Orange[1], "M9 72L9 38C9 -2 71 -2 71 38L71 72Z"),
      fillGround(Brown[1], "M-1 72L81 72"),
      fillPath(
        Green[2],
        "M30 58L30 51Q14 51 15 35Q19 29 23 35Q22 44 29.5 43C24 11 56 11 50.5 38Q58 38 57 29Q61 23 65 29Q66 45 50 46L50 58Z",
      ),
      fillPath(Orange[4], "M27 61L53 61L50 76L30 76Z"),
      fillPath(Orange[3], "M25 56L55 56L55 62L25 62Z"),
      drawFace(40, 36, 4.6),
      drawBrush(
        Green[4],
        "M34 47L34 52M40 49L40 54M46 46L46 51M35 25L35 30M41 24L41 29M18.5 37L20 42M61.5 31L60.5 36",
        "Thin",
      ),
      drawBrush(Pink[3], formatRays(46, 18, -0.5, 6.5, 7), "Thick"),
      drawPen(Yellow[2], "M46 18", "Thick"),
      fillShapes(Orange[0], "heart", [40, 69, 3.4]),
    ],
  },
  {
    description: "A tent under the stars",
    captions: ["remember this night?", "let’s go again"],
    captionColor: Yellow[1],
    backgroundColor: Blue[5],
    drawLayers: () => [
      fillGround(Blue[4], formatWaves(38, 5, 1)),
      fillGround(Purple[3], "M-1 58L23 28L40 50L56 34L81 60"),
      fillPath(Purple[0], "M23 28L15.8 37L21 35.5L24 39L26 35.5L30 37ZM56 34L50 40L55 39.5L58 42L61.8 40Z"),
      fillGround(Purple[4], "M-1 54Q18 52 36 62Q60 50 81 56"),
      fillGround(Green[5], "M-1 69Q40 63 81 69"),
      fillPath(Mint[5], "M9 48L3 62L6 62L2 71L16 71L12 62L15 62ZM71 50L65 63L68 63L64 72L78 72L74 63L77 63Z"),
      fillPath(Orange[3], "M20 74Q33 61 40 48Q47 61 60 74Z"),
      fillPath(Yellow[1], "M31 74Q38 65 40 56Q42 65 49 74Z"),
      fillShapes(Red[3], "heart", [40, 69.5, 2.6]),
      fillShapes(Yellow[2], "star", [60, 17, 4.5, 0.3]),
      drawBrush(Yellow[1], "M54 14Q44 9 32 10M53 18Q46 14.5 39 15", "Thin"),
      fillShapes(WHITE, "sparkle", [12, 15, 2.6], [72, 30, 2], [40, 29, 1.8]),
      drawPen(WHITE, "M22 20M6 30M70 8M23 6M50 26M5 6", "Thin"),
    ],
  },
  {
    description: "A small house with hearts rising from its chimney",
    captions: ["home is you", "home by six"],
    captionColor: Green[5],
    backgroundColor: Sky[0],
    drawLayers: () => [
      fillShapes(WHITE, "cloud", [17, 17, 12]),
      fillShapes(Green[2], "circle", [12, 66, 8], [67, 65, 9], [76, 68, 6]),
      fillGround(Green[1], "M-1 72Q40 64 81 72"),
      fillPath(Yellow[2], "M19 46L59 46L59 73L19 73Z"),
      fillPath(Brown[3], "M49 27L55 27L55 42L49 38Z"),
      fillPath(Red[2], "M12 48L37 25Q39 23.5 41 25L66 48Z"),
      drawBrush(Red[1], "M31 37Q35 41 39 37Q43 41 47 37M23 43Q27 47 31 43Q35 47 39 43Q43 47 47 43Q51 47 55 43", "Thin"),
      fillPath(Mint[4], "M25 73L25 60C25 53 36 53 36 60L36 73Z"),
      fillPath(WHITE, "M42 54L54 54L54 65L42 65Z"),
      drawPen(Brown[3], "M48 54L48 65M42 59.5L54 59.5M42 54L54 54L54 65L42 65Z", "Thin"),
      drawPen(Yellow[1], "M33.5 65"),
      fillShapes(Pink[3], "heart", [54, 21, 2.6, 0.2], [64, 12, 5, 0.35]),
      drawPen(Pink[0], "M9 63M14 61M66 60M71 64M64 65"),
    ],
  },
  {
    description: "A yellow tram in front of pastel houses",
    captions: ["Lisbon, soon!", "tickets booked"],
    captionColor: Red[4],
    fontId: "rounded",
    backgroundColor: Sky[1],
    drawLayers: () => [
      fillPath(Pink[2], "M-1 30L10 22L21 30L21 73L-1 73Z"),
      fillPath(Orange[0], "M21 24L42 24L42 73L21 73Z"),
      fillPath(Mint[2], "M42 29L60 29L60 73L42 73Z"),
      fillPath(Purple[1], "M60 26L71 19L81 26L81 73L60 73Z"),
      fillGround(Brown[0], "M-1 72L81 72"),
      fillShapes(Grey[4], "circle", [25, 68, 4.2], [55, 68, 4.2]),
      fillPath(Yellow[3], "M14 38L66 38L69 64Q69 67 66 67L14 67Q11 67 11 64Z"),
      fillPath(Red[3], "M10 39Q12 33 22 33L58 33Q68 33 70 39Z"),
      fillPath(WHITE, "M18 43L29 43L29 54L17 54ZM34 43L46 43L46 54L34 54ZM51 43L62 43L63 54L51 54Z"),
      fillShapes(Red[2], "heart", [40, 48.5, 3.6]),
      drawMarker(Orange[3], "M13 60L67 60", "Thin"),
      drawPen(Grey[4], "M-1 72.5L81 72.5M38 33L50 14.8M-1 11Q40 19 81 11", "Thin"),
      fillShapes(WHITE, "cloud", [22, 7, 7]),
    ],
  },
];
