import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "@lovesprig/core";
import { memo, type ReactNode } from "react";
import { Path } from "react-native-svg";

import type { NoteBackground } from "@/constants/note-backgrounds";

import { INK_PATH_PROPS } from "./stroke-layer";
import { SvgLayer } from "./svg-layer";

const LINE_SPACING_PX = 80;
const DOT_SPACING_PX = 48;

function listOffsets(lengthPx: number, spacingPx: number): number[] {
  return Array.from({ length: lengthPx / spacingPx - 1 }, (_, index) => (index + 1) * spacingPx);
}

const PATH_PROPS_BY_PATTERN = {
  lines: {
    strokeWidth: 3,
    d: listOffsets(RENDER_HEIGHT_PX, LINE_SPACING_PX)
      .map((y) => `M0 ${y}H${RENDER_WIDTH_PX}`)
      .join(""),
  },
  dots: {
    strokeWidth: 6,
    d: listOffsets(RENDER_HEIGHT_PX, DOT_SPACING_PX)
      .flatMap((y) => listOffsets(RENDER_WIDTH_PX, DOT_SPACING_PX).map((x) => `M${x} ${y}h0.1`))
      .join(""),
  },
};

type PaperRulingProps = NonNullable<NoteBackground["ruling"]>;

export const PaperRuling = memo(function PaperRuling({ pattern, color }: PaperRulingProps): ReactNode {
  return (
    <SvgLayer>
      <Path {...INK_PATH_PROPS} {...PATH_PROPS_BY_PATTERN[pattern]} stroke={color} />
    </SvgLayer>
  );
});
