import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { Illustration } from "@/components/ui/illustration";
import { INK_COLORS } from "@/constants/brush";
import { NOTE_BACKGROUNDS } from "@/constants/note-backgrounds";
import { useColors } from "@/hooks/ui/use-theme";

const SHEET_BOUNDS = { x: -44, y: -55, width: 88, height: 110, rx: 12 };
const HEART_PATH = "M1 -16C-6 -35 -28 -31 -26 -12C-24 2 -8 11 0 19C11 9 27 -1 27 -16C26 -34 4 -34 -1 -13";
const SCRIBBLE_PATH = "M-22 36q4 -8 8 -2t9 -1t9 0t9 -1t9 1";
const SPRIG_PATH =
  "M-8 32Q-14 8 -9 -14M-11 14C-26 14 -31 4 -30 -3C-18 -3 -12 4 -11 14M-9 -12C-20 -20 -15 -32 -8 -37C0 -30 1 -19 -9 -12";

/** Two doodled notes. */
export function NotesIllustration(): ReactNode {
  const colors = useColors();
  const sheetProps = { ...SHEET_BOUNDS, stroke: colors.primary, strokeOpacity: 0.3, strokeWidth: 1.5 };
  return (
    <Illustration>
      <G transform="translate(80 86) rotate(-12)">
        <Rect {...sheetProps} fill={NOTE_BACKGROUNDS.lined.paperColor} />
        <Path d={SPRIG_PATH} stroke={INK_COLORS.Green} />
      </G>
      <G transform="translate(134 86) rotate(8)">
        <Rect {...sheetProps} fill={NOTE_BACKGROUNDS.plain.paperColor} />
        <Path d={HEART_PATH} stroke={INK_COLORS.Red} strokeWidth={4.5} />
        <Path d={SCRIBBLE_PATH} stroke={INK_COLORS.Black} strokeWidth={2.5} />
      </G>
    </Illustration>
  );
}
