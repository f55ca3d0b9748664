import { drawPath, fillPath } from "../pen";
import { placeRays, formatShapePath } from "../shapes";
import { drawFace, type Motif } from "./motif";

function formatTulip(x: number, y: number): string {
  return `M${x - 6} ${y}L${x - 2.5} ${y + 4}L${x} ${y - 1}L${x + 2.5} ${y + 4}L${x + 6} ${y}C${x + 9} ${y + 19} ${x - 9} ${y + 19} ${x - 6} ${y}`;
}

export const OUTDOOR_MOTIFS: Motif[] = [
  {
    description: "Three tulips tied with a bow",
    captions: ["just because", "these never wilt"],
    captionInk: "Black",
    drawLayers: () => [
      drawPath("Green", "M20 38Q26 54 44 75M40 28L40 76M60 38Q54 54 36 75"),
      fillPath("Mint", "M33 61Q18 62 13 49Q27 49 33 61M47 61Q62 62 67 49Q53 49 47 61"),
      fillPath("Pink", formatTulip(19, 24)),
      fillPath("Red", formatTulip(40, 14)),
      fillPath("Yellow", formatTulip(61, 24)),
      drawPath("Purple", "M40 68C26 58 26 76 40 68C54 58 54 76 40 68M40 68L32 77M40 68L48 77"),
    ],
  },
  {
    description: "A sailing boat at sunset",
    captions: ["anywhere with you", "next summer?"],
    captionInk: "Blue",
    drawLayers: () => [
      fillPath("Yellow", formatShapePath("circle", 64, 20, 5)),
      drawPath("Yellow", placeRays(64, 20, 9, 11.5, 9)),
      fillPath("Pink", "M37 22Q22 36 17 54L37 54Z"),
      fillPath("Red", "M43 28Q56 39 60 54L43 54Z"),
      fillPath("White", formatShapePath("heart", 30, 45, 3)),
      drawPath("Black", "M40 60L40 15"),
      fillPath("Brown", "M15 60L65 60Q61 69 54 69L26 69Q19 69 15 60"),
      drawPath("Sky", "M5 70Q11 66 17 70Q23 74 29 70Q35 66 41 70Q47 74 53 70Q59 66 65 70Q70 73 75 70", "Thick"),
      drawPath("Blue", "M17 76Q23 79 29 75.5Q35 72 41 75.5Q47 79 53 75.5Q58 73 62 75"),
    ],
  },
  {
    description: "A flowering cactus in a pot",
    captions: ["stuck on you", "sorry I was prickly"],
    captionInk: "Green",
    drawLayers: () => [
      fillPath(
        "Mint",
        "M30 58L30 50Q15 50 16 35Q19 31 22 35Q22 44 30 44C26 12 54 12 50 38Q58 38 58 29Q61 25 64 29Q65 44 50 44L50 58Z",
      ),
      fillPath("Orange", "M27 61L53 61L49 76L31 76Z"),
      drawPath("Brown", "M25 59L55 59M25 61L55 61", "Thick"),
      drawFace(40, 36, 4.2),
      drawPath("Green", "M34 49L34 52M41 51L41 54M46 47L46 50M36 26L36 29M44 26L44 29M19 38L20 41M61 32L60 35", "Thin"),
      drawPath("Pink", placeRays(45, 18, 1, 4, 6), "Thick"),
      drawPath("Yellow", "M45 18", "Thick"),
      drawPath("White", formatShapePath("heart", 40, 69, 2), "Thick"),
    ],
  },
  {
    description: "A tent under the stars",
    captions: ["remember this night?", "let’s go again"],
    captionInk: "Yellow",
    backgroundStyle: "dark",
    drawLayers: () => [
      fillPath("Purple", "M5 68L27 30L40 51L52 36L75 68Z"),
      fillPath("White", "M27 30L22 39L27 37L32 38ZM52 36L48 42L52 41L56 42Z"),
      fillPath("Orange", "M22 72L40 48L58 72Z"),
      fillPath("Yellow", "M35 72L40 60L45 72Z"),
      drawPath("Green", "M5 71L20 71M60 71L75 71M5 73.5L75 73.5", "Thick"),
      fillPath("Yellow", formatShapePath("star", 58, 17, 3.5, 0.3)),
      drawPath("Sky", "M52 15Q44 11 35 12M52 19Q45 16 39 17", "Thin"),
      drawPath("White", "M10 16M21 22M70 30M41 29M8 38M69 9M24 8M73 46"),
    ],
  },
  {
    description: "A small house with hearts rising from its chimney",
    captions: ["home is you", "home by six"],
    captionInk: "Black",
    drawLayers: () => [
      fillPath("Yellow", "M20 47L58 47L58 72L20 72Z"),
      fillPath("Brown", "M50 29L54 29L54 40L50 38Z"),
      fillPath("Red", "M13 47L39 26L65 47Z"),
      fillPath("Blue", "M26 72L26 60Q30 53 34 60L34 72Z"),
      fillPath("White", "M43 55L52 55L52 63L43 63Z"),
      drawPath("Brown", "M47.5 54L47.5 64M42 59L53 59", "Thin"),
      drawPath("Green", "M7 74.5Q40 72 73 74.5", "Thick"),
      drawPath("Green", "M11 73L10 69M14 73L15 68M66 73L65 68M69 73L71 69"),
      fillPath("Pink", formatShapePath("heart", 55, 21, 2, 0.2) + formatShapePath("heart", 65, 13, 4, 0.35)),
    ],
  },
  {
    description: "A yellow tram",
    captions: ["Lisbon, soon!", "tickets booked"],
    captionInk: "Red",
    drawLayers: () => [
      fillPath("Yellow", "M14 37L66 37L69 65L11 65Z"),
      drawPath("Red", "M11 36Q40 29 69 36ZM22 34L58 34M11 59L69 59", "Thick"),
      fillPath("White", "M18 43L27 43L27 52L17 52ZM35 43L45 43L45 52L35 52ZM53 43L62 43L63 52L53 52Z"),
      drawPath("Red", formatShapePath("heart", 40, 47.5, 1.9), "Thick"),
      fillPath("Black", formatShapePath("circle", 25, 68, 3) + formatShapePath("circle", 55, 68, 3)),
      drawPath("Black", "M5 73L75 73M38 31L50 19"),
      drawPath("Black", "M4 16Q40 22 76 16", "Thin"),
    ],
  },
];
