import { drawPath, fillPath } from "../pen";
import { placeRays, formatShapePath } from "../shapes";
import { drawFace, type Motif } from "./motif";

export const SKY_MOTIFS: Motif[] = [
  {
    description: "A heart-shaped hot-air balloon between clouds",
    captions: ["on my way to you", "you lift me up"],
    captionInk: "Black",
    drawLayers: () => [
      fillPath("Red", formatShapePath("heart", 41, 31, 22, 0.06)),
      drawPath("Pink", "M33 19Q28 33 39 49M50 20Q53 34 41 49", "Thick"),
      drawPath("White", "M23 25Q23 19 28 17"),
      drawPath("Black", "M32 47L35 62M48 48L44 62", "Thin"),
      fillPath("Brown", "M34 63L45 63L44 70L35 70Z"),
      drawPath("Yellow", "M34 66L45 66", "Thin"),
      fillPath("Sky", formatShapePath("cloud", 16, 57, 9) + formatShapePath("cloud", 64, 67, 8)),
      drawPath("Yellow", formatShapePath("sparkle", 69, 46, 3) + formatShapePath("sparkle", 9, 36, 2.5)),
    ],
  },
  {
    description: "A smiling sun behind a cloud",
    captions: ["morning, sunshine", "rise and shine!"],
    captionInk: "Orange",
    drawLayers: () => [
      fillPath("Yellow", formatShapePath("circle", 39, 39, 17)),
      drawPath("Orange", placeRays(39, 39, 23, 29, 12), "Thick"),
      drawFace(39, 37, 6.5),
      fillPath("Sky", formatShapePath("cloud", 56, 64, 17)),
    ],
  },
  {
    description: "A sleeping moon among stars",
    captions: ["same moon, my love", "sleep tight"],
    captionInk: "White",
    backgroundStyle: "dark",
    drawLayers: () => [
      fillPath("Yellow", "M42 14C10 16 6 62 38 68C48 70 58 65 62 56C38 60 28 32 42 14"),
      drawPath("Black", "M22 40Q25 44 29 41M29 53Q33 57 37 54"),
      drawPath("Pink", "M23 48L24.5 48", "Thick"),
      fillPath("White", formatShapePath("star", 56, 34, 5, 0.2)),
      drawPath("Sky", formatShapePath("sparkle", 67, 17, 3) + formatShapePath("sparkle", 11, 69, 2.5)),
      drawPath("White", "M11 14M53 10M71 45M67 70M7 36M22 8"),
    ],
  },
  {
    description: "A rainbow between two clouds",
    captions: ["so proud of you", "it gets better"],
    captionInk: "Purple",
    drawLayers: () => [
      ...(["Red", "Orange", "Yellow", "Mint", "Purple"] as const).flatMap((ink, band) =>
        [band * 3.8, band * 3.8 + 1.8].map((inset) => {
          const [left, right, top] = [10 + inset, 70 - inset, 8 + inset * 1.36];
          return drawPath(ink, `M${left} 58C${left} ${top} ${right} ${top} ${right} 58`, "Thick");
        }),
      ),
      fillPath("Sky", formatShapePath("cloud", 18, 61, 13) + formatShapePath("cloud", 62, 61, 13)),
      fillPath("Pink", formatShapePath("heart", 40, 54, 3.5)),
      drawPath("Yellow", formatShapePath("sparkle", 11, 17, 3) + formatShapePath("sparkle", 68, 14, 2.5)),
    ],
  },
  {
    description: "An umbrella sheltering a heart from the rain",
    captions: ["I’ve got you", "take your umbrella"],
    captionInk: "Blue",
    drawLayers: () => [
      fillPath("Purple", "M12 43C14 12 66 12 68 43Q61 37 54 43Q47 37 40 43Q33 37 26 43Q19 37 12 43"),
      drawPath("Pink", "M40 20Q28 26 26 42M40 20L40 42M40 20Q52 26 54 42"),
      drawPath("Black", "M40 18L40 15M40 44L40 70C40 77 49 77 49 70"),
      fillPath("Red", formatShapePath("heart", 28, 60, 6.5, -0.2)),
      drawPath(
        "Sky",
        "M10 16L9 20M22 9L21 13M34 6L33 10M52 8L51 12M64 14L63 18M73 26L72 30M6 32L5 36M9 53L8 57M72 50L71 54M66 63L65 67M13 68L12 72",
      ),
    ],
  },
  {
    description: "A rocket flying to the moon",
    captions: ["to the moon and back", "good luck today!"],
    captionInk: "White",
    backgroundStyle: "dark",
    drawLayers: () => [
      fillPath("Yellow", formatShapePath("circle", 64, 17, 7)),
      drawPath("Orange", "M61 15M66 20M67 13"),
      fillPath("Orange", "M22 59Q13 63 12 74Q23 73 27 64Z"),
      fillPath("Red", "M27 43Q17 43 13 52L23 54ZM42 59Q42 68 33 73L32 63Z"),
      fillPath("White", "M22 55Q30 32 55 30Q53 55 31 64Z"),
      fillPath("Red", "M46 32L55 30L53 39Z"),
      fillPath("Sky", formatShapePath("circle", 40, 45, 3.6)),
      drawPath("Yellow", "M22 64L17 69", "Thick"),
      drawPath("Pink", formatShapePath("sparkle", 16, 24, 3) + formatShapePath("sparkle", 64, 60, 3)),
      drawPath("White", "M30 14M44 10M8 38M70 40M54 70M33 26M72 73"),
    ],
  },
];
