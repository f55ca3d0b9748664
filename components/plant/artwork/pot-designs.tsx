import type { PotDesign } from "@lovesprig/core";
import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { type Placement, renderCopies, renderMirrored } from "./copies";
import { DROP_PATH, HEART_PATH, LINE_PROPS, MOON_PATH, SPARKLE_PATH } from "./geometry";
import { ARTWORK_COLORS } from "./palette";
import { SmallFlower } from "./small-flower";

const { potLight, pot, potShade, potDeep, cream, white, gold, heart, ink, lilac, water } = ARTWORK_COLORS;

const RIM_PLACEMENTS: Placement[] = [
  [-32, 9, 1, 11],
  [-17, 11.4, 1, 6],
  [0, 12.2, 1],
  [17, 11.4, 1, -6],
  [32, 9, 1, -11],
];

type PotAppearance = {
  /** From lightest to darkest. */
  tones: readonly [string, string, string, string];
  rim: string;
  lip: string;
  /** Drawn behind the body. */
  backDetails?: ReactNode;
  /** Drawn over the body and under the face. */
  bodyDetails?: ReactNode;
  rimDetails: ReactNode;
};

export const APPEARANCE_BY_POT_DESIGN: Record<PotDesign, PotAppearance> = {
  classic: {
    tones: [potLight, pot, potShade, potDeep],
    rim: potShade,
    lip: potLight,
    rimDetails: renderCopies(RIM_PLACEMENTS, <Path d={HEART_PATH} fill={cream} transform="scale(0.27)" />),
  },
  porcelain: {
    tones: ["#F4F8FF", "#DFE8FA", "#BCCCEE", "#4468B8"],
    rim: "#4F76C9",
    lip: "#F4D58A",
    bodyDetails: (
      <>
        {renderMirrored(
          <>
            <Path d="M31 24Q35 42 22 51Q12 55 5 53" {...LINE_PROPS} stroke="#4F76C9" strokeWidth={1.1} />
            {renderCopies(
              [
                [29, 35, 0.26, -40],
                [33, 40, 0.24, 30],
                [16, 51, 0.26, -70],
                [10, 55, 0.22, -110],
              ],
              <Path d={DROP_PATH} fill="#7C9BDD" />,
            )}
            {renderCopies(
              [
                [30, 25, 0.62],
                [25, 48, 0.56],
              ],
              <SmallFlower petal="#4F76C9" center={white} />,
            )}
          </>,
        )}
        <Path d={HEART_PATH} fill="#4F76C9" transform="translate(0 52.5) scale(0.3)" />
      </>
    ),
    rimDetails: renderCopies(
      RIM_PLACEMENTS,
      <G transform="scale(0.44)">
        <SmallFlower petal={white} center={gold} />
      </G>,
    ),
  },
  strawberry: {
    tones: ["#FFA3A8", "#FA7C8A", "#E85A72", "#C4435E"],
    rim: "#45A86F",
    lip: "#8FD896",
    bodyDetails: renderMirrored(
      renderCopies(
        [
          [31, 31, 0.2],
          [29, 44, 0.2, 20],
          [19, 50, 0.2, 15],
          [7, 52, 0.2],
          [23, 28, 0.17],
        ],
        <Path d={DROP_PATH} fill="#FFF0B8" />,
      ),
    ),
    rimDetails: (
      <>
        {renderCopies(
          RIM_PLACEMENTS,
          <>
            <Path d="M-9 0Q-8 9 0 14Q8 9 9 0Z" fill="#45A86F" />
            <Path d="M0 0V9" {...LINE_PROPS} stroke="#8FD896" strokeWidth={1.2} />
          </>,
        )}
        {renderCopies([[-26, 13, 0.85]], <SmallFlower petal={white} center={gold} />)}
      </>
    ),
  },
  starlight: {
    tones: ["#C4BBFA", "#A398EE", "#7A70D2", "#4E489E"],
    rim: "#4E489E",
    lip: "#8D83DE",
    bodyDetails: (
      <>
        {renderCopies(
          [
            [29, 27, 0.42],
            [-26, 48, 0.34],
            [21, 50, 0.3],
            [-24, 25, 0.24],
            [-9, 52, 0.2],
            [32, 40, 0.18],
            [8, 53, 0.16],
          ],
          <Path d={SPARKLE_PATH} fill="#FFF0B8" />,
        )}
        <Path d={MOON_PATH} fill="#FFE58F" transform="translate(0 26.5) scale(0.28)" />
      </>
    ),
    rimDetails: renderCopies(RIM_PLACEMENTS, <Path d={SPARKLE_PATH} fill={gold} transform="scale(0.36)" />),
  },
  kitten: {
    tones: ["#FFE3BC", "#FCCB90", "#EFA966", "#D38446"],
    rim: "#EFA966",
    lip: "#FFE3BC",
    backDetails: (
      <>
        <Path d="M-26 52Q-56 58-55 34" {...LINE_PROPS} stroke="#D38446" strokeWidth={7} />
        {renderMirrored(
          <>
            <Path d="M22-3Q30-18 41-21Q46-10 42 3Z" fill="#EFA966" />
            <Path d="M29-4Q33-13 39-15Q41-9 39-1Z" fill="#FFB3CB" />
          </>,
        )}
      </>
    ),
    bodyDetails: (
      <>
        <Ellipse cy={45} rx={15} ry={11} fill={cream} />
        <Path d="M0 19V27M-6 19V24M6 19V24" {...LINE_PROPS} stroke="#D38446" strokeWidth={2.6} />
        {renderMirrored(<Path d="M27 36L35 34M28 40H35M27 44L33 46" {...LINE_PROPS} stroke={ink} strokeWidth={0.9} />)}
        <Path d={HEART_PATH} fill={heart} transform="translate(0 34.6) scale(0.24 0.18)" />
      </>
    ),
    rimDetails: renderCopies(RIM_PLACEMENTS, <Path d="M-3-5L0 3.5L3-5Z" fill="#D38446" />),
  },
  bumblebee: {
    tones: ["#FFEDA6", "#FFD966", "#F2B53F", "#6B4638"],
    rim: "#6B4638",
    lip: "#FFE488",
    backDetails: renderMirrored(
      <Path
        d="M36 22C40 0 62-4 61 9C60 17 50 21 44 22C62 20 60 38 36 27Z"
        fill="#E8F6FF"
        stroke="#A9D8F2"
        strokeWidth={1.3}
      />,
    ),
    bodyDetails: <Path d="M-33.4 43.5Q0 53 33.4 43.5L30.4 49.5Q0 58-30.4 49.5Z" fill="#6B4638" />,
    rimDetails: renderCopies(RIM_PLACEMENTS, <Path d="M-3.4 0L-1.7-2.9H1.7L3.4 0L1.7 2.9H-1.7Z" fill={gold} />),
  },
  sweater: {
    tones: ["#FFF1DC", "#F6DDBE", "#E5C09A", "#B83F58"],
    rim: "#D9536B",
    lip: "#F08A98",
    bodyDetails: (
      <>
        <Path d="M-33.4 44Q0 50 33.4 44Q28 58 16 58H-16Q-28 58-33.4 44Z" fill="#D9536B" />
        <Path
          d="M-25 49l5 4 5-3 5 4 5-3.5 5 3.5 5-3.5 5 3.5 5-4 5 3 5-4"
          {...LINE_PROPS}
          stroke={cream}
          strokeWidth={1.5}
        />
      </>
    ),
    rimDetails: (
      <>
        <Path d="M24 13L35 11L39 34L28 36Z" fill="#B83F58" />
        <Path d="M27.5 24L36 22.5M28.3 29L36.8 27.5" {...LINE_PROPS} stroke={cream} strokeWidth={1.6} />
        <Path d="M29.5 36l.6 3.4M33.6 35l.6 3.6M37.7 34l.6 3.6" {...LINE_PROPS} stroke="#B83F58" strokeWidth={1.8} />
        {renderCopies(
          RIM_PLACEMENTS,
          <Path d="M-5-2.4L-2 0L-5 2.4M1-2.4L4 0L1 2.4" {...LINE_PROPS} stroke={cream} strokeWidth={1.5} />,
        )}
      </>
    ),
  },
  frog: {
    tones: ["#D3F3C0", "#A8E0A0", "#78C486", "#4C9F6B"],
    rim: "#62B67C",
    lip: "#C2EDB2",
    bodyDetails: (
      <>
        <Path d="M-20 57.6C-18 44 18 44 20 57.6Z" fill="#F6FBD9" />
        {renderMirrored(
          <>
            <Circle cx={14.5} cy={32} r={9} fill="#78C486" />
            <Circle cx={14.5} cy={33} r={7} fill={white} />
            {renderCopies(
              [
                [31, 27, 1],
                [32, 34, 0.6],
                [27, 48, 0.8],
              ],
              <Circle r={2.6} fill="#62B67C" />,
            )}
            {renderCopies(
              [
                [26, 58, 1],
                [20, 61, 1],
                [13, 61, 1],
              ],
              <Circle r={2.8} fill="#4C9F6B" />,
            )}
          </>,
        )}
      </>
    ),
    rimDetails: (
      <>
        {renderCopies(RIM_PLACEMENTS, <Circle r={2.2} fill="#D3F3C0" />)}
        {renderCopies([[30, 12, 1]], <SmallFlower petal="#FFB3CB" center={gold} />)}
      </>
    ),
  },
  cupcake: {
    tones: ["#DDF6F4", "#B4E7E6", "#86CDD3", "#5AA7B4"],
    rim: "#FFC4D8",
    lip: "#FFE4EE",
    bodyDetails: renderMirrored(
      <Path
        d="M6 20L5 56M19 20L15 56M31 20Q31 40 25 52"
        {...LINE_PROPS}
        stroke={white}
        strokeWidth={2.4}
        opacity={0.5}
      />,
    ),
    rimDetails: (
      <>
        <Path
          d="M-42 4C-48 18-36 22-32 17C-30 27-19 26-17 20C-13 25-7 25-4 21C-2 30 8 29 9 21C13 25 19 24 21 19C24 27 33 25 33 16C40 21 47 14 42 4Z"
          fill="#FFC4D8"
        />
        {[
          { d: "M-36 11l3 2M-8 13l3-2M25 18l3 1", stroke: heart },
          { d: "M-26 18l3-1M13 16l3 2M35 10l2 2", stroke: water },
          { d: "M-17 11l2 3M2 20l1 3M23 11l3-1", stroke: white },
          { d: "M-28 10l3-1M3 12l3 1M-13 19h3", stroke: lilac },
        ].map((sprinkles) => (
          <Path key={sprinkles.stroke} {...LINE_PROPS} {...sprinkles} strokeWidth={1.9} />
        ))}
      </>
    ),
  },
};
