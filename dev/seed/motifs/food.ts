import { drawPath, fillPath } from "../pen";
import { formatShapePath } from "../shapes";
import { drawFace, type Motif } from "./motif";

export const FOOD_MOTIFS: Motif[] = [
  {
    description: "Two smiling mugs whose steam forms a heart",
    captions: ["coffee at ten?", "I made you one too"],
    captionInk: "Brown",
    drawLayers: () => [
      fillPath("Sky", "M14 48L36 48C37 78 13 78 14 48"),
      drawPath("Sky", "M14 52C3 50 4 66 16 64", "Thick"),
      fillPath("Yellow", "M44 48L66 48C67 78 43 78 44 48"),
      drawPath("Yellow", "M66 52C77 50 76 66 64 64", "Thick"),
      drawPath("Brown", "M16 48L34 48M46 48L64 48", "Thick"),
      drawFace(25, 57, 4.2),
      drawFace(55, 57, 4.2),
      drawPath("Red", "M27 43Q42 40 51 28C58 15 44 10 40 21C36 10 22 15 29 28Q38 40 53 43"),
      drawPath("Black", "M9 73.5L71 73.5", "Thin"),
    ],
  },
  {
    description: "Two cherries on one stem",
    captions: ["better together", "I’d pick you again"],
    captionInk: "Red",
    drawLayers: () => [
      drawPath("Green", "M24 48Q28 28 43 18Q53 32 55 50"),
      fillPath("Green", "M44 18Q52 7 65 14Q56 25 44 18"),
      drawPath("Mint", "M47 17.5L60 14.5", "Thin"),
      fillPath("Red", formatShapePath("circle", 24, 58, 13) + formatShapePath("circle", 55, 61, 13)),
      drawFace(24, 58, 4.8),
      drawFace(55, 61, 4.8),
      drawPath("White", "M15 54Q16 50 19 49M46 57Q47 53 50 52"),
    ],
  },
  {
    description: "A slice of pizza with heart-shaped pepperoni",
    captions: ["pizza tonight?", "saved you a slice"],
    captionInk: "Black",
    drawLayers: () => [
      fillPath("Yellow", "M18 25Q42 14 64 28L37 75Z"),
      drawPath("Orange", "M16 24Q42 12 66 27M16 22Q42 10 67 25", "Thick"),
      drawPath("Brown", "M16 20Q42 8 67.5 23", "Thick"),
      fillPath(
        "Red",
        formatShapePath("heart", 30, 31, 3.8, -0.3) +
          formatShapePath("heart", 49, 33, 4, 0.3) +
          formatShapePath("heart", 37, 46, 3.8) +
          formatShapePath("heart", 38, 61, 2, 0.2),
      ),
      drawPath("Green", "M39 26L41 29M28 42L29 45M46 45L48 43M42 54L44 52M38 37L41 36"),
    ],
  },
  {
    description: "An ice cream with two scoops and a cherry",
    captions: ["you make me melt", "my treat later"],
    captionInk: "Purple",
    drawLayers: () => [
      fillPath("Orange", "M29 52L51 52L40 77Z"),
      drawPath("Brown", "M31 57L43 69M37 54L46 63M44 54L48 58M49 56L37 69M42 54L34 63", "Thin"),
      fillPath("Pink", formatShapePath("circle", 41, 27, 10.5)),
      fillPath("Mint", "M26 48C24 28 56 28 54 48Q56 54 48 52Q44 55 40 52Q36 55 32 52Q24 54 26 48"),
      drawFace(40, 43, 5),
      fillPath("Red", formatShapePath("circle", 43, 14, 2.3)),
      drawPath("Green", "M43 12Q44 7 48 6", "Thin"),
      drawPath("White", "M35 23L37 22M44 22L46 24M39 28L41 27M48 28L48 29"),
      drawPath("Yellow", formatShapePath("sparkle", 15, 32, 3.5) + formatShapePath("sparkle", 66, 48, 3)),
    ],
  },
  {
    description: "A heart-shaped fried egg in a pan",
    captions: ["breakfast is ready", "you’re a good egg"],
    captionInk: "Black",
    backgroundStyle: "pink",
    drawLayers: () => [
      fillPath("Brown", "M54 29L68 14L71 17L57 32Z"),
      fillPath("Black", formatShapePath("circle", 37, 49, 25)),
      fillPath("White", formatShapePath("heart", 37, 50, 18, -0.15)),
      fillPath("Yellow", formatShapePath("circle", 37, 52, 6)),
      drawPath("Black", "M34 51M40 50.5"),
      drawPath("Black", "M35.5 54Q37.3 56 39 53.7", "Thin"),
      drawPath("White", "M25 19Q21 15 25 12Q28 9 25 6M37 18Q33 14 37 11Q40 8 37 5"),
    ],
  },
  {
    description: "A smiling strawberry",
    captions: ["love you berry much", "market on Sunday?"],
    captionInk: "Green",
    drawLayers: () => [
      fillPath("Red", "M40 28C8 18 14 60 40 74C66 60 72 18 40 28"),
      fillPath("Green", "M40 24L28 19L32 25L24 29L35 29L40 35L45 29L56 29L48 25L52 19Z"),
      drawPath("Green", "M40 24Q39 16 43 12", "Thick"),
      drawFace(40, 46, 7),
      drawPath(
        "Yellow",
        "M24 37L24 38M32 37L32 38M48 37L48 38M56 37L56 38M23 46L23 47M57 46L57 47M30 57L30 58M40 58L40 59M50 57L50 58M36 65L36 66M44 65L44 66",
      ),
    ],
  },
];
