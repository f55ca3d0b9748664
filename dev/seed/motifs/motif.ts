import type { BackgroundStyle, Stroke } from "@lovesprig/core";

import type { InkName } from "../../../constants/brush";
import { drawPath } from "../pen";

/** A picture that leaves the bottom fifth of the note free for a caption. */
export type Motif = {
  description: string;
  captions: [string, ...string[]];
  captionInk: InkName;
  backgroundStyle?: BackgroundStyle;
  drawLayers: () => Stroke[][];
};

/** Two eyes, a smile and cheeks. `eyeOffset` is the distance from `x` to each eye. */
export function drawFace(x: number, y: number, eyeOffset: number, cheekInk: InkName = "Pink"): Stroke[] {
  const mouth = eyeOffset * 0.42;
  const cheekOffset = eyeOffset + 2.8;
  const formatCheek = (cheekX: number): string => `M${cheekX - 0.6} ${y + 3.2}L${cheekX + 0.6} ${y + 3.2}`;
  return [
    ...drawPath("Black", `M${x - eyeOffset} ${y}M${x + eyeOffset} ${y}`, "Thick"),
    ...drawPath("Black", `M${x - mouth} ${y + 2.4}Q${x} ${y + 2.4 + mouth * 1.5} ${x + mouth} ${y + 2.4}`),
    ...drawPath(cheekInk, formatCheek(x - cheekOffset) + formatCheek(x + cheekOffset), "Thick"),
  ];
}
