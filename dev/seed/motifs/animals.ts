import { drawPath, fillPath } from "../pen";
import { formatShapePath } from "../shapes";
import { drawFace, type Motif } from "./motif";

function drawPenguin(x: number, facing: 1 | -1): ReturnType<Motif["drawLayers"]> {
  const at = (offset: number, y: number): string => `${x + offset * facing} ${y}`;
  return [
    fillPath(
      "Black",
      `M${at(3, 32)}C${at(-12, 32)} ${at(-18, 70)} ${at(-1, 70)}C${at(16, 70)} ${at(15, 32)} ${at(3, 32)}`,
    ),
    fillPath(
      "White",
      `M${at(5, 38)}C${at(-4, 38)} ${at(-8, 67)} ${at(1, 67)}C${at(11, 67)} ${at(11, 38)} ${at(5, 38)}`,
    ),
    drawPath("Black", `M${at(5, 42)}M${at(-9, 50)}L${at(-15, 60)}`, "Thick"),
    drawPath("Orange", `M${at(11, 44)}L${at(14.5, 45)}M${at(-6, 72)}L${at(-2, 72)}M${at(3, 72)}L${at(7, 72)}`, "Thick"),
    drawPath("Pink", `M${at(2.5, 46.5)}L${at(3.5, 46.5)}`, "Thick"),
  ];
}

export const ANIMAL_MOTIFS: Motif[] = [
  {
    description: "A ginger cat with closed eyes",
    captions: ["Miso misses you", "your side is taken"],
    captionInk: "Black",
    drawLayers: () => [
      fillPath("Orange", "M17 40L17 20L31 30Q40 27 49 30L63 20L63 40C72 62 56 70 40 70C24 70 8 62 17 40"),
      drawPath("Pink", "M20.5 27L21 34L25 31ZM59.5 27L59 34L55 31Z", "Thick"),
      drawPath("Brown", "M35 31L36 37M40 30L40 38M45 31L44 37"),
      fillPath("White", "M40 53C30 52 28 65 40 65C52 65 50 52 40 53"),
      drawPath("Black", "M25 48Q29 43 33 48M47 48Q51 43 55 48M34 58Q37 62 40 57Q43 62 46 58"),
      drawPath("Pink", "M39 54L41 54L40 55", "Thick"),
      drawPath("Black", "M22 54L7 51M22 58L7 60M58 54L73 51M58 58L73 60", "Thin"),
      fillPath("Red", formatShapePath("heart", 41, 18, 4.2, 0.2)),
    ],
  },
  {
    description: "A whale blowing hearts",
    captions: ["whale, I love you", "oceans of love"],
    captionInk: "Blue",
    drawLayers: () => [
      fillPath(
        "Sky",
        "M9 55C9 32 44 30 51 52Q58 58 62 46Q55 43 56 36Q62 36 65 41Q68 36 74 37Q74 45 68 47C68 74 9 78 9 55",
      ),
      drawFace(27, 52, 7.5),
      drawPath("Blue", "M41 60Q44 67 48 61M29 35Q28 27 22 27M30 35Q32 27 38 28"),
      fillPath("Red", formatShapePath("heart", 30, 18, 4.5)),
      fillPath("Pink", formatShapePath("heart", 16, 25, 2.4, -0.4) + formatShapePath("heart", 44, 24, 2.4, 0.4)),
      drawPath("Blue", "M5 72Q11 77 17 71Q23 77 29 71Q35 77 41 71Q47 77 53 71Q59 77 65 71Q70 76 75 72", "Thick"),
    ],
  },
  {
    description: "A bee with a heart-shaped trail",
    captions: ["bee mine?", "hi, honey"],
    captionInk: "Black",
    drawLayers: () => [
      fillPath("Sky", "M46 28C32 14 46 7 48 26M51 27C50 6 67 12 54 27"),
      fillPath("Yellow", "M31 40C31 24 70 22 70 39C70 55 31 56 31 40"),
      drawPath(
        "Black",
        "M39 30Q36 40 39 50M41 29Q38 40 41 51M48 28Q45 40 48 52M50 27Q47 40 50 52M30 41L27 42M62 36",
        "Thick",
      ),
      drawPath("Black", "M61 43Q64 46 67 42M63 28Q64 21 68 20M67 31Q70 26 74 26"),
      drawPath("Pink", "M56 41L57 41", "Thick"),
      drawPath("Red", "M23 44C5 50 6 78 30 75Q40 73 46 66C51 58 41 56 39 63C36 56 27 59 32 66Q42 78 64 70", "Thin"),
    ],
  },
  {
    description: "Two penguins, beak to beak",
    captions: ["you’re my penguin", "stay warm today"],
    captionInk: "Black",
    drawLayers: () => [
      ...drawPenguin(24, 1),
      ...drawPenguin(56, -1),
      fillPath("Red", formatShapePath("heart", 40, 21, 6.5)),
      drawPath("Sky", "M10 20M20 12M62 13M70 24M6 38M74 40M55 23M25 24", "Thick"),
    ],
  },
  {
    description: "A snail carrying a letter",
    captions: ["running a bit late", "snail mail for you"],
    captionInk: "Green",
    drawLayers: () => [
      fillPath("Mint", "M7 71Q30 62 52 60C50 38 72 38 70 54Q70 72 56 72Z"),
      fillPath("Pink", formatShapePath("circle", 33, 50, 16)),
      drawPath("Purple", "M33 51C38 50 36 43 31 44C23 46 25 58 34 58C46 57 46 38 32 38C20 39 17 52 22 60"),
      drawPath("Green", "M58 43L55 34M65 43L68 34"),
      drawPath("Black", "M55 33M68 33", "Thick"),
      drawPath("Black", "M58 52Q62 57 66 52"),
      drawPath("Black", "M21 19L41 16L43 30L23 33ZM21 19L32 25L41 16"),
      drawPath("Red", formatShapePath("heart", 32, 25, 1.6), "Thick"),
    ],
  },
  {
    description: "An octopus holding up a heart",
    captions: ["eight-arm hug", "squeeze!"],
    captionInk: "Purple",
    backgroundStyle: "pink",
    drawLayers: () => [
      fillPath("Mint", "M24 53C12 16 68 16 56 53Q40 59 24 53"),
      ...[0, 1.6].map((shift) =>
        drawPath(
          "Mint",
          `M25 ${50 + shift}Q10 ${56 + shift} ${10 - shift} 44M${27 + shift} 54Q${22 + shift} ${68 + shift} 12 ${63 + shift}` +
            `M${32 + shift} 55Q${33 + shift} ${72 + shift} 23 ${72 + shift}M${37 + shift} 56Q${39 + shift} 68 ${34 + shift} 75` +
            `M${42 + shift} 56Q${41 + shift} 68 ${45 + shift} 75M${48 - shift} 55Q${48 - shift} ${72 + shift} 57 ${72 + shift}` +
            `M${53 - shift} 54Q${58 - shift} ${68 + shift} 68 ${63 + shift}M55 ${50 + shift}Q70 ${54 + shift} ${68 + shift} 36`,
          "Thick",
        ),
      ),
      drawFace(40, 41, 7),
      fillPath("Red", formatShapePath("heart", 68, 28, 6, 0.2)),
      drawPath("White", formatShapePath("circle", 14, 28, 3) + formatShapePath("circle", 21, 17, 2)),
    ],
  },
];
