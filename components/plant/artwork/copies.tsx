import type { ReactNode } from "react";
import { G } from "react-native-svg";

export type Placement = readonly [x: number, y: number, scale: number, angleDegrees?: number];

export function renderCopies(placements: readonly Placement[], shape: ReactNode): ReactNode {
  return placements.map(([x, y, scale, angleDegrees = 0], index) => (
    <G key={index} transform={`translate(${x} ${y}) rotate(${angleDegrees}) scale(${scale})`}>
      {shape}
    </G>
  ));
}

/** Renders `shape` and its reflection in the y axis. */
export function renderMirrored(shape: ReactNode): ReactNode {
  return (
    <>
      {shape}
      <G transform="scale(-1 1)">{shape}</G>
    </>
  );
}
