import { t } from "@lovesprig/locales";
import type { ReactNode } from "react";
import Svg, { Ellipse, G, Path, Text } from "react-native-svg";

import { FONTS } from "@/constants/theme";
import { SAMPLE_NOTE_COLORS } from "@/constants/widget-styles";
import { ICONS } from "@/widgets/widget-layout";

const { ink, pink, blue, heart, blush } = SAMPLE_NOTE_COLORS;

type MugProps = { color: string; transform: string };

function Mug({ color, transform }: MugProps): ReactNode {
  return (
    <G transform={transform} stroke={ink} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Path d="M-24-12C-42-17-42 14-22 11" strokeWidth={3.4} />
      <Path d="M-25-23Q0-27 25-23Q27 4 20 19Q17 25 9 25H-9Q-17 25-20 19Q-27 4-25-23Z" fill={color} />
      <Path d="M-11-2q4-6 8 0M9-2q4-6 8 0M-1 6q4 5 8 0" />
      {[-11, 17].map((x) => (
        <Ellipse key={x} cx={x} cy={6} rx={4} ry={2.6} fill={blush} stroke="none" />
      ))}
    </G>
  );
}

/** Two mugs that lean on each other, as a partner might draw them. It fills a 4:5 parent. */
export function SampleNote(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 200">
      <Mug color={pink} transform="translate(50 117) rotate(6) scale(1.06)" />
      <Mug color={blue} transform="translate(110 117) rotate(-6) scale(-1.06 1.06)" />
      <Path
        d="M52 82c-8-9 8-12 3-22M108 82c8-9-8-12-3-22"
        stroke={blush}
        strokeWidth={2.4}
        strokeLinecap="round"
        fill="none"
      />
      <Path d={ICONS.heart.path} fill={heart} transform="translate(63 39) rotate(6) scale(1.6)" />
      <Path d={ICONS.heart.path} fill={pink} transform="translate(116 30) rotate(20) scale(0.7)" />
      <Text x={80} y={178} textAnchor="middle" fontFamily={FONTS.handwriting} fontSize={30} fill={ink}>
        {t("widgets.sample.noteText")}
      </Text>
    </Svg>
  );
}
