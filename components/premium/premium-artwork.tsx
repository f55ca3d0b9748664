import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

const PALETTE = {
  cream: "#FFFDF7",
  rule: "#CFE0F2",
  pink: "#FFD9E4",
  night: "#2F2A45",
  edge: "#FFFFFF",
  shadow: "#5A2038",
  rose: "#D93A66",
  leaf: "#3E9B6E",
  gold: "#F2B84B",
  moon: "#FFE9A8",
} as const;

const SPARKLE_PATH = "M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z";
const SPARKLE_TRANSFORMS = [
  "translate(14 26)",
  "translate(30 10) scale(0.55)",
  "translate(262 18) scale(0.9)",
  "translate(270 112) scale(0.6)",
];

type PaperProps = { fill: string; transform: string; children: ReactNode };

function Paper({ fill, transform, children }: PaperProps): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-45} y={-52} width={90} height={112} rx={14} fill={PALETTE.shadow} opacity={0.12} />
      <Rect x={-42} y={-53} width={84} height={106} rx={12} fill={fill} stroke={PALETTE.edge} strokeWidth={3} />
      <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </G>
  );
}

/** Three notes on premium backgrounds. */
export function PremiumArtwork(): ReactNode {
  return (
    <Svg width={272} height={140} viewBox="0 0 280 144">
      <Paper fill={PALETTE.cream} transform="translate(68 76) rotate(-12)">
        <Path d="M-40 -34H40M-40 -17H40M-40 0H40M-40 17H40M-40 34H40" stroke={PALETTE.rule} strokeWidth={1.2} />
        <Path d="M-6 -4Q-8 16 -5 36M-6 26Q-24 24 -25 8Q-10 10 -6 26M-6 20Q8 18 12 4Q-2 6 -6 20" stroke={PALETTE.leaf} />
        <Path d="M-20 -33L-12 -25L-6 -36L1 -25L8 -33Q12 -6 -6 -5Q-24 -6 -20 -33Z" stroke={PALETTE.rose} />
      </Paper>
      <Paper fill={PALETTE.night} transform="translate(212 76) rotate(12)">
        <Path d="M4 -22A22 22 0 1 0 27 10A19 19 0 0 1 4 -22Z" stroke={PALETTE.moon} />
        <Path d={SPARKLE_PATH} transform="translate(23 -22) scale(0.8)" fill={PALETTE.moon} />
        <Circle cx={-12} cy={-36} r={1.8} fill={PALETTE.edge} />
        <Circle cx={24} cy={34} r={1.8} fill={PALETTE.edge} />
        <Circle cx={-4} cy={38} r={1.3} fill={PALETTE.edge} />
      </Paper>
      <Paper fill={PALETTE.pink} transform="translate(140 66) scale(1.12)">
        <Path
          d="M1 17C-34 -4 -28 -33 -11 -31C-4 -30 -1 -24 0 -18C3 -30 13 -35 21 -29C33 -19 22 2 -3 19"
          stroke={PALETTE.rose}
        />
        <Path d="M-22 35Q-16 28 -11 34T0 34T11 34T22 33" stroke={PALETTE.rose} strokeWidth={2.5} />
      </Paper>
      {SPARKLE_TRANSFORMS.map((transform) => (
        <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={PALETTE.gold} />
      ))}
    </Svg>
  );
}
