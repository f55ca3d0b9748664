import type { PlantState } from "@lovesprig/core";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { Flower, type FlowerShape } from "./flower";
import { DROOP_BY_STATE, LINE_PROPS, type StemShape, traceStem } from "./geometry";
import { Leaf, type LeafShape } from "./leaf";
import { PALETTE_BY_STATE } from "./palette";

/** A leaf's `position` is a fraction of the stem's length. */
type Stem = StemShape & { width: number; leaves: (LeafShape & { position: number })[]; flower?: FlowerShape };

/** Stems and their leaves are listed from back to front. */
const STEMS_BY_STAGE = {
  seed: [
    {
      x: 0,
      angle: -14,
      length: 16,
      bend: 30,
      droopBend: 60,
      width: 2.8,
      leaves: [
        { position: 0.9, angle: -52, length: 11, tone: 1 },
        { position: 1, angle: 48, length: 15, tone: 2 },
      ],
    },
  ],
  sprout: [
    {
      x: 0,
      angle: -12,
      length: 42,
      bend: 22,
      droopBend: 70,
      width: 5,
      leaves: [
        { position: 0.94, angle: -56, length: 40, tone: 1 },
        { position: 1, angle: 52, length: 46, tone: 2 },
      ],
    },
  ],
  young: [
    {
      x: 0,
      angle: 8,
      length: 86,
      bend: -16,
      droopBend: 175,
      width: 4.8,
      leaves: [
        { position: 0.3, angle: -42, length: 46, tone: 0 },
        { position: 0.4, angle: 44, length: 44, tone: 0 },
        { position: 0.18, angle: -78, length: 52, tone: 1 },
        { position: 0.25, angle: 78, length: 50, tone: 2 },
        { position: 0.66, angle: -52, length: 38, tone: 2 },
        { position: 0.76, angle: 48, length: 34, tone: 1 },
        { position: 0.9, angle: -48, length: 20, tone: 1 },
      ],
      flower: { kind: "bud", scale: 0.9 },
    },
  ],
  blooming: [
    {
      x: -5,
      angle: -10,
      length: 74,
      bend: -42,
      droopBend: -120,
      width: 3.4,
      leaves: [{ position: 0.36, angle: -72, length: 44, tone: 0 }],
      flower: { kind: "blossom", scale: 0.98 },
    },
    {
      x: 5,
      angle: 12,
      length: 68,
      bend: 48,
      droopBend: 115,
      width: 3.4,
      leaves: [{ position: 0.3, angle: 80, length: 46, tone: 0 }],
      flower: { kind: "blossom", scale: 0.88 },
    },
    {
      x: 2,
      angle: 6,
      length: 98,
      bend: 36,
      droopBend: 140,
      width: 2.2,
      leaves: [],
      flower: { kind: "bud", scale: 0.72 },
    },
    {
      x: 0,
      angle: 4,
      length: 98,
      bend: -10,
      droopBend: -125,
      width: 4.4,
      leaves: [
        { position: 0.5, angle: -32, length: 36, tone: 0 },
        { position: 0.56, angle: 42, length: 36, tone: 1 },
        { position: 0.2, angle: -38, length: 40, tone: 1 },
        { position: 0.24, angle: 36, length: 38, tone: 2 },
        { position: 0.1, angle: -80, length: 42, tone: 2 },
        { position: 0.1, angle: 82, length: 39, tone: 1 },
      ],
      flower: { kind: "blossom", scale: 1.25 },
    },
  ],
} satisfies Record<string, Stem[]>;

type StemsProps = { stage: keyof typeof STEMS_BY_STAGE; state: PlantState };

export function Stems({ stage, state }: StemsProps): ReactNode {
  const droop = DROOP_BY_STATE[state];
  return STEMS_BY_STAGE[stage].map((stem: Stem) => {
    const { path, end } = traceStem(stem, droop);
    return (
      <G key={stem.x}>
        <Path d={path} {...LINE_PROPS} stroke={PALETTE_BY_STATE[state].stem} strokeWidth={stem.width} />
        {stem.leaves.map(({ position, ...leaf }, index) => (
          <Leaf key={index} {...traceStem(stem, droop, position).end} {...leaf} state={state} />
        ))}
        {stem.flower && <Flower {...end} {...stem.flower} state={state} />}
      </G>
    );
  });
}
